import sumBy from 'lodash/sumBy';

import { listAccounts } from '../../../database';
import { listDayBookVouchers, sumMoney, type ListedVoucher, type Task } from '../../../database/reports';
import { describeStockEntry } from '../../vouchers/services/stockEntryText';
import type { ReportContent } from '../model';
import type { ReportContext } from './context';
import { createPagedTable, defineColumn } from './tables';
import { decorateVoucherRow, defineVoucherColumns, getPartyLabel } from './voucherTables';

export function* buildDayBook(context: ReportContext): Task<ReportContent> {
  const { database, range, t } = context;
  const list = yield* listDayBookVouchers(database, range);
  const money = yield* sumMoney(database, range, null);
  const accountNames = new Map(
    listAccounts(database).map(({ account }) => [account.id, context.getAccountName(account)]),
  );

  const getName = (voucher: ListedVoucher) =>
    describeStockEntry(t, voucher) ||
    (accountNames.get(voucher.accountId ?? '') ?? getPartyLabel(context, voucher));
  const createColumn = defineColumn<ListedVoucher>;
  const { date, type, number } = defineVoucherColumns(context);
  const columns = [
    date,
    type,
    number,
    createColumn(t('reports.columns.particulars'), 'text', 'title', getName),
    createColumn(t('common.amount'), 'amount', 'primary', (voucher) => Math.abs(voucher.totalPaise)),
    createColumn(t('reports.columns.madeBy'), 'text', 'csvOnly', (voucher) => voucher.createdByName),
    createColumn(t('common.note'), 'text', 'csvOnly', (voucher) => voucher.note),
  ];
  return {
    figures: [
      { label: t('reports.moneyIn'), paise: sumBy(money, (row) => row.inPaise), tone: 'success' },
      { label: t('reports.moneyOut'), paise: sumBy(money, (row) => row.outPaise), tone: 'danger' },
    ],
    tables: [
      createPagedTable(
        {
          id: 'vouchers',
          title: '',
          columns,
          decorateRow: (voucher) => decorateVoucherRow(context, voucher),
        },
        { rowCount: list.voucherCount, readPages: list.readPages },
      ),
    ],
    emptyMessage: list.voucherCount === 0 ? t('reports.empty.entries') : undefined,
  };
}
