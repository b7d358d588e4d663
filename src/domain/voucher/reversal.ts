import { createDraft } from './draft';
import { derivePostings, reversePostings } from './posting';
import { reverseStockMoves } from './stockMoves';
import type { VoucherContext, VoucherDraft } from './types';

export function isBill(voucher: Pick<VoucherDraft, 'type'>): boolean {
  return voucher.type === 'sale' || voucher.type === 'purchase';
}

export function canKeepPaymentsAsAdvance(original: VoucherDraft): boolean {
  return isBill(original) && original.party !== null && original.payments.length > 0;
}

/** Creates the voucher that cancels `original`. It takes the original's date. */
export function createReversal(
  context: VoucherContext,
  original: VoucherDraft,
  options: { reason: string; keepsPaymentsAsAdvance: boolean },
): VoucherDraft {
  const keepsPaymentsAsAdvance = options.keepsPaymentsAsAdvance && canKeepPaymentsAsAdvance(original);
  const cancelledPostings = keepsPaymentsAsAdvance
    ? derivePostings({ ...original, payments: [] })
    : original.postings;
  return createDraft({ ...context, date: original.date }, 'reversal', {
    party: original.party,
    totals: original.totals,
    note: options.reason,
    originalVoucherId: original.id,
    keepsPaymentsAsAdvance,
    postings: reversePostings(cancelledPostings),
    stockMoves: reverseStockMoves(original.stockMoves),
  });
}
