import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import memoize from 'lodash/memoize';

import type { DatabaseProvider } from '../services/databases';

const getFileName = (name: string) => `${name}.db`;

export const databases: DatabaseProvider = {
  async open(name) {
    const connection = await openDatabaseAsync(getFileName(name));
    // A commit lost to a power cut is restored from the outbox or the server, so NORMAL is safe.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
    // Drizzle prepares a statement for each query and never finalizes it, which leaks native memory.
    connection.prepareSync = memoize(connection.prepareSync.bind(connection));
    return { database: drizzle(connection), close: () => connection.closeSync() };
  },
  async delete(name) {
    // deleteDatabaseAsync throws for a missing file.
    const file = new File(`file://${defaultDatabaseDirectory}`, getFileName(name));
    if (file.exists) await deleteDatabaseAsync(getFileName(name));
  },
};
