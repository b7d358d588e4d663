import { buildContext, buildParty, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../../test/support/database';
import { buildReturn } from '../../../../test/support/databaseDrafts';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, formatTable } from '../../../../test/support/reports';

const buildSaleOn = (date) => buildSale({ party: buildParty() }, buildContext({ date }));

async function listIssuedInJune(database) {
  return formatTable(await buildTestReport('gstr-1', database, JUNE), 'documents');
}

it('has no gap where a commercial credit note was made between two GST ones', async () => {
  const database = createTestDatabase();
  const sales = postVouchers(database, ...['2026-05-01', '2025-03-31', '2026-05-02'].map(buildSaleOn));

  postVouchers(database, ...sales.map((sale) => buildReturn(sale, 1)));

  expect(await listIssuedInJune(database)).toContain('Credit note | CN/2627/0001 | CN/2627/0002 | 2 | 0');
});

it('leaves out the number of a bill that was backdated to another month', async () => {
  const database = createTestDatabase();
  postVouchers(database, ...['2026-06-01', '2026-05-31', '2026-06-02', '2026-06-30'].map(buildSaleOn));

  expect((await listIssuedInJune(database)).slice(0, 2)).toEqual([
    'Sale | INV/2627/0001 | INV/2627/0001 | 1 | 0',
    'Sale | INV/2627/0003 | INV/2627/0004 | 2 | 0',
  ]);
});
