import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { isShort } from '../../services/core/fasts/moonSighting';
import type { Ramadan } from '../../services/core/fasts/ramadan';
import { setRamadanLength } from '../../services/fasts/ramadanLength';

export function EidUndo({
  ramadan,
  onNight,
}: {
  ramadan: Ramadan;
  onNight?: boolean;
}): ReactElement {
  const t = useStrings().moments;
  return (
    <View style={[styles.line, !onNight && styles.inset]}>
      <Text variant="caption" color={onNight ? 'onNightMuted' : 'muted'} style={styles.said}>
        {(isShort(ramadan) ? t.saidShort : t.saidLong)(ramadan.year)}
      </Text>
      <Touchable
        filled
        onPress={() => setRamadanLength(ramadan.year, undefined)}
        style={styles.undo}
        testID="eid-undo"
      >
        <Text variant="strong" color={onNight ? 'onNight' : 'accent'}>
          {t.undo}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: { paddingHorizontal: space.lg },
  said: { flex: 1 },
  undo: { alignItems: 'flex-end', justifyContent: 'center' },
});
