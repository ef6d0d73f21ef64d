import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PrayerTimesPage } from '../pages/PrayerTimes';
import { TodayPage } from '../pages/Today';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayPage} />
      <Tab.Screen name="PrayerTimes" component={PrayerTimesPage} />
    </Tab.Navigator>
  );
}
