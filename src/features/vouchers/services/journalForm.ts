import { array, mixed, object, string, type InferType } from 'yup';

import {
  amountRule,
  calculateImbalance,
  createPostings,
  formatDecimal,
  formatRupees,
  noteRule,
  positiveAmountRule,
  SCALE,
  type Posting,
  type PostingTarget,
} from '../../../domain';
import { i18n } from '../../../i18n';
import type { Side } from '../../accounts/services/balances';
import { parseTypedPaise } from './paymentFields';

/** An account or a party, with the name that the form shows. */
export type JournalTarget = PostingTarget & { name: string };

// A line with neither a target nor an amount is valid, and is left out of the voucher.
const lineSchema = object({
  target: mixed<JournalTarget>()
    .nullable()
    .defined()
    .test(
      'required',
      'vouchers.errors.chooseLedger',
      (target, { parent }) => target !== null || parent.amount === '',
    ),
  side: mixed<Side>().defined(),
  amount: amountRule.when('target', { is: null, otherwise: () => positiveAmountRule }),
});

export const journalSchema = object({
  lines: array(lineSchema).defined(),
  date: string().defined(),
  note: noteRule,
});

export type JournalValues = InferType<typeof journalSchema>;
export type JournalLine = JournalValues['lines'][number];

export function createBlankLine(side: Side): JournalLine {
  return { target: null, side, amount: '' };
}

/** Lines without an amount give no posting. A line without a target yet posts to the id ''. */
export function toPostings(lines: readonly JournalLine[]): Posting[] {
  return lines.flatMap(({ target, side, amount }) =>
    createPostings(target ?? { id: '' }, parseTypedPaise(amount) * (side === 'debit' ? 1 : -1)),
  );
}

/** Returns a new line whose side and amount would balance `lines`. */
export function createBalancingLine(lines: readonly JournalLine[]): JournalLine {
  const imbalancePaise = calculateImbalance(toPostings(lines));
  if (imbalancePaise === 0) return createBlankLine('debit');
  return {
    ...createBlankLine(imbalancePaise > 0 ? 'credit' : 'debit'),
    amount: formatDecimal(Math.abs(imbalancePaise), SCALE.paise),
  };
}

/** Returns the translated reason why `postings` cannot be saved, or ''. */
export function findJournalError(postings: readonly Posting[]): string {
  if (postings.length < 2) return i18n.t('voucherErrors.tooFewJournalLines');
  const differencePaise = Math.abs(calculateImbalance(postings));
  return differencePaise === 0
    ? ''
    : i18n.t('vouchers.journal.imbalance', { amount: formatRupees(differencePaise) });
}
