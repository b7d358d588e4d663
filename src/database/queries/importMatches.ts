import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Party, PartyType } from '../../domain';
import type { ItemRow } from '../rows';
import { itemCosts, items, parties, postings, stockMoves, vouchers } from '../schema';
import { defineStatement, isFalse, LIMIT_PARAMETER, matchAny, matchColumns, ONE_ROW } from '../statements';
import type { Database } from '../types';

// An import runs these queries for each of its rows, so all of them are prepared.

/** Bounds the work for one row when many records share a key, such as a placeholder phone number. */
const MAX_MATCH_COUNT = 20;

export type StoredItem = Pick<ItemRow, 'item' | 'cost'>;

const defineItemLookup = (column: SQLiteColumn) =>
  defineStatement((database) =>
    database
      .select({ item: items.record, cost: itemCosts.record })
      .from(items)
      .leftJoin(itemCosts, eq(itemCosts.id, items.id))
      .where(eq(column, sql.placeholder('key')))
      .limit(LIMIT_PARAMETER),
  );

const definePartyLookup = (column: SQLiteColumn) =>
  defineStatement((database) =>
    database
      .select({ party: parties.record })
      .from(parties)
      .where(and(eq(column, sql.placeholder('key')), matchColumns(parties.type)))
      .limit(LIMIT_PARAMETER),
  );

const ITEM_LOOKUPS = {
  name: defineItemLookup(items.nameKey),
  sku: defineItemLookup(items.skuKey),
  barcode: defineItemLookup(items.barcodeKey),
};

const PARTY_LOOKUPS = {
  name: definePartyLookup(parties.nameKey),
  phone: definePartyLookup(parties.phoneKey),
  gstin: definePartyLookup(parties.gstinKey),
};

const selectStockMove = defineStatement((database) =>
  database
    .select({ itemId: stockMoves.itemId })
    .from(stockMoves)
    .where(matchColumns(stockMoves.itemId))
    .limit(ONE_ROW),
);

const selectOpeningOrAdjustment = defineStatement((database) =>
  database
    .select({ itemId: stockMoves.itemId })
    .from(stockMoves)
    .crossJoin(vouchers)
    .where(
      and(
        matchColumns(stockMoves.itemId),
        eq(vouchers.id, stockMoves.voucherId),
        inArray(vouchers.type, ['opening', 'adjustment']),
        not(matchAny(vouchers.id, sql.placeholder('ignoredIdsJson'))),
      ),
    )
    .limit(ONE_ROW),
);

const selectOpeningPosting = defineStatement((database) =>
  database
    .select({ voucherId: postings.voucherId })
    .from(postings)
    .crossJoin(vouchers)
    .where(
      and(
        matchColumns(postings.accountId),
        eq(vouchers.id, postings.voucherId),
        eq(vouchers.type, 'opening'),
        isFalse(vouchers.isCancelled),
      ),
    )
    .limit(ONE_ROW),
);

/** `key` must be normalized as in searchTerms.ts. Archived items are included. */
export function listItemsByKey(
  database: Database,
  field: keyof typeof ITEM_LOOKUPS,
  key: string,
): StoredItem[] {
  return key === '' ? [] : ITEM_LOOKUPS[field](database).all({ key, limit: MAX_MATCH_COUNT });
}

/** `key` must be normalized as in searchTerms.ts. Archived parties are included. */
export function listPartiesByKey(
  database: Database,
  type: PartyType,
  field: keyof typeof PARTY_LOOKUPS,
  key: string,
): Party[] {
  if (key === '') return [];
  const rows = PARTY_LOOKUPS[field](database).all({ type, key, limit: MAX_MATCH_COUNT });
  return rows.map((row) => row.party);
}

/** Cancelled vouchers do not count. */
export function hasStockMoves(database: Database, itemId: string): boolean {
  return selectStockMove(database).get({ itemId }) !== undefined;
}

/** Cancelled vouchers and those of `ignoredIds` do not count. */
export function hasOpeningOrAdjustment(database: Database, itemId: string, ignoredIds: string[]): boolean {
  return (
    selectOpeningOrAdjustment(database).get({ itemId, ignoredIdsJson: JSON.stringify(ignoredIds) }) !==
    undefined
  );
}

/** Cancelled vouchers do not count. */
export function hasOpeningBalance(database: Database, partyId: string): boolean {
  return selectOpeningPosting(database).get({ accountId: partyId }) !== undefined;
}
