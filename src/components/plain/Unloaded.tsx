import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/language';
import type { Loaded } from '../../contexts/useLoaded';
import { useColors } from '../theme';
import { Banner } from './Banner';
import { Message } from './Message';

/** Most content is there sooner, and a spinner would only flash. */
const SPINNER_DELAY = 400;

function Waiting(): ReactElement | null {
  const t = useStrings();
  const { accent } = useColors();
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLong(true), SPINNER_DELAY);
    return () => clearTimeout(timer);
  }, []);
  if (!isLong) return null;
  return <ActivityIndicator aria-label={t.library.loading} color={accent} style={styles.fill} />;
}

/** Fills a page whose content is on its way, or could not be loaded. */
export function Unloaded({ loaded }: { loaded: Loaded<unknown> }): ReactElement {
  const t = useStrings();
  if (loaded.state !== 'failed') return <Waiting />;
  return (
    <Message
      icon="cloud-offline-outline"
      title={t.library.loadFailedTitle}
      body={t.library.loadFailed}
      actionLabel={t.tryAgain}
      onAction={loaded.retry}
    />
  );
}

/** The same failure, on a page that has something else to show. */
export function LoadFailedBanner({ loaded }: { loaded: Loaded<unknown> }): ReactElement | null {
  const t = useStrings();
  if (loaded.state !== 'failed') return null;
  return (
    <Banner
      title={t.library.loadFailedTitle}
      message={t.library.loadFailed}
      action={{ label: t.tryAgain, onPress: loaded.retry }}
      testID="load-failed"
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
