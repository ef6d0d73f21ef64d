import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { RuleReading } from '../../services/core/mosque/typedCongregations';
import { MAX_MINUTES_AFTER } from '../../services/core/times/slots';
import type { Slot } from '../../services/core/times/slots';
import { formatDay, formatTime } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { minutesAfterText, misfitText, slotName } from '../../services/mosque/congregationText';
import { TextField } from '../plain/TextField';

const MAX_LENGTH = 12;

type Props = {
  slot: Slot;
  zone: string;
  typed: string;
  reading: RuleReading;
  /** Half of a time is not yet a mistake. */
  showsError: boolean;
  blankHint?: string;
  autoFocus?: boolean;
  onChange: (typed: string) => void;
  testID: string;
};

/** It says how the text is taken, since "8" could mean minutes or the hour. */
export function CongregationField(props: Props): ReactElement {
  const { slot, zone, typed, reading, showsError, blankHint, autoFocus, onChange, testID } = props;
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const { rule, tried, isWrong } = reading;
  const hint =
    tried &&
    t.facts(
      present(
        typeof rule === 'number' && minutesAfterText(rule, slot),
        t.timeOnDay(formatDay(tried.date), formatTime(tried.at, zone, clock24)),
      ),
    );
  const fault = (): string =>
    tried ? misfitText(tried, zone, clock24) : t.congregation.invalid(MAX_MINUTES_AFTER);
  return (
    <TextField
      label={slotName(slot)}
      value={typed}
      onChangeText={onChange}
      hint={typed ? hint : blankHint}
      error={showsError && isWrong ? fault() : undefined}
      autoFocus={autoFocus}
      inputMode="decimal"
      maxLength={MAX_LENGTH}
      testID={testID}
    />
  );
}
