import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { Text as Span, View } from 'react-native';
import { TranslationText } from '../../components/connected/TranslationText';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { LoadFailedBanner } from '../../components/plain/Unloaded';
import { radius, space, themedStyles, typeScale } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { runOf } from '../../services/core/quran/ayahText';
import { splitAtMarks } from '../../services/core/quran/footnotes';
import { refText } from '../../services/core/quran/quranOutline';
import type { AyahRef, Translation } from '../../services/core/quran/quranOutline';
import { joinsAyat } from '../../services/library/quran/editions';
import { loadFootnotes } from '../../services/library/quran/text';

const FOOTNOTE_SCALE = 0.9;

type FootnotesProps = AyahRef & { language: Translation; size: number };

function Footnotes({ language, surah, ayah, size }: FootnotesProps): ReactElement {
  const styles = useStyles();
  const footnotes = useLoaded(
    useCallback(() => loadFootnotes(language, { surah, ayah }), [language, surah, ayah]),
  );
  if (!footnotes.value) return <LoadFailedBanner loaded={footnotes} />;
  return (
    <View style={styles.footnotes} testID="footnotes">
      {footnotes.value.map((footnote, index) => (
        <TranslationText key={index} language={language} size={size} testID="footnote">
          {footnote}
        </TranslationText>
      ))}
    </View>
  );
}

type Props = {
  language: Translation;
  /** The whole surah's, since one text may be for several ayat. */
  ayat: readonly string[];
  at: AyahRef;
  size?: number;
  /** The ayat before it are shown above, so a text that it shares with them is not repeated. */
  isListed?: boolean;
};

/** An ayah's translation. Its footnotes open in place, so it can stand in a sheet. */
export function AyahTranslation(props: Props): ReactElement {
  const { language, ayat, at, size = typeScale.body.size, isListed } = props;
  const t = useStrings();
  const styles = useStyles();
  // A list reuses a row for other ayat, so this names the one that was opened.
  const [opened, setOpened] = useState<string>();
  const isOpen = opened === refText(at);
  const toggle = (): void => setOpened(isOpen ? undefined : refText(at));

  const [first, last] = joinsAyat(language) ? runOf(ayat, at.ayah) : [at.ayah, at.ayah];
  const isShown = !isListed || at.ayah === first;
  const pieces = splitAtMarks(ayat[at.ayah - 1] ?? '');
  const hasFootnotes = pieces.length > 1;

  return (
    <>
      {first !== last && (
        <Text variant="caption" color="muted">
          {isShown ? t.quran.run(first, last) : t.quran.inRun(first)}
        </Text>
      )}
      {isShown && (
        <TranslationText language={language} size={size}>
          {pieces.map((piece, index) =>
            index % 2 === 0 ? (
              piece
            ) : (
              <Span key={index} onPress={toggle} style={styles.mark} testID="footnote-mark">
                {piece}
              </Span>
            ),
          )}
        </TranslationText>
      )}
      {hasFootnotes && (
        <Touchable
          aria-expanded={isOpen}
          aria-label={t.quran.footnotesOf(at.ayah)}
          onPress={toggle}
          style={styles.toggle}
          testID={`footnotes-${at.surah}-${at.ayah}`}
        >
          <Text variant="label" color="accent">
            {t.quran.footnotes}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="accent" size={16} />
        </Touchable>
      )}
      {hasFootnotes && isOpen && (
        <Footnotes language={language} {...at} size={size * FOOTNOTE_SCALE} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { color: colors.accent },
  toggle: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: space.xs },
  footnotes: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
}));
