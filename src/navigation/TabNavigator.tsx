import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LedgerScreen } from '@/screens/ledger/LedgerScreen';
import { PayScreen } from '@/screens/pay/PayScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { TabParamList } from '@/types/navigation';

import { FloatingTabBar } from './FloatingTabBar';
import { renderScreenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Pay" component={PayScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
