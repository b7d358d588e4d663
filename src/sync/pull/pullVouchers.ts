import { applyVouchers, recomputeItemFigures } from '../../database';
import type { Database } from '../../database/types';
import type { PostedVoucher } from '../../domain';
import { splitIntoTransactions } from '../batches';
import type { BooksContext } from '../context';
import { yieldToEventLoop } from '../../services/scheduler';
import { removeSupersededRejections } from '../save/rejectedChanges';
import { readProgress, writeProgress } from './progress';

export const VOUCHERS_PER_PAGE = 100;
const ITEMS_PER_TRANSACTION = 50;

/** Returns the sequence through which the replica has every voucher. A push result never advances it. */
export function getPulledSequence(database: Database): number {
  return readProgress(database, 'voucherSequence') ?? 0;
}

async function storeVouchers(context: BooksContext, vouchers: PostedVoucher[]) {
  const { replica, publisher } = context;
  await removeSupersededRejections(
    context,
    vouchers.map((voucher) => voucher.id),
  );
  // A first sync computes each item once at its end, instead of after each of the item's vouchers.
  const defersItemFigures = publisher.store.getState().status.historyProgress !== null;
  const { lowStockItemIds: itemIds } = await replica.runTransaction((writer) => {
    writeProgress(writer, 'voucherSequence', Math.max(...vouchers.map((voucher) => voucher.sequence)));
    return applyVouchers(writer, vouchers, { defersItemFigures });
  });
  if (itemIds.length > 0) publisher.emitEvent({ type: 'lowStock', itemIds });
}

/** Pulls and stores the next page of vouchers. Returns its voucher count. */
export async function pullVoucherPage(context: BooksContext): Promise<number> {
  const { database, replica, transport, scheduler } = context;
  const page = await transport.getVouchers(getPulledSequence(database), VOUCHERS_PER_PAGE);
  const batches = [...splitIntoTransactions(page, (voucher) => voucher)];
  for (const [index, vouchers] of batches.entries()) {
    if (index > 0) await yieldToEventLoop(scheduler);
    await replica.runExclusive(() => storeVouchers(context, vouchers));
  }
  return page.length;
}

/** Computes a page of the figures that a first sync deferred. Returns the next `afterKey`, or null. */
export async function recomputeNextItems(context: BooksContext, afterKey: number): Promise<number | null> {
  const { replica, scheduler } = context;
  await yieldToEventLoop(scheduler);
  return replica.runExclusive(() =>
    replica.runTransaction((writer) => recomputeItemFigures(writer, afterKey, ITEMS_PER_TRANSACTION)),
  );
}
