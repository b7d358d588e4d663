import { getChangeCount } from '../database';
import type { DatabaseConnection } from '../services/databases';
import type { Scheduler } from '../services/scheduler';

/** About 75 bills. The next write waits for a checkpoint, so not every bill should cause one. */
const MIN_CHANGE_COUNT = 5000;
/** During a first sync, a page that changes many times within the interval is copied once. */
const MIN_INTERVAL_MS = 1000;

/** Returns a function that runs a checkpoint when one is due. No write may overlap it. */
export function createCheckpointer(
  connection: DatabaseConnection,
  scheduler: Scheduler,
): () => Promise<void> {
  let lastTime = scheduler.getTime();
  // The log can hold any number of changes from a process that was killed.
  let lastChangeCount = -Infinity;

  return async function checkpointIfDue() {
    // The difference is negative after the device's clock was set back.
    if (!connection.checkpoint || Math.abs(scheduler.getTime() - lastTime) < MIN_INTERVAL_MS) return;
    const changeCount = getChangeCount(connection.writer);
    if (changeCount - lastChangeCount < MIN_CHANGE_COUNT) return;
    lastChangeCount = changeCount;
    await connection.checkpoint();
    lastTime = scheduler.getTime();
  };
}
