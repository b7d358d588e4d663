import fc from 'fast-check';

import { calculateInvoice, formatDecimal, GST_RATES_BPS, sumAmounts, sumTaxes } from '.';

const buildLine = (qty, rate, gstRate, fields = {}) => ({
  qty,
  rate,
  gstRate,
  discountPct: '0',
  isTaxInclusive: false,
  ...fields,
});

const calculateBill = (lines, fields = {}) =>
  calculateInvoice({ isGst: true, isInterState: false, billDiscount: '0', lines, ...fields });

it('splits the tax of an intra-state bill into CGST and SGST', () => {
  expect(calculateBill([buildLine('2', '100', '18')])).toMatchObject({
    taxablePaise: 20_000,
    cgstPaise: 1800,
    sgstPaise: 1800,
    igstPaise: 0,
    totalPaise: 23_600,
  });
});

it('charges only IGST on an inter-state bill', () => {
  expect(calculateBill([buildLine('2', '100', '18')], { isInterState: true })).toMatchObject({
    cgstPaise: 0,
    sgstPaise: 0,
    igstPaise: 3600,
  });
});

it('charges the entered price unchanged on a non-GST bill', () => {
  const invoice = calculateBill([buildLine('1', '118', '18', { isTaxInclusive: true })], { isGst: false });

  expect(invoice).toMatchObject({ taxablePaise: 11_800, cgstPaise: 0, totalPaise: 11_800 });
});

it.each([
  ['100', '18', 8474, 763],
  ['24,900', '28', 1_945_312, 272_344],
])('extracts tax from the inclusive price %s at %s%%', (rate, gstRate, taxablePaise, cgstPaise) => {
  expect(calculateBill([buildLine('1', rate, gstRate, { isTaxInclusive: true })])).toMatchObject({
    taxablePaise,
    cgstPaise,
    roundOffPaise: 0,
  });
});

it('rounds a total of exactly 50 paise up', () => {
  expect(calculateBill([buildLine('3', '10.50', '0')])).toMatchObject({
    roundOffPaise: 50,
    totalPaise: 3200,
  });
});

it('shares a bill discount over inclusive and exclusive lines before tax', () => {
  const lines = [buildLine('1', '1180', '18', { isTaxInclusive: true }), buildLine('1', '1000', '5')];

  expect(sumAmounts(calculateBill(lines, { billDiscount: '100' }).lines)).toBe(212_770);
});

it('gives a leftover paisa of the bill discount to the earlier line', () => {
  const { lines } = calculateBill([buildLine('1', '10', '0'), buildLine('1', '10', '0')], {
    billDiscount: '0.01',
  });

  expect(lines.map((line) => line.taxablePaise)).toEqual([999, 1000]);
});

it('gives a charge no share of the bill discount', () => {
  const { lines } = calculateBill(
    [buildLine('1', '100', '0'), buildLine('1', '50', '0', { isCharge: true })],
    { billDiscount: '10' },
  );

  expect(lines.map((line) => line.taxablePaise)).toEqual([9000, 5000]);
});

it('rejects a bill discount above the value of the lines', () => {
  expect(() => calculateBill([buildLine('1', '10', '0')], { billDiscount: '10.01' })).toThrow(
    expect.objectContaining({ code: 'discountTooLarge' }),
  );
});

it('stays exact where floating point would not', () => {
  expect(calculateBill([buildLine('1.005', '1', '0')]).taxablePaise).toBe(101);
});

// The figures come from the public tests of India Compliance and Odoo, and from published GST examples.
it.each([
  [
    false,
    [buildLine('1000', '100', '18')],
    {
      taxablePaise: 10000000,
      cgstPaise: 900000,
      sgstPaise: 900000,
      igstPaise: 0,
      roundOffPaise: 0,
      totalPaise: 11800000,
    },
  ],
  [
    false,
    [buildLine('1', '1400', '18')],
    {
      taxablePaise: 140000,
      cgstPaise: 12600,
      sgstPaise: 12600,
      igstPaise: 0,
      roundOffPaise: 0,
      totalPaise: 165200,
    },
  ],
  [
    true,
    [buildLine('1000', '100', '0')],
    {
      taxablePaise: 10000000,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 0,
      roundOffPaise: 0,
      totalPaise: 10000000,
    },
  ],
  [
    true,
    [buildLine('1', '500', '18'), buildLine('1', '1000', '18')],
    { taxablePaise: 150000, igstPaise: 27000 },
  ],
  [false, [buildLine('1', '62.51', '18')], { taxablePaise: 6251, cgstPaise: 563 }],
  [
    false,
    [buildLine('2', '100', '18'), buildLine('1', '600', '18'), buildLine('5', '300', '18')],
    { taxablePaise: 230000, cgstPaise: 20700, sgstPaise: 20700, igstPaise: 0 },
  ],
  [
    false,
    [buildLine('2', '100', '5'), buildLine('5', '300', '5')],
    { taxablePaise: 170000, cgstPaise: 4250, sgstPaise: 4250 },
  ],
  [true, [buildLine('1', '15.8', '18')], { taxablePaise: 1580, igstPaise: 284 }],
  [true, [buildLine('1', '100', '18'), buildLine('2', '50', '18')], { taxablePaise: 20000, igstPaise: 3600 }],
  [
    false,
    [buildLine('1', '1000', '5', { discountPct: '10' }), buildLine('1', '1000', '12', { discountPct: '10' })],
    { taxablePaise: 180000, cgstPaise: 7650, sgstPaise: 7650 },
  ],
  [true, [buildLine('1', '1000', '18')], { taxablePaise: 100000, igstPaise: 18000, totalPaise: 118000 }],
  [false, [buildLine('1', '734', '5')], { cgstPaise: 1835, sgstPaise: 1835 }],
  [
    false,
    [
      buildLine('2', '3112.5', '18', { isTaxInclusive: true }),
      buildLine('2', '3112.5', '18', { isTaxInclusive: true }),
      buildLine('2', '3112.5', '18', { isTaxInclusive: true }),
    ],
    { taxablePaise: 1582626 },
  ],
  [
    true,
    [buildLine('1', '1120', '12', { isTaxInclusive: true })],
    { taxablePaise: 100000, igstPaise: 12000 },
  ],
])('matches published invoice %#', (isInterState, lines, expected) => {
  expect(calculateBill(lines, { isInterState })).toMatchObject(expected);
});

it('returns parts that sum to a whole-rupee total for any bill', () => {
  const createDecimalArbitrary = (max, scale) =>
    fc.integer({ min: 1, max }).map((value) => formatDecimal(value, scale));
  const lineArbitrary = fc.record({
    qty: createDecimalArbitrary(999_999, 3),
    rate: createDecimalArbitrary(9_999_999, 2),
    discountPct: createDecimalArbitrary(10_000, 2),
    gstRate: fc.constantFrom(...GST_RATES_BPS).map((rateBps) => formatDecimal(rateBps, 2)),
    isTaxInclusive: fc.boolean(),
  });

  fc.assert(
    fc.property(
      fc.array(lineArbitrary),
      fc.boolean(),
      createDecimalArbitrary(10_000, 2),
      (lines, isInterState, billDiscount) => {
        const invoice = calculateBill([buildLine('1', '100', '5'), ...lines], { isInterState, billDiscount });

        expect(invoice.taxablePaise + sumTaxes(invoice) + invoice.roundOffPaise).toBe(invoice.totalPaise);
        expect(sumAmounts(invoice.lines) + invoice.roundOffPaise).toBe(invoice.totalPaise);
        expect(invoice.totalPaise % 100).toBe(0);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
