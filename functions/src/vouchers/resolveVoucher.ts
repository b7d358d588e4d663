import { isPosted, type FinalizeResult } from '../../../src/domain';
import type { VoucherStore } from './store';
import { createPostedResult, createRefusal, VoucherBatch } from './voucherBatch';

export interface ResolveRequest {
  businessId: string;
  voucherId: string;
  action: 'post' | 'discard';
  now: number;
}

/**
 * Applies the owner's decision on a voucher in `rejectedVouchers`. Returns null when it is discarded,
 * now or earlier. A refused voucher stays in `rejectedVouchers`.
 */
export function resolveVoucher(
  store: VoucherStore,
  { businessId, voucherId, action, now }: ResolveRequest,
): Promise<FinalizeResult | null> {
  return store.runTransaction(businessId, async (transaction) => {
    const [business, postedVouchers, heldVouchers] = await Promise.all([
      transaction.getBusiness(),
      transaction.getAll('vouchers', [voucherId]),
      transaction.getAll('rejectedVouchers', [voucherId]),
    ]);
    const voucher = postedVouchers.get(voucherId) ?? heldVouchers.get(voucherId)?.voucher;
    if (!business || !voucher) return null;
    if (isPosted(voucher)) return createPostedResult(voucher);
    if (action === 'discard') {
      transaction.delete('rejectedVouchers', voucherId);
      transaction.set('discardedVouchers', voucherId, { discardedAt: now });
      return null;
    }

    const batch = await VoucherBatch.load(transaction, business, [voucher]);
    const conflict = batch.findConflict(voucher);
    if (conflict) return createRefusal(voucherId, conflict);
    const postedVoucher = batch.post(voucher, now);
    batch.saveCounters();
    transaction.delete('rejectedVouchers', voucherId);
    return createPostedResult(postedVoucher);
  });
}
