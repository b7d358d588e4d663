import { buildContext, buildItem, buildParty } from '../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../test/support/database';
import {
  buildBill,
  buildBounce,
  buildItemSale,
  buildReceipt,
  buildReturn,
  buildReversal,
} from '../../test/support/databaseDrafts';
import { createOpeningBalance, createPayment, validateReferences } from '../domain';
import {
  countOpenItems,
  getAccountBalance,
  getDueTotals,
  getParty,
  getVoucherDetail,
  getVoucherReferences,
  getVoucherSummary,
} from '.';

const customer = buildParty();
let database;

beforeEach(() => {
  database = createTestDatabase();
  saveRecords(database, { parties: [customer] });
});

const getBalance = () => getParty(database, customer.id).balancePaise;
const getSummary = (voucher) => getVoucherSummary(database, voucher.id);
const getStatuses = (...bills) => bills.map((bill) => getSummary(bill).payStatus);
const allocateTo = (bill, rupees) => ({ allocations: [{ voucherId: bill.id, amountPaise: rupees * 100 }] });

describe('matching', () => {
  it('makes a bill of 1,000 partial after a receipt of 400', () => {
    const [bill] = postVouchers(database, buildBill(customer, 1000), buildReceipt(customer, 400));
    expect(getSummary(bill)).toMatchObject({ payStatus: 'partial', remainingPaise: 60_000 });
    expect(getBalance()).toBe(60_000);
  });

  it('treats a walk-in bill and a bill of zero as paid', () => {
    const bills = postVouchers(database, buildBill(null, 100), buildBill(customer, 0));
    expect(getStatuses(...bills)).toEqual(['paid', 'paid']);
  });

  it('settles the opening balance before a later bill', () => {
    const opening = createOpeningBalance(buildContext(), { party: customer }, 500_000);
    const [, bill] = postVouchers(database, opening, buildBill(customer, 1000), buildReceipt(customer, 3000));
    expect(getBalance()).toBe(300_000);
    expect(getStatuses(bill)).toEqual(['unpaid']);
    expect(countOpenItems(database, customer.id, 'credit')).toBe(0);
  });

  it('settles a bill with money and a discount', () => {
    const deductions = [{ accountId: 'discountAllowed', amountPaise: 5000 }];
    const [bill] = postVouchers(
      database,
      buildBill(customer, 1050),
      buildReceipt(customer, 1000, { deductions }),
    );
    expect(getSummary(bill).remainingPaise).toBe(0);
    expect(getAccountBalance(database, 'cash')).toBe(100_000);
    expect(getAccountBalance(database, 'discountAllowed')).toBe(5000);
  });

  it("matches a bill's own payment with that bill, not with an older one", () => {
    const paidBill = buildBill(customer, 100, { payments: [createPayment('upi', 10_000)] });
    expect(getStatuses(...postVouchers(database, buildBill(customer, 100), paidBill))).toEqual([
      'unpaid',
      'paid',
    ]);
  });

  it('caps an allocation at the bill and matches the rest oldest first', () => {
    const [older, newer] = postVouchers(database, buildBill(customer, 100), buildBill(customer, 100));
    const [receipt] = postVouchers(database, buildReceipt(customer, 130, allocateTo(newer, 130)));
    expect(getVoucherDetail(database, receipt.id).settlements).toMatchObject([
      { voucher: { id: newer.id }, amountPaise: 10_000 },
      { voucher: { id: older.id }, amountPaise: 3000 },
    ]);
  });

  it('settles the next bill from an advance', () => {
    const [receipt, bill] = postVouchers(database, buildReceipt(customer, 500), buildBill(customer, 300));
    expect(getStatuses(bill)).toEqual(['paid']);
    expect(getSummary(receipt).remainingPaise).toBe(20_000);
  });

  it('moves a receipt to a back-dated bill', () => {
    const [bill] = postVouchers(database, buildBill(customer, 100), buildReceipt(customer, 100));
    const [backDatedBill] = postVouchers(database, buildBill(customer, 100, { date: '2026-06-01' }));
    expect(getStatuses(backDatedBill, bill)).toEqual(['paid', 'unpaid']);
  });

  it('does not net receivables against payables', () => {
    postVouchers(database, buildBill(customer, 700), buildReceipt(buildParty(), 200));
    expect(getDueTotals(database)).toEqual({ receivablePaise: 70_000, payablePaise: 20_000 });
  });
});

