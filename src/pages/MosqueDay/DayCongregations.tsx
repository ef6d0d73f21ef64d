import type { ReactElement } from 'react';
import { CongregationField } from '../../components/connected/CongregationField';
import { Card } from '../../components/plain/Card';
import { Note, Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import type { Corrections, Readings } from '../../services/core/mosque/dayCorrections';
import { judgeRule, ruleAsTyped } from '../../services/core/mosque/typedCongregations';
import type { Almanac } from '../../services/core/times/almanac';
import { slotsOn } from '../../services/core/times/congregations';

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
