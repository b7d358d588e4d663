import {
  type DocumentRate,
  type DocumentSection,
  type IssuedSeries,
  type SupplySection,
  type SupplyTotals,
  type Task,
} from '../../../database/reports';
import { formatFinalNumber, sumTaxAmounts, ZERO_RATE_KINDS, type TaxAmounts } from '../../../domain';
import { calculateGstr1, type Gstr1, type NilRow } from '../gst/gstr1';
import type { ReportContent, ReportTable } from '../model';
import { getGstPeriod, type ReportContext } from './context';
import { createAttentionNotices, runFilingChecks } from './gstAttention';
import { createHsnTables } from './hsnSummary';
import { createTable, defineColumn } from './tables';
import { createTaxFigures, defineTaxColumns, formatPlaceOfSupply } from './taxColumns';

const SECTIONS: SupplySection[] = ['b2b', 'b2cl', 'b2cs', 'cdnr', 'cdnur', 'nil'];
const REGISTER_TARGET = { kind: 'report', name: 'sales-register' } as const;

function getLabels({ t }: ReportContext, section: SupplySection) {
  return { id: section, title: section.toUpperCase(), description: t(`reports.gst.sections.${section}`) };
}

function createSummaryTable(context: ReportContext, { supplies }: Gstr1): ReportTable {
  const { t } = context;
  const rows = SECTIONS.map((section) => ({
    ...getLabels(context, section),
    ...sumTaxAmounts(supplies.filter((supply) => supply.section === section)),
  }));
  const createColumn = defineColumn<TaxAmounts & ReturnType<typeof getLabels>>;
  const columns = [
    createColumn(t('reports.columns.section'), 'text', 'title', (row) => row.title),
    createColumn(t('reports.columns.description'), 'text', 'caption', (row) => row.description),
    ...defineTaxColumns(context),
  ];
  return createTable({ id: 'summary', title: t('reports.gst.summary'), columns }, rows, t('common.total'));
}

function createDocumentTable(
  context: ReportContext,
  section: DocumentSection,
  rates: DocumentRate[],
): ReportTable {
  const { t } = context;
  const createColumn = defineColumn<DocumentRate>;
  const billValueColumn = createColumn(
    t('reports.columns.billValue'),
    'amount',
    'csvOnly',
    (row) => row.totalPaise,
  );
  const columns = [
    createColumn(t('reports.columns.party'), 'text', 'title', (row) => row.partyName || t('common.walkIn')),
    createColumn('GSTIN', 'text', 'detail', (row) => row.partyGstin),
    createColumn(t('reports.columns.number'), 'text', 'caption', (row) => row.number),
    createColumn(t('common.date'), 'date', 'caption', (row) => row.date),
    // A bill with several rates has several rows, so the sum of this column would overstate.
    { ...billValueColumn, isExcludedFromTotal: true },
    createColumn(t('reports.columns.placeOfSupply'), 'text', 'csvOnly', (row) =>
      formatPlaceOfSupply(row.placeOfSupply, t),
    ),
    createColumn(t('reports.columns.rate'), 'rate', 'caption', (row) => row.gstRateBps),
    ...defineTaxColumns(context),
  ];
  return createTable<DocumentRate>(
    {
      ...getLabels(context, section),
      columns,
      decorateRow: (row) => ({ target: { kind: 'voucher', id: row.voucherId } }),
    },
    rates,
    t('common.total'),
  );
}

function createB2csTable(context: ReportContext, rows: SupplyTotals[]): ReportTable {
  const { t } = context;
  const createColumn = defineColumn<SupplyTotals>;
  const columns = [
    createColumn(t('reports.columns.placeOfSupply'), 'text', 'title', (row) =>
      formatPlaceOfSupply(row.placeOfSupply, t),
    ),
    createColumn(t('reports.columns.rate'), 'rate', 'caption', (row) => row.gstRateBps),
    ...defineTaxColumns(context),
  ];
  const decorateRow = () => ({ target: REGISTER_TARGET });
  return createTable({ ...getLabels(context, 'b2cs'), columns, decorateRow }, rows, t('common.total'));
}

function createNilTable(context: ReportContext, rows: NilRow[]): ReportTable {
  const { t } = context;
  const createColumn = defineColumn<NilRow>;
  const columns = [
    createColumn(t('reports.columns.description'), 'text', 'title', (row) =>
      t(`reports.gst.supplyTypes.${row.supplyType}`),
    ),
    ...ZERO_RATE_KINDS.map((kind) =>
      createColumn(t(`reports.gst.zeroRates.${kind}`), 'amount', 'primary', (row) => row.amountsPaise[kind]),
    ),
  ];
  const decorateRow = () => ({ target: REGISTER_TARGET });
  return createTable({ ...getLabels(context, 'nil'), columns, decorateRow }, rows, t('common.total'));
}

function createSectionTable(context: ReportContext, gstr1: Gstr1, section: SupplySection): ReportTable {
  if (section === 'b2cs') return createB2csTable(context, gstr1.b2cs);
  if (section === 'nil') return createNilTable(context, gstr1.nil);
  return createDocumentTable(context, section, gstr1.documents[section]);
}

function createSeriesTable({ t }: ReportContext, rows: IssuedSeries[]): ReportTable {
  const createColumn = defineColumn<IssuedSeries>;
  const columns = [
    createColumn(t('reports.columns.type'), 'text', 'title', (row) => t(`common.voucherTypes.${row.type}`)),
    createColumn(t('common.ranges.from'), 'text', 'caption', (row) =>
      formatFinalNumber(row.series, row.firstCounter),
    ),
    createColumn(t('common.ranges.to'), 'text', 'caption', (row) =>
      formatFinalNumber(row.series, row.lastCounter),
    ),
    createColumn(t('reports.columns.issued'), 'count', 'primary', (row) => row.issuedCount),
    createColumn(t('common.cancelled'), 'count', 'primary', (row) => row.cancelledCount),
  ];
  const decorateRow = () => ({ target: REGISTER_TARGET });
  return createTable(
    { id: 'documents', title: t('reports.gst.documents'), columns, decorateRow },
    rows,
    t('common.total'),
  );
}

export function* buildGstr1(context: ReportContext): Task<ReportContent> {
  const gstr1 = yield* calculateGstr1(context.database, getGstPeriod(context));
  const checks = yield* runFilingChecks(context);
  const isEmpty = gstr1.supplies.length === 0 && gstr1.series.length === 0;
  return {
    figures: createTaxFigures(context, gstr1.supplies),
    notices: createAttentionNotices(context, checks),
    hasTabs: true,
    tables: [
      createSummaryTable(context, gstr1),
      ...SECTIONS.map((section) => createSectionTable(context, gstr1, section)),
      ...createHsnTables(context, gstr1.hsn),
      createSeriesTable(context, gstr1.series),
    ],
    emptyMessage: isEmpty ? context.t('reports.empty.gstSales') : undefined,
  };
}
