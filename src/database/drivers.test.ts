import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { createMemoryDatabaseProvider } from '../../dev/node/databases';
import { applyServerRecords, applyVouchers } from '../../dev/node/writes';
import { createTestDatabase } from '../../test/support/database';
import { readFigures } from '../../test/support/databaseFigures';
import { historyArbitrary } from '../../test/support/databaseHistory';
import * as schema from './schema';
import { getCursor, migrateDatabase, setCursor } from '.';

it('sql.js gives the same figures as better-sqlite3', async () => {
  const sqlJs = await initSqlJs();
  const property = fc.property(historyArbitrary, ({ records, vouchers }) => {
    const [actual, expected] = [drizzle(new sqlJs.Database()), createTestDatabase()].map((database) => {
      migrateDatabase(database);
      database.transaction(() => {
        applyServerRecords(database, records);
        applyVouchers(database, vouchers);
      });
      return readFigures(database);
    });
    expect(actual).toEqual(expected);
  });
  fc.assert(property, { seed: 7, numRuns: 4 });
});

it('a reopened database keeps its content through migrateDatabase', async () => {
  const provider = createMemoryDatabaseProvider();
  const firstConnection = await provider.open('books');
  migrateDatabase(firstConnection.database);
  setCursor(firstConnection.database, 'vouchers', '12');
  await firstConnection.close();

  const { database } = await provider.open('books');
  migrateDatabase(database);
  expect(getCursor(database, 'vouchers')).toBe('12');
});

it.each(['accountTotals', 'costedMoves', 'postings', 'stockMoves', 'voucherLines', 'voucherPayments'])(
  'the migrations create %s without a rowid',
  (tableName) => {
    expect(createTestDatabase().values(sql`select wr from pragma_table_list(${tableName})`)).toEqual([[1]]);
  },
);

it('the migrations create every column of the schema', () => {
  const database = createTestDatabase();
  for (const table of Object.values(schema).filter((value) => !Array.isArray(value))) {
    const columnNames = database
      .values(sql`select name from pragma_table_info(${getTableName(table)})`)
      .flat();
    expect(columnNames.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  }
});
