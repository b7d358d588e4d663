import sumBy from 'lodash/sumBy';

import type { CellValue, ReportColumn, ReportRow, ReportTable, ValueKind } from '../model';

/** A column, and how to read its value from a `Source`. */
export interface ColumnDefinition<Source> extends ReportColumn {
  getValue: (source: Source) => CellValue;
  isExcludedFromTotal?: boolean;
}

export interface TableDefinition<Source> extends Pick<ReportTable, 'id' | 'title' | 'description'> {
  columns: ColumnDefinition<Source>[];
  decorateRow?(source: Source): Omit<ReportRow, 'cells'>;
}

const PAGE_SIZE = 50;

export function defineColumn<Source>(
  label: string,
  kind: ValueKind,
  role: ReportColumn['role'],
  getValue: (source: Source) => CellValue,
): ColumnDefinition<Source> {
  return { label, kind, role, getValue };
}

export function* splitIntoPages<Source>(
  sources: readonly Source[],
  pageSize = PAGE_SIZE,
): Generator<Source[]> {
  for (let index = 0; index < sources.length; index += pageSize) yield sources.slice(index, index + pageSize);
}

/** Puts `label` in the title column, and the result of `getTotal` in each other one. */
export function createTotalRow<Column extends ReportColumn>(
  label: string,
  columns: Column[],
  getTotal: (column: Column) => CellValue,
): ReportRow {
  return { cells: columns.map((column) => (column.role === 'title' ? label : getTotal(column))) };
}

/** Creates a table whose sources stay in the database until a page is read. */
export function createPagedTable<Source>(
  { decorateRow, ...definition }: TableDefinition<Source>,
  content: { rowCount: number; readPages(): Iterable<readonly Source[]>; total?: ReportRow },
): ReportTable {
  const toRow = (source: Source): ReportRow => ({
    cells: definition.columns.map((column) => column.getValue(source)),
    ...decorateRow?.(source),
  });
  function* readPages() {
    for (const sources of content.readPages()) {
      for (const page of splitIntoPages(sources)) yield page.map(toRow);
    }
  }
  return { ...definition, ...content, readPages };
}

/** Creates a table of `sources`. With `totalLabel`, it has a row that sums the amounts and counts. */
export function createTable<Source>(
  definition: TableDefinition<Source>,
  sources: readonly Source[],
  totalLabel?: string,
): ReportTable {
  const sumColumn = ({ kind, getValue, isExcludedFromTotal }: ColumnDefinition<Source>) =>
    !isExcludedFromTotal && ['amount', 'balance', 'count'].includes(kind)
      ? sumBy(sources, (source) => Number(getValue(source)))
      : null;
  return createPagedTable(definition, {
    rowCount: sources.length,
    readPages: () => [sources],
    total: totalLabel === undefined ? undefined : createTotalRow(totalLabel, definition.columns, sumColumn),
  });
}

/** A row of a table that has one label and one amount. */
export interface AmountLine extends Omit<ReportRow, 'cells'> {
  label: string;
  paise: number;
}

export function sumLines(lines: readonly AmountLine[]): number {
  return sumBy(lines, (line) => line.paise);
}

export function createAmountTable(
  labels: { id: string; title: string; amount: string; total?: string; description?: string },
  lines: readonly AmountLine[],
): ReportTable {
  const { id, title, description } = labels;
  const columns = [
    defineColumn<AmountLine>(title, 'text', 'title', (line) => line.label),
    defineColumn<AmountLine>(labels.amount, 'amount', 'primary', (line) => line.paise),
  ];
  const decorateRow = ({ flag, target }: AmountLine) => ({ flag, target });
  return createTable({ id, title, description, columns, decorateRow }, lines, labels.total);
}
