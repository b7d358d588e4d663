import { DAY_MS, getIndiaDate, HOUR_MS, MINUTE_MS, type CalendarDate } from '../../../domain';
import { i18n } from '../../../i18n';
import { formatLocalizedDate, formatTime } from '../../../i18n/formatting';

/** "Today, 6:45 PM" or "9 Jan 2027, 6:45 PM". */
export function formatTimestamp(timestampMs: number, today: CalendarDate): string {
  const date = getIndiaDate(timestampMs);
  const time = formatTime(timestampMs);
  return date === today ? i18n.t('settings.time.today', { time }) : `${formatLocalizedDate(date)}, ${time}`;
}

/** Formats `durationMs` in its largest whole unit, such as "3 hours". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return i18n.t('settings.time.moment');
  if (durationMs < HOUR_MS)
    return i18n.t('settings.time.minutes', { count: Math.floor(durationMs / MINUTE_MS) });
  if (durationMs < DAY_MS) return i18n.t('settings.time.hours', { count: Math.floor(durationMs / HOUR_MS) });
  return i18n.t('settings.time.days', { count: Math.floor(durationMs / DAY_MS) });
}
