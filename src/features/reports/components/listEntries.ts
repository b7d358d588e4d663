import type { ReportRow, ReportTable } from '../model';
import { readRows } from '../rowReader';
import { layOutColumns, type TableLayout } from '../tableLayout';

/** One item of the virtualised list that holds every visible table. */
export type ListEntry = { key: string; layout: TableLayout } & (
  | { type: 'title' | 'description'; text: string }
  | { type: 'heading' }
  | { type: 'row' | 'total'; row: ReportRow; isLast: boolean }
);

interface ListOptions {
  /** The most rows to read of each table. */
  limit: number;
  /** False for a single table: its tab names it, and its total stays in the footer. */
  showsTitleAndTotal: boolean;
  availableWidth: number;
  fontScale: number;
}

export function createListEntries(table: ReportTable, options: ListOptions): ListEntry[] {
  const { id, title, description } = table;
  const rows = readRows(table, options.limit);
  const layout = layOutColumns(table, rows, options.availableWidth, options.fontScale);
  const total = options.showsTitleAndTotal ? table.total : undefined;

  const entries: ListEntry[] = [];
  if (options.showsTitleAndTotal && (title !== layout.title?.label || layout.isStacked)) {
    entries.push({ type: 'title', key: `${id} title`, layout, text: title });
  }
  if (description) entries.push({ type: 'description', key: `${id} description`, layout, text: description });
  entries.push({ type: 'heading', key: `${id} heading`, layout });
  rows.forEach((row, index) => {
    entries.push({
      type: 'row',
      key: `${id} ${index}`,
      layout,
      row,
      isLast: !total && index === rows.length - 1,
    });
  });
  if (total) entries.push({ type: 'total', key: `${id} total`, layout, row: total, isLast: true });
  return entries;
}
