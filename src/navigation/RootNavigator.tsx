import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { CodeScreen } from '@/screens/auth/CodeScreen';
import { ProfileScreen } from '@/screens/auth/ProfileScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { DrawScreen } from '@/screens/draw/DrawScreen';
import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@/screens/groups/GroupFormScreen';
import { InviteScreen } from '@/screens/groups/InviteScreen';
import { JoinByCodeScreen } from '@/screens/groups/JoinByCodeScreen';
import { ManageMembersScreen } from '@/screens/groups/ManageMembersScreen';
import { StatementScreen } from '@/screens/ledger/StatementScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { PaymentResultScreen } from '@/screens/pay/PaymentResultScreen';
import { PayoutScreen } from '@/screens/payouts/PayoutScreen';
import { PayoutAccountScreen } from '@/screens/payouts/PayoutAccountScreen';
import { ReceiptScreen } from '@/screens/receipts/ReceiptScreen';
import { ReviewAuditLogScreen } from '@/screens/review/ReviewAuditLogScreen';
import { ReviewQueueScreen } from '@/screens/review/ReviewQueueScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ExportScreen } from '@/screens/settings/ExportScreen';
import { HowItWorksScreen } from '@/screens/settings/HowItWorksScreen';
import { SessionsScreen } from '@/screens/settings/SessionsScreen';
import { useTheme } from '@/theme';
import type { RootStackParamList } from '@/types/navigation';

import { useDeepLinks } from './deepLinks';
import { navigationRef } from './navigationRef';
import { useNotificationTaps } from './notificationTaps';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootNavigatorProps {
  status: 'signedOut' | 'profileSetup' | 'signedIn';
}

export function RootNavigator({ status }: RootNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const canOpenScreens = isReady && status === 'signedIn';
  useDeepLinks(canOpenScreens);
  useNotificationTaps(canOpenScreens);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style="light" />
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {status === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        )}
        {status === 'profileSetup' && <Stack.Screen name="Profile" component={ProfileScreen} />}
        {status === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
            <Stack.Screen name="GroupForm" component={GroupFormScreen} />
            <Stack.Screen name="Invite" component={InviteScreen} />
            <Stack.Screen name="ManageMembers" component={ManageMembersScreen} />
            <Stack.Screen name="JoinByCode" component={JoinByCodeScreen} />
            <Stack.Screen name="PaymentResult" component={PaymentResultScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="Statement" component={StatementScreen} />
            <Stack.Screen name="Draw" component={DrawScreen} />
            <Stack.Screen name="Payout" component={PayoutScreen} />
            <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
            <Stack.Screen name="ReviewAuditLog" component={ReviewAuditLogScreen} />
            <Stack.Screen name="Sessions" component={SessionsScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
