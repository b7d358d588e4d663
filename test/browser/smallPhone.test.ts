import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTopmost, VIEWPORTS } from '../../dev/browser/preview';
import { waitUntil } from '../../dev/node/waitUntil';
import { addItem, clickButton, fillField, findText, navigateToHome, openApp, setUpShop } from './steps';

const MAX_TALL_SHEET_TITLE_TOP = 60;

const findField = (page, label) => getTopmost(page.getByLabel(label, { exact: true }));

/** Fails unless the layout settles with `upper` in the window and wholly above `lower`. */
function expectAbove(upper, lower) {
  return waitUntil(async () => {
    const [upperBox, lowerBox] = await Promise.all([upper.boundingBox(), lower.boundingBox()]);
    return upperBox.y >= 0 && upperBox.y + upperBox.height <= lowerBox.y;
  });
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
  // The details make the sheet as tall as the window.
  await waitUntil(
    async () => (await findText(page, 'New customer').boundingBox()).y <= MAX_TALL_SHEET_TITLE_TOP,
  );
  return page;
}

test('a changed sheet that is swiped away returns with its text', async (testContext) => {
  const page = await openCustomerSheet(testContext);
  await fillField(page, 'Name', 'Station Hotel');

  await findText(page, 'New customer').hover();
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

  const saveButton = getTopmost(page.getByRole('button', { name: 'Save', exact: true }));
  await waitUntil(async () => (await saveButton.boundingBox()).y < 500);
  await expectAbove(findField(page, 'E-mail'), saveButton);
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

  await expectAbove(
    page.getByRole('button', { name: 'One more LED bulb' }),
    page.getByText(/needs an HSN[^]*e-way bill/),
  );
});
