import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import migrations from './migrations/statements.json';
import { getStockLevel } from './stockLevels';
import { migrateDatabase } from '.';

/** Returns a database that has the migrations before the one that contains `sqlText`. */
function createClientBefore(sqlText) {
  const migrationCount = migrations.findIndex((statements) => statements.join().includes(sqlText));
  const client = new Sqlite(':memory:');
  for (const statement of migrations.slice(0, migrationCount).flat()) client.exec(statement);
  client.pragma(`user_version = ${migrationCount}`);
  return client;
}

it('keeps the stock levels when they move to costedMoves', () => {
  const client = createClientBefore('CREATE TABLE `costedMoves`');
  client.exec(`
    insert into stockMoves (itemId, sortKey, voucherId, date, qtyMilli, costMicro, runningQtyMilli, avgCostMicro)
    values
      ('rice', '1a', 'firstPurchase', '2026-06-01', 10000, 500000000, 10000, 50000000),
      ('rice', '1b', 'firstSale', '2026-06-02', -4000, null, 6000, null),
      ('rice', '1c', 'secondPurchase', '2026-06-03', 6000, 420000000, 12000, 60000000),
      ('rice', '1d', 'secondSale', '2026-06-04', -1000, null, 11000, null)`);
  const database = drizzle(client);

  migrateDatabase(database);

  expect([getStockLevel(database, 'rice', '1c'), getStockLevel(database, 'rice')]).toEqual([
    { qtyMilli: 6000, avgCostMicro: 50_000_000 },
    { qtyMilli: 11_000, avgCostMicro: 60_000_000 },
  ]);
});
