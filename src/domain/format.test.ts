import { formatAmount, formatCount, formatQty, formatRupees } from '.';

it('groups digits in lakhs and crores', () => {
  expect(formatAmount(11_230_000_005)).toBe('11,23,00,000.05');
});

it('omits the paise of a whole-rupee amount', () => {
  expect(formatRupees(67_400)).toBe('₹674');
});

it('puts the minus sign before the rupee sign', () => {
  expect(formatRupees(-32)).toBe('−₹0.32');
});

it('groups only the whole part of a quantity', () => {
  expect(formatQty(1_200_125)).toBe('1,200.125');
});

it.each([
  [116, '116'],
  [10_000, '10,000'],
  [100_000, '1,00,000'],
])('groups the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
