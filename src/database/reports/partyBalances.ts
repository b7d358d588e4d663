import { and, count, eq, gt, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../domain';
import { parties, partyBalances, postings } from '../schema';
import { getEndOfDateKey } from '../sortKeys';
import { countRows, defineStatement, sumIntegers } from '../statements';
import type { Database } from '../types';
import type { Task } from './task';

export interface PartyBalance {
  partyId: string;
  name: string;
  balancePaise: number;
  /** True when the party has postings after the date of `balancePaise`. */
  hasLaterPostings: boolean;
}

const PARTY_PAGE_SIZE = 50;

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
  const totalCount = countRows(database, partyBalances);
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
