import type { Page } from 'playwright-core';

import { listEstimates } from '../../../src/database';
import { createSale } from '../../../src/domain';
import { waitForBooks, waitForEmptyOutbox, type Device } from '../../node/device';
import type { Scene } from '../scene';
import { runAsUser } from '../shops';
import { PHONE_VARIANTS } from '../variants';

/** The customer of the sample shop's expired estimate. */
const ESTIMATE_CUSTOMER = 'Corner Bakery';

/** Reloads the page, which empties its database, and holds the pull of `collection` until the result is called. */
async function reloadAndHoldPull(page: Page, collection: string): Promise<() => void> {
  let releasePull = () => {};
  const release = new Promise<void>((resolve) => (releasePull = resolve));
  const pullPattern = new RegExp(`"collectionId":"${collection}"[^&]*"ASCENDING`);
  await page.route(/google\.firestore/, async (route) => {
    if (pullPattern.test(decodeURIComponent(route.request().postData() ?? ''))) await release;
    await route.continue();
  });
  await page.reload();
  return releasePull;
}

async function convertEstimate(device: Device): Promise<void> {
  const books = await waitForBooks(device);
  await books.syncNow();
  const today = books.getToday();
  const [row] = listEstimates(books.database, { today, search: ESTIMATE_CUSTOMER, limit: 1 });
  if (!row) throw new Error(`The sample shop has no estimate for "${ESTIMATE_CUSTOMER}"`);
  const sale = { ...row.estimate, payments: [], dueDate: today, convertedFromEstimateId: row.estimate.id };
  await books.saveVoucher(createSale(books.createVoucherContext(), sale));
  await waitForEmptyOutbox(books);
}

export const FAILURE_SCENES: Scene[] = [
  {
    name: 'refused',
    user: 'owner',
    async run(app, emails) {
      await app.page.context().setOffline(true);
      await app.openPath('/estimates');
      await app.pressFirstRow(ESTIMATE_CUSTOMER);
      await app.pressButton('Convert to invoice');
      await app.captureState('conversion-warning');
      await app.pressButton('Convert anyway');
      await app.waitForText('Next bill');

      await runAsUser(emails.owner, convertEstimate);
      await app.returnToHome();
      await app.page.context().setOffline(false);
      await app.waitForText('1 not synced');
      await app.captureState('home');
      await app.openPath('/settings/sync');
      await app.captureState('sync', PHONE_VARIANTS);
      await app.pressFirstRow(ESTIMATE_CUSTOMER);
      await app.captureState('voucher');
      await app.closeSheet();
      await app.pressButton('Discard');
      await app.captureState('discard');
      await app.pressButton('Discard for good');
    },
  },
  {
    name: 'error-boundary',
    user: 'accountant',
    expectedError: /no such table: estimates/,
    async run(app) {
      await app.page.evaluate(() => window.executeSql('ALTER TABLE estimates RENAME TO lost_estimates'));
      await app.openPath('/estimates');
      await app.captureState('main', PHONE_VARIANTS);
      await app.page.evaluate(() => window.executeSql('ALTER TABLE lost_estimates RENAME TO estimates'));
      await app.pressButton('Retry');
      await app.waitForText('Estimates');
    },
  },
  {
    name: 'startup-failure',
    user: 'accountant',
    expectedError: /wasm|ArrayBuffer instantiation/i,
    async run(app) {
      await app.page.route(/\.wasm/, (route) => route.abort());
      await app.page.reload();
      await app.waitForText(/^Your books could not be opened/);
      await app.captureState('main', PHONE_VARIANTS);
    },
  },
  {
    name: 'restoring',
    user: 'wholesaler',
    async run(app) {
      const releaseItems = await reloadAndHoldPull(app.page, 'items');
      await app.waitForText(/^Getting your items/);
      await app.captureState('records');
      await app.page.context().setOffline(true);
      await app.waitForText(/^Connect to the internet/);
      await app.captureState('offline', PHONE_VARIANTS);
      await app.page.context().setOffline(false);
      releaseItems();

      const releaseVouchers = await reloadAndHoldPull(app.page, 'vouchers');
      await app.waitForText(/^Restoring your books/);
      await app.captureState('home', PHONE_VARIANTS);
      await app.openPath('/items');
      await app.captureState('items');
      await app.pressText('Low stock');
      await app.captureState('low-stock');
      await app.pressText('All');
      await app.openPath('/settings/sync');
      await app.captureState('sync');
      releaseVouchers();
    },
  },
];
