import { createItemLine, createPurchase, MINUTE_MS } from '../../src/domain';
import { getItem, getVoucher, listItemMoves, listParties, searchItems } from '../../src/database';
import migrations from '../../src/database/migrations/statements.json';
import { buildPendingVoucher } from '../support/builders';
import { createDevice } from './device';
import earlierDevice from './earlierDevice.json';
import { createWorld } from './world';

// earlierDevice.json is the SQLite rows and key-value storage that the app wrote when it had two migrations.
// Never regenerate it. Posted: 10 bulbs at ₹50, a credit sale of 4 for ₹472 and a purchase of 6 at ₹70.
// In the outbox: a cash sale of 1, the customer's opening balance of ₹200 and the item's new name.

const { databaseName, migrationCount, tables, storage } = earlierDevice;
const itemId = tables.items[0].id;

function insertRows(client, tableName, rows) {
  const columnNames = Object.keys(rows[0]);
  const placeholders = columnNames.map((name) => `@${name}`);
  const statement = client.prepare(`insert into ${tableName} (${columnNames}) values (${placeholders})`);
  for (const row of rows) statement.run(row);
}

/** Starts the app offline on the stored data. */
async function openEarlierDevice() {
  const world = createWorld(2);
  world.server.setRole('owner', 'owner');
  await world.timeline.advanceTime(5 * MINUTE_MS);
  const device = createDevice(world, 'owner');
  const { hardware } = device;
  hardware.link.userId = 'owner';
  hardware.network.setConnected(false);
  for (const [key, value] of Object.entries(storage)) await hardware.storage.setItem(key, value);

  const connection = await hardware.databases.open(databaseName);
  const client = connection.database.$client;
  for (const statement of migrations.slice(0, migrationCount).flat()) client.exec(statement);
  client.pragma(`user_version = ${migrationCount}`);
  for (const [tableName, rows] of Object.entries(tables)) insertRows(client, tableName, rows);
  await connection.close();

  await world.timeline.waitFor(device.restart());
  return { world, ...world.timeline, network: hardware.network, books: device.getBooks() };
}

describe('a device that an earlier version wrote', () => {
  test('keeps its stock levels', async () => {
    const { books } = await openEarlierDevice();

    const moves = listItemMoves(books.database, itemId, { limit: 10 });

    expect(moves.map((move) => move.runningQtyMilli)).toEqual([11_000, 12_000, 6000, 10_000]);
    expect(searchItems(books.database, 'led', 5)).toMatchObject([
      { item: { name: 'LED bulb 9 W' }, qtyMilli: 11_000, avgCostMicro: 60_000_000 },
    ]);
  });

  test('keeps its balances', async () => {
    const { books } = await openEarlierDevice();

    expect(listParties(books.database, { sort: 'name', limit: 10 })).toMatchObject([
      { party: { name: 'City Wholesale' }, balancePaise: -42_000 },
      { party: { name: 'Corner Bakery' }, balancePaise: 67_200 },
    ]);
  });

  test('replays the migrated moves after a back-dated purchase', async () => {
    const { books, waitFor } = await openEarlierDevice();
    const { item } = getItem(books.database, itemId);
    const purchase = createPurchase(books.createVoucherContext({ date: '2027-03-30' }), {
      party: listParties(books.database, { type: 'supplier', limit: 1 })[0].party,
      isGst: false,
      placeOfSupply: '27',
      lines: [createItemLine(item, { qtyMilli: 10_000, ratePaise: 9000, gstRateBps: 0 })],
      billDiscountPaise: 0,
      payments: [],
      dueDate: null,
      note: '',
      claimsInputCredit: false,
    });

    await waitFor(books.saveVoucher(purchase));

    expect(getItem(books.database, itemId)).toMatchObject({ qtyMilli: 21_000, avgCostMicro: 70_000_000 });
  });

  test('pushes its outbox', async () => {
    const { world, books, network, advanceTime } = await openEarlierDevice();
    const postedIds = tables.vouchers.filter((row) => !row.isPending).map((row) => row.id);
    const drafts = postedIds.map((id) => buildPendingVoucher(getVoucher(books.database, id)));
    await world.server.finalizeVouchers('owner', drafts);

    network.setConnected(true);
    await advanceTime(MINUTE_MS);

    expect(books.store.getState()).toMatchObject({ status: { pendingCount: 0 }, rejectedChanges: [] });
    expect(tables.vouchers.map(({ id }) => getVoucher(books.database, id).number)).toEqual([
      'OPN/2627/0001',
      'INV/2627/0001',
      'PUR/2627/0001',
      'INV/2627/0002',
      'OPN/2627/0002',
    ]);
  });
});
