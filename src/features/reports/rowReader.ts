import type { ReportRow, ReportTable } from './model';

const loadedRows = new WeakMap<ReportTable, { rows: ReportRow[]; pages: Iterator<ReportRow[]> }>();

/** Returns the first `limit` rows of `table`. It reads each page from the database only once. */
export function readRows(table: ReportTable, limit: number): ReportRow[] {
  const loaded = loadedRows.get(table) ?? { rows: [], pages: table.readPages()[Symbol.iterator]() };
  loadedRows.set(table, loaded);
  while (loaded.rows.length < limit) {
    const page = loaded.pages.next();
    if (page.done) break;
    loaded.rows.push(...page.value);
  }
  return loaded.rows.slice(0, limit);
}
