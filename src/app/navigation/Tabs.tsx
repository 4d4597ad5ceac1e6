import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/items/screens/HomeScreen';
import { PeopleScreen } from '@/features/people/screens/PeopleScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { TabParamList } from '@/shared/navigation/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="People" getComponent={() => PeopleScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
