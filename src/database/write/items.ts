import { getTableColumns, gt, max, sql } from 'drizzle-orm';
import omit from 'lodash/omit';

import { calculateStockValue, type Item, type StockLevel } from '../../domain';
import { items } from '../schema';
import { getItemDocid, normalizeBarcode, normalizeText } from '../searchTerms';
import {
  bindParameter,
  defineDelete,
  defineInsert,
  defineStatement,
  LIMIT_PARAMETER,
  matchColumns,
} from '../statements';
import { getStockLevel } from '../stockLevels';
import type { WriteSteps } from '../types';
import type { Batch, Direction } from './batch';
import { writeItemTerms } from './itemSearch';
import { countSales } from './saleCounts';
import { updateCostedMoves } from './stockMoves';
import { addBusinessTotal } from './totals';

const LOOKUP_COLUMN_NAMES = ['id', 'nameKey', 'skuKey', 'barcodeKey'] as const;

type StoredItem = Omit<typeof items.$inferSelect, (typeof LOOKUP_COLUMN_NAMES)[number]>;

const insertItemRow = defineInsert(items);
const deleteItemRow = defineDelete(items, items.key);

const STORED_ITEM_COLUMNS = omit(getTableColumns(items), ...LOOKUP_COLUMN_NAMES);

const selectItem = defineStatement((database) =>
  database.select(STORED_ITEM_COLUMNS).from(items).where(matchColumns(items.id)),
);

const selectItemPage = defineStatement((database) =>
  database
    .select(STORED_ITEM_COLUMNS)
    .from(items)
    .where(gt(items.key, sql.placeholder('afterKey')))
    .orderBy(items.key)
    .limit(LIMIT_PARAMETER),
);

const selectLastKey = defineStatement((database) => database.select({ key: max(items.key) }).from(items));

const updateFigures = defineStatement((database) =>
  database
    .update(items)
    .set({
      qtyMilli: bindParameter('qtyMilli'),
      avgCostMicro: bindParameter('avgCostMicro'),
      valuePaise: bindParameter('valuePaise'),
      saleCount: bindParameter('saleCount'),
      isLowStock: bindParameter('isLowStock'),
      isOutOfStock: bindParameter('isOutOfStock'),
    })
    .where(matchColumns(items.key)),
);

function createStoredItem(key: number, item: Item, level: StockLevel, saleCount: number): StoredItem {
  const { qtyMilli, avgCostMicro } = level;
  const isStocked = item.tracksStock && !item.deleted;
  return {
    key,
    record: item,
    isArchived: item.deleted,
    qtyMilli,
    avgCostMicro,
    valuePaise: calculateStockValue(level),
    saleCount,
    isLowStock: isStocked && item.reorderLevelMilli !== null && qtyMilli <= item.reorderLevelMilli,
    isOutOfStock: isStocked && qtyMilli <= 0,
  };
}

function addItemTotals(batch: Batch, row: StoredItem, direction: Direction): void {
  addBusinessTotal(batch, row.isArchived ? 'archivedCount' : 'itemCount', direction);
  addBusinessTotal(batch, 'stockValuePaise', direction * row.valuePaise);
  if (row.isLowStock) addBusinessTotal(batch, 'lowStockCount', direction);
  if (row.isOutOfStock) addBusinessTotal(batch, 'outOfStockCount', direction);
}

/** Deletes the item's record and keeps its moves. Returns the deleted row. */
export function deleteItem(batch: Batch, id: string): StoredItem | undefined {
  const row = selectItem(batch.database).get({ id });
  if (!row) return undefined;
  deleteItemRow(batch.database, row);
  writeItemTerms(batch, row, -1);
  addItemTotals(batch, row, -1);
  return row;
}

/** An item's vouchers can arrive before its record, so a new row takes its figures from them. */
export function* writeItem(batch: Batch, item: Item): WriteSteps {
  const { database } = batch;
  const previousRow = deleteItem(batch, item.id);
  const key = previousRow?.key ?? (selectLastKey(database).get()?.key ?? 0) + 1;
  const saleCount = previousRow?.saleCount ?? (yield* countSales(database, item.id));
  const row = createStoredItem(key, item, previousRow ?? getStockLevel(database, item.id), saleCount);
  insertItemRow(database, {
    id: item.id,
    nameKey: normalizeText(item.name),
    skuKey: normalizeText(item.sku),
    barcodeKey: normalizeBarcode(item.barcode),
    ...row,
  });
  writeItemTerms(batch, row, 1);
  addItemTotals(batch, row, 1);
}

/** Returns the item's new row. */
function updateItem(batch: Batch, previousRow: StoredItem, level: StockLevel, saleCount: number): StoredItem {
  const isUnchanged =
    level.qtyMilli === previousRow.qtyMilli &&
    level.avgCostMicro === previousRow.avgCostMicro &&
    saleCount === previousRow.saleCount;
  if (isUnchanged) return previousRow;

  const row = createStoredItem(previousRow.key, previousRow.record, level, saleCount);
  updateFigures(batch.database).run({
    ...row,
    isLowStock: Number(row.isLowStock),
    isOutOfStock: Number(row.isOutOfStock),
  });
  addItemTotals(batch, previousRow, -1);
  addItemTotals(batch, row, 1);
  if (getItemDocid(row) !== getItemDocid(previousRow)) {
    writeItemTerms(batch, previousRow, -1);
    writeItemTerms(batch, row, 1);
  }
  return row;
}

/** Updates the items whose moves or sales changed. Returns the ids of those that became low on stock. */
export function* flushItems(batch: Batch): WriteSteps<string[]> {
  const { database } = batch;
  const lowStockItemIds: string[] = [];
  for (const [id, change] of batch.items) {
    yield;
    const avgCostMicro = yield* updateCostedMoves(database, id, change);
    const previousRow = batch.defersItemFigures ? undefined : selectItem(database).get({ id });
    if (!previousRow) continue;

    const level = { qtyMilli: previousRow.qtyMilli + change.qtyMilli, avgCostMicro };
    const row = updateItem(batch, previousRow, level, previousRow.saleCount + change.saleCount);
    if (row.isLowStock && !previousRow.isLowStock) lowStockItemIds.push(id);
  }
  return lowStockItemIds;
}

/** Computes the figures of `limit` items from their vouchers. Returns the last key, or null at the end. */
export function* recomputeItemPage(batch: Batch, afterKey: number, limit: number): WriteSteps<number | null> {
  const { database } = batch;
  const rows = selectItemPage(database).all({ afterKey, limit });
  for (const row of rows) {
    const { id } = row.record;
    const saleCount = yield* countSales(database, id);
    updateItem(batch, row, getStockLevel(database, id), saleCount);
  }
  return rows[limit - 1]?.key ?? null;
}
