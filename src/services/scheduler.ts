/** The device's clock, timers and randomness. Tests and the simulation supply their own. */
export interface Scheduler {
  getTime(): number;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Returns a number in [0, 1). */
  getRandom(): number;
}

export const systemScheduler: Scheduler = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandom: () => Math.random(),
};

export function yieldToEventLoop(scheduler: Scheduler): Promise<void> {
  return new Promise((resolve) => scheduler.setTimer(resolve, 0));
}
