import { applyVouchers, recomputeItemFigures } from '../../database';
import type { Database } from '../../database/types';
import type { PostedVoucher } from '../../domain';
import { splitIntoTransactions } from '../batches';
import type { BooksContext } from '../context';
import { yieldToEventLoop } from '../runtime/scheduler';
import { removeSupersededRejections } from '../save/rejectedChanges';
import { readProgress, writeProgress } from './progress';

export const VOUCHERS_PER_PAGE = 100;
const ROWS_PER_TRANSACTION = 150;
const ITEMS_PER_TRANSACTION = 50;

/** Returns the sequence through which the replica has every voucher. A push result never advances it. */
export function getPulledSequence(database: Database): number {
  return readProgress(database, 'voucherSequence') ?? 0;
}

async function storeVouchers(context: BooksContext, vouchers: PostedVoucher[]) {
  const { database, publisher } = context;
  await removeSupersededRejections(
    context,
    vouchers.map((voucher) => voucher.id),
  );
  // A first sync computes each item once at its end, instead of after each of the item's vouchers.
  const defersItemFigures = publisher.store.getState().status.historyProgress !== null;
  const { lowStockItemIds: itemIds } = database.transaction(() => {
    writeProgress(database, 'voucherSequence', Math.max(...vouchers.map((voucher) => voucher.sequence)));
    return applyVouchers(database, vouchers, { defersItemFigures });
  });
  if (itemIds.length > 0) publisher.emitEvent({ type: 'lowStock', itemIds });
}

/** Pulls and stores the next page of vouchers. Returns its voucher count. */
export async function pullVoucherPage(context: BooksContext): Promise<number> {
  const { database, replica, transport, scheduler } = context;
  const page = await transport.getVouchers(getPulledSequence(database), VOUCHERS_PER_PAGE);
  const batches = [...splitIntoTransactions(page, (voucher) => voucher, ROWS_PER_TRANSACTION)];
  for (const [index, vouchers] of batches.entries()) {
    if (index > 0) await yieldToEventLoop(scheduler);
    await replica.runExclusive(() => storeVouchers(context, vouchers));
  }
  return page.length;
}

/** Computes a page of the figures that a first sync deferred. Returns the next `afterKey`, or null. */
export async function recomputeNextItems(context: BooksContext, afterKey: number): Promise<number | null> {
  const { database, replica, scheduler } = context;
  await yieldToEventLoop(scheduler);
  return replica.runExclusive(() =>
    database.transaction(() => recomputeItemFigures(database, afterKey, ITEMS_PER_TRANSACTION)),
  );
}
