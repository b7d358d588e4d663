// Text for screens, in the app's language. Tax documents use the English formatters of the domain.
import findLast from 'lodash/findLast';

import { countDaysBetween, getIndiaTime, isStateCode, type CalendarDate, type Item } from '../domain';
import type { formats } from './en/formats';
import { i18n } from '.';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Hindi names the part of the day where English has AM and PM. */
const DAY_PERIODS = [
  { name: 'morning', firstHour: 4 },
  { name: 'afternoon', firstHour: 12 },
  { name: 'evening', firstHour: 16 },
  { name: 'night', firstHour: 20 },
] as const;

type MonthKey = keyof typeof formats.months;

/** `month` is 1 for January. */
export function getMonthName(month: number): string {
  return i18n.t(`formats.months.${String(month).padStart(2, '0') as MonthKey}`);
}

/** "Jan", for a date or a month such as "2027-01". */
export function formatMonth(date: string, t = i18n.t): string {
  return t(`formats.shortMonths.${date.slice(5, 7) as MonthKey}`);
}

/** "Jan 2027", for a date or a month such as "2027-01". */
export function formatMonthAndYear(date: string): string {
  return `${formatMonth(date)} ${date.slice(0, 4)}`;
}

/** "8 Jan" */
export function formatDayAndMonth(date: CalendarDate, t = i18n.t): string {
  return `${Number(date.slice(8))} ${formatMonth(date, t)}`;
}

/** "8 Jan 2027" */
export function formatLocalizedDate(date: CalendarDate, t = i18n.t): string {
  return `${formatDayAndMonth(date, t)} ${date.slice(0, 4)}`;
}

/** "8 Jan", with the year when the date is not near `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return Math.abs(countDaysBetween(date, today)) <= MAX_DAYS_WITHOUT_YEAR
    ? formatDayAndMonth(date)
    : formatLocalizedDate(date);
}

/** "6:45 PM", in India Standard Time. */
export function formatTime(timestampMs: number): string {
  const { hour, minute } = getIndiaTime(timestampMs);
  const period = findLast(DAY_PERIODS, ({ firstHour }) => firstHour <= hour)?.name ?? 'afterMidnight';
  return i18n.t(`formats.times.${period}`, { time: `${hour % 12 || 12}:${String(minute).padStart(2, '0')}` });
}

/** Returns '' for an unknown `code`. */
export function getLocalizedStateName(code: string, t = i18n.t): string {
  return isStateCode(code) ? t(`states.${code}`) : '';
}

/** A custom unit keeps the name that the owner typed, and a line without an item has no unit. */
export function getUnitLabel({ unit, unitLabel }: Pick<Item, 'unit' | 'unitLabel'>, t = i18n.t): string {
  return unit === 'custom' || unitLabel === '' ? unitLabel : t(`formats.units.${unit}`);
}
