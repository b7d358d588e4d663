import { and, eq } from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import type { CalendarDate } from '../../domain';
import { postings, vouchers } from '../schema';
import type { Database } from '../types';

export interface OpeningBalance {
  /** The sum of the opening vouchers. A debit is positive. */
  signedPaise: number;
  /** The date of the earliest one. */
  date: CalendarDate;
}

/** Returns null when the account or party has no opening voucher that is not cancelled. */
export function getOpeningBalance(database: Database, accountOrPartyId: string): OpeningBalance | null {
  const rows = database
    .select({ date: vouchers.date, debitPaise: postings.debitPaise, creditPaise: postings.creditPaise })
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
    .orderBy(vouchers.date)
    .all();
  const [first] = rows;
  return first
    ? { date: first.date, signedPaise: sumBy(rows, (row) => row.debitPaise - row.creditPaise) }
    : null;
}
