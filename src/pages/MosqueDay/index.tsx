import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { TimeFields, faultOf } from '../../components/connected/TimeFields';
import { UnloadedTable } from '../../components/connected/UnloadedTable';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { useLoadedRecord, usePlace, useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { cautionFor, readTypedDays, typedOf } from '../../services/core/mosque/typedDays';
import type { Caution, TypedProblem } from '../../services/core/mosque/typedDays';
import { COLUMNS } from '../../services/core/times/tableDay';
import type { TableDay, TableDays } from '../../services/core/times/tableDay';
import { formatDayAndYear } from '../../services/i18n/format';
import { correctDay } from '../../services/mosque/saveTable';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import { tableRecord } from '../../services/storage/records/mosques';
import type { Place } from '../../services/storage/records/places';

type Props = { place: Place; ownerId: string; date: CalendarDay };

function DayForm({ place, ownerId, date, days }: Props & { days: TableDays }): ReactElement {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const [saved] = useState(Object.keys(days).includes(date) ? days[date] : undefined);
  const [opened] = useState(saved && typedOf(saved, clock24));
  const [typed, setTyped] = useState(opened);
  const [hasTried, setHasTried] = useState(false);
  const [problem, setProblem] = useState<TypedProblem>();
  const [doubted, setDoubted] = useState<{ caution: Caution; day: TableDay }>();
  const [isSaved, setIsSaved] = useState(false);
  if (!typed) return <Gone />;

  const store = (day: TableDay): void => {
    correctDay(ownerId, date, day);
    setIsSaved(true);
  };
  const save = (): void => {
    setHasTried(true);
    if (COLUMNS.some((column) => faultOf(typed, column))) return;
    const result = readTypedDays([{ date, typed }], place);
    if ('problem' in result) return setProblem(result.problem);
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
      <Button label={t.mosque.save} onPress={save} testID="save-day" />
      {doubted && (
        <ConfirmSheet
          title={t.tableImport.review}
          message={tableProblemText(doubted.caution, clock24)}
          confirmLabel={t.tableProblem.asPrinted}
          onConfirm={() => store(doubted.day)}
          onClose={() => setDoubted(undefined)}
        />
      )}
      <LeaveGuard isDirty={typed !== opened} isSaved={isSaved} />
    </Screen>
  );
}

function LoadedDay(props: Props): ReactElement {
  const t = useStrings();
  const table = useLoadedRecord(tableRecord(props.ownerId));
  return table.value ? (
    <DayForm {...props} days={table.value} />
  ) : (
    <UnloadedTable title={t.mosque.title} table={table} />
  );
}

export function MosqueDayPage({ placeId, date }: { placeId: string; date: string }): ReactElement {
  const place = usePlace(placeId);
  const owner = useTableOwner(place);
  return place && owner ? <LoadedDay place={place} ownerId={owner.id} date={date} /> : <Gone />;
}
