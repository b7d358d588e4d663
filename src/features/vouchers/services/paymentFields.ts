import { mixed, string } from 'yup';

import {
  codeRule,
  createPayment,
  parseDecimal,
  REQUIRED_MESSAGE,
  SCALE,
  type CalendarDate,
  type Payment,
  type PaymentMethod,
} from '../../../domain';

export interface PaymentValues {
  method: PaymentMethod;
  chequeNo: string;
  chequeDate: CalendarDate;
  reference: string;
}

export const chequeNoRule = codeRule.required(REQUIRED_MESSAGE);

/** The rules of the payment method fields, shared by receipts, payments and refunds. */
export const paymentRules = {
  method: mixed<PaymentMethod>().defined(),
  chequeNo: string()
    .defined()
    .when('method', { is: 'cheque', then: () => chequeNoRule }),
  chequeDate: string().defined(),
  reference: string()
    .defined()
    .when('method', { is: hasReference, then: () => codeRule }),
};

export function createPaymentValues(today: CalendarDate, method: PaymentMethod = 'cash'): PaymentValues {
  return { method, chequeNo: '', chequeDate: today, reference: '' };
}

export function hasReference(method: PaymentMethod): boolean {
  return method !== 'cash' && method !== 'cheque';
}

/** Leaves out the details that were typed for another method. */
export function toPayment(
  { method, chequeNo, chequeDate, reference }: PaymentValues,
  amountPaise: number,
): Payment {
  return {
    ...createPayment(method, amountPaise),
    ...(method === 'cheque' && { chequeNo, chequeDate }),
    ...(hasReference(method) && { reference }),
  };
}

/** For live totals: text that is not yet a valid amount counts as zero. */
export function parseTypedPaise(text: string): number {
  return Math.max(0, parseDecimal(text, SCALE.paise) ?? 0);
}
