import { and, eq, gt, lt, ne, or, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import { sumAmounts } from '../../domain';
import type { OpenItemRow, Page, Settlement } from '../rows';
import { allocations, openItems } from '../schema';
import { countRows, sumIntegers } from '../statements';
import type { Database } from '../types';
import { attachVoucherSummaries } from './voucherSummaries';

export type OpenItemSide = 'debit' | 'credit';

/** The condition of the partial indexes on `openItems`. */
export const isUnsettled = sql`${openItems.remainingPaise} <> 0`;

/** True for the amount due on a bill. The advance that a cancelled bill can leave is on the other side. */
export const isBillItem = sql`${openItems.side} = case ${openItems.type} when 'sale' then 1 when 'purchase' then -1 end`;

const autoMatchedAmount = sql<number>`abs(${openItems.unallocatedPaise} - ${openItems.remainingPaise})`;

function matchUnsettled(partyId: string, side: OpenItemSide) {
  return and(eq(openItems.partyId, partyId), isUnsettled, eq(openItems.side, side === 'debit' ? 1 : -1));
}

/** Lists the party's unsettled bills, opening balances, journal lines and advances, oldest first. */
export function listOpenItems(
  database: Database,
  partyId: string,
  { side, limit, offset = 0 }: Page & { side: OpenItemSide },
): OpenItemRow[] {
  const rows = database
    .select({ voucherId: openItems.voucherId, remainingPaise: sql<number>`abs(${openItems.remainingPaise})` })
    .from(openItems)
    .where(matchUnsettled(partyId, side))
    .orderBy(openItems.sortKey)
    .limit(limit)
    .offset(offset)
    .all();
  return attachVoucherSummaries(database, rows);
}

export function countOpenItems(database: Database, partyId: string, side: OpenItemSide): number {
  return countRows(database, openItems, matchUnsettled(partyId, side));
}

function listAllocatedMatches(database: Database, voucherId: string) {
  return database
    .select()
    .from(allocations)
    .where(
      and(
        or(eq(allocations.voucherId, voucherId), eq(allocations.billId, voucherId)),
        gt(allocations.appliedPaise, 0),
      ),
    )
    .orderBy(allocations.sortKey)
    .all()
    .map((allocation) => ({
      voucherId: allocation.billId === voucherId ? allocation.voucherId : allocation.billId,
      amountPaise: allocation.appliedPaise,
    }));
}

/** Each side's matched amounts form consecutive intervals, and two items match where theirs overlap. */
function listOldestFirstMatches(database: Database, voucherId: string, partyId: string) {
  const item = database
    .select({ side: openItems.side, sortKey: openItems.sortKey, matchedPaise: autoMatchedAmount })
    .from(openItems)
    .where(and(eq(openItems.voucherId, voucherId), eq(openItems.partyId, partyId)))
    .get();
  if (!item?.matchedPaise) return [];

  const matchSide = (side: number) =>
    and(
      eq(openItems.partyId, partyId),
      eq(openItems.side, side),
      ne(openItems.remainingPaise, openItems.unallocatedPaise),
    );
  const startPaise =
    database
      .select({ value: sumIntegers(autoMatchedAmount) })
      .from(openItems)
      .where(and(matchSide(item.side), lt(openItems.sortKey, item.sortKey)))
      .get()?.value ?? 0;
  const endPaise = startPaise + item.matchedPaise;

  const intervals = database
    .select({
      voucherId: openItems.voucherId,
      matchedPaise: autoMatchedAmount.as('matchedPaise'),
      endPaise: sql<number>`sum(${autoMatchedAmount}) over (order by ${openItems.sortKey})`.as('endPaise'),
    })
    .from(openItems)
    .where(matchSide(-item.side))
    .as('intervals');
  return database
    .select()
    .from(intervals)
    .where(
      and(
        gt(intervals.endPaise, startPaise),
        lt(sql`${intervals.endPaise} - ${intervals.matchedPaise}`, endPaise),
      ),
    )
    .all()
    .map((other) => ({
      voucherId: other.voucherId,
      amountPaise:
        Math.min(other.endPaise, endPaise) - Math.max(other.endPaise - other.matchedPaise, startPaise),
    }));
}

/** Lists the vouchers that `voucherId` is matched with, by allocation and then oldest first. */
export function listSettlements(database: Database, voucherId: string, partyId: string): Settlement[] {
  const matches = [
    ...listAllocatedMatches(database, voucherId),
    ...listOldestFirstMatches(database, voucherId, partyId),
  ];
  const rows = Object.entries(groupBy(matches, (match) => match.voucherId)).map(
    ([otherId, otherMatches]) => ({
      voucherId: otherId,
      amountPaise: sumAmounts(otherMatches),
    }),
  );
  return attachVoucherSummaries(database, rows);
}
