import times from 'lodash/times';

import { buildContext, buildItem, buildParty, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../../test/support/database';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, getTotal, readTableRows } from '../../../../test/support/reports';
import { createItemLine, createOpeningStock } from '../../../domain';

describe('a shop with more rows than a page', () => {
  const ROW_COUNT = 400;
  const party = buildParty();
  const database = createTestDatabase();
  const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);

  beforeAll(() => {
    const items = times(ROW_COUNT, () => buildItem());
    saveRecords(database, { items, parties: [party] });
    const entries = items.map((item) => ({ item, qtyMilli: 3000, ratePaise: 5000 }));
    postVouchers(
      database,
      createOpeningStock(buildContext({ date: '2026-05-01' }), entries),
      ...items.map((item) => buildSale({ party, lines: [createItemLine(item)] })),
      buildSale({ party }, buildContext({ date: '2026-07-01' })),
    );
  });

  it.each([
    ['sales-register', 'bills', 'Total', 11_800],
    ['stock-summary', 'items', 'Value', 10_000],
  ])('lists and sums every row of %s once', async (name, tableId, columnLabel, rowPaise) => {
    const report = await buildJuneReport(name);

    expect(new Set(readTableRows(report, tableId).map((row) => row.target.id)).size).toBe(ROW_COUNT);
    expect(getTotal(report, tableId, columnLabel)).toBe(ROW_COUNT * rowPaise);
  });

  it('continues a statement’s running balance across pages', async () => {
    const report = await buildJuneReport('party-statement', { partyId: party.id });

    expect(readTableRows(report, 'entries').at(-1).cells.at(-1)).toBe(ROW_COUNT * 11_800);
  });

  it('ages every bill of a past date', async () => {
    expect(getTotal(await buildJuneReport('dues-by-age'), 'toCollect', '1–30 days')).toBe(ROW_COUNT * 11_800);
  });
});
