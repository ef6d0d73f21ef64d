import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Section } from '../../components/plain/Section';
import { STANDING_ICONS } from '../../components/plain/standingIcons';
import { useHijriOptions, useToday } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { daysBetween } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { canBePlanned, runsOf } from '../../services/core/fasts/marks';
import { standingOf } from '../../services/core/fasts/owedFasts';
import type { Standing } from '../../services/core/fasts/owedFasts';
import { formatRun } from '../../services/fasts/fastText';
import { formatDayAndYear } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { fastDays } from '../../services/storage/records/fasts';
import type { Draft } from './MarkSheet';

const RUNS_AT_A_TIME = 10;

/** Latest first. A row opens its days to be changed. */
export function MarkedDays({ onPress }: { onPress: (draft: Draft) => void }): ReactElement | null {
  const t = useStrings();
  const today = useToday();
  const calendar = useHijriOptions();
  const marks = useRecord(fastDays);
  const [count, setCount] = useState(RUNS_AT_A_TIME);
  const dates = useMemo(() => Object.keys(marks).sort().reverse(), [marks]);
  if (dates.length === 0) return null;

  const standing = (date: CalendarDay): Standing | undefined => {
    const { off, plan } = marks[date] ?? {};
    const isDisplaced = !off && plan !== 'madeUp' && !canBePlanned(date, calendar);
    return isDisplaced ? undefined : standingOf(date, today, calendar, { marks, habits: {} });
  };
  const likeness = (date: CalendarDay): string => {
    const { off, plan, quietsBells } = marks[date] ?? {};
    return [standing(date), off ? quietsBells : plan].join();
  };
  const runs = runsOf(dates, likeness, count + 1);

  return (
    <Section title={t.fasts.marked}>
      <Card>
        {runs.slice(0, count).map((run) => {
          const { off, plan, quietsBells } = marks[run.first] ?? {};
          const marking = off ? 'off' : plan === 'voluntary' ? plan : 'makeUp';
          const stands = standing(run.first);
          const days = daysBetween(run.first, run.last) + 1;
          const facts = present(
            t.fasts.markings[marking],
            days > 1 && t.fasts.days(days),
            stands === undefined && t.fasts.displaced,
            stands && stands !== 'off' && t.fasts.standings[stands],
            quietsBells && run.last >= today && t.fasts.bellsQuiet,
          );
          return (
            <Row
              key={run.first}
              icon={stands ? STANDING_ICONS[stands] : 'alert-circle-outline'}
              title={formatRun(run, formatDayAndYear)}
              detail={t.facts(facts)}
              onPress={() => onPress({ ...run, marking, quietsBells, isSaved: true })}
              testID="marked-run"
            />
          );
        })}
      </Card>
      {runs.length > count && (
        <Button
          kind="plain"
          label={t.fasts.showMore}
          onPress={() => setCount(count + RUNS_AT_A_TIME)}
          testID="more-runs"
        />
      )}
    </Section>
  );
}
