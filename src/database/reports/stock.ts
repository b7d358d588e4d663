import { and, eq, lte, sql } from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import { addDays, type CalendarDate, type DateRange, type Item } from '../../domain';
import { ALL_DATES } from '../queries/accountTotals';
import { getItemTotals } from '../queries/dashboard';
import { listItemStockLevels, listStockLevels } from '../queries/stock';
import { items, stockMoves } from '../schema';
import { defineStatement, matchAny, sumIntegers } from '../statements';
import type { Database } from '../types';
import type { Task } from './task';
import { hasVouchersInRange } from './windows';

export interface StockMovement {
  item: Item;
  openingMilli: number;
  inMilli: number;
  outMilli: number;
  closingMilli: number;
  avgCostMicro: number;
  valuePaise: number;
}

const PAGE_SIZE = 300;

function countItems(database: Database): number {
  const { itemCount, archivedCount } = getItemTotals(database);
  return itemCount + archivedCount;
}

/** Returns the value of all stock at the end of `date`. */
export function* calculateStockValueOn(database: Database, date: CalendarDate): Task<number> {
  if (!hasVouchersInRange(database, { ...ALL_DATES, to: date })) return 0;
  if (!hasVouchersInRange(database, { ...ALL_DATES, from: addDays(date, 1) })) {
    return getItemTotals(database).stockValuePaise;
  }

  const totalCount = countItems(database);
  let valuePaise = 0;
  let afterItemId: string | undefined = '';
  for (let doneCount = 0; afterItemId !== undefined; doneCount += PAGE_SIZE) {
    yield { doneCount, totalCount };
    const levels = listStockLevels(database, date, { afterItemId, limit: PAGE_SIZE });
    valuePaise += sumBy(levels, (level) => level.valuePaise);
    afterItemId = levels[PAGE_SIZE - 1]?.itemId;
  }
  return valuePaise;
}

const isThroughDate = lte(stockMoves.date, sql.placeholder('to'));

const selectItemsByName = defineStatement((database) => {
  const moves = database
    .select({ date: stockMoves.date })
    .from(stockMoves)
    .where(and(eq(stockMoves.itemId, items.id), isThroughDate));
  return database
    .select({ id: items.id, key: items.key, nameKey: items.nameKey, hasMoves: sql<number>`exists ${moves}` })
    .from(items)
    .where(sql`(${items.nameKey}, ${items.key}) > (${sql.placeholder('nameKey')}, ${sql.placeholder('key')})`)
    .orderBy(items.nameKey, items.key)
    .limit(PAGE_SIZE);
});

/** Lists the ids of the items that have a stock move on or before `date`, in name order. */
export function* listStockedItemIds(database: Database, date: CalendarDate): Task<string[]> {
  const totalCount = countItems(database);
  const itemIds: string[] = [];
  let cursor: { nameKey: string; key: number } | undefined = { nameKey: '', key: -1 };
  for (let doneCount = 0; cursor; doneCount += PAGE_SIZE) {
    yield { doneCount, totalCount };
    const rows = selectItemsByName(database).all({ to: date, ...cursor });
    for (const row of rows) if (row.hasMoves) itemIds.push(row.id);
    cursor = rows[PAGE_SIZE - 1];
  }
  return itemIds;
}

const selectQuantities = defineStatement((database) => {
  const { qtyMilli } = stockMoves;
  const isBeforeRange = sql`${stockMoves.date} < ${sql.placeholder('from')}`;
  return database
    .select({
      item: items.record,
      openingMilli: sumIntegers(sql`iif(${isBeforeRange}, ${qtyMilli}, 0)`),
      inMilli: sumIntegers(sql`iif(${isBeforeRange}, 0, max(${qtyMilli}, 0))`),
      outMilli: sumIntegers(sql`iif(${isBeforeRange}, 0, max(-${qtyMilli}, 0))`),
    })
    .from(items)
    .innerJoin(stockMoves, eq(stockMoves.itemId, items.id))
    .where(and(matchAny(items.id, sql.placeholder('idsJson')), isThroughDate))
    .groupBy(items.id);
});

/** Returns the movement in `range` of each of `itemIds`, in the order given. */
export function listStockMovements(database: Database, range: DateRange, itemIds: string[]): StockMovement[] {
  const quantityRows = selectQuantities(database).all({ ...range, idsJson: JSON.stringify(itemIds) });
  const quantities = new Map(quantityRows.map((row) => [row.item.id, row]));
  const levels = new Map(listItemStockLevels(database, range.to, itemIds).map((row) => [row.itemId, row]));
  return itemIds.flatMap((itemId) => {
    const row = quantities.get(itemId);
    const level = levels.get(itemId);
    if (!row || !level) return [];
    return {
      closingMilli: level.qtyMilli,
      avgCostMicro: level.avgCostMicro,
      valuePaise: level.valuePaise,
      ...row,
    };
  });
}
