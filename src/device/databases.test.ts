import { sql } from 'drizzle-orm';
import { openDatabaseAsync } from 'expo-sqlite';

import { CHECKPOINT_PRAGMAS } from '../services/databases';
import { databases } from './databases';

const mockFileNames = new Set();

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: async (name) => mockFileNames.delete(name),
}));
jest.mock('expo-file-system', () => ({
  File: function File(_directory, name) {
    return { exists: mockFileNames.has(name), delete: () => mockFileNames.delete(name) };
  },
}));

/** Like SQLite, the connection refuses to close while it has a statement that is not finalized. */
function createFakeConnection(finalizeError) {
  const connection = {
    isOpen: true,
    statements: new Set(),
    execAsync: jest.fn(async () => {}),
    prepareSync() {
      const statement = {
        executeSync: () => ({}),
        finalizeSync() {
          connection.statements.delete(statement);
          if (finalizeError) throw finalizeError;
        },
      };
      connection.statements.add(statement);
      return statement;
    },
    closeAsync: async () => connection.closeSync(),
    closeSync() {
      if (connection.statements.size > 0) throw new Error('unable to close due to unfinalized statements');
      connection.isOpen = false;
    },
  };
  return connection;
}

async function openFakeDatabase({ finalizeError } = {}) {
  const writeConnection = createFakeConnection(finalizeError);
  const readConnection = createFakeConnection(finalizeError);
  openDatabaseAsync.mockResolvedValueOnce(writeConnection).mockResolvedValueOnce(readConnection);
  return { writeConnection, readConnection, ...(await databases.open('books.db')) };
}

it('prepares a repeated query once', async () => {
  const { database, readConnection } = await openFakeDatabase();

  database.run(sql`select ${1}`);
  database.run(sql`select ${2}`);

  expect(readConnection.statements.size).toBe(1);
});

it('does not let expo-sqlite finalize the statements of FTS', async () => {
  await openFakeDatabase();

  expect(openDatabaseAsync.mock.lastCall[1].finalizeUnusedStatementsBeforeClosing).toBe(false);
});

it('does not let expo-sqlite return the writer as the reader', async () => {
  await openFakeDatabase();

  expect(openDatabaseAsync.mock.lastCall[1].useNewConnection).toBe(true);
});

it('closes both connections after statements have failed', async () => {
  const { writeConnection, readConnection, database, writer, close } = await openFakeDatabase({
    finalizeError: new Error('disk is full'),
  });
  database.run(sql`select 1`);
  writer.run(sql`select 2`);

  await close();

  expect([writeConnection.isOpen, readConnection.isOpen]).toEqual([false, false]);
});

it('closes the writer when the reader cannot be opened', async () => {
  const writeConnection = createFakeConnection();
  openDatabaseAsync.mockResolvedValueOnce(writeConnection).mockRejectedValueOnce(new Error('disk is full'));

  await expect(databases.open('books.db')).rejects.toThrow('disk is full');

  expect(writeConnection.isOpen).toBe(false);
});

it('runs a checkpoint on the writer, so that screens can read meanwhile', async () => {
  const { writeConnection, checkpoint } = await openFakeDatabase();

  await checkpoint();

  expect(writeConnection.execAsync).toHaveBeenLastCalledWith(CHECKPOINT_PRAGMAS);
});

it('deletes the write-ahead log with its database', async () => {
  for (const name of ['books.db', 'books.db-wal', 'books.db-shm', 'other.db']) mockFileNames.add(name);

  await databases.delete('books.db');

  expect([...mockFileNames]).toEqual(['other.db']);
});
