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
import { defineStatement, LIMIT_PARAMETER, matchAny, matchColumns } from '../statements';
import { getStockLevel, selectStockLevel } from '../stockLevels';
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
    })
    .from(stockMoves)
    .where(eq(stockMoves.itemId, itemId))
    .orderBy(desc(stockMoves.sortKey))
    .limit(limit)
    .offset(offset)
    .all();
  const [newestMove] = moves;
  if (!newestMove) return [];

  let qtyMilli = getStockLevel(database, itemId, newestMove.id).qtyMilli + newestMove.qtyMilli;
  const runningMoves = moves.map((move) => {
    const runningQtyMilli = qtyMilli;
    qtyMilli -= move.qtyMilli;
    return { runningQtyMilli, ...move };
  });
  return attachVoucherSummaries(database, runningMoves);
}

const dateParameter = sql.placeholder('date');
const endKeyParameter = sql.placeholder('endKey');
const isThroughDate = lt(stockMoves.sortKey, endKeyParameter);

function selectLevels(database: Database) {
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
      ...selectStockLevel(database, items.id, endKeyParameter),
      hasLaterOpening: exists(laterOpenings).mapWith(Boolean),
    })
    .from(items)
    .orderBy(items.id);
}

const selectLevelPage = defineStatement((database) =>
  selectLevels(database)
    .where(gt(items.id, sql.placeholder('afterItemId')))
    .limit(LIMIT_PARAMETER),
);

const selectLevelsByIds = defineStatement((database) =>
  selectLevels(database).where(matchAny(items.id, sql.placeholder('idsJson'))),
);

const selectMovesThroughDate = defineStatement((database) =>
  database
    .select({ qtyMilli: stockMoves.qtyMilli, costMicro: stockMoves.costMicro })
    .from(stockMoves)
    .where(and(matchColumns(stockMoves.itemId), isThroughDate, lte(stockMoves.date, dateParameter)))
    .orderBy(stockMoves.sortKey),
);

function readLevels(
  database: Database,
  date: CalendarDate,
  getStatement: typeof selectLevelsByIds,
  parameters: Record<string, unknown>,
): StockLevelRow[] {
  const endKey = MOVE_KEY_PREFIX.other + getEndOfDateKey(date);
  const replayMoves = (itemId: string): StockLevel =>
    selectMovesThroughDate(database)
      .all({ itemId, date, endKey })
      .reduce(applyStockChange, EMPTY_STOCK_LEVEL);

  return getStatement(database)
    .all({ ...parameters, date, endKey })
    .map(({ itemId, hasLaterOpening, ...runningLevel }) => {
      // Running levels start with the opening stock, which does not count before its own date.
      const level = hasLaterOpening ? replayMoves(itemId) : runningLevel;
      return { itemId, ...level, valuePaise: calculateStockValue(level) };
    });
}

/** Lists the stock level of every item at the end of `date`, in id order. */
export function listStockLevels(
  database: Database,
  date: CalendarDate,
  { afterItemId = '', limit }: { afterItemId?: string; limit: number },
): StockLevelRow[] {
  return readLevels(database, date, selectLevelPage, { afterItemId, limit });
}

/** Lists the stock levels of `itemIds` at the end of `date`, in id order. */
export function listItemStockLevels(
  database: Database,
  date: CalendarDate,
  itemIds: readonly string[],
): StockLevelRow[] {
  return readLevels(database, date, selectLevelsByIds, { idsJson: JSON.stringify(itemIds) });
}
