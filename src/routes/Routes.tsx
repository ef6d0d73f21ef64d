import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useColors } from '../components/theme';
import { useDirection } from '../contexts/language';
import { useSetting } from '../contexts/records';
import { OnboardingPage } from '../pages/Onboarding';
import { ADDRESS_BAR } from './addressBar';
import { lazyPage } from './lazyPage';
import { navigator, openRequestedLink, useRequestedLinks } from './linkedState';
import { PAGES } from './pages';
import { screenListeners } from './screenListeners';
import { Tabs } from './Tabs';
import type {} from './types';

const Stack = createStackNavigator();

const SCREENS = Object.entries(PAGES).map(([name, load]) => (
  <Stack.Screen key={name} name={name} component={lazyPage(name, load)} />
));

// Without a height of its own, a card in the browser grows past the window instead of scrolling.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const KEEP_TITLE = { enabled: false };

function Home(): ReactElement {
  return useSetting('onboarded') ? <Tabs /> : <OnboardingPage />;
}

export function Routes(): ReactElement {
  useRequestedLinks();
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      direction={useDirection()}
      linking={ADDRESS_BAR}
      documentTitle={KEEP_TITLE}
      onReady={openRequestedLink}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={screenListeners}>
        <Stack.Screen name="Home" component={Home} />
        {SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
