import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../plain/Button';
import { Card } from '../../plain/Card';
import { Choices } from '../../plain/Choices';
import { Section } from '../../plain/Section';
import { Segments } from '../../plain/Segments';
import { Sheet } from '../../plain/Sheet';
import { StepperRow } from '../../plain/StepperRow';
import { useStrings } from '../../../contexts/language';
import { useField } from '../../../contexts/records';
import { idOf, refOf, surahOf } from '../../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../../services/core/quran/quranOutline';
import { RECITERS, REPEAT_MODES } from '../../../services/core/quran/recitation';
import type { Repeat, Span } from '../../../services/core/quran/recitation';
import { ayahName } from '../../../services/library/quran/surahName';
import { setFields } from '../../../services/storage/record';
import { reader } from '../../../services/storage/records/reader';
import type { Recitation } from '../../../contexts/useRecitation';

const TIMES = [2, 3, 4, 5, 7, 10, 20, Infinity];
const USUAL_RANGE = 5;

type Props = { outline: Outline; at: AyahRef; page?: Span; recitation: Recitation; onClose: () => void };

export function ListeningSheet({ outline, at: moving, page, recitation, onClose }: Props): ReactElement {
  const t = useStrings();
  const reciter = useField(reader, 'reciter');
  // The recitation goes on behind the sheet, which keeps to the ayah that it opened at.
  const [at] = useState(moving);
  const id = idOf(outline, at);
  const { firstId, ayahCount } = surahOf(outline, at.surah);
  const lastId = firstId + ayahCount - 1;

  const holdsAyah = id >= recitation.repeat.first && id <= recitation.repeat.last;
  const [repeat, setRepeat] = useState<Repeat>(
    holdsAyah && recitation.repeat.mode === 'range'
      ? recitation.repeat
      : { ...recitation.repeat, first: id, last: Math.min(id + USUAL_RANGE - 1, lastId), ...page },
  );
  const { mode, times, first, last } = repeat;
  const change = (fields: Partial<Repeat>): void => {
    setRepeat({ ...repeat, ...fields });
    recitation.setRepeat({ ...repeat, ...fields });
  };

  const from = mode === 'range' ? refOf(outline, first) : at;
  const ayat = { min: firstId, max: lastId, format: (value: number) => `${value - firstId + 1}` };
  const listen = (): void => {
    onClose();
    change({});
    recitation.start(from);
  };

  return (
    <Sheet title={t.recitation.title} onClose={onClose}>
      <Section title={t.recitation.repeat}>
        <Segments
          label={t.recitation.repeat}
          name="repeat"
          options={REPEAT_MODES}
          describe={(option) => t.recitation.repeatModes[option]}
          value={mode}
          onChange={(option) => change({ mode: option })}
        />
        {mode !== 'off' && (
          <Card>
            {mode === 'range' && (
              <StepperRow
                label={t.recitation.from}
                lessLabel={t.recitation.earlierStart}
                moreLabel={t.recitation.laterStart}
                value={first}
                onChange={(value) => change({ first: value, last: Math.max(value, last) })}
                testID="repeat-from"
                {...ayat}
              />
            )}
            {mode === 'range' && (
              <StepperRow
                label={t.recitation.to}
                lessLabel={t.recitation.earlierEnd}
                moreLabel={t.recitation.laterEnd}
                value={last}
                onChange={(value) => change({ last: value, first: Math.min(value, first) })}
                testID="repeat-to"
                {...ayat}
              />
            )}
            <StepperRow
              label={t.recitation.times}
              detail={Number.isFinite(times) ? undefined : t.recitation.endless}
              lessLabel={t.recitation.fewer}
              moreLabel={t.recitation.more}
              value={TIMES.indexOf(times) + 1}
              min={1}
              max={TIMES.length}
              format={() => (Number.isFinite(times) ? String(times) : '∞')}
              onChange={(step) => change({ times: TIMES[step - 1] })}
              testID="repeat-times"
            />
          </Card>
        )}
      </Section>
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
      <Button kind="plain" label={t.done} onPress={onClose} testID="sheet-done" />
    </Sheet>
  );
}
