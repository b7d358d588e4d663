import { useEffect, useState } from 'react';

import type { CalendarDate } from '../../../domain';
import { useBooks } from '../../session';

/** The cash that this user counted on this device at the end of `date`. A null `date` reads nothing. */
export function useCountedCash(date: CalendarDate | null) {
  const { storage } = useBooks();
  const [counts, setCounts] = useState<Record<string, number>>({});
  const key = `countedCash/${date}`;

  useEffect(() => {
    if (date === null) return;
    void storage.getItem(key).then((text) => {
      if (text !== null) setCounts((current) => ({ [key]: Number(text), ...current }));
    });
  }, [storage, date, key]);

  async function saveCountedCash(paise: number): Promise<void> {
    await storage.setItem(key, String(paise));
    setCounts((current) => ({ ...current, [key]: paise }));
  }

  return { countedCashPaise: counts[key], saveCountedCash };
}
