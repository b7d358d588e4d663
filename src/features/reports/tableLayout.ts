import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { spacing } from '../../theme/tokens';
import { formatCell, formatHeading } from './formatting';
import type { ReportColumn, ReportRow, ReportTable } from './model';

export interface PositionedColumn extends ReportColumn {
  /** The index of the column's value in a row's cells. */
  index: number;
}

export interface TableLayout {
  title: PositionedColumn | undefined;
  captions: PositionedColumn[];
  visible: (PositionedColumn & { width: number })[];
  /** The columns that a row shows when it is tapped. */
  details: PositionedColumn[];
  /** True when `details` has a column that is not visible. */
  hasHiddenColumns: boolean;
  /** The figures go below the title, because they leave it too little room. */
  isStacked: boolean;
}

export const COLUMN_GAP = spacing.md;

// Widths in points of Inter at the sizes of the figures and the headings.
const DIGIT_WIDTH = 9.1;
const CAPITAL_WIDTH = 10.5;
const PUNCTUATION_WIDTH = 4;
const HEADING_CHARACTER_WIDTH = 7.2;
const MAX_HEADING_WIDTH = 82;
const MIN_TITLE_WIDTH = { plain: 96, withCaption: 136, besideDetails: 190 };

// In a wide window the title keeps this width, and the other columns share what is left.
const PREFERRED_TITLE_WIDTH = 300;
const MAX_EXTRA_COLUMN_WIDTH = 64;

function estimateFigureWidth(text: string): number {
  const punctuationCount = text.length - text.replace(/[,. ]/g, '').length;
  const capitalCount = text.length - text.replace(/[A-Z]/g, '').length;
  const digitCount = text.length - punctuationCount - capitalCount;
  return digitCount * DIGIT_WIDTH + capitalCount * CAPITAL_WIDTH + punctuationCount * PUNCTUATION_WIDTH + 2;
}

function estimateColumnWidth(column: PositionedColumn, rows: ReportRow[]): number {
  const headingWidth = Math.min(formatHeading(column).length * HEADING_CHARACTER_WIDTH, MAX_HEADING_WIDTH);
  return rows.reduce(
    (width, row) => Math.max(width, estimateFigureWidth(formatCell(row.cells[column.index], column.kind))),
    headingWidth,
  );
}

/** Chooses the columns that fit `availableWidth` without cutting a figure of `rows` or the total. */
export function layOutColumns(
  table: ReportTable,
  rows: ReportRow[],
  availableWidth: number,
  fontScale: number,
): TableLayout {
  const columns = table.columns.map((column, index) => ({ ...column, index }));
  const measuredRows = table.total ? [...rows, table.total] : rows;
  const details = columns
    .filter(({ role }) => role === 'primary' || role === 'detail')
    .map((column) => ({
      ...column,
      width: Math.ceil(fontScale * estimateColumnWidth(column, measuredRows)),
    }));
  const captions = columns.filter(({ role }) => role === 'caption');

  const getSpareWidth = (candidates: typeof details, titleWidth: number) =>
    availableWidth - sumBy(candidates, ({ width }) => width + COLUMN_GAP) - fontScale * titleWidth;
  const fitsBesideTitle = (candidates: typeof details, titleWidth: number) =>
    getSpareWidth(candidates, titleWidth) >= 0;
  const figures = details.filter(({ kind }) => kind !== 'text');
  const visible =
    [details, figures].find((candidates) => fitsBesideTitle(candidates, MIN_TITLE_WIDTH.besideDetails)) ??
    details
      .filter(({ role }) => role === 'primary')
      .map((column) => ({ ...column, label: column.shortLabel ?? column.label }));
  const spareWidth = getSpareWidth(visible, PREFERRED_TITLE_WIDTH);
  const extraWidth = clamp(Math.floor(spareWidth / visible.length), 0, MAX_EXTRA_COLUMN_WIDTH);

  return {
    title: columns.find(({ role }) => role === 'title'),
    captions,
    visible: visible.map((column) => ({ ...column, width: column.width + extraWidth })),
    details,
    hasHiddenColumns: visible.length < details.length,
    isStacked: !fitsBesideTitle(
      visible,
      captions.length > 0 ? MIN_TITLE_WIDTH.withCaption : MIN_TITLE_WIDTH.plain,
    ),
  };
}
