import {
  listPurchases,
  listSales,
  type ListedVoucher,
  type Task,
  type VoucherList,
} from '../../../database/reports';
import { isNote, sumTaxes, type Totals } from '../../../domain';
import { getVisibleUserId } from '../access';
import type { ReportContent } from '../model';
import { getUserName, type ReportContext } from './context';
import { createPagedTable, defineColumn, type ColumnDefinition } from './tables';
import { createTaxFigures, defineTaxColumns, formatPlaceOfSupply } from './taxColumns';
import { decorateVoucherRow, defineVoucherColumns } from './voucherTables';

const createColumn = defineColumn<ListedVoucher>;

function createRegister(
  context: ReportContext,
  list: VoucherList,
  extraColumns: ColumnDefinition<ListedVoucher>[],
): ReportContent {
  const { t, business } = context;
  const { totals } = list;
  const showsTax = business.registration === 'regular' || sumTaxes(totals) !== 0;

  const { date, number, party, type } = defineVoucherColumns(context);
  const textColumns: ColumnDefinition<ListedVoucher>[] = [
    date,
    number,
    party,
    createColumn('GSTIN', 'text', 'detail', (voucher) => voucher.partyGstin),
    { ...type, role: 'csvOnly' },
    createColumn(t('reports.columns.againstBill'), 'text', 'csvOnly', (voucher) => voucher.originalNumber),
    ...extraColumns,
  ];
  const amountColumns = [
    ...(showsTax ? defineTaxColumns(context, 'detail') : []),
    defineColumn<Totals>(t('reports.columns.roundOff'), 'amount', 'csvOnly', (row) => row.roundOffPaise),
    defineColumn<Totals>(t('common.total'), 'amount', 'primary', (row) => row.totalPaise),
  ];
  const total = {
    cells: [
      ...textColumns.map(({ role }) => (role === 'title' ? t('common.total') : null)),
      ...amountColumns.map(({ getValue }) => getValue(totals)),
    ],
  };

  function decorateRow(voucher: ListedVoucher) {
    const row = decorateVoucherRow(context, voucher);
    if (row.flag) return row;
    if (isNote(voucher))
      return { ...row, flag: { label: t('reports.flags.return'), tone: 'primary' as const } };
    if (voucher.isGst || business.registration !== 'regular') return row;
    return { ...row, flag: { label: t('reports.flags.withoutGst'), tone: 'warning' as const } };
  }

  return {
    figures: showsTax ? createTaxFigures(context, [totals]) : [],
    tables: [
      createPagedTable<ListedVoucher>(
        { id: 'bills', title: '', columns: [...textColumns, ...amountColumns], decorateRow },
        { rowCount: list.voucherCount, readPages: list.readPages, total },
      ),
    ],
  };
}

export function* buildSalesRegister(context: ReportContext): Task<ReportContent> {
  const { database, range, t } = context;
  const userId = getVisibleUserId(context.member) ?? context.sellerId ?? null;
  const list = yield* listSales(database, range, { userId });
  return {
    ...createRegister(context, list, [
      createColumn(t('reports.columns.placeOfSupply'), 'text', 'csvOnly', (sale) =>
        formatPlaceOfSupply(sale.placeOfSupply, t),
      ),
    ]),
    subject: userId === null ? undefined : getUserName(context, userId),
    emptyMessage: list.voucherCount === 0 ? t('reports.empty.sales') : undefined,
  };
}

export function* buildPurchaseRegister(context: ReportContext): Task<ReportContent> {
  const { database, range, t } = context;
  const list = yield* listPurchases(database, range);
  return {
    ...createRegister(context, list, [
      createColumn(
        t('reports.columns.supplierBill'),
        'text',
        'caption',
        (purchase) => purchase.supplierBillNumber,
      ),
      createColumn(
        t('reports.columns.supplierBillDate'),
        'date',
        'csvOnly',
        (purchase) => purchase.supplierBillDate,
      ),
      createColumn(t('reports.columns.creditClaimed'), 'text', 'csvOnly', (purchase) =>
        t(purchase.claimsInputCredit ? 'reports.yes' : 'reports.no'),
      ),
    ]),
    emptyMessage: list.voucherCount === 0 ? t('reports.empty.purchases') : undefined,
  };
}
