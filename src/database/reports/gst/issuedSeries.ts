import { and, count, max, min, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import type { VoucherType } from '../../../domain';
import { vouchers } from '../../schema';
import { defineStatement, isFalse, sumIntegers } from '../../statements';
import type { Database } from '../../types';
import { matchTypes } from '../expressions';
import type { Task } from '../task';
import { isInWindow, scanWindows } from '../windows';
import { isInGstReturn, type GstPeriod } from './period';

/** Consecutive final numbers of one series. */
export interface IssuedSeries {
  type: VoucherType;
  series: string;
  firstCounter: number;
  lastCounter: number;
  issuedCount: number;
  cancelledCount: number;
}

const selectRanges = defineStatement((database) => {
  const documents = database
    .select({
      type: vouchers.type,
      series: vouchers.series,
      counter: vouchers.counter,
      isCancelled: vouchers.isCancelled,
      // Equal for consecutive counters, and larger after each gap.
      rangeKey:
        sql`${vouchers.counter} - row_number() over (partition by ${vouchers.series} order by ${vouchers.counter})`.as(
          'rangeKey',
        ),
    })
    .from(vouchers)
    .where(and(isInWindow, matchTypes('sale', 'creditNote'), isInGstReturn, isFalse(vouchers.isPending)))
    .as('documents');
  return database
    .select({
      type: documents.type,
      series: sql<string>`${documents.series}`,
      firstCounter: sql<number>`${min(documents.counter)}`,
      lastCounter: sql<number>`${max(documents.counter)}`,
      issuedCount: count(),
      cancelledCount: sumIntegers(documents.isCancelled),
    })
    .from(documents)
    .groupBy(documents.series, sql`${documents.rangeKey}`);
});

function mergeAdjacentRanges(ranges: IssuedSeries[]): IssuedSeries[] {
  const mergedRanges: IssuedSeries[] = [];
  for (const range of sortBy(ranges, ['series', 'firstCounter'])) {
    const previous = mergedRanges.at(-1);
    if (previous?.series === range.series && previous.lastCounter + 1 === range.firstCounter) {
      previous.lastCounter = range.lastCounter;
      previous.issuedCount += range.issuedCount;
      previous.cancelledCount += range.cancelledCount;
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/**
 * Lists the final numbers of GST bills and their credit notes, cancelled ones included. A series has
 * several rows when a number between them belongs to another return, such as a backdated bill's.
 */
export function* listIssuedSeries(database: Database, period: GstPeriod): Task<IssuedSeries[]> {
  const ranges: IssuedSeries[] = [];
  yield* scanWindows(database, period, (window) => {
    ranges.push(...selectRanges(database).all({ ...window, gstin: period.gstin }));
  });
  return mergeAdjacentRanges(ranges);
}
