import { and, count, eq, max, sql } from 'drizzle-orm';

import { calculateStockValue, type Item, type StockLevel } from '../../domain';
import { items, voucherLines, vouchers } from '../schema';
import { getItemDocid, normalizeBarcode, normalizeText } from '../searchTerms';
import {
  bindParameter,
  defineDelete,
  defineInsert,
  defineStatement,
  isFalse,
  matchColumns,
} from '../statements';
import { selectStockLevel } from '../stockLevels';
import type { Batch, Direction } from './batch';
import { writeItemTerms } from './itemSearch';
import { updateRunningLevels } from './stockMoves';
import { addBusinessTotal } from './totals';

type StoredItem = typeof items.$inferSelect;

const insertItemRow = defineInsert(items);
const deleteItemRow = defineDelete(items, items.key);

const selectItem = defineStatement((database) => database.select().from(items).where(matchColumns(items.id)));

const selectLevel = defineStatement((database) =>
  database.select(selectStockLevel(database, sql.placeholder('itemId'))).from(sql`(select 1)`),
);

const selectSaleCount = defineStatement((database) =>
  database
    .select({ saleCount: count() })
    .from(voucherLines)
    .crossJoin(vouchers)
    .where(
      and(
        matchColumns(voucherLines.itemId),
        eq(vouchers.key, voucherLines.voucherKey),
        eq(vouchers.type, 'sale'),
        isFalse(vouchers.isCancelled),
      ),
    ),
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

function calculateFigures(batch: Batch, item: Item) {
  const level = selectLevel(batch.database).get({ itemId: item.id }) as StockLevel;
  const isStocked = item.tracksStock && !item.deleted;
  return {
    ...level,
    valuePaise: calculateStockValue(level),
    isLowStock: isStocked && item.reorderLevelMilli !== null && level.qtyMilli <= item.reorderLevelMilli,
    isOutOfStock: isStocked && level.qtyMilli <= 0,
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
export function writeItem(batch: Batch, item: Item): void {
  const { database } = batch;
  const previousRow = deleteItem(batch, item.id);
  const row: StoredItem = {
    key: previousRow?.key ?? (selectLastKey(database).get()?.key ?? 0) + 1,
    id: item.id,
    record: item,
    nameKey: normalizeText(item.name),
    skuKey: normalizeText(item.sku),
    barcodeKey: normalizeBarcode(item.barcode),
    isArchived: item.deleted,
    saleCount: (previousRow ?? selectSaleCount(database).get({ itemId: item.id }))?.saleCount ?? 0,
    ...calculateFigures(batch, item),
  };
  insertItemRow(database, row);
  writeItemTerms(batch, row, 1);
  addItemTotals(batch, row, 1);
}

/** Updates the items whose moves or sales changed. Returns the ids of those that became low on stock. */
export function flushItems(batch: Batch): string[] {
  const { database } = batch;
  const lowStockItemIds: string[] = [];
  for (const [id, change] of batch.items) {
    updateRunningLevels(database, id, change);
    const previousRow = selectItem(database).get({ id });
    if (!previousRow) continue;

    const row = {
      ...previousRow,
      ...calculateFigures(batch, previousRow.record),
      saleCount: previousRow.saleCount + change.saleCount,
    };
    updateFigures(database).run({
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
    if (row.isLowStock && !previousRow.isLowStock) lowStockItemIds.push(id);
  }
  return lowStockItemIds;
}
