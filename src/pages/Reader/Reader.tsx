import { useDeferredValue, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { MemoriseButton } from '../../components/connected/recitation/MemoriseButton';
import { PlayerBar } from '../../components/connected/recitation/PlayerBar';
import { Screen } from '../../components/connected/Screen';
import { IconButton } from '../../components/plain/IconButton';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useSurahLoader } from '../../contexts/quran';
import { useField } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { useMemorising } from '../../contexts/useMemorising';
import { useRecitation } from '../../contexts/useRecitation';
import { surahOf } from '../../services/core/quran/quranOutline';
import type { Outline } from '../../services/core/quran/quranOutline';
import { surahName } from '../../services/library/quran/surahName';
import { reader } from '../../services/storage/records/reader';
import { AyahList } from './AyahList';
import { DisplaySheet } from './DisplaySheet';
import type { ReadingCursor } from './useReadingCursor';

type Props = {
  outline: Outline;
  cursor: ReadingCursor;
  /** Says what reading here does to the position that is kept. */
  bar: ReactNode;
};

export function Reader({ outline, cursor, bar }: Props): ReactElement {
  const t = useStrings();
  const surah = surahOf(outline, cursor.surah);
  const text = useLoaded(useSurahLoader(surah.number));
  const recitation = useRecitation(outline, cursor.moveTo);
  const memorising = useMemorising();
  // A control answers its tap at once, and the ayat follow.
  const textSize = useDeferredValue(useField(reader, 'textSize'));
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
          <MemoriseButton memorising={memorising} />
          <IconButton
            icon="text-outline"
            label={t.quran.display}
            onPress={() => setIsChoosing(true)}
            testID="reader-display"
          />
        </>
      }
      body="list"
      footer={<PlayerBar outline={outline} recitation={recitation} current={cursor.current} />}
    >
      {bar}
      {text.value ? (
        <AyahList
          // Rows of a new height are laid out afresh, from the ayah that was being read.
          key={`${textSize} ${memorising.hidesAyat}`}
          outline={outline}
          surah={surah}
          text={text.value}
          textSize={textSize}
          memorising={memorising}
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
