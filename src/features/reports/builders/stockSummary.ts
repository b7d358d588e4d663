import {
  calculateStockValueOn,
  listStockedItemIds,
  listStockMovements,
  type StockMovement,
  type Task,
} from '../../../database/reports';
import { roundMicroToPaise } from '../../../domain';
import { getUnitLabel } from '../../../i18n/formatting';
import type { ReportContent } from '../model';
import type { ReportContext } from './context';
import { createPagedTable, createTotalRow, defineColumn, splitIntoPages } from './tables';

/** Small, because each item's quantities are sums over its whole history. */
const PAGE_SIZE = 40;

export function* buildStockSummary({ database, range, t }: ReportContext): Task<ReportContent> {
  const itemIds = yield* listStockedItemIds(database, range.to);
  const valuePaise = yield* calculateStockValueOn(database, range.to);

  const createColumn = defineColumn<StockMovement>;
  const valueColumn = createColumn(t('reports.columns.value'), 'amount', 'primary', (row) => row.valuePaise);
  const columns = [
    createColumn(t('reports.columns.item'), 'text', 'title', (row) => row.item.name),
    createColumn(t('reports.columns.unit'), 'text', 'caption', (row) => getUnitLabel(row.item, t)),
    createColumn('SKU', 'text', 'csvOnly', (row) => row.item.sku),
    createColumn('HSN', 'text', 'csvOnly', (row) => row.item.hsn),
    createColumn(t('reports.columns.opening'), 'qty', 'detail', (row) => row.openingMilli),
    createColumn(t('reports.columns.stockIn'), 'qty', 'detail', (row) => row.inMilli),
    createColumn(t('reports.columns.stockOut'), 'qty', 'detail', (row) => row.outMilli),
    createColumn(t('reports.columns.closing'), 'qty', 'primary', (row) => row.closingMilli),
    createColumn(t('reports.columns.averageCost'), 'amount', 'detail', (row) =>
      roundMicroToPaise(row.avgCostMicro),
    ),
    valueColumn,
  ];
  function* readPages() {
    for (const pageIds of splitIntoPages(itemIds, PAGE_SIZE))
      yield listStockMovements(database, range, pageIds);
  }

  const table = createPagedTable(
    {
      id: 'items',
      title: '',
      columns,
      decorateRow: (row) => ({
        target: { kind: 'item', id: row.item.id },
        flag: row.closingMilli < 0 ? { label: t('reports.flags.belowZero'), tone: 'danger' } : undefined,
      }),
    },
    {
      rowCount: itemIds.length,
      readPages,
      total: createTotalRow(t('common.total'), columns, (other) =>
        other === valueColumn ? valuePaise : null,
      ),
    },
  );
  return { tables: [table], emptyMessage: itemIds.length === 0 ? t('reports.empty.stock') : undefined };
}
