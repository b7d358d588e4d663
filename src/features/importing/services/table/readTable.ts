import isEqual from 'lodash/isEqual';

import type { Task } from '../../../../database/reports';
import { countHeadings } from '../columns';
import type { ImportKind } from '../fields';
import { readCsvRows } from './csv';
import { findHeader } from './header';
import { assertFileSize, ImportFileError, MAX_ROW_COUNT } from './limits';
import type { SheetRow } from './sheetRows';
import { readWorkbook } from './workbook';
import { readWorksheetRows } from './worksheet';

export interface Table {
  kind: ImportKind;
  /** Null for a CSV file. */
  sheets: { names: string[]; selectedIndex: number } | null;
  headings: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
  /** Totals and repeated headers, which are not in `rows`. */
  skippedRowNumbers: number[];
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts an XLS file, and an XLSX file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const TOTAL_LABEL = /^(?:(?:grand|sub|net)?[ -]?totals?|कुल(?: योग| जोड़)?|योग|टोटल)\s*(?:\(.*\))?\s*:?$/i;
const ROWS_PER_STEP = 500;

const startsWith = (bytes: Uint8Array, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

/** A product can be named "Total", so every other cell of a total row must be a figure. */
function isTotalRow({ cells }: SheetRow): boolean {
  const labelIndex = cells.findIndex(Boolean);
  if (!TOTAL_LABEL.test(cells[labelIndex] ?? '')) return false;
  return cells.slice(labelIndex + 1).every((cell) => /^(?:$|[-'(₹\d]|rs)/i.test(cell));
}

function* createTable(sheetRows: SheetRow[], kind: ImportKind, sheets: Table['sheets']): Task<Table> {
  const { headings, firstDataIndex } = findHeader(sheetRows, kind);
  const table: Table = { kind, sheets, headings, rows: [], skippedRowNumbers: [] };
  const isHeaderRow = ({ cells }: SheetRow) => cells[0] === headings[0] && isEqual(cells, headings);

  for (const [index, row] of sheetRows.slice(firstDataIndex).entries()) {
    if (isTotalRow(row) || isHeaderRow(row)) table.skippedRowNumbers.push(row.rowNumber);
    else table.rows.push(row);
    if (index % ROWS_PER_STEP === 0) yield { doneCount: 1, totalCount: 1 };
  }
  if (table.rows.length > MAX_ROW_COUNT) throw new ImportFileError('tooManyRows');
  return table;
}

/** Without `sheetIndex`, returns the first sheet that has rows and known headings, or else the first with rows. */
function* readXlsxTable(bytes: Uint8Array, kind: ImportKind, sheetIndex?: number): Task<Table | undefined> {
  const workbook = yield* readWorkbook(bytes);
  if (workbook.sheets.length === 0) throw new ImportFileError('unreadable');
  const names = workbook.sheets.map((sheet) => sheet.name);
  let firstTable: Table | undefined;

  for (const [selectedIndex, { path }] of workbook.sheets.entries()) {
    if (sheetIndex !== undefined && sheetIndex !== selectedIndex) continue;
    const table = yield* createTable(yield* readWorksheetRows(workbook, path), kind, {
      names,
      selectedIndex,
    });
    if (table.rows.length === 0) continue;
    if (countHeadings(table.headings, kind) > 1) return table;
    firstTable ??= table;
  }
  return firstTable;
}

function* readCsvTable(bytes: Uint8Array, kind: ImportKind): Task<Table> {
  return yield* createTable(yield* readCsvRows(bytes, (cells) => countHeadings(cells, kind)), kind, null);
}

/** Reads a CSV or XLSX file. Throws an `ImportFileError` for a file that cannot be imported at all. */
export function* readTable(bytes: Uint8Array, kind: ImportKind, sheetIndex?: number): Task<Table> {
  assertFileSize(bytes.length);
  if (startsWith(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportFileError('legacyExcel');
  try {
    const isXlsx = startsWith(bytes, ZIP_SIGNATURE);
    const table = yield* isXlsx ? readXlsxTable(bytes, kind, sheetIndex) : readCsvTable(bytes, kind);
    if (!table?.rows.length) throw new ImportFileError('noRows');
    return table;
  } catch (cause) {
    throw cause instanceof ImportFileError ? cause : new ImportFileError('unreadable', { cause });
  }
}
