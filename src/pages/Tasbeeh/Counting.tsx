import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { progressOf } from '../../services/core/devotions/tasbeeh';
import { present } from '../../services/i18n/present';
import type { Counter } from '../../services/library/tasbeeh/counters';
import { countTap, tallyOf } from '../../services/library/tasbeeh/counting';
import { tallies } from '../../services/storage/records/tasbeeh';
import { Beads } from './Beads';
import { Corrections } from './Corrections';
import { useOverlappingTaps } from './useOverlappingTaps';
import { LongWords, ShortWords, isLong } from './Words';

export function Counting({ counter }: { counter: Counter }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { id, steps } = counter;
  const { count, totalAllTime } = useSelected(tallies, (all) => tallyOf(all, id));
  const targets = steps.map(({ target }) => target);
  const { step: at, shown, filled, rounds, completed } = progressOf(count, targets);
  const step = steps[at] ?? steps[0];
  const tap = (): void => countTap(counter);
  const overlappingTaps = useOverlappingTaps(tap);
  const facts = present(
    count === 0 && t.tasbeeh.start,
    steps.length > 1 && completed !== 'round' && t.tasbeeh.part(at + 1, steps.length),
    rounds > 0 && t.tasbeeh.reached(rounds),
  );

  return (
    <>
      {isLong(step) && <LongWords step={step} />}
      <Touchable
        filled
        onPress={tap}
        {...overlappingTaps}
        style={styles.target}
        testID="tasbeeh-tap"
      >
        {!isLong(step) && <ShortWords step={step} />}
        <Beads filled={filled} target={step.target}>
          <Text
            variant="countdown"
            color="onNight"
            centered
            aria-live="polite"
            testID="tasbeeh-count"
          >
            {t.tasbeeh.number(shown)}
          </Text>
          <Text variant="tag" color="onNightMuted" centered testID="tasbeeh-target">
            {t.tasbeeh.ofTarget(step.target)}
          </Text>
        </Beads>
        <View style={styles.status}>
          <Text
            variant={isLarge ? 'tag' : 'label'}
            color="onNight"
            centered
            aria-live="polite"
            testID="tasbeeh-status"
          >
            {t.facts(facts)}
          </Text>
          <Text variant="tag" color="onNightMuted" centered testID="tasbeeh-total">
            {t.tasbeeh.allTime(totalAllTime)}
          </Text>
        </View>
      </Touchable>
      <Corrections id={id} isAtZero={count === 0} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    flex: 1,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.night,
    overflow: 'hidden',
    userSelect: 'none',
  },
  status: { minHeight: 2 * space.xl, justifyContent: 'flex-end' },
}));
