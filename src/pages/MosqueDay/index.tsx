import { useState } from 'react';
import type { ReactElement } from 'react';
import { AtPlace } from '../../components/connected/AtPlace';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { TimeFields, refusedFields } from '../../components/connected/TimeFields';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { Refusal } from '../../components/plain/Refusal';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { readCorrections } from '../../services/core/mosque/dayCorrections';
import type { Corrections } from '../../services/core/mosque/dayCorrections';
import { cautionFor, readTypedDays, typedOf } from '../../services/core/mosque/typedDays';
import type { Caution, TypedProblem } from '../../services/core/mosque/typedDays';
import { hasCongregations } from '../../services/core/times/congregations';
import { COLUMNS } from '../../services/core/times/tableDay';
import type { TableDay } from '../../services/core/times/tableDay';
import { formatDayAndYear } from '../../services/i18n/format';
import { slotName } from '../../services/mosque/congregationText';
import { correctDay } from '../../services/mosque/saveTable';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { DayCongregations } from './DayCongregations';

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

  const badStarts = refusedFields(typed);
  const refused = [...badStarts, ...corrected.refused.map(slotName)];

  const store = (day: TableDay): void => {
    correctDay(owner.id, date, { ...day, congregation: corrected.clocks });
    setIsSaved(true);
  };
  const save = (): void => {
    setHasTried(true);
    if (badStarts.length > 0) return;
    if ('problem' in result) return setProblem(result.problem);
    if (refused.length > 0) return;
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
      <Note>{t.mosque.correctBlank}</Note>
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
      {problem && <Banner message={tableProblemText(problem, clock24)} testID="table-problem" />}
      {hasTried && refused.length > 0 && (
        <Refusal testID="times-refused">{t.congregation.checkFields(t.list(refused))}</Refusal>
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
