import {
  listBillsOfOtherGstin,
  listLateBills,
  listMissingHsn,
  listPendingBills,
  listSalesWithoutGst,
  type ListedVoucher,
  type MissingHsn,
  type Task,
  type VoucherList,
} from '../../../database/reports';
import { formatRupees } from '../../../domain';
import type { ReportContent, ReportNotice, ReportTable } from '../model';
import { getGstPeriod, type ReportContext } from './context';
import { createPagedTable, createTable, defineColumn } from './tables';
import { decorateVoucherRow, defineVoucherColumns } from './voucherTables';

export interface FilingChecks {
  pending: VoucherList;
  missingHsn: MissingHsn[];
  withoutGst: VoucherList;
  otherGstin: VoucherList;
  /** Null while the books are not locked. */
  late: VoucherList | null;
}

export function* runFilingChecks(context: ReportContext): Task<FilingChecks> {
  const { database, range, business } = context;
  const { booksLockedThrough: lockedThrough, booksLockedAt: lockedAt } = business;
  return {
    pending: yield* listPendingBills(database, range),
    missingHsn: yield* listMissingHsn(database, getGstPeriod(context)),
    withoutGst: yield* listSalesWithoutGst(database, range),
    otherGstin: yield* listBillsOfOtherGstin(database, range, { gstin: business.gstin }),
    late:
      lockedThrough === null || lockedAt === null
        ? null
        : yield* listLateBills(database, range, { lockedThrough, lockedAt }),
  };
}

/** Returns one notice that lists everything in `checks`, or none. */
export function createAttentionNotices({ t }: ReportContext, checks: FilingChecks): ReportNotice[] {
  const amount = formatRupees(checks.withoutGst.totals.totalPaise);
  const counts = [
    ['pending', checks.pending.voucherCount],
    ['missingHsn', checks.missingHsn.length],
    ['withoutGst', checks.withoutGst.voucherCount],
    ['otherGstin', checks.otherGstin.voucherCount],
    ['late', checks.late?.voucherCount ?? 0],
  ] as const;
  const sentences = counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`reports.attention.${kind}.summary`, { count, amount }));
  if (sentences.length === 0) return [];
  return [
    { tone: 'warning', message: sentences.join('\n'), target: { kind: 'report', name: 'gst-attention' } },
  ];
}

function getLabels({ t }: ReportContext, id: keyof FilingChecks) {
  return {
    id,
    title: t(`reports.attention.${id}.title`),
    description: t(`reports.attention.${id}.description`),
  };
}

function createVoucherTable(context: ReportContext, id: keyof FilingChecks, list: VoucherList): ReportTable {
  const { t } = context;
  const createColumn = defineColumn<ListedVoucher>;
  const { date, type, number, party } = defineVoucherColumns(context);
  const columns = [
    date,
    type,
    number,
    party,
    createColumn(t('common.amount'), 'amount', 'primary', (voucher) => voucher.totalPaise),
  ];
  return createPagedTable(
    { ...getLabels(context, id), columns, decorateRow: (voucher) => decorateVoucherRow(context, voucher) },
    { rowCount: list.voucherCount, readPages: list.readPages },
  );
}

function createMissingHsnTable(context: ReportContext, rows: MissingHsn[]): ReportTable {
  const { t } = context;
  const createColumn = defineColumn<MissingHsn>;
  const columns = [
    createColumn(t('reports.columns.item'), 'text', 'title', (row) => row.description),
    createColumn(t('reports.columns.lines'), 'count', 'primary', (row) => row.lineCount),
    createColumn(t('reports.columns.taxable'), 'amount', 'primary', (row) => row.taxablePaise),
  ];
  return createTable(
    {
      ...getLabels(context, 'missingHsn'),
      columns,
      decorateRow: ({ itemId, voucherId }) => ({
        target: itemId === null ? { kind: 'voucher', id: voucherId } : { kind: 'item', id: itemId },
      }),
    },
    rows,
  );
}

export function* buildGstAttention(context: ReportContext): Task<ReportContent> {
  const { pending, missingHsn, withoutGst, otherGstin, late } = yield* runFilingChecks(context);
  const tables = [
    createVoucherTable(context, 'pending', pending),
    createMissingHsnTable(context, missingHsn),
    createVoucherTable(context, 'withoutGst', withoutGst),
    ...(otherGstin.voucherCount > 0 ? [createVoucherTable(context, 'otherGstin', otherGstin)] : []),
    ...(late ? [createVoucherTable(context, 'late', late)] : []),
  ];
  const isEmpty = tables.every((table) => table.rowCount === 0);
  return { tables, hasTabs: true, emptyMessage: isEmpty ? context.t('reports.empty.attention') : undefined };
}
