import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useField } from '../../../contexts/records';
import { useConsent } from '../../../contexts/useConsent';
import type { Consent } from '../../../contexts/useConsent';
import { usePlayback } from '../../../contexts/usePlayback';
import { idOf, refOf } from '../../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../../services/core/quran/quranOutline';
import { firstRecited, isOutside } from '../../../services/core/quran/recitation';
import type { Recited, Repeat } from '../../../services/core/quran/recitation';
import type { PlaybackState } from '../../../services/library/playback';
import { recitationProgramme } from '../../../services/library/quran/reciting';
import { reader } from '../../../services/storage/records/reader';

export type Recitation = Pick<Consent, 'answer'> & {
  state: PlaybackState<Recited>;
  /** The ayah being recited, or at which the recitation halted. */
  ayah: AyahRef | undefined;
  /** False once it is paused or has failed, and the user reads on alone. */
  isUnderWay: boolean;
  repeat: Repeat;
  setRepeat(repeat: Repeat): void;
  /** Starting outside the range that is being repeated ends the repeating. */
  start(ref: AyahRef): void;
  pause(): void;
  resume(): void;
  stop(): void;
};

/** Its range holds no ayah. */
const NO_REPEAT: Repeat = { mode: 'off', times: 3, first: 0, last: 0 };

/** A reader's recitation. `onAyah` is told of each ayah as its turn comes. */
export function useRecitation(outline: Outline, onAyah: (ref: AyahRef) => void): Recitation {
  const [state, playback] = usePlayback<Recited>();
  const consent = useConsent();
  const [repeat, showRepeat] = useState(NO_REPEAT);
  // The player asks between ayat, long after the render that started it.
  const latestRepeat = useRef(repeat);
  const setRepeat = (chosen: Repeat): void => showRepeat((latestRepeat.current = chosen));
  const isUnderWay = state.phase === 'playing' || state.phase === 'loading';

  const id = state.item?.id;
  const follow = useEffectEvent((to: number) => onAyah(refOf(outline, to)));
  useEffect(() => (id === undefined ? undefined : follow(id)), [id]);

  // What was paused, or could not be played, was the last reciter's.
  const reciter = useField(reader, 'reciter');
  const dropRecording = useEffectEvent(() => isUnderWay || playback.giveWay());
  useEffect(() => void dropRecording(), [reciter]);

  function startAt(from: number): void {
    consent.ask(() => {
      const chosen = latestRepeat.current;
      if (isOutside(chosen, from)) setRepeat({ ...chosen, mode: 'off' });
      const programme = recitationProgramme(outline, () => latestRepeat.current);
      playback.play(firstRecited(outline, from), programme);
    });
  }

  return {
    state,
    ayah: id === undefined ? undefined : refOf(outline, id),
    isUnderWay,
    repeat,
    setRepeat,
    start: (ref) => startAt(idOf(outline, ref)),
    pause: playback.pause,
    resume: () => (id && isOutside(repeat, id) ? startAt(repeat.first) : playback.resume()),
    stop: playback.stop,
    answer: consent.answer,
  };
}
