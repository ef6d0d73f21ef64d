import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { IconButton } from '../../components/plain/IconButton';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useSurahLoader } from '../../contexts/quran';
import { useField } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { surahOf } from '../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../services/core/quran/quranOutline';
import { surahName } from '../../services/library/quran/surahName';
import { reader } from '../../services/storage/records/reader';
import { AyahList } from './AyahList';
import { DisplaySheet } from './DisplaySheet';
import { LookUpBar } from './LookUpBar';
import { PlayerBar } from './PlayerBar';
import { useReadingCursor } from './useReadingCursor';
import { useRecitation } from './useRecitation';

type Props = { outline: Outline; lookUp: AyahRef | undefined };

export function Reader({ outline, lookUp }: Props): ReactElement {
  const t = useStrings();
  const cursor = useReadingCursor(outline, lookUp);
  const surah = surahOf(outline, cursor.surah);
  const text = useLoaded(useSurahLoader(surah.number));
  const recitation = useRecitation(outline, cursor);
  const [isMemorising, setIsMemorising] = useState(false);
  // A control answers its tap at once, and the ayat follow.
  const textSize = useDeferredValue(useField(reader, 'textSize'));
  const hidesAyat = useDeferredValue(isMemorising);
  const [isChoosing, setIsChoosing] = useState(false);

  const turnTo = (number: number): void => {
    recitation.stop();
    cursor.moveTo({ surah: number, ayah: 1 });
  };

  return (
    <Screen
      title={surahName(surah)}
      titleAction={
        <>
          <IconButton
            icon={isMemorising ? 'eye-off' : 'eye-outline'}
            label={isMemorising ? t.quran.stopMemorising : t.quran.memorise}
            onPress={() => setIsMemorising(!isMemorising)}
            testID="memorise"
          />
          <IconButton
            icon="text-outline"
            label={t.quran.display}
            onPress={() => setIsChoosing(true)}
            testID="reader-display"
          />
        </>
      }
      body="list"
      footer={<PlayerBar outline={outline} cursor={cursor} recitation={recitation} />}
    >
      {cursor.keep && <LookUpBar onKeep={cursor.keep} />}
      {text.value ? (
        <AyahList
          // Rows of a new height are laid out afresh, from the ayah that was being read.
          key={`${textSize} ${hidesAyat}`}
          outline={outline}
          surah={surah}
          text={text.value}
          textSize={textSize}
          isMemorising={hidesAyat}
          cursor={cursor}
          recited={recitation.ayah}
          isReciting={recitation.isUnderWay}
          onListen={recitation.start}
          onTurn={turnTo}
        />
      ) : (
        <Unloaded loaded={text} />
      )}
      {isChoosing && <DisplaySheet onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}
