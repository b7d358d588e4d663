import type { Scheduler } from '../../services/scheduler';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter subtracts up to half, so devices do not retry simultaneously. */
export function calculateRetryDelay(failureCount: number, random: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round(ceilingMs * (1 - random / 2));
}

export interface WorkerOptions {
  scheduler: Scheduler;
  /** Performs one unit of work. Returns false when there is none. */
  runStep(): Promise<boolean>;
  onFailure(error: unknown): void;
  /** Called when an attempt ends, whether it succeeded or failed. */
  onIdle?(): void;
}

/** Runs steps one at a time until no work is left, and retries with backoff after a failure. */
export interface Worker {
  /** Starts an attempt, unless a retry is already scheduled. */
  notify(): void;
  /** Starts an attempt without waiting for the backoff. Resolves when it ends, and never rejects. */
  runNow(): Promise<void>;
  /** Schedules a retry for a failure that happened outside a step. */
  scheduleRetry(): void;
  /** No further step starts. A step in progress is not awaited. */
  stop(): void;
}

export function createWorker({ scheduler, runStep, onFailure, onIdle }: WorkerOptions): Worker {
  let attempt: Promise<void> | null = null;
  let cancelRetry: (() => void) | null = null;
  let failureCount = 0;
  let hasWork = false;
  let skipsBackoff = false;
  let isStopped = false;

  function clearRetry() {
    cancelRetry?.();
    cancelRetry = null;
  }

  function scheduleRetry() {
    if (isStopped || cancelRetry) return;
    failureCount += 1;
    cancelRetry = scheduler.setTimer(runNow, calculateRetryDelay(failureCount, scheduler.getRandom()));
  }

  async function runAttempt() {
    while (hasWork && !isStopped) {
      hasWork = false;
      skipsBackoff = false;
      try {
        if (await runStep()) hasWork = true;
        else if (!cancelRetry) failureCount = 0;
      } catch (error) {
        if (isStopped) break;
        onFailure(error);
        hasWork = skipsBackoff;
        if (!skipsBackoff) scheduleRetry();
      }
    }
    attempt = null;
    if (!isStopped) onIdle?.();
  }

  function startAttempt(): Promise<void> {
    hasWork = true;
    attempt ??= Promise.resolve().then(runAttempt);
    return attempt;
  }

  function runNow(): Promise<void> {
    clearRetry();
    skipsBackoff = true;
    return startAttempt();
  }

  return {
    notify() {
      if (!cancelRetry) void startAttempt();
    },
    runNow,
    scheduleRetry,
    stop() {
      isStopped = true;
      clearRetry();
    },
  };
}
