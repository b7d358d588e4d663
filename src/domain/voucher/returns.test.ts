import {
  buildBusiness,
  buildContext,
  buildParty,
  buildPostedVoucher,
  buildSale,
} from '../../../test/support/builders';
import { createLine, createReturnNote, findMissedDeadline, validateReferences, validateVoucher } from '..';

const LATE_DATE = '2026-12-01';

/** Two units at ₹100 plus 18%, sold in the financial year 2025-26. */
const sale = buildPostedVoucher(
  buildSale(
    {
      party: buildParty(),
      lines: [createLine({ description: 'Bulb', qtyMilli: 2000, ratePaise: 10_000, gstRateBps: 1800 })],
    },
    buildContext({ date: '2026-03-31' }),
  ),
  1,
);

const returnOneUnit = (contextFields, earlierNotes = []) =>
  createReturnNote(buildContext(contextFields), {
    original: sale,
    earlierNotes,
    returnedQtysMilli: [1000],
    payments: [],
    note: '',
  });

const listErrors = (note) => [
  ...validateVoucher(note),
  ...validateReferences(note, {
    original: sale,
    reversal: null,
    notes: [],
    bounces: [],
    isEstimateConverted: false,
  }),
];

it.each([
  ['2026-03-31', '2026-11-30', null],
  ['2026-03-31', '2026-12-01', '2026-11-30'],
  ['2026-04-01', '2026-12-01', null],
])('finds for a sale of %s and a note of %s the missed deadline %s', (date, noteDate, expected) => {
  expect(findMissedDeadline(buildSale({}, buildContext({ date })), noteDate)).toBe(expected);
});

describe('a credit note past its deadline', () => {
  it('credits the full price and leaves Output GST unchanged', () => {
    expect(returnOneUnit({ date: LATE_DATE }).postings).toMatchObject([
      { accountId: sale.party.id, creditPaise: 11_800 },
      { accountId: 'sales', debitPaise: 11_800 },
    ]);
  });

  it('lists the rate that the customer paid', () => {
    expect(returnOneUnit({ date: LATE_DATE }).lines).toMatchObject([{ ratePaise: 11_800, gstRateBps: 0 }]);
  });

  it('is valid', () => {
    expect(listErrors(returnOneUnit({ date: LATE_DATE }))).toEqual([]);
  });

  it.each([true, false])('is refused with tax when isGst is %s', (isGst) => {
    expect(listErrors({ ...returnOneUnit({}), date: LATE_DATE, isGst })).toEqual(['malformed']);
  });

  it('does not change the tax of a note that is dated in time and entered later', () => {
    const note = returnOneUnit({ date: '2026-11-30' }, [returnOneUnit({ date: LATE_DATE })]);

    expect(note.totals).toMatchObject({ taxablePaise: 10_000, cgstPaise: 900, totalPaise: 11_800 });
  });
});

describe('the business on a note', () => {
  it('is that of the bill after a change of scheme', () => {
    const note = returnOneUnit({ business: buildBusiness({ registration: 'composition' }) });

    expect(note.business).toEqual(sale.business);
  });

  it('has the current address under the same registration', () => {
    const note = returnOneUnit({ business: buildBusiness({ address: '12 Market Road' }) });

    expect(note.business.address).toBe('12 Market Road');
  });
});
