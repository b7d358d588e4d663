import { and, count, gt, lte, sql } from 'drizzle-orm';

import type { DateRange } from '../../domain';
import { vouchers } from '../schema';
import { getEndOfDateKey } from '../sortKeys';
import { defineStatement } from '../statements';
import type { Database } from '../types';
import type { Task } from './task';

/** The vouchers whose sort key is above `afterKey` and at most `throughKey`. */
export type VoucherWindow = { afterKey: string; throughKey: string };

const WINDOW_SIZE = 200;

/** The condition that binds a `VoucherWindow`. */
export const isInWindow = and(
  gt(vouchers.sortKey, sql.placeholder('afterKey')),
  lte(vouchers.sortKey, sql.placeholder('throughKey')),
);

const selectCount = defineStatement((database) =>
  database.select({ value: count() }).from(vouchers).where(isInWindow),
);

const selectWindowEnd = defineStatement((database) =>
  database
    .select({ sortKey: vouchers.sortKey })
    .from(vouchers)
    .where(isInWindow)
    .orderBy(vouchers.sortKey)
    .limit(1)
    .offset(WINDOW_SIZE - 1),
);

const getRangeWindow = (range: DateRange): VoucherWindow => ({
  afterKey: range.from,
  throughKey: getEndOfDateKey(range.to),
});

/** Counts the vouchers of every type in `range`. */
export function countVouchersInRange(database: Database, range: DateRange): number {
  return selectCount(database).get(getRangeWindow(range))?.value ?? 0;
}

export function hasVouchersInRange(database: Database, range: DateRange): boolean {
  const query = database.select({ key: vouchers.key }).from(vouchers).where(isInWindow).limit(1);
  return query.get(getRangeWindow(range)) !== undefined;
}

/** Calls `visitWindow` with consecutive windows that cover `range`, oldest first. */
export function* scanWindows(
  database: Database,
  range: DateRange,
  visitWindow: (window: VoucherWindow) => void,
): Task<void> {
  const totalCount = countVouchersInRange(database, range);
  let remainder = getRangeWindow(range);
  for (let doneCount = 0; ; doneCount += WINDOW_SIZE) {
    yield { doneCount, totalCount };
    const endKey = selectWindowEnd(database).get(remainder)?.sortKey;
    if (endKey === undefined) return visitWindow(remainder);
    visitWindow({ afterKey: remainder.afterKey, throughKey: endKey });
    remainder = { ...remainder, afterKey: endKey };
  }
}
