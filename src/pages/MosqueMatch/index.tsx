import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { refusedFields } from '../../components/connected/TimeFields';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Refusal } from '../../components/plain/Refusal';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useTableContext } from '../../contexts/mosque';
import { usePlace, useSetting } from '../../contexts/records';
import { addDays } from '../../services/core/basics/calendarDay';
import { matchRows } from '../../services/core/mosque/matchRows';
import { datesOf, needsAnotherRow } from '../../services/core/mosque/mosqueTable';
import { readTypedDays, typedOf } from '../../services/core/mosque/typedDays';
import type { TypedDay } from '../../services/core/mosque/typedDays';
import { saveMatch } from '../../services/mosque/saveTable';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import type { Place } from '../../services/storage/records/places';
import { almanacOf } from '../../services/times/almanac';
import { DayCard, REQUIRED } from './DayCard';
import { Found } from './Found';
import type { Finding } from './Found';

const MAX_ROWS = 3;
const DAYS_APART = 14;
const DAYS_SHOWN = 30;

function Match({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const context = useTableContext(place);
  const clock24 = useSetting('clock24');
  const almanac = almanacOf(place);
  const { today } = context;
  // Once the last match needs another row, the form opens with its rows and one for today.
  const [opened] = useState((): TypedDay[] => {
    const { matched } = place;
    const rows = matched && needsAnotherRow(matched.partsOn, today) ? matched.rows : {};
    const earlier = datesOf(rows)
      .filter((date) => date !== today)
      .slice(1 - MAX_ROWS);
    return [
      ...earlier.map((date) => ({ date, typed: typedOf(rows[date] ?? {}, clock24) })),
      { date: today, typed: {} },
    ];
  });
  const [days, setDays] = useState(opened);
  const [hasTried, setHasTried] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [found, setFound] = useState<Finding>();
  const [isSaved, setIsSaved] = useState(false);

  const dates = days.map(({ date }) => date).sort();
  const [earliest = today] = dates;
  // A sheet for a coming month is judged from that month on.
  const first = earliest > today ? earliest : today;

  const refused = [...new Set(days.flatMap(({ typed }) => refusedFields(typed, REQUIRED)))];

  const change = (changed: TypedDay[]): void => {
    setDays(changed);
    setProblem(undefined);
  };
  const find = (): void => {
    setHasTried(true);
    if (refused.length > 0) return;
    const read = readTypedDays(days, place);
    if ('problem' in read) return setProblem(tableProblemText(read.problem, clock24));

    const match = matchRows(read.days, place, context.calculation, first);
    if ('misfit' in match) return setProblem(t.tableMatch.noFit(t.names[match.misfit]));
    setFound({ ...match, rows: read.days });
  };

  const addRow = (): void => {
    const soonest = addDays(dates.at(-1) ?? today, DAYS_APART);
    const date = found?.partsOn && found.partsOn > soonest ? found.partsOn : soonest;
    change([...days, { date, typed: {} }]);
    setHasTried(false);
    setFound(undefined);
  };

  return (
    <>
      {found ? (
        <Found
          almanac={almanac}
          found={found}
          month={Array.from({ length: DAYS_SHOWN }, (_, index) => addDays(first, index))}
          onAddRow={days.length < MAX_ROWS ? addRow : undefined}
          onSave={() => {
            saveMatch(place, found, found.rows);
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
                days.length > 1 ? () => change(days.filter((each) => each !== day)) : undefined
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
          {hasTried && refused.length > 0 && (
            <Refusal testID="times-refused">{t.congregation.checkFields(t.list(refused))}</Refusal>
          )}
          <Button label={t.tableMatch.find} onPress={find} testID="find-match" />
        </Screen>
      )}
      <LeaveGuard
        isDirty={days !== opened && days.some(({ typed }) => Object.values(typed).some(Boolean))}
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
