import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { html, type Markup } from './markup';
import {
  estimateParagraphsHeight,
  estimateTextWidth,
  HEADING_HEIGHT_PX,
  PAGE_WIDTH_PX,
  SECTION_MARGIN_PX,
} from './metrics';

/** Markup that stays on one page, with its estimated printed height. */
export interface Block {
  markup: Markup;
  heightPx: number;
}

export interface Column {
  label: string;
  /** A numeric column grows beyond this to fit its longest figure. */
  widthPercent: number;
  isNumeric?: boolean;
  /** Left out of the preview on a phone. */
  isWideOnly?: boolean;
}

export type Cell = string | { text: string; detail: string };

export interface TableRow {
  cells: Cell[];
  isTotal?: boolean;
}

export interface Table {
  heading?: string;
  columns: Column[];
  rows: TableRow[];
}

/** A table whose rows can be spread over pages. `renderRows` puts the column heads above any of them. */
export interface TableLayout {
  headHeightPx: number;
  rows: Block[];
  renderRows(rows: readonly Block[]): Markup;
}

const CELL_PADDING_PX = 10;
const ROW_PADDING_PX = 9;
const MIN_TEXT_COLUMN_PX = 70;
/** Figures wider than this leave a phone no room for the text beside them, so it moves above them. */
const MAX_PHONE_FIGURES_PX = 235;

const getCellTexts = (cell: Cell = '') => (typeof cell === 'string' ? [cell] : [cell.text, cell.detail]);

function measureFigures(rows: readonly TableRow[], columnIndex: number): number {
  const texts = rows.flatMap((row) => getCellTexts(row.cells[columnIndex]));
  return CELL_PADDING_PX + texts.reduce((widthPx, text) => Math.max(widthPx, estimateTextWidth(text)), 0);
}

/** Returns each column with its width. The widths add up to the page's. */
function sizeColumns({ columns, rows }: Table) {
  const measuredColumns = columns.map((column, index) => {
    const figuresPx = column.isNumeric ? measureFigures(rows, index) : 0;
    return {
      ...column,
      figuresPx,
      widthPx: Math.max(figuresPx, (column.widthPercent / 100) * PAGE_WIDTH_PX),
    };
  });
  const numericPx = sumBy(measuredColumns, (column) => (column.isNumeric ? column.widthPx : 0));
  const textPx = sumBy(measuredColumns, (column) => (column.isNumeric ? 0 : column.widthPx));
  const textScale = (PAGE_WIDTH_PX - numericPx) / textPx;
  const widthsPx = measuredColumns.map(({ isNumeric, widthPx }) =>
    isNumeric ? widthPx : Math.max(Math.min(widthPx, MIN_TEXT_COLUMN_PX), widthPx * textScale),
  );
  const pageScale = PAGE_WIDTH_PX / sum(widthsPx);
  return measuredColumns.map((column, index) => ({ ...column, widthPx: (widthsPx[index] ?? 0) * pageScale }));
}

type SizedColumn = ReturnType<typeof sizeColumns>[number];

function getColumnClass(column: Column): string {
  return `${column.isNumeric ? 'numeric' : 'text'}${column.isWideOnly ? ' wide-only' : ''}`;
}

function estimateRowHeight(cells: readonly Cell[], columns: readonly SizedColumn[]): number {
  const heightsPx = columns.map((column, index) =>
    // The extra pixel keeps rounding from wrapping the figure that set its column's width.
    estimateParagraphsHeight(getCellTexts(cells[index]), column.widthPx - CELL_PADDING_PX + 1),
  );
  return ROW_PADDING_PX + Math.max(...heightsPx);
}

function renderCell(cell: Cell | undefined, column: Column): Markup {
  const [text, detail] = getCellTexts(cell);
  return html`<td class="${getColumnClass(column)}">${text}${detail && html`<small>${detail}</small>`}</td>`;
}

function renderHeadCell(column: SizedColumn): Markup {
  const widthPercent = ((100 * column.widthPx) / PAGE_WIDTH_PX).toFixed(2);
  return html`<th class="${getColumnClass(column)}" style="width: ${widthPercent}%">${column.label}</th>`;
}

export function layOutTable(table: Table): TableLayout {
  const columns = sizeColumns(table);
  const labels = columns.map((column) => column.label);
  const phoneFiguresPx = sumBy(columns, (column) => (column.isWideOnly ? 0 : column.figuresPx));
  const tableClass = phoneFiguresPx > MAX_PHONE_FIGURES_PX ? 'grid stacked' : 'grid';
  return {
    headHeightPx:
      SECTION_MARGIN_PX + (table.heading ? HEADING_HEIGHT_PX : 0) + estimateRowHeight(labels, columns),
    rows: table.rows.map(({ cells, isTotal }) => ({
      markup: html`<tr class="${isTotal && 'total'}">
        ${columns.map((column, index) => renderCell(cells[index], column))}
      </tr>`,
      heightPx: estimateRowHeight(cells, columns),
    })),
    renderRows: (rows) =>
      html`<section>
        ${table.heading && html`<h3>${table.heading}</h3>`}
        <table class="${tableClass}">
          <thead>
            <tr>
              ${columns.map(renderHeadCell)}
            </tr>
          </thead>
          <tbody>
            ${rows.map((row) => row.markup)}
          </tbody>
        </table>
      </section>`,
  };
}
