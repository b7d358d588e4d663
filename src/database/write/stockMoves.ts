import { and, desc, gte, sql } from 'drizzle-orm';
import pick from 'lodash/pick';

import { applyStockChange, type StockLevel } from '../../domain';
import { costedMoves, stockMoves } from '../schema';
import { createMoveKey } from '../sortKeys';
import {
  bindParameter,
  defineDelete,
  defineInsert,
  defineStatement,
  matchColumns,
  ONE_ROW,
} from '../statements';
import { getStockLevel } from '../stockLevels';
import type { Database, WriteSteps } from '../types';
import { getItemChange, type Batch, type Direction, type ItemChange, type StoredVoucher } from './batch';

const insertMove = defineInsert(stockMoves);
const deleteMove = defineDelete(stockMoves, stockMoves.itemId, stockMoves.sortKey);
const insertCostedMove = defineInsert(costedMoves);
const deleteCostedMove = defineDelete(costedMoves, costedMoves.itemId, costedMoves.sortKey);

/** Adds or removes a voucher's moves. `updateCostedMoves` must follow for each of its items. */
export function* writeStockMoves(batch: Batch, stored: StoredVoucher, direction: Direction): WriteSteps {
  const { id: voucherId, type, date } = stored.voucher;
  const writeMove = direction === 1 ? insertMove : deleteMove;
  const writeCostedMove = direction === 1 ? insertCostedMove : deleteCostedMove;
  for (const [moveIndex, { itemId, qtyMilli, costMicro }] of stored.voucher.stockMoves.entries()) {
    const sortKey = createMoveKey(stored.sortKey, moveIndex, type === 'opening');
    writeMove(batch.database, { itemId, sortKey, voucherId, date, qtyMilli, costMicro });
    if (costMicro !== null) {
      const row = { itemId, sortKey, qtyMilli, costMicro, runningQtyMilli: 0, avgCostMicro: 0 };
      writeCostedMove(batch.database, row);
    }

    const change = getItemChange(batch, itemId);
    change.qtyMilli += direction * qtyMilli;
    change.moveKeys ??= { first: sortKey, last: sortKey };
    if (sortKey < change.moveKeys.first) change.moveKeys.first = sortKey;
    if (sortKey > change.moveKeys.last) change.moveKeys.last = sortKey;
    yield;
  }
}

const selectLastCostedMove = defineStatement((database) =>
  database
    .select(pick(costedMoves, 'sortKey', 'avgCostMicro'))
    .from(costedMoves)
    .where(matchColumns(costedMoves.itemId))
    .orderBy(desc(costedMoves.sortKey))
    .limit(ONE_ROW),
);

type ReplayedMove = [sortKey: string, qtyMilli: number, costMicro: number, runningQtyMilli: number];

const selectLaterCostedMoves = defineStatement((database) =>
  database
    .select(pick(costedMoves, 'sortKey', 'qtyMilli', 'costMicro', 'runningQtyMilli'))
    .from(costedMoves)
    .where(and(matchColumns(costedMoves.itemId), gte(costedMoves.sortKey, sql.placeholder('first'))))
    .orderBy(costedMoves.sortKey),
);

const updateLevel = defineStatement((database) =>
  database
    .update(costedMoves)
    .set({ runningQtyMilli: bindParameter('qtyMilli'), avgCostMicro: bindParameter('avgCostMicro') })
    .where(matchColumns(costedMoves.itemId, costedMoves.sortKey)),
);

/** Corrects the levels of the costed moves from the first changed move onwards. Returns the last average. */
export function* updateCostedMoves(
  database: Database,
  itemId: string,
  change: ItemChange,
): WriteSteps<number> {
  const { moveKeys } = change;
  const lastMove = selectLastCostedMove(database).get({ itemId });
  if (!lastMove || !moveKeys || lastMove.sortKey < moveKeys.first) return lastMove?.avgCostMicro ?? 0;

  // A back-dated voucher can read thousands of rows, and mapping them to objects would double its time.
  const moves = selectLaterCostedMoves(database).values({ itemId, first: moveKeys.first }) as ReplayedMove[];
  let avgCostMicro = 0;
  for (const [index, [sortKey, qtyMilli, costMicro, runningQtyMilli]] of moves.entries()) {
    // After the last changed move, every stored quantity is out by the same amount.
    const previousLevel: StockLevel =
      index > 0 && sortKey > moveKeys.last
        ? { qtyMilli: runningQtyMilli + change.qtyMilli - qtyMilli, avgCostMicro }
        : getStockLevel(database, itemId, sortKey);
    const level = applyStockChange(previousLevel, { qtyMilli, costMicro });
    avgCostMicro = level.avgCostMicro;
    updateLevel(database).run({ itemId, sortKey, qtyMilli: level.qtyMilli, avgCostMicro });
    yield;
  }
  return avgCostMicro;
}
