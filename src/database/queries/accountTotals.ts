import { and, eq, gte, lt, or, sql, type SQL } from 'drizzle-orm';

import type { CalendarDate, DateRange } from '../../domain';
import type { AccountTotalsRow, PeriodTotals } from '../rows';
import { accountTotals } from '../schema';
import { getEndOfDateKey } from '../sortKeys';
import { defineStatement, matchColumns, sumIntegers } from '../statements';
import type { Database } from '../types';

export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

interface Sums {
  debitPaise: number;
  creditPaise: number;
}

const NO_SUMS: Sums = { debitPaise: 0, creditPaise: 0 };

/** Sums whole months before the `month` parameter, and that month's days before `endKey`. */
function defineCumulativeSums(condition: SQL | undefined) {
  const month = sql.placeholder('month');
  const { grain, period } = accountTotals;
  return defineStatement((database) =>
    database
      .select({
        accountId: accountTotals.accountId,
        debitPaise: sumIntegers(accountTotals.debitPaise),
        creditPaise: sumIntegers(accountTotals.creditPaise),
      })
      .from(accountTotals)
      .where(
        or(
          and(condition, eq(grain, 'month'), lt(period, month)),
          and(condition, eq(grain, 'day'), gte(period, month), lt(period, sql.placeholder('endKey'))),
        ),
      )
      // The unary plus keeps SQLite from scanning the whole index on accountId for its order.
      .groupBy(sql`+${accountTotals.accountId}`),
  );
}

const selectScopeSums = defineCumulativeSums(matchColumns(accountTotals.scope));
const selectAccountSums = defineCumulativeSums(matchColumns(accountTotals.accountId));

const getBoundBefore = (date: CalendarDate) => ({ month: date.slice(0, 7), endKey: date });
const getBoundAfter = (date: CalendarDate) => getBoundBefore(getEndOfDateKey(date));

function calculatePeriodTotals(opening = NO_SUMS, closing = NO_SUMS): PeriodTotals {
  return {
    openingPaise: opening.debitPaise - opening.creditPaise,
    debitPaise: closing.debitPaise - opening.debitPaise,
    creditPaise: closing.creditPaise - opening.creditPaise,
    closingPaise: closing.debitPaise - closing.creditPaise,
  };
}

/**
 * Lists every account with a posting on or before `range.to`. The 'ledger' scope rolls parties up
 * under `PARTY_GROUP_IDS`, and the 'party' scope has one row for each party.
 */
export function listAccountTotals(
  database: Database,
  range: DateRange,
  scope: 'ledger' | 'party' = 'ledger',
): AccountTotalsRow[] {
  const openingRows = selectScopeSums(database).all({ scope, ...getBoundBefore(range.from) });
  const openings = new Map(openingRows.map((row) => [row.accountId, row]));
  return selectScopeSums(database)
    .all({ scope, ...getBoundAfter(range.to) })
    .filter((row) => row.debitPaise !== 0 || row.creditPaise !== 0)
    .map((row) => ({ accountId: row.accountId, ...calculatePeriodTotals(openings.get(row.accountId), row) }));
}

/** `accountId` can be a party's id. */
export function getAccountTotals(database: Database, accountId: string, range: DateRange): PeriodTotals {
  return calculatePeriodTotals(
    selectAccountSums(database).get({ accountId, ...getBoundBefore(range.from) }),
    selectAccountSums(database).get({ accountId, ...getBoundAfter(range.to) }),
  );
}

export function getAccountBalance(database: Database, accountId: string): number {
  return getAccountTotals(database, accountId, ALL_DATES).closingPaise;
}
