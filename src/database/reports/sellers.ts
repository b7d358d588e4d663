import { and, count, sql } from 'drizzle-orm';

import type { DateRange } from '../../domain';
import { vouchers } from '../schema';
import { defineStatement, sumIntegers } from '../statements';
import type { Database } from '../types';
import {
  applyNoteSign,
  isActiveSale,
  isOriginal,
  matchTypes,
  matchUser,
  originals,
  sellerId,
} from './expressions';
import { sumWindowGroups } from './groups';
import type { Task } from './task';
import { isInWindow } from './windows';

export interface SellerTotals {
  userId: string;
  userName: string;
  billCount: number;
  salesPaise: number;
  returnsPaise: number;
  /** Sales less returns, without tax. */
  revenuePaise: number;
}

const isSale = matchTypes('sale');

const selectSellerTotals = defineStatement((database) =>
  database
    .select({
      userId: sellerId,
      userName: sql<string>`coalesce(${originals.createdByName}, ${vouchers.createdByName})`,
      billCount: count(sql`iif(${isSale}, 1, null)`),
      salesPaise: sumIntegers(sql`iif(${isSale}, ${vouchers.totalPaise}, 0)`),
      returnsPaise: sumIntegers(sql`iif(${isSale}, 0, ${vouchers.totalPaise})`),
      revenuePaise: sumIntegers(applyNoteSign(vouchers.taxablePaise)),
    })
    .from(vouchers)
    .leftJoin(originals, isOriginal)
    .where(and(isInWindow, isActiveSale, matchUser(sellerId)))
    .groupBy(sellerId),
);

/** Sums sales and returns by seller. A null `userId` includes every seller. */
export function* sumSalesBySeller(
  database: Database,
  range: DateRange,
  userId: string | null,
): Task<SellerTotals[]> {
  return yield* sumWindowGroups(database, range, {
    readRows: (window) => selectSellerTotals(database).all({ ...window, userId }),
    getKey: (row) => row.userId,
    summedFields: ['billCount', 'salesPaise', 'returnsPaise', 'revenuePaise'],
  });
}
