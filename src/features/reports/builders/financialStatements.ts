import sumBy from 'lodash/sumBy';

import { PARTY_GROUP_IDS } from '../../../database';
import { calculateStockValueOn, listPartyBalancesOn, type Task } from '../../../database/reports';
import { addDays, negate, type AccountGroup } from '../../../domain';
import type { ReportContent, ReportTable } from '../model';
import type { ReportContext } from './context';
import { listLedgerAccounts, type LedgerAccount } from './ledgerAccounts';
import { createAmountTable, sumLines, type AmountLine } from './tables';

interface Period {
  accounts: LedgerAccount[];
  openingStockPaise: number;
  closingStockPaise: number;
}

const STOCK_TARGET = { kind: 'report', name: 'stock-summary' } as const;
const DUES_TARGET = { kind: 'report', name: 'dues-by-age' } as const;

/** The Balance Sheet shows the stock value and the parties' dues instead of these accounts. */
const REPLACED_ACCOUNT_IDS: string[] = ['stock', ...Object.values(PARTY_GROUP_IDS)];

function* loadPeriod(context: ReportContext): Task<Period> {
  const { database, range } = context;
  const openingStockPaise = yield* calculateStockValueOn(database, addDays(range.from, -1));
  const closingStockPaise = yield* calculateStockValueOn(database, range.to);
  return { accounts: listLedgerAccounts(context), openingStockPaise, closingStockPaise };
}

const getNetDebit = (account: LedgerAccount) => account.debitPaise - account.creditPaise;
const getNetCredit = (account: LedgerAccount) => account.creditPaise - account.debitPaise;
const getDebitBalance = (account: LedgerAccount) => account.closingPaise;
const getCreditBalance = (account: LedgerAccount) => negate(account.closingPaise);

function toLines(accounts: LedgerAccount[], getAmount: (account: LedgerAccount) => number): AmountLine[] {
  return accounts.map((account) => ({
    label: account.name,
    paise: getAmount(account),
    target: account.target,
  }));
}

/**
 * Returns all profit up to one end of the period. Inventory is periodic, so profit includes the
 * stock's value above the balance of the Stock account.
 */
function calculateProfitToDate(period: Period, end: 'opening' | 'closing'): number {
  const accounts = period.accounts.filter(
    ({ accountId, group }) => group === 'income' || group === 'expense' || accountId === 'stock',
  );
  return period[`${end}StockPaise`] - sumBy(accounts, (account) => account[`${end}Paise`]);
}

function calculateProfit(period: Period): number {
  return calculateProfitToDate(period, 'closing') - calculateProfitToDate(period, 'opening');
}

type SectionId = 'income' | 'goodsCost' | 'expenses' | 'assets' | 'liabilities' | 'equity';

function createSection({ t }: ReportContext, id: SectionId, lines: AmountLine[]): ReportTable {
  const labels = {
    id,
    title: t(`reports.accounts.${id}`),
    amount: t('common.amount'),
    total: t('common.total'),
  };
  return createAmountTable(
    labels,
    lines.filter((line) => line.paise !== 0),
  );
}

export function* buildProfitAndLoss(context: ReportContext): Task<ReportContent> {
  const { t } = context;
  const period = yield* loadPeriod(context);
  const { accounts } = period;
  const selectAccount = (id: string) => accounts.filter(({ accountId }) => accountId === id);

  const income = accounts.filter(({ group }) => group === 'income');
  const expenses = accounts.filter(
    ({ accountId, group }) => group === 'expense' && accountId !== 'purchases',
  );
  const goodsCostLines: AmountLine[] = [
    { label: t('reports.accounts.openingStock'), paise: period.openingStockPaise, target: STOCK_TARGET },
    ...toLines(selectAccount('stock'), getNetDebit).map((line) => ({
      ...line,
      label: t('reports.accounts.stockEntered'),
    })),
    ...toLines(selectAccount('purchases'), getNetDebit),
    {
      label: t('reports.accounts.lessClosingStock'),
      paise: negate(period.closingStockPaise),
      target: STOCK_TARGET,
    },
  ];
  const grossProfitPaise = sumBy(selectAccount('sales'), getNetCredit) - sumLines(goodsCostLines);
  const profitPaise = calculateProfit(period);

  const tables = [
    createSection(context, 'income', toLines(income, getNetCredit)),
    createSection(context, 'goodsCost', goodsCostLines),
    createSection(context, 'expenses', toLines(expenses, getNetDebit)),
  ];
  return {
    figures: [
      {
        label: t(grossProfitPaise < 0 ? 'reports.accounts.grossLoss' : 'reports.accounts.grossProfit'),
        paise: Math.abs(grossProfitPaise),
      },
      {
        label: t(profitPaise < 0 ? 'reports.accounts.netLoss' : 'reports.accounts.netProfit'),
        paise: Math.abs(profitPaise),
        tone: profitPaise < 0 ? 'danger' : 'success',
      },
    ],
    tables,
    emptyMessage: tables.every((table) => table.rowCount === 0) ? t('reports.empty.entries') : undefined,
  };
}

export function* buildBalanceSheet(context: ReportContext): Task<ReportContent> {
  const { database, range, t } = context;
  const parties = yield* listPartyBalancesOn(database, range.to);
  const period = yield* loadPeriod(context);
  const selectGroup = (group: AccountGroup) =>
    period.accounts.filter(
      (account) => account.group === group && !REPLACED_ACCOUNT_IDS.includes(account.accountId),
    );
  const sumDues = (sign: 1 | -1) => sumBy(parties, (party) => Math.max(sign * party.balancePaise, 0));

  const assets: AmountLine[] = [
    ...toLines(selectGroup('asset'), getDebitBalance),
    { label: t('reports.accounts.receivables'), paise: sumDues(1), target: DUES_TARGET },
    { label: t('reports.accounts.closingStock'), paise: period.closingStockPaise, target: STOCK_TARGET },
  ];
  const liabilities: AmountLine[] = [
    { label: t('reports.accounts.payables'), paise: sumDues(-1), target: DUES_TARGET },
    ...toLines(selectGroup('liability'), getCreditBalance),
  ];
  const equity: AmountLine[] = [
    ...toLines(selectGroup('equity'), getCreditBalance),
    { label: t('reports.accounts.retainedEarnings'), paise: calculateProfitToDate(period, 'opening') },
    {
      label: t('reports.accounts.periodProfit'),
      paise: calculateProfit(period),
      target: { kind: 'report', name: 'profit-and-loss' },
    },
  ];

  const fundingPaise = sumLines(liabilities) + sumLines(equity);
  const tables = [
    createSection(context, 'assets', assets),
    createSection(context, 'liabilities', liabilities),
    createSection(context, 'equity', equity),
  ];
  return {
    figures: [
      { label: t('reports.accounts.totalAssets'), paise: sumLines(assets) },
      { label: t('reports.accounts.totalFunding'), paise: fundingPaise },
    ],
    tables,
    conclusion:
      sumLines(assets) === fundingPaise
        ? { tone: 'success', message: t('reports.accounts.sidesMatch') }
        : { tone: 'danger', message: t('reports.accounts.mismatch') },
    emptyMessage: tables.every((table) => table.rowCount === 0) ? t('reports.empty.entries') : undefined,
  };
}
