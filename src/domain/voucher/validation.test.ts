import fc from 'fast-check';

import { buildContext, buildParty, buildPostedVoucher, buildSale } from '../../../test/support/builders';
import { historyArbitrary } from '../../../test/support/databaseHistory';
import {
  calculateImbalance,
  createJournal,
  createLine,
  createPayment,
  createPostings,
  createReturnNote,
  createReversal,
  validateReferences,
  validateVoucher,
} from '..';

const NO_REFERENCES = { original: null, reversal: null, notes: [], bounces: [], isEstimateConverted: false };

const buildThreeItemSale = () =>
  buildPostedVoucher(
    buildSale({
      party: buildParty(),
      lines: [createLine({ description: 'Soap', qtyMilli: 3000, ratePaise: 1050 })],
    }),
    1,
  );

const buildReturn = (original, qtyMilli, earlierNotes = []) =>
  createReturnNote(buildContext(), {
    original,
    earlierNotes,
    returnedQtysMilli: [qtyMilli],
    payments: [],
    note: '',
  });

it('builds balanced vouchers of every type', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ vouchers }) => {
      for (const voucher of vouchers) expect(calculateImbalance(voucher.postings)).toBe(0);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('refuses a journal whose debits and credits differ', () => {
  const postings = [...createPostings({ id: 'rent' }, 50_000), ...createPostings({ id: 'cash' }, -40_000)];

  expect(validateVoucher(createJournal(buildContext(), { postings, note: '' }))).toEqual(['unbalanced']);
});

it('refuses a walk-in sale that is not paid in full', () => {
  expect(validateVoucher(buildSale({ payments: [createPayment('cash', 100)] }))[0]).toBe('walkInUnpaid');
});

it('refuses a sale whose balanced postings do not follow from its lines', () => {
  const postings = [...createPostings({ id: 'cash' }, 100), ...createPostings({ id: 'sales' }, -100)];

  expect(validateVoucher({ ...buildSale(), postings })).toEqual(['malformed']);
});

it('refunds exactly the bill total over three partial returns', () => {
  const sale = buildThreeItemSale();
  const first = buildReturn(sale, 1000);
  const second = buildReturn(sale, 1000, [first]);
  const third = buildReturn(sale, 1000, [first, second]);

  expect([first, second, third].map((note) => note.totals.totalPaise)).toEqual([1100, 1100, 1000]);
});

it('refuses a return that, with one made on another device, exceeds the sale', () => {
  const sale = buildThreeItemSale();
  const references = { ...NO_REFERENCES, original: sale, notes: [buildReturn(sale, 2000)] };

  expect(validateReferences(buildReturn(sale, 2000), references)).toEqual(['returnExceedsOriginal']);
});

it('refuses to cancel a bill that has a note', () => {
  const sale = buildThreeItemSale();
  const reversal = createReversal(buildContext(), sale, { reason: 'Mistake', keepsPaymentsAsAdvance: false });

  expect(
    validateReferences(reversal, { ...NO_REFERENCES, original: sale, notes: [buildReturn(sale, 1000)] }),
  ).toEqual(['hasNotes']);
});
