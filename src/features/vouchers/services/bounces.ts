import { mixed, number, object, string, type InferType } from 'yup';

import {
  createMoneyVoucher,
  isBounce,
  noteRule,
  type Party,
  type Payment,
  type VoucherContext,
  type VoucherDraft,
} from '../../../domain';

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

/** A walk-in's cheque has nobody to owe it until the user names a party. */
export function needsBounceParty(original: VoucherDraft): boolean {
  return original.party === null && original.accountId === null;
}

export function createBounceSchema(original: VoucherDraft) {
  return object({
    chequeIndex: number().defined(),
    party: mixed<Party>()
      .nullable()
      .defined()
      .test(
        'required',
        'vouchers.errors.chooseParty',
        (party) => party !== null || !needsBounceParty(original),
      ),
    date: string()
      .defined()
      .test('order', 'vouchers.errors.beforeOriginal', (date) => date >= original.date),
    note: noteRule,
  });
}

export type BounceValues = InferType<ReturnType<typeof createBounceSchema>>;

/** A cheque that the business received bounces as a payment, and one that it wrote as a receipt. */
export function createBounce(
  context: VoucherContext,
  original: VoucherDraft,
  input: { cheque: Payment; party: Party | null; note: string },
): VoucherDraft {
  const wasReceived = ['sale', 'receipt', 'debitNote'].includes(original.type);
  return createMoneyVoucher(context, wasReceived ? 'payment' : 'receipt', {
    party: original.party ?? input.party,
    accountId: original.accountId,
    payments: [input.cheque],
    originalVoucherId: original.id,
    note: input.note,
  });
}
