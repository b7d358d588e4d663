import clamp from 'lodash/clamp';

import { countDaysBetween, getIndiaDate, type CalendarDate } from '../domain';
import type { KeyValueStorage } from '../services/storage';
import type { Scheduler } from '../services/scheduler';
import { readJson, writeJson } from './storage';

const STORAGE_KEY = 'clock';
const MAX_PLAUSIBLE_DAY_COUNT = 30;

interface ClockState {
  /** The server's time less the device's. */
  offsetMs: number;
  lastServerTime: number | null;
  confirmedDate: CalendarDate | null;
}

/** Estimates the server's time from the device's. */
export interface Clock {
  getNow(): number;
  getToday(): CalendarDate;
  /** A lower bound of the server's time, or null before the first response. */
  getLastServerTime(): number | null;
  needsDateConfirmation(): boolean;
  confirmDate(): void;
  /** Sends a request and corrects the offset by the `serverTime` of its response. */
  measureRequest<Response extends { serverTime: number }>(send: () => Promise<Response>): Promise<Response>;
}

export async function loadClock(storage: KeyValueStorage, scheduler: Scheduler): Promise<Clock> {
  const storedState = await readJson<ClockState>(storage, STORAGE_KEY);
  let state = storedState ?? { offsetMs: 0, lastServerTime: null, confirmedDate: null };

  function updateState(fields: Partial<ClockState>) {
    state = { ...state, ...fields };
    // A full disk must not fail the request that was measured. The next response writes the state again.
    writeJson(storage, STORAGE_KEY, state).catch(() => undefined);
  }

  function isPlausible(time: number): boolean {
    if (state.lastServerTime === null) return true;
    const dayCount = countDaysBetween(getIndiaDate(state.lastServerTime), getIndiaDate(time));
    return dayCount >= 0 && dayCount <= MAX_PLAUSIBLE_DAY_COUNT;
  }

  function getNow(): number {
    const deviceTime = scheduler.getTime();
    const correctedTime = deviceTime + state.offsetMs;
    // The offset is obsolete when the user has set a wrong clock right while offline.
    const isOffsetObsolete = !isPlausible(correctedTime) && isPlausible(deviceTime);
    return isOffsetObsolete ? deviceTime : correctedTime;
  }

  const getToday = () => getIndiaDate(getNow());

  return {
    getNow,
    getToday,
    getLastServerTime: () => state.lastServerTime,
    needsDateConfirmation: () => !isPlausible(getNow()) && state.confirmedDate !== getToday(),
    confirmDate: () => updateState({ confirmedDate: getToday() }),
    async measureRequest(send) {
      const sentAt = scheduler.getTime();
      const response = await send();
      const { serverTime } = response;
      // The server read its clock during the request. An offset that agrees with that is kept, so
      // latency adds no jitter.
      const offsetMs = clamp(state.offsetMs, serverTime - scheduler.getTime(), serverTime - sentAt);
      updateState({ offsetMs, lastServerTime: serverTime });
      return response;
    },
  };
}
