import type { ReactElement } from 'react';
import { CountingTarget } from '../../components/plain/CountingTarget';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';

type Props = { count: number; target: number; onTap: () => void };

/** Counts like the text, and never scrolls. */
export function Count({ count, target, onTap }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  // Large text leaves room for two short lines.
  const isLarge = useLargeText();
  const hint = count < target ? t.adhkar.tapText : t.adhkar.tapOn;
  return (
    <CountingTarget filled onTap={onTap} style={styles.target} testID="adhkar-tap">
      <Text variant="title" color="onNight" centered aria-live="polite" testID="adhkar-count">
        {isLarge ? t.tasbeeh.number(count) : t.tasbeeh.progress(count, target)}
      </Text>
      <Text variant="tag" color="onNightMuted" centered>
        {isLarge ? t.tasbeeh.ofTarget(target) : hint}
      </Text>
    </CountingTarget>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.night,
    userSelect: 'none',
  },
}));
