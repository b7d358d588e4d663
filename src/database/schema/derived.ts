import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { VoucherType } from '../../domain';
import { createPostingColumns } from './columns';

/** The moves of vouchers that are neither cancelled nor reversals. */
export const stockMoves = sqliteTable(
  'stockMoves',
  {
    itemId: text().notNull(),
    /** From `createMoveKey`: opening stock first, then by date and position. */
    sortKey: text().notNull(),
    voucherId: text().notNull(),
    date: text().notNull(),
    qtyMilli: integer().notNull(),
    costMicro: integer(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.sortKey] })],
);

/** The moves that have a cost, each with the stock level after it. No other move can change the average. */
export const costedMoves = sqliteTable(
  'costedMoves',
  {
    itemId: text().notNull(),
    sortKey: text().notNull(),
    qtyMilli: integer().notNull(),
    costMicro: integer().notNull(),
    runningQtyMilli: integer().notNull(),
    avgCostMicro: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.sortKey] })],
);

/** One row for each voucher and party. The three remainders are signed: a debit is positive. */
export const openItems = sqliteTable(
  'openItems',
  {
    voucherId: text().notNull(),
    partyId: text().notNull(),
    type: text().$type<VoucherType>().notNull(),
    originalVoucherId: text(),
    position: integer().notNull(),
    sortKey: text().notNull(),
    date: text().notNull(),
    dueDate: text(),
    ...createPostingColumns(),
    /** The remainder after reversals, bounces, own payments and notes. */
    allocatablePaise: integer().notNull(),
    /** The remainder after the user's allocations too. */
    unallocatedPaise: integer().notNull(),
    /** The sign of `unallocatedPaise`. */
    side: integer().notNull(),
    /** The remainder after oldest-first matching too. */
    remainingPaise: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.voucherId, table.partyId] }),
    index('openItemsByOriginal')
      .on(table.originalVoucherId)
      .where(sql`${table.originalVoucherId} is not null`),
    index('unsettledOpenItems')
      .on(table.partyId, table.sortKey)
      .where(sql`${table.remainingPaise} <> 0`),
    index('unsettledOpenItemsByDueDate')
      .on(table.partyId, table.dueDate)
      .where(sql`${table.remainingPaise} <> 0 and ${table.dueDate} is not null`),
    // These two hold every column that their queries read, because those visit thousands of entries.
    index('unsettledOpenItemsByDate')
      .on(
        table.sortKey,
        table.type,
        table.side,
        table.dueDate,
        table.debitPaise,
        table.creditPaise,
        table.remainingPaise,
      )
      .where(sql`${table.remainingPaise} <> 0`),
    index('autoMatchedOpenItems')
      .on(
        table.partyId,
        table.side,
        table.sortKey,
        table.remainingPaise,
        table.unallocatedPaise,
        table.voucherId,
      )
      .where(sql`${table.remainingPaise} <> ${table.unallocatedPaise}`),
  ],
);

export const allocations = sqliteTable(
  'allocations',
  {
    /** Orders by the position of `voucherId`, then by index in its allocations. */
    sortKey: text().primaryKey(),
    voucherId: text().notNull(),
    billId: text().notNull(),
    partyId: text().notNull(),
    amountPaise: integer().notNull(),
    /** `amountPaise`, capped at what earlier allocations left of both vouchers. */
    appliedPaise: integer().notNull(),
  },
  (table) => [index('allocationsByVoucher').on(table.voucherId), index('allocationsByBill').on(table.billId)],
);

export const partyBalances = sqliteTable('partyBalances', {
  partyId: text().primaryKey(),
  balancePaise: integer().notNull(),
});

const createPeriodColumns = () => ({
  grain: text({ enum: ['day', 'month'] }).notNull(),
  /** "YYYY-MM-DD" or "YYYY-MM". */
  period: text().notNull(),
});

export const accountTotals = sqliteTable(
  'accountTotals',
  {
    /** 'party' has a row for each party. 'ledger' has the other accounts and `PARTY_GROUP_IDS`. */
    scope: text({ enum: ['ledger', 'party'] }).notNull(),
    ...createPeriodColumns(),
    accountId: text().notNull(),
    ...createPostingColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.scope, table.grain, table.period, table.accountId] }),
    index('accountTotalsByAccount').on(table.accountId, table.grain, table.period),
  ],
);

/** Totals of vouchers that are neither cancelled, reversals nor redacted. */
export const voucherTotals = sqliteTable(
  'voucherTotals',
  {
    ...createPeriodColumns(),
    type: text().$type<VoucherType>().notNull(),
    createdBy: text().notNull(),
    voucherCount: integer().notNull(),
    taxablePaise: integer().notNull(),
    totalPaise: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.grain, table.type, table.period, table.createdBy] })],
);

export const BUSINESS_TOTAL_NAMES = [
  'itemCount',
  'archivedCount',
  'lowStockCount',
  'outOfStockCount',
  'stockValuePaise',
  'receivablePaise',
  'payablePaise',
] as const;
export type BusinessTotalName = (typeof BUSINESS_TOTAL_NAMES)[number];

export const businessTotals = sqliteTable('businessTotals', {
  name: text({ enum: BUSINESS_TOTAL_NAMES }).primaryKey(),
  value: integer().notNull(),
});
