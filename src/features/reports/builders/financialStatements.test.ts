import { buildContext, buildItem, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../../test/support/database';
import { buildTestReport, getFigures } from '../../../../test/support/reports';
import { createOpeningStock } from '../../../domain';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

describe('opening stock of 50,000 entered in the middle of the year', () => {
  const YEAR = { from: '2026-04-01', to: '2027-03-31' };
  beforeEach(() => {
    const item = buildItem();
    saveRecords(database, { items: [item] });
    const entries = [{ item, qtyMilli: 500_000, ratePaise: 10_000 }];
    postVouchers(database, buildSale(), createOpeningStock(buildContext({ date: '2026-10-01' }), entries));
  });

  it('leaves the profit of 1,000 unchanged', async () => {
    expect(getFigures(await buildTestReport('profit-and-loss', database, YEAR))['Net profit']).toBe(1000);
  });

  it('keeps the Balance Sheet balanced', async () => {
    const report = await buildTestReport('balance-sheet', database, YEAR);

    expect(getFigures(report)).toEqual({ Assets: 51_000, 'Liabilities and capital': 51_000 });
  });
});
