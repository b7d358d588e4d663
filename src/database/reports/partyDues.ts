import { and, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { capAllocation, matchLinkedEntries, type CalendarDate } from '../../domain';
import { isUnsettled } from '../queries/dues';
import { allocations, openItems } from '../schema';
import { defineStatement, matchAny, matchColumns, sumIntegers } from '../statements';
import type { Database } from '../types';
import type { PartyBalance } from './partyBalances';
import { effectiveDueDate, readEntryPages } from './partyLedger';
import type { Progress, Task } from './task';

export interface Due {
  /** The due date, or the voucher's date when it has none. */
  dueDate: CalendarDate;
  /** Unsigned. */
  remainingPaise: number;
}

const selectCurrentDues = defineStatement((database) =>
  database
    .select({ dueDate: effectiveDueDate, remainingPaise: sumIntegers(sql`abs(${openItems.remainingPaise})`) })
    .from(openItems)
    .where(and(matchColumns(openItems.partyId), isUnsettled))
    .groupBy(effectiveDueDate),
);

const selectAllocations = defineStatement((database) =>
  database
    .select()
    .from(allocations)
    .where(
      and(matchAny(allocations.voucherId, sql.placeholder('idsJson')), matchColumns(allocations.partyId)),
    ),
);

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
