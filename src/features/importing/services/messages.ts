import truncate from 'lodash/truncate';

import { LIMITS } from '../../../domain';
import { i18n } from '../../../i18n';
import type { ColumnMapping } from './fields';
import { ImportFileError } from './table/limits';
import type { Table } from './table/readTable';
import { formatColumnLetters } from './table/sheetRows';
import type { RowProblem } from './types';

const MAX_QUOTE_LENGTH = 40;

export const shortenText = (text: string) =>
  truncate(text.replace(/\s+/g, ' '), { length: MAX_QUOTE_LENGTH, omission: '…' });

export function getFileErrorMessage(error: unknown): string {
  if (!(error instanceof ImportFileError)) return i18n.t('importing.fileErrors.unreadable');
  return i18n.t(`importing.fileErrors.${error.code}`, { rowNumber: error.details.rowNumber });
}

/** "Column C, Price", or "Column C" when it has no heading. */
export function describeColumn({ headings }: Table, columnIndex: number): string {
  const letters = formatColumnLetters(columnIndex);
  const heading = shortenText(headings[columnIndex] ?? '');
  return heading
    ? i18n.t('importing.preview.cell', { letters, heading })
    : i18n.t('importing.columns.letters', { letters });
}

/** `location` names the column and quotes the cell. It is '' for a problem of the whole row. */
export function describeProblem(
  { field, text, messageKey, parameters }: RowProblem,
  table: Table,
  mapping: ColumnMapping,
): { location: string; cause: string } {
  const columnIndex = field === null ? undefined : mapping[field];
  const column = columnIndex === undefined ? '' : describeColumn(table, columnIndex);
  return {
    location: column && text ? `${column}: “${shortenText(text)}”` : column,
    cause: i18n.t(messageKey, { defaultValue: messageKey, ...LIMITS, ...parameters }),
  };
}
