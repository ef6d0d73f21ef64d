import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';

export function LookUpBar({ onKeep }: { onKeep: () => void }): ReactElement {
  const t = useStrings();
  const button = (
    <Button
      kind="secondary"
      label={t.quran.readFromHere}
      onPress={onKeep}
      testID="read-from-here"
    />
  );
  if (useLargeText()) return button;
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="muted" style={styles.note}>
        {t.quran.positionKept}
      </Text>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { flex: 1 },
});
