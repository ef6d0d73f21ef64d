import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/plain/Touchable';
import type { TouchableProps } from '../../../components/plain/Touchable';
import { TOUCH_TARGET } from '../../../components/theme';
import { useStrings } from '../../../contexts/language';
import { headingsBefore } from '../../../services/core/quran/printedPage';
import type { Outline } from '../../../services/core/quran/quranOutline';
import type { PageText } from '../../../services/library/quran/pageText';
import { ayahName } from '../../../services/library/quran/surahName';
import { headingText } from './headingText';

const ARABIC = { lang: 'ar', accessibilityLanguage: 'ar' };
/** Still a thumb's size once the page has shrunk to make room for its controls. */
const HEIGHT = 2 * TOUCH_TARGET;

/** Left to itself, a phone's screen reader would tap the drawn page underneath. */
const activatedBy = (act: () => void): TouchableProps => ({
  onPress: act,
  onAccessibilityTap: act,
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: act,
});

type Props = {
  outline: Outline;
  text: PageText;
  isCovered: (id: number) => boolean;
  showsControls: boolean;
  onControls: () => void;
  onChoose: (id: number) => void;
};

/** Lines cut ayat up, so a screen reader and a keyboard get these instead, each about where it lies. */
export function SpokenAyat(props: Props): ReactElement {
  const { outline, text, isCovered, onChoose } = props;
  const t = useStrings();
  const lengths = text.ayat.map((ayah) => ayah.text.length);
  const before = (index: number): number => lengths.slice(0, index).reduce((a, b) => a + b, 0);

  return (
    <View style={styles.layer}>
      <Touchable
        aria-label={t.mushaf.controls}
        aria-expanded={props.showsControls}
        {...activatedBy(props.onControls)}
        style={styles.spot}
        testID="mushaf-controls"
      />
      {text.ayat.flatMap((ayah, index) => {
        const spot = [
          styles.spot,
          { top: `${(100 * before(index)) / before(Infinity)}%` as const },
        ];
        const name = ayahName(outline, ayah);
        return [
          ...headingsBefore(ayah).map((heading) => (
            <View
              key={`${heading.kind} ${ayah.id}`}
              accessible
              role="heading"
              aria-label={headingText(outline, text, heading)}
              style={spot}
              {...ARABIC}
            />
          )),
          <Touchable
            key={ayah.id}
            {...(isCovered(ayah.id)
              ? { 'aria-label': t.quran.show(name) }
              : { 'aria-label': ayah.text, accessibilityHint: name, ...ARABIC })}
            {...activatedBy(() => onChoose(ayah.id))}
            style={spot}
            testID={`spoken-${ayah.surah}-${ayah.ayah}`}
          />,
        ];
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', start: 0, end: 0, top: 0, bottom: HEIGHT, pointerEvents: 'none' },
  spot: { position: 'absolute', start: 0, end: 0, height: HEIGHT, pointerEvents: 'none' },
});
