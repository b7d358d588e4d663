import {
  addDays,
  addMonths,
  getFinancialYear,
  getMonthRange,
  isCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../../domain';
import { i18n } from '../../i18n';
import { formatLocalizedDate } from '../../i18n/formatting';

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: CalendarDate, fyStartMonth: number): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case 'thisMonth':
      return { from: getMonthRange(today).from, to: today };
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'thisYear':
      return { from: getFinancialYear(today, fyStartMonth).from, to: today };
    case 'lastYear':
      return getFinancialYear(addMonths(today, -12), fyStartMonth);
  }
}

/** Reads a range from route parameters. Returns null unless both are dates, in order. */
export function parseRange({ from = '', to = '' }: Partial<DateRange>): DateRange | null {
  return isCalendarDate(from) && isCalendarDate(to) && from <= to ? { from, to } : null;
}

export function formatRange({ from, to }: DateRange): string {
  return from === to
    ? formatLocalizedDate(from)
    : i18n.t('common.ranges.span', { from: formatLocalizedDate(from), to: formatLocalizedDate(to) });
}
