import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import type { DatabaseProvider } from '../../src/services/databases';

/** Keeps each database in memory. Its content survives `close` and is there on the next `open`. */
export function createMemoryDatabaseProvider(): DatabaseProvider {
  const snapshots = new Map<string, Buffer>();
  const clients = new Map<string, Sqlite.Database>();
  return {
    async open(name) {
      // A database that was never closed, as after a simulated crash, keeps its committed content too.
      const client = new Sqlite(clients.get(name)?.serialize() ?? snapshots.get(name) ?? ':memory:');
      clients.set(name, client);
      const close = () => {
        if (clients.get(name) === client) {
          snapshots.set(name, client.serialize());
          clients.delete(name);
        }
        client.close();
      };
      return { database: drizzle(client), close };
    },
    async delete(name) {
      snapshots.delete(name);
      clients.delete(name);
    },
  };
}

/** Keeps each database as a file in `directory`, with the journal settings of the phone. */
export function createFileDatabaseProvider(directory: string): DatabaseProvider {
  return {
    async open(name) {
      await mkdir(directory, { recursive: true });
      const client = new Sqlite(path.join(directory, name));
      client.pragma('journal_mode = WAL');
      client.pragma('synchronous = NORMAL');
      return { database: drizzle(client), close: () => client.close() };
    },
    async delete(name) {
      for (const suffix of ['', '-wal', '-shm'])
        await rm(path.join(directory, name + suffix), { force: true });
    },
  };
}
