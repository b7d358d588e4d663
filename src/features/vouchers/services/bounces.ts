import { mixed, number, object, string, type InferType } from 'yup';

import { noteRule, type Party, type VoucherDraft } from '../../../domain';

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
