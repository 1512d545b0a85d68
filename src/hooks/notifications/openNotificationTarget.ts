import type { NavigationProp } from '@react-navigation/native';

import type { GroupEvent, NotificationBody } from '@/api/generated/types.gen';
import type { RootStackParamList } from '@/types/navigation';

type Navigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

/** Opens the screen that an inbox item, a push or a local reminder is about. */
export function openNotificationTarget(navigation: Navigation, body: NotificationBody): void {
  switch (body.kind) {
    case 'duesUpcoming':
    case 'duesOverdue':
      return navigation.navigate('Tabs', { screen: 'Pay' }, { pop: true });
    case 'paymentConfirmed':
      return navigation.navigate('Receipt', { receiptId: body.receiptId });
    case 'paymentFailed':
    case 'paymentExpired':
      return navigation.navigate('PaymentResult', { paymentId: body.paymentId });
    case 'drawWon':
    case 'roundDrawn':
      return navigation.navigate('Draw', { roundId: body.roundId });
    case 'payoutUpdated':
      return navigation.navigate('Payout', { payoutId: body.payoutId });
    case 'payoutAccountChanged':
      return navigation.navigate('PayoutAccount');
    case 'groupUpdated':
      return openGroupTarget(navigation, body.groupId, body.event);
  }
}

function openGroupTarget(navigation: Navigation, groupId: string, event: GroupEvent): void {
  switch (event) {
    case 'joinRequested':
    case 'filled':
      return navigation.navigate('ManageMembers', { groupId });
    // A private group is no longer visible to this member.
    case 'requestDeclined':
    case 'memberRemoved':
      return navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
    default:
      return navigation.navigate('GroupDetail', { groupId });
  }
}
