import { formatDecimal, parseDecimal } from '.';

it.each([
  ['1,200.50', 120_050],
  ['1,23,456.00', 12_345_600],
  ['₹ 99', 9900],
  ['Rs. 99/-', 9900],
  ['18%', 1800],
  ['.5', 50],
  ['2.500', 250],
  ['-₹5', -500],
])('parses "%s"', (text, expected) => {
  expect(parseDecimal(text, 2)).toBe(expected);
});

it.each(['', 'abc', '.', '1,5', '0,500', '1.2.3', '1e3', '1.005', '99999999999999999999'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text, 2)).toBeNull();
  },
);

it('formats a quantity without trailing zeros', () => {
  expect(formatDecimal(-2500, 3)).toBe('-2.5');
});
