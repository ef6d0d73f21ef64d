import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { TranslationText } from '../../components/connected/TranslationText';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { space, themedStyles } from '../../components/theme';
import { markMatches } from '../../services/core/basics/wordSearch/matcher';
import { asDrawn } from '../../services/core/quran/asDrawn';
import { refOf } from '../../services/core/quran/quranOutline';
import type { Outline } from '../../services/core/quran/quranOutline';
import type { Hit } from '../../services/library/quran/search';
import { ayahName } from '../../services/library/quran/surahName';
import type { Open } from './rows';

type Props = { outline: Outline; hit: Hit; onOpen: Open };

/** The whole ayah, with the words that were found marked. */
export function HitRow({ outline, hit, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { id, edition, text, matcher } = hit;
  const ref = refOf(outline, id);
  const pieces = markMatches(text, matcher);
  const marked = pieces.map((piece, index) =>
    piece.isMatch ? (
      <Span key={index} style={edition === 'arabic' ? styles.inked : styles.washed} testID="match">
        {edition === 'arabic' ? asDrawn('madinah', piece.text) : piece.text}
      </Span>
    ) : (
      piece.text
    ),
  );

  return (
    <Touchable
      onPress={() => onOpen(ref)}
      style={styles.row}
      testID={`found-${ref.surah}-${ref.ayah}`}
    >
      <Text variant="label" color="accent">
        {ayahName(outline, ref)}
      </Text>
      {edition === 'arabic' ? (
        <ArabicText face="quran" size={22}>
          {marked}
        </ArabicText>
      ) : (
        <TranslationText language={edition === 'transliteration' ? 'en' : edition}>
          {marked}
        </TranslationText>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  // A wash behind the Arabic would cover the marks of the line above.
  inked: { color: colors.sun },
  washed: { color: colors.accent, backgroundColor: colors.accentWash },
}));
