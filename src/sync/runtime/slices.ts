import { systemScheduler, yieldToEventLoop, type Scheduler } from '../../services/scheduler';

/** Well under the 50 ms that the UI may wait, because the last step of a slice overruns it. */
const SLICE_MS = 15;

/** Times the slices of long work. Between steps, `await` its `endSlice` if `isSliceUsed`. */
export function createSliceTimer(scheduler: Scheduler = systemScheduler) {
  let sliceStartMs = scheduler.getTime();
  return {
    // The difference is negative after the device's clock was set back.
    isSliceUsed: () => Math.abs(scheduler.getTime() - sliceStartMs) >= SLICE_MS,
    /** Lets the UI run, and then starts the next slice. */
    async endSlice(): Promise<void> {
      await yieldToEventLoop(scheduler);
      sliceStartMs = scheduler.getTime();
    },
  };
}
