import { unparse } from 'papaparse';

import type { FileChunk } from '../../tasks/runTask';
import { formatHeading } from '../formatting';
import {
  countRows,
  type CellValue,
  type Report,
  type ReportColumn,
  type ReportRow,
  type ReportTable,
  type ValueKind,
} from '../model';

/** Without it, Excel reads the file in a legacy code page and decodes Hindi wrongly. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Papa Parse's own pattern misses a formula that has a line break in it. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const DIVISORS: Partial<Record<ValueKind, number>> = { amount: 100, balance: 100, qty: 1000, rate: 100 };
const HEADING_SUFFIXES: Partial<Record<ValueKind, string>> = { balance: ' (Dr +, Cr -)', rate: ' %' };

function formatLines(lines: CellValue[][]): string {
  if (lines.length === 0) return '';
  return unparse(lines, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) + NEWLINE;
}

/** Numbers stay numbers, so that a negative amount is not escaped as a formula. */
function toLine(columns: ReportColumn[], row: ReportRow): CellValue[] {
  const cells = columns.map(({ kind }, index) => {
    const value = row.cells[index] ?? null;
    return typeof value === 'number' ? value / (DIVISORS[kind] ?? 1) : value;
  });
  return row.flag ? [...cells, row.flag.label] : cells;
}

function createHeadingLines({ title, columns }: ReportTable): CellValue[][] {
  const headings = columns.map((column) => formatHeading(column) + (HEADING_SUFFIXES[column.kind] ?? ''));
  return title && title !== headings[0] ? [[], [title], headings] : [[], headings];
}

/** Yields the report as CSV text, one page of rows at a time. A row's flag follows its last column. */
export function* createCsvChunks(report: Report, businessName: string): Generator<FileChunk> {
  const totalCount = countRows(report);
  let doneCount = 0;
  const createChunk = (lines: CellValue[][]) => ({ text: formatLines(lines), doneCount, totalCount });

  yield { text: BYTE_ORDER_MARK, doneCount, totalCount };
  yield createChunk([
    [businessName],
    [report.title, report.period, ...(report.subject ? [report.subject] : [])],
    ...(report.figures ?? []).map(({ label, paise }) => [label, paise / 100]),
    ...(report.notices ?? []).map(({ message }) => [message]),
  ]);
  for (const table of report.tables) {
    yield createChunk(createHeadingLines(table));
    for (const rows of table.readPages()) {
      doneCount += rows.length;
      yield createChunk(rows.map((row) => toLine(table.columns, row)));
    }
    if (table.total) yield createChunk([toLine(table.columns, table.total)]);
  }
  if (report.conclusion) yield createChunk([[], [report.conclusion.message]]);
}
