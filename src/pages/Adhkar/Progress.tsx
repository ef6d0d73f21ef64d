import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../components/theme';

type Props = { steps: number; left: number[]; at: number };

/** A mark for each step: filled once it is said, and taller where the reader is. */
export function Progress({ steps, left, at }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: steps }, (_, step) => (
        <View
          key={step}
          style={[styles.mark, !left.includes(step) && styles.said, step === at && styles.here]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, height: space.md },
  mark: { flex: 1, height: space.xs, borderRadius: radius.round, backgroundColor: colors.line },
  said: { backgroundColor: colors.accent },
  here: { height: space.md, borderWidth: 2, borderColor: colors.accent },
}));
