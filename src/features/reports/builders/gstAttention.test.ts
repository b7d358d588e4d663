import times from 'lodash/times';

import { applyVouchers } from '../../../../dev/node/writes';
import {
  buildBusiness,
  buildContext,
  buildItem,
  buildPendingVoucher,
  buildSale,
} from '../../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../../test/support/database';
import { JUNE } from '../../../../test/support/reportMonth';
import { buildTestReport, formatTable, readTableRows } from '../../../../test/support/reports';
import { createItemLine } from '../../../domain';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

const buildJuneReport = (name, fields) => buildTestReport(name, database, JUNE, fields);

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
