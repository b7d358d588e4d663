import {
  getTopmost,
  launchBrowser,
  openPreview,
  signInThroughScreens,
  waitForPreview,
} from '../../dev/browser/preview';
import { createUniqueEmail } from '../../dev/mail/inbox';

const STEP_TIMEOUT_MS = 90_000;

// The browser logs a failed request while offline, and chart-kit sets an SVG attribute that React DOM rejects.
const FOREIGN_ERROR_PATTERN = /Failed to load resource|transform-origin|@firebase\/firestore/;

/** Opens a fresh install, and closes it when the test ends. */
export async function openApp(testContext) {
  await waitForPreview();
  const browser = await launchBrowser();
  testContext.after(() => browser.close());
  const page = await openPreview(browser);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);

  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FOREIGN_ERROR_PATTERN.test(message.text()))
      consoleErrors.push(message.text());
  });
  return { page, consoleErrors };
}

export const clickButton = (page, name) =>
  getTopmost(page.getByRole('button', { name, exact: true })).click();
export const clickChip = (page, name) => getTopmost(page.getByRole('radio', { name, exact: true })).click();
export const clickTab = (page, name) => getTopmost(page.getByRole('tab', { name, exact: true })).click();
export const findText = (page, text) => getTopmost(page.getByText(text, { exact: true }));
export const fillField = (page, label, text) =>
  getTopmost(page.getByLabel(label, { exact: true })).fill(text);

/** Presses Back until the tabs show, then opens Home. */
export async function navigateToHome(page) {
  while (!(await page.getByRole('tab', { name: 'Home' }).isVisible())) await clickButton(page, 'Back');
  await clickTab(page, 'Home');
}

export async function setUpShop(page) {
  await signInThroughScreens(page, createUniqueEmail());
  await fillField(page, 'Business name', 'Sample Stores');
  await fillField(page, 'GSTIN', '27aapfu0939f1zv');
  await clickButton(page, 'Create business');
  await findText(page, 'First steps').waitFor();
}

/** Adds an LED bulb at ₹100 plus 18%, with 10 in stock at ₹50. */
export async function addItem(page) {
  await clickTab(page, 'Items');
  await clickButton(page, 'Add item');
  await fillField(page, 'Item name', 'LED bulb');
  await fillField(page, 'Sale rate', '100');
  await clickChip(page, '18%');
  await fillField(page, 'Purchase rate', '50');
  await fillField(page, 'Opening quantity', '10');
  await clickButton(page, 'Save item');
  await findText(page, '10 pcs').waitFor();
}

export async function addCustomer(page) {
  await clickTab(page, 'Parties');
  await clickButton(page, 'Add customer');
  await fillField(page, 'Name', 'Corner Bakery');
  await clickButton(page, 'Save');
  await findText(page, 'Corner Bakery').waitFor();
  await navigateToHome(page);
}

export async function startCustomerBill(page) {
  await clickButton(page, 'Change customer');
  await findText(page, 'Corner Bakery').click();
  await findText(page, 'LED bulb').click();
  await clickButton(page, 'One more LED bulb');
}
