import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import { parse } from 'papaparse';

import type { Task } from '../../../../database/reports';
import { HEADER_SEARCH_ROW_COUNT, ImportFileError } from './limits';
import { appendRow, type SheetRow } from './sheetRows';

const CHUNK_BYTES = 16 * 1024;
/** A longer row is the rest of the file inside a quote that was never closed. */
const MAX_ROW_LENGTH = 128 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
/** A carriage return at the end of a chunk stays until the next chunk shows what follows it. */
const LINE_BREAKS = /\r\n|\r(?!$)/g;

type HeadingCounter = (cells: string[]) => number;

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array, isLast: boolean): string {
  try {
    return decoder.decode(bytes, { stream: !isLast });
  } catch (cause) {
    throw new ImportFileError('notUtf8', { cause });
  }
}

/** Papa Parse's own detection needs rows of equal length, which a title above the header breaks. */
function chooseDelimiter(text: string, countHeadings: HeadingCounter): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
    const { data } = parse<string[]>(text, options);
    return {
      delimiter,
      headingCount: max(data.map(countHeadings)) ?? 0,
      splitRowCount: data.filter((cells) => cells.length > 1).length,
    };
  });
  return orderBy(candidates, ['headingCount', 'splitRowCount'], ['desc', 'desc'])[0]?.delimiter ?? ',';
}

/** The last row of `text` may be cut off, so it is returned unparsed as `remainder`. */
function parseCompleteRows(text: string, delimiter: string) {
  const rows: { cells: string[]; hasQuoteError: boolean; endIndex: number }[] = [];
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      rows.push({ cells: data, hasQuoteError: errors.length > 0, endIndex: meta.cursor }),
  });
  rows.pop();
  return { completeRows: rows, remainder: text.slice(rows[rows.length - 1]?.endIndex ?? 0) };
}

/** `countHeadings` returns how many of a row's cells are known column headings. */
export function* readCsvRows(bytes: Uint8Array, countHeadings: HeadingCounter): Task<SheetRow[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const rows: SheetRow[] = [];
  let delimiter: string | undefined;
  let pendingText = '';
  let rowNumber = 1;

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const isLast = offset + CHUNK_BYTES >= bytes.length;
    const chunk = decodeChunk(decoder, bytes.subarray(offset, offset + CHUNK_BYTES), isLast);
    if (chunk.includes('\0')) throw new ImportFileError('notUtf8');
    const text = (pendingText + chunk + (isLast ? '\n' : '')).replace(LINE_BREAKS, '\n');
    delimiter ??= chooseDelimiter(text, countHeadings);

    const { completeRows, remainder } = parseCompleteRows(text, delimiter);
    for (const { cells, hasQuoteError } of completeRows) {
      if (hasQuoteError) throw new ImportFileError('unclosedQuote', { rowNumber });
      appendRow(rows, rowNumber++, cells);
    }
    pendingText = remainder;
    if (pendingText.length > (isLast ? 0 : MAX_ROW_LENGTH)) {
      throw new ImportFileError(pendingText.includes('"') ? 'unclosedQuote' : 'unreadable', { rowNumber });
    }
    yield { doneCount: offset, totalCount: bytes.length };
  }
  return rows;
}
