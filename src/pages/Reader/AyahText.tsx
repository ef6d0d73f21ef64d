import { memo } from 'react';
import type { ReactElement } from 'react';
import { ArabicText } from '../../components/connected/ArabicText';
import { TranslationText } from '../../components/connected/TranslationText';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { firstWord } from '../../services/core/quran/ayahText';
import { FACE_OF_PRINT } from '../../services/library/fontFiles';
import type { SurahText } from '../../services/library/quran/surahText';
import { AyahTranslation } from './AyahTranslation';
import { sizesAt } from './textSizes';

type Props = { text: SurahText; ayah: number; textSize: number };

export const AyahText = memo(function AyahText({
  text,
  ayah,
  textSize,
  isAlone,
}: Props & { isAlone?: boolean }): ReactElement {
  const sizes = sizesAt(textSize);
  const written = text.arabic(ayah);
  return (
    <>
      <ArabicText face={FACE_OF_PRINT[text.print]} size={sizes.arabic} mark={written.mark}>
        {written.text}
      </ArabicText>
      {text.transliterated && (
        <TranslationText
          language="en"
          size={sizes.translated}
          color="muted"
          testID="transliteration"
        >
          {text.transliterated[ayah - 1]}
        </TranslationText>
      )}
      {text.translated && (
        <AyahTranslation
          isListed={!isAlone}
          {...text.translated}
          at={{ surah: text.surah, ayah }}
          size={sizes.translated}
        />
      )}
    </>
  );
});

type CoverProps = Props & { onPress: () => void; onLongPress: () => void };

/** Stands in for a hidden ayah, with its first word as a hint. */
export function AyahCover({ text, ayah, textSize, ...press }: CoverProps): ReactElement {
  const t = useStrings();
  const hint = firstWord(text.arabic(ayah).text);
  return (
    <Touchable style={useStyles().cover} testID="ayah-cover" {...press}>
      <ArabicText
        face={FACE_OF_PRINT[text.print]}
        size={sizesAt(textSize).arabic}
        mark="…"
        testID="hint"
      >
        {hint}
      </ArabicText>
      <Text variant="caption" color="muted">
        {t.quran.tapToShow}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
}));
