import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  Account,
  CollectionRecord,
  Estimate,
  Item,
  ItemCost,
  Party,
  PartyType,
  RecordCollection,
} from '../../domain';
import { createBooleanColumn, createJsonColumn } from './columns';

// Each table holds the whole record as JSON, and columns for what queries filter and sort by.

export const items = sqliteTable(
  'items',
  {
    key: integer().primaryKey(),
    id: text().notNull().unique(),
    record: createJsonColumn<Item>(),
    nameKey: text().notNull(),
    skuKey: text().notNull(),
    barcodeKey: text().notNull(),
    isArchived: createBooleanColumn(),
    qtyMilli: integer().notNull(),
    avgCostMicro: integer().notNull(),
    valuePaise: integer().notNull(),
    /** Number of lines on sales that are not cancelled. */
    saleCount: integer().notNull(),
    isLowStock: createBooleanColumn(),
    isOutOfStock: createBooleanColumn(),
  },
  (table) => [
    index('itemsByName').on(table.nameKey),
    index('itemsBySku').on(table.skuKey),
    index('itemsByBarcode').on(table.barcodeKey),
    index('itemsBySaleCount').on(sql`${table.saleCount} desc`, table.nameKey),
    index('itemsByQty').on(table.qtyMilli, table.nameKey),
    index('itemsByValue').on(sql`${table.valuePaise} desc`, table.nameKey),
    index('lowStockItems')
      .on(table.nameKey)
      .where(sql`${table.isLowStock} = 1`),
    index('outOfStockItems')
      .on(table.nameKey)
      .where(sql`${table.isOutOfStock} = 1`),
    index('archivedItems')
      .on(table.nameKey)
      .where(sql`${table.isArchived} = 1`),
  ],
);

export const itemCosts = sqliteTable('itemCosts', {
  id: text().primaryKey(),
  record: createJsonColumn<ItemCost>(),
});

export const parties = sqliteTable(
  'parties',
  {
    id: text().primaryKey(),
    record: createJsonColumn<Party>(),
    type: text().$type<PartyType>().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    phoneKey: text().notNull(),
    gstinKey: text().notNull(),
    searchTerms: text().notNull(),
    isArchived: createBooleanColumn(),
  },
  (table) => [
    index('partiesByName').on(table.nameKey),
    index('partiesByPhone').on(table.phoneKey),
    index('partiesByGstin').on(table.gstinKey),
  ],
);

export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  record: createJsonColumn<Account>(),
});

export const estimates = sqliteTable(
  'estimates',
  {
    id: text().primaryKey(),
    record: createJsonColumn<Estimate>(),
    number: text().notNull(),
    date: text().notNull(),
    validUntil: text().notNull(),
    searchTerms: text().notNull(),
    isCancelled: createBooleanColumn(),
    isArchived: createBooleanColumn(),
  },
  (table) => [index('estimatesByDate').on(table.date, table.number)],
);

/** Marks a record whose stored version is a local edit. */
export const pendingRecords = sqliteTable(
  'pendingRecords',
  {
    collection: text().$type<RecordCollection>().notNull(),
    id: text().notNull(),
    /** The version to restore after a refusal. Null when the server has none. */
    serverVersion: createJsonColumn<CollectionRecord | null>(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
);

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    voucherId: text(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
    isPending: createBooleanColumn(),
  },
  (table) => [
    index('attachmentsByVoucher').on(table.voucherId),
    index('pendingAttachments')
      .on(table.id)
      .where(sql`${table.isPending} = 1`),
  ],
);

/** Hides an attachment, whichever of it and its removal is stored first. */
export const attachmentRemovals = sqliteTable('attachmentRemovals', {
  id: text().primaryKey(),
  isPending: createBooleanColumn(),
});

export const cursors = sqliteTable('cursors', {
  name: text().primaryKey(),
  value: text().notNull(),
});
