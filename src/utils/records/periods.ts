import type { TFunction } from 'i18next';

import { addDays, formatShortDate } from '@/utils/dates';

/** `YYYY-MM-DD` days in Addis Ababa time, both included. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'lastThreeMonths', 'thisYear'] as const;

/** A preset, which follows today's date, or fixed days. */
export type PeriodChoice = (typeof PERIOD_PRESETS)[number] | Period;

function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

export function resolvePeriod(choice: PeriodChoice, today: string): Period {
  switch (choice) {
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth':
      return { from: getMonthStart(today, -1), to: addDays(getMonthStart(today), -1) };
    case 'lastThreeMonths':
      return { from: getMonthStart(today, -2), to: today };
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    default:
      return choice;
  }
}

/** Sets one end of `period`, and moves the other with it if they would cross. */
export function setPeriodEnd(period: Period, end: keyof Period, date: string): Period {
  const changed = { ...period, [end]: date };
  return changed.from <= changed.to ? changed : { from: date, to: date };
}

/** `1 Jan – 10 Jan`, or one date for a single day. */
export function formatPeriod(
  t: TFunction,
  { from, to }: Period,
  formatDay = formatShortDate,
): string {
  return from === to ? formatDay(t, from) : `${formatDay(t, from)} – ${formatDay(t, to)}`;
}
