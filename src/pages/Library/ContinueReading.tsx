import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { usePositions, useSurahLoader } from '../../contexts/quran';
import { useAhead } from '../../contexts/useAhead';
import { idOf, partOf, surahOf } from '../../services/core/quran/quranOutline';
import type { Outline } from '../../services/core/quran/quranOutline';
import { FIRST_AYAH } from '../../services/library/quran/position';
import { surahName } from '../../services/library/quran/surahName';
import { ReadingLine } from './ReadingLine';

export function ContinueReading({ outline }: { outline: Outline }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const [position] = usePositions(outline);
  const start = position ?? FIRST_AYAH;
  const surah = surahOf(outline, start.surah);
  const name = surahName(surah);
  const juz = partOf(outline.juzStarts, idOf(outline, start));

  useAhead(useSurahLoader(start.surah));

  return (
    <View style={styles.card}>
      <Touchable
        filled
        onPress={() => navigation.navigate('Reader')}
        style={styles.sky}
        testID="continue-reading"
      >
        <View style={styles.texts}>
          <Text variant="label" color="onNightMuted">
            {position ? t.quran.continueReading : t.quran.startReading}
          </Text>
          <Text variant="title" color="onNight">
            {name}
          </Text>
          <Text color="onNightMuted">{t.facts([t.quran.ayah(start.ayah), t.quran.juz(juz)])}</Text>
        </View>
        {!isLarge && name !== surah.arabic && (
          <View aria-hidden>
            <ArabicText size={30} color="onNight" testID="surah-name">
              {surah.arabic}
            </ArabicText>
          </View>
        )}
      </Touchable>
      <ReadingLine outline={outline} position={position} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.nightGround },
  sky: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    backgroundColor: colors.night,
  },
  texts: { flex: 1, gap: space.xs },
}));
