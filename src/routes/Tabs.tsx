import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TodayPage } from '../pages/Today';
import type { TabLook } from './definePages';
import { lazyPage } from './lazyPage';
import { TABS } from './pages';
import { screenListeners } from './screenListeners';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const LOOKS: Record<string, TabLook> = {
  Today: { icon: 'moon', label: (t) => t.today.title, testID: 'tab-today' },
  ...TABS,
};

const SCREENS = Object.entries(TABS).map(([name, { load }]) => (
  <Tab.Screen key={name} name={name} component={lazyPage(name, load)} />
));

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar looks={LOOKS} {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={screenListeners}
    >
      <Tab.Screen name="Today" component={TodayPage} />
      {SCREENS}
    </Tab.Navigator>
  );
}
