import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BusinessSnapshot, PaymentMethod, Unit, VoucherType, ZeroRateKind } from '../../domain';
import { createBooleanColumn, createJsonColumn, createPostingColumns, createTaxColumns } from './columns';
import { createVoucherColumn } from './voucherColumn';

export const vouchers = sqliteTable(
  'vouchers',
  {
    key: integer().primaryKey(),
    id: text().notNull().unique(),
    type: text().$type<VoucherType>().notNull(),
    date: text().notNull(),
    dueDate: text(),
    /** `sequence`, or for a pending voucher a local counter that is above every sequence. */
    position: integer().notNull(),
    /** Orders by date, then position. */
    sortKey: text().notNull(),
    /** The final number, or the provisional one while the voucher is pending. */
    number: text().notNull(),
    series: text(),
    counter: integer(),
    isPending: createBooleanColumn(),
    isCancelled: createBooleanColumn(),
    /** True for the blank copy that staff receive of a voucher that they may not read. */
    isRedacted: createBooleanColumn(),
    partyId: text(),
    partyName: text().notNull(),
    partyGstin: text().notNull(),
    accountId: text(),
    /** The business's GSTIN and registration when the voucher was made. */
    businessGstin: text().notNull(),
    registration: text().$type<BusinessSnapshot['registration']>().notNull(),
    isGst: createBooleanColumn(),
    placeOfSupply: text().notNull(),
    isInterState: createBooleanColumn(),
    claimsInputCredit: createBooleanColumn(),
    ...createTaxColumns(),
    roundOffPaise: integer().notNull(),
    totalPaise: integer().notNull(),
    paymentMethods: createJsonColumn<PaymentMethod[]>(),
    note: text().notNull(),
    originalVoucherId: text(),
    originalNumber: text().notNull(),
    originalDate: text(),
    keepsPaymentsAsAdvance: createBooleanColumn(),
    convertedFromEstimateId: text(),
    supplierBillNumber: text().notNull(),
    supplierBillDate: text(),
    createdAt: integer().notNull(),
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    postedAt: integer(),
  },
  (table) => [
    index('vouchersByPosition').on(table.position),
    index('vouchersByDate').on(table.sortKey),
    index('vouchersByType').on(table.type, table.sortKey),
    // The last three columns let a sort by last bill skip the table.
    index('vouchersByParty')
      .on(table.partyId, table.sortKey, table.type, table.isCancelled, table.date)
      .where(sql`${table.partyId} is not null`),
    index('vouchersByOriginal')
      .on(table.originalVoucherId)
      .where(sql`${table.originalVoucherId} is not null`),
    index('vouchersByEstimate')
      .on(table.convertedFromEstimateId)
      .where(sql`${table.convertedFromEstimateId} is not null`),
    index('cancelledVouchers')
      .on(table.sortKey)
      .where(sql`${table.isCancelled} = 1`),
  ],
);

/** Separate from `vouchers`, so that a scan of headers does not read the documents. */
export const voucherDocuments = sqliteTable('voucherDocuments', {
  key: integer().primaryKey(),
  voucher: createVoucherColumn().notNull(),
});

export const voucherLines = sqliteTable(
  'voucherLines',
  {
    voucherKey: integer().notNull(),
    lineIndex: integer().notNull(),
    itemId: text(),
    accountId: text(),
    description: text().notNull(),
    hsn: text().notNull(),
    unit: text().$type<Unit>().notNull(),
    unitLabel: text().notNull(),
    qtyMilli: integer().notNull(),
    gstRateBps: integer().notNull(),
    zeroRateKind: text().$type<ZeroRateKind>().notNull(),
    isCharge: createBooleanColumn(),
    ...createTaxColumns(),
    amountPaise: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.voucherKey, table.lineIndex] }),
    index('voucherLinesByItem').on(table.itemId),
  ],
);

export const voucherPayments = sqliteTable(
  'voucherPayments',
  {
    voucherKey: integer().notNull(),
    paymentIndex: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    amountPaise: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.voucherKey, table.paymentIndex] })],
);

/** One row for each voucher and account. A cancelled voucher and its reversal both keep theirs. */
export const postings = sqliteTable(
  'postings',
  {
    accountId: text().notNull(),
    sortKey: text().notNull(),
    voucherId: text().notNull(),
    ...createPostingColumns(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.sortKey] })],
);

/** The highest counter that each number series has used. */
export const seriesCounters = sqliteTable('seriesCounters', {
  series: text().primaryKey(),
  finalCounter: integer().notNull(),
  provisionalCounter: integer().notNull(),
});
