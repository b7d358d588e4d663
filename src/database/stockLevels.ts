import { and, desc, eq, gt, lt, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { StockLevel } from '../domain';
import { costedMoves, stockMoves } from './schema';
import { defineStatement, ONE_ROW, sumIntegers } from './statements';
import type { Database } from './types';

/** Sorts after the key of every move. */
const END_OF_MOVES_KEY = '~';

/**
 * Returns the selection of the stock level of `itemId` before the move key `endKey`: the level after
 * its last costed move, plus the quantities of the moves since then.
 */
export function selectStockLevel(database: Database, itemId: SQLWrapper, endKey: SQLWrapper) {
  const selectLastCosted = (column: SQLiteColumn) =>
    database
      .select({ value: column })
      .from(costedMoves)
      .where(and(eq(costedMoves.itemId, itemId), lt(costedMoves.sortKey, endKey)))
      .orderBy(desc(costedMoves.sortKey))
      .limit(ONE_ROW);
  const startKey = sql`coalesce(${selectLastCosted(costedMoves.sortKey)}, '')`;
  const laterQty = database
    .select({ value: sumIntegers(stockMoves.qtyMilli) })
    .from(stockMoves)
    .where(
      and(eq(stockMoves.itemId, itemId), gt(stockMoves.sortKey, startKey), lt(stockMoves.sortKey, endKey)),
    );
  return {
    qtyMilli: sql<number>`coalesce(${selectLastCosted(costedMoves.runningQtyMilli)}, 0) + ${laterQty}`,
    avgCostMicro: sql<number>`coalesce(${selectLastCosted(costedMoves.avgCostMicro)}, 0)`,
  };
}

const selectLevel = defineStatement((database) =>
  database
    .select(selectStockLevel(database, sql.placeholder('itemId'), sql.placeholder('endKey')))
    .from(sql`(select 1)`),
);

/** Returns the item's level before the move key `endKey`, by default after all of its moves. */
export function getStockLevel(database: Database, itemId: string, endKey = END_OF_MOVES_KEY): StockLevel {
  return selectLevel(database).get({ itemId, endKey }) as StockLevel;
}
