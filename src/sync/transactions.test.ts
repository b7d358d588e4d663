import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { createFileDatabaseProvider } from '../../dev/node/databases';
import { getCursor, migrateDatabase, setCursor } from '../database';
import { runTransaction } from './transactions';

let directory, connection, time, onYield;

const scheduler = {
  getTime: () => time,
  setTimer(callback) {
    onYield();
    setImmediate(callback);
  },
};

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'transactions-'));
  connection = await createFileDatabaseProvider(directory).open('books.db');
  migrateDatabase(connection.writer);
  time = 0;
  onYield = jest.fn();
});

afterEach(async () => {
  await connection.close();
  rmSync(directory, { recursive: true });
});

/** Returns a write that sets the cursor to 1, 2 and 3, in steps of `stepDurationMs`. */
function createWrite(stepDurationMs) {
  return function* (writer) {
    for (const value of ['1', '2', '3']) {
      setCursor(writer, 'test', value);
      time += stepDurationMs;
      yield;
    }
    return 'written';
  };
}

function* writeAndFail(writer) {
  yield* createWrite(20)(writer);
  throw new Error('simulated failure');
}

const readCursor = () => getCursor(connection.database, 'test');

it('commits the write', async () => {
  await runTransaction(connection, scheduler, createWrite(20));

  expect(readCursor()).toBe('3');
});

it('returns the result of the write', async () => {
  await expect(runTransaction(connection, scheduler, createWrite(20))).resolves.toBe('written');
});

it('does not yield during a write that is shorter than a time slice', async () => {
  await runTransaction(connection, scheduler, createWrite(4));

  expect(onYield).not.toHaveBeenCalled();
});

it('yields after each time slice of a long write, and before its commit', async () => {
  await runTransaction(connection, scheduler, createWrite(20));

  expect(onYield).toHaveBeenCalledTimes(4);
});

it('hides an unfinished write from readers', async () => {
  const readValues = new Set();
  onYield = () => readValues.add(readCursor());

  await runTransaction(connection, scheduler, createWrite(20));

  expect(readValues).toEqual(new Set([null]));
});

it('does not yield when readers share the connection of the write', async () => {
  await runTransaction({ ...connection, database: connection.writer }, scheduler, createWrite(20));

  expect(onYield).not.toHaveBeenCalled();
});

it('rolls back every slice of a write that fails', async () => {
  await expect(runTransaction(connection, scheduler, writeAndFail)).rejects.toThrow('simulated failure');

  expect(getCursor(connection.writer, 'test')).toBeNull();
});

it('rejects with the cause when SQLite has rolled back by itself', async () => {
  connection.writer.values(sql`pragma max_page_count = 1`);
  function* fillDisk(writer) {
    yield;
    setCursor(writer, 'test', 'x'.repeat(1_000_000));
  }

  await expect(runTransaction(connection, scheduler, fillDisk)).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
});

it('restarts the write-ahead log during a checkpoint, so that the next commit need not', async () => {
  await runTransaction(connection, scheduler, createWrite(0));

  await connection.checkpoint();

  const [[, logFrameCount]] = connection.writer.values(sql`pragma wal_checkpoint`);
  expect(logFrameCount).toBe(1);
});
