import { buildParty, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../../test/support/database';
import { buildTaxedLine } from '../../../../test/support/databaseDrafts';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, formatTable, readTableRows } from '../../../../test/support/reports';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);

it('adds a charge to the value of its HSN and not to the quantity', async () => {
  const lines = [buildTaxedLine(10_000, { qtyMilli: 2000 }), buildTaxedLine(5000, { isCharge: true })];
  postVouchers(database, buildSale({ party: buildParty(), lines }));

  const report = await buildJuneReport('hsn-summary');

  const [row] = report.tables.flatMap((table) => readTableRows(report, table.id));
  expect(row.cells).toEqual(expect.arrayContaining(['8539', 2000, 25_000]));
});

it.each([
  [{ hsn: '9987' }, 'NA | 0'],
  [{ unit: 'custom', unitLabel: 'Dozen' }, 'DOZ | 1'],
  [{ unit: 'custom', unitLabel: 'plate' }, 'OTH | 1'],
])('gives a line with %j the UQC and quantity %s', async (fields, expectedText) => {
  postVouchers(database, buildSale({ lines: [buildTaxedLine(10_000, fields)] }));

  expect(formatTable(await buildJuneReport('hsn-summary'), 'hsn_b2c')[0]).toContain(`| ${expectedText} |`);
});
