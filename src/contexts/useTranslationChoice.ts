import { useEffect, useState } from 'react';
import type { Translation } from '../services/core/quran/quranOutline';
import { onReconnect } from '../services/device/network/network';
import { announce } from '../services/device/screen/announce';
import { storeTranslation } from '../services/device/storage/storeTranslation';
import { useStrings } from './language';

/** One that is already stored takes less, and the note would only flash. */
const NOTE_DELAY = 100;

/** A download outlives its page, and must not undo what was chosen after it. */
const latestTries = new Map<string, object>();

type Choice<Option> = {
  choose(option: Option): void;
  /** Why this option has not been taken up yet. */
  noteOn(option: Option): string | undefined;
};

/** A choice that takes effect once the translation that it needs will work offline. */
export function useTranslationChoice<Option>(
  name: string,
  needs: (option: Option) => Translation | 'off',
  apply: (option: Option) => void,
): Choice<Option> {
  const t = useStrings();
  const [note, setNote] = useState<{ option: Option; says: keyof typeof t.download }>();
  useEffect(() => onReconnect(() => setNote(undefined)), []);

  const choose = async (option: Option): Promise<void> => {
    const thisTry = {};
    latestTries.set(name, thisTry);
    const isLatest = (): boolean => latestTries.get(name) === thisTry;
    const timer = setTimeout(() => isLatest() && setNote({ option, says: 'underWay' }), NOTE_DELAY);
    const translation = needs(option);
    const isStored =
      translation === 'off' ||
      (await storeTranslation(translation).then(
        () => true,
        () => false,
      ));
    clearTimeout(timer);
    if (!isLatest()) return;
    setNote(isStored ? undefined : { option, says: 'needsConnection' });
    if (isStored) apply(option);
    else announce(t.download.needsConnection);
  };

  return {
    choose: (option) => void choose(option),
    noteOn: (option) => (note?.option === option ? t.download[note.says] : undefined),
  };
}
