import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { sumSalesBySeller, type SellerTotals, type Task } from '../../../database/reports';
import { multiplyByRatio } from '../../../domain';
import { getVisibleUserId } from '../access';
import type { ReportContent } from '../model';
import { getUserName, type ReportContext } from './context';
import { createTable, defineColumn } from './tables';

const getNetSales = (seller: SellerTotals) => seller.salesPaise - seller.returnsPaise;

export function* buildSalesExecutives(context: ReportContext): Task<ReportContent> {
  const { database, range, t } = context;
  const sellers = yield* sumSalesBySeller(database, range, getVisibleUserId(context.member));
  const billCount = sumBy(sellers, (seller) => seller.billCount);
  const salesPaise = sumBy(sellers, (seller) => seller.salesPaise);

  const createColumn = defineColumn<SellerTotals>;
  const columns = [
    createColumn(t('reports.columns.seller'), 'text', 'title', (row) =>
      getUserName(context, row.userId, row.userName),
    ),
    createColumn(t('reports.columns.bills'), 'count', 'primary', (row) => row.billCount),
    createColumn(t('reports.sales'), 'amount', 'detail', (row) => row.salesPaise),
    createColumn(t('reports.columns.returns'), 'amount', 'detail', (row) => row.returnsPaise),
    createColumn(t('reports.columns.netSales'), 'amount', 'primary', getNetSales),
    createColumn(t('reports.columns.netWithoutGst'), 'amount', 'detail', (row) => row.revenuePaise),
  ];
  return {
    figures: [
      { label: t('reports.columns.netSales'), paise: sumBy(sellers, getNetSales) },
      {
        label: t('reports.averageBill'),
        paise: billCount === 0 ? 0 : multiplyByRatio(salesPaise, 1, billCount),
      },
    ],
    tables: [
      createTable(
        {
          id: 'sellers',
          title: '',
          columns,
          decorateRow: (row) => ({
            target: { kind: 'report', name: 'sales-register', sellerId: row.userId },
          }),
        },
        sortBy(sellers, (seller) => -getNetSales(seller)),
        t('common.total'),
      ),
    ],
    emptyMessage: sellers.length === 0 ? t('reports.empty.sales') : undefined,
  };
}
