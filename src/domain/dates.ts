import moment from 'moment';

/** A calendar date in India Standard Time, as "YYYY-MM-DD". Such dates sort as text. */
export type CalendarDate = string;

export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const GST_YEAR_START_MONTH = 4;

const DATE_FORMAT = 'YYYY-MM-DD';
const INDIA_UTC_OFFSET_MINUTES = 330;

// The locale is fixed because other moment locales format with non-ASCII digits.
const parseDate = (date: CalendarDate) => moment.utc(date, DATE_FORMAT, 'en', true);

export function getIndiaDate(timestampMs: number): CalendarDate {
  return new Date(timestampMs + INDIA_UTC_OFFSET_MINUTES * MINUTE_MS).toISOString().slice(0, 10);
}

export function getIndiaTime(timestampMs: number): { hour: number; minute: number } {
  const time = moment(timestampMs).utcOffset(INDIA_UTC_OFFSET_MINUTES);
  return { hour: time.hour(), minute: time.minute() };
}

export function isCalendarDate(text: string): boolean {
  return parseDate(text).isValid();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseDate(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function getMonthRange(date: CalendarDate): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: parseDate(date).endOf('month').format(DATE_FORMAT) };
}

/** Returns the financial year that contains `date`. `startMonth` is 1 for January. */
export function getFinancialYear(date: CalendarDate, startMonth: number): DateRange {
  const year = Number(date.slice(0, 4));
  const startYear = Number(date.slice(5, 7)) >= startMonth ? year : year - 1;
  const from = `${startYear}-${String(startMonth).padStart(2, '0')}-01`;
  const nextYearStartMs = Date.UTC(startYear + 1, startMonth - 1, 1);
  return { from, to: getIndiaDate(nextYearStartMs - DAY_MS) };
}

/** "2026-27", or "2027" for a year that starts in January. */
export function formatFinancialYear({ from, to }: DateRange): string {
  const startYear = from.slice(0, 4);
  return to.startsWith(startYear) ? startYear : `${startYear}-${to.slice(2, 4)}`;
}

/** "10 Jan 2027", in English, for tax documents. */
export function formatDate(date: CalendarDate): string {
  return parseDate(date).format('D MMM YYYY');
}
