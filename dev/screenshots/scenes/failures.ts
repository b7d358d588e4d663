import type { Page } from 'playwright-core';

import { listEstimates, listItems } from '../../../src/database';
import { createOpeningStock, createSale } from '../../../src/domain';
import { waitForBooks, waitForEmptyOutbox, type Device } from '../../node/device';
import type { Driver } from '../driver';
import type { Scene } from '../scene';
import { runAsUser } from '../shops';
import { PHONE_VARIANTS } from '../variants';
import { chooseCsvFile } from './importing';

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

async function importItems(app: Driver, rows: string[]): Promise<void> {
  await app.openPath('/import');
  await chooseCsvFile(app, rows);
  await app.pressButton('Check the rows');
  await app.pressButton(/^Import \d/);
  await app.waitForText('See your items');
  await app.returnToHome();
}

async function saveOpeningStock(device: Device, itemName: string): Promise<void> {
  const books = await waitForBooks(device);
  const [row] = listItems(books.database, { search: itemName, limit: 1 });
  if (!row) throw new Error(`The sample shop has no item with itemName "${itemName}"`);
  const entries = [{ item: row.item, qtyMilli: 5000, ratePaise: 4000 }];
  await books.saveRecords([], [createOpeningStock(books.createVoucherContext(), entries)]);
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
    name: 'stock-conflict',
    user: 'owner',
    async run(app, emails) {
      await importItems(app, ['Name,Sale rate,GST', 'Fennel,60,5', 'Saffron,300,5', 'Tamarind,90,5']);
      await app.waitForText('All changes saved');
      await app.page.context().setOffline(true);
      await importItems(app, [
        'Name,Purchase rate,Opening stock',
        'Fennel,40,8',
        'Saffron,240,3',
        'Tamarind,70,9',
      ]);

      await runAsUser(emails.owner, (device) => saveOpeningStock(device, 'Saffron'));
      await app.page.context().setOffline(false);
      await app.waitForText('1 not synced');
      await app.captureState('home');
      await app.openPath('/settings/sync');
      await app.captureState('sync', PHONE_VARIANTS);
      await app.pressButton('Discard');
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
      await app.pressFirstRow(/₹/);
      await app.captureState('item', PHONE_VARIANTS);
      await app.openPath('/reports/balance-sheet');
      await app.captureState('report', PHONE_VARIANTS);
      await app.openPath('/settings/sync');
      await app.captureState('sync');
      releaseVouchers();
    },
  },
];
