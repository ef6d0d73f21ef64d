import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/language';
import type { Loaded } from '../../contexts/useLoaded';
import { useColors } from '../theme';
import { Message } from './Message';

/** Fills a page whose content is on its way, or could not be loaded. */
export function Unloaded({ loaded }: { loaded: Loaded<unknown> }): ReactElement {
  const t = useStrings();
  const { accent } = useColors();
  if (loaded.state !== 'failed')
    return <ActivityIndicator aria-label={t.library.loading} color={accent} style={styles.fill} />;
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
