import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import type { Fast } from '../../services/core/fasts/ramadan';
import type { Calculation, DayTimes } from '../../services/core/times/types';
import { calculatedFastsNote, calculatedTimesNote } from '../../services/mosque/tableText';
import { Note } from '../plain/Section';

type Props = { calculation: Calculation } & ({ times: DayTimes } | { fasts: Fast[] });

/** Says what a mosque's table lacks, of one day or of a month's fasts. */
export function CalculatedNote(props: Props): ReactElement | null {
  // The note follows the language.
  useStrings();
  const note =
    'times' in props
      ? calculatedTimesNote(props.calculation, props.times)
      : calculatedFastsNote(props.calculation, props.fasts);
  return note ? <Note testID="calculated-note">{note}</Note> : null;
}
