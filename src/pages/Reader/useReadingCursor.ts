import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AyahRef, Outline } from '../../services/core/quran/quranOutline';
import {
  FIRST_AYAH,
  readOn,
  soundPositions,
  startReading,
} from '../../services/library/quran/position';
import { reading } from '../../services/storage/records/reading';

export type ReadingCursor = {
  surah: number;
  /** The ayah at the top of the page. Reading on renders nothing, so this is asked for. */
  current(): AyahRef;
  moveTo(ref: AyahRef): void;
  /** Set while an ayah is only being looked up. It makes this the position that is kept. */
  keep?: () => void;
};

export function useReadingCursor(outline: Outline, lookUp: AyahRef | undefined, onKeep: () => void): ReadingCursor {
  const navigation = useNavigation();
  const [kept] = useState(() => soundPositions(outline, reading.get())[0]);
  const cursor = useRef(lookUp ?? kept ?? FIRST_AYAH);
  const [surah, setSurah] = useState(() => (lookUp ?? kept ?? FIRST_AYAH).surah);
  // With no position to lose, looking up is reading.
  const isLookingUp = lookUp !== undefined && kept !== undefined;

  const keep = (): void => {
    startReading(outline, cursor.current);
    onKeep();
    navigation.setParams({ at: undefined } as never);
  };
  const begin = useEffectEvent(() => kept || keep());
  useEffect(() => void begin(), []);

  return {
    surah,
    current: () => cursor.current,
    moveTo(ref) {
      if (ref.surah === cursor.current.surah && ref.ayah === cursor.current.ayah) return;
      cursor.current = ref;
      setSurah(ref.surah);
      if (!isLookingUp) readOn(outline, ref);
    },
    keep: isLookingUp ? keep : undefined,
  };
}
