import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useColors } from '../components/theme';
import { useSetting } from '../contexts/records';
import { OnboardingPage } from '../pages/Onboarding';
import { PUSHED_PAGES, usePreloadedPages } from './deferredPages';
import { Tabs } from './Tabs';
import type { StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

// Without a height of its own, a card in the browser grows past the window instead of scrolling.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const KEEP_TITLE = { enabled: false };

export function Routes(): ReactElement {
  const onboarded = useSetting('onboarded');
  usePreloadedPages();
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
        {PUSHED_PAGES.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
