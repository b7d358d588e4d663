import {
  buildBusiness,
  buildContext,
  buildParty,
  buildPendingVoucher,
  buildPostedVoucher,
  buildSale,
} from '../../../../../test/support/builders';
import { createLine, createMoneyVoucher, createPayment, createReturnNote } from '../../../../domain';
import { formatAmountInWords } from './amountInWords';
import { createEstimateDocument } from './estimateDocument';
import { createVoucherDocument } from './voucherDocument';

const buildLine = (fields = {}) =>
  createLine({ description: 'LED bulb', qtyMilli: 2000, ratePaise: 10_000, gstRateBps: 1800, ...fields });

function buildDocument({ sale = {}, business: businessFields = {}, summary = {} } = {}) {
  const business = buildBusiness(businessFields);
  const voucher = buildPostedVoucher(
    buildSale({ lines: [buildLine()], ...sale }, buildContext({ business })),
    1,
  );
  return createVoucherDocument(
    { voucher, summary: { isCancelled: false, remainingPaise: 0, ...summary } },
    business,
  );
}

const createSettledDocument = (voucher, fields = {}) =>
  createVoucherDocument(
    { voucher, summary: { isCancelled: false, remainingPaise: 0 }, ...fields },
    buildBusiness(),
  );

describe('title', () => {
  it.each([
    ['a regular business that charges tax', {}, {}, 'Tax Invoice'],
    [
      'a regular business with only exempt lines',
      {},
      { lines: [buildLine({ gstRateBps: 0 })] },
      'Bill of Supply',
    ],
    ['a composition business', { registration: 'composition' }, {}, 'Bill of Supply'],
    ['a business without a GSTIN', { registration: 'unregistered', gstin: '' }, {}, 'Invoice'],
    ['a non-GST bill', {}, { isGst: false }, 'Invoice'],
  ])('for %s', (_case, business, sale, expectedTitle) => {
    expect(buildDocument({ business, sale }).title).toBe(expectedTitle);
  });
});

describe('copies', () => {
  it.each([
    [
      'goods',
      { lines: [buildLine({ hsn: '8539' })] },
      ['Original for recipient', 'Duplicate for transporter', 'Triplicate for supplier'],
    ],
    [
      'services',
      { lines: [buildLine({ hsn: '9987' })] },
      ['Original for recipient', 'Duplicate for supplier'],
    ],
    ['a non-GST bill', { isGst: false }, []],
  ])('for %s', (_case, sale, expectedCaptions) => {
    expect(buildDocument({ sale }).copyCaptions).toEqual(expectedCaptions);
  });
});

describe('tax', () => {
  it('lists CGST and SGST within the state', () => {
    expect(buildDocument().totalRows).toEqual([
      { label: 'Taxable', amountPaise: 20_000 },
      { label: 'CGST', amountPaise: 1800 },
      { label: 'SGST', amountPaise: 1800 },
    ]);
  });

  it('lists only IGST for another state', () => {
    expect(buildDocument({ sale: { placeOfSupply: '29' } }).totalRows).toEqual([
      { label: 'Taxable', amountPaise: 20_000 },
      { label: 'IGST', amountPaise: 3600 },
    ]);
  });

  it('labels the state tax UTGST in Chandigarh', () => {
    const { totalRows } = buildDocument({ business: { stateCode: '04' } });

    expect(totalRows.map((row) => row.label)).toEqual(['Taxable', 'CGST', 'UTGST']);
  });

  it('sums lines by rate, and by HSN within a rate', () => {
    const lines = [
      buildLine({ hsn: '8539' }),
      buildLine({ hsn: '1006', gstRateBps: 500 }),
      buildLine({ hsn: '3402' }),
      buildLine({ hsn: '8539' }),
    ];

    const { tax } = buildDocument({ sale: { lines } });

    expect(tax.byRate.map((row) => [row.gstRateBps, row.cgstPaise])).toEqual([
      [500, 500],
      [1800, 5400],
    ]);
    expect(tax.byHsn.map((row) => [row.hsn, row.taxablePaise])).toEqual([
      ['1006', 20_000],
      ['3402', 20_000],
      ['8539', 40_000],
    ]);
  });

  it('gives a composition bill the GSTIN and the declaration, and no tax', () => {
    expect(buildDocument({ business: { registration: 'composition' } })).toMatchObject({
      business: { gstin: '27AAPFU0939F1ZV' },
      declaration: 'Composition taxable person, not eligible to collect tax on supplies',
      tax: null,
    });
  });

  it('shares the bill discount over inclusive and exclusive lines, and not over charges', () => {
    const lines = [buildLine(), buildLine({ isTaxInclusive: true }), buildLine({ isCharge: true })];

    const document = buildDocument({ sale: { lines, billDiscountPaise: 5000 } });

    expect(document.lines.map((line) => line.billDiscountSharePaise)).toEqual([2500, 2500, 0]);
  });
});

