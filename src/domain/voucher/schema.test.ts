import cloneDeep from 'lodash/cloneDeep';
import omit from 'lodash/omit';
import set from 'lodash/set';

import {
  buildContext,
  buildItem,
  buildParty,
  buildPendingVoucher,
  buildSale,
} from '../../../test/support/builders';
import {
  createAdjustment,
  createItemLine,
  createLine,
  createMoneyVoucher,
  createOpeningBalance,
  createOpeningStock,
  createPayment,
  createPurchase,
  createReturnNote,
  createReversal,
  createTransfer,
  LIMITS,
} from '..';
import { isPendingVoucher } from './schema';

const item = buildItem();
const party = buildParty();
const payments = [createPayment('cash', 5000)];
const sale = buildPendingVoucher(buildSale({ party, lines: [createItemLine(item)], payments }));

const buildPurchase = (fields = {}) =>
  createPurchase(buildContext(), { ...sale, party: buildParty({ type: 'supplier' }), ...fields });
const buildReturn = (original) =>
  createReturnNote(buildContext(), {
    original,
    earlierNotes: [],
    returnedQtysMilli: [1000],
    payments: [],
    note: '',
  });

describe('isPendingVoucher', () => {
  it.each([
    ['a sale', sale],
    ['a purchase', buildPurchase()],
    ['a receipt', createMoneyVoucher(buildContext(), 'receipt', { party, payments })],
    ['a payment', createMoneyVoucher(buildContext(), 'payment', { accountId: 'rent', payments })],
    [
      'a journal',
      createTransfer(buildContext(), {
        fromAccountId: 'cash',
        toAccountId: 'bank',
        amountPaise: 100,
        feePaise: 0,
        note: '',
      }),
    ],
    ['a credit note', buildReturn(sale)],
    ['a debit note', buildReturn(buildPendingVoucher(buildPurchase()))],
    ['an adjustment', createAdjustment(buildContext(), [{ item, qtyMilli: -1000, ratePaise: 0 }], 'Damaged')],
    ['opening stock', createOpeningStock(buildContext(), [{ item, qtyMilli: 1000, ratePaise: 5000 }])],
    ['an opening balance', createOpeningBalance(buildContext(), { party }, -5000)],
    [
      'a reversal',
      createReversal(buildContext(), sale, { reason: 'Wrong item', keepsPaymentsAsAdvance: true }),
    ],
  ])('accepts %s', (_description, draft) => {
    expect(isPendingVoucher(buildPendingVoucher(draft))).toBe(true);
  });

  it('accepts the purchase with the most postings that the limits allow', () => {
    const purchase = buildPurchase({
      party: buildParty({ type: 'supplier', gstin: '27AAPFU0939F1ZV' }),
      claimsInputCredit: true,
      lines: Array.from({ length: LIMITS.maxVoucherLines }, (_, index) =>
        createLine({
          description: 'Expense',
          accountId: `account-${index}`,
          ratePaise: 1001 + index,
          gstRateBps: 1800,
        }),
      ),
      payments: Array.from({ length: LIMITS.maxPayments }, () => createPayment('cash', 1)),
    });

    expect(isPendingVoucher(buildPendingVoucher(purchase))).toBe(true);
  });

  it.each([
    ['schemaVersion', 2],
    ['id', 'vouchers/other'],
    ['id', '__name__'],
    ['type', 'estimate'],
    ['date', '2026-02-30'],
    ['date', '0026-06-15'],
    ['createdAt', 1e18],
    ['number', 'INV/2627/0001'],
    ['sequence', 1],
    ['note', 'x'.repeat(501)],
    ['isApproved', true],
    ['party.id', '..'],
    ['party.creditDays', 30],
    ['lines', Array(501).fill(sale.lines[0])],
    ['lines[0]', null],
    ['lines[0].itemId', 'bulb/chunks/0'],
    ['lines[0].qtyMilli', 1.5],
    ['lines[0].ratePaise', -1],
    ['lines[0].discountBps', 10_001],
    ['lines[0].gstRateBps', 1700],
    ['lines[0].costPaise', 1],
    ['payments[0].amountPaise', -1],
    ['payments[0].method', 'barter'],
    ['postings[0].creditPaise', 1],
    ['postings[0].debitPaise', 0],
    ['totals.totalPaise', '118'],
  ])('rejects an invalid %s (case %#)', (path, value) => {
    expect(isPendingVoucher(set(cloneDeep(sale), path, value))).toBe(false);
  });

  it('requires every field', () => {
    expect(Object.keys(sale).filter((field) => isPendingVoucher(omit(sale, field)))).toEqual([]);
  });
});
