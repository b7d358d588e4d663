import times from 'lodash/times';
import { parse } from 'papaparse';

import { applyVouchers } from '../../../../dev/node/writes';
import { buildBusiness, buildPendingVoucher, buildSale } from '../../../../test/support/builders';
import { createTestDatabase, postVouchers } from '../../../../test/support/database';
import { createJuneShop, JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, OWNER } from '../../../../test/support/reports';
import { runTask } from '../../tasks/runTask';
import { createAmountTable } from '../builders/tables';
import { REPORT_NAMES } from '../model';
import { createDataExportChunks } from './allData';
import { createCsvChunks } from './csv';
import { exceedsPdfLimit, renderReportHtml } from './pdf';

const { database } = createJuneShop();
const joinChunks = (chunks) => [...chunks].map((chunk) => chunk.text).join('');
const createCsv = (report) => joinChunks(createCsvChunks(report, 'Sample Stores'));
const createHtml = (report) => runTask(renderReportHtml(report, buildBusiness(), null));

function buildLineReport(lines) {
  const table = createAmountTable({ id: 'lines', title: 'Party', amount: 'Amount' }, lines);
  return { name: 'day-book', title: 'Day Book', period: 'June', range: JUNE, tables: [table] };
}

describe('CSV', () => {
  it.each(['=SUM(A1)', '+91 Traders', '-5 Stores', '@home', '=1+1\nsecond line', ' =1+1'])(
    'keeps the name %j as text',
    (label) => {
      const { data } = parse(createCsv(buildLineReport([{ label, paise: 100 }])), { skipEmptyLines: true });

      expect(data.at(-1)).toEqual([`'${label}`, '1']);
    },
  );

  it('writes a negative amount in crores as a plain number', () => {
    expect(createCsv(buildLineReport([{ label: 'Refund', paise: -12_345_678_905 }]))).toContain(
      '\r\nRefund,-123456789.05\r\n',
    );
  });

  it('starts with a byte order mark, so that Excel reads Hindi', () => {
    expect(createCsv(buildLineReport([{ label: 'चावल', paise: 100 }]))).toMatch(
      /^\ufeffSample Stores\r\n.*चावल,1\r\n$/s,
    );
  });

  it('is written in chunks of at most a page of rows', () => {
    const report = buildLineReport(times(1000, () => ({ label: 'Row', paise: 1 })));

    const lineCounts = [...createCsvChunks(report, '')].map(({ text }) => text.split('\r\n').length - 1);

    expect(Math.max(...lineCounts)).toBeLessThanOrEqual(100);
  });

  it('has the columns that the screen leaves out', async () => {
    const csv = createCsv(await buildTestReport('sales-register', database, JUNE));

    expect(csv).toContain(
      '2026-06-10,INV/2627/0003,Corner Bakery,,Sale,,27-Maharashtra,1200,0,26.25,26.25,52.5,0.5,1253',
    );
  });
});

describe('PDF', () => {
  it('keeps markup in a name as text', async () => {
    expect(await createHtml(buildLineReport([{ label: '<b>A & B</b>', paise: 100 }]))).toContain(
      '&lt;b&gt;A &amp; B&lt;/b&gt;',
    );
  });

  it('prints each row of a long table once', async () => {
    const html = await createHtml(
      buildLineReport(times(250, (index) => ({ label: `Row ${index}`, paise: index + 1 }))),
    );

    expect(html.match(/Row \d+/g)).toEqual(times(250, (index) => `Row ${index}`));
  });

  it('prints the empty message of an empty report', async () => {
    expect(await createHtml(await buildTestReport('day-book', createTestDatabase(), JUNE))).toContain(
      'Nothing was recorded',
    );
  });

  it.each([
    [2000, false],
    [2001, true],
  ])('with %d rows exceeds the limit: %s', (rowCount, isExceeded) => {
    expect(exceedsPdfLimit(buildLineReport(times(rowCount, () => ({ label: 'Row', paise: 1 }))))).toBe(
      isExceeded,
    );
  });
});

it.each(REPORT_NAMES)('exports %s with every text translated and every number defined', async (name) => {
  const report = await buildTestReport(name, database, JUNE, { partyId: 'bakery' });

  expect(createCsv(report) + (await createHtml(report))).not.toMatch(/reports\.\w|{{|undefined|NaN|\[object/);
});

describe('export of all data', () => {
  const header = { exportedAt: 1, business: buildBusiness(), members: [OWNER] };

  it('has every record and voucher', () => {
    const { business, items, parties, vouchers } = JSON.parse(
      joinChunks(createDataExportChunks(database, header)),
    );

    expect([business.name, items.length, parties.length, vouchers.length]).toEqual([
      'Sample Stores',
      4,
      4,
      18,
    ]);
  });

  /** Runs `write` after the first page of vouchers. Returns the ids of the exported vouchers. */
  function exportDuringWrite(shopDatabase, write) {
    let text = '';
    for (const chunk of createDataExportChunks(shopDatabase, header)) {
      text += chunk.text;
      if (chunk.doneCount === 100) write();
    }
    return JSON.parse(text).vouchers.map((voucher) => voucher.id);
  }

  it('has a pending bill that is posted during the export', () => {
    const shopDatabase = createTestDatabase();
    const sales = times(101, () => buildSale());
    applyVouchers(shopDatabase, sales.map(buildPendingVoucher));

    const ids = exportDuringWrite(shopDatabase, () => postVouchers(shopDatabase, ...sales));

    expect(ids).toEqual(sales.map((sale) => sale.id));
  });

  it('leaves out a bill that arrives during the export', () => {
    const shopDatabase = createTestDatabase();
    const sales = postVouchers(shopDatabase, ...times(101, () => buildSale()));

    const ids = exportDuringWrite(shopDatabase, () => postVouchers(shopDatabase, buildSale()));

    expect(ids).toEqual(sales.map((sale) => sale.id));
  });

  it('is valid JSON for an empty shop', () => {
    expect(JSON.parse(joinChunks(createDataExportChunks(createTestDatabase(), header))).vouchers).toEqual([]);
  });
});
