import { isBounce } from '../dues';
import { createMoneyVoucher, MONEY_IN_TYPES } from './money';
import type { PartySnapshot, Payment, VoucherContext, VoucherDraft } from './types';

/** Returns the cheques of `voucher` that none of `bounces` has reversed. */
export function listUnbouncedCheques(voucher: VoucherDraft, bounces: readonly VoucherDraft[]): Payment[] {
  const cheques = isBounce(voucher) ? [] : voucher.payments.filter((payment) => payment.method === 'cheque');
  for (const bounced of bounces.flatMap((bounce) => bounce.payments)) {
    const index = cheques.findIndex(
      (cheque) => cheque.chequeNo === bounced.chequeNo && cheque.amountPaise === bounced.amountPaise,
    );
    if (index >= 0) cheques.splice(index, 1);
  }
  return cheques;
}

/** A cheque that the business received bounces as a payment, and one that it wrote as a receipt. */
export function createBounce(
  context: VoucherContext,
  original: VoucherDraft,
  input: { cheque: Payment; party: PartySnapshot | null; note: string },
): VoucherDraft {
  const wasReceived = MONEY_IN_TYPES.includes(original.type);
  return createMoneyVoucher(context, wasReceived ? 'payment' : 'receipt', {
    party: original.party ?? input.party,
    accountId: original.accountId,
    payments: [input.cheque],
    originalVoucherId: original.id,
    note: input.note,
  });
}
