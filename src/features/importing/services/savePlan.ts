import { hasOpeningBalance } from '../../../database/queries/importMatches';
import {
  createOpeningBalance,
  createOpeningStock,
  LIMITS,
  linkOpening,
  type VoucherDraft,
} from '../../../domain';
import { splitBySize } from '../../../sync/batches';
import { systemScheduler, yieldToEventLoop } from '../../../services/scheduler';
import type { Books } from '../../../sync/types';
import { assertNotCancelled, type TaskOptions } from '../../tasks/runTask';
import { createOpeningStockFilter } from './openingStock';
import { countRowsToSave } from './plan';
import { calculateOpeningValue } from './rows/itemPlanner';
import type { ImportPlan, PlannedRow, RowChange } from './types';

/** Sized so that validating one save blocks the thread for about 20 ms. Each opening balance is a voucher. */
const BATCH_SIZES = { items: 100, parties: 20 };

function* iterateChanges(rows: PlannedRow[]): Generator<RowChange> {
  for (const { status, change } of rows) {
    if (change && status !== 'unchanged') yield change;
  }
}

/** The opening stock of a batch is one voucher, so its value must stay within a voucher's limit. */
function createBatches({ kind, rows }: ImportPlan): Iterable<RowChange[]> {
  const getStockPaise = ({ opening }: RowChange) =>
    opening && 'stock' in opening ? calculateOpeningValue(opening.stock) : 0;
  return splitBySize(iterateChanges(rows), getStockPaise, LIMITS.maxAmountPaise, BATCH_SIZES[kind]);
}

/** Checks the books again, because an earlier attempt or another device may have posted since the plan. */
function createOpeningVouchers(
  books: Books,
  batch: RowChange[],
  acceptsOpeningStock: (itemId: string) => boolean,
): VoucherDraft[] {
  const vouchers: VoucherDraft[] = [];
  const stockEntries = [];
  for (const { opening } of batch) {
    if (!opening) continue;
    if ('stock' in opening) {
      if (acceptsOpeningStock(opening.stock.item.id)) stockEntries.push(opening.stock);
    } else if (!hasOpeningBalance(books.database, opening.party.id)) {
      vouchers.push(
        linkOpening(
          createOpeningBalance(books.createVoucherContext(), { party: opening.party }, opening.signedPaise),
        ),
      );
    }
  }
  if (stockEntries.length > 0)
    vouchers.push(linkOpening(createOpeningStock(books.createVoucherContext(), stockEntries)));
  return vouchers;
}

/**
 * Saves the new and updated rows. A record and its opening figure are saved together or not at all,
 * so after an interruption the same plan or file can be imported again.
 */
export async function savePlan(
  books: Books,
  plan: ImportPlan,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  if (plan.isWaitingForHistory) {
    throw new Error('plan.isWaitingForHistory is true: plan again once status.historyProgress is null');
  }
  const totalCount = countRowsToSave(plan);
  const acceptsOpeningStock = createOpeningStockFilter(books);
  let doneCount = 0;
  for (const batch of createBatches(plan)) {
    assertNotCancelled(signal);
    await books.saveRecords(
      batch.flatMap((change) => change.records),
      createOpeningVouchers(books, batch, acceptsOpeningStock),
    );
    doneCount += batch.length;
    onProgress?.({ doneCount, totalCount });
    await yieldToEventLoop(systemScheduler);
  }
}
