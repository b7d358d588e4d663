import { buildContext, buildParty } from '../../../../test/support/builders';
import { validateVoucher } from '../../../domain';
import { allocateToBills, previewSettlement } from './allocations';
import { createMoneySchema, createMoneyValues, toMoneyVoucher } from './moneyForm';

const party = buildParty();
const schema = createMoneySchema(() => 105_000);

const buildValues = (fields) => ({ ...createMoneyValues('2026-06-15', party, null), ...fields });
const buildBill = (voucherId, duePaise, amount = '') => ({ voucherId, duePaise, amount });
const createVoucher = (type, fields) =>
  toMoneyVoucher(buildContext(), type, schema.validateSync(buildValues(fields)));
const listSignedPostings = (voucher) =>
  voucher.postings.map((posting) => [posting.accountId, posting.debitPaise - posting.creditPaise]);

describe('createMoneySchema', () => {
  it.each([
    [{ amount: '' }, 'validation.required'],
    [{ amount: '0' }, 'validation.zero'],
    [{ amount: '-5' }, 'validation.negative'],
    [{ amount: '5', party: null }, 'vouchers.errors.chooseParty'],
    [{ amount: '5', counterparty: 'account' }, 'vouchers.errors.chooseAccount'],
    [{ amount: '5', method: 'cheque' }, 'validation.required'],
    [{ amount: '1000', deductionAmount: '51' }, 'vouchers.errors.deductionAboveDue'],
    [{ amount: '900', chosenBills: [buildBill('a', 50_000, '501')] }, 'vouchers.errors.allocationAboveBill'],
    [{ amount: '100', chosenBills: [buildBill('a', 50_000, '101')] }, 'vouchers.errors.allocationAboveTotal'],
  ])('refuses %j with %s', (fields, message) => {
    expect(() => schema.validateSync(buildValues(fields))).toThrow(message);
  });
});

describe('toMoneyVoucher', () => {
  it('debits Discount Allowed with the 50 written off a bill of 1,050', () => {
    expect(listSignedPostings(createVoucher('receipt', { amount: '1000', deductionAmount: '50' }))).toEqual([
      ['cash', 100_000],
      ['discountAllowed', 5000],
      [party.id, -105_000],
    ]);
  });

  it('accepts TDS on an advance', () => {
    const receipt = createVoucher('receipt', {
      amount: '9000',
      deductionKind: 'tds',
      deductionAmount: '1000',
    });

    expect(receipt.deductions).toEqual([{ accountId: 'tdsReceivable', amountPaise: 100_000 }]);
  });

  it('credits Discount Received on a payment', () => {
    const payment = createVoucher('payment', { amount: '1000', deductionAmount: '50' });

    expect(listSignedPostings(payment)).toContainEqual(['discountReceived', -5000]);
  });

  it('writes off a balance without any money', () => {
    const receipt = createVoucher('receipt', { deductionAmount: '50' });

    expect(receipt.payments).toEqual([]);
    expect(validateVoucher(receipt)).toEqual([]);
  });

  it('drops a cheque number that was typed before the method changed', () => {
    const receipt = createVoucher('receipt', { amount: '5', method: 'upi', chequeNo: '000123' });

    expect(receipt.payments[0]).toMatchObject({ chequeNo: '', chequeDate: null });
  });

  it('drops the party when the counterparty is an account', () => {
    const payment = createVoucher('payment', {
      amount: '5',
      counterparty: 'account',
      account: { id: 'rent' },
    });

    expect(payment).toMatchObject({ party: null, accountId: 'rent' });
  });
});

describe('allocateToBills', () => {
  it('fills the bills in the order chosen', () => {
    expect(allocateToBills(700, [buildBill('b', 500), buildBill('a', 500), buildBill('c', 500)])).toEqual([
      { voucherId: 'b', amountPaise: 500 },
      { voucherId: 'a', amountPaise: 200 },
    ]);
  });

  it('reserves a typed amount before it fills the other bills', () => {
    expect(allocateToBills(700, [buildBill('a', 500), buildBill('b', 500, '4')])).toEqual([
      { voucherId: 'a', amountPaise: 300 },
      { voucherId: 'b', amountPaise: 400 },
    ]);
  });
});

describe('previewSettlement', () => {
  it('gives what the chosen bill leaves to the oldest bill', () => {
    const [oldest, middle, newest] = ['a', 'b', 'c'].map((id) => buildBill(id, 500));

    const settled = previewSettlement(700, [newest], [oldest, middle, newest]);

    expect(Object.fromEntries(settled)).toEqual({ a: 200, b: 0, c: 500 });
  });
});
