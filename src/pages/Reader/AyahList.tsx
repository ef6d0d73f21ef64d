import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { TOUCH_TARGET, radius, themedStyles } from '../../components/theme';
import type { AyahRef, Outline, Surah } from '../../services/core/quranOutline';
import { AyahRow } from './AyahRow';
import { SurahEnd, SurahHead } from './SurahEnds';
import type { Place } from './usePlace';
import type { SurahText } from './useSurahText';

/** An ayah with no more than this left in view has been read. */
const READ_MARGIN = TOUCH_TARGET;

type Props = {
  outline: Outline;
  surah: Surah;
  text: SurahText;
  textSize: number;
  isMemorising: boolean;
  place: Place;
  recited: AyahRef | undefined;
  onListen: (ref: AyahRef) => void;
  onTurn: (surah: number) => void;
};

/** Row 0 is the surah's head, so an ayah's number is its row's. */
const rowOf = (ayah: number): number => (ayah === 1 ? 0 : ayah);

export function AyahList(props: Props): ReactElement {
  const { outline, surah, text, textSize, isMemorising, place, recited, onListen, onTurn } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const list = useRef<FlashListRef<number>>(null);
  const isSettled = useRef(false);
  const [firstRow] = useState(() => rowOf(place.current().ayah));
  const [shown, setShown] = useState<ReadonlySet<number>>(new Set());
  const rows = useMemo(() => Array.from({ length: surah.ayahCount + 1 }, (_, row) => row), [surah]);
  const recitedAyah = recited?.surah === surah.number ? recited.ayah : undefined;

  useEffect(() => {
    if (recitedAyah === undefined || !isSettled.current) return;
    void list.current?.scrollToIndex({ index: rowOf(recitedAyah), animated: true });
  }, [recitedAyah]);

  const notePlace = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    if (!isSettled.current || recitedAyah !== undefined) return;
    const line = nativeEvent.contentOffset.y + READ_MARGIN;
    const next = rows.findIndex((row) => (list.current?.getLayout(row)?.y ?? 0) > line);
    place.moveTo({ surah: surah.number, ayah: next < 0 ? surah.ayahCount : Math.max(1, next - 1) });
  };

  const toggleShown = (ayah: number): void => {
    const others = [...shown].filter((other) => other !== ayah);
    setShown(new Set(shown.has(ayah) ? others : [...others, ayah]));
  };

  return (
    <View style={styles.page}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={String}
        getItemType={(row) => (row === 0 ? 'head' : 'ayah')}
        initialScrollIndex={firstRow}
        onLoad={() => (isSettled.current = true)}
        onScroll={notePlace}
        renderItem={({ item: ayah }) =>
          ayah === 0 ? (
            <SurahHead surah={surah} basmala={text.basmala} textSize={textSize} />
          ) : (
            <AyahRow
              outline={outline}
              at={{ surah: surah.number, ayah }}
              text={text}
              textSize={textSize}
              isRecited={ayah === recitedAyah}
              cover={
                isMemorising
                  ? { isOn: !shown.has(ayah), toggle: () => toggleShown(ayah) }
                  : undefined
              }
              onListen={onListen}
            />
          )
        }
        // It leaves room for the last ayah to reach the top, where it can be the place that is kept.
        ListFooterComponentStyle={{ minHeight: height }}
        ListFooterComponent={<SurahEnd outline={outline} surah={surah} onTurn={onTurn} />}
        testID="ayat"
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
}));
