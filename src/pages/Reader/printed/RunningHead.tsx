import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/plain/Text';
import { Touchable } from '../../../components/plain/Touchable';
import { space } from '../../../components/theme';
import { useStrings } from '../../../contexts/language';
import { firstOnPage, juzOf, lastOnPage } from '../../../services/core/quran/prints';
import { refOf, surahOf } from '../../../services/core/quran/quranOutline';
import type { Outline } from '../../../services/core/quran/quranOutline';
import { surahName } from '../../../services/library/quran/surahName';

export const HEAD_HEIGHT = 30;

type Props = { outline: Outline; page: number; isInView: boolean; onPress: () => void };

/** A tap on it works the controls, also while taps on the ayat show and hide those. */
export function RunningHead({ outline, page, isInView, onPress }: Props): ReactElement {
  const t = useStrings();
  const surah = surahName(surahOf(outline, refOf(outline, firstOnPage(outline, page)).surah));
  // A few Madinah juz begin part of the way down a page, which is then known by the new one.
  const juz = t.quran.juz(juzOf(outline, lastOnPage(outline, page)));
  return (
    <Touchable
      tabIndex={-1}
      onPress={onPress}
      role="heading"
      aria-label={t.facts([t.quran.page(page), surah, juz])}
      style={styles.head}
      testID={isInView ? 'mushaf-head' : undefined}
    >
      <Text variant="tab" color="muted" style={styles.side}>
        {surah}
      </Text>
      <Text variant="tab" color="accent" testID={isInView ? 'mushaf-number' : undefined}>
        {page}
      </Text>
      <View style={[styles.side, styles.end]}>
        <Text variant="tab" color="muted">
          {juz}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: HEAD_HEIGHT,
    minHeight: HEAD_HEIGHT,
    paddingHorizontal: space.md,
  },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
