import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { openSheets } from '../../../components/plain/openSheets';
import { firstOnPage, hasPage, pageOf } from '../../../services/core/quran/prints';
import { AYAH_COUNT, idOf, refOf } from '../../../services/core/quran/quranOutline';
import type { Outline } from '../../../services/core/quran/quranOutline';
import { onArrowKey } from '../../../services/device/screen/arrowKeys';
import type { ReadingCursor } from '../useReadingCursor';

type PageTurning = {
  page: number;
  /** The ayah that the reader was opened at, if that is not the page's first, until the page is turned. */
  sought: number | undefined;
  /** The reader has turned past the last page. */
  isAtEnd: boolean;
  turn(pages: 1 | -1): void;
  goTo(page: number): void;
};

type Spot = { id: number; isSought?: boolean; isAtEnd?: boolean };

/** It keeps an ayah, not a page, so that another print opens at the same one. */
export function usePageTurning(
  outline: Outline,
  cursor: ReadingCursor,
  recited: number | undefined,
): PageTurning {
  const [spot, setSpot] = useState((): Spot => {
    const id = idOf(outline, cursor.current());
    return { id, isSought: !outline.pageStarts.includes(id) };
  });
  const [followed, setFollowed] = useState(recited);
  if (recited !== followed) {
    setFollowed(recited);
    if (recited !== undefined) setSpot({ id: recited });
  }
  const page = pageOf(outline, spot.id);

  const moveTo = useCallback(
    (to: Spot) => {
      setSpot(to);
      cursor.moveTo(refOf(outline, to.id));
    },
    [outline, cursor],
  );
  const turn = useCallback(
    (pages: 1 | -1) => {
      if (hasPage(outline, page + pages)) moveTo({ id: firstOnPage(outline, page + pages) });
      else if (pages === 1) moveTo({ id: AYAH_COUNT, isAtEnd: true });
    },
    [outline, page, moveTo],
  );
  useFocusEffect(
    useCallback(
      () =>
        onArrowKey((side) => {
          if (openSheets.getState().length === 0) turn(side === 'left' ? 1 : -1);
        }),
      [turn],
    ),
  );

  return {
    page,
    sought: spot.isSought ? spot.id : undefined,
    isAtEnd: spot.isAtEnd === true,
    turn,
    goTo(to) {
      const id = firstOnPage(outline, to);
      setSpot({ id });
      cursor.jumpTo(refOf(outline, id));
    },
  };
}
