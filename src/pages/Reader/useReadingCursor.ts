import { useRef, useState } from 'react';
import type { AyahRef } from '../../services/core/quran/quranOutline';

export type ReadingCursor = {
  surah: number;
  /** The ayah at the top of the page. Reading on renders nothing, so this is asked for. */
  current(): AyahRef;
  moveTo(ref: AyahRef): void;
  /** Goes somewhere without reading up to it. */
  jumpTo(ref: AyahRef): void;
};

type Listeners = Record<'onMove' | 'onJump', (ref: AyahRef) => void>;

/** Where a reader is. It keeps nothing: the listeners do. */
export function useReadingCursor(start: AyahRef, { onMove, onJump }: Listeners): ReadingCursor {
  const cursor = useRef(start);
  const [surah, setSurah] = useState(start.surah);
  const goTo = (ref: AyahRef, tell: Listeners['onMove']): void => {
    if (ref.surah === cursor.current.surah && ref.ayah === cursor.current.ayah) return;
    cursor.current = ref;
    setSurah(ref.surah);
    tell(ref);
  };
  return {
    surah,
    current: () => cursor.current,
    moveTo: (ref) => goTo(ref, onMove),
    jumpTo: (ref) => goTo(ref, onJump),
  };
}
