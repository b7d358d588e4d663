import { formatDuration, formatTimestamp } from './timeText';

it.each([
  [59_999, 'Under a minute'],
  [60_000, '1 minute'],
  [3 * 3_600_000, '3 hours'],
  [49 * 3_600_000, '2 days'],
])('formats a duration of %d ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['2027-01-10', 'Today, 12:15 AM'],
  ['2027-01-11', '10 Jan 2027, 12:15 AM'],
])('formats a timestamp in India time when today is %s', (today, expectedText) => {
  expect(formatTimestamp(Date.UTC(2027, 0, 9, 18, 45), today)).toBe(expectedText);
});
