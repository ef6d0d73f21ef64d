import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { opensWithBasmala } from '../../services/core/quran/quranOutline';
import type { Outline, Surah } from '../../services/core/quran/quranOutline';
import { present } from '../../services/i18n/present';
import { FACE_OF_PRINT } from '../../services/library/fontFiles';
import { surahName, surahMeaning } from '../../services/library/quran/surahName';
import type { SurahText } from '../../services/library/quran/surahText';
import { sizesAt } from './textSizes';

type HeadProps = { surah: Surah; text: SurahText; textSize: number };

export function SurahHead({ surah, text, textSize }: HeadProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const title = surahMeaning(surah, useSetting('locale'));
  const revealed = surah.isMeccan ? t.quran.meccan : t.quran.medinan;
  return (
    <View>
      <View style={styles.name}>
        <ArabicText size={28} color="onNight" centered testID="surah-name">
          {surah.arabic}
        </ArabicText>
        <Text variant="caption" color="onNightMuted" centered>
          {t.facts(present(title, revealed, t.quran.ayat(surah.ayahCount)))}
        </Text>
      </View>
      {surah.number === 1 && text.print === 'indopak' && (
        <Text variant="caption" color="muted" style={styles.note} testID="fatihah-numbers">
          {t.mushaf.fatihahNumbers}
        </Text>
      )}
      {opensWithBasmala(surah.number) && (
        <View style={styles.basmala}>
          <ArabicText
            face={FACE_OF_PRINT[text.print]}
            size={sizesAt(textSize).arabic}
            centered
            testID="basmala"
          >
            {text.basmala}
          </ArabicText>
        </View>
      )}
    </View>
  );
}

type EndProps = { outline: Outline; surah: Surah; onTurn: (surah: number) => void };

export function SurahEnd({ outline, surah, onTurn }: EndProps): ReactElement {
  const t = useStrings();
  const [previous, next] = [outline.surahs[surah.number - 2], outline.surahs[surah.number]];
  return (
    <View style={useStyles().end}>
      <Button
        label={next ? t.quran.nextSurah(surahName(next)) : t.quran.startAgain}
        onPress={() => onTurn(next?.number ?? 1)}
        testID="next-surah"
      />
      {previous && (
        <Button
          kind="plain"
          label={t.quran.previousSurah(surahName(previous))}
          onPress={() => onTurn(previous.number)}
          testID="previous-surah"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  name: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.sun,
    backgroundColor: colors.night,
  },
  basmala: { paddingHorizontal: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md },
  end: { gap: space.sm, padding: space.lg },
}));
