import { eq, gt, max } from 'drizzle-orm';

import { getDisplayNumber, isPosted, type Voucher } from '../../domain';
import { voucherDocuments, vouchers } from '../schema';
import { voucherSearch } from '../schema/search';
import { createVoucherKey, MAX_POSTED_POSITION } from '../sortKeys';
import { bindParameter, defineStatement, matchColumns } from '../statements';
import type { Database, WriteSteps } from '../types';
import { createBatch, getItemChange, type Batch, type Direction } from './batch';
import { flushBatch, type WriteResult } from './flush';
import { recomputeItemPage } from './items';
import { deleteOpenItems, insertOpenItems } from './openItems';
import { mergeSegments } from './searchSegments';
import { writeStockMoves } from './stockMoves';
import { addAccountTotals, addVoucherTotals, raiseSeriesCounter } from './totals';
import {
  deleteVoucherRows,
  insertVoucherRows,
  isRedacted,
  sumPostingsByAccount,
  type VoucherRow,
} from './voucherRows';

/** Billing does not search vouchers, so its index merges less often than that of items. */
const MIN_MERGE_SEGMENT_COUNT = 8;
const BASE_MERGE_PAGE_COUNT = 4;

const selectVoucherRow = defineStatement((database) =>
  database
    .select({
      key: vouchers.key,
      position: vouchers.position,
      sortKey: vouchers.sortKey,
      isCancelled: vouchers.isCancelled,
      voucher: voucherDocuments.voucher,
    })
    .from(vouchers)
    .innerJoin(voucherDocuments, eq(voucherDocuments.key, vouchers.key))
    .where(matchColumns(vouchers.id)),
);

const selectDependentTypes = defineStatement((database) =>
  database.select({ type: vouchers.type }).from(vouchers).where(matchColumns(vouchers.originalVoucherId)),
);

const defineMaximum = (column: typeof vouchers.key | typeof vouchers.position) =>
  defineStatement((database) => database.select({ value: max(column) }).from(vouchers));
const selectLastKey = defineMaximum(vouchers.key);
const selectLastPosition = defineMaximum(vouchers.position);

const updateCancelled = defineStatement((database) =>
  database
    .update(vouchers)
    .set({ isCancelled: bindParameter('isCancelled') })
    .where(matchColumns(vouchers.key)),
);

function hasReversal(database: Database, originalVoucherId: string): boolean {
  return selectDependentTypes(database)
    .all({ originalVoucherId })
    .some(({ type }) => type === 'reversal');
}

function getNextPendingPosition(database: Database): number {
  return Math.max(selectLastPosition(database).get()?.value ?? 0, MAX_POSTED_POSITION) + 1;
}

/** Adds or removes the effects that leave out both a cancelled voucher and its reversal. */
function* writeTradeEffects(batch: Batch, row: VoucherRow, direction: Direction): WriteSteps {
  const { voucher } = row;
  if (voucher.type === 'reversal') return;
  yield* writeStockMoves(batch, row, direction);
  if (!isRedacted(voucher)) addVoucherTotals(batch, voucher, direction);
  if (voucher.type !== 'sale') return;
  for (const { itemId } of voucher.lines) {
    if (itemId !== null) getItemChange(batch, itemId).saleCount += direction;
  }
}

function* updateCancellation(batch: Batch, id: string): WriteSteps {
  const row = selectVoucherRow(batch.database).get({ id });
  const isCancelled = hasReversal(batch.database, id);
  if (!row || row.isCancelled === isCancelled) return;
  updateCancelled(batch.database).run({ key: row.key, isCancelled: Number(isCancelled) });
  yield* writeTradeEffects(batch, row, isCancelled ? -1 : 1);
}

function* writeVoucher(batch: Batch, row: VoucherRow, direction: Direction): WriteSteps {
  const { voucher } = row;
  const partyPostings = sumPostingsByAccount(voucher).filter((posting) => posting.partyType !== null);
  if (direction === 1) {
    yield* insertVoucherRows(batch.database, row);
    insertOpenItems(batch, row, partyPostings);
  } else {
    deleteVoucherRows(batch.database, row);
    deleteOpenItems(batch, row, partyPostings);
  }
  addAccountTotals(batch, voucher, direction);
  if (!row.isCancelled) yield* writeTradeEffects(batch, row, direction);
  if (voucher.type === 'reversal' && voucher.originalVoucherId !== null) {
    yield* updateCancellation(batch, voucher.originalVoucherId);
  }
}

function* applyVoucher(batch: Batch, voucher: Voucher): WriteSteps {
  const { database } = batch;
  const storedRow = selectVoucherRow(database).get({ id: voucher.id });
  if (storedRow) {
    if (isPosted(storedRow.voucher) || !isPosted(voucher)) return;
    yield* writeVoucher(batch, storedRow, -1);
  }

  const position = voucher.sequence ?? getNextPendingPosition(database);
  const row = {
    voucher,
    position,
    key: storedRow?.key ?? (selectLastKey(database).get()?.value ?? 0) + 1,
    sortKey: createVoucherKey(voucher.date, position),
    isCancelled: hasReversal(database, voucher.id),
  };
  yield* writeVoucher(batch, row, 1);
  raiseSeriesCounter(database, getDisplayNumber(voucher), isPosted(voucher));
  yield;
}

/**
 * Stores `incomingVouchers` and updates every derived figure. Posted vouchers can come in any order,
 * and pending ones come in outbox order. A posted copy replaces a pending one, and any other repeated
 * id is ignored. With `defersItemFigures`, the stock and sale counts of items are out of date until
 * `recomputeItemFigures` has covered every item. Call it inside a transaction.
 */
export function* applyVouchers(
  database: Database,
  incomingVouchers: readonly Voucher[],
  options?: { defersItemFigures: boolean },
): WriteSteps<WriteResult> {
  const batch = createBatch(database, options);
  for (const voucher of incomingVouchers) yield* applyVoucher(batch, voucher);
  if (incomingVouchers.length > 0) {
    const pageCount = BASE_MERGE_PAGE_COUNT + incomingVouchers.length;
    mergeSegments(database, voucherSearch, { pageCount, minSegmentCount: MIN_MERGE_SEGMENT_COUNT });
  }
  return yield* flushBatch(batch);
}

/**
 * Computes the figures of the `limit` items that follow `afterKey`, which starts at 0. Returns the next
 * `afterKey`, or null after the last item. Call it inside a transaction.
 */
export function* recomputeItemFigures(
  database: Database,
  afterKey: number,
  limit: number,
): WriteSteps<number | null> {
  const batch = createBatch(database);
  const lastKey = yield* recomputeItemPage(batch, afterKey, limit);
  yield* flushBatch(batch);
  return lastKey;
}

/** Undoes the pending vouchers among `ids`. Call it inside a transaction. */
export function* removePendingVouchers(database: Database, ids: readonly string[]): WriteSteps<WriteResult> {
  const batch = createBatch(database);
  for (const id of ids) {
    const row = selectVoucherRow(database).get({ id });
    if (row && !isPosted(row.voucher)) yield* writeVoucher(batch, row, -1);
  }
  return yield* flushBatch(batch);
}

export function listPendingVoucherIds(database: Database): string[] {
  return database
    .select({ id: vouchers.id })
    .from(vouchers)
    .where(gt(vouchers.position, MAX_POSTED_POSITION))
    .orderBy(vouchers.position)
    .values()
    .flat() as string[];
}
