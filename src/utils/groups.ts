import type { TFunction } from 'i18next';

import type { Group } from '@/api/generated/types.gen';

import { formatWeekdayDate } from './dates';

const DEFAULT_TIMEZONE = 'Africa/Addis_Ababa';

type DrawTiming = Pick<Group, 'drawTime' | 'timezone'>;

export function hasGroupStarted({ status }: Group): boolean {
  return status === 'active' || status === 'completed';
}

export function isActiveMember({ myMembership }: Group): boolean {
  return myMembership?.status === 'active';
}

/** `18:00` in the group's own time, which is named unless it is Addis Ababa's. */
export function formatDrawTime({ drawTime, timezone }: DrawTiming): string {
  return timezone === DEFAULT_TIMEZONE
    ? drawTime
    : `${drawTime} (${timezone.replaceAll('_', ' ')})`;
}

/** `Thu 14 Jan, 18:00` for the draw on `dueDate`, in the group's own time. */
export function formatDrawDate(t: TFunction, group: DrawTiming, dueDate: string): string {
  return t('calendar.dateTime', {
    date: formatWeekdayDate(t, dueDate),
    time: formatDrawTime(group),
  });
}
