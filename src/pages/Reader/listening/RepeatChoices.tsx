import type { ReactElement } from 'react';
import { Button } from '../../../components/plain/Button';
import { Card } from '../../../components/plain/Card';
import { Section } from '../../../components/plain/Section';
import { Segments } from '../../../components/plain/Segments';
import { StepperRow } from '../../../components/plain/StepperRow';
import { useStrings } from '../../../contexts/language';
import { AYAH_COUNT, refOf, refText } from '../../../services/core/quran/quranOutline';
import type { Outline } from '../../../services/core/quran/quranOutline';
import { REPEAT_MODES, surahSpan } from '../../../services/core/quran/recitation';
import type { Repeat, Span } from '../../../services/core/quran/recitation';
import { ayahName } from '../../../services/library/quran/surahName';

const TIMES = [2, 3, 4, 5, 7, 10, 20, Infinity];

type Props = {
  outline: Outline;
  repeat: Repeat;
  /** The ayat where the reader is. */
  here: Span;
  /** A range on printed pages may pass a surah's end. */
  isOnPages: boolean;
  /** Offers to bring the range here. */
  isFarFromRange: boolean;
  onChange: (fields: Partial<Repeat>) => void;
};

function RangeRows({ outline, repeat, isOnPages, onChange }: Props): ReactElement {
  const t = useStrings();
  const { first, last } = repeat;
  const surah = surahSpan(outline, refOf(outline, first).surah);
  const ayat =
    isOnPages || last > surah.last
      ? { min: 1, max: AYAH_COUNT, format: (id: number) => refText(refOf(outline, id)) }
      : { min: surah.first, max: surah.last, format: (id: number) => `${id - surah.first + 1}` };
  return (
    <>
      <StepperRow
        label={t.recitation.from}
        lessLabel={t.recitation.earlierStart}
        moreLabel={t.recitation.laterStart}
        value={first}
        onChange={(value) => onChange({ first: value, last: Math.max(value, last) })}
        testID="repeat-from"
        {...ayat}
      />
      <StepperRow
        label={t.recitation.to}
        lessLabel={t.recitation.earlierEnd}
        moreLabel={t.recitation.laterEnd}
        value={last}
        onChange={(value) => onChange({ last: value, first: Math.min(value, first) })}
        testID="repeat-to"
        {...ayat}
      />
    </>
  );
}

export function RepeatChoices(props: Props): ReactElement {
  const t = useStrings();
  const { outline, repeat, here, onChange } = props;
  const { mode, times } = repeat;
  return (
    <Section title={t.recitation.repeat}>
      <Segments
        label={t.recitation.repeat}
        name="repeat"
        options={REPEAT_MODES}
        describe={(option) => t.recitation.repeatModes[option]}
        value={mode}
        onChange={(option) => onChange({ mode: option })}
      />
      {mode !== 'off' && (
        <Card>
          {mode === 'range' && <RangeRows {...props} />}
          <StepperRow
            label={t.recitation.times}
            detail={Number.isFinite(times) ? undefined : t.recitation.endless}
            lessLabel={t.recitation.fewer}
            moreLabel={t.recitation.more}
            value={TIMES.indexOf(times) + 1}
            min={1}
            max={TIMES.length}
            format={() => (Number.isFinite(times) ? String(times) : '∞')}
            onChange={(step) => onChange({ times: TIMES[step - 1] })}
            testID="repeat-times"
          />
        </Card>
      )}
      {mode === 'range' && props.isFarFromRange && (
        <Button
          kind="secondary"
          label={t.listening.rangeFrom(ayahName(outline, refOf(outline, here.first)))}
          onPress={() => onChange(here)}
          testID="repeat-here"
        />
      )}
    </Section>
  );
}
