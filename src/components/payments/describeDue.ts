import type { TFunction } from 'i18next';

import type { Tone } from '@/theme';
import { formatShortDate } from '@/utils/dates';
import type { DueTiming } from '@/utils/dueRounds';

export const TIMING_TONES: Record<DueTiming, Tone> = {
  overdue: 'danger',
  today: 'gold',
  upcoming: 'neutral',
};

/** `3 days late`, `Today`, `Tomorrow` or `17 Jan`, by the days of the group's timezone. */
export function describeDueDate(
  t: TFunction,
  { daysUntilDue, dueDate }: { daysUntilDue: number; dueDate: string },
): string {
  if (daysUntilDue < 0) return t('pay.daysLate', { count: -daysUntilDue });
  if (daysUntilDue === 0) return t('calendar.today');
  return daysUntilDue === 1 ? t('calendar.tomorrow') : formatShortDate(t, dueDate);
}
