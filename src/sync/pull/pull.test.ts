import times from 'lodash/times';

import { createDevice, startDevice } from '../../../test/simulation/device';
import { openSimulatedShop } from '../../../test/simulation/shop';
import { buildItem, buildPendingVoucher, buildSale } from '../../../test/support/builders';
import { saveStockedItem, sellItem } from '../../../test/support/saving';
import { getAccountBalance, getItem, getItemTotals } from '../../database';
import { createAdjustment, MINUTE_MS } from '../../domain';
import { DOCUMENTS_PER_PAGE, OVERLAP_MS } from './pullDocuments';

function writeItems(server, count) {
  const items = times(count, () => buildItem());
  server.writeRecords(
    'owner',
    items.map((record) => ({ collection: 'items', record })),
  );
  return items;
}

const postSales = (server, count) =>
  server.finalizeVouchers(
    'owner',
    times(count, () => buildPendingVoucher(buildSale())),
  );

async function openNewDevice(world) {
  const device = createDevice(world, 'owner');
  await world.timeline.waitFor(device.restart());
  return device;
}

test('a first sync allows billing before the history, and reports its progress', async () => {
  const { world, server, advanceTime } = await openSimulatedShop();
  await postSales(server, 250);
  const books = (await openNewDevice(world)).getBooks();
  const stages = new Set();
  const recordStage = ({ status }) => stages.add(JSON.stringify([status.hasRecords, status.historyProgress]));
  recordStage(books.store.getState());
  books.store.subscribe(recordStage);

  await advanceTime(MINUTE_MS);

  expect([...stages].map((stage) => JSON.parse(stage))).toEqual([
    [false, { loadedCount: 0, totalCount: 0 }],
    [true, { loadedCount: 0, totalCount: 0 }],
    [true, { loadedCount: 100, totalCount: 250 }],
    [true, { loadedCount: 200, totalCount: 250 }],
    [true, null],
  ]);
  expect(getAccountBalance(books.database, 'cash')).toBe(250 * 100_000);
});

test('an interrupted first sync resumes after the pages that it stored', async () => {
  const { world, server, waitFor, advanceTime } = await openSimulatedShop();
  writeItems(server, 1100);
  const device = await openNewDevice(world);
  while (getItemTotals(device.getBooks().database).itemCount < 500) await advanceTime(1);

  await waitFor(device.restart());
  await advanceTime(MINUTE_MS);

  expect(getItemTotals(device.getBooks().database).itemCount).toBe(1100);
  expect(device.hardware.link.pulledDocumentCount).toBeLessThanOrEqual(1100 + DOCUMENTS_PER_PAGE);
});

describe('the item figures that a first sync defers', () => {
  /** Returns a new device that has every voucher, and has not computed every item. */
  async function openDeviceBeforeLastItem() {
    const shop = await openSimulatedShop();
    const { world, server, books, waitFor, advanceTime } = shop;
    async function saveItemBeforeOthers() {
      const item = await waitFor(saveStockedItem(books));
      await advanceTime(MINUTE_MS);
      writeItems(server, 60);
      await advanceTime(MINUTE_MS);
      return item;
    }
    const firstItem = await saveItemBeforeOthers();
    const lastItem = await saveItemBeforeOthers();

    const device = await openNewDevice(world);
    const hasFirstItemStock = () => getItem(device.getBooks().database, firstItem.id)?.qtyMilli > 0;
    await world.timeline.advanceUntil(hasFirstItemStock);
    expect(getItem(device.getBooks().database, lastItem.id).qtyMilli).toBe(0);
    return { ...shop, device, items: [firstItem, lastItem] };
  }

  const getQtys = (device, items) => items.map(({ id }) => getItem(device.getBooks().database, id).qtyMilli);

  test('are completed after a restart', async () => {
    const { device, items, waitFor, advanceTime } = await openDeviceBeforeLastItem();

    await waitFor(device.restart());
    await advanceTime(MINUTE_MS);

    expect(getQtys(device, items)).toEqual([10_000, 10_000]);
  });

  test('include the bills that are saved in the meantime', async () => {
    const { device, items, waitFor, advanceTime } = await openDeviceBeforeLastItem();

    await waitFor(Promise.all(items.map((item) => sellItem(device.getBooks(), item, 3))));
    await advanceTime(MINUTE_MS);

    expect(getQtys(device, items)).toEqual([7000, 7000]);
  });
});

