import {
  buildBusiness,
  buildContext,
  buildItem,
  buildParty,
  buildSale,
} from '../../../test/support/builders';
import {
  createItemLine,
  createLine,
  createMoneyVoucher,
  createPayment,
  createPurchase,
  createReversal,
  createTransfer,
} from '..';

const customer = buildParty({ id: 'customer' });
const supplier = buildParty({ id: 'supplier', type: 'supplier', gstin: '27AAACI1681G1ZP' });
const twoBulbs = [createItemLine(buildItem({ id: 'bulb' }), { qtyMilli: 2000 })];

const listEntries = (voucher) =>
  voucher.postings.map(({ accountId, debitPaise, creditPaise }) =>
    debitPaise ? `Dr ${accountId} ${debitPaise}` : `Cr ${accountId} ${creditPaise}`,
  );

const buildPurchase = (fields = {}) =>
  createPurchase(buildContext(), {
    party: supplier,
    isGst: true,
    lines: twoBulbs,
    billDiscountPaise: 0,
    payments: [],
    claimsInputCredit: true,
    ...fields,
  });

it('debits cash once for a walk-in sale', () => {
  expect(listEntries(buildSale({ lines: twoBulbs }))).toEqual([
    'Dr cash 23600',
    'Cr sales 20000',
    'Cr outputCgst 1800',
    'Cr outputSgst 1800',
  ]);
});

it('passes a payment on a sale through the party', () => {
  const sale = buildSale({ party: customer, payments: [createPayment('cheque', 40_000)] });

  expect(listEntries(sale)).toEqual([
    'Dr customer 100000',
    'Dr bank 40000',
    'Cr customer 40000',
    'Cr sales 100000',
  ]);
});

it('debits Round-off when a sale is rounded down', () => {
  const sale = buildSale({ lines: [createLine({ description: 'Goods', ratePaise: 1032 })] });

  expect(listEntries(sale)).toEqual(['Dr cash 1000', 'Cr sales 1032', 'Dr roundOff 32']);
});

it('posts no tax for a composition business', () => {
  const context = buildContext({ business: buildBusiness({ registration: 'composition' }) });

  expect(listEntries(buildSale({ lines: twoBulbs }, context))).toEqual(['Dr cash 20000', 'Cr sales 20000']);
});

it('debits Input GST on a purchase from a registered supplier', () => {
  expect(listEntries(buildPurchase())).toEqual([
    'Dr purchases 20000',
    'Dr inputCgst 1800',
    'Dr inputSgst 1800',
    'Cr supplier 23600',
  ]);
});

it('adds tax to the cost of stock when the supplier has no GSTIN', () => {
  const purchase = buildPurchase({ party: { ...supplier, gstin: '' } });

  expect(purchase.stockMoves).toEqual([{ itemId: 'bulb', qtyMilli: 2000, costMicro: 236_000_000 }]);
});

it('debits Discount Allowed for an amount written off on a receipt', () => {
  const receipt = createMoneyVoucher(buildContext(), 'receipt', {
    party: customer,
    payments: [createPayment('cash', 100_000)],
    deductions: [{ accountId: 'discountAllowed', amountPaise: 5000 }],
  });

  expect(listEntries(receipt)).toEqual(['Dr cash 100000', 'Dr discountAllowed 5000', 'Cr customer 105000']);
});

it('debits Bank Charges for the fee on a transfer', () => {
  const transfer = createTransfer(buildContext(), {
    fromAccountId: 'card',
    toAccountId: 'bank',
    amountPaise: 10_000,
    feePaise: 200,
    note: '',
  });

  expect(listEntries(transfer)).toEqual(['Dr bank 9800', 'Dr bankCharges 200', 'Cr card 10000']);
});

it('leaves the payments of a cancelled bill in place when they are kept as an advance', () => {
  const sale = buildSale({ party: customer, payments: [createPayment('cash', 40_000)] });

  const reversal = createReversal(buildContext(), sale, {
    reason: 'Wrong item',
    keepsPaymentsAsAdvance: true,
  });

  expect(listEntries(reversal)).toEqual(['Cr customer 100000', 'Dr sales 100000']);
});
