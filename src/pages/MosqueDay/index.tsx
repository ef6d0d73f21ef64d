import { useState } from 'react';
import type { ReactElement } from 'react';
import { AtPlace } from '../../components/connected/AtPlace';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { TimeFields, faultOf } from '../../components/connected/TimeFields';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { cautionFor, readTypedDays, typedOf } from '../../services/core/mosque/typedDays';
import type { Caution, TypedProblem } from '../../services/core/mosque/typedDays';
import { hasCongregations } from '../../services/core/times/congregations';
import { COLUMNS } from '../../services/core/times/tableDay';
import type { TableDay } from '../../services/core/times/tableDay';
import { formatDayAndYear } from '../../services/i18n/format';
import { correctDay } from '../../services/mosque/saveTable';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { DayCongregations, readCorrections } from './DayCongregations';
import type { Corrections } from './DayCongregations';

function DayForm({ almanac, date }: { almanac: PlaceAlmanac; date: CalendarDay }): ReactElement {
  const place = almanac.site;
  const days = almanac.calculation.table?.days ?? {};
  const owner = useTableOwner(place);
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const [saved] = useState(Object.keys(days).includes(date) ? days[date] : undefined);
  const [opened] = useState(saved && typedOf(saved, clock24));
  const [typed, setTyped] = useState(opened);
  const [corrections, setCorrections] = useState<Corrections>({});
  const [hasTried, setHasTried] = useState(false);
  const [problem, setProblem] = useState<TypedProblem>();
  const [doubted, setDoubted] = useState<{ caution: Caution; day: TableDay }>();
  const [isSaved, setIsSaved] = useState(false);
  if (!typed || !owner) return <Gone />;

  const result = readTypedDays([{ date, typed }], place);
  const starts = 'days' in result ? result.days[date] : saved;
  const corrected = readCorrections(corrections, date, starts, almanac);

  const store = (day: TableDay): void => {
    correctDay(owner.id, date, { ...day, congregation: corrected.clocks });
    setIsSaved(true);
  };
  const save = (): void => {
    setHasTried(true);
    if (COLUMNS.some((column) => faultOf(typed, column))) return;
    if ('problem' in result) return setProblem(result.problem);
    if (corrected.isWrong) return;
    const day = result.days[date] ?? {};
    const caution = cautionFor(date, day, days, place);
    if (caution) setDoubted({ caution, day });
    else store(day);
  };

  return (
    <Screen title={formatDayAndYear(date)} body="form">
      <Card padded>
        <TimeFields
          name="correct"
          columns={COLUMNS}
          typed={typed}
          showsErrors={hasTried}
          onChange={(changed) => {
            setTyped(changed);
            setProblem(undefined);
          }}
        />
      </Card>
      {problem ? (
        <Banner message={tableProblemText(problem, clock24)} testID="table-problem" />
      ) : (
        <Note>{t.mosque.correctBlank}</Note>
      )}
      {hasCongregations(almanac) && (
        <DayCongregations
          date={date}
          almanac={almanac}
          corrections={corrections}
          readings={corrected.readings}
          showsErrors={hasTried}
          onChange={setCorrections}
        />
      )}
      <Button label={t.save} onPress={save} testID="save-day" />
      {doubted && (
        <ConfirmSheet
          title={t.tableImport.review}
          message={tableProblemText(doubted.caution, clock24)}
          confirmLabel={t.tableProblem.asPrinted}
          onConfirm={() => store(doubted.day)}
          onClose={() => setDoubted(undefined)}
        />
      )}
      <LeaveGuard
        isDirty={typed !== opened || Object.keys(corrections).length > 0}
        isSaved={isSaved}
      />
    </Screen>
  );
}

export function MosqueDayPage({ placeId, date }: { placeId: string; date: string }): ReactElement {
  return (
    <AtPlace placeId={placeId} title={useStrings().mosque.title}>
      {(almanac) => <DayForm almanac={almanac} date={date} />}
    </AtPlace>
  );
}
