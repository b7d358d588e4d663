import fc from 'fast-check';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
  applyServerRecords,
  applyVouchers,
  recomputeItemFigures,
  removePendingVouchers,
} from '../../dev/node/writes';
import { buildPendingVoucher } from '../../test/support/builders';
import { createTestDatabase } from '../../test/support/database';
import { readFigures } from '../../test/support/databaseFigures';
import { HISTORY_RANGE, historyArbitrary } from '../../test/support/databaseHistory';
import {
  calculateModelBalance,
  calculateModelDues,
  calculateModelStock,
  listActiveVouchers,
} from '../../test/support/databaseModel';
import {
  addDays,
  calculateStockValue,
  isBill,
  redactForStaff,
  sumAmounts,
  validateReferences,
  validateVoucher,
} from '../domain';
import {
  getDueTotals,
  getItem,
  getItemTotals,
  getLedger,
  getParty,
  getVoucher,
  getVoucherDetail,
  getVoucherReferences,
  listAccountTotals,
  listMonthlyTrade,
  listOpenItems,
  listStockLevels,
} from '.';

const PARAMETERS = { seed: 20_260_401, numRuns: 25 };
const FIRST_PAGE = { limit: 1000 };

const dateArbitrary = fc.nat({ max: 95 }).map((dayIndex) => addDays(HISTORY_RANGE.from, dayIndex));
const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
  const [from, to] = dates.sort();
  return { from, to };
});
const sortKeysArbitrary = fc.array(fc.nat(), { minLength: 50, maxLength: 50 });

const shuffleVouchers = (vouchers, sortKeys) => sortBy(vouchers, ({ sequence }) => sortKeys[sequence - 1]);
const assertProperty = (...args) => fc.assert(fc.property(...args), PARAMETERS);

/** Applies one voucher at a time, as a device that is online does. */
function buildDatabase({ records, vouchers }) {
  const database = createTestDatabase();
  applyServerRecords(database, records);
  for (const voucher of vouchers) applyVouchers(database, [voucher]);
  return database;
}

function readDues(database, partyId) {
  const readSide = (side, sign) =>
    listOpenItems(database, partyId, { side, ...FIRST_PAGE }).map((row) => [
      row.voucher.id,
      sign * row.remainingPaise,
    ]);
  return Object.fromEntries([...readSide('debit', 1), ...readSide('credit', -1)]);
}

