import maxBy from 'lodash/maxBy';

import type { Progress, Task } from '../../../database/reports';
import { formatRupeesWithPaise, joinDetails, type Business } from '../../../domain';
import { lightColors as colors } from '../../../theme/colors';
import { createLetterhead } from '../../documents/services/html/letterhead';
import { html } from '../../documents/services/html/markup';
import {
  estimateLineCount,
  estimateParagraphsHeight,
  PAGE_WIDTH_PX,
  SECTION_MARGIN_PX,
} from '../../documents/services/html/metrics';
import { renderPages } from '../../documents/services/html/page';
import { renderParagraphs, splitParagraphs } from '../../documents/services/html/paragraphs';
import {
  layOutTable,
  type Block,
  type Cell,
  type Column,
  type TableLayout,
  type TableRow,
} from '../../documents/services/html/table';
import { splitIntoPages } from '../builders/tables';
import { formatCell, formatWrappingHeading, isNumeric } from '../formatting';
import {
  countRows,
  type Report,
  type ReportColumn,
  type ReportFigure,
  type ReportRow,
  type ReportTable,
} from '../model';

/** 60 to 100 pages. The system's PDF renderer holds the whole document in memory. */
export const MAX_PDF_ROW_COUNT = 2000;

const LAYOUT_PAGE_SIZE = 20;
const FIGURES_HEIGHT_PX = 66;

const STYLES = html`<style>
  .figures {
    display: flex;
    gap: 8px;
  }
  .figures div {
    flex: 1;
    padding: 8px 10px;
    border-radius: 8px;
    background: ${colors.surfaceMuted};
  }
  .figures strong {
    font-size: 15px;
    line-height: 23px;
  }
  .statement {
    font-weight: 600;
  }
</style>`;

export function exceedsPdfLimit(report: Report): boolean {
  return countRows(report) > MAX_PDF_ROW_COUNT;
}

/** A description joins the table's heading where both fit one line, and otherwise follows the table. */
function fitsHeading({ title, description = '' }: ReportTable): boolean {
  return estimateLineCount(`${title} · ${description}`, PAGE_WIDTH_PX) === 1;
}

function createTextBlock(text: string, className: 'muted' | 'statement'): Block {
  const paragraphs = splitParagraphs(text);
  return {
    markup: html`<section class="${className}">${renderParagraphs(paragraphs)}</section>`,
    heightPx: SECTION_MARGIN_PX + estimateParagraphsHeight(paragraphs, PAGE_WIDTH_PX),
  };
}

function createFiguresBlock(figures: ReportFigure[]): Block {
  const tiles = figures.map(
    ({ label, paise }) =>
      html`<div>
        <p class="muted">${label}</p>
        <strong>${formatRupeesWithPaise(paise)}</strong>
      </div>`,
  );
  return { markup: html`<section class="figures">${tiles}</section>`, heightPx: FIGURES_HEIGHT_PX };
}

/** A4 has room for about eight columns. In a table with more, the text moves below the title. */
function selectColumns({ columns }: ReportTable) {
  const printed = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ role, isSubtotal }) => role !== 'csvOnly' && !isSubtotal);
  const hasTooManyColumns = printed.length > 7;
  const isMerged = (column: ReportColumn) =>
    hasTooManyColumns && column.role !== 'title' && (column.role === 'caption' || !isNumeric(column));
  return { separate: printed.filter((column) => !isMerged(column)), merged: printed.filter(isMerged) };
}

function toPdfColumn(column: ReportColumn): Column {
  const label = formatWrappingHeading(column);
  if (isNumeric(column)) return { label, widthPercent: 12, isNumeric: true };
  if (column.role === 'title') return { label, widthPercent: 30 };
  return { label, widthPercent: column.kind === 'date' ? 15 : 22 };
}

function toPdfCells({ separate, merged }: ReturnType<typeof selectColumns>, row: ReportRow): Cell[] {
  const formatColumn = ({ index, kind }: (typeof separate)[number]) => formatCell(row.cells[index], kind);
  const detail = joinDetails(...merged.map(formatColumn), row.flag?.label);
  return separate.map((column) =>
    column.role === 'title' && detail ? { text: formatColumn(column), detail } : formatColumn(column),
  );
}

function* layOutReportTable(table: ReportTable, progress: Progress): Task<TableLayout> {
  const selection = selectColumns(table);
  const rows: TableRow[] = [];
  for (const page of table.readPages()) {
    rows.push(...page.map((row) => ({ cells: toPdfCells(selection, row) })));
    yield progress;
  }
  if (table.total) rows.push({ cells: toPdfCells(selection, table.total), isTotal: true });

  // Each batch is laid out with the longest figures, so that all batches get the same column widths.
  const columns = selection.separate.map(toPdfColumn);
  const longestCells = columns.map(
    (_column, index) => maxBy(rows, ({ cells }) => String(cells[index]).length)?.cells[index] ?? '',
  );
  const heading = joinDetails(
    table.title !== columns[0]?.label && table.title,
    fitsHeading(table) && table.description,
  );
  const layOutRows = (batch: TableRow[]) =>
    layOutTable({ heading, columns, rows: [{ cells: longestCells }, ...batch] });

  const blocks: Block[] = [];
  for (const batch of splitIntoPages(rows, LAYOUT_PAGE_SIZE)) {
    blocks.push(...layOutRows(batch).rows.slice(1));
    progress.doneCount = Math.min(progress.doneCount + batch.length, progress.totalCount);
    yield progress;
  }
  return { ...layOutRows([]), rows: blocks };
}

/** Returns the report as A4 pages. Check `exceedsPdfLimit` first. */
export function* renderReportHtml(
  report: Report,
  business: Business,
  logoDataUri: string | null,
): Task<string> {
  const { title, period, subject, figures = [], notices = [], conclusion, emptyMessage } = report;
  const progress = { doneCount: 0, totalCount: countRows(report) };
  const sections: (Block | TableLayout)[] = notices.map(({ message }) =>
    createTextBlock(message, 'statement'),
  );

  if (emptyMessage) {
    sections.push(createTextBlock(emptyMessage, 'muted'));
  } else {
    if (figures.length > 0) sections.push(createFiguresBlock(figures));
    for (const table of report.tables.filter(({ rowCount }) => rowCount > 0)) {
      sections.push(yield* layOutReportTable(table, progress));
      if (table.description && !fitsHeading(table))
        sections.push(createTextBlock(table.description, 'muted'));
    }
    if (conclusion) sections.push(createTextBlock(conclusion.message, 'statement'));
  }

  return renderPages({
    title,
    header: createLetterhead({
      business,
      logoDataUri,
      title,
      details: subject ? [subject, period] : [period],
    }),
    sections,
    footerText: [title, period, subject ?? business.name].join(' · '),
    styles: STYLES,
  });
}
