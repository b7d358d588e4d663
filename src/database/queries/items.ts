import { and, desc, eq, gte, inArray, lt, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

import type { ItemRow, Page } from '../rows';
import { itemCosts, items, voucherLines } from '../schema';
import { itemSearch } from '../schema/search';
import {
  createPrefixQuery,
  ITEM_DOCID_STRIDE,
  normalizeBarcode,
  normalizeText,
  splitPrefixQuery,
} from '../searchTerms';
import {
  defineStatement,
  isFalse,
  isTrue,
  LIMIT_PARAMETER,
  matchAny,
  matchColumns,
  matchInSortOrder,
  ONE_ROW,
} from '../statements';
import type { Database } from '../types';

export type ItemFilter = 'all' | 'low' | 'outOfStock' | 'archived';
export type ItemSort = 'name' | 'qty' | 'value' | 'oftenSold';

export interface ItemQuery extends Page {
  filter?: ItemFilter;
  sort?: ItemSort;
  search?: string;
}

const FILTERS: Record<ItemFilter, SQL> = {
  all: isFalse(items.isArchived),
  low: isTrue(items.isLowStock),
  outOfStock: isTrue(items.isOutOfStock),
  archived: isTrue(items.isArchived),
};

const SORTS = {
  name: [items.nameKey],
  qty: [items.qtyMilli, items.nameKey],
  value: [desc(items.valuePaise), items.nameKey],
  oftenSold: [desc(items.saleCount), items.nameKey],
} satisfies Record<ItemSort, unknown>;

function selectItems(database: Database) {
  return database
    .select({
      item: items.record,
      cost: itemCosts.record,
      qtyMilli: items.qtyMilli,
      avgCostMicro: items.avgCostMicro,
      valuePaise: items.valuePaise,
      isLowStock: items.isLowStock,
    })
    .from(items)
    .leftJoin(itemCosts, eq(itemCosts.id, items.id));
}

type ItemValues = [string, string | null, number, number, number, number];

/** Runs a statement from `selectItems`. Drizzle's own mapping of the rows takes a third of a keystroke. */
function readItemRows(
  statement: { values(parameters: Record<string, unknown>): unknown[][] },
  parameters: Record<string, unknown>,
): ItemRow[] {
  const rows = statement.values(parameters) as ItemValues[];
  return rows.map(([itemJson, costJson, qtyMilli, avgCostMicro, valuePaise, isLowStock]) => ({
    item: JSON.parse(itemJson),
    cost: costJson === null ? null : JSON.parse(costJson),
    qtyMilli,
    avgCostMicro,
    valuePaise,
    isLowStock: isLowStock === 1,
  }));
}

function selectMatchingKeys(database: Database, prefixQuery: SQLWrapper | string, condition?: SQL) {
  return database
    .select({ key: sql<number>`${itemSearch.docid} % ${sql.raw(String(ITEM_DOCID_STRIDE))}` })
    .from(itemSearch)
    .where(and(sql`${itemSearch} match ${prefixQuery}`, condition));
}

/** The second range finds a 12-digit barcode, whose key has a leading zero. */
function matchBarcodePrefix(prefix: SQLWrapper | string): SQL | undefined {
  const matchRange = (start: SQL) =>
    and(gte(items.barcodeKey, start), lt(items.barcodeKey, sql`${start} || '~'`));
  return or(matchRange(sql`${prefix}`), matchRange(sql`'0' || ${prefix}`));
}

const selectById = defineStatement((database) => selectItems(database).where(matchColumns(items.id)));

const defineKeyLookup = (column: typeof items.nameKey | typeof items.skuKey | typeof items.barcodeKey) =>
  defineStatement((database) =>
    selectItems(database)
      .where(and(eq(column, sql.placeholder('key')), ne(items.id, sql.placeholder('exceptId'))))
      .orderBy(items.isArchived, items.id)
      .limit(ONE_ROW),
  );

const KEY_LOOKUPS = {
  name: { normalize: normalizeText, select: defineKeyLookup(items.nameKey) },
  sku: { normalize: normalizeText, select: defineKeyLookup(items.skuKey) },
  barcode: { normalize: normalizeBarcode, select: defineKeyLookup(items.barcodeKey) },
};

const selectOftenSold = defineStatement((database) =>
  selectItems(database)
    .where(FILTERS.all)
    .orderBy(...SORTS.oftenSold)
    .limit(LIMIT_PARAMETER),
);

const selectByCode = defineStatement((database) =>
  selectItems(database)
    .where(and(FILTERS.all, or(matchColumns(items.barcodeKey), matchColumns(items.skuKey))))
    .limit(LIMIT_PARAMETER),
);

const selectByTerms = defineStatement((database) => {
  const hasOtherTerms = sql`not exists (select 1 from json_each(${sql.placeholder('otherTermsJson')})
    where instr(' ' || ${itemSearch.terms}, ' ' || value) = 0)`;
  const keys = selectMatchingKeys(database, sql.placeholder('prefixQuery'), hasOtherTerms).limit(
    LIMIT_PARAMETER,
  );
  return selectItems(database)
    .where(and(FILTERS.all, inArray(items.key, keys)))
    .orderBy(...SORTS.oftenSold);
});

const selectByBarcodePrefix = defineStatement((database) =>
  selectItems(database)
    .where(and(FILTERS.all, matchBarcodePrefix(sql.placeholder('prefix'))))
    .limit(LIMIT_PARAMETER),
);

export function getItem(database: Database, id: string): ItemRow | null {
  return selectById(database).get({ id }) ?? null;
}

/** Returns the stored items among `ids`, by name. */
export function getItems(database: Database, ids: readonly string[]): ItemRow[] {
  return selectItems(database).where(matchAny(items.id, ids)).orderBy(items.nameKey).all();
}

/** Finds an item other than `exceptId` with this `value`, in any letter case. Archived items come last. */
export function findItemBy(
  database: Database,
  field: keyof typeof KEY_LOOKUPS,
  value: string,
  exceptId = '',
): ItemRow | null {
  const { normalize, select } = KEY_LOOKUPS[field];
  const key = normalize(value);
  return key === '' ? null : (select(database).get({ key, exceptId }) ?? null);
}

function findActiveItemBy(
  database: Database,
  field: keyof typeof KEY_LOOKUPS,
  value: string,
): ItemRow | null {
  const row = findItemBy(database, field, value);
  return row && !row.item.deleted ? row : null;
}

/** Finds the item, not archived, that has `code` as its barcode or else as its SKU. */
export function findItemByCode(database: Database, code: string): ItemRow | null {
  return findActiveItemBy(database, 'barcode', code) ?? findActiveItemBy(database, 'sku', code);
}

/** Items that have never sold follow, by name. */
export function listOftenSoldItems(database: Database, limit: number): ItemRow[] {
  return selectOftenSold(database).all({ limit });
}

/** Returns an exact barcode or SKU first, then matches of word prefixes with the often sold first. */
export function searchItems(database: Database, search: string, limit: number): ItemRow[] {
  const text = normalizeText(search);
  if (text === '') return listOftenSoldItems(database, limit);

  const codeRows = selectByCode(database).all({ barcodeKey: normalizeBarcode(text), skuKey: text, limit });
  const { prefixQuery, otherTerms } = splitPrefixQuery(text);
  const termRows = readItemRows(selectByTerms(database), {
    prefixQuery,
    otherTermsJson: JSON.stringify(otherTerms),
    limit,
  });
  const otherRows =
    termRows.length < limit ? readItemRows(selectByBarcodePrefix(database), { prefix: text, limit }) : [];
  const rows: ItemRow[] = uniqBy([...codeRows, ...termRows, ...otherRows], (row) => row.item.id).slice(
    0,
    limit,
  );

  // Typing cannot narrow a complete name any further, so that item is listed however rarely it sells.
  const namedRow = termRows.length === limit ? findActiveItemBy(database, 'name', text) : null;
  const isListed = rows.some((row) => row.item.id === namedRow?.item.id);
  return namedRow && !isListed && codeRows.length < limit ? [...rows.slice(0, -1), namedRow] : rows;
}

const COMMON_BARCODE_COUNT = 1000;

/** Returns a row when more than `COMMON_BARCODE_COUNT` barcodes start with the prefix. */
const selectCommonBarcode = defineStatement((database) =>
  database
    .select({ key: items.key })
    .from(items)
    .where(matchBarcodePrefix(sql.placeholder('prefix')))
    .limit(ONE_ROW)
    .offset(COMMON_BARCODE_COUNT),
);

function matchSearch(database: Database, search: string): SQL | undefined {
  const text = normalizeText(search);
  if (text === '') return undefined;
  const termKeys = selectMatchingKeys(database, createPrefixQuery(text));
  // Most barcodes start with one country code. Testing rows until the limit is then faster than listing them.
  if (selectCommonBarcode(database).get({ prefix: text })) {
    return or(matchInSortOrder(items.key, termKeys), sql`+(${matchBarcodePrefix(text)})`);
  }
  const barcodeKeys = database.select({ key: items.key }).from(items).where(matchBarcodePrefix(text));
  return matchInSortOrder(items.key, termKeys.unionAll(barcodeKeys));
}

/** The index of each filter is in name order. In another order, testing the filter would read every item. */
function matchFilter(database: Database, filter: ItemFilter, sort: ItemSort): SQL {
  if (filter === 'all' || sort === 'name') return FILTERS[filter];
  return matchInSortOrder(items.key, database.select({ key: items.key }).from(items).where(FILTERS[filter]));
}

export function listItems(database: Database, query: ItemQuery): ItemRow[] {
  const { filter = 'all', sort = 'name', search = '', limit, offset = 0 } = query;
  return selectItems(database)
    .where(and(matchFilter(database, filter, sort), matchSearch(database, search)))
    .orderBy(...SORTS[sort], items.key)
    .limit(limit)
    .offset(offset)
    .all();
}

/** True when a voucher, cancelled or not, has a line for the item. */
export function hasItemHistory(database: Database, itemId: string): boolean {
  const line = database
    .select({ itemId: voucherLines.itemId })
    .from(voucherLines)
    .where(eq(voucherLines.itemId, itemId))
    .limit(1)
    .get();
  return line !== undefined;
}
