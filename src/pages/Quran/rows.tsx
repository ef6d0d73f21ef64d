import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { Row } from '../../components/plain/Row';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { hasArabicLetter } from '../../services/core/basics/arabicScript';
import { pageOf } from '../../services/core/quran/prints';
import { refOf } from '../../services/core/quran/quranOutline';
import type { AyahRef, Outline, Surah } from '../../services/core/quran/quranOutline';
import { present } from '../../services/i18n/present';
import { ayahName, surahName, surahMeaning } from '../../services/library/quran/surahName';

export type Open = (ref: AyahRef) => void;

function Badge({ number }: { number: number }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="tag" color="accent">
        {number}
      </Text>
    </View>
  );
}

export function SurahRow({ surah, onOpen }: { surah: Surah; onOpen: Open }): ReactElement {
  const t = useStrings();
  const isLarge = useLargeText();
  const name = surahName(surah);
  const title = surahMeaning(surah, useSetting('locale'));
  return (
    <Row
      start={<Badge number={surah.number} />}
      title={name}
      detail={t.facts(present(title, t.quran.ayat(surah.ayahCount)))}
      end={
        isLarge || hasArabicLetter(name) ? null : (
          <ArabicText size={20} color="accent" testID="surah-name">
            {surah.arabic}
          </ArabicText>
        )
      }
      onPress={() => onOpen({ surah: surah.number, ayah: 1 })}
      testID={`surah-${surah.number}`}
    />
  );
}

type JuzProps = { outline: Outline; juz: number; onOpen: Open };

export function JuzRow({ outline, juz, onOpen }: JuzProps): ReactElement {
  const t = useStrings();
  const id = outline.juzStarts[juz - 1] ?? 1;
  const first = refOf(outline, id);
  return (
    <Row
      start={<Badge number={juz} />}
      title={t.quran.juz(juz)}
      detail={t.facts([ayahName(outline, first), t.quran.page(pageOf(outline, id))])}
      onPress={() => onOpen(first)}
      testID={`juz-${juz}`}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
  },
}));
