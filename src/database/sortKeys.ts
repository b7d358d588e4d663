import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CalendarDate, DateRange } from '../domain';

// A sort key is text that starts with a date, so one indexed column serves ordering and date ranges.

/** Pending vouchers take the positions above this one, and so follow every posted voucher of their date. */
export const MAX_POSTED_POSITION = 10_000_000_000;

/** The first character of a move's key. */
export const MOVE_KEY_PREFIX = { opening: '0', other: '1' } as const;

const formatPosition = (position: number) => String(position).padStart(11, '0');
const formatIndex = (index: number) => String(index).padStart(4, '0');

export function createVoucherKey(date: CalendarDate, position: number): string {
  return date + formatPosition(position);
}

export function createMoveKey(voucherKey: string, moveIndex: number, isOpening: boolean): string {
  return MOVE_KEY_PREFIX[isOpening ? 'opening' : 'other'] + voucherKey + formatIndex(moveIndex);
}

export function createAllocationKey(position: number, allocationIndex: number): string {
  return formatPosition(position) + formatIndex(allocationIndex);
}

/** Returns text that sorts after `date` and all of its keys, and before the next date. */
export function getEndOfDateKey(date: CalendarDate): string {
  return `${date}~`;
}

/** Matches the voucher keys in `sortKey` whose date is within `range`. */
export function matchDateRange(sortKey: SQLiteColumn, range: DateRange): SQL | undefined {
  return and(gte(sortKey, range.from), lt(sortKey, getEndOfDateKey(range.to)));
}
