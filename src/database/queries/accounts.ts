import { and, desc, eq } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { createSystemAccounts, isSystemAccountId, type DateRange } from '../../domain';
import type { AccountRow, Ledger, Page } from '../rows';
import { accounts, postings } from '../schema';
import { normalizeText } from '../searchTerms';
import { matchDateRange } from '../sortKeys';
import { sumIntegers } from '../statements';
import type { Database } from '../types';
import { ALL_DATES, getAccountBalance, getAccountTotals, listAccountTotals } from './accountTotals';
import { getRecord } from './records';
import { attachVoucherSummaries } from './voucherSummaries';

// A new device can post to system accounts before their records arrive, and staff never receive them.
const DEFAULT_ACCOUNTS = createSystemAccounts('');

/** Lists the system accounts in their fixed order, then the owner's by name, archived ones included. */
export function listAccounts(database: Database): AccountRow[] {
  const storedAccounts = database.select().from(accounts).all();
  const ownerAccounts = storedAccounts.filter(({ id }) => !isSystemAccountId(id)).map(({ record }) => record);
  const balances = new Map(
    listAccountTotals(database, ALL_DATES).map((row) => [row.accountId, row.closingPaise]),
  );
  return [...DEFAULT_ACCOUNTS, ...sortBy(ownerAccounts, ({ name }) => normalizeText(name))].map(
    (account) => ({
      account,
      balancePaise: balances.get(account.id) ?? 0,
    }),
  );
}

export function getAccount(database: Database, id: string): AccountRow | null {
  const account =
    DEFAULT_ACCOUNTS.find((candidate) => candidate.id === id) ?? getRecord(database, 'accounts', id);
  return account && { account, balancePaise: getAccountBalance(database, id) };
}

/** Returns the totals of an account or party for `range`, and one page of its entries, newest first. */
export function getLedger(
  database: Database,
  accountId: string,
  query: Page & { range?: DateRange },
): Ledger {
  const { range = ALL_DATES, limit, offset = 0 } = query;
  const amounts = { debitPaise: postings.debitPaise, creditPaise: postings.creditPaise };
  const isInLedger = and(eq(postings.accountId, accountId), matchDateRange(postings.sortKey, range));
  const newestFirst = desc(postings.sortKey);

  const skippedRows = database
    .select(amounts)
    .from(postings)
    .where(isInLedger)
    .orderBy(newestFirst)
    .limit(offset)
    .as('skipped');
  const skippedSums = database
    .select({
      debitPaise: sumIntegers(skippedRows.debitPaise),
      creditPaise: sumIntegers(skippedRows.creditPaise),
    })
    .from(skippedRows)
    .all();
  const rows = database
    .select({ voucherId: postings.voucherId, ...amounts })
    .from(postings)
    .where(isInLedger)
    .orderBy(newestFirst)
    .limit(limit)
    .offset(offset)
    .all();

  const totals = getAccountTotals(database, accountId, range);
  let nextBalancePaise =
    totals.closingPaise - sumBy(skippedSums, (sums) => sums.debitPaise - sums.creditPaise);
  const entries = attachVoucherSummaries(database, rows).map((row) => {
    const balancePaise = nextBalancePaise;
    nextBalancePaise -= row.debitPaise - row.creditPaise;
    return { ...row, balancePaise };
  });
  return { ...totals, entries };
}
