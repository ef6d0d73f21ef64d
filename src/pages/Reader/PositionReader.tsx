import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import type { AyahRef, Outline } from '../../services/core/quran/quranOutline';
import {
  FIRST_AYAH,
  readOn,
  soundPositions,
  startReading,
} from '../../services/library/quran/position';
import { reading } from '../../services/storage/records/reading';
import { Reader } from './Reader';
import { ReaderBar } from './ReaderBar';
import { useReadingCursor } from './useReadingCursor';

type Props = { outline: Outline; lookUp: AyahRef | undefined; onKeep: () => void };

/** Reads on from the last-read position and moves it, or looks an ayah up and leaves it. */
export function PositionReader({ outline, lookUp, onKeep }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const [kept] = useState(() => soundPositions(outline, reading.get())[0]);
  // With no position to lose, looking up is reading.
  const isLookingUp = lookUp !== undefined && kept !== undefined;
  const cursor = useReadingCursor(lookUp ?? kept ?? FIRST_AYAH, {
    onMove: (ref) => isLookingUp || readOn(outline, ref),
    onJump: (ref) => isLookingUp || startReading(outline, ref),
  });

  const keep = (): void => {
    startReading(outline, cursor.current());
    onKeep();
    navigation.setParams({ at: undefined } as never);
  };
  const begin = useEffectEvent(() => kept || keep());
  useEffect(() => void begin(), []);

  const action = { label: t.quran.readFromHere, onPress: keep, testID: 'read-from-here' };
  const bar = isLookingUp && <ReaderBar note={t.quran.positionKept} action={action} />;
  return <Reader outline={outline} cursor={cursor} bar={bar} />;
}
