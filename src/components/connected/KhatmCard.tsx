import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KhatmToday } from '../../contexts/khatm';
import { useStrings } from '../../contexts/language';
import { juzRead } from '../../services/core/quran/khatmPlan';
import { lastOnPage } from '../../services/core/quran/prints';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { JUZ_COUNT, refOf } from '../../services/core/quran/quranOutline';
import { ayahName } from '../../services/library/quran/surahName';
import { Text } from '../plain/Text';
import { space, themedStyles } from '../theme';
import { ReadingCard } from './ReadingCard';

/** A bar for each juz, filled as far as it is read. */
function JuzBars({ read }: { read: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: JUZ_COUNT }, (_, index) => (
        <View key={index} style={styles.bar}>
          <View
            style={[styles.read, { width: `${Math.max(0, Math.min(1, read - index)) * 100}%` }]}
          />
        </View>
      ))}
    </View>
  );
}

type Props = { outline: PrintedOutline; khatm: KhatmToday; onOpenKhatm?: () => void };

export function KhatmCard({ outline, khatm: { at, share }, onOpenKhatm }: Props): ReactElement {
  const { khatm: words } = useStrings();
  const navigation = useNavigation();

  const lines = (): [string, string] => {
    if (share.state === 'late') return [words.late, words.left(share.pagesLeft)];
    const { firstPage, lastPage, pagesLeft } = share;
    const pages = firstPage < lastPage ? words.pages(firstPage, lastPage) : words.page(lastPage);
    const end = ayahName(outline, refOf(outline, lastOnPage(outline, lastPage)));
    return [pages, share.state === 'read' ? words.read : words.leftUntil(pagesLeft, end)];
  };
  const [heading, detail] = lines();

  return (
    <ReadingCard
      outline={outline}
      at={refOf(outline, at)}
      label={words.continue}
      onPress={() => navigation.navigate('Reader', { khatm: '1' })}
      onOpenKhatm={onOpenKhatm}
      testID="continue-khatm"
    >
      <JuzBars read={juzRead(outline, at)} />
      <Text variant="label" color="onNight" testID="khatm-today">
        {heading}
      </Text>
      <Text variant="caption" color="onNightMuted" testID="khatm-left">
        {detail}
      </Text>
    </ReadingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { flexDirection: 'row', gap: 2, paddingVertical: space.xs },
  bar: { flex: 1, height: 14, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.night },
  read: { height: '100%', backgroundColor: colors.sun },
}));
