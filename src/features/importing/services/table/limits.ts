export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
/** Columns to the right of this count are not read. */
export const MAX_COLUMN_COUNT = 256;
/** The header must be among this many non-empty rows at the top of the sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A reader stops at this count, which allows for titles, the header and totals. */
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT;

export type FileErrorCode =
  'tooLarge' | 'tooManyRows' | 'notUtf8' | 'unclosedQuote' | 'legacyExcel' | 'unreadable' | 'noRows';

/** A fault of the whole file, as opposed to a problem in one of its rows. */
export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly details: { rowNumber?: number; cause?: unknown } = {},
  ) {
    super(`The file is refused with code "${code}"`, { cause: details.cause });
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
}
