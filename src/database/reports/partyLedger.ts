import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { CalendarDate, DateRange } from '../../domain';
import { attachVoucherSummaries } from '../queries/voucherSummaries';
import type { LedgerEntry } from '../rows';
import { openItems, postings } from '../schema';
import { getEndOfDateKey, matchDateRange } from '../sortKeys';
import { countRows, defineStatement, matchColumns } from '../statements';
import type { Database } from '../types';

const ENTRY_PAGE_SIZE = 100;

/** The date from which an open item ages. */
export const effectiveDueDate = sql<CalendarDate>`coalesce(${openItems.dueDate}, ${openItems.date})`;

const isInEntryPage = and(
  matchColumns(postings.accountId),
  gt(postings.sortKey, sql.placeholder('afterKey')),
  lt(postings.sortKey, sql.placeholder('endKey')),
);

const selectEntries = defineStatement((database) =>
  database
    .select({
      voucherId: postings.voucherId,
      sortKey: postings.sortKey,
      debitPaise: postings.debitPaise,
      creditPaise: postings.creditPaise,
      type: openItems.type,
      originalVoucherId: openItems.originalVoucherId,
      position: openItems.position,
      dueDate: effectiveDueDate,
    })
    .from(postings)
    .innerJoin(
      openItems,
      and(eq(openItems.voucherId, postings.voucherId), eq(openItems.partyId, postings.accountId)),
    )
    .where(isInEntryPage)
    .orderBy(postings.sortKey)
    .limit(ENTRY_PAGE_SIZE),
);

/** Reads the party's entries in `range`, oldest first. */
export function* readEntryPages(database: Database, partyId: string, range: DateRange) {
  let afterKey: string | undefined = range.from;
  while (afterKey !== undefined) {
    const bounds: Record<string, string> = {
      accountId: partyId,
      afterKey,
      endKey: getEndOfDateKey(range.to),
    };
    const entries = selectEntries(database).all(bounds);
    yield entries;
    afterKey = entries[ENTRY_PAGE_SIZE - 1]?.sortKey;
  }
}

export function countLedgerEntries(database: Database, partyId: string, range: DateRange): number {
  const isInLedger = and(eq(postings.accountId, partyId), matchDateRange(postings.sortKey, range));
  return countRows(database, postings, isInLedger);
}

/** Reads the party's ledger oldest first, with running balances that start at `openingPaise`. */
export function* readLedgerPages(
  database: Database,
  partyId: string,
  range: DateRange,
  openingPaise: number,
): Generator<LedgerEntry[]> {
  let balancePaise = openingPaise;
  for (const entries of readEntryPages(database, partyId, range)) {
    yield attachVoucherSummaries(database, entries).map(({ voucher, debitPaise, creditPaise }) => {
      balancePaise += debitPaise - creditPaise;
      return { voucher, debitPaise, creditPaise, balancePaise };
    });
  }
}
