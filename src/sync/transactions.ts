import attempt from 'lodash/attempt';

import type { Database, WriteSteps } from '../database';
import type { DatabaseConnection } from '../services/databases';
import type { Scheduler } from '../services/scheduler';
import { createSliceTimer } from './runtime/slices';

/**
 * Runs the steps of `write` in one transaction, and lets the UI run between time slices. Screens read from
 * the other connection, so they see all of the write or none. Two calls must not overlap.
 */
export async function runTransaction<Result>(
  { database, writer }: DatabaseConnection,
  scheduler: Scheduler,
  write: (writer: Database) => WriteSteps<Result>,
): Promise<Result> {
  const isIsolated = writer !== database;
  const timer = createSliceTimer(scheduler);
  let hasYielded = false;
  try {
    writer.run('begin');
    const steps = write(writer);
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      if (!isIsolated || !timer.isSliceUsed()) continue;
      hasYielded = true;
      await timer.endSlice();
    }
    // The commit of a long write is long too, so it gets a slice of its own.
    if (hasYielded) await timer.endSlice();
    writer.run('commit');
    return step.value;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    attempt(() => writer.run('rollback'));
    throw error;
  }
}
