import { buildBusiness, buildItem } from '../../../../test/support/builders';
import { toItemRecords, toItemValues } from './itemForm';

const item = buildItem();

it.each([
  ['is without the tax that a regular business claims', {}, {}, 10_000],
  ['includes tax that the business does not claim', {}, { claimsInputCredit: false }, 11_800],
  ['includes the tax of a composition business', {}, { registration: 'composition' }, 11_800],
  ['equals a purchase rate that excludes tax', { isPurchaseTaxInclusive: false }, {}, 11_800],
  ['equals a typed cost', { openingCost: '90' }, {}, 9000],
])('the opening cost at a purchase rate of ₹118 %s', (_case, fields, businessFields, expectedPaise) => {
  const values = {
    ...toItemValues({ item, cost: null }),
    purchaseRate: '118',
    isPurchaseTaxInclusive: true,
    openingQty: '5',
    ...fields,
  };

  expect(toItemRecords(values, item, buildBusiness(businessFields)).openingStock.ratePaise).toBe(
    expectedPaise,
  );
});
