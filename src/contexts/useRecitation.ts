import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePlayback } from './usePlayback';
import { idOf, refOf } from '../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../services/core/quran/quranOutline';
import { firstRecited, nextRecited, recordingUrl } from '../services/core/quran/recitation';
import type { Recited, Repeat } from '../services/core/quran/recitation';
import type { PlaybackState } from '../services/library/playback';
import { setFields } from '../services/storage/record';
import { reader } from '../services/storage/records/reader';

export type Recitation = {
  state: PlaybackState<Recited>;
  /** The ayah being recited, or at which the recitation halted. */
  ayah: AyahRef | undefined;
  /** False once it is paused or has failed, and the user reads on alone. */
  isUnderWay: boolean;
  repeat: Repeat;
  setRepeat(repeat: Repeat): void;
  start(ref: AyahRef): void;
  pause(): void;
  resume(): void;
  stop(): void;
  /** Set while listening waits for the user to agree to streaming. */
  answer?: (agrees: boolean) => void;
};

const NO_REPEAT: Repeat = { mode: 'off', times: 3, first: 1, last: 1 };

export function urlOf(item: Recited): string {
  const { recitationUrl, reciter } = reader.get();
  return recordingUrl(recitationUrl, reciter, item);
}

/** A reader's recitation. `onAyah` is told of each ayah as its turn comes. */
export function useRecitation(outline: Outline, onAyah: (ref: AyahRef) => void): Recitation {
  const [state, playback] = usePlayback<Recited>();
  const [repeat, showRepeat] = useState(NO_REPEAT);
  // The player asks between ayat, long after the render that started it.
  const latestRepeat = useRef(repeat);
  const [waiting, setWaiting] = useState<AyahRef>();

  const id = state.item?.id;
  const follow = useEffectEvent((to: number) => onAyah(refOf(outline, to)));
  useEffect(() => (id === undefined ? undefined : follow(id)), [id]);

  function start(ref: AyahRef): void {
    const { recitationUrl, agreedUrl } = reader.get();
    if (agreedUrl !== recitationUrl) return setWaiting(ref);
    playback.play(firstRecited(outline, idOf(outline, ref)), {
      sourceOf: urlOf,
      after: (item) => nextRecited(outline, item, latestRepeat.current),
    });
  }

  return {
    state,
    ayah: id === undefined ? undefined : refOf(outline, id),
    isUnderWay: state.phase === 'playing' || state.phase === 'loading',
    repeat,
    setRepeat: (chosen) => showRepeat((latestRepeat.current = chosen)),
    start,
    pause: playback.pause,
    resume: playback.resume,
    stop: playback.stop,
    answer:
      waiting &&
      ((agrees) => {
        setWaiting(undefined);
        if (!agrees) return;
        setFields(reader, { agreedUrl: reader.get().recitationUrl });
        start(waiting);
      }),
  };
}
