import { startDevice } from '../../../../test/simulation/device';
import { openImportShop } from '../../../../test/support/importing';
import { sellItem } from '../../../../test/support/saving';
import { getVoucher, listVouchers } from '../../../database';
import { createAdjustment, createReversal, MINUTE_MS } from '../../../domain';
import { savePlan } from './savePlan';

const HEADER = 'Name,Purchase rate,Opening stock';
const OTHER_FILE = [HEADER, 'Sugar,8,5', 'Tea,8,7'];
const OWN_FILE = [HEADER, 'Rice,8,20', 'Tea,8,10'];

let shop;

const getQtysByName = () =>
  Object.fromEntries(shop.listItemRows().map((row) => [row.item.name, row.qtyMilli]));
const getItem = (name) => shop.listItemRows().find((row) => row.item.name === name).item;

async function listPlannedOpeningNames() {
  const { rows } = await shop.planLines(OWN_FILE);
  return rows.filter((row) => row.change.opening).map((row) => row.name);
}

async function reconnect() {
  shop.network.setConnected(true);
  await shop.advanceTime(MINUTE_MS);
}

// The device imports OWN_FILE offline, while another device imports OTHER_FILE and syncs it.
beforeEach(async () => {
  shop = await openImportShop('items');
  await shop.importLines(['Name,Sale rate,GST', 'Rice,10,5', 'Sugar,10,5', 'Tea,10,5']);
  await shop.advanceTime(MINUTE_MS);
  const otherBooks = (await startDevice(shop.world, 'owner')).getBooks();
  const saveRecords = (records, vouchers) => shop.waitFor(otherBooks.saveRecords(records, vouchers));
  shop.network.setConnected(false);
  await savePlan({ ...otherBooks, saveRecords }, await shop.planLines(OTHER_FILE));
  await shop.advanceTime(MINUTE_MS);
  await shop.importLines(OWN_FILE);
});

test('an item that both files list gets one opening stock', async () => {
  await reconnect();

  expect(getQtysByName()).toEqual({ Rice: 0, Sugar: 5000, Tea: 7000 });
});

test('importing the refused file again posts the opening stock of its other items', async () => {
  await reconnect();

  await shop.importLines(OWN_FILE);
  await shop.advanceTime(MINUTE_MS);

  expect(getQtysByName()).toEqual({ Rice: 20_000, Sugar: 5000, Tea: 7000 });
});

test('importing the refused file again posts every item once the other opening is cancelled', async () => {
  await reconnect();
  const { books } = shop;
  const [{ id }] = listVouchers(books.database, { types: ['opening'], limit: 1 });
  const options = { reason: 'Mistake', keepsPaymentsAsAdvance: false };
  await shop.waitFor(
    books.saveVoucher(createReversal(books.createVoucherContext(), getVoucher(books.database, id), options)),
  );

  await shop.importLines(OWN_FILE);
  await shop.advanceTime(MINUTE_MS);

  expect(getQtysByName()).toEqual({ Rice: 20_000, Sugar: 0, Tea: 10_000 });
});

test('posts the refused opening stock of an item that was sold in the meantime', async () => {
  await shop.waitFor(sellItem(shop.books, getItem('Rice'), 2));
  await reconnect();

  await shop.importLines(OWN_FILE);

  expect(getQtysByName().Rice).toBe(18_000);
});

test('posts the refused opening stock of an item that was counted before the refusal', async () => {
  const entries = [{ item: getItem('Rice'), qtyMilli: -2000, ratePaise: 0 }];
  await shop.waitFor(
    shop.books.saveVoucher(createAdjustment(shop.books.createVoucherContext(), entries, 'Counted')),
  );
  await reconnect();

  await shop.importLines(OWN_FILE);

  expect(getQtysByName().Rice).toBe(18_000);
});

test('plans no opening stock for an item that was counted after the refusal', async () => {
  await reconnect();
  const entries = [{ item: getItem('Rice'), qtyMilli: 20_000, ratePaise: 0 }];
  await shop.waitFor(
    shop.books.saveVoucher(createAdjustment(shop.books.createVoucherContext(), entries, 'Counted')),
  );

  expect(await listPlannedOpeningNames()).toEqual([]);
});
