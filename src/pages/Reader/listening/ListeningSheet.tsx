import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../../components/plain/Button';
import { Choices } from '../../../components/plain/Choices';
import { Sheet } from '../../../components/plain/Sheet';
import { useStrings } from '../../../contexts/language';
import { useField } from '../../../contexts/records';
import { idOf, refOf } from '../../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../../services/core/quran/quranOutline';
import { RECITERS, holds, isNear, usualRange } from '../../../services/core/quran/recitation';
import type { Repeat, Span } from '../../../services/core/quran/recitation';
import { shelves } from '../../../services/device/audio/shelves';
import { ayahName } from '../../../services/library/quran/surahName';
import { setFields } from '../../../services/storage/record';
import { reader } from '../../../services/storage/records/reader';
import { RepeatChoices } from './RepeatChoices';
import type { Recitation } from './useRecitation';

type Props = {
  outline: Outline;
  at: AyahRef;
  page?: Span;
  recitation: Recitation;
  onDownload: (at: AyahRef) => void;
  onClose: () => void;
};

export function ListeningSheet(props: Props): ReactElement {
  const { outline, recitation, onClose } = props;
  const t = useStrings();
  const reciter = useField(reader, 'reciter');
  // The recitation goes on behind the sheet, which keeps to the ayah that it opened at.
  const [{ at, page, repeat: before }] = useState({ ...props, repeat: recitation.repeat });
  const here = page ?? usualRange(outline, at);
  const keepsRange = before.mode === 'range' && isNear(outline, before, at);
  const [repeat, setRepeat] = useState<Repeat>(
    keepsRange ? before : { ...before, ...here, mode: before.mode === 'ayah' ? 'ayah' : 'off' },
  );
  const change = (fields: Partial<Repeat>): void => {
    setRepeat({ ...repeat, ...fields });
    recitation.setRepeat({ ...repeat, ...fields });
  };

  const from = repeat.mode === 'range' ? refOf(outline, repeat.first) : at;
  const listen = (): void => {
    onClose();
    change({});
    recitation.start(from);
  };

  return (
    <Sheet title={t.recitation.title} onClose={onClose}>
      <RepeatChoices
        outline={outline}
        repeat={repeat}
        here={here}
        isOnPages={page !== undefined}
        // Judged as it opens: a button that came and went would move the steppers under a finger.
        isFarFromRange={keepsRange && !holds(before, idOf(outline, at))}
        onChange={change}
      />
      <Choices
        title={t.recitation.reciter}
        name="reciter"
        options={RECITERS}
        describe={(option) => ({ title: t.recitation.reciters[option] })}
        value={reciter}
        onChange={(option) => setFields(reader, { reciter: option })}
      />
      <Button
        icon="play"
        label={t.recitation.listenFrom(ayahName(outline, from))}
        onPress={listen}
        testID="listen-start"
      />
      {shelves.isAvailable && (
        <Button
          kind="secondary"
          icon="download-outline"
          label={t.downloads.offer}
          onPress={() => props.onDownload(at)}
          testID="listen-download"
        />
      )}
      <Button kind="plain" label={t.done} onPress={onClose} testID="sheet-done" />
    </Sheet>
  );
}
