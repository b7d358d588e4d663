import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import attempt from 'lodash/attempt';

import { CHECKPOINT_PRAGMAS, FILE_PRAGMAS, type DatabaseProvider } from '../services/databases';

// By default, closing also finalizes the statements that FTS owns. SQLite then frees them a second
// time and the process crashes: https://github.com/expo/expo/issues/38168
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true };

const getDatabaseFile = (fileName: string) => new File(`file://${defaultDatabaseDirectory}`, fileName);

/**
 * Makes `connection` prepare each SQL text once, and returns a function that finalizes the statements.
 * Drizzle prepares a statement for each query and never finalizes it, which leaks native memory.
 */
function cacheStatements(connection: SQLiteDatabase): () => void {
  const statements = new Map<string, SQLiteStatement>();
  const prepareStatement = connection.prepareSync.bind(connection);
  connection.prepareSync = (source) => {
    const statement = statements.get(source) ?? prepareStatement(source);
    statements.set(source, statement);
    return statement;
  };
  // finalizeSync frees a statement whose last run failed, and then throws that run's error again.
  return () => statements.forEach((statement) => attempt(() => statement.finalizeSync()));
}

async function openConnection(name: string) {
  const connection = await openDatabaseAsync(name, OPEN_OPTIONS);
  await connection.execAsync(FILE_PRAGMAS);
  return { connection, finalizeStatements: cacheStatements(connection) };
}

export const databases: DatabaseProvider = {
  async open(name) {
    const writer = await openConnection(name);
    const reader = await openConnection(name).catch(async (error) => {
      await writer.connection.closeAsync();
      throw error;
    });
    return {
      database: drizzle(reader.connection),
      writer: drizzle(writer.connection),
      checkpoint: () => writer.connection.execAsync(CHECKPOINT_PRAGMAS),
      async close() {
        // The reader closes on this thread, so that no query can overlap it. Only the last close is slow.
        reader.finalizeStatements();
        reader.connection.closeSync();
        writer.finalizeStatements();
        await writer.connection.closeAsync();
      },
    };
  },
  async delete(name) {
    // deleteDatabaseAsync throws for a missing file.
    if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
    // It also ignores the write-ahead log, which holds recent rows after the process was killed.
    for (const logFile of [`${name}-wal`, `${name}-shm`].map(getDatabaseFile)) {
      if (logFile.exists) logFile.delete();
    }
  },
};
