import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useColors } from '../components/theme';
import { useSetting } from '../contexts/records';
import { AlarmsPage } from '../pages/Alarms';
import { EditPlacePage } from '../pages/EditPlace';
import { LocationPage } from '../pages/Location';
import { OnboardingPage } from '../pages/Onboarding';
import { PendingPage } from '../pages/Pending';
import { SettingsPage } from '../pages/Settings';
import { TimetablePage } from '../pages/Timetable';
import { ZonePickerPage } from '../pages/ZonePicker';
import { Tabs } from './Tabs';
import type { StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

// Without a height of its own, a card in the browser grows past the window instead of scrolling.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const KEEP_TITLE = { enabled: false };

export function Routes(): ReactElement {
  const onboarded = useSetting('onboarded');
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={KEEP_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {onboarded ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        )}
        <Stack.Screen name="Location" component={LocationPage} />
        <Stack.Screen name="EditPlace" component={EditPlacePage} />
        <Stack.Screen name="ZonePicker" component={ZonePickerPage} />
        <Stack.Screen name="Timetable" component={TimetablePage} />
        <Stack.Screen name="Alarms" component={AlarmsPage} />
        <Stack.Screen name="Pending" component={PendingPage} />
        <Stack.Screen name="Settings" component={SettingsPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
