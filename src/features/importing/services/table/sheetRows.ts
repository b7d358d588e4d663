import { ImportFileError, MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from './limits';

export interface SheetRow {
  /** As the spreadsheet shows it, starting at 1. */
  rowNumber: number;
  /** Trimmed text. An empty cell is ''. */
  cells: string[];
}

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** Appends the row unless it is empty. Throws as soon as `rows` passes the limit. */
export function appendRow(rows: SheetRow[], rowNumber: number, texts: string[]): void {
  const cells = texts.slice(0, MAX_COLUMN_COUNT).map((text) => text.trim());
  if (cells.some(Boolean)) rows.push({ rowNumber, cells });
  if (rows.length > MAX_SHEET_ROW_COUNT) throw new ImportFileError('tooManyRows');
}

/** Returns "A" for 0 and "AA" for 26. */
export function formatColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % LETTER_COUNT));
  if (columnIndex < LETTER_COUNT) return letter;
  return formatColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1) + letter;
}

/** Returns 0 for "A7" and 26 for "AA7". */
export function parseColumnIndex(cellReference: string): number {
  let columnNumber = 0;
  for (let index = 0; cellReference.charCodeAt(index) >= FIRST_LETTER_CODE; index++) {
    columnNumber = columnNumber * LETTER_COUNT + cellReference.charCodeAt(index) - FIRST_LETTER_CODE + 1;
  }
  return columnNumber - 1;
}
