import maxBy from 'lodash/maxBy';
import times from 'lodash/times';

import { countHeadings, matchColumns } from '../columns';
import type { ImportKind } from '../fields';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import type { SheetRow } from './sheetRows';

export interface Header {
  /** One for each column. A column without a heading has ''. */
  headings: string[];
  /** The index in `rows` of the first row below the header. */
  firstDataIndex: number;
}

const countFilledCells = (row: SheetRow) => row.cells.filter(Boolean).length;

/** Tally puts "Debit" and "Credit" in a second row, below one "Closing Balance" that spans both. */
function joinHeadings(upperCells: string[], lowerCells: string[]): string[] {
  let groupHeading = '';
  return times(Math.max(upperCells.length, lowerCells.length), (index) => {
    groupHeading = upperCells[index] || groupHeading;
    return lowerCells[index] ? `${groupHeading} ${lowerCells[index]}`.trim() : (upperCells[index] ?? '');
  });
}

/** Without a known heading, the first of the widest rows is the header, unless it holds a number. */
function findUnknownHeader(topRows: SheetRow[]): Header {
  const widestRow = maxBy(topRows, countFilledCells);
  if (!widestRow) return { headings: [], firstDataIndex: 0 };
  if (widestRow.cells.some((cell) => /^[\d.,]+$/.test(cell))) {
    return { headings: widestRow.cells.map(() => ''), firstDataIndex: 0 };
  }
  return { headings: widestRow.cells, firstDataIndex: topRows.indexOf(widestRow) + 1 };
}

/** The header is the first of the top rows that has the most known headings. */
export function findHeader(rows: SheetRow[], kind: ImportKind): Header {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = topRows.flatMap(({ cells }, index) => {
    const header = { headings: cells, firstDataIndex: index + 1 };
    const nameIndex = matchColumns(cells, kind).name;
    const lowerCells = rows[index + 1]?.cells ?? [];
    if (nameIndex === undefined || lowerCells[nameIndex] || countHeadings(lowerCells, kind) < 2)
      return [header];
    return [{ headings: joinHeadings(cells, lowerCells), firstDataIndex: index + 2 }, header];
  });
  const header = maxBy(candidates, ({ headings }) => countHeadings(headings, kind));
  return header && countHeadings(header.headings, kind) > 0 ? header : findUnknownHeader(topRows);
}
