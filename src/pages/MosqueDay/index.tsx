import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { TimeFields, faultOf } from '../../components/connected/TimeFields';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableContext, useTableOwner } from '../../contexts/mosque';
import { usePlace, useRecord, useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import type { TableProblem } from '../../services/core/mosque/parseTimetable';
import { isBlank, parseTypedDays } from '../../services/core/mosque/typedDays';
import { COLUMNS } from '../../services/core/times/tableDay';
import { formatDayAndYear } from '../../services/i18n/format';
import { correctDay } from '../../services/mosque/saveTable';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import { tableRecord } from '../../services/storage/records/mosques';
import type { Place } from '../../services/storage/records/places';

type Props = { place: Place; ownerId: string; date: CalendarDay };

function DayForm({ place, ownerId, date }: Props): ReactElement {
  const t = useStrings();
  const context = useTableContext(place);
  const clock24 = useSetting('clock24');
  const days = useRecord(tableRecord(ownerId));
  const [saved] = useState(Object.keys(days).includes(date) ? days[date] : undefined);
  const [typed, setTyped] = useState(saved);
  const [hasTried, setHasTried] = useState(false);
  const [problem, setProblem] = useState<TableProblem>();
  const [isSaved, setIsSaved] = useState(false);
  if (!typed) return <Gone />;

  const save = (): void => {
    setHasTried(true);
    if (COLUMNS.some((column) => faultOf(typed, column))) return;
    const result = Object.values(typed).every(isBlank)
      ? undefined
      : parseTypedDays([{ date, typed }], context);
    if (result && 'problem' in result) return setProblem(result.problem);
    correctDay(ownerId, date, result?.days[date]);
    setIsSaved(true);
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
      <LeaveGuard isDirty={typed !== saved} isSaved={isSaved} />
    </Screen>
  );
}

export function MosqueDayPage({ placeId, date }: { placeId: string; date: string }): ReactElement {
  const place = usePlace(placeId);
  const owner = useTableOwner(place);
  return place && owner ? <DayForm place={place} ownerId={owner.id} date={date} /> : <Gone />;
}