test('an import is read twice at most, however often the app starts', async () => {
  const { device, server, link, waitFor, advanceTime } = await openSimulatedShop();
  writeItems(server, 200);

  for (let startCount = 0; startCount < 10; startCount += 1) {
    await advanceTime(3 * MINUTE_MS);
    await waitFor(device.restart());
  }

  expect(link.pulledDocumentCount).toBe(400);
});

test('a write that commits behind the cursor arrives with the overlap', async () => {
  const { books, server, faults, advanceTime } = await openSimulatedShop();
  writeItems(server, 5);
  await advanceTime(MINUTE_MS);
  faults.injectOnce('lateCommit');
  const [lateItem] = writeItems(server, 1);

  await advanceTime(MINUTE_MS);
  expect(getItem(books.database, lateItem.id)).toBeNull();

  await advanceTime(OVERLAP_MS);
  expect(getItem(books.database, lateItem.id)).not.toBeNull();
});

describe('a sale that reaches the reorder level', () => {
  async function openShopNearReorderLevel() {
    const shop = await openSimulatedShop();
    const item = await shop.waitFor(saveStockedItem(shop.books, { reorderLevelMilli: 9000 }));
    await shop.advanceTime(MINUTE_MS);
    return { ...shop, item };
  }

  test('raises lowStock on another device', async () => {
    const { world, books, item, waitFor, advanceTime } = await openShopNearReorderLevel();
    const listener = jest.fn();
    (await startDevice(world, 'owner')).getBooks().subscribe(listener);

    await waitFor(sellItem(books, item, 1));
    await advanceTime(MINUTE_MS);

    expect(listener.mock.calls).toEqual([[{ type: 'lowStock', itemIds: [item.id] }]]);
  });

  test('raises no event during a first sync', async () => {
    const { world, books, item, waitFor, advanceTime } = await openShopNearReorderLevel();
    await waitFor(sellItem(books, item, 1));
    await advanceTime(MINUTE_MS);
    const listener = jest.fn();

    (await openNewDevice(world)).getBooks().subscribe(listener);
    await advanceTime(MINUTE_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('a bill that is saved during a first sync raises no lowStock from incomplete stock', async () => {
  const { world, books, waitFor, advanceTime } = await openSimulatedShop();
  const item = await waitFor(saveStockedItem(books, { reorderLevelMilli: 2000 }, 100));
  await advanceTime(MINUTE_MS);
  const device = await openNewDevice(world);
  const newBooks = device.getBooks();
  await world.timeline.advanceUntil(() => newBooks.store.getState().status.hasRecords);
  device.hardware.network.setConnected(false);
  const listener = jest.fn();
  newBooks.subscribe(listener);
  const entry = { item, qtyMilli: 3000, ratePaise: 0 };
  await waitFor(newBooks.saveVoucher(createAdjustment(newBooks.createVoucherContext(), [entry], 'Found')));

  await waitFor(sellItem(newBooks, item, 2));

  expect(listener).not.toHaveBeenCalled();
});

test('a bulk pull increases the revision less often than once a page', async () => {
  const { books, server, advanceTime } = await openSimulatedShop();
  const { revision } = books.store.getState();

  await postSales(server, 600);
  await advanceTime(MINUTE_MS);

  expect(books.store.getState().revision - revision).toBeGreaterThan(0);
  expect(books.store.getState().revision - revision).toBeLessThan(6);
});