describe('payments', () => {
  const creditSale = { party: buildParty(), payments: [createPayment('cash', 3600)] };

  it('lists what was settled later, so that payments and balance add up to the total', () => {
    const document = buildDocument({ sale: creditSale, summary: { remainingPaise: 5000 } });

    expect(document.payments.map((row) => row.amountPaise)).toEqual([3600, 15_000]);
    expect(document.balancePaise).toBe(5000);
  });

  it('takes a bounced payment back out', () => {
    const document = buildDocument({ sale: creditSale, summary: { remainingPaise: 23_600 } });

    expect(document.payments.map((row) => row.amountPaise)).toEqual([3600, -3600]);
  });

  it('requests the balance by UPI, and not the total', () => {
    const { upi } = buildDocument({
      sale: creditSale,
      business: { upiId: 'shop@bank' },
      summary: { remainingPaise: 20_000 },
    });

    expect(upi.link).toBe('upi://pay?pa=shop@bank&pn=Sample%20Stores&am=200.00&cu=INR&tn=INV%2F2627%2F0001');
  });

  it.each([
    ['paid', { remainingPaise: 0 }],
    ['cancelled', { remainingPaise: 20_000, isCancelled: true }],
  ])('requests no UPI payment for a %s bill', (_state, summary) => {
    expect(buildDocument({ sale: creditSale, business: { upiId: 'shop@bank' }, summary }).upi).toBeNull();
  });
});

describe('numbers', () => {
  it('is provisional until the voucher is posted', () => {
    expect(createSettledDocument(buildPendingVoucher(buildSale()))).toMatchObject({
      number: 'INV/2627/0001-K3F',
      isProvisional: true,
    });
  });

  it('keeps the provisional number as a reference', () => {
    expect(buildDocument().details).toContainEqual({ label: 'Provisional ref.', value: 'INV/2627/0001-K3F' });
  });

  it('names the final number of a bill that was provisional when its credit note was made', () => {
    const original = buildPendingVoucher(buildSale({ party: buildParty() }));
    const note = createReturnNote(buildContext(), {
      original,
      earlierNotes: [],
      returnedQtysMilli: [1000],
      payments: [],
      note: '',
    });

    const document = createSettledDocument(buildPostedVoucher(note, 2), {
      original: { number: 'INV/2627/0009' },
    });

    expect(document.title).toBe('Credit Note');
    expect(document.details).toContainEqual({ label: 'Original bill', value: 'INV/2627/0009, 15 Jun 2026' });
  });
});

it('lists the cheque and the deduction of a receipt', () => {
  const receipt = createMoneyVoucher(buildContext(), 'receipt', {
    party: buildParty(),
    payments: [{ ...createPayment('cheque', 90_000), chequeNo: '000123', chequeDate: '2026-06-20' }],
    deductions: [{ accountId: 'tdsReceivable', amountPaise: 10_000 }],
  });

  expect(createSettledDocument(buildPostedVoucher(receipt, 1)).payments).toEqual([
    { label: 'Cheque', amountPaise: 90_000, reference: '000123, 20 Jun 2026' },
    { label: 'TDS', amountPaise: 10_000, reference: '' },
  ]);
});

it('gives a quotation its validity and no payment request', () => {
  const estimate = {
    ...buildSale(),
    kind: 'quotation',
    number: 'EST/2627/0001-K3F',
    validUntil: '2026-06-30',
    isCancelled: false,
  };

  const document = createEstimateDocument(estimate, buildBusiness({ upiId: 'shop@bank' }));

  expect(document).toMatchObject({ title: 'Quotation', declaration: 'This is not a tax invoice', upi: null });
  expect(document.details).toContainEqual({ label: 'Valid until', value: '30 Jun 2026' });
});

it.each([
  [0, 'Rupees Zero Only'],
  [67_400, 'Rupees Six Hundred Seventy Four Only'],
  [10_005, 'Rupees One Hundred And Five Paise Only'],
  [112_300_000, 'Rupees Eleven Lakh Twenty Three Thousand Only'],
  [2_000_000_500, 'Rupees Two Crore Five Only'],
  [100_000_000_000, 'Rupees One Hundred Crore Only'],
])('writes %d paise in words', (amountPaise, expectedWords) => {
  expect(formatAmountInWords(amountPaise)).toBe(expectedWords);
});
