import { and, count, eq, getTableColumns, max } from 'drizzle-orm';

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
import { getStockLevel } from '../stockLevels';
import type { Batch, Direction } from './batch';
import { writeItemTerms } from './itemSearch';
import { updateCostedMoves } from './stockMoves';
import { addBusinessTotal } from './totals';

/** An item's row without the columns by which it is looked up. */
type StoredItem = Omit<typeof items.$inferSelect, 'id' | 'nameKey' | 'skuKey' | 'barcodeKey'>;

const insertItemRow = defineInsert(items);
const deleteItemRow = defineDelete(items, items.key);

const selectItem = defineStatement((database) => {
  const { id, nameKey, skuKey, barcodeKey, ...columns } = getTableColumns(items);
  return database.select(columns).from(items).where(matchColumns(id));
});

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
export function writeItem(batch: Batch, item: Item): void {
  const { database } = batch;
  const previousRow = deleteItem(batch, item.id);
  const key = previousRow?.key ?? (selectLastKey(database).get()?.key ?? 0) + 1;
  const saleCount = (previousRow ?? selectSaleCount(database).get({ itemId: item.id }))?.saleCount ?? 0;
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

/** Updates the items whose moves or sales changed. Returns the ids of those that became low on stock. */
export function flushItems(batch: Batch): string[] {
  const { database } = batch;
  const lowStockItemIds: string[] = [];
  for (const [id, change] of batch.items) {
    const avgCostMicro = updateCostedMoves(database, id, change);
    const previousRow = selectItem(database).get({ id });
    if (!previousRow) continue;
    // Posting a pending voucher usually changes no figure.
    if (change.qtyMilli === 0 && change.saleCount === 0 && avgCostMicro === previousRow.avgCostMicro)
      continue;

    const { key, record, saleCount } = previousRow;
    const level = { qtyMilli: previousRow.qtyMilli + change.qtyMilli, avgCostMicro };
    const row = createStoredItem(key, record, level, saleCount + change.saleCount);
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
