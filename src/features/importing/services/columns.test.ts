import { i18n, LANGUAGES } from '../../../i18n';
import { assignColumn, matchColumns } from './columns';
import { FIELDS, IMPORT_KINDS } from './fields';

test.each([
  [
    'Vyapar',
    'Item name*,Item code,Default Mrp,Sale price,Tax Rate,Base Unit (x)',
    { name: 0, sku: 1, saleRate: 3, gstRate: 4, unit: 5 },
  ],
  [
    'myBillBook',
    'Item Name* (mandatory field),Sales Price,GST Tax Rate(%),Current stock',
    { name: 0, saleRate: 1, gstRate: 2, openingQty: 3 },
  ],
  ['Tally', 'Stock Item Name,Part No.,HSN/SAC,Units', { name: 0, sku: 1, hsn: 2, unit: 3 }],
  ['Hindi', 'सामान का नाम,क़ीमत (₹),मात्रा', { name: 0, saleRate: 1, openingQty: 2 }],
  ['handmade', 'ITEM_NAME,Rate in Rs,Opening,Closing', { name: 0, saleRate: 1, openingQty: 3 }],
])('matches %s headings', (_, headings, expected) => {
  expect(matchColumns(headings.split(','), 'items')).toEqual(expected);
});

test.each(LANGUAGES.flatMap((language) => IMPORT_KINDS.map((kind) => [language, kind])))(
  'matches every %s label of %s, which the template uses as its heading',
  (language, kind) => {
    const labels = FIELDS[kind].map((field) => i18n.t(`importing.fields.${field}`, { lng: language }));
    const expected = Object.fromEntries(FIELDS[kind].map((field, index) => [field, index]));
    expect(matchColumns(labels, kind)).toEqual(expected);
  },
);

test('assigning a column takes it from its previous field', () => {
  expect(assignColumn({ name: 0, saleRate: 1 }, 'purchaseRate', 1)).toEqual({ name: 0, purchaseRate: 1 });
});
