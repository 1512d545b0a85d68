import type { TFunction } from 'i18next';

import type { NotificationBody } from '@/api/generated/types.gen';

import { formatWeekdayDate } from './dates';
import { formatMoney } from './money';

export interface NotificationText {
  title: string;
  message: string;
}

/** Words an inbox item or a local reminder. Dates are absolute, since the text is read later. */
export function formatNotificationText(t: TFunction, body: NotificationBody): NotificationText {
  const amount = 'amount' in body ? formatMoney(t, body.amount) : '';
  switch (body.kind) {
    case 'duesUpcoming': {
      const date = formatWeekdayDate(t, body.dueDate);
      return {
        title: t('notifications.duesUpcoming.title'),
        message: t('notifications.duesUpcoming.message', { amount, date, count: body.groupCount }),
      };
    }
    case 'duesOverdue':
      return {
        title: t('notifications.duesOverdue.title'),
        message: t('notifications.duesOverdue.message', { amount, count: body.groupCount }),
      };
    case 'paymentConfirmed': {
      const key = body.refundAmount > 0 ? 'messageWithRefund' : 'message';
      const refundAmount = formatMoney(t, body.refundAmount);
      return {
        title: t('notifications.paymentConfirmed.title'),
        message: t(`notifications.paymentConfirmed.${key}`, { amount, refundAmount }),
      };
    }
    case 'paymentFailed':
    case 'paymentExpired':
    case 'payoutAccountChanged':
      return {
        title: t(`notifications.${body.kind}.title`),
        message: t(`notifications.${body.kind}.message`, { amount }),
      };
    case 'drawWon': {
      const { groupName, roundNumber: number } = body;
      return {
        title: t('notifications.drawWon.title'),
        message: t('notifications.drawWon.message', { amount, groupName, number }),
      };
    }
    case 'roundDrawn': {
      const { winnerShareIndex: shareIndex, roundNumber: number } = body;
      return {
        title: body.groupName,
        message: t('notifications.roundDrawn', { shareIndex, number }),
      };
    }
    case 'payoutUpdated':
      return {
        title: t(`notifications.payoutTitles.${body.payoutKind}`),
        message: t(`notifications.payoutEvents.${body.event}`, { amount }),
      };
    case 'groupUpdated':
      return { title: body.groupName, message: t(`notifications.groupEvents.${body.event}`) };
  }
}
