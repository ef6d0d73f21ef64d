import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { TOUCH_TARGET } from '../../components/theme';
import type { Surah } from '../../services/core/quran/quranOutline';
import { isAppVisible, onVisibilityChange } from '../../services/device/screen/appVisibility';
import { HAS_SCROLL_ANCHOR } from './scrollAnchor';
import type { ReadingCursor } from './useReadingCursor';

/** The row of the surah's name. Every other row is an ayah's number. */
export const HEAD = 0;

/** An ayah with no more than this left in view has been read. */
const READ_MARGIN = TOUCH_TARGET;

const rowOf = (ayah: number): number => (ayah === 1 ? HEAD : ayah);

type Scrolling = Pick<
  FlashListProps<number>,
  'data' | 'ListFooterComponentStyle' | 'onLoad' | 'onScroll' | 'onCommitLayoutEffect'
> & {
  ref: Ref<FlashListRef<number>>;
};

/** Opens a list at the position, moves the position as it scrolls, and follows the recited ayah. */
export function useAyahScrolling(
  surah: Surah,
  cursor: ReadingCursor,
  recited: number | undefined,
): Scrolling {
  const list = useRef<FlashListRef<number>>(null);
  // A list can only guess where a far row lies. So it is first drawn from the position onward, and
  // holds still while the earlier rows are put above.
  const [firstRow, setFirstRow] = useState(() => rowOf(cursor.current().ayah));
  const rows = useMemo(
    () => Array.from({ length: surah.ayahCount + 1 - firstRow }, (_, index) => firstRow + index),
    [surah, firstRow],
  );

  const topOf = (row: number): number | undefined => list.current?.getLayout(row - firstRow)?.y;
  /** The row at the top, where it lay, and how far into it the list was scrolled. */
  const anchor = useRef({ row: firstRow, top: 0, scrolled: 0 });

  // Below the last ayah is just the room for it to reach the top, where it can be the position.
  const { height } = useWindowDimensions();
  const [room, setRoom] = useState(height);
  function measureRoom(): void {
    const last = list.current?.getLayout(rows.length - 1);
    // Until it has been drawn, its height is only a guess.
    if (!list.current || !last?.isHeightMeasured) return;
    setRoom(Math.max(0, Math.ceil(list.current.getWindowSize().height - last.height)));
  }

  const followed = useRef(recited);
  /** A hidden app draws no frames, and Android would save up each scroll for its return. */
  const owed = useRef<number>(undefined);
  const follow = useEffectEvent(() => {
    if (owed.current === undefined || !isAppVisible()) return;
    void list.current?.scrollToIndex({ index: rowOf(owed.current) - firstRow, animated: true });
    owed.current = undefined;
  });
  useEffect(() => {
    if (recited !== undefined && recited !== followed.current) owed.current = recited;
    followed.current = recited;
    follow();
  }, [recited]);
  useEffect(() => onVisibilityChange(() => follow()), []);

  return {
    ref: list,
    data: rows,
    ListFooterComponentStyle: { minHeight: room },
    // The earlier rows are added after the first frame.
    onLoad: () => void setTimeout(() => setFirstRow(HEAD)),
    onScroll({ nativeEvent: { contentOffset } }) {
      // A browser reports once more after the list has gone.
      if (!list.current) return;
      const line = contentOffset.y + READ_MARGIN;
      const { startIndex } = list.current.computeVisibleIndices();
      let row = rows[Math.max(0, startIndex)] ?? surah.ayahCount;
      while (row < surah.ayahCount && (topOf(row + 1) ?? Infinity) <= line) row++;

      const top = topOf(row) ?? 0;
      anchor.current = { row, top, scrolled: contentOffset.y - top };
      if (recited === undefined) cursor.moveTo({ surah: surah.number, ayah: Math.max(1, row) });
    },
    onCommitLayoutEffect() {
      measureRoom();
      const { row, top, scrolled } = anchor.current;
      const now = topOf(row) ?? top;
      if (HAS_SCROLL_ANCHOR || now === top) return;
      anchor.current = { row, top: now, scrolled };
      list.current?.scrollToOffset({ offset: now + scrolled, animated: false });
    },
  };
}
