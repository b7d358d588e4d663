import { and, count, max, min, sql } from 'drizzle-orm';

import type { VoucherType } from '../../../domain';
import { vouchers } from '../../schema';
import { defineStatement, isFalse, sumIntegers } from '../../statements';
import type { Database } from '../../types';
import { matchTypes } from '../expressions';
import { sumGroups } from '../groups';
import type { Task } from '../task';
import { isInWindow, scanWindows } from '../windows';
import { isInGstReturn, type GstPeriod } from './period';

export interface IssuedSeries {
  type: VoucherType;
  series: string;
  firstCounter: number;
  lastCounter: number;
  issuedCount: number;
  cancelledCount: number;
}

const selectIssuedSeries = defineStatement((database) =>
  database
    .select({
      type: vouchers.type,
      series: sql<string>`${vouchers.series}`,
      firstCounter: sql<number>`${min(vouchers.counter)}`,
      lastCounter: sql<number>`${max(vouchers.counter)}`,
      issuedCount: count(),
      cancelledCount: sumIntegers(vouchers.isCancelled),
    })
    .from(vouchers)
    .where(and(isInWindow, matchTypes('sale', 'creditNote'), isInGstReturn, isFalse(vouchers.isPending)))
    .groupBy(vouchers.series),
);

/** Summarises the final numbers of GST bills and their credit notes, cancelled ones included. */
export function* listIssuedSeries(database: Database, period: GstPeriod): Task<IssuedSeries[]> {
  const rows: IssuedSeries[] = [];
  yield* scanWindows(database, period, (window) => {
    rows.push(...selectIssuedSeries(database).all({ ...window, gstin: period.gstin }));
  });
  const totals = sumGroups(rows, {
    getKey: (row) => row.series,
    summedFields: ['issuedCount', 'cancelledCount'],
  });
  return totals.map((total) => {
    const seriesRows = rows.filter((row) => row.series === total.series);
    return {
      ...total,
      firstCounter: Math.min(...seriesRows.map((row) => row.firstCounter)),
      lastCounter: Math.max(...seriesRows.map((row) => row.lastCounter)),
    };
  });
}
