import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTopmost, VIEWPORTS } from '../../dev/browser/preview';
import { waitForStablePage } from '../../dev/screenshots/waitForStablePage';
import { addItem, clickButton, fillField, findText, navigateToHome, openApp, setUpShop } from './steps';

const findField = (page, label) => getTopmost(page.getByLabel(label, { exact: true }));

async function getBounds(page, locator) {
  await waitForStablePage(page);
  const { y, height } = await locator.boundingBox();
  return { top: y, bottom: y + height };
}

/** Opens the sheet for a new customer, over an empty bill. */
async function openCustomerSheet(testContext) {
  const { page } = await openApp(testContext);
  await setUpShop(page);
  await addItem(page);
  await navigateToHome(page);
  await clickButton(page, 'New bill');
  await clickButton(page, 'Change customer');
  await clickButton(page, 'Add customer');
  await findText(page, 'More details').click();
  return page;
}

test('a changed sheet that is swiped away returns with its text', async (testContext) => {
  const page = await openCustomerSheet(testContext);
  await fillField(page, 'Name', 'Station Hotel');
  const title = await getBounds(page, findText(page, 'New customer'));

  await page.mouse.move(200, title.top - 24);
  await page.mouse.down();
  await page.mouse.move(200, VIEWPORTS.phone.height - 10, { steps: 15 });
  await page.mouse.up();
  await clickButton(page, 'Keep editing');

  await findField(page, 'Name').click();
  assert.equal(await findField(page, 'Name').inputValue(), 'Station Hotel');
});

test('a sheet that shrinks keeps the focused field above its button', async (testContext) => {
  const page = await openCustomerSheet(testContext);
  await findField(page, 'E-mail').click();

  await page.setViewportSize({ ...VIEWPORTS.phone, height: 500 });

  const field = await getBounds(page, findField(page, 'E-mail'));
  const button = await getBounds(page, findText(page, 'Save'));
  assert.ok(
    field.top > 0 && field.bottom < button.top && button.bottom < 500,
    JSON.stringify({ field, button }),
  );
});

test('the first line of a bill shows with a long customer name and two warnings at 320×640', async (testContext) => {
  const page = await openCustomerSheet(testContext);
  await fillField(page, 'Name', 'Park School Canteen and Hostel Mess Cooperative Society');
  await fillField(page, 'GSTIN', '29AAGCB7383J1Z4');
  await clickButton(page, 'Save');
  await page.getByText('New customer').waitFor({ state: 'detached' });
  await page.setViewportSize(VIEWPORTS.narrow);

  await fillField(page, 'Name, SKU or barcode', '500*LED');
  await findField(page, 'Name, SKU or barcode').press('Enter');

  const warnings = await getBounds(page, page.getByText(/needs an HSN[^]*e-way bill/));
  const stepper = await getBounds(page, page.getByRole('button', { name: 'One more LED bulb' }));
  assert.ok(stepper.bottom < warnings.top, JSON.stringify({ stepper, warnings }));
});
