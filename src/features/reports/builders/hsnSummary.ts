import { sumSalesByHsn, type Task } from '../../../database/reports';
import { groupHsnRows, type HsnRow } from '../gst/hsn';
import type { ReportContent, ReportTable } from '../model';
import { getGstPeriod, type ReportContext } from './context';
import { createTable, defineColumn } from './tables';
import { createTaxFigures, defineTaxColumns } from './taxColumns';

export function createHsnTables(context: ReportContext, hsn: Record<'b2b' | 'b2c', HsnRow[]>): ReportTable[] {
  const { t } = context;
  const createColumn = defineColumn<HsnRow>;
  const columns = [
    createColumn('HSN', 'text', 'title', (row) => row.hsn || t('reports.gst.noHsn')),
    createColumn(t('reports.columns.description'), 'text', 'caption', (row) => row.description),
    createColumn(t('reports.columns.rate'), 'rate', 'caption', (row) => row.gstRateBps),
    createColumn('UQC', 'text', 'caption', (row) => row.uqc),
    createColumn(t('reports.columns.qty'), 'qty', 'detail', (row) => row.qtyMilli),
    ...defineTaxColumns(context),
  ];
  return (['b2b', 'b2c'] as const).map((buyers) =>
    createTable<HsnRow>(
      {
        id: `hsn_${buyers}`,
        title: `HSN ${buyers.toUpperCase()}`,
        description: t(`reports.gst.hsn.${buyers}`),
        columns,
        decorateRow: (row) => ({
          target: { kind: 'report', name: row.hsn ? 'sales-register' : 'gst-attention' },
        }),
      },
      hsn[buyers],
      t('common.total'),
    ),
  );
}

export function* buildHsnSummary(context: ReportContext): Task<ReportContent> {
  const totals = yield* sumSalesByHsn(context.database, getGstPeriod(context));
  return {
    figures: createTaxFigures(context, totals),
    tables: createHsnTables(context, groupHsnRows(totals)),
    hasTabs: true,
    emptyMessage: totals.length === 0 ? context.t('reports.empty.gstSales') : undefined,
  };
}
