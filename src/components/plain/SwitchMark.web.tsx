import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';

/** Drawn, because the browser's switch would be a second control inside the row. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
