import sumBy from 'lodash/sumBy';

import type { DateRange } from '../../domain';

// One model feeds the screen, the PDF and the CSV file. Its text is already translated.

export const REPORT_NAMES = [
  'day-book',
  'day-close',
  'sales-executives',
  'stock-summary',
  'party-statement',
  'dues-by-age',
  'trial-balance',
  'profit-and-loss',
  'balance-sheet',
  'gstr-1',
  'gst-to-pay',
  'hsn-summary',
  'sales-register',
  'purchase-register',
  'gst-attention',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

/** What a row or notice opens. */
export type ReportTarget =
  | { kind: 'voucher' | 'item' | 'party' | 'account'; id: string }
  | { kind: 'parties'; type: 'customer' | 'supplier' }
  | { kind: 'report'; name: ReportName; sellerId?: string };

/**
 * The unit of a column's values: paise for 'amount' and 'balance' (a debit balance is positive),
 * thousandths for 'qty', basis points for 'rate'.
 */
export type ValueKind = 'text' | 'date' | 'amount' | 'balance' | 'qty' | 'rate' | 'count';

export interface ReportColumn {
  label: string;
  /** Replaces `label` while the 'detail' columns are hidden. */
  shortLabel?: string;
  kind: ValueKind;
  /** Marks a sum of other columns, which the PDF omits for room. */
  isSubtotal?: boolean;
  /**
   * On screen, 'title' and 'caption' columns share the first cell, 'primary' ones always show, and
   * 'detail' ones show where they fit, or else on tap. The PDF omits 'csvOnly' columns.
   */
  role: 'title' | 'caption' | 'primary' | 'detail' | 'csvOnly';
}

export type CellValue = string | number | null;

export type ReportTone = 'primary' | 'success' | 'warning' | 'danger';

export interface ReportRow {
  /** One value for each column. */
  cells: CellValue[];
  flag?: { label: string; tone: ReportTone };
  target?: ReportTarget;
}

export interface ReportTable {
  id: string;
  title: string;
  /** Explains the table to the user. */
  description?: string;
  columns: ReportColumn[];
  rowCount: number;
  /** Reads the rows on demand, in pages that each take a few milliseconds. */
  readPages(): Iterable<ReportRow[]>;
  total?: ReportRow;
}

export interface ReportFigure {
  label: string;
  paise: number;
  tone?: ReportTone;
}

export interface ReportNotice {
  message: string;
  tone: ReportTone;
  target?: ReportTarget;
}

export interface ReportContent {
  /** Whom the report is about, such as a party or a seller. */
  subject?: string;
  figures?: ReportFigure[];
  /** Shown above the tables. */
  notices?: ReportNotice[];
  tables: ReportTable[];
  /** The screen shows one table at a time. */
  hasTabs?: boolean;
  /** Shown below the total. */
  conclusion?: ReportNotice;
  /** Set when there is nothing to report. The screen then shows it instead of the tables. */
  emptyMessage?: string;
}

export interface Report extends ReportContent {
  name: ReportName;
  title: string;
  range: DateRange;
  /** The range in words. */
  period: string;
}

export function countRows(report: Report): number {
  return sumBy(report.tables, (table) => table.rowCount);
}
