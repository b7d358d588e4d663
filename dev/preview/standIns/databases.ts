import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import once from 'lodash/once';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseProvider } from '../../../src/services/databases';

const loadSqlJs = once(() => initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }));

/** Databases live in memory. After a reload the app rebuilds them from the server and the outbox. */
export const databases: DatabaseProvider = {
  async open() {
    const connection = new (await loadSqlJs()).Database();
    return { database: drizzle(connection), close: () => connection.close() };
  },
  async delete() {},
};
