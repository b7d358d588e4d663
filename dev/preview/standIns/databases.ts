import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import once from 'lodash/once';
import initSqlJs, { type Database } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseProvider } from '../../../src/services/databases';

const loadSqlJs = once(() => initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }));

let latestConnection: Database | null = null;

/** Runs `sql` on the database that was opened last. */
export function executeSql(sql: string): void {
  if (!latestConnection) throw new Error(`No database is open for sql "${sql}"`);
  latestConnection.exec(sql);
}

/** Databases live in memory. After a reload the app rebuilds them from the server and the outbox. */
export const databases: DatabaseProvider = {
  async open() {
    const connection = new (await loadSqlJs()).Database();
    latestConnection = connection;
    const database = drizzle(connection);
    return { database, writer: database, close: async () => connection.close() };
  },
  async delete() {},
};
