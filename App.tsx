import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StatusBar, View, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RingingSheet } from './src/components/connected/RingingSheet';
import { ErrorBoundary } from './src/components/plain/ErrorBoundary';
import { KeyboardProvider } from './src/components/plain/keyboard';
import { Message } from './src/components/plain/Message';
import { SheetHost } from './src/components/plain/SheetHost';
import { themedStyles } from './src/components/theme';
import { laidOut } from './src/components/theme/direction';
import { useDirection, useLanguage, useStrings } from './src/contexts/language';
import { useStorageHealth } from './src/contexts/records';
import { IsDarkContext } from './src/contexts/theme';
import { useIsDrawn } from './src/contexts/useIsDrawn';
import { Routes } from './src/routes/Routes';
import { handleNoticeEvent } from './src/services/alarms/answers';
import { notifications } from './src/services/device/notifications/notifications';
import { keepCurrent } from './src/services/lifecycle/keepCurrent';
import { openStorage } from './src/services/startup/openStorage';

// Reading starts at once, so that it overlaps the first render.
void openStorage();
// A delivery or an answer can start the app with no screen at all.
notifications.listen(handleNoticeEvent);

function Unreadable(): ReactElement {
  const t = useStrings();
  return (
    <Message
      icon="alert-circle-outline"
      title={t.storage.unreadableTitle}
      body={t.storage.unreadableBody}
      actionLabel={t.tryAgain}
      onAction={openStorage}
    />
  );
}

/** Starts once Today has been drawn, which need not wait for it. */
function KeepCurrent(): null {
  const isDrawn = useIsDrawn();
  useEffect(() => (isDrawn ? keepCurrent() : undefined), [isDrawn]);
  return null;
}

function Content(): ReactElement {
  const styles = useStyles();
  const phase = useStorageHealth('phase');
  const hasWords = useLanguage().strings !== undefined;

  return (
    <View {...laidOut(useDirection(), styles.app)}>
      <SheetHost>
        <ErrorBoundary>{phase === 'ready' && <Routes />}</ErrorBoundary>
        {phase === 'ready' && <KeepCurrent />}
        {phase === 'unreadable' && hasWords && <Unreadable />}
        {hasWords && <RingingSheet />}
      </SheetHost>
    </View>
  );
}

export function App(): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <IsDarkContext value={isDark}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Content />
        </KeyboardProvider>
      </SafeAreaProvider>
    </IsDarkContext>
  );
}

const useStyles = themedStyles((colors) => ({ app: { flex: 1, backgroundColor: colors.ground } }));
