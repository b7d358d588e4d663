import times from 'lodash/times';

import {
  buildBusiness,
  buildContext,
  buildItem,
  buildParty,
  buildPendingVoucher,
  buildSale,
} from '../../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../../test/support/database';
import { JUNE } from '../../../../test/support/reportMonth';
import {
  buildTestReport,
  formatTable,
  getFigures,
  getTable,
  getTotal,
  readTableRows,
  STAFF,
} from '../../../../test/support/reports';
import { applyVouchers } from '../../../database';
import {
  createBounce,
  createItemLine,
  createLine,
  createOpeningStock,
  createPayment,
  createReturnNote,
  createReversal,
} from '../../../domain';
import { REPORT_NAMES } from '../model';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);
const buildTaxedLine = (ratePaise, fields = {}) =>
  createLine({ description: 'Goods', hsn: '8539', gstRateBps: 1800, ratePaise, ...fields });
const buildFullReturn = (original) =>
  createReturnNote(buildContext(), {
    original,
    earlierNotes: [],
    returnedQtysMilli: [1000],
    payments: [],
    note: '',
  });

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

it('adds a charge to the value of its HSN and not to the quantity', async () => {
  const lines = [buildTaxedLine(10_000, { qtyMilli: 2000 }), buildTaxedLine(5000, { isCharge: true })];
  postVouchers(database, buildSale({ party: buildParty(), lines }));

  const report = await buildJuneReport('hsn-summary');

  const [row] = report.tables.flatMap((table) => readTableRows(report, table.id));
  expect(row.cells).toEqual(expect.arrayContaining(['8539', 2000, 25_000]));
});

it('names the final number of a bill that was provisional when it was returned', async () => {
  const sale = buildSale({ party: buildParty() });
  postVouchers(database, sale, buildFullReturn(buildPendingVoucher(sale)));

  const [, noteRow] = readTableRows(await buildJuneReport('sales-register'), 'bills');

  expect(noteRow.cells).toContain('INV/2627/0001');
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

describe('GSTR-1', () => {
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

  it('counts a bill from the business’s composition days as billed without GST, not as nil-rated', async () => {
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
    postVouchers(database, buildFullReturn(original));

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

  it.each([
    [{ hsn: '9987' }, 'NA | 0'],
    [{ unit: 'custom', unitLabel: 'Dozen' }, 'DOZ | 1'],
    [{ unit: 'custom', unitLabel: 'plate' }, 'OTH | 1'],
  ])('gives a line with %j the UQC and quantity %s', async (fields, expectedText) => {
    postVouchers(database, buildSale({ lines: [buildTaxedLine(10_000, fields)] }));

    expect(formatTable(await buildJuneReport('hsn-summary'), 'hsn_b2c')[0]).toContain(`| ${expectedText} |`);
  });
});

describe('needs attention', () => {
  const itemWithoutHsn = buildItem({ hsn: '' });

  it('lists a bill that is not synced', async () => {
    database.transaction(() => applyVouchers(database, [buildPendingVoucher(buildSale())]));

    expect(formatTable(await buildJuneReport('gst-attention'), 'pending')).toEqual([
      '15 Jun 2026 | Sale | INV/2627/0001-K3F | Walk-in | 1,000.00 | Provisional',
    ]);
  });

  it('lists an item without an HSN once', async () => {
    saveRecords(database, { items: [itemWithoutHsn] });
    postVouchers(database, ...times(2, () => buildSale({ lines: [createItemLine(itemWithoutHsn)] })));

    expect(formatTable(await buildJuneReport('gst-attention'), 'missingHsn')).toEqual([
      'LED bulb | 2 | 200.00',
    ]);
  });

  it('uses an HSN that was added to the item after the sale', async () => {
    postVouchers(database, buildSale({ lines: [createItemLine(itemWithoutHsn)] }));
    saveRecords(database, { items: [{ ...itemWithoutHsn, hsn: '8539' }] });

    const report = await buildJuneReport('gstr-1');

    expect(report.notices).toEqual([]);
    expect(readTableRows(report, 'hsn_b2c')[0].cells[0]).toBe('8539');
  });

  it('lists only the bill that was posted into the period after it was locked', async () => {
    const booksLockedAt = Date.UTC(2026, 5, 21);
    const buildPostedAt = (date, createdAt) => buildSale({}, buildContext({ date, createdAt }));
    const [, lateBill] = postVouchers(
      database,
      buildPostedAt('2026-06-20', booksLockedAt - 1),
      buildPostedAt('2026-06-20', booksLockedAt + 1),
      buildPostedAt('2026-06-21', booksLockedAt + 2),
    );
    const business = buildBusiness({ booksLockedThrough: '2026-06-20', booksLockedAt });

    const rows = readTableRows(await buildJuneReport('gst-attention', { business }), 'late');

    expect(rows.map((row) => row.target.id)).toEqual([lateBill.id]);
  });
});

it('counts the cash of a cancelled bill that was kept as an advance', async () => {
  const [sale] = postVouchers(
    database,
    buildSale({ party: buildParty(), payments: [createPayment('cash', 40_000)] }),
  );
  postVouchers(
    database,
    createReversal(buildContext(), sale, { reason: 'Mistake', keepsPaymentsAsAdvance: true }),
  );

  expect(formatTable(await buildJuneReport('day-close'), 'methods')[0]).toBe('Cash | 400.00 | —');
});

it('gives staff no statement of a supplier', async () => {
  const supplier = buildParty({ type: 'supplier' });
  saveRecords(database, { parties: [supplier] });

  expect((await buildJuneReport('party-statement', { partyId: supplier.id, member: STAFF })).tables).toEqual(
    [],
  );
});

describe('a shop with more rows than a page', () => {
  const ROW_COUNT = 400;
  const party = buildParty();
  const largeDatabase = createTestDatabase();
  const buildLargeReport = (name, fields) => buildTestReport(name, largeDatabase, JUNE, fields);

  beforeAll(() => {
    const items = times(ROW_COUNT, () => buildItem());
    saveRecords(largeDatabase, { items, parties: [party] });
    const entries = items.map((item) => ({ item, qtyMilli: 3000, ratePaise: 5000 }));
    postVouchers(
      largeDatabase,
      createOpeningStock(buildContext({ date: '2026-05-01' }), entries),
      ...items.map((item) => buildSale({ party, lines: [createItemLine(item)] })),
      buildSale({ party }, buildContext({ date: '2026-07-01' })),
    );
  });

  it.each([
    ['sales-register', 'bills', 'Total', 11_800],
    ['stock-summary', 'items', 'Value', 10_000],
  ])('lists and sums every row of %s once', async (name, tableId, columnLabel, rowPaise) => {
    const report = await buildLargeReport(name);

    expect(new Set(readTableRows(report, tableId).map((row) => row.target.id)).size).toBe(ROW_COUNT);
    expect(getTotal(report, tableId, columnLabel)).toBe(ROW_COUNT * rowPaise);
  });

  it('runs a statement’s balance across pages', async () => {
    const report = await buildLargeReport('party-statement', { partyId: party.id });

    expect(readTableRows(report, 'entries').at(-1).cells.at(-1)).toBe(ROW_COUNT * 11_800);
  });

  it('ages every bill of a past date', async () => {
    expect(getTotal(await buildLargeReport('dues-by-age'), 'toCollect', '1–30 days')).toBe(
      ROW_COUNT * 11_800,
    );
  });
});
