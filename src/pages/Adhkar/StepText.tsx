import { memo, useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { DuaText } from '../../components/connected/DuaText';
import { CountingTarget } from '../../components/plain/CountingTarget';
import type { Fingers } from '../../components/plain/CountingTarget';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { useArabicAlone, useStrings } from '../../contexts/language';
import { present } from '../../services/i18n/present';
import { howOften, shortSourceOf, sourceOf } from '../../services/library/duas/wording';
import { PHRASES_SOURCE } from '../../services/library/tasbeeh/sitting';
import type { SittingStep } from '../../services/library/tasbeeh/sitting';

type Shown = { step: SittingStep; place: string };

const Words = memo(function Words({ step, place }: Shown): ReactElement {
  const t = useStrings();
  const isArabic = useArabicAlone();
  const { name, arabic, meaning, target, dua } = step;
  return (
    <>
      <Text variant="label" color="muted" testID="adhkar-place">
        {t.facts(present(place, howOften(dua ?? { repeat: target })))}
      </Text>
      <Text variant="heading" aria-live="polite" testID="dua-title">
        {name}
      </Text>
      {dua ? <DuaText dua={dua} size={22} /> : <ArabicText size={32}>{arabic}</ArabicText>}
      {meaning && !isArabic && <Text>{meaning}</Text>}
      <Text variant="caption" color="muted" testID="dua-source">
        {dua ? shortSourceOf(dua) : sourceOf(PHRASES_SOURCE)}
      </Text>
    </>
  );
});

/** It stays from step to step, so that a thumb that is already down still counts. */
export function StepText({ step, place, onTap }: Shown & { onTap: () => void }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const fingers = useRef<Fingers>(null);
  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [step.id]);
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      onScroll={() => fingers.current?.forget()}
      scrollEventThrottle={16}
      style={styles.card}
      contentContainerStyle={styles.fill}
    >
      <CountingTarget onTap={onTap} fingers={fingers} style={styles.words} testID="adhkar-text">
        <Words step={step} place={place} />
      </CountingTarget>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flex: 1, borderRadius: radius.card, backgroundColor: colors.surface },
  fill: { flexGrow: 1 },
  words: { flexGrow: 1, gap: space.sm, padding: space.lg, userSelect: 'none' },
}));
