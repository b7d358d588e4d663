import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { applyServerRecords, applyVouchers } from '../../../dev/node/writes';
import { buildBusiness } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/database';
import { HISTORY_RANGE, historyArbitrary } from '../../../test/support/databaseHistory';
import { buildTestReport, getFigures, getTotal, readTableRows, STAFF } from '../../../test/support/reports';
import { getAccountTotals, getItem, getItemTotals } from '../../database';
import { addDays, redactForStaff, sumTaxAmounts } from '../../domain';
import { runTask } from '../tasks/runTask';
import { calculateGstr1 } from './gst/gstr1';
import { countRows, REPORT_NAMES } from './model';

const dayIndexArbitrary = fc.integer({ min: -5, max: 95 });
const rangeArbitrary = fc.tuple(dayIndexArbitrary, dayIndexArbitrary).map((dayIndexes) => ({
  from: addDays(HISTORY_RANGE.from, Math.min(...dayIndexes)),
  to: addDays(HISTORY_RANGE.from, Math.max(...dayIndexes)),
}));

function loadDatabase({ records }, vouchers) {
  const database = createTestDatabase();
  database.transaction(() => {
    applyServerRecords(database, records);
    applyVouchers(database, vouchers);
  });
  return database;
}

function checkProperty(assertProperty, numRuns = 30) {
  const property = fc.asyncProperty(historyArbitrary, rangeArbitrary, (history, range) =>
    assertProperty(loadDatabase(history, history.vouchers), range, history),
  );
  return fc.assert(property, { numRuns });
}

/** The same shop as it stood at the end of `date`. */
const loadDatabaseThrough = (history, date) =>
  loadDatabase(
    history,
    history.vouchers.filter((voucher) => voucher.date <= date),
  );

it('has equal debits and credits in the Trial Balance for any range', () =>
  checkProperty(async (database, range) => {
    const report = await buildTestReport('trial-balance', database, range);

    expect(getTotal(report, 'accounts', 'Opening')).toBe(0);
    expect(getTotal(report, 'accounts', 'Debits in period')).toBe(
      getTotal(report, 'accounts', 'Credits in period'),
    );
    expect(getTotal(report, 'accounts', 'Closing debit')).toBe(
      getTotal(report, 'accounts', 'Closing credit'),
    );
  }));

it('has equal sides in the Balance Sheet for any range', () =>
  checkProperty(async (database, range) => {
    const figures = getFigures(await buildTestReport('balance-sheet', database, range));

    expect(figures.Assets).toBe(figures['Liabilities and capital']);
  }));

it('gives a net profit that equals income less the cost of goods and expenses', () =>
  checkProperty(async (database, range) => {
    const report = await buildTestReport('profit-and-loss', database, range);
    const [income, goodsCost, expenses] = report.tables.map(({ id }) => getTotal(report, id, 'Amount'));
    const { label, paise } = report.figures[1];

    expect(label === 'Net loss' ? -paise : paise).toBe(income - goodsCost - expenses);
  }));

it('agrees in the Stock Summary with the items list of the range’s last day', () =>
  checkProperty(async (database, range, history) => {
    const report = await buildTestReport('stock-summary', database, range);
    const earlierDatabase = loadDatabaseThrough(history, range.to);

    const rows = readTableRows(report, 'items');
    for (const { cells, target } of rows) {
      const [opening, stockIn, stockOut, closing, , value] = cells.slice(4);
      const { qtyMilli, valuePaise } = getItem(earlierDatabase, target.id);
      expect([opening + stockIn - stockOut, closing, value]).toEqual([qtyMilli, qtyMilli, valuePaise]);
    }
    const { stockValuePaise } = getItemTotals(earlierDatabase);
    expect(getTotal(report, 'items', 'Value')).toBe(stockValuePaise);
    expect(sumBy(rows, ({ cells }) => cells.at(-1))).toBe(stockValuePaise);
  }));

it('agrees to the paisa between GSTR-1’s sections, its HSN table and the Output GST accounts', () =>
  checkProperty(async (database, range) => {
    const { documents, b2cs, nil, hsn } = await runTask(
      calculateGstr1(database, { ...range, gstin: buildBusiness().gstin }),
    );
    const sections = sumTaxAmounts([...Object.values(documents).flat(), ...b2cs]);
    sections.taxablePaise += sumBy(nil.flatMap((row) => Object.values(row.amountsPaise)));
    const getNetCredit = (accountId) => {
      const { debitPaise, creditPaise } = getAccountTotals(database, accountId, range);
      return creditPaise - debitPaise;
    };

    expect(sumTaxAmounts([...hsn.b2b, ...hsn.b2c])).toEqual(sections);
    expect(sections).toMatchObject({
      cgstPaise: getNetCredit('outputCgst'),
      sgstPaise: getNetCredit('outputSgst'),
      igstPaise: getNetCredit('outputIgst'),
    });
  }));

it('takes the credit in GSTR-3B that the Input GST accounts received', () =>
  checkProperty(async (database, range) => {
    const report = await buildTestReport('gst-to-pay', database, range);
    const accounts = ['inputCgst', 'inputSgst', 'inputIgst'].map((id) =>
      getAccountTotals(database, id, range),
    );

    expect(report.figures[2].paise).toBe(sumBy(accounts, (totals) => totals.debitPaise - totals.creditPaise));
  }));

it('ages the dues of a past date as they stood on that date', () =>
  checkProperty(async (database, range, history) => {
    const report = await buildTestReport('dues-by-age', database, range);
    const earlierReport = await buildTestReport('dues-by-age', loadDatabaseThrough(history, range.to), range);

    for (const { id } of report.tables)
      expect(readTableRows(report, id)).toEqual(readTableRows(earlierReport, id));
  }));

it('gives staff the same sales from their redacted replica as from the full books', () =>
  checkProperty(async (database, range, history) => {
    const staffDatabase = loadDatabase(history, history.vouchers.map(redactForStaff).filter(Boolean));

    for (const name of ['day-close', 'sales-executives']) {
      const [full, redacted] = await Promise.all(
        [database, staffDatabase].map((source) => buildTestReport(name, source, range, { member: STAFF })),
      );
      expect(redacted.figures).toEqual(full.figures);
    }
  }));

it('reads as many rows as each report counts', () =>
  checkProperty(async (database, range) => {
    for (const name of REPORT_NAMES) {
      const report = await buildTestReport(name, database, range, { partyId: 'bakery' });

      expect(report.tables.flatMap(({ id }) => readTableRows(report, id))).toHaveLength(countRows(report));
    }
  }, 10));
