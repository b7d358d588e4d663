import { and, between, desc, eq, gt, gte, isNotNull, lt, sql } from 'drizzle-orm';
import pick from 'lodash/pick';

import { applyStockChange } from '../../domain';
import { stockMoves } from '../schema';
import { createMoveKey } from '../sortKeys';
import {
  bindParameter,
  defineDelete,
  defineInsert,
  defineStatement,
  matchColumns,
  ONE_ROW,
} from '../statements';
import type { Database } from '../types';
import { getItemChange, type Batch, type Direction, type ItemChange, type StoredVoucher } from './batch';

const insertMove = defineInsert(stockMoves);
const deleteMove = defineDelete(stockMoves, stockMoves.itemId, stockMoves.sortKey);

/** Adds or removes a voucher's moves. `updateRunningLevels` must follow for each of its items. */
export function writeStockMoves(batch: Batch, stored: StoredVoucher, direction: Direction): void {
  const { id: voucherId, type, date } = stored.voucher;
  stored.voucher.stockMoves.forEach((move, moveIndex) => {
    const sortKey = createMoveKey(stored.sortKey, moveIndex, type === 'opening');
    const row = { ...move, sortKey, voucherId, date, runningQtyMilli: 0, avgCostMicro: null };
    (direction === 1 ? insertMove : deleteMove)(batch.database, row);

    const change = getItemChange(batch, move.itemId);
    change.qtyMilli += direction * move.qtyMilli;
    change.moveKeys ??= { first: sortKey, last: sortKey };
    if (sortKey < change.moveKeys.first) change.moveKeys.first = sortKey;
    if (sortKey > change.moveKeys.last) change.moveKeys.last = sortKey;
  });
}

const isSameItem = matchColumns(stockMoves.itemId);
const isCosted = isNotNull(stockMoves.costMicro);
const firstKey = sql.placeholder('first');
const lastKey = sql.placeholder('last');

const sumQuantitiesInRange = defineStatement((database) => {
  const previousQty = database
    .select({ qtyMilli: stockMoves.runningQtyMilli })
    .from(stockMoves)
    .where(and(isSameItem, lt(stockMoves.sortKey, firstKey)))
    .orderBy(desc(stockMoves.sortKey))
    .limit(ONE_ROW);
  const sums = database
    .select({
      sortKey: stockMoves.sortKey,
      sumMilli: sql`sum(${stockMoves.qtyMilli}) over (order by ${stockMoves.sortKey})`.as('sumMilli'),
    })
    .from(stockMoves)
    .where(and(isSameItem, between(stockMoves.sortKey, firstKey, lastKey)))
    .as('sums');
  return database
    .update(stockMoves)
    .set({ runningQtyMilli: sql`coalesce(${previousQty}, 0) + ${sums.sumMilli}` })
    .from(sums)
    .where(and(isSameItem, eq(stockMoves.sortKey, sums.sortKey)));
});

const shiftLaterQuantities = defineStatement((database) =>
  database
    .update(stockMoves)
    .set({ runningQtyMilli: sql`${stockMoves.runningQtyMilli} + ${sql.placeholder('qtyMilli')}` })
    .where(and(isSameItem, gt(stockMoves.sortKey, lastKey))),
);

const selectLaterCostedMoves = defineStatement((database) =>
  database
    .select(pick(stockMoves, 'sortKey', 'qtyMilli', 'costMicro', 'runningQtyMilli', 'avgCostMicro'))
    .from(stockMoves)
    .where(and(isSameItem, isCosted, gte(stockMoves.sortKey, firstKey)))
    .orderBy(stockMoves.sortKey),
);

const selectPreviousAverage = defineStatement((database) =>
  database
    .select({ avgCostMicro: stockMoves.avgCostMicro })
    .from(stockMoves)
    .where(and(isSameItem, isCosted, lt(stockMoves.sortKey, firstKey)))
    .orderBy(desc(stockMoves.sortKey))
    .limit(ONE_ROW),
);

const updateAverage = defineStatement((database) =>
  database
    .update(stockMoves)
    .set({ avgCostMicro: bindParameter('avgCostMicro') })
    .where(matchColumns(stockMoves.itemId, stockMoves.sortKey)),
);

function replayAverages(database: Database, itemId: string, first: string): void {
  const moves = selectLaterCostedMoves(database).all({ itemId, first });
  if (moves.length === 0) return;

  let avgCostMicro = selectPreviousAverage(database).get({ itemId, first })?.avgCostMicro ?? 0;
  for (const move of moves) {
    const previousLevel = { qtyMilli: move.runningQtyMilli - move.qtyMilli, avgCostMicro };
    avgCostMicro = applyStockChange(previousLevel, move).avgCostMicro;
    if (avgCostMicro !== move.avgCostMicro)
      updateAverage(database).run({ itemId, sortKey: move.sortKey, avgCostMicro });
  }
}

/**
 * Corrects the running quantity and average from the first changed move onwards. SQLite does the
 * quantities, so a back-dated voucher replays only the item's later purchases in JavaScript.
 */
export function updateRunningLevels(database: Database, itemId: string, change: ItemChange): void {
  const { moveKeys, qtyMilli } = change;
  if (!moveKeys) return;
  sumQuantitiesInRange(database).run({ itemId, ...moveKeys });
  if (qtyMilli !== 0) shiftLaterQuantities(database).run({ itemId, qtyMilli, last: moveKeys.last });
  replayAverages(database, itemId, moveKeys.first);
}
