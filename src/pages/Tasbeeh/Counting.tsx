import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountingTarget } from '../../components/plain/CountingTarget';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useOccasion } from '../../contexts/occasion';
import { useRecord } from '../../contexts/records';
import { progressOf } from '../../services/core/devotions/tasbeeh';
import { present } from '../../services/i18n/present';
import type { Counter } from '../../services/library/tasbeeh/counters';
import { countTap, tallyOf } from '../../services/library/tasbeeh/counting';
import { tallies } from '../../services/storage/records/tasbeeh';
import { Beads } from './Beads';
import { Corrections } from './Corrections';
import { LongWords, ShortWords, isLong } from './Words';

export function Counting({ counter }: { counter: Counter }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { id, steps } = counter;
  const category = steps[0].dua?.category;
  const [current, hold] = useOccasion(category ?? '');
  const occasion = category && current;
  const { count, totalAllTime } = tallyOf(useRecord(tallies), { id, occasion });
  const targets = steps.map(({ target }) => target);
  const { step: at, shown, filled, rounds, completed } = progressOf(count, targets);
  const step = steps[at] ?? steps[0];
  const tap = (): void => {
    hold();
    countTap({ ...counter, occasion });
  };
  const facts = present(
    count === 0 && t.tasbeeh.start,
    steps.length > 1 && completed !== 'round' && t.tasbeeh.part(at + 1, steps.length),
    rounds > 0 && t.tasbeeh.reached(rounds),
  );

  return (
    <>
      {isLong(step) && <LongWords step={step} />}
      <CountingTarget filled onTap={tap} style={styles.target} testID="tasbeeh-tap">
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
      </CountingTarget>
      <Corrections id={id} occasion={occasion} isAtZero={count === 0} />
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
