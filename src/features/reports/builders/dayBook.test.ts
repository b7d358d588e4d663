import { buildContext, buildItem } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../../test/support/database';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, readTableRows } from '../../../../test/support/reports';
import { createAdjustment, createOpeningStock } from '../../../domain';

const buildEntry = (name) => ({ item: buildItem({ name }), qtyMilli: 1000, ratePaise: 5000 });

it.each([
  ['Sugar', createOpeningStock(buildContext(), [buildEntry('Sugar')])],
  ['Sugar and 2 more', createOpeningStock(buildContext(), ['Sugar', 'Rice', 'Tea'].map(buildEntry))],
  ['Sugar · Found in count', createAdjustment(buildContext(), [buildEntry('Sugar')], 'Found in count')],
])('lists a stock entry as "%s"', async (expectedName, voucher) => {
  const database = createTestDatabase();
  postVouchers(database, voucher);

  const [row] = readTableRows(await buildTestReport('day-book', database, JUNE), 'vouchers');

  expect(row.cells).toContain(expectedName);
});
