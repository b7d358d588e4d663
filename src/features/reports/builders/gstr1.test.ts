import { buildBusiness, buildContext, buildParty, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../../test/support/database';
import { buildReturn, buildTaxedLine } from '../../../../test/support/databaseDrafts';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, getFigures, getTable, getTotal } from '../../../../test/support/reports';
import { createPayment, createReturnNote } from '../../../domain';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);

const getTaxableRupees = (report, tableIds) => tableIds.map((id) => getTotal(report, id, 'Taxable') / 100);

it('puts 1,000 sold to a buyer with a GSTIN in b2b and hsn_b2b, and nothing in hsn_b2c', async () => {
  postVouchers(
    database,
    buildSale({ party: buildParty({ gstin: '27AAACR5055K1Z7' }), lines: [buildTaxedLine(100_000)] }),
  );

  expect(getTaxableRupees(await buildJuneReport('gstr-1'), ['b2b', 'hsn_b2b', 'hsn_b2c'])).toEqual([
    1000, 1000, 0,
  ]);
});

it.each([
  ['2026-06-15', 100_000, 'b2cs'],
  ['2026-06-15', 100_001, 'b2cl'],
  ['2024-07-31', 250_000, 'b2cs'],
  ['2024-07-31', 250_001, 'b2cl'],
])('puts an inter-state bill of %s for %d without a GSTIN in %s', async (date, rupees, section) => {
  const lines = [buildTaxedLine(rupees * 100, { isTaxInclusive: true })];
  postVouchers(database, buildSale({ placeOfSupply: '29', lines }, buildContext({ date })));

  const report = await buildTestReport('gstr-1', database, { from: date, to: date });

  expect(['b2cs', 'b2cl'].filter((id) => getTable(report, id).rowCount > 0)).toEqual([section]);
});

it('counts a bill made under the composition scheme as billed without GST, not as nil-rated', async () => {
  const context = buildContext({ business: buildBusiness({ registration: 'composition' }) });
  postVouchers(database, buildSale({ lines: [buildTaxedLine(100_000)] }, context));

  const report = await buildJuneReport('gstr-1');

  expect(getFigures(report).Taxable).toBe(0);
  expect(report.notices[0].message).toBe('₹1,000 was billed without GST.');
});

it('leaves out a bill from before the business registered', async () => {
  const context = buildContext({ business: buildBusiness({ registration: 'unregistered', gstin: '' }) });
  postVouchers(database, buildSale({ lines: [buildTaxedLine(100_000)] }, context));

  expect(getFigures(await buildJuneReport('gstr-1')).Taxable).toBe(0);
});

it('leaves out and reports a bill of an earlier GSTIN', async () => {
  const context = buildContext({ business: buildBusiness({ gstin: '29AAGCB7383J1Z4', stateCode: '29' }) });
  postVouchers(database, buildSale({ lines: [buildTaxedLine(100_000)] }, context));

  const report = await buildJuneReport('gstr-1');

  expect(getFigures(report).Taxable).toBe(0);
  expect(report.notices[0].message).toBe('1 entry was made under another GSTIN.');
});

it('leaves out a credit note that is past its deadline', async () => {
  const sale = buildSale(
    { party: buildParty(), lines: [buildTaxedLine(100_000)] },
    buildContext({ date: '2025-03-31' }),
  );
  const [original] = postVouchers(database, sale);
  postVouchers(database, buildReturn(original, 1));

  const report = await buildJuneReport('gstr-1');

  expect(getFigures(report).Taxable).toBe(0);
  expect(report.notices).toEqual([]);
});

it('nets a walk-in return in b2cs', async () => {
  const [original] = postVouchers(
    database,
    buildSale({ lines: [buildTaxedLine(10_000, { qtyMilli: 3000 })] }),
  );
  const input = {
    original,
    earlierNotes: [],
    returnedQtysMilli: [1000],
    payments: [createPayment('cash', 11_800)],
    note: '',
  };
  postVouchers(database, createReturnNote(buildContext(), input));

  expect(getTaxableRupees(await buildJuneReport('gstr-1'), ['b2cs', 'cdnur'])).toEqual([200, 0]);
});

it('has one row for each rate of a bill, not for each line', async () => {
  const lines = [buildTaxedLine(10_000), buildTaxedLine(20_000), buildTaxedLine(5000, { gstRateBps: 500 })];
  postVouchers(database, buildSale({ party: buildParty({ gstin: '27AAACR5055K1Z7' }), lines }));

  expect(getTable(await buildJuneReport('gstr-1'), 'b2b').rowCount).toBe(2);
});
