import { array, boolean, number, object, string, type InferType } from 'yup';

import type { VoucherDetail } from '../../../database';
import {
  createReturnNote,
  getReturnableQtys,
  noteRule,
  parseDecimal,
  priceReturn,
  qtyRule,
  SCALE,
  type CalendarDate,
  type PaymentMethod,
  type VoucherContext,
  type VoucherDraft,
} from '../../../domain';
import { chequeNoRule, createPaymentValues, paymentRules, toPayment } from './paymentFields';

type ReturnedBill = Pick<VoucherDetail, 'voucher' | 'notes'> & { summary: { remainingPaise: number } };

/** For live totals: text that is not yet a valid quantity counts as zero. */
export function parseTypedQty(text: string): number {
  return Math.max(0, parseDecimal(text, SCALE.milli) ?? 0);
}

const lineSchema = object({
  returnableMilli: number().defined(),
  qty: qtyRule.test(
    'returnable',
    'voucherErrors.returnExceedsOriginal',
    (text, { parent }) => parseTypedQty(text) <= parent.returnableMilli,
  ),
});

type ReturnLine = InferType<typeof lineSchema>;

export function createReturnSchema(bill: ReturnedBill) {
  const needsChequeNo = (
    method: PaymentMethod,
    isRefunded: boolean,
    lines: ReturnLine[],
    date: CalendarDate,
  ) => method === 'cheque' && isRefunded && priceTypedReturn(bill, lines, date).refundablePaise > 0;
  return object({
    /** One for each line of the bill. */
    lines: array(lineSchema).defined(),
    isRefunded: boolean().defined(),
    ...paymentRules,
    chequeNo: string()
      .defined()
      .when(['method', 'isRefunded', 'lines', 'date'], { is: needsChequeNo, then: () => chequeNoRule }),
    date: string()
      .defined()
      .test('order', 'vouchers.errors.beforeOriginal', (date) => date >= bill.voucher.date),
    note: noteRule,
  });
}

export type ReturnValues = InferType<ReturnType<typeof createReturnSchema>>;

export function createReturnValues({ voucher, notes }: ReturnedBill, today: CalendarDate): ReturnValues {
  const billMethod = voucher.payments.find((payment) => payment.method !== 'cheque')?.method;
  return {
    ...createPaymentValues(today, billMethod),
    lines: getReturnableQtys(voucher, notes).map((returnableMilli) => ({ returnableMilli, qty: '' })),
    // A walk-in has no khata to leave the amount on.
    isRefunded: voucher.party === null,
    date: today,
    note: '',
  };
}

export function hasReturnedLines(lines: ReturnLine[]): boolean {
  return lines.some((line) => parseTypedQty(line.qty) > 0);
}

/** Prices the typed quantities. A line above its returnable quantity counts as zero. */
export function priceTypedReturn(
  { voucher, notes, summary }: ReturnedBill,
  lines: ReturnLine[],
  date: CalendarDate,
) {
  const returnedQtysMilli = getReturnableQtys(voucher, notes).map((returnableMilli, index) => {
    const qtyMilli = parseTypedQty(lines[index]?.qty ?? '');
    return qtyMilli <= returnableMilli ? qtyMilli : 0;
  });
  const priced = priceReturn({ original: voucher, earlierNotes: notes, returnedQtysMilli }, date);
  // Money that was never paid cannot be refunded, so the note first clears what is due on the bill.
  const refundablePaise = Math.max(0, priced.totals.totalPaise - summary.remainingPaise);
  return { ...priced, refundablePaise };
}

export function toReturnNote(
  context: VoucherContext,
  bill: ReturnedBill,
  values: ReturnValues,
): VoucherDraft {
  const { refundablePaise } = priceTypedReturn(bill, values.lines, context.date);
  return createReturnNote(context, {
    original: bill.voucher,
    earlierNotes: bill.notes,
    returnedQtysMilli: values.lines.map((line) => parseTypedQty(line.qty)),
    payments: values.isRefunded && refundablePaise > 0 ? [toPayment(values, refundablePaise)] : [],
    note: values.note,
  });
}
