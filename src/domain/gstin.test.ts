import { isValidGstin } from '.';

// The numbers come from python-stdnum's public tests.
it.each([
  '02AAACC1206D1ZS',
  '07AAACC1206D2ZH',
  '10AAACC1206D3ZT',
  '20AAACC1206D1ZU',
  '27AAACI1681G1ZP',
  '33AAACC1206D1ZN',
  '38AAACU5552C1ZG',
])('accepts %s', (gstin) => {
  expect(isValidGstin(gstin)).toBe(true);
});

it('accepts lower case and spaces', () => {
  expect(isValidGstin(' 27 aapfu0939f 1zv ')).toBe(true);
});

it.each([
  ['a wrong check character', '27AAPFU0939F1ZW'],
  ['14 characters', '27AAPFU0939F1Z'],
  ['no Z in the 14th position', '27AAPFU0939F1AA'],
])('rejects %s', (_fault, gstin) => {
  expect(isValidGstin(gstin)).toBe(false);
});
