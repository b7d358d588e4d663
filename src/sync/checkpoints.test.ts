import times from 'lodash/times';

import { createTestDatabase } from '../../test/support/database';
import { setCursor } from '../database';
import { createReplica } from './replica';

const flushMicrotasks = () => new Promise((resolve) => setImmediate(resolve));

let clock, database, checkpoint, logError, replica;

beforeEach(() => {
  clock = { time: 1_000_000 };
  database = createTestDatabase();
  checkpoint = jest.fn(async () => {});
  logError = jest.fn();
  const scheduler = { getTime: () => clock.time };
  replica = createReplica({ connection: { database, writer: database, checkpoint }, scheduler, logError });
});

async function writeRowsAfter(delayMs, rowCount) {
  clock.time += delayMs;
  await replica.runExclusive(() => times(rowCount, (index) => setCursor(database, 'test', String(index))));
  await flushMicrotasks();
}

it('runs the first checkpoint after any write', async () => {
  await writeRowsAfter(1000, 1);

  expect(checkpoint).toHaveBeenCalledTimes(1);
});

it.each([
  [1000, 5000, 1],
  [-60_000, 5000, 1],
  [999, 5000, 0],
  [1000, 4999, 0],
])('after %i ms and %i more rows runs %i more checkpoints', async (delayMs, rowCount, expectedCount) => {
  await writeRowsAfter(1000, 1);
  checkpoint.mockClear();

  await writeRowsAfter(delayMs, rowCount);

  expect(checkpoint).toHaveBeenCalledTimes(expectedCount);
});

it('makes the next write and closing wait for a checkpoint', async () => {
  checkpoint.mockReturnValue(new Promise(() => {}));
  await writeRowsAfter(1000, 1);
  const callback = jest.fn();

  replica.runExclusive(callback);
  replica.close().then(callback);
  await flushMicrotasks();

  expect(callback).not.toHaveBeenCalled();
});

it('logs a failed checkpoint and continues to write', async () => {
  const error = new Error('disk is full');
  checkpoint.mockRejectedValue(error);

  await writeRowsAfter(1000, 1);

  expect(logError).toHaveBeenCalledWith(error);
  await expect(replica.runExclusive(() => 'written')).resolves.toBe('written');
});
