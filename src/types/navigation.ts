import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GroupsSegment = 'mine' | 'discover';

export type GroupDetailTab = 'overview' | 'timeline' | 'members';

export type TabParamList = {
  Home: undefined;
  Groups: { segment?: GroupsSegment } | undefined;
  /** `groupId` preselects that group's dues. The screen's own filter, `groupIds`, overrides it. */
  Pay: { groupId?: string; groupIds?: string[] } | undefined;
  Ledger: { groupId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Code: { phone: string };
  Profile: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Sessions: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  HowItWorks: undefined;
  /** `joinCode` lets an invited outsider see and join a private group. */
  GroupDetail: { groupId: string; joinCode?: string; tab?: GroupDetailTab };
  /** Edits the group of `groupId`, or creates one without it. */
  GroupForm: { groupId?: string } | undefined;
  Invite: { groupId: string };
  ManageMembers: { groupId: string };
  JoinByCode: { code?: string } | undefined;
  /** `checkoutUrl` opens the provider's page over the screen. */
  PaymentResult: { paymentId: string; checkoutUrl?: string | null };
  Receipt: { receiptId: string };
  Statement: undefined;
  Draw: { roundId: string };
  Payout: { payoutId: string };
  PayoutAccount: undefined;
  Notifications: undefined;
  ReviewQueue: undefined;
  ReviewAuditLog: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

// Types `useNavigation()` everywhere, as React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
