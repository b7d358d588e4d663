import { and, desc, eq } from 'drizzle-orm';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { CalendarDate } from '../../domain';
import { postings, vouchers } from '../schema';
import type { Database } from '../types';

export interface OpeningBalance {
  /** The sum of the opening vouchers. A debit is positive. */
  signedPaise: number;
  /** The date of the earliest one. */
  date: CalendarDate;
  /** The id of the one that was entered last. */
  lastVoucherId: string;
}

/** Returns null when the account or party has no opening voucher that is not cancelled. */
export function getOpeningBalance(database: Database, accountOrPartyId: string): OpeningBalance | null {
  const rows = database
    .select({
      id: vouchers.id,
      date: vouchers.date,
      debitPaise: postings.debitPaise,
      creditPaise: postings.creditPaise,
    })
    .from(vouchers)
    .crossJoin(postings)
    .where(
      and(
        eq(vouchers.type, 'opening'),
        eq(vouchers.isCancelled, false),
        eq(postings.sortKey, vouchers.sortKey),
        eq(postings.accountId, accountOrPartyId),
      ),
    )
    .orderBy(desc(vouchers.position))
    .all();
  const [last] = rows;
  const earliest = minBy(rows, 'date');
  if (!last || !earliest) return null;
  const signedPaise = sumBy(rows, (row) => row.debitPaise - row.creditPaise);
  return { signedPaise, date: earliest.date, lastVoucherId: last.id };
}
