import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addCustomer,
  addItem,
  clickButton,
  clickChip,
  clickTab,
  fillField,
  findText,
  navigateToHome,
  openApp,
  setUpShop,
  startCustomerBill,
} from './steps';

async function sellForCashWhileOffline(page) {
  await page.context().setOffline(true);
  await clickButton(page, 'New bill');
  await findText(page, 'LED bulb').click();
  await clickButton(page, 'Cash ₹118');
  await page.getByText(/^Offline – \d+ changes? pending$/).waitFor();
  await page.context().setOffline(false);
  await page.getByRole('heading', { name: /^INV\/\d{4}\/0001$/ }).waitFor();
}

async function sellOnCreditAndAcceptReturn(page) {
  await clickButton(page, 'Next bill');
  await startCustomerBill(page);
  await clickButton(page, 'Pay later');
  await clickButton(page, 'Save bill');
  await clickButton(page, 'More actions');
  await findText(page, 'Return items').click();
  await clickButton(page, 'One more LED bulb');
  await clickButton(page, 'Save credit note');
  await page.getByRole('heading', { name: /^CN\/\d{4}\/0001$/ }).waitFor();
  await navigateToHome(page);
}

async function collectPartOfDues(page) {
  await clickTab(page, 'Parties');
  await findText(page, 'Corner Bakery').click();
  await clickButton(page, 'Record receipt');
  await fillField(page, 'Amount received', '100');
  await clickChip(page, 'UPI');
  await clickButton(page, 'Save');
  await findText(page, /^RCT\/\d{4}\/0001$/).waitFor();
  await navigateToHome(page);
}

async function payRent(page) {
  await clickTab(page, 'More');
  await clickButton(page, 'Money out');
  await clickTab(page, 'Expense');
  await clickButton(page, 'Paid for');
  await findText(page, 'Rent').click();
  await fillField(page, 'Amount paid', '40');
  await clickButton(page, 'Save');
  await page.getByLabel('Amount paid').waitFor({ state: 'detached' });
  await navigateToHome(page);
}

test('a day of trade ends with balanced books and no console errors', async (testContext) => {
  const { page, consoleErrors } = await openApp(testContext);
  await setUpShop(page);
  await addItem(page);
  await addCustomer(page);

  await sellForCashWhileOffline(page);
  await sellOnCreditAndAcceptReturn(page);
  await collectPartOfDues(page);
  await payRent(page);

  // The customer bought for 236, returned 118 and paid 100.
  await page.getByLabel('To collect ₹18').waitFor();
  await findText(page, 'All changes saved').waitFor();
  await clickTab(page, 'Items');
  await findText(page, '8 pcs').waitFor();
  await clickTab(page, 'Reports');
  await clickButton(page, 'Trial Balance');
  await findText(page, 'Debits and credits match').waitFor();
  assert.deepEqual(consoleErrors, []);
});
