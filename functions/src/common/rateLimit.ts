import { DAY_MS } from '../../../src/domain';

/** At most `maxCount` events in any period of `windowMs`, which is a day or less. */
export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Returns how long a new event must wait, or 0. `eventTimes` is in ascending order. */
export function calculateWaitMs(
  eventTimes: readonly number[],
  limits: readonly RateLimit[],
  now: number,
): number {
  const waitsMs = limits.map(
    ({ maxCount, windowMs }) => (eventTimes.at(-maxCount) ?? -Infinity) + windowMs - now,
  );
  return Math.max(0, ...waitsMs);
}

/** Returns `eventTimes` with an event at `now`, less the events that no limit counts any more. */
export function appendEvent(eventTimes: readonly number[], now: number): number[] {
  return [...eventTimes.filter((time) => time > now - DAY_MS), now];
}
