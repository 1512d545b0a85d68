// Formats without Intl.DateTimeFormat, whose Amharic data on Hermes depends on the operating system.
import type { TFunction } from 'i18next';

import { getServerTime } from './serverClock';

/** A calendar date (`YYYY-MM-DD`), an RFC 3339 instant, or milliseconds since the epoch. */
export type DateInput = string | number;

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
const MS_PER_DAY = SECONDS_PER_DAY * 1000;
/** Addis Ababa has no daylight saving time. */
const ADDIS_ABABA_OFFSET_MS = 3 * SECONDS_PER_HOUR * 1000;

/** Returns a `Date` whose UTC fields read as Addis Ababa time. A calendar date keeps its day. */
function toAddisAbabaFields(input: DateInput): Date {
  return new Date(new Date(input).getTime() + ADDIS_ABABA_OFFSET_MS);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function selectName(spaceSeparatedNames: string, index: number): string {
  return spaceSeparatedNames.split(' ')[index] ?? '';
}

/** Returns the `YYYY-MM-DD` date of `input` in Addis Ababa. */
export function toCalendarDate(input: DateInput): string {
  return toAddisAbabaFields(input).toISOString().slice(0, 10);
}

/** Returns today's `YYYY-MM-DD` date in Addis Ababa, on the server's clock. */
export function getToday(): string {
  return toCalendarDate(getServerTime());
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Counts calendar days from `start` to `end`; negative when `end` is earlier. */
function countDaysBetween(start: DateInput, end: DateInput): number {
  return (Date.parse(toCalendarDate(end)) - Date.parse(toCalendarDate(start))) / MS_PER_DAY;
}

/** `January`. Also accepts `YYYY-MM`. */
export function formatMonth(t: TFunction, input: DateInput): string {
  return selectName(t('calendar.months'), toAddisAbabaFields(input).getUTCMonth());
}

/** `Jan`. Also accepts `YYYY-MM`. */
export function formatShortMonth(t: TFunction, input: DateInput): string {
  return selectName(t('calendar.shortMonths'), toAddisAbabaFields(input).getUTCMonth());
}

/** `17 Dec 2026` */
export function formatDate(t: TFunction, input: DateInput): string {
  const fields = toAddisAbabaFields(input);
  return `${fields.getUTCDate()} ${formatShortMonth(t, input)} ${fields.getUTCFullYear()}`;
}

/** `24 December 2026` */
export function formatLongDate(t: TFunction, input: DateInput): string {
  const fields = toAddisAbabaFields(input);
  return `${fields.getUTCDate()} ${formatMonth(t, input)} ${fields.getUTCFullYear()}`;
}

/** `17 Jan`, with the year when it is not the current one. */
export function formatShortDate(t: TFunction, input: DateInput): string {
  const fields = toAddisAbabaFields(input);
  return fields.getUTCFullYear() === toAddisAbabaFields(getServerTime()).getUTCFullYear()
    ? `${fields.getUTCDate()} ${formatShortMonth(t, input)}`
    : formatDate(t, input);
}

/** `Thu 14 Jan` */
export function formatWeekdayDate(t: TFunction, input: DateInput): string {
  const weekday = selectName(t('calendar.shortWeekdays'), toAddisAbabaFields(input).getUTCDay());
  return `${weekday} ${formatShortDate(t, input)}`;
}

/** `Today`, `Tomorrow` or `Yesterday`; any other day as `formatOtherDay` writes it. */
export function formatRelativeDay(
  t: TFunction,
  input: DateInput,
  formatOtherDay = formatShortDate,
): string {
  switch (countDaysBetween(getServerTime(), input)) {
    case -1:
      return t('calendar.yesterday');
    case 0:
      return t('calendar.today');
    case 1:
      return t('calendar.tomorrow');
    default:
      return formatOtherDay(t, input);
  }
}

/** `15:46` */
export function formatTime(instant: DateInput): string {
  return toAddisAbabaFields(instant).toISOString().slice(11, 16);
}

/** `10 Jan 2027, 15:46`, with the date as `formatDay` writes it. */
export function formatDateTime(t: TFunction, instant: DateInput, formatDay = formatDate): string {
  return t('calendar.dateTime', { date: formatDay(t, instant), time: formatTime(instant) });
}

/** `15:46` today, and `9 Jan, 15:46` on any other day. */
export function formatRecentTime(t: TFunction, instant: DateInput): string {
  return toCalendarDate(instant) === getToday()
    ? formatTime(instant)
    : formatDateTime(t, instant, formatShortDate);
}

/** `4d 02h` from one day, `02:14:09` from one hour, and `00:42` below that. */
export function formatCountdown(t: TFunction, totalSeconds: number): string {
  const days = Math.floor(totalSeconds / SECONDS_PER_DAY);
  const hours = Math.floor((totalSeconds % SECONDS_PER_DAY) / SECONDS_PER_HOUR);
  if (days > 0) return t('calendar.daysAndHours', { days, hours: padTwoDigits(hours) });

  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  const parts = hours > 0 ? [hours, ...minutesAndSeconds] : minutesAndSeconds;
  return parts.map(padTwoDigits).join(':');
}
