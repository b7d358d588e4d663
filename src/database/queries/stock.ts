import { and, desc, eq, exists, gt, lt, lte, sql } from 'drizzle-orm';

import {
  applyStockChange,
  calculateStockValue,
  EMPTY_STOCK_LEVEL,
  type CalendarDate,
  type StockLevel,
} from '../../domain';
import type { ItemMoveRow, Page, StockLevelRow } from '../rows';
import { items, stockMoves } from '../schema';
import { getEndOfDateKey, MOVE_KEY_PREFIX } from '../sortKeys';
import { defineStatement, matchColumns } from '../statements';
import { selectStockLevel } from '../stockLevels';
import type { Database } from '../types';
import { attachVoucherSummaries } from './voucherSummaries';

/** Lists the item's moves, newest first. Cancelled vouchers have none. */
export function listItemMoves(
  database: Database,
  itemId: string,
  { limit, offset = 0 }: Page,
): ItemMoveRow[] {
  const moves = database
    .select({
      id: stockMoves.sortKey,
      voucherId: stockMoves.voucherId,
      qtyMilli: stockMoves.qtyMilli,
      costMicro: stockMoves.costMicro,
      runningQtyMilli: stockMoves.runningQtyMilli,
    })
    .from(stockMoves)
    .where(eq(stockMoves.itemId, itemId))
    .orderBy(desc(stockMoves.sortKey))
    .limit(limit)
    .offset(offset)
    .all();
  return attachVoucherSummaries(database, moves);
}

const dateParameter = sql.placeholder('date');
const isThroughDate = lt(stockMoves.sortKey, sql.placeholder('endKey'));

const selectLevels = defineStatement((database) => {
  const laterOpenings = database
    .select({ date: stockMoves.date })
    .from(stockMoves)
    .where(
      and(
        eq(stockMoves.itemId, items.id),
        lt(stockMoves.sortKey, MOVE_KEY_PREFIX.other),
        gt(stockMoves.date, dateParameter),
      ),
    );
  return database
    .select({
      itemId: items.id,
      ...selectStockLevel(database, items.id, isThroughDate),
      hasLaterOpening: exists(laterOpenings).mapWith(Boolean),
    })
    .from(items)
    .where(gt(items.id, sql.placeholder('afterItemId')))
    .orderBy(items.id)
    .limit(sql.placeholder('limit'));
});

const selectMovesThroughDate = defineStatement((database) =>
  database
    .select({ qtyMilli: stockMoves.qtyMilli, costMicro: stockMoves.costMicro })
    .from(stockMoves)
    .where(and(matchColumns(stockMoves.itemId), isThroughDate, lte(stockMoves.date, dateParameter)))
    .orderBy(stockMoves.sortKey),
);

/** Lists the stock level of every item at the end of `date`, in id order. */
export function listStockLevels(
  database: Database,
  date: CalendarDate,
  { afterItemId = '', limit }: { afterItemId?: string; limit: number },
): StockLevelRow[] {
  const endKey = MOVE_KEY_PREFIX.other + getEndOfDateKey(date);
  const replayMoves = (itemId: string): StockLevel =>
    selectMovesThroughDate(database)
      .all({ itemId, date, endKey })
      .reduce(applyStockChange, EMPTY_STOCK_LEVEL);

  return selectLevels(database)
    .all({ date, endKey, afterItemId, limit })
    .map(({ itemId, hasLaterOpening, ...runningLevel }) => {
      // Running levels start with the opening stock, which does not count before its own date.
      const level = hasLaterOpening ? replayMoves(itemId) : runningLevel;
      return { itemId, ...level, valuePaise: calculateStockValue(level) };
    });
}
