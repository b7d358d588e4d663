import { and, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { MONEY_IN_TYPES, type DateRange, type PaymentMethod } from '../../domain';
import { voucherPayments, vouchers } from '../schema';
import { defineStatement, isFalse, isTrue, sumIntegers } from '../statements';
import type { Database } from '../types';
import { matchTypes, matchUser } from './expressions';
import { sumWindowGroups } from './groups';
import type { Task } from './task';
import { isInWindow } from './windows';

export interface MoneyTotals {
  userId: string;
  userName: string;
  method: PaymentMethod;
  inPaise: number;
  outPaise: number;
}

const isMoneyIn = matchTypes(...MONEY_IN_TYPES);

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
