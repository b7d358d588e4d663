import { formatDate, getStateName } from '../domain';
import { i18n } from '.';
import {
  formatLocalizedDate,
  formatShortDate,
  formatTime,
  getLocalizedStateName,
  getMonthName,
  getUnitLabel,
} from './formatting';

const parseIndiaTime = (time) => Date.parse(`2027-01-10T${time}:00+05:30`);

describe.each([
  ['en', ['8 Jan 2027', '8 Jan', '8 Jan 2026', 'April', 'Karnataka', 'kg']],
  ['hi', ['8 जन 2027', '8 जन', '8 जन 2026', 'अप्रैल', 'कर्नाटक', 'किलो']],
])('in "%s"', (language, [date, nearDate, distantDate, month, state, unit]) => {
  beforeEach(() => i18n.changeLanguage(language));

  it('formats a date with ASCII digits', () => {
    expect(formatLocalizedDate('2027-01-08')).toBe(date);
  });

  it('omits the year of a date near today', () => {
    expect(formatShortDate('2027-01-08', '2027-01-10')).toBe(nearDate);
  });

  it('keeps the year of a distant date', () => {
    expect(formatShortDate('2026-01-08', '2027-01-10')).toBe(distantDate);
  });

  it('names a month', () => {
    expect(getMonthName(4)).toBe(month);
  });

  it('names a state', () => {
    expect(getLocalizedStateName('29')).toBe(state);
  });

  it('translates a standard unit', () => {
    expect(getUnitLabel({ unit: 'kg', unitLabel: 'kg' })).toBe(unit);
  });

  it('keeps the name of a custom unit', () => {
    expect(getUnitLabel({ unit: 'custom', unitLabel: 'box' })).toBe('box');
  });

  it('leaves the formatters of tax documents in English', () => {
    expect([formatDate('2027-01-08'), getStateName('29')]).toEqual(['8 Jan 2027', 'Karnataka']);
  });
});

it.each([
  ['en', '00:15', '12:15 AM'],
  ['en', '12:00', '12:00 PM'],
  ['en', '23:59', '11:59 PM'],
  ['hi', '00:15', 'रात 12:15'],
  ['hi', '09:05', 'सुबह 9:05'],
  ['hi', '12:00', 'दोपहर 12:00'],
  ['hi', '18:45', 'शाम 6:45'],
  ['hi', '21:30', 'रात 9:30'],
])('in "%s", formats %s India time as "%s"', async (language, time, expectedText) => {
  await i18n.changeLanguage(language);
  expect(formatTime(parseIndiaTime(time))).toBe(expectedText);
});
