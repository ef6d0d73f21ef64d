import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useSurahLoader } from '../../contexts/quran';
import { useField } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { surahOf } from '../../services/core/quran/quranOutline';
import { surahName } from '../../services/library/quran/surahName';
import { reader } from '../../services/storage/records/reader';
import { AyahList } from './AyahList';
import { PlayerBar } from './listening/PlayerBar';
import type { ViewProps } from './viewProps';

export function AyahView(props: ViewProps): ReactElement {
  const { outline, cursor, recitation, memorising, bar, actions } = props;
  const surah = surahOf(outline, cursor.surah);
  const text = useLoaded(useSurahLoader(outline.print, surah.number));
  // A control answers its tap at once, and the ayat follow.
  const textSize = useDeferredValue(useField(reader, 'textSize'));

  const turnTo = (number: number): void => {
    recitation.stop();
    cursor.moveTo({ surah: number, ayah: 1 });
  };

  return (
    <Screen
      title={surahName(surah)}
      titleAction={actions}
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
    </Screen>
  );
}