describe('for any history', () => {
  it('each voucher is valid against the references that the database returns', () => {
    assertProperty(historyArbitrary, ({ vouchers }) => {
      const database = createTestDatabase();
      for (const voucher of vouchers) {
        const references = getVoucherReferences(database, voucher);
        expect([...validateVoucher(voucher), ...validateReferences(voucher, references)]).toEqual([]);
        applyVouchers(database, [voucher]);
      }
    });
  });

  it('each voucher is read back unchanged', () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase(history);
      expect(history.vouchers.map(({ id }) => getVoucher(database, id))).toEqual(history.vouchers);
    });
  });

  it('the account totals of any range balance', () => {
    assertProperty(historyArbitrary, rangeArbitrary, (history, range) => {
      const rows = listAccountTotals(buildDatabase(history), range);
      expect(sumBy(rows, 'openingPaise')).toBe(0);
      expect(sumBy(rows, 'debitPaise')).toBe(sumBy(rows, 'creditPaise'));
    });
  });

  it('the account totals of any range equal the sums of the postings', () => {
    assertProperty(historyArbitrary, rangeArbitrary, (history, range) => {
      const database = buildDatabase(history);
      const before = history.vouchers.filter(({ date }) => date < range.from);
      const through = history.vouchers.filter(({ date }) => date <= range.to);
      const rows = [...listAccountTotals(database, range), ...listAccountTotals(database, range, 'party')];
      for (const row of rows.filter(({ accountId }) => !['customers', 'suppliers'].includes(accountId))) {
        expect(row.openingPaise).toBe(calculateModelBalance(before, row.accountId));
        expect(row.closingPaise).toBe(calculateModelBalance(through, row.accountId));
      }
    });
  });

  it("a ledger's running balance leads from the opening to the closing balance across pages", () => {
    assertProperty(historyArbitrary, rangeArbitrary, (history, range) => {
      const database = buildDatabase(history);
      const ledger = getLedger(database, 'bakery', { range, ...FIRST_PAGE });
      const laterPage = getLedger(database, 'bakery', { range, offset: 2, ...FIRST_PAGE });
      expect(laterPage.entries).toEqual(ledger.entries.slice(2));

      let expectedPaise = ledger.openingPaise;
      for (const entry of [...ledger.entries].reverse()) {
        expectedPaise += entry.debitPaise - entry.creditPaise;
        expect(entry.balancePaise).toBe(expectedPaise);
      }
      expect(ledger.closingPaise).toBe(expectedPaise);
    });
  });

  it("a party's balance equals its postings and its open items", () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase(history);
      for (const { id } of history.parties) {
        const { balancePaise } = getParty(database, id);
        expect(balancePaise).toBe(calculateModelBalance(history.vouchers, id));
        expect(balancePaise).toBe(sumBy(Object.values(readDues(database, id))));
      }
    });
  });

  it('open items equal the model', () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase(history);
      for (const { id } of history.parties) {
        expect(readDues(database, id)).toEqual(calculateModelDues(history.vouchers, id));
      }
    });
  });

  it('receivables and payables equal the sums of the debit and credit balances', () => {
    assertProperty(historyArbitrary, (history) => {
      const balances = history.parties.map(({ id }) => calculateModelBalance(history.vouchers, id));
      expect(getDueTotals(buildDatabase(history))).toEqual({
        receivablePaise: sumBy(balances, (paise) => Math.max(paise, 0)),
        payablePaise: sumBy(balances, (paise) => Math.max(-paise, 0)),
      });
    });
  });

  it('the settlements of a bill without payments or notes sum to its paid amount', () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase(history);
      const bills = listActiveVouchers(history.vouchers).filter(
        (voucher) => isBill(voucher) && !voucher.payments.length,
      );
      for (const { summary, notes, settlements } of bills.map(({ id }) => getVoucherDetail(database, id))) {
        if (notes.length === 0)
          expect(sumAmounts(settlements)).toBe(summary.totalPaise - summary.remainingPaise);
      }
    });
  });

  it('current stock and its total value equal the model', () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase(history);
      const expectedLevels = history.items.map(({ id }) => calculateModelStock(history.vouchers, id));
      expect(history.items.map(({ id }) => getItem(database, id))).toMatchObject(expectedLevels);
      expect(getItemTotals(database).stockValuePaise).toBe(sumBy(expectedLevels, calculateStockValue));
    });
  });

  it('stock on any date equals the model', () => {
    assertProperty(historyArbitrary, dateArbitrary, (history, date) => {
      const rows = listStockLevels(buildDatabase(history), date, FIRST_PAGE);
      expect(rows).toHaveLength(history.items.length);
      for (const row of rows)
        expect(row).toMatchObject(calculateModelStock(history.vouchers, row.itemId, date));
    });
  });

  it('monthly sales equal the totals of the sales that are not cancelled', () => {
    assertProperty(historyArbitrary, (history) => {
      const sales = listActiveVouchers(history.vouchers).filter(({ type }) => type === 'sale');
      for (const { month, salesPaise } of listMonthlyTrade(buildDatabase(history), HISTORY_RANGE.to, 4)) {
        const monthSales = sales.filter(({ date }) => date.startsWith(month));
        expect(salesPaise).toBe(sumBy(monthSales, 'totals.totalPaise'));
      }
    });
  });

  it('the figures do not depend on arrival order, page size or repeated delivery', () => {
    assertProperty(
      historyArbitrary,
      sortKeysArbitrary,
      fc.integer({ min: 1, max: 50 }),
      (history, sortKeys, pageSize) => {
        const database = createTestDatabase();
        for (const page of chunk(shuffleVouchers(history.vouchers, sortKeys), pageSize))
          applyVouchers(database, page);
        applyServerRecords(database, history.records);
        applyVouchers(database, history.vouchers);
        expect(readFigures(database)).toEqual(readFigures(buildDatabase(history)));
      },
    );
  });

  it('deferred item figures equal those of a rebuild once they are recomputed', () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase({ ...history, vouchers: [] });
      chunk(history.vouchers, 4).forEach((page, index) =>
        applyVouchers(database, page, { defersItemFigures: index % 3 !== 2 }),
      );
      let afterKey = 0;
      while (afterKey !== null) afterKey = recomputeItemFigures(database, afterKey, 2);
      expect(readFigures(database)).toEqual(readFigures(buildDatabase(history)));
    });
  });

  it('posted copies that replace pending vouchers give the figures of a rebuild', () => {
    assertProperty(historyArbitrary, sortKeysArbitrary, (history, sortKeys) => {
      const pendingVouchers = shuffleVouchers(history.vouchers, sortKeys).map(buildPendingVoucher);
      const database = buildDatabase({ ...history, vouchers: pendingVouchers });
      for (const page of chunk(history.vouchers, 3)) applyVouchers(database, page);
      expect(readFigures(database)).toEqual(readFigures(buildDatabase(history)));
    });
  });

  it('removing pending vouchers gives the figures of a rebuild without them', () => {
    assertProperty(historyArbitrary, sortKeysArbitrary, (history, sortKeys) => {
      const isRefused = ({ sequence }) => sortKeys[sequence - 1] % 3 === 0;
      const vouchers = history.vouchers.map((voucher) =>
        isRefused(voucher) ? buildPendingVoucher(voucher) : voucher,
      );
      const database = buildDatabase({ ...history, vouchers });
      for (const { id } of shuffleVouchers(history.vouchers, sortKeys)) removePendingVouchers(database, [id]);

      const acceptedVouchers = history.vouchers.filter((voucher) => !isRefused(voucher));
      expect(readFigures(database)).toEqual(
        readFigures(buildDatabase({ ...history, vouchers: acceptedVouchers })),
      );
    });
  });

  it('a staff replica has the true quantities and customer dues, and no costs', () => {
    assertProperty(historyArbitrary, (history) => {
      const database = buildDatabase({
        ...history,
        vouchers: history.vouchers.map(redactForStaff).filter(Boolean),
      });
      for (const { id } of history.items) {
        const { qtyMilli } = calculateModelStock(history.vouchers, id);
        expect(getItem(database, id)).toMatchObject({ qtyMilli, avgCostMicro: 0 });
      }
      for (const { id } of history.parties.filter(({ type }) => type === 'customer')) {
        expect(readDues(database, id)).toEqual(calculateModelDues(history.vouchers, id));
      }
    });
  });
});
