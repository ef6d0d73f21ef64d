import type { ReactElement } from 'react';
import { CongregationField } from '../../components/connected/CongregationField';
import { Card } from '../../components/plain/Card';
import { Note, Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { clockAt } from '../../services/core/mosque/monthSheet';
import { judgeRule, readRule, ruleAsTyped } from '../../services/core/mosque/typedCongregations';
import type { RuleReading } from '../../services/core/mosque/typedCongregations';
import type { Almanac } from '../../services/core/times/almanac';
import { slotsOn } from '../../services/core/times/congregations';
import { SLOTS } from '../../services/core/times/slots';
import type { Slot } from '../../services/core/times/slots';
import type { TableDay } from '../../services/core/times/tableDay';

/** The fields that were typed in. */
export type Corrections = Partial<Record<Slot, string>>;
type Readings = Partial<Record<Slot, RuleReading>>;

/** They are held to the day's starts as the form has them. */
export function readCorrections(
  corrections: Corrections,
  date: CalendarDay,
  starts: TableDay | undefined,
  almanac: Almanac,
): { readings: Readings; clocks: TableDay['congregation']; isWrong: boolean } {
  const table = { name: '', days: { [date]: starts ?? {} } };
  const calculation = { ...almanac.calculation, offsets: undefined, table };
  const [readings, clocks]: [Readings, TableDay['congregation']] = [{}, {}];
  for (const slot of SLOTS.filter((each) => each in corrections)) {
    const reading = readRule(corrections[slot] ?? '', slot, [date], { ...almanac, calculation });
    readings[slot] = reading;
    clocks[slot] = reading.tried && clockAt(reading.tried.at, almanac.site.timezone);
  }
  return { readings, clocks, isWrong: Object.values(readings).some(({ isWrong }) => isWrong) };
}

type Props = {
  date: CalendarDay;
  almanac: Almanac;
  corrections: Corrections;
  readings: Readings;
  showsErrors: boolean;
  onChange: (corrections: Corrections) => void;
};

export function DayCongregations(props: Props): ReactElement {
  const { date, almanac, corrections, readings, showsErrors, onChange } = props;
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const saved = almanac.calculation.table?.days[date]?.congregation ?? {};
  return (
    <Section title={t.congregation.title}>
      <Card padded>
        {slotsOn(date, almanac.calendar).map((slot) => (
          <CongregationField
            key={slot}
            slot={slot}
            zone={almanac.site.timezone}
            typed={corrections[slot] ?? ruleAsTyped(saved[slot], clock24)}
            reading={readings[slot] ?? judgeRule(saved[slot], slot, [date], almanac)}
            showsError={showsErrors || !readings[slot]}
            onChange={(text) => onChange({ ...corrections, [slot]: text })}
            testID={`correct-congregation-${slot}`}
          />
        ))}
      </Card>
      <Note>{t.congregation.dayHint}</Note>
    </Section>
  );
}
