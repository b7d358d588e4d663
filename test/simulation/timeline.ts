import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

interface Timer {
  dueTime: number;
  callback(): void;
}

const MAX_WAIT_MS = 3_600_000;

const flushMicrotasks = () => new Promise((resolve) => setImmediate(resolve));

export type Timeline = ReturnType<typeof createTimeline>;

/** Virtual time. Timers fire in order, and only while the caller advances it. */
export function createTimeline(startTime: number) {
  const timers: Timer[] = [];
  let now = startTime;

  function setTimer(callback: () => void, delayMs: number) {
    const timer = { dueTime: now + delayMs, callback };
    timers.splice(sortedLastIndexBy(timers, timer, 'dueTime'), 0, timer);
    return () => {
      if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
    };
  }

  async function runTimers(endTime: number, isDone = () => false) {
    await flushMicrotasks();
    while (!isDone() && timers.length > 0 && timers[0].dueTime <= endTime) {
      const timer = timers.shift();
      now = timer.dueTime;
      timer.callback();
      await flushMicrotasks();
    }
  }

  return {
    getTime: () => now,
    countTimers: () => timers.length,
    setTimer,
    sleep: (delayMs: number) => new Promise<void>((resolve) => setTimer(resolve, delayMs)),
    async advanceTime(durationMs: number) {
      const endTime = now + durationMs;
      await runTimers(endTime);
      now = endTime;
    },
    /** Stops between two timers as soon as `isDone` is true, even when both are due at the same time. */
    advanceUntil: (isDone: () => boolean) => runTimers(now + MAX_WAIT_MS, isDone),
    /** Advances until `promise` settles, and returns its result. */
    async waitFor<Result>(promise: Promise<Result>): Promise<Result> {
      let isSettled = false;
      const markSettled = () => (isSettled = true);
      promise.then(markSettled, markSettled);
      await runTimers(now + MAX_WAIT_MS, () => isSettled);
      if (!isSettled) throw new Error(`promise did not settle within ${MAX_WAIT_MS} ms of virtual time`);
      return promise;
    },
  };
}
