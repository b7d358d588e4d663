import sumBy from 'lodash/sumBy';

import type { ReportContent } from '../model';
import type { ReportContext } from './context';
import { listLedgerAccounts, type LedgerAccount } from './ledgerAccounts';
import { createTable, defineColumn } from './tables';

export function buildTrialBalance(context: ReportContext): ReportContent {
  const { t } = context;
  const accounts = listLedgerAccounts(context);
  const createColumn = defineColumn<LedgerAccount>;
  const columns = [
    createColumn(t('reports.columns.account'), 'text', 'title', (row) => row.name),
    createColumn(t('reports.columns.opening'), 'balance', 'detail', (row) => row.openingPaise),
    createColumn(t('reports.columns.periodDebit'), 'amount', 'detail', (row) => row.debitPaise),
    createColumn(t('reports.columns.periodCredit'), 'amount', 'detail', (row) => row.creditPaise),
    {
      ...createColumn(t('reports.columns.closingDebit'), 'amount', 'primary', (row) =>
        Math.max(row.closingPaise, 0),
      ),
      shortLabel: t('reports.columns.debit'),
    },
    {
      ...createColumn(t('reports.columns.closingCredit'), 'amount', 'primary', (row) =>
        Math.max(-row.closingPaise, 0),
      ),
      shortLabel: t('reports.columns.credit'),
    },
  ];
  const decorateRow = ({ target }: LedgerAccount) => ({ target });
  return {
    tables: [createTable({ id: 'accounts', title: '', columns, decorateRow }, accounts, t('common.total'))],
    conclusion:
      sumBy(accounts, (row) => row.closingPaise) === 0
        ? { tone: 'success', message: t('reports.accounts.debitsMatch') }
        : { tone: 'danger', message: t('reports.accounts.mismatch') },
    emptyMessage: accounts.length === 0 ? t('reports.empty.entries') : undefined,
  };
}
