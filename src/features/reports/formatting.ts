import { formatAmount, formatCount, formatPercent, formatQty } from '../../domain';
import { formatLocalizedDate } from '../../i18n/formatting';
import type { CellValue, ReportColumn, ValueKind } from './model';

export const BLANK_CELL = '—';

export function isNumeric({ kind }: ReportColumn): boolean {
  return kind !== 'text' && kind !== 'date';
}

/** Formats a value for the screen and the PDF. */
export function formatCell(value: CellValue | undefined, kind: ValueKind): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return kind === 'date' ? formatLocalizedDate(value) : value;
  switch (kind) {
    case 'amount':
      return value === 0 ? BLANK_CELL : formatAmount(value);
    case 'balance':
      return value === 0 ? formatAmount(0) : `${formatAmount(Math.abs(value))} ${value > 0 ? 'Dr' : 'Cr'}`;
    case 'qty':
      return formatQty(value);
    case 'rate':
      return formatPercent(value);
    default:
      return formatCount(value);
  }
}

/** Returns the column's label, with the rupee sign where its values have none. */
export function formatHeading({ label, kind }: ReportColumn): string {
  return kind === 'amount' || kind === 'balance' ? `${label} ₹` : label;
}

/** A heading that may wrap, with a no-break space so that ₹ never stands on a line alone. */
export function formatWrappingHeading(column: ReportColumn): string {
  return formatHeading(column).replace(' ₹', '\u00a0₹');
}
