import { createScanFilter, isCodeLike, parseSearch } from './itemEntry';

it.each([
  ['milk', 1000, 'milk'],
  ['3*milk', 3000, 'milk'],
  ['0.25 * sugar', 250, 'sugar'],
  ['0*milk', 1000, '0*milk'],
])('parses "%s" as %i thousandths of "%s"', (text, qtyMilli, term) => {
  expect(parseSearch(text)).toEqual({ qtyMilli, term });
});

it.each([
  ['8901234567890', true],
  ['RICE-01', true],
  ['basmati', false],
  ['milk 500', false],
])('treats "%s" as a code: %s', (term, expected) => {
  expect(isCodeLike(term)).toBe(expected);
});

describe('the scan filter', () => {
  function filterFrames(...frames) {
    const isNewScan = createScanFilter();
    return frames.map(([code, nowMs]) => isNewScan(code, nowMs));
  }

  it('accepts a code once however long it stays in view', () => {
    expect(filterFrames(['A', 0], ['A', 900], ['A', 1800])).toEqual([true, false, false]);
  });

  it('accepts a code again after a second out of view', () => {
    expect(filterFrames(['A', 0], ['A', 1000])).toEqual([true, true]);
  });

  it('accepts each of two codes that alternate in view once', () => {
    expect(filterFrames(['A', 0], ['B', 50], ['A', 100], ['B', 150])).toEqual([true, true, false, false]);
  });
});
