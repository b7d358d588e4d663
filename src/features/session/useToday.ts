import { useEffect, useState } from 'react';

import type { CalendarDate } from '../../domain';
import { useBooks } from './contexts';

const CHECK_INTERVAL_MS = 30_000;

/** Today's date, for a screen that stays open past midnight. */
export function useToday(): CalendarDate {
  const books = useBooks();
  const [today, setToday] = useState(() => books.getToday());
  useEffect(() => {
    const timer = setInterval(() => setToday(books.getToday()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [books]);
  return today;
}
