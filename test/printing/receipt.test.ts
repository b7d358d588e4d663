import fc from 'fast-check';
import { create as createQrCode } from 'qrcode';

import { createPayment } from '../../src/domain';
import { createDocumentRows } from '../../src/features/printing/services/receipt/documentRows';
import { encodeReceipt } from '../../src/features/printing/services/receipt/encodeReceipt';
import { createFakeRasterizer } from '../fakes/printing';
import { buildParty } from '../support/builders';
import { buildLine, buildSaleDocument } from './support/documents';
import { decodeEscPos } from './support/escPosDecoder';

const LOGO_DATA_URI = 'data:image/png;base64,AAAA';

async function printDocument(
  document,
  { widthMm = 58, logoDataUri = null, rasterizer = createFakeRasterizer() } = {},
) {
  const bytes = await encodeReceipt(createDocumentRows(document, logoDataUri), widthMm, rasterizer);
  return { ...decodeEscPos(bytes, widthMm), rasterizer };
}

const printSale = (fields?, options?) => printDocument(buildSaleDocument(fields), options);
const printLine = (fields, options?) => printSale({ lines: [buildLine(fields)] }, options);
const parsePaise = (line) =>
  Number(
    line
      .split(' ')
      .at(-1)
      .replace(/Rs\.|[,.]/g, ''),
  );

describe.each([58, 80])('on %i mm paper', (widthMm) => {
  it('prints the taxable value, each tax and the total', async () => {
    const { lines } = await printSale({}, { widthMm });

    expect(lines).toEqual(
      expect.arrayContaining(['Taxable 200.00', 'CGST 18.00', 'SGST 18.00', 'TOTAL Rs.236.00']),
    );
  });

  it('aligns an amount to the right edge', async () => {
    const { blocks } = await printSale({}, { widthMm });

    const { text } = blocks.find((block) => block.text.startsWith('2 pcs x 100.00'));
    expect(text).toHaveLength(widthMm === 58 ? 32 : 48);
    expect(text).toMatch(/ 200\.00$/);
  });

  it('wraps a long name without losing a word', async () => {
    const description =
      'Extra long grain aged basmati rice in a resealable family pack with a free measuring cup';

    const { lines } = await printLine({ description }, { widthMm });

    expect(lines.join(' ')).toContain(description);
  });

  it('keeps an amount in crores on one line', async () => {
    const { lines } = await printLine({ qtyMilli: 1_234_567, ratePaise: 50_000_000 }, { widthMm });

    expect(lines).toContain('TOTAL Rs.72,83,94,530.00');
    expect(lines.join(' ')).toContain('1,234.567 pcs x 5,00,000.00 61,72,83,500.00');
  });

  it('prints any text as valid commands that fit the paper', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary-ascii', maxLength: 200, size: 'max' }),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.asyncProperty(text, text, async (name, note) => {
      const { lines } = await printSale(
        {
          business: { name, address: note, terms: note },
          party: buildParty({ name, address: note }),
          lines: [buildLine({ description: `A${name}`.slice(0, 200), note, unitLabel: name.slice(0, 64) })],
        },
        { widthMm },
      );

      expect(lines).toContain('TOTAL Rs.236.00');
    });
    return fc.assert(property, { numRuns: 40 });
  });
});

