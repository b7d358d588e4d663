import { buildContext, buildParty, buildPendingVoucher, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../../test/support/database';
import { buildReturn, buildReversal } from '../../../../test/support/databaseDrafts';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, formatTable, readTableRows, STAFF } from '../../../../test/support/reports';
import { createBounce, createPayment } from '../../../domain';
import { REPORT_NAMES } from '../model';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);

it.each(REPORT_NAMES)('gives %s an empty message in a new shop', async (name) => {
  expect((await buildJuneReport(name)).emptyMessage).toEqual(expect.any(String));
});

it.each([
  ['party-statement', 'entries'],
  ['day-book', 'vouchers'],
])('names a bounced cheque in %s', async (name, tableId) => {
  const party = buildParty();
  const cheque = { ...createPayment('cheque', 5000), chequeNo: '445566', chequeDate: JUNE.from };
  const sale = buildSale({ party, payments: [cheque] });
  saveRecords(database, { parties: [party] });
  postVouchers(database, sale, createBounce(buildContext(), sale, { cheque, party, note: '' }));

  const rows = readTableRows(await buildJuneReport(name, { partyId: party.id }), tableId);

  expect(rows.flatMap((row) => row.cells)).toContain('Bounced cheque');
});

it('names the final number of a bill that was provisional when it was returned', async () => {
  const sale = buildSale({ party: buildParty() });
  postVouchers(database, sale, buildReturn(buildPendingVoucher(sale), 1));

  const [, noteRow] = readTableRows(await buildJuneReport('sales-register'), 'bills');

  expect(noteRow.cells).toContain('INV/2627/0001');
});

it('counts the cash of a cancelled bill that was kept as an advance', async () => {
  const [sale] = postVouchers(
    database,
    buildSale({ party: buildParty(), payments: [createPayment('cash', 40_000)] }),
  );
  postVouchers(database, buildReversal(sale, { keepsPaymentsAsAdvance: true }));

  expect(formatTable(await buildJuneReport('day-close'), 'methods')[0]).toBe('Cash | 400.00 | —');
});

it('gives staff no statement of a supplier', async () => {
  const supplier = buildParty({ type: 'supplier' });
  saveRecords(database, { parties: [supplier] });

  expect((await buildJuneReport('party-statement', { partyId: supplier.id, member: STAFF })).tables).toEqual(
    [],
  );
});
