import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { CHECKPOINT_PRAGMAS, FILE_PRAGMAS, type DatabaseProvider } from '../../src/services/databases';

/** Keeps each database in memory. Its content survives `close` and is there on the next `open`. */
export function createMemoryDatabaseProvider(): DatabaseProvider {
  const snapshots = new Map<string, Buffer>();
  const clients = new Map<string, Sqlite.Database>();
  return {
    async open(name) {
      // A database that was never closed, as after a simulated crash, keeps its committed content too.
      const client = new Sqlite(clients.get(name)?.serialize() ?? snapshots.get(name) ?? ':memory:');
      clients.set(name, client);
      const close = async () => {
        if (clients.get(name) === client) {
          snapshots.set(name, client.serialize());
          clients.delete(name);
        }
        client.close();
      };
      const database = drizzle(client);
      return { database, writer: database, close };
    },
    async delete(name) {
      snapshots.delete(name);
      clients.delete(name);
    },
  };
}

/** Stands in for the native thread of expo-sqlite. It is text, so that a bundle needs no second file. */
const CHECKPOINT_WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const Sqlite = require('better-sqlite3');
  const client = new Sqlite(workerData.filePath).exec(workerData.pragmas);
  parentPort.on('message', (source) => {
    client.exec(source);
    parentPort.postMessage('done');
  });`;

/** Keeps each database as a file in `directory`, with the settings of the phone. */
export function createFileDatabaseProvider(directory: string): DatabaseProvider {
  return {
    async open(name) {
      await mkdir(directory, { recursive: true });
      const filePath = path.join(directory, name);
      const writer = new Sqlite(filePath).exec(FILE_PRAGMAS);
      const reader = new Sqlite(filePath).exec(FILE_PRAGMAS);
      const workerData = { filePath, pragmas: FILE_PRAGMAS };
      let worker: Worker | undefined;

      async function checkpoint() {
        worker ??= new Worker(CHECKPOINT_WORKER_SOURCE, { eval: true, workerData });
        worker.postMessage(CHECKPOINT_PRAGMAS);
        await once(worker, 'message');
      }

      async function close() {
        // The last connection to close deletes the log, so that must be the worker's.
        await checkpoint();
        reader.close();
        writer.close();
        await worker?.terminate();
      }

      return { database: drizzle(reader), writer: drizzle(writer), checkpoint, close };
    },
    async delete(name) {
      for (const suffix of ['', '-wal', '-shm'])
        await rm(path.join(directory, name + suffix), { force: true });
    },
  };
}
