import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { ValidationError, type Schema } from 'yup';

import {
  addDays,
  amountRule,
  codeRule,
  formatDecimal,
  SCALE,
  sumAmounts,
  type CalendarDate,
  type Payment,
  type PaymentMethod,
} from '../../../domain';
import { chequeNoRule, parseTypedPaise } from '../../vouchers/services/paymentFields';

/** One method of a split payment, as typed. */
export interface PaymentEntry {
  method: PaymentMethod;
  /** Null while the field is blank. The last such entry takes whatever the others leave. */
  amount: string | null;
  chequeNo: string;
  chequeDate: CalendarDate | null;
  reference: string;
}

export interface PaymentSplit {
  /** The amounts applied to the bill. Change is not part of them. */
  payments: Payment[];
  changePaise: number;
  /** Negative when the methods other than cash exceed the total. */
  remainingPaise: number;
}

export type PaymentEntryErrors = Partial<Record<'amount' | 'chequeNo' | 'reference', string>>;

const TENDER_STEPS_PAISE = [1000, 5000, 10_000, 50_000, 100_000];
const MAX_TENDER_SUGGESTIONS = 3;

export function createPaymentEntry(method: PaymentMethod, today: CalendarDate): PaymentEntry {
  return {
    method,
    amount: null,
    chequeNo: '',
    chequeDate: method === 'cheque' ? today : null,
    reference: '',
  };
}

export function convertPaymentToEntry({ amountPaise, ...details }: Payment): PaymentEntry {
  return { ...details, amount: formatDecimal(amountPaise, SCALE.paise) };
}

/** Invalid text counts as zero here, and `validatePaymentEntry` reports it. */
function getTypedPaise(entry: PaymentEntry): number {
  return parseTypedPaise(entry.amount ?? '');
}

export function splitPayment(entries: readonly PaymentEntry[], totalPaise: number): PaymentSplit {
  const typedPaise = sumBy(entries, getTypedPaise);
  const automaticEntry = findLast(entries, (entry) => entry.amount === null);
  const excessPaise = Math.max(0, typedPaise - totalPaise);
  const cashEntry = entries.find((entry) => entry.method === 'cash');
  const changePaise = cashEntry ? Math.min(excessPaise, getTypedPaise(cashEntry)) : 0;

  function getAppliedPaise(entry: PaymentEntry): number {
    if (entry === automaticEntry) return Math.max(0, totalPaise - typedPaise);
    return getTypedPaise(entry) - (entry === cashEntry ? changePaise : 0);
  }

  const payments = entries
    .map((entry) => ({
      method: entry.method,
      amountPaise: getAppliedPaise(entry),
      chequeNo: entry.chequeNo.trim(),
      chequeDate: entry.chequeDate,
      reference: entry.reference.trim(),
    }))
    .filter((payment) => payment.amountPaise > 0);
  return { payments, changePaise, remainingPaise: totalPaise - sumAmounts(payments) };
}

export function getMethodPaise(split: PaymentSplit, method: PaymentMethod): number {
  return split.payments.find((payment) => payment.method === method)?.amountPaise ?? 0;
}

function findRuleError(rule: Schema, text: string): string | undefined {
  try {
    rule.validateSync(text);
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

/** Returns a translation key for each invalid field of `entry`. */
export function validatePaymentEntry(entry: PaymentEntry, split: PaymentSplit): PaymentEntryErrors {
  const needsChequeNo = entry.method === 'cheque' && getMethodPaise(split, 'cheque') > 0;
  return {
    amount: findRuleError(amountRule, entry.amount ?? ''),
    chequeNo: findRuleError(needsChequeNo ? chequeNoRule : codeRule, entry.chequeNo),
    reference: findRuleError(codeRule, entry.reference),
  };
}

export function findSplitError(split: PaymentSplit, hasParty: boolean): 'overpaid' | 'walkInUnpaid' | null {
  if (split.remainingPaise < 0) return 'overpaid';
  return split.remainingPaise > 0 && !hasParty ? 'walkInUnpaid' : null;
}

/** Returns the round sums that a customer is likely to hand over for `duePaise`. */
export function listTenderSuggestions(duePaise: number): number[] {
  const roundedAmounts = TENDER_STEPS_PAISE.map((stepPaise) => Math.ceil(duePaise / stepPaise) * stepPaise);
  return uniq(roundedAmounts)
    .filter((paise) => paise > duePaise)
    .slice(0, MAX_TENDER_SUGGESTIONS);
}

/** A party without credit days has no due date until the user picks one. */
export function getDefaultDueDate(billDate: CalendarDate, creditDays: number | null): CalendarDate | null {
  return creditDays === null ? null : addDays(billDate, creditDays);
}
