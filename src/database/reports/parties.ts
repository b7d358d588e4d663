import { and, count, eq, gt, lt, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { capAllocation, matchLinkedEntries, type CalendarDate, type DateRange } from '../../domain';
import { isUnsettled } from '../queries/dues';
import { attachVoucherSummaries } from '../queries/voucherSummaries';
import type { LedgerEntry } from '../rows';
import { allocations, openItems, parties, partyBalances, postings } from '../schema';
import { getEndOfDateKey, matchDateRange } from '../sortKeys';
import { defineStatement, matchAny, matchColumns, sumIntegers } from '../statements';
import type { Database } from '../types';
import type { Progress, Task } from './task';

export interface PartyBalance {
  partyId: string;
  name: string;
  balancePaise: number;
  /** True when the party has postings after the date of `balancePaise`. */
  hasLaterPostings: boolean;
}

export interface Due {
  /** The due date, or the voucher's date when it has none. */
  dueDate: CalendarDate;
  /** Unsigned. */
  remainingPaise: number;
}

const PARTY_PAGE_SIZE = 50;
const ENTRY_PAGE_SIZE = 100;

const selectBalances = defineStatement((database) =>
  database
    .select({
      partyId: partyBalances.partyId,
      name: sql<string>`coalesce(${parties.name}, '')`,
      balancePaise: sql<number>`${partyBalances.balancePaise} - ${sumIntegers(sql`${postings.debitPaise} - ${postings.creditPaise}`)}`,
      hasLaterPostings: count(postings.sortKey).mapWith(Boolean),
    })
    .from(partyBalances)
    .leftJoin(parties, eq(parties.id, partyBalances.partyId))
    .leftJoin(
      postings,
      and(eq(postings.accountId, partyBalances.partyId), gt(postings.sortKey, sql.placeholder('endKey'))),
    )
    .where(gt(partyBalances.partyId, sql.placeholder('afterId')))
    .groupBy(partyBalances.partyId)
    .orderBy(partyBalances.partyId)
    .limit(PARTY_PAGE_SIZE),
);

/** Lists the parties whose balance is not zero at the end of `date`. */
export function* listPartyBalancesOn(database: Database, date: CalendarDate): Task<PartyBalance[]> {
  const totalCount = database.select({ value: count() }).from(partyBalances).get()?.value ?? 0;
  const balances: PartyBalance[] = [];
  let afterId: string | undefined = '';
  for (let doneCount = 0; afterId !== undefined; doneCount += PARTY_PAGE_SIZE) {
    yield { doneCount, totalCount };
    const rows: PartyBalance[] = selectBalances(database).all({ afterId, endKey: getEndOfDateKey(date) });
    balances.push(...rows.filter((row) => row.balancePaise !== 0));
    afterId = rows[PARTY_PAGE_SIZE - 1]?.partyId;
  }
  return balances;
}

const dueDate = sql<CalendarDate>`coalesce(${openItems.dueDate}, ${openItems.date})`;

const selectCurrentDues = defineStatement((database) =>
  database
    .select({ dueDate, remainingPaise: sumIntegers(sql`abs(${openItems.remainingPaise})`) })
    .from(openItems)
    .where(and(matchColumns(openItems.partyId), isUnsettled))
    .groupBy(dueDate),
);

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
      dueDate,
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

const selectAllocations = defineStatement((database) =>
  database
    .select()
    .from(allocations)
    .where(
      and(matchAny(allocations.voucherId, sql.placeholder('idsJson')), matchColumns(allocations.partyId)),
    ),
);

/** Reads the party's entries in `range`, oldest first. */
function* readEntryPages(database: Database, partyId: string, range: DateRange) {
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
  return database.select({ value: count() }).from(postings).where(isInLedger).get()?.value ?? 0;
}

/** Reads the party's ledger oldest first, with balances that run on from `openingPaise`. */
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

/** The stored remainders reflect later payments too, so a past date needs its own matching. */
function* matchDuesOn(
  database: Database,
  partyId: string,
  date: CalendarDate,
  progress: Progress,
): Task<Due[]> {
  const entries = [];
  const partyAllocations = [];
  for (const page of readEntryPages(database, partyId, { from: '', to: date })) {
    const idsJson = JSON.stringify(page.map((entry) => entry.voucherId));
    entries.push(...page);
    partyAllocations.push(...selectAllocations(database).all({ idsJson, partyId }));
    yield progress;
  }

  const remainders = matchLinkedEntries(sortBy(entries, (entry) => entry.position));
  const getRemainder = (voucherId: string) => remainders.get(voucherId) ?? 0;
  yield progress;
  for (const { voucherId, billId, amountPaise } of sortBy(partyAllocations, 'sortKey')) {
    const appliedPaise = capAllocation(amountPaise, getRemainder(voucherId), getRemainder(billId));
    for (const id of [voucherId, billId]) {
      remainders.set(id, getRemainder(id) - Math.sign(getRemainder(id)) * appliedPaise);
    }
  }

  // Oldest-first matching leaves the balance on the newest entries of its side.
  const balancePaise = sumBy(entries, (entry) => getRemainder(entry.voucherId));
  let unassignedPaise = Math.abs(balancePaise);
  const dues: Due[] = [];
  for (const entry of entries.reverse()) {
    const remainingPaise = Math.min(Math.sign(balancePaise) * getRemainder(entry.voucherId), unassignedPaise);
    if (remainingPaise <= 0) continue;
    dues.push({ dueDate: entry.dueDate, remainingPaise });
    unassignedPaise -= remainingPaise;
  }
  return dues;
}

/** Returns `summarizeDues` of the unsettled amounts behind each of `balances`, at the end of `date`. */
export function* listDuesOn<Summary>(
  database: Database,
  balances: PartyBalance[],
  date: CalendarDate,
  summarizeDues: (balance: PartyBalance, dues: Due[]) => Summary,
): Task<Summary[]> {
  const summaries: Summary[] = [];
  for (const balance of balances) {
    const progress = { doneCount: summaries.length, totalCount: balances.length };
    yield progress;
    const dues = balance.hasLaterPostings
      ? yield* matchDuesOn(database, balance.partyId, date, progress)
      : selectCurrentDues(database).all({ partyId: balance.partyId });
    summaries.push(summarizeDues(balance, dues));
  }
  return summaries;
}
