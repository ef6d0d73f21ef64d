import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/language';
import { Text } from '../plain/Text';
import { Touchable } from '../plain/Touchable';
import { space } from '../theme';

type Props = {
  said: string;
  onUndo: () => void;
  /** Where it stands, if not within a plain card. */
  on?: 'night' | 'page';
  testID: string;
};

/** What the user said of the calendar, and the way to take it back. */
export function AnswerUndo({ said, onUndo, on, testID }: Props): ReactElement {
  const t = useStrings();
  return (
    <View style={[styles.line, on === 'page' && styles.inset]}>
      <Text variant="caption" color={on === 'night' ? 'onNightMuted' : 'muted'} style={styles.said}>
        {said}
      </Text>
      <Touchable filled onPress={onUndo} style={styles.undo} testID={testID}>
        <Text variant="strong" color={on === 'night' ? 'onNight' : 'accent'}>
          {t.moments.undo}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  inset: { paddingHorizontal: space.lg },
  // A button that needs more than half the line takes one of its own.
  said: { flexGrow: 1, flexBasis: '50%' },
  undo: { alignItems: 'flex-end', justifyContent: 'center' },
});
