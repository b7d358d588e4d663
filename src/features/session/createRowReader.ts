import isEqual from 'lodash/isEqual';

import type { Page } from '../../database';

/** Returns a function that gives the first `limit` rows of a list, and reads only those that it lacks. */
export function createRowReader<Row>(readPage: (page: Page) => Row[]): (limit: number) => Row[] {
  let rows: Row[] = [];
  let lastLimit = 0;

  function extendRows(limit: number): Row[] {
    if (rows.length === 0) return readPage({ limit });
    // A pull writes before it announces a revision, and can shift the list. The overlap of one row detects that.
    const offset = rows.length - 1;
    const [overlappingRow, ...newRows] = readPage({ offset, limit: limit - offset });
    return isEqual(overlappingRow, rows[offset]) ? [...rows, ...newRows] : readPage({ limit });
  }

  return (limit) => {
    if (limit > lastLimit) {
      rows = extendRows(limit);
      lastLimit = limit;
    }
    return rows;
  };
}
