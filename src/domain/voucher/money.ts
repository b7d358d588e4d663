import sumBy from 'lodash/sumBy';

import { createDraft, createPlainTotals } from './draft';
import { createPostings, sumAmounts } from './posting';
import type {
  Allocation,
  Deduction,
  PartySnapshot,
  Payment,
  Posting,
  VoucherContext,
  VoucherDraft,
  VoucherType,
} from './types';

/** The types whose payments the business receives. */
export const MONEY_IN_TYPES: readonly VoucherType[] = ['sale', 'receipt', 'debitNote'];
export const MONEY_OUT_TYPES: readonly VoucherType[] = ['purchase', 'payment', 'creditNote'];

export interface MoneyVoucherInput {
  /** Exactly one of `party` and `accountId` is set. */
  party?: PartySnapshot | null;
  accountId?: string | null;
  payments: Payment[];
  deductions?: Deduction[];
  allocations?: Allocation[];
  /** For a bounced cheque, the voucher that recorded the cheque. */
  originalVoucherId?: string | null;
  note?: string;
}

/** Creates a receipt (money in) or a payment (money out). Its total includes the deductions. */
export function createMoneyVoucher(
  context: VoucherContext,
  type: 'receipt' | 'payment',
  input: MoneyVoucherInput,
): VoucherDraft {
  const { party, accountId, payments, deductions = [], allocations, originalVoucherId, note } = input;
  const totals = createPlainTotals(sumAmounts(payments) + sumAmounts(deductions));
  return createDraft(context, type, {
    party,
    accountId,
    payments,
    deductions,
    allocations,
    originalVoucherId,
    note,
    totals,
  });
}

export function createJournal(
  context: VoucherContext,
  input: { postings: Posting[]; note: string },
): VoucherDraft {
  const totals = createPlainTotals(sumBy(input.postings, (posting) => posting.debitPaise));
  return createDraft(context, 'journal', { postings: input.postings, note: input.note, totals });
}

export interface TransferInput {
  fromAccountId: string;
  toAccountId: string;
  /** The amount that leaves `fromAccountId`, including `feePaise`. */
  amountPaise: number;
  feePaise: number;
  note: string;
}

/** Creates the journal for "Move money". */
export function createTransfer(context: VoucherContext, input: TransferInput): VoucherDraft {
  const postings = [
    ...createPostings({ id: input.toAccountId }, input.amountPaise - input.feePaise),
    ...createPostings({ id: 'bankCharges' }, input.feePaise),
    ...createPostings({ id: input.fromAccountId }, -input.amountPaise),
  ];
  return createJournal(context, { postings, note: input.note });
}

/** Creates an opening balance against Capital. A positive `signedPaise` is a debit balance. */
export function createOpeningBalance(
  context: VoucherContext,
  target: { party: PartySnapshot } | { accountId: string },
  signedPaise: number,
): VoucherDraft {
  const postingTarget = 'party' in target ? target.party : { id: target.accountId };
  return createDraft(context, 'opening', {
    ...target,
    totals: createPlainTotals(Math.abs(signedPaise)),
    postings: [
      ...createPostings(postingTarget, signedPaise),
      ...createPostings({ id: 'capital' }, -signedPaise),
    ],
  });
}
