import { isPosted, type FinalizeResult } from '../../../src/domain';
import { isId } from '../../../src/domain/shape';
import { admitVoucher, type Admission } from './admission';
import { areOpeningStocksIndexed, indexOpeningStocks, toOpeningStock } from './openingStocks';
import type { BusinessTransaction, VoucherStore } from './store';
import { createPostedResult, createRefusal, VoucherBatch } from './voucherBatch';

export interface FinalizeRequest {
  businessId: string;
  userId: string;
  /** Unchecked apart from `id`. */
  vouchers: readonly { id: string }[];
  now: number;
}

/** Returns null, and writes nothing, when the vouchers cannot be checked before `indexOpeningStocks` has run. */
async function finalizeInTransaction(
  transaction: BusinessTransaction,
  { userId, vouchers, now }: FinalizeRequest,
): Promise<FinalizeResult[] | null> {
  const members = await transaction.getAll('members', [userId]);
  const member = members.get(userId);
  const business = member && (await transaction.getBusiness());
  if (!business) return vouchers.map(({ id }) => createRefusal(id, 'notMember'));

  const ids = vouchers.map(({ id }) => id).filter(isId);
  const [revocations, postedVouchers, heldVouchers, discardedVouchers] = await Promise.all([
    transaction.getAll('revocations', [userId]),
    transaction.getAll('vouchers', ids),
    transaction.getAll('rejectedVouchers', ids),
    transaction.getAll('discardedVouchers', ids),
  ]);
  const sender = { userId, member, revocation: revocations.get(userId) };
  const admissions = vouchers.map((voucher) => ({ id: voucher.id, ...admitVoucher(voucher, sender, now) }));
  const newVouchers = admissions.flatMap((admission) =>
    admission.action === 'post' && !postedVouchers.has(admission.id) ? admission.voucher : [],
  );
  const hasOpeningStock = newVouchers.some((voucher) => toOpeningStock(voucher) !== null);
  if (hasOpeningStock && !(await areOpeningStocksIndexed(transaction))) return null;
  const batch = await VoucherBatch.load(transaction, business, newVouchers);

  function finalizeVoucher(id: string, admission: Admission): FinalizeResult {
    const storedVoucher = postedVouchers.get(id) ?? heldVouchers.get(id)?.voucher;
    if (storedVoucher && storedVoucher.createdBy !== userId) return createRefusal(id, 'malformed');
    // A resend gets its number whatever has happened to the sender's role since.
    if (storedVoucher && isPosted(storedVoucher)) return createPostedResult(storedVoucher);
    if (discardedVouchers.has(id)) return createRefusal(id, 'discardedByOwner');
    if (admission.action === 'refuse') return createRefusal(id, admission.code);

    const { voucher } = admission;
    if (admission.action === 'holdForOwner') {
      if (!storedVoucher) transaction.set('rejectedVouchers', id, { voucher, receivedAt: now });
      return { id, status: 'awaitingOwner' };
    }

    const conflict = batch.findConflict(voucher);
    if (conflict) return createRefusal(id, conflict);
    const postedVoucher = batch.post(voucher, now);
    postedVouchers.set(id, postedVoucher);
    if (storedVoucher) transaction.delete('rejectedVouchers', id);
    return createPostedResult(postedVoucher);
  }

  const results = admissions.map((admission) => finalizeVoucher(admission.id, admission));
  if (newVouchers.length > 0) batch.saveCounters();
  return results;
}

/** Checks, numbers and posts `request.vouchers` in one transaction. Returns their results in order. */
export async function finalizeVouchers(
  store: VoucherStore,
  request: FinalizeRequest,
): Promise<FinalizeResult[]> {
  if (request.vouchers.length === 0) return [];
  const results = await store.runTransaction(request.businessId, (transaction) =>
    finalizeInTransaction(transaction, request),
  );
  if (results) return results;
  await indexOpeningStocks(store, request.businessId);
  return finalizeVouchers(store, request);
}
