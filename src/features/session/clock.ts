import { useEffect, useState } from 'react';

import type { CalendarDate } from '../../domain';
import type { Books } from '../../sync/types';
import { useBooks } from './contexts';

const POLL_INTERVAL_MS = 30_000;

/** `readClock` must be a module-level function. */
function useClockValue<Value>(readClock: (books: Books) => Value): Value {
  const books = useBooks();
  const [value, setValue] = useState(() => readClock(books));

  useEffect(() => {
    const timer = setInterval(() => setValue(readClock(books)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [books, readClock]);

  return value;
}

const readToday = (books: Books) => books.getToday();
const readNow = (books: Books) => books.getNow();

/** Today's date, for a screen that stays open past midnight. */
export const useToday = (): CalendarDate => useClockValue(readToday);

/** The time in milliseconds, at most `POLL_INTERVAL_MS` old. */
export const useNow = (): number => useClockValue(readNow);
