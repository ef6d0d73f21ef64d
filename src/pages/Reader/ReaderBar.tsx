import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { space, useLargeText } from '../../components/theme';

type Props = { note: string; action?: { label: string; onPress: () => void; testID: string } };

/** What reading here does to the position that is kept. Large text leaves room for its action alone. */
export function ReaderBar({ note, action }: Props): ReactElement | undefined {
  const button = action && <Button kind="secondary" {...action} />;
  if (useLargeText()) return button;
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="muted" style={styles.note} testID="reader-note">
        {note}
      </Text>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { flex: 1 },
});
