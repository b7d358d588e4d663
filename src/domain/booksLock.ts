import { addDays, type CalendarDate } from './dates';

// `lockedThrough` is a business's `booksLockedThrough`. Null means that no date is locked.

export function isDateLocked(date: CalendarDate, lockedThrough: CalendarDate | null): boolean {
  return lockedThrough !== null && date <= lockedThrough;
}

export function getFirstUnlockedDate(lockedThrough: CalendarDate | null): CalendarDate | undefined {
  return lockedThrough === null ? undefined : addDays(lockedThrough, 1);
}
