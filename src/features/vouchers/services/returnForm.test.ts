import { buildContext, buildParty, buildPostedVoucher, buildSale } from '../../../../test/support/builders';
import { createLine } from '../../../domain';
import { createReturnSchema, createReturnValues, toReturnNote } from './returnForm';

function buildBill(saleFields, remainingPaise = 0) {
  return { voucher: buildPostedVoucher(buildSale(saleFields), 1), notes: [], summary: { remainingPaise } };
}

function returnQty(bill, qty, fields = {}) {
  const initialValues = createReturnValues(bill, '2026-06-15');
  const values = { ...initialValues, lines: [{ ...initialValues.lines[0], qty }], ...fields };
  return toReturnNote(buildContext(), bill, createReturnSchema(bill).validateSync(values));
}

it('refunds 11, 11 and 10 for 3 × 10.50 returned one at a time', () => {
  const bill = buildBill({ lines: [createLine({ description: 'Pen', qtyMilli: 3000, ratePaise: 1050 })] });

  for (let count = 0; count < 3; count++) bill.notes.push(returnQty(bill, '1'));

  expect(bill.notes.map((note) => note.payments[0].amountPaise)).toEqual([1100, 1100, 1000]);
});

it('refuses a quantity that has already been returned', () => {
  const bill = buildBill({});
  bill.notes.push(returnQty(bill, '1'));

  expect(() => returnQty(bill, '1')).toThrow('voucherErrors.returnExceedsOriginal');
});

it('refunds only the 400 that was paid of a bill of 1,000', () => {
  const note = returnQty(buildBill({ party: buildParty() }, 60_000), '1', { isRefunded: true });

  expect(note.payments[0].amountPaise).toBe(40_000);
});

it('needs no cheque number when the amount stays on the khata', () => {
  const note = returnQty(buildBill({ party: buildParty() }), '1', { method: 'cheque' });

  expect(note.payments).toEqual([]);
});

it('needs the cheque number of a refund by cheque', () => {
  expect(() => returnQty(buildBill({}), '1', { method: 'cheque' })).toThrow('validation.required');
});

it('refuses a date before the bill', () => {
  expect(() => returnQty(buildBill({}), '1', { date: '2026-06-14' })).toThrow(
    'vouchers.errors.beforeOriginal',
  );
});
