import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCustomer, addItem, clickButton, openApp, setUpShop, startCustomerBill } from './steps';

test('a new shop makes a GST bill and sees its invoice with a final number', async (testContext) => {
  const { page } = await openApp(testContext);
  await setUpShop(page);
  await addItem(page);
  await addCustomer(page);

  await clickButton(page, 'New bill');
  await startCustomerBill(page);
  await clickButton(page, 'Cash ₹236');

  await page.getByRole('heading', { name: /^INV\/\d{4}\/0001$/ }).waitFor();
  const invoice = page.frameLocator('iframe').locator('body');
  assert.match(await invoice.innerText(), /Corner Bakery.*CGST\s+18\.00.*SGST\s+18\.00.*₹236\.00/s);
});
