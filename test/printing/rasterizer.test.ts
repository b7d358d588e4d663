import { readFileSync } from 'node:fs';

import { skiaRasterizer } from '../../src/device/printing/skiaRasterizer';
import { encodeReceipt } from '../../src/features/printing/services/receipt/encodeReceipt';
import { createCenteredRow, createTextRow } from '../../src/features/printing/services/receipt/rows';
import { decodeEscPos } from './support/escPosDecoder';
import { loadSkia } from './support/nodeSkia';

jest.mock('@shopify/react-native-skia', () => jest.requireActual('./support/nodeSkia').skiaModule);

beforeAll(loadSkia);

/** Returns the printed image of `row`, with the first and last columns that have a black dot. */
async function printRow(row, widthMm = 58) {
  const [image] = decodeEscPos(await encodeReceipt([row], widthMm, skiaRasterizer), widthMm).images;
  const blackColumns = Array.from(image.dots).flatMap((dot, index) => (dot ? index % image.width : []));
  return { ...image, firstColumn: Math.min(...blackColumns), lastColumn: Math.max(...blackColumns) };
}

const printText = (text, widthMm?) => printRow(createTextRow(text), widthMm);

it.each([
  ['Hindi', 'कमल', 'नमक'],
  ['Tamil', 'படம', 'கடல'],
])('draws distinct glyphs for %s words of equal length', async (_language, firstWord, secondWord) => {
  const [first, second] = [await printText(firstWord), await printText(secondWord)];

  expect(first.dots).not.toEqual(second.dots);
});

it('shapes a Hindi conjunct into one glyph', async () => {
  const conjunct = await printText('क्ष');
  const separateLetters = await printText('क्\u200cष');

  expect(conjunct.lastColumn).toBeLessThan(0.75 * separateLetters.lastColumn);
});

it.each([
  [58, 384],
  [80, 576],
])('fills %i mm paper with %i dots', async (widthMm, widthDots) => {
  expect((await printText('चावल', widthMm)).width).toBe(widthDots);
});

it('wraps a long name onto further lines', async () => {
  const oneLine = await printText('बासमती चावल');
  const wrapped = await printText('बासमती चावल '.repeat(8));

  expect(wrapped.height).toBeGreaterThanOrEqual(2 * oneLine.height);
});

it('centres a heading', async () => {
  const { firstColumn, lastColumn, width } = await printRow(createCenteredRow('किराना भंडार'));

  expect(Math.abs(firstColumn - (width - lastColumn))).toBeLessThan(6);
});

it('draws an amount at the right edge', async () => {
  const { lastColumn } = await printRow(createTextRow('2 किलो x 45.00', '90.00'));

  expect(lastColumn).toBeGreaterThan(378);
});

it('wraps a long value beside its label', async () => {
  const { firstColumn, height } = await printRow(createTextRow('Supplier bill', 'बिल संख्या '.repeat(6)));

  expect(firstColumn).toBeLessThan(6);
  expect(height).toBeGreaterThan(48);
});

it('scales a 1,024-pixel logo down to 144 dots', async () => {
  const dataUri = `data:image/png;base64,${readFileSync('assets/icon.png', 'base64')}`;

  expect(await printRow({ kind: 'image', dataUri })).toMatchObject({ width: 144, height: 144 });
});

it('returns null for a logo that is not an image', async () => {
  expect(await skiaRasterizer.drawImage('data:image/png;base64,AAAA', { width: 8, height: 8 })).toBeNull();
});
