import { object, string, type InferType } from 'yup';

import {
  amountRule,
  createTransfer,
  noteRule,
  parsePaise,
  positiveAmountRule,
  type VoucherContext,
  type VoucherDraft,
} from '../../../domain';
import { parseTypedPaise } from './paymentFields';

export const TRANSFER_PRESETS = [
  { name: 'deposit', fromAccountId: 'cash', toAccountId: 'bank' },
  { name: 'withdrawal', fromAccountId: 'bank', toAccountId: 'cash' },
  { name: 'upi', fromAccountId: 'upi', toAccountId: 'bank' },
  { name: 'card', fromAccountId: 'card', toAccountId: 'bank' },
] as const;

export const transferSchema = object({
  fromAccountId: string().defined(),
  toAccountId: string()
    .defined()
    .test('distinct', 'vouchers.errors.sameAccount', (id, { parent }) => id !== parent.fromAccountId),
  amount: positiveAmountRule,
  fee: amountRule.test('belowAmount', 'vouchers.errors.feeTooLarge', (text, { parent }) => {
    const feePaise = parseTypedPaise(text);
    return feePaise === 0 || feePaise < parseTypedPaise(parent.amount);
  }),
  date: string().defined(),
  note: noteRule,
});

export type TransferValues = InferType<typeof transferSchema>;

export function toTransfer(context: VoucherContext, values: TransferValues): VoucherDraft {
  return createTransfer(context, {
    ...values,
    amountPaise: parsePaise(values.amount),
    feePaise: parsePaise(values.fee),
  });
}
