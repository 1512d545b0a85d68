import { i18n } from '@/i18n';

import {
  addDays,
  formatCountdown,
  formatDate,
  formatDateTime,
  formatLongDate,
  formatRecentTime,
  formatRelativeDay,
  formatShortDate,
  formatShortMonth,
  formatWeekdayDate,
} from './dates';
import { recordServerTime } from './serverClock';

const t = i18n.getFixedT('en');

beforeEach(() => recordServerTime('2027-01-10T12:00:00Z'));

it('keeps the day of a calendar date', () => {
  expect(formatDate(t, '2026-12-31')).toBe('31 Dec 2026');
});

it('shows an instant in Addis Ababa time, on the 24-hour clock', () => {
  expect(formatDateTime(t, '2026-12-31T21:05:00Z')).toBe('1 Jan 2027, 00:05');
});

it('writes Gregorian months in Amharic', () => {
  expect(formatLongDate(i18n.getFixedT('am'), '2026-12-24')).toBe('24 ዲሴምበር 2026');
});

it('names the month of a year and month', () => {
  expect(formatShortMonth(t, '2026-09')).toBe('Sep');
});

it('omits only the current year from a short date', () => {
  expect(['2027-01-17', '2028-01-17'].map((date) => formatShortDate(t, date))).toEqual([
    '17 Jan',
    '17 Jan 2028',
  ]);
});

it('names the weekday', () => {
  expect(formatWeekdayDate(t, '2027-01-14')).toBe('Thu 14 Jan');
});

it.each([
  ['2027-01-09', 'Yesterday'],
  ['2027-01-10T20:59:00Z', 'Today'],
  ['2027-01-10T21:00:00Z', 'Tomorrow'],
  ['2027-01-12', '12 Jan'],
])("writes %s as %s on the server's clock", (input, expected) => {
  expect(formatRelativeDay(t, input)).toBe(expected);
});

it('adds the date to a time that is not today', () => {
  expect(formatRecentTime(t, '2027-01-09T12:42:00Z')).toBe('9 Jan, 15:42');
});

it('adds days across the end of a month', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each([
  [0, '00:00'],
  [42, '00:42'],
  [8049, '02:14:09'],
  [352_800, '4d 02h'],
])('formats a countdown of %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(t, seconds)).toBe(expected);
});