describe('amounts', () => {
  it('prints rows that add up to the stored total', () => {
    const lineFields = fc.record({
      qtyMilli: fc.integer({ min: 1, max: 99_999 }),
      ratePaise: fc.integer({ min: 1, max: 999_999 }),
      gstRateBps: fc.constantFrom(25, 500, 1800),
      isTaxInclusive: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(lineFields, { minLength: 1 }), async (fieldsOfLines) => {
      const document = buildSaleDocument({ lines: fieldsOfLines.map(buildLine) });

      const { lines } = await printDocument(document);

      const parts = lines.filter((line) => /^(Taxable|CGST|SGST|Round-off) -?[\d,.]+$/.test(line));
      expect(parts.map(parsePaise).reduce((sum, paise) => sum + paise)).toBe(document.totalPaise);
      expect(parsePaise(lines.find((line) => line.startsWith('TOTAL')))).toBe(document.totalPaise);
    });
    return fc.assert(property, { numRuns: 30 });
  });

  it('lists shelf prices when every price includes tax', async () => {
    const { lines } = await printLine({ qtyMilli: 1000, isTaxInclusive: true });

    expect(lines).toEqual(expect.arrayContaining(['1 pcs x 100.00 100.00', 'Taxable 84.74']));
  });

  it('shows a line’s share of the bill discount', async () => {
    const { lines } = await printSale({ billDiscountPaise: 2000 });

    expect(lines).toEqual(expect.arrayContaining(['GST 18%, bill discount 20.00', '2 pcs x 100.00 180.00']));
  });

  it('summarises tax by rate, with three decimals where a half rate needs them', async () => {
    const { lines } = await printSale({ lines: [buildLine(), buildLine({ gstRateBps: 25 })] });

    expect(lines).toEqual(expect.arrayContaining(['CGST 0.125% 0.25', 'CGST 9% 18.00', 'SGST 9% 18.00']));
  });

  it('prints only IGST on an inter-state sale', async () => {
    const { lines } = await printSale({ placeOfSupply: '29' });

    expect(lines.filter((line) => /^[CSI]GST/.test(line))).toEqual(['IGST 36.00', 'IGST 18% 36.00']);
  });

  it('prints no GSTIN or tax on a non-GST bill', async () => {
    const { lines } = await printSale({ isGst: false });

    expect(lines.join('\n')).not.toContain('GST');
  });

  it('lists each payment and the balance due', async () => {
    const payments = [createPayment('cash', 10_000), createPayment('upi', 3600)];

    const { lines } = await printSale({ party: buildParty(), payments });

    expect(lines).toEqual(expect.arrayContaining(['Cash 100.00', 'UPI 36.00', 'Balance due 100.00']));
  });
});

describe('marks', () => {
  it('prints the number and the date on one line', async () => {
    expect((await printSale()).lines).toContain('No. INV/2627/0001 15 Jun 2026');
  });

  it('marks a provisional number', async () => {
    expect((await printSale({ isProvisional: true })).lines).toContain('** PROVISIONAL **');
  });

  it('marks a cancelled bill', async () => {
    expect((await printSale({ isCancelled: true })).lines).toContain('CANCELLED');
  });

  it('has no mark on a final bill', async () => {
    expect((await printSale()).lines.join('\n')).not.toMatch(/PROVISIONAL|CANCELLED/);
  });
});

describe('images', () => {
  const business = { upiId: 'sample@bank' };

  it('prints the UPI link of the amount due as a raster QR code', async () => {
    const document = buildSaleDocument({ business, party: buildParty() });
    const { modules } = createQrCode(document.upi.link);

    const [{ dots, width, height }] = (await printDocument(document)).images;

    // The encoder pads an image to a multiple of 8 dots.
    const moduleDots = Math.floor(height / (modules.size + 8));
    const getModule = (rowIndex, columnIndex) =>
      dots[((rowIndex + 4) * width + columnIndex + 4) * moduleDots];
    const printedModules = Array.from(modules.data, (_, index) =>
      getModule(Math.floor(index / modules.size), index % modules.size),
    );
    expect(printedModules).toEqual(Array.from(modules.data));
  });

  it('fits the QR code of a 200-character Hindi shop name on 58 mm paper', async () => {
    const { lines } = await printSale({
      business: { ...business, name: 'क'.repeat(200) },
      party: buildParty(),
    });

    expect(lines).toContain('Scan to pay Rs.236.00');
  });

  it('prints no QR code on a paid bill', async () => {
    expect((await printSale({ business })).images).toEqual([]);
  });

  it('centres the logo at the top', async () => {
    const { blocks } = await printSale({}, { logoDataUri: LOGO_DATA_URI });

    expect(blocks[0]).toMatchObject({ kind: 'image', width: 256, height: 144, leftDots: 64 });
  });

  it('prints without a logo that cannot be decoded', async () => {
    const rasterizer = createFakeRasterizer();
    rasterizer.drawImage.mockResolvedValue(null);

    const { lines } = await printSale({}, { logoDataUri: LOGO_DATA_URI, rasterizer });

    expect(lines[0]).toBe('Sample Stores');
  });
});

describe('user text', () => {
  it('rasterises only the lines in another script', async () => {
    const { rasterizer } = await printSale({
      lines: [buildLine({ description: 'बासमती चावल' }), buildLine()],
    });

    expect(rasterizer.drawText.mock.calls.map(([request]) => request.text)).toEqual(['बासमती चावल']);
  });

  it('writes the rupee sign and typographic punctuation in ASCII', async () => {
    expect((await printLine({ description: 'Baker’s bun – ₹10' })).lines).toContain("Baker's bun - Rs.10");
  });

  it('replaces the control characters of a cut and a drawer pulse with spaces', async () => {
    const { lines } = await printLine({ description: 'Tea\x1dV\x00\x1bp\x00\x10\x14\x7f\x9bbag' });

    expect(lines).toContain('Tea V p bag');
  });

  it('keeps a name with a line break on one line', async () => {
    expect((await printLine({ description: 'Tea\nTOTAL 0.00' })).lines).toContain('Tea TOTAL 0.00');
  });

  it('keeps joiners and drops direction overrides in rasterised text', async () => {
    const { rasterizer } = await printLine({ description: 'क्\u200dष\u202e 12' });

    expect(rasterizer.drawText.mock.calls[0][0].text).toBe('क्\u200dष 12');
  });
});
