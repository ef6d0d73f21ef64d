import { memo } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { DuaWords } from '../../components/connected/DuaText';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useArabicAlone } from '../../contexts/language';
import type { Step } from '../../services/library/tasbeeh/counters';

/** With its vowels, about what two lines hold. */
const SHORT_ARABIC = 64;

/** Long words scroll by themselves, since a drag on the target must never cancel a tap. */
export function isLong({ arabic = '', dua }: Step): boolean {
  return arabic.length > SHORT_ARABIC || dua !== undefined;
}

export const ShortWords = memo(function ShortWords({ step }: { step: Step }): ReactElement {
  const isArabic = useArabicAlone();
  const isLarge = useLargeText();
  return (
    <View>
      {step.arabic && (
        <ArabicText centered size={isLarge ? 18 : 28} color="onNight">
          {step.arabic}
        </ArabicText>
      )}
      <Text variant="heading" color="onNight" centered numberOfLines={2} testID="dhikr-name">
        {step.name}
      </Text>
      {step.meaning && !isArabic && !isLarge && (
        <Text variant="caption" color="onNightMuted" centered>
          {step.meaning}
        </Text>
      )}
    </View>
  );
});

export const LongWords = memo(function LongWords({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} style={styles.card} contentContainerStyle={styles.content}>
      <Text variant="label" color="muted" testID="dhikr-name">
        {step.name}
      </Text>
      {step.dua ? (
        <DuaWords dua={step.dua} size={20} />
      ) : (
        <ArabicText size={20}>{step.arabic}</ArabicText>
      )}
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 0,
    maxHeight: '30%',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
