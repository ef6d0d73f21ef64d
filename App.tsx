import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StatusBar, View, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KeyboardProvider } from './src/components/keyboard';
import { Message } from './src/components/Message';
import { RingingSheet } from './src/components/RingingSheet';
import { IsDarkContext, themedStyles } from './src/components/theme';
import { useStoragePhase } from './src/contexts/records';
import { Routes } from './src/routes/Routes';
import { t } from './src/services/i18n/en';
import { keepCurrent } from './src/services/lifecycle';
import { loadRecords } from './src/services/storage/records';

// Reading starts at once, so that it overlaps the first render.
void loadRecords();

function Content(): ReactElement {
  const styles = useStyles();
  const phase = useStoragePhase();
  useEffect(() => (phase === 'ready' ? keepCurrent() : undefined), [phase]);

  return (
    <View style={styles.app}>
      <ErrorBoundary>{phase === 'ready' && <Routes />}</ErrorBoundary>
      {phase === 'unreadable' && (
        <Message
          icon="alert-circle-outline"
          title={t.storage.unreadableTitle}
          body={t.storage.unreadableBody}
          actionLabel={t.tryAgain}
          onAction={loadRecords}
        />
      )}
      <RingingSheet />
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
