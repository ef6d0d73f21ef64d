import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AyahRef, Outline } from '../../services/core/quranOutline';
import {
  FIRST_AYAH,
  readOn,
  soundPositions,
  startReading,
} from '../../services/library/quran/position';
import { reading } from '../../services/storage/records/reading';

export type ReadingPlace = {
  surah: number;
  /** The ayah at the top of the page. Reading on renders nothing, so this is asked for. */
  current(): AyahRef;
  moveTo(ref: AyahRef): void;
  /** Set while an ayah is only being looked up. It makes this the place that is kept. */
  keep?: () => void;
};

export function useReadingPlace(outline: Outline, lookUp: AyahRef | undefined): ReadingPlace {
  const navigation = useNavigation();
  const [kept] = useState(() => soundPositions(outline, reading.get())[0]);
  const place = useRef(lookUp ?? kept ?? FIRST_AYAH);
  const [surah, setSurah] = useState(() => (lookUp ?? kept ?? FIRST_AYAH).surah);
  // With no place to lose, looking up is reading.
  const isLookingUp = lookUp !== undefined && kept !== undefined;

  const keep = (): void => {
    startReading(outline, place.current);
    navigation.setParams({ at: undefined } as never);
  };
  const begin = useEffectEvent(() => kept || keep());
  useEffect(() => void begin(), []);

  return {
    surah,
    current: () => place.current,
    moveTo(ref) {
      if (ref.surah === place.current.surah && ref.ayah === place.current.ayah) return;
      place.current = ref;
      setSurah(ref.surah);
      if (!isLookingUp) readOn(outline, ref);
    },
    keep: isLookingUp ? keep : undefined,
  };
}
