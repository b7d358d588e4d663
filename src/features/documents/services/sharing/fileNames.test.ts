import { sanitizeFileName } from './fileNames';

it.each([
  ['Tax Invoice INV/2627/0001.pdf', 'Tax-Invoice-INV-2627-0001.pdf'],
  ['../../books.db', 'books.db'],
  ['Statement श्री गणेश #1?.pdf', 'Statement-श्री-गणेश-1.pdf'],
  ['Statement (Corner Bakery).csv', 'Statement-Corner-Bakery.csv'],
  ['???.pdf', 'document.pdf'],
  [`${'a'.repeat(300)}.json`, `${'a'.repeat(60)}.json`],
])('sanitizes file name %#', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});
