import { and, count, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { MONEY_IN_TYPES, type DateRange, type PaymentMethod } from '../../domain';
import { voucherPayments, vouchers } from '../schema';
import { defineStatement, isFalse, isTrue, sumIntegers } from '../statements';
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

export interface MoneyTotals {
  userId: string;
  userName: string;
  method: PaymentMethod;
  inPaise: number;
  outPaise: number;
}

const isSale = matchTypes('sale');
const isMoneyIn = matchTypes(...MONEY_IN_TYPES);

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

const selectMoneyTotals = defineStatement((database) => {
  const reversals = alias(vouchers, 'reversals');
  const advances = database
    .select({ id: reversals.id })
    .from(reversals)
    .where(and(eq(reversals.originalVoucherId, vouchers.id), isTrue(reversals.keepsPaymentsAsAdvance)));
  return database
    .select({
      userId: vouchers.createdBy,
      userName: vouchers.createdByName,
      method: voucherPayments.method,
      inPaise: sumIntegers(sql`iif(${isMoneyIn}, ${voucherPayments.amountPaise}, 0)`),
      outPaise: sumIntegers(sql`iif(${isMoneyIn}, 0, ${voucherPayments.amountPaise})`),
    })
    .from(vouchers)
    .innerJoin(voucherPayments, eq(voucherPayments.voucherKey, vouchers.key))
    .where(
      and(
        isInWindow,
        matchUser(vouchers.createdBy),
        or(isFalse(vouchers.isCancelled), sql`exists ${advances}`),
      ),
    )
    .groupBy(vouchers.createdBy, voucherPayments.method);
});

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

/**
 * Sums payments by user and method. A cancelled bill counts only when its payments were kept as an
 * advance. It reads payments, not postings, because a staff replica has no postings to Cash.
 */
export function* sumMoney(database: Database, range: DateRange, userId: string | null): Task<MoneyTotals[]> {
  return yield* sumWindowGroups(database, range, {
    readRows: (window) => selectMoneyTotals(database).all({ ...window, userId }),
    getKey: (row) => [row.userId, row.method].join(),
    summedFields: ['inPaise', 'outPaise'],
  });
}
