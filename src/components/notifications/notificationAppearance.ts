import type { GroupEvent, NotificationBody, PayoutEvent } from '@/api/generated/types.gen';
import type { IconName } from '@/components/ui';
import type { notifications } from '@/i18n/en/notifications';
import type { Tone } from '@/theme';

export interface NotificationAppearance {
  icon: IconName;
  tone: Tone | 'highlight';
  /** The inline action of an item that asks for one. */
  action?: keyof typeof notifications.actions;
}

const PAYOUT_APPEARANCES: Record<PayoutEvent, NotificationAppearance> = {
  held: { icon: 'pause', tone: 'gold', action: 'viewPayout' },
  released: { icon: 'play', tone: 'info' },
  sent: { icon: 'paper-plane', tone: 'info', action: 'viewPayout' },
  transferFailed: { icon: 'alert', tone: 'danger', action: 'viewPayout' },
  confirmed: { icon: 'wallet', tone: 'primary' },
};

const GROUP_APPEARANCES: Partial<Record<GroupEvent, NotificationAppearance>> = {
  approved: { icon: 'shield-checkmark', tone: 'primary' },
  rejected: { icon: 'create', tone: 'danger' },
  joinRequested: { icon: 'person-add', tone: 'info', action: 'viewRequests' },
  filled: { icon: 'people', tone: 'primary', action: 'startGroup' },
  termsChanged: { icon: 'document-text', tone: 'gold', action: 'viewTerms' },
  started: { icon: 'flag', tone: 'primary' },
  completed: { icon: 'ribbon', tone: 'primary' },
};

const KIND_APPEARANCES = {
  duesUpcoming: { icon: 'alarm', tone: 'gold', action: 'pay' },
  duesOverdue: { icon: 'alarm', tone: 'danger', action: 'pay' },
  paymentConfirmed: { icon: 'checkmark', tone: 'primary', action: 'viewReceipt' },
  paymentFailed: { icon: 'close', tone: 'danger' },
  paymentExpired: { icon: 'hourglass', tone: 'neutral' },
  drawWon: { icon: 'trophy', tone: 'highlight', action: 'viewDraw' },
  roundDrawn: { icon: 'trophy', tone: 'gold' },
  payoutAccountChanged: { icon: 'shield', tone: 'info', action: 'viewAccount' },
} satisfies Record<string, NotificationAppearance>;

export function getNotificationAppearance(body: NotificationBody): NotificationAppearance {
  switch (body.kind) {
    case 'payoutUpdated':
      return PAYOUT_APPEARANCES[body.event];
    case 'groupUpdated':
      return GROUP_APPEARANCES[body.event] ?? { icon: 'people', tone: 'neutral' };
    default:
      return KIND_APPEARANCES[body.kind];
  }
}
