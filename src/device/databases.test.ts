import { sql } from 'drizzle-orm';
import { openDatabaseAsync } from 'expo-sqlite';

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
async function openFakeDatabase({ finalizeError } = {}) {
  const statements = new Set();
  const connection = {
    isOpen: true,
    execAsync: async () => {},
    prepareSync() {
      const statement = {
        executeSync: () => ({}),
        finalizeSync() {
          statements.delete(statement);
          if (finalizeError) throw finalizeError;
        },
      };
      statements.add(statement);
      return statement;
    },
    closeSync() {
      if (statements.size > 0) throw new Error('unable to close due to unfinalized statements');
      connection.isOpen = false;
    },
  };
  openDatabaseAsync.mockResolvedValue(connection);
  return { connection, statements, ...(await databases.open('books.db')) };
}

it('prepares a repeated query once', async () => {
  const { database, statements } = await openFakeDatabase();

  database.run(sql`select ${1}`);
  database.run(sql`select ${2}`);

  expect(statements.size).toBe(1);
});

it('does not let expo-sqlite finalize the statements of FTS', async () => {
  await openFakeDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('books.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it('closes after statements have failed', async () => {
  const { connection, database, close } = await openFakeDatabase({
    finalizeError: new Error('disk is full'),
  });
  database.run(sql`select 1`);
  database.run(sql`select 2`);

  close();

  expect(connection.isOpen).toBe(false);
});

it('runs a checkpoint on a new connection, and closes it even after a failure', async () => {
  const { checkpoint } = await openFakeDatabase();
  const newConnection = {
    execAsync: jest.fn().mockRejectedValue(new Error('disk is full')),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(newConnection);

  await expect(checkpoint()).rejects.toThrow('disk is full');

  expect(openDatabaseAsync.mock.lastCall).toMatchObject(['books.db', { useNewConnection: true }]);
  expect(newConnection.closeAsync).toHaveBeenCalled();
});

it('deletes the write-ahead log with its database', async () => {
  for (const name of ['books.db', 'books.db-wal', 'books.db-shm', 'other.db']) mockFileNames.add(name);

  await databases.delete('books.db');

  expect([...mockFileNames]).toEqual(['other.db']);
});
