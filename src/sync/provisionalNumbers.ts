import times from 'lodash/times';

import { formatProvisionalNumber } from '../domain';
import type { KeyValueStorage } from '../services/storage';
import type { Scheduler } from '../services/scheduler';
import { readJson, writeJson } from './storage';

const SUFFIX_KEY = 'suffix';
const SUFFIX_LENGTH = 3;
// Without 0, 1, I, L and O, which are misread on a receipt.
const SUFFIX_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export interface ProvisionalNumbers {
  /**
   * Reserves `count` numbers of `series` that this device has never issued, from `minCounter` or
   * above. Returns the function that formats the number at an index. The caller serialises its calls.
   */
  reserveNumbers(series: string, minCounter: number, count: number): Promise<(index: number) => string>;
}

async function loadDeviceSuffix(storage: KeyValueStorage, scheduler: Scheduler): Promise<string> {
  const storedSuffix = await storage.getItem(SUFFIX_KEY);
  if (storedSuffix !== null) return storedSuffix;
  const pickCharacter = () => SUFFIX_ALPHABET.charAt(scheduler.getRandom() * SUFFIX_ALPHABET.length);
  const suffix = times(SUFFIX_LENGTH, pickCharacter).join('');
  await storage.setItem(SUFFIX_KEY, suffix);
  return suffix;
}

export async function loadProvisionalNumbers(
  deviceStorage: KeyValueStorage,
  businessId: string,
  scheduler: Scheduler,
): Promise<ProvisionalNumbers> {
  const suffix = await loadDeviceSuffix(deviceStorage, scheduler);
  return {
    async reserveNumbers(series, minCounter, count) {
      const key = `counters/${businessId}/${series}`;
      const lastCounter = (await readJson<number>(deviceStorage, key)) ?? 0;
      const firstCounter = Math.max(lastCounter + 1, minCounter);
      // The counter is stored before its numbers are used, so a crash skips numbers and repeats none.
      await writeJson(deviceStorage, key, firstCounter + count - 1);
      return (index) => formatProvisionalNumber(series, firstCounter + index, suffix);
    },
  };
}
