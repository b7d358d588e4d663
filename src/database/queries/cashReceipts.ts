import { and, eq, inArray } from 'drizzle-orm';

import type { CalendarDate, VoucherType } from '../../domain';
import { voucherPayments, vouchers } from '../schema';
import { matchDateRange } from '../sortKeys';
import { isFalse, sumIntegers } from '../statements';
import type { Database } from '../types';

/** Sums the cash payments on a party's vouchers of `types` that are dated `date` and not cancelled. */
export function getPartyCashTotal(
  database: Database,
  partyId: string,
  date: CalendarDate,
  types: readonly VoucherType[],
): number {
  const row = database
    .select({ totalPaise: sumIntegers(voucherPayments.amountPaise) })
    .from(vouchers)
    .innerJoin(voucherPayments, eq(voucherPayments.voucherKey, vouchers.key))
    .where(
      and(
        eq(vouchers.partyId, partyId),
        matchDateRange(vouchers.sortKey, { from: date, to: date }),
        inArray(vouchers.type, [...types]),
        isFalse(vouchers.isCancelled),
        eq(voucherPayments.method, 'cash'),
      ),
    )
    .get();
  return row?.totalPaise ?? 0;
}