describe('a bounced cheque', () => {
  it('reopens the bill that its receipt was allocated to', () => {
    const [bill] = postVouchers(database, buildBill(customer, 1000));
    const [receipt] = postVouchers(database, buildReceipt(customer, 1000, allocateTo(bill, 1000)));
    postVouchers(database, buildBounce(receipt));
    expect(getStatuses(bill)).toEqual(['unpaid']);
  });

  it('reopens the bill that it was a payment of', () => {
    const [bill] = postVouchers(
      database,
      buildBill(customer, 1000, { payments: [createPayment('cheque', 100_000)] }),
    );
    const [bounce] = postVouchers(database, buildBounce(bill));
    expect(getVoucherDetail(database, bill.id)).toMatchObject({
      summary: { payStatus: 'unpaid' },
      bounces: [{ id: bounce.id }],
    });
  });
});

describe('cancelling', () => {
  const buildPartlyPaidBill = () => buildBill(customer, 1000, { payments: [createPayment('cash', 40_000)] });

  it('a receipt makes its bill unpaid again', () => {
    const [bill, receipt] = postVouchers(database, buildBill(customer, 1000), buildReceipt(customer, 400));
    postVouchers(database, buildReversal(receipt));
    expect(getStatuses(bill)).toEqual(['unpaid']);
    expect(getBalance()).toBe(100_000);
  });

  it('a bill marks it and links its reversal', () => {
    const [bill] = postVouchers(database, buildBill(customer, 1000));
    const [reversal] = postVouchers(database, buildReversal(bill));
    expect(getVoucherDetail(database, bill.id)).toMatchObject({
      summary: { isCancelled: true, payStatus: null },
      reversal,
    });
  });

  it('a bill with the money returned leaves nothing', () => {
    const [bill] = postVouchers(database, buildPartlyPaidBill());
    postVouchers(database, buildReversal(bill));
    expect([getBalance(), getAccountBalance(database, 'cash')]).toEqual([0, 0]);
  });

  it('a bill can keep its payment as an advance for the next bill', () => {
    const [bill] = postVouchers(database, buildPartlyPaidBill());
    const reversal = buildReversal(bill, { keepsPaymentsAsAdvance: true });
    const [, nextBill] = postVouchers(database, reversal, buildBill(customer, 500));
    expect(getSummary(nextBill).remainingPaise).toBe(10_000);
  });

  it('a bill a second time is refused', () => {
    const [bill] = postVouchers(database, buildBill(customer, 1000));
    postVouchers(database, buildReversal(bill));
    const reversal = buildReversal(bill);
    expect(validateReferences(reversal, getVoucherReferences(database, reversal))).toEqual([
      'originalCancelled',
    ]);
  });
});

describe('returns', () => {
  const item = buildItem();
  const postReturnOfOne = (bill) =>
    postVouchers(database, buildReturn(bill, 1, getVoucherDetail(database, bill.id).notes))[0];

  it('reduce their own bill, not an older one', () => {
    const bills = postVouchers(
      database,
      buildBill(customer, 100),
      buildItemSale(item, 2, { party: customer }),
    );
    postReturnOfOne(bills[1]);
    expect(getStatuses(...bills)).toEqual(['unpaid', 'partial']);
  });

  it('of 3 × 10.50, one at a time, are 11, 11 and 10', () => {
    const [bill] = postVouchers(database, buildItemSale(item, 3, { party: customer, rupees: 10.5 }));
    const notes = [postReturnOfOne(bill), postReturnOfOne(bill), postReturnOfOne(bill)];
    expect(notes.map((note) => note.totals.totalPaise)).toEqual([1100, 1100, 1000]);
  });

  it('of more than was sold are refused', () => {
    const [bill] = postVouchers(database, buildItemSale(item, 2, { party: customer }));
    postReturnOfOne(bill);
    postReturnOfOne(bill);
    const note = buildReturn(bill, 1);
    expect(validateReferences(note, getVoucherReferences(database, note))).toEqual(['returnExceedsOriginal']);
  });
});
