import type { CalendarDay } from '../basics/calendarDay';
import type { Almanac } from '../times/almanac';
import { SLOTS } from '../times/slots';
import type { Slot } from '../times/slots';
import type { TableDay } from '../times/tableDay';
import { clockAt } from './monthSheet';
import { readRule } from './typedCongregations';
import type { RuleReading } from './typedCongregations';

/** The congregations of one day that were typed in, as text. */
export type Corrections = Partial<Record<Slot, string>>;
export type Readings = Partial<Record<Slot, RuleReading>>;

/** Each is checked against the day's starts as the form has them. */
export function readCorrections(
  corrections: Corrections,
  date: CalendarDay,
  starts: TableDay | undefined,
  almanac: Almanac,
): { readings: Readings; clocks: TableDay['congregation']; refused: Slot[] } {
  const table = { name: '', days: { [date]: starts ?? {} } };
  const calculation = { ...almanac.calculation, offsets: undefined, table };
  const readings: Readings = {};
  const clocks: TableDay['congregation'] = {};
  for (const slot of SLOTS.filter((each) => each in corrections)) {
    const reading = readRule(corrections[slot] ?? '', slot, [date], { ...almanac, calculation });
    readings[slot] = reading;
    clocks[slot] = reading.tried && clockAt(reading.tried.at, almanac.site.timezone);
  }
  return { readings, clocks, refused: SLOTS.filter((slot) => readings[slot]?.isWrong) };
}
