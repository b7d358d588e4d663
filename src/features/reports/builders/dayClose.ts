import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { getAccountTotals } from '../../../database';
import { sumMoney, sumSalesBySeller, type MoneyTotals, type Task } from '../../../database/reports';
import {
  formatRupees,
  METHOD_ACCOUNT_IDS,
  negate,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '../../../domain';
import { getVisibleUserId } from '../access';
import type { ReportContent, ReportNotice, ReportTable } from '../model';
import { getUserName, type ReportContext } from './context';
import { createAmountTable, createTable, defineColumn, sumLines, type AmountLine } from './tables';

const sumMoneyIn = (rows: MoneyTotals[]) => sumBy(rows, (row) => row.inPaise);
const sumMoneyOut = (rows: MoneyTotals[]) => sumBy(rows, (row) => row.outPaise);
const filterByMethod = (rows: MoneyTotals[], method: PaymentMethod) =>
  rows.filter((row) => row.method === method);
const listUsedMethods = (rows: MoneyTotals[]) =>
  PAYMENT_METHODS.filter((method) => rows.some((row) => row.method === method));

function createMethodTable({ t, member }: ReportContext, money: MoneyTotals[]): ReportTable {
  const createColumn = defineColumn<PaymentMethod>;
  const canOpenAccounts = getVisibleUserId(member) === null;
  return createTable<PaymentMethod>(
    {
      id: 'methods',
      title: t('reports.dayClose.byMethod'),
      columns: [
        createColumn(t('reports.columns.method'), 'text', 'title', (method) => t(`common.methods.${method}`)),
        createColumn(t('reports.moneyIn'), 'amount', 'primary', (method) =>
          sumMoneyIn(filterByMethod(money, method)),
        ),
        createColumn(t('reports.moneyOut'), 'amount', 'primary', (method) =>
          sumMoneyOut(filterByMethod(money, method)),
        ),
      ],
      decorateRow: (method) => ({
        target: canOpenAccounts ? { kind: 'account', id: METHOD_ACCOUNT_IDS[method] } : undefined,
      }),
    },
    listUsedMethods(money),
    t('common.total'),
  );
}

function createSellerTable(context: ReportContext, money: MoneyTotals[]): ReportTable {
  const { t } = context;
  const moneyIn = money.filter((row) => row.inPaise !== 0);
  const sellers = Object.entries(groupBy(moneyIn, (row) => row.userId)).map(([userId, rows]) => ({
    userId,
    name: getUserName(context, userId, rows[0]?.userName),
    rows,
  }));
  const createColumn = defineColumn<(typeof sellers)[number]>;
  return createTable(
    {
      id: 'sellers',
      title: t('reports.dayClose.bySeller'),
      columns: [
        createColumn(t('reports.columns.seller'), 'text', 'title', (seller) => seller.name),
        ...listUsedMethods(moneyIn).map((method) =>
          createColumn(
            t(`common.methods.${method}`),
            'amount',
            method === 'cash' ? 'primary' : 'detail',
            (seller) => sumMoneyIn(filterByMethod(seller.rows, method)),
          ),
        ),
        createColumn(t('common.total'), 'amount', 'primary', (seller) => sumMoneyIn(seller.rows)),
      ],
      decorateRow: ({ userId }) => ({ target: { kind: 'report', name: 'sales-register', sellerId: userId } }),
    },
    sortBy(sellers, (seller) => -sumMoneyIn(seller.rows)),
    t('common.total'),
  );
}

/** The lines sum to the expected cash: the Cash account's balance, or for staff the cash that they took. */
function listCashLines({ database, range, member, t }: ReportContext, money: MoneyTotals[]): AmountLine[] {
  const cash = filterByMethod(money, 'cash');
  const cashIn = { label: t('reports.dayClose.cashIn'), paise: sumMoneyIn(cash) };
  if (getVisibleUserId(member) !== null) return [cashIn];

  const { openingPaise, closingPaise } = getAccountTotals(database, 'cash', range);
  const lines = [
    { label: t('reports.dayClose.openingCash'), paise: openingPaise },
    cashIn,
    { label: t('reports.dayClose.cashOut'), paise: negate(sumMoneyOut(cash)) },
  ];
  const otherPaise = closingPaise - sumLines(lines);
  if (otherPaise !== 0) lines.push({ label: t('reports.dayClose.otherCash'), paise: otherPaise });
  return lines.map((line) => ({ ...line, target: { kind: 'account', id: 'cash' } }));
}

function compareCash(
  { t, countedCashPaise }: ReportContext,
  expectedPaise: number,
): ReportNotice | undefined {
  if (countedCashPaise === undefined) return undefined;
  const differencePaise = countedCashPaise - expectedPaise;
  const amounts = {
    counted: formatRupees(countedCashPaise),
    difference: formatRupees(Math.abs(differencePaise)),
  };
  if (differencePaise === 0) return { tone: 'success', message: t('reports.dayClose.matches', amounts) };
  return differencePaise < 0
    ? { tone: 'danger', message: t('reports.dayClose.short', amounts) }
    : { tone: 'warning', message: t('reports.dayClose.extra', amounts) };
}

export function* buildDayClose(context: ReportContext): Task<ReportContent> {
  const { database, range, t } = context;
  const userId = getVisibleUserId(context.member);
  const money = yield* sumMoney(database, range, userId);
  const sellers = yield* sumSalesBySeller(database, range, userId);
  const cashLines = listCashLines(context, money);
  const expectedPaise = sumLines(cashLines);

  const cashLabels = {
    id: 'cash',
    title: t('reports.dayClose.drawer'),
    amount: t('common.amount'),
    total: t('reports.dayClose.expectedCash'),
  };
  const isEmpty = money.length === 0 && sellers.length === 0 && cashLines.every((line) => line.paise === 0);
  return {
    subject: userId === null ? undefined : getUserName(context, userId),
    figures: [
      { label: t('reports.sales'), paise: sumBy(sellers, (seller) => seller.salesPaise) },
      { label: t('reports.dayClose.expectedCash'), paise: expectedPaise },
    ],
    tables: [
      createAmountTable(cashLabels, cashLines),
      createMethodTable(context, money),
      ...(userId === null ? [createSellerTable(context, money)] : []),
    ],
    conclusion: compareCash(context, expectedPaise),
    emptyMessage: isEmpty ? t('reports.empty.takings') : undefined,
  };
}
