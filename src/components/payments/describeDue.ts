import type { TFunction } from 'i18next';

import type { Tone } from '@/theme';
import { formatShortDate } from '@/utils/dates';
import type { DueTiming } from '@/utils/dueRounds';
import { joinDetails } from '@/utils/text';

export const TIMING_TONES: Record<DueTiming, Tone> = {
  overdue: 'danger',
  today: 'gold',
  upcoming: 'neutral',
};

interface RoundShares {
  roundNumber: number;
  shareCount: number;
}

/** `Round 12 · 2 shares · detail` */
export function describeRound(
  t: TFunction,
  { roundNumber, shareCount }: RoundShares,
  detail: string | false,
): string {
  return joinDetails(
    t('common.roundNumber', { number: roundNumber }),
    shareCount > 1 && t('common.shareCount', { count: shareCount }),
    detail,
  );
}

/** `3 days late`, `Today`, `Tomorrow` or `17 Jan`, by the days of the group's timezone. */
export function describeDueDate(
  t: TFunction,
  { daysUntilDue, dueDate }: { daysUntilDue: number; dueDate: string },
): string {
  if (daysUntilDue < 0) return t('pay.daysLate', { count: -daysUntilDue });
  if (daysUntilDue === 0) return t('calendar.today');
  return daysUntilDue === 1 ? t('calendar.tomorrow') : formatShortDate(t, dueDate);
}
