import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { faultOf } from '../../components/connected/TimeFields';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableContext } from '../../contexts/mosque';
import { usePlace, useSetting } from '../../contexts/records';
import { addDays, daysBetween } from '../../services/core/basics/calendarDay';
import { firstFastFrom, ramadanFor } from '../../services/core/fasts/ramadan';
import { matchRows } from '../../services/core/mosque/matchRows';
import { parseTypedDays } from '../../services/core/mosque/typedDays';
import type { TypedDay } from '../../services/core/mosque/typedDays';
import { COLUMNS } from '../../services/core/times/tableDay';
import { saveMatch } from '../../services/mosque/saveTable';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import type { Place } from '../../services/storage/records/places';
import { almanacOf } from '../../services/times/almanac';
import { DayCard, REQUIRED } from './DayCard';
import { Found } from './Found';
import type { Finding } from './Found';

const MAX_ROWS = 3;
const DAYS_APART = 14;
const MONTH = 30;
/** Mosques hand out Ramadan's sheet about this many days before it. */
const SHEET_LEAD = 40;

function Match({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const context = useTableContext(place);
  const clock24 = useSetting('clock24');
  const almanac = almanacOf(place);
  const { today } = context;
  const firstFast = firstFastFrom(today, almanac.calendar);
  const isRamadanNear = daysBetween(today, firstFast) <= SHEET_LEAD;
  const start = isRamadanNear ? ramadanFor(firstFast, almanac.calendar).start : today;
  const [days, setDays] = useState<TypedDay[]>([{ date: start, typed: {} }]);
  const [hasTried, setHasTried] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [found, setFound] = useState<Finding>();
  const [isSaved, setIsSaved] = useState(false);

  const change = (changed: TypedDay[]): void => {
    setDays(changed);
    setProblem(undefined);
  };
  const find = (): void => {
    setHasTried(true);
    if (days.some(({ typed }) => COLUMNS.some((column) => faultOf(typed, column, REQUIRED))))
      return;
    const read = parseTypedDays(days, context);
    if ('problem' in read) return setProblem(tableProblemText(read.problem, clock24));
    const match = matchRows(read.days, place, context.calculation);
    if ('misfit' in match) return setProblem(t.tableMatch.noFit(t.names[match.misfit]));
    const rows = Object.values(read.days);
    setFound({ ...match, columns: COLUMNS.filter((column) => rows.some((row) => row[column])) });
  };
  const first = [start, ...days.map(({ date }) => date)].sort()[0] ?? start;
  const addRow = (): void => {
    change([...days, { date: addDays(days.at(-1)?.date ?? start, DAYS_APART), typed: {} }]);
    setHasTried(false);
  };

  return (
    <>
      {found ? (
        <Found
          almanac={almanac}
          found={found}
          month={Array.from({ length: MONTH }, (_, index) => addDays(first, index))}
          onSave={() => {
            saveMatch(place, found.calculation);
            setIsSaved(true);
          }}
        />
      ) : (
        <Screen title={t.mosque.match} body="form">
          <Note>{t.tableMatch.intro}</Note>
          {days.map((day, index) => (
            <DayCard
              key={index}
              name={`match-${index}`}
              day={day}
              showsErrors={hasTried}
              onChange={(changed) => change(days.map((each) => (each === day ? changed : each)))}
              onRemove={
                index > 0 && index === days.length - 1 ? () => change(days.slice(0, -1)) : undefined
              }
            />
          ))}
          {days.length < MAX_ROWS && (
            <Button
              kind="secondary"
              icon="add"
              label={t.tableMatch.addRow}
              onPress={addRow}
              testID="add-row"
            />
          )}
          {problem && <Banner message={problem} testID="table-problem" />}
          <Button label={t.tableMatch.find} onPress={find} testID="find-match" />
        </Screen>
      )}
      <LeaveGuard
        isDirty={days.some(({ typed }) => Object.values(typed).some(Boolean))}
        isSaved={isSaved}
        closes={2}
        onStepBack={found && (() => setFound(undefined))}
      />
    </>
  );
}

export function MosqueMatchPage({ placeId }: { placeId: string }): ReactElement {
  const place = usePlace(placeId);
  return place ? <Match place={place} /> : <Gone />;
}
