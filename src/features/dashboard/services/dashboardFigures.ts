import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import {
  getDaySales,
  getDueTotals,
  getItemTotals,
  hasVouchers,
  listDailyRevenue,
  listMonthlyTrade,
} from '../../../database';
import type { Database } from '../../../database/types';
import { addDays, type CalendarDate, type DateRange } from '../../../domain';

const MONTH_COUNT = 12;
const WEEK_COUNT = 12;

export type WeekRevenue = DateRange & { revenuePaise: number };

/** Returns periods of seven days, oldest first. The last one ends today, so all are complete. */
function listWeeklyRevenue(database: Database, today: CalendarDate, sellerId?: string): WeekRevenue[] {
  const from = addDays(today, 1 - 7 * WEEK_COUNT);
  return chunk(listDailyRevenue(database, { from, to: today }, sellerId), 7).map((days) => ({
    from: days[0]?.date ?? from,
    to: days.at(-1)?.date ?? today,
    revenuePaise: sumBy(days, (day) => day.revenuePaise),
  }));
}

/** Returns the last week's change from the week before, or null when that week had no revenue. */
export function calculateWeeklyChangePercent(
  weeks: readonly Pick<WeekRevenue, 'revenuePaise'>[],
): number | null {
  const previousPaise = weeks.at(-2)?.revenuePaise ?? 0;
  const latestPaise = weeks.at(-1)?.revenuePaise ?? 0;
  return previousPaise > 0 ? Math.round((100 * (latestPaise - previousPaise)) / previousPaise) : null;
}

/** With `sellerId`, sales and revenue are that member's own. */
export function getDashboardFigures(database: Database, today: CalendarDate, sellerId?: string) {
  const { itemCount, lowStockCount } = getItemTotals(database);
  return {
    daySales: getDaySales(database, today, sellerId),
    ...getDueTotals(database),
    itemCount,
    lowStockCount,
    hasTrade: hasVouchers(database, 'sale') || hasVouchers(database, 'purchase'),
    months: listMonthlyTrade(database, today, MONTH_COUNT, sellerId),
    weeks: listWeeklyRevenue(database, today, sellerId),
  };
}

export type DashboardFigures = ReturnType<typeof getDashboardFigures>;
