import { and, between, eq, isNull, or, sql } from 'drizzle-orm';
import pick from 'lodash/pick';
import times from 'lodash/times';

import {
  addMonths,
  countDaysBetween,
  DAY_MS,
  getIndiaDate,
  type CalendarDate,
  type DateRange,
  type VoucherType,
} from '../../domain';
import type { ItemTotals } from '../rows';
import { BUSINESS_TOTAL_NAMES, businessTotals, voucherTotals, type BusinessTotalName } from '../schema';
import { defineStatement, matchColumns, sumIntegers } from '../statements';
import type { Database } from '../types';

const selectBusinessTotals = defineStatement((database) => database.select().from(businessTotals));

function getBusinessTotals(database: Database): Record<BusinessTotalName, number> {
  const rows = selectBusinessTotals(database).all();
  return Object.fromEntries([
    ...BUSINESS_TOTAL_NAMES.map((name) => [name, 0]),
    ...rows.map(({ name, value }) => [name, value]),
  ]);
}

export function getItemTotals(database: Database): ItemTotals {
  const totals = getBusinessTotals(database);
  return pick(totals, 'itemCount', 'archivedCount', 'lowStockCount', 'outOfStockCount', 'stockValuePaise');
}

/** Returns the sum of the parties' debit balances and that of their credit balances. */
export function getDueTotals(database: Database): { receivablePaise: number; payablePaise: number } {
  return pick(getBusinessTotals(database), 'receivablePaise', 'payablePaise');
}

const selectPeriodTotals = defineStatement((database) => {
  const createdBy = sql.placeholder('createdBy');
  return database
    .select({
      period: voucherTotals.period,
      voucherCount: sumIntegers(voucherTotals.voucherCount),
      taxablePaise: sumIntegers(voucherTotals.taxablePaise),
      totalPaise: sumIntegers(voucherTotals.totalPaise),
    })
    .from(voucherTotals)
    .where(
      and(
        matchColumns(voucherTotals.grain, voucherTotals.type),
        between(voucherTotals.period, sql.placeholder('from'), sql.placeholder('to')),
        or(isNull(createdBy), eq(voucherTotals.createdBy, createdBy)),
      ),
    )
    .groupBy(voucherTotals.period);
});

/** `periods` are days or months, as `grain` says, in ascending order. */
function getTotalsByPeriod(
  database: Database,
  query: { type: VoucherType; grain: 'day' | 'month'; periods: string[]; createdBy: string | undefined },
) {
  const { type, grain, periods, createdBy = null } = query;
  const bounds = { from: periods[0] ?? '', to: periods[periods.length - 1] ?? '' };
  const rows = selectPeriodTotals(database).all({ type, grain, createdBy, ...bounds });
  return new Map(rows.map((row) => [row.period, row]));
}

export function getDaySales(
  database: Database,
  date: CalendarDate,
  createdBy?: string,
): { totalPaise: number; billCount: number } {
  const sales = getTotalsByPeriod(database, { type: 'sale', grain: 'day', periods: [date], createdBy }).get(
    date,
  );
  return { totalPaise: sales?.totalPaise ?? 0, billCount: sales?.voucherCount ?? 0 };
}

/** Lists bill totals, with tax, for the `monthCount` months that end with the month of `today`. */
export function listMonthlyTrade(
  database: Database,
  today: CalendarDate,
  monthCount = 12,
  createdBy?: string,
): { month: string; salesPaise: number; purchasesPaise: number }[] {
  const months = times(monthCount, (index) => addMonths(today, index + 1 - monthCount).slice(0, 7));
  const query = { grain: 'month', periods: months, createdBy } as const;
  const sales = getTotalsByPeriod(database, { ...query, type: 'sale' });
  const purchases = getTotalsByPeriod(database, { ...query, type: 'purchase' });
  return months.map((month) => ({
    month,
    salesPaise: sales.get(month)?.totalPaise ?? 0,
    purchasesPaise: purchases.get(month)?.totalPaise ?? 0,
  }));
}

/** Lists each day of `range` with its sales less its credit notes, without tax. */
export function listDailyRevenue(
  database: Database,
  range: DateRange,
  createdBy?: string,
): { date: CalendarDate; revenuePaise: number }[] {
  const startMs = Date.parse(range.from);
  const dates = times(countDaysBetween(range.from, range.to) + 1, (index) =>
    getIndiaDate(startMs + index * DAY_MS),
  );
  const query = { grain: 'day', periods: dates, createdBy } as const;
  const sales = getTotalsByPeriod(database, { ...query, type: 'sale' });
  const creditNotes = getTotalsByPeriod(database, { ...query, type: 'creditNote' });
  return dates.map((date) => ({
    date,
    revenuePaise: (sales.get(date)?.taxablePaise ?? 0) - (creditNotes.get(date)?.taxablePaise ?? 0),
  }));
}
