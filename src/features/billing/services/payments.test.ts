import {
  createPaymentEntry,
  findSplitError,
  getDefaultDueDate,
  listTenderSuggestions,
  splitPayment,
  validatePaymentEntry,
} from './payments';

const TOTAL_PAISE = 67_400;

const buildEntry = (method, amount = null) => ({ ...createPaymentEntry(method, '2026-06-15'), amount });
const splitTotal = (...entries) => splitPayment(entries, TOTAL_PAISE);
const getAmounts = (split) =>
  Object.fromEntries(split.payments.map((payment) => [payment.method, payment.amountPaise]));

it('gives the total to the method chosen last', () => {
  expect(getAmounts(splitTotal(buildEntry('upi'), buildEntry('card')))).toEqual({ card: 67_400 });
});

it('gives an untyped method what the typed ones leave', () => {
  expect(getAmounts(splitTotal(buildEntry('upi'), buildEntry('cash', '200')))).toEqual({
    upi: 47_400,
    cash: 20_000,
  });
});

it('returns cash above the total as change', () => {
  const split = splitTotal(buildEntry('upi', '500'), buildEntry('cash', '₹ 200'));

  expect([getAmounts(split), split.changePaise]).toEqual([{ upi: 50_000, cash: 17_400 }, 2600]);
});

it('refuses an excess that is not cash', () => {
  expect(findSplitError(splitTotal(buildEntry('card', '700'), buildEntry('cash', '10')), true)).toBe(
    'overpaid',
  );
});

it('lets only a named party leave an amount unpaid', () => {
  const split = splitTotal(buildEntry('cash', '600'));

  expect([findSplitError(split, true), findSplitError(split, false)]).toEqual([null, 'walkInUnpaid']);
});

it('records no payment for a bill of zero', () => {
  expect(splitPayment([buildEntry('cash')], 0)).toEqual({ payments: [], changePaise: 0, remainingPaise: 0 });
});

it.each([
  ['ten', 'validation.amount'],
  ['-5', 'validation.negative'],
  ['8901234567890', 'validation.amountTooLarge'],
  ['1,200.50', undefined],
])('validates the amount "%s" as %s', (amount, expectedError) => {
  const entry = buildEntry('cash', amount);

  expect(validatePaymentEntry(entry, splitTotal(entry)).amount).toBe(expectedError);
});

it('needs no number for a cheque that pays nothing', () => {
  const cheque = buildEntry('cheque');

  expect(validatePaymentEntry(cheque, splitTotal(cheque, buildEntry('cash'))).chequeNo).toBeUndefined();
});

it('suggests round sums above the total', () => {
  expect(listTenderSuggestions(TOTAL_PAISE)).toEqual([68_000, 70_000, 100_000]);
});

it('counts credit days from the date of the bill', () => {
  expect(getDefaultDueDate('2026-06-20', 15)).toBe('2026-07-05');
});
