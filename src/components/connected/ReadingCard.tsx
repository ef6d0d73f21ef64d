import { useCallback } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../contexts/language';
import { useManner } from '../../contexts/prints';
import { useSurahLoader } from '../../contexts/quran';
import { useAhead } from '../../contexts/useAhead';
import { juzOf, pageOf } from '../../services/core/quran/prints';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { idOf, surahOf } from '../../services/core/quran/quranOutline';
import type { AyahRef } from '../../services/core/quran/quranOutline';
import { loadPageText } from '../../services/library/quran/pageText';
import { surahName } from '../../services/library/quran/surahName';
import { Icon } from '../plain/Icon';
import { Text } from '../plain/Text';
import { Touchable } from '../plain/Touchable';
import { radius, space, themedStyles, useLargeText } from '../theme';
import { ArabicText } from './ArabicText';

type Props = {
  outline: PrintedOutline;
  at: AyahRef;
  label: string;
  onPress: () => void;
  testID: string;
  /** What the card says of the khatm, below its horizon. */
  children: ReactNode;
  /** Absent on the khatm's own page. */
  onOpenKhatm?: () => void;
};

/** Where reading goes on from. */
export function ReadingCard(props: Props): ReactElement {
  const { outline, at, label, onPress, testID, children, onOpenKhatm } = props;
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const surah = surahOf(outline, at.surah);
  const name = surahName(surah);
  const id = idOf(outline, at);
  const page = pageOf(outline, id);
  const facts = [t.quran.ayah(at.ayah), t.quran.page(page), t.quran.juz(juzOf(outline, id))];
  const ground = <View style={styles.texts}>{children}</View>;

  const loadAyat = useSurahLoader(outline.print, at.surah);
  const loadPage = useCallback(() => loadPageText(outline, page), [outline, page]);
  useAhead(useManner('view') === 'pages' ? loadPage : loadAyat);

  return (
    <View style={styles.card}>
      <Touchable filled onPress={onPress} style={[styles.part, styles.sky]} testID={testID}>
        <View style={styles.texts}>
          <Text variant="label" color="onNightMuted">
            {label}
          </Text>
          <View style={styles.names}>
            <Text variant="title" color="onNight" style={styles.name}>
              {name}
            </Text>
            {!isLarge && name !== surah.arabic && (
              <View aria-hidden>
                <ArabicText size={26} color="onNight" testID="surah-name">
                  {surah.arabic}
                </ArabicText>
              </View>
            )}
          </View>
          <Text color="onNightMuted">{t.facts(facts)}</Text>
        </View>
      </Touchable>
      {onOpenKhatm ? (
        <Touchable filled onPress={onOpenKhatm} style={styles.part} testID="open-khatm">
          {ground}
          <Icon name="chevron-forward" color="onNightMuted" size={18} />
        </Touchable>
      ) : (
        <View accessible style={styles.part}>
          {ground}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.nightGround },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  sky: {
    paddingVertical: space.lg,
    borderBottomWidth: 2,
    borderBottomColor: colors.sun,
    backgroundColor: colors.night,
  },
  texts: { flex: 1, gap: space.xs },
  names: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
}));
