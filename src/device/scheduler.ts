import { systemScheduler, type Scheduler } from '../services/scheduler';

/**
 * Android fires a timer only on a frame, and never while the app is in the background. A transaction that
 * yields through one would be slow, and would stay open until the user returns. An idle callback runs as
 * soon as the queued events and renders have.
 */
export const scheduler: Scheduler = {
  ...systemScheduler,
  setTimer(callback, delayMs) {
    if (delayMs > 0) return systemScheduler.setTimer(callback, delayMs);
    const handle = requestIdleCallback(() => callback());
    return () => cancelIdleCallback(handle);
  },
};
