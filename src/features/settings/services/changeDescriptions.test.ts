import { buildContext, buildItem, buildPendingVoucher } from '../../../../test/support/builders';
import { createOpeningStock } from '../../../domain';
import { describeChange, describeRefusal } from './changeDescriptions';

function buildStockChange(...names) {
  const entries = names.map((name) => ({ item: buildItem({ name }), qtyMilli: 1000, ratePaise: 5000 }));
  const voucher = buildPendingVoucher(createOpeningStock(buildContext(), entries));
  return { kind: 'records', records: [], vouchers: [voucher] };
}

it('names a refused opening stock, and counts its items', () => {
  expect(describeChange(buildStockChange('Sugar', 'Rice', 'Tea'))).toMatchObject({
    title: 'Opening stock',
    detail: 'Sugar and 2 more',
  });
});

it('asks for the file again when the opening stock of several items is refused', () => {
  const change = buildStockChange('Sugar', 'Rice');

  expect(describeRefusal({ change, reason: 'openingChanged' })).toMatch(/Import the file again/);
});

it('says that the other figure stands when the opening stock of one item is refused', () => {
  const change = buildStockChange('Sugar');

  expect(describeRefusal({ change, reason: 'openingChanged' })).toMatch(/that one stands/);
});
