import { FRIDAY, weekdayOf } from '../services/core/basics/calendarDay';
import type { CalendarDay } from '../services/core/basics/calendarDay';
import type { Almanac } from '../services/core/times/almanac';
import { congregationsOn, hasTyped } from '../services/core/times/congregations';
import type { Congregation } from '../services/core/times/congregations';
import type { TimeName } from '../services/core/times/prayers';
import type { DayTimes } from '../services/core/times/types';
import { congregationLines } from '../services/mosque/congregationText';
import { useStrings } from './language';
import { useSetting } from './records';

type CongregationLines = {
  /** Friday's Dhuhr is Jumu'ah for those who pray with a mosque. */
  nameOf(name: TimeName): string;
  /** The congregation that is awaited says so. */
  linesUnder(name: TimeName, awaited?: Congregation): string[];
};

export function useCongregationLines(
  date: CalendarDay,
  almanac: Almanac,
  times?: DayTimes,
): CongregationLines {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const all = congregationsOn(date, almanac, times);
  const isJumuah =
    weekdayOf(date) === FRIDAY && (all.length > 0 || hasTyped(almanac.congregations));
  return {
    nameOf: (name) => (isJumuah && name === 'dhuhr' ? t.congregation.names.jumuah : t.names[name]),
    linesUnder: (name, awaited) =>
      congregationLines(
        all.filter(({ follows }) => follows === name),
        awaited,
        almanac.site.timezone,
        clock24,
      ),
  };
}
