import times from 'lodash/times';

import {
  buildBusiness,
  buildContext,
  buildParty,
  buildPendingVoucher,
  buildPostedVoucher,
  buildSale,
} from '../../../../../test/support/builders';
import { listTextLines } from '../../../../../test/support/htmlText';
import { createLine } from '../../../../domain';
import { createVoucherDocument } from '../model/voucherDocument';
import { renderAllCopiesHtml, renderPdfHtml, renderPreviewHtml } from './invoiceHtml';

const registeredParty = buildParty({ gstin: '27AAACR5055K1Z7', address: '4 Station Road' });

const buildLine = (fields = {}) =>
  createLine({
    description: 'LED bulb',
    hsn: '8539',
    qtyMilli: 2000,
    unitLabel: 'pcs',
    ratePaise: 10_000,
    gstRateBps: 1800,
    ...fields,
  });

function buildDocument({
  sale = {},
  business: businessFields = {},
  isPending = false,
  isCancelled = false,
} = {}) {
  const business = buildBusiness({ address: '12 Market Road', ...businessFields });
  const draft = buildSale(
    { party: registeredParty, lines: [buildLine()], ...sale },
    buildContext({ business }),
  );
  const voucher = isPending ? buildPendingVoucher(draft) : buildPostedVoucher(draft, 1);
  const summary = { isCancelled, remainingPaise: draft.totals.totalPaise };
  return createVoucherDocument({ voucher, summary }, business);
}

const renderInvoice = (options = {}) => renderPdfHtml(buildDocument(options), null);
const splitPages = (html) =>
  html
    .split('<article')
    .slice(1)
    .map((page) => listTextLines(`<article${page}`));

describe('a tax invoice', () => {
  it.each([
    ['supplier', ['Sample Stores', '12 Market Road', 'GSTIN 27AAPFU0939F1ZV']],
    ['title, number and date', ['Tax Invoice', 'INV/2627/0001', '15 Jun 2026']],
    ['buyer', ['Bill to Corner Bakery', '4 Station Road', 'GSTIN 27AAACR5055K1Z7', 'Maharashtra (27)']],
    ['line', ['# Item HSN Qty Rate GST Taxable Amount', '1 LED bulb 8539 2 pcs 100.00 18% 200.00 236.00']],
    [
      'rate and amount of each tax',
      ['HSN Taxable Rate CGST Rate SGST Total tax', '8539 200.00 9% 18.00 9% 18.00 36.00'],
    ],
    ['place of supply and reverse charge', ['Place of supply Maharashtra (27)', 'Reverse charge No']],
    ['total', ['Total ₹236.00', 'Rupees Two Hundred Thirty Six Only', 'Balance due ₹236.00']],
    ['signature', ['For Sample Stores', 'Authorised signatory']],
  ])('prints the %s', (_field, expectedLines) => {
    expect(listTextLines(renderInvoice())).toEqual(expect.arrayContaining(expectedLines));
  });

  it('prints half of 0.25% as 0.125%', () => {
    const html = renderInvoice({ sale: { lines: [buildLine({ gstRateBps: 25 })] } });

    expect(listTextLines(html)).toContain('8539 200.00 0.125% 0.25 0.125% 0.25 0.50');
  });

  it('prints a QR code for the balance', () => {
    const html = renderInvoice({ business: { upiId: 'shop@bank' } });

    expect(html).toContain('<svg');
    expect(listTextLines(html)).toContain('Scan to pay ₹236');
  });

  it('embeds the logo', () => {
    expect(renderPdfHtml(buildDocument(), 'data:image/png;base64,AAAA')).toContain(
      'src="data:image/png;base64,AAAA"',
    );
  });
});

it('prints no GSTIN and no tax on a non-GST bill', () => {
  expect(listTextLines(renderInvoice({ sale: { isGst: false } })).join('\n')).not.toMatch(/GST|27AA/);
});

it.each([
  ['PROVISIONAL', { isPending: true }],
  ['CANCELLED', { isCancelled: true }],
])('marks only a bill that is %s', (mark, options) => {
  expect(renderInvoice(options)).toContain(mark);
  expect(renderInvoice()).not.toContain(mark);
});

it('escapes user text in every field', () => {
  const text = '"><b id=injected>';
  const html = renderInvoice({
    business: { name: text, address: text, phone: text, upiId: text, bankDetails: text, terms: text },
    sale: {
      party: buildParty({ name: text, address: text, phone: text }),
      lines: [buildLine({ description: text, note: text, hsn: text, unitLabel: text })],
      payments: [{ method: 'upi', amountPaise: 100, reference: text, chequeNo: '', chequeDate: null }],
      note: text,
    },
  });

  expect(html).not.toContain('<b id');
  expect(listTextLines(html)).toContain(`Bill to ${text}`);
});

it('previews the text of the PDF without its page footer', () => {
  const document = buildDocument();

  const pdfLines = listTextLines(renderPdfHtml(document, null));

  expect(listTextLines(renderPreviewHtml(document, null))).toEqual(pdfLines.slice(0, -2));
});

describe('pagination', () => {
  const lines = times(120, (index) => buildLine({ description: `Part-${index + 1}` }));
  const pages = splitPages(renderInvoice({ sale: { lines } }));

  it('keeps a one-line bill on one page', () => {
    expect(splitPages(renderInvoice())).toHaveLength(1);
  });

  it('prints each of 120 lines once, in order', () => {
    expect(
      pages
        .flat()
        .join(' ')
        .match(/Part-\d+/g),
    ).toEqual(lines.map((line) => line.description));
  });

  it('repeats the column heads on every page that has lines', () => {
    const pagesWithLines = pages.filter((page) => page.some((line) => line.includes('Part-')));

    expect(pagesWithLines).toHaveLength(4);
    for (const page of pagesWithLines) expect(page).toContain('# Item HSN Qty Rate GST Taxable Amount');
  });

  it('numbers the pages', () => {
    expect(pages.map((page) => page.at(-1))).toEqual(
      times(pages.length, (index) => `Page ${index + 1} of ${pages.length}`),
    );
  });

  it('uses more pages when descriptions wrap', () => {
    const longLines = lines.map((line) => ({ ...line, description: 'Stainless steel hinge '.repeat(5) }));

    expect(splitPages(renderInvoice({ sale: { lines: longLines } })).length).toBeGreaterThan(pages.length);
  });

  it('continues long terms on the next page', () => {
    const termPages = splitPages(renderInvoice({ business: { terms: 'No returns\n'.repeat(60) } }));

    expect(termPages.map((page) => page.includes('No returns'))).toEqual([true, true]);
  });
});

it('prints the delivery address', () => {
  const html = renderInvoice({ sale: { deliveryAddress: 'Godown 2\nRing Road' } });

  expect(listTextLines(html).join('|')).toContain('Deliver to: Godown 2|Ring Road');
});

it('prints each copy on its own page with its caption', () => {
  const pages = splitPages(renderAllCopiesHtml(buildDocument(), null));

  expect(pages.map((lines) => lines.find((line) => / for /.test(line)))).toEqual([
    'Original for recipient',
    'Duplicate for transporter',
    'Triplicate for supplier',
  ]);
});
