import { useState } from 'react';
import type { ReactElement } from 'react';
import { AtPlace } from '../../components/connected/AtPlace';
import { CongregationField } from '../../components/connected/CongregationField';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Refusal } from '../../components/plain/Refusal';
import { Note, Section } from '../../components/plain/Section';
import { Sheet } from '../../components/plain/Sheet';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useTableOwner } from '../../contexts/mosque';
import { useSetting } from '../../contexts/records';
import { dateIn } from '../../services/core/basics/zones';
import { congregationsOf, fieldsFor } from '../../services/core/mosque/congregationFields';
import {
  datesWith,
  judgeRule,
  readRule,
  ruleAsTyped,
} from '../../services/core/mosque/typedCongregations';
import { PRAYERS } from '../../services/core/times/prayers';
import { EIDS } from '../../services/core/times/slots';
import { slotName } from '../../services/mosque/congregationText';
import { dropTableCongregations, saveCongregations } from '../../services/mosque/saveCongregations';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { congregationsAt } from '../../services/times/tableOwner';

function Form({ almanac, date }: { almanac: PlaceAlmanac; date?: string }): ReactElement {
  const t = useStrings();
  const words = t.congregation;
  const clock24 = useSetting('clock24');
  const { site: place, calculation } = almanac;
  const owner = useTableOwner(place);
  const [today] = useState(() => dateIn(place.timezone, Date.now()));
  const [fields] = useState(() => fieldsFor(almanac, today, date));
  const [edits, setEdits] = useState<Record<string, string>>({});
  const [tried, setTried] = useState<typeof edits>();
  const [isAsking, setIsAsking] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const all = fields.map((field) => {
    const { id, slot, saved, dates } = field;
    const opened = ruleAsTyped(saved, clock24);
    const typed = edits[id] ?? opened;
    const isEdited = typed !== opened;
    // What was not touched is judged on the first day, which is the one that asked for it.
    const reading = isEdited
      ? readRule(typed, slot, dates, almanac)
      : judgeRule(saved, slot, [dates[0]], almanac);
    return { ...field, typed, isEdited, reading, rule: reading.rule };
  });
  const refused = all.filter(({ isEdited, reading }) => isEdited && reading.isWrong);
  const isRefused = refused.length > 0;
  // The time that was asked for may be screens down, so the form opens at it.
  const [askedFor] = useState(() => date && all.find(({ reading }) => reading.isWrong)?.id);
  const days = calculation.table?.days ?? {};
  const hidden = all
    .filter(({ isEdited, rule }) => isEdited && rule !== undefined)
    .map(({ slot }) => slot)
    .filter((slot) => datesWith([slot], days, today).length > 0);

  const store = (overTable: boolean): void => {
    if (owner && overTable) dropTableCongregations(owner.id, hidden, today);
    const { name, asrSchool } = congregationsAt(place) ?? {};
    saveCongregations(place, { ...congregationsOf(all), name, asrSchool });
    setIsAsking(false);
    setIsSaved(true);
  };
  const save = (): void => {
    setTried(edits);
    if (isRefused) return;
    if (hidden.length > 0) setIsAsking(true);
    else if (all.some(({ isEdited }) => isEdited)) store(false);
    else setIsSaved(true);
  };

  const section = (title: string, shown: typeof all): ReactElement => (
    <Section key={title} title={title}>
      <Card padded>
        {shown
          // A further sitting is offered once the one before it has a time.
          .filter(({ slot, typed }, at) => !/[23]/.test(slot) || typed || shown[at - 1]?.typed)
          .map(({ id, slot, typed, reading, isEdited, dates }) => (
            <CongregationField
              key={id}
              slot={slot}
              zone={place.timezone}
              typed={typed}
              reading={reading}
              showsError={!isEdited || tried?.[id] === typed}
              blankHint={days[dates[0]]?.congregation?.[slot] && words.inTable}
              autoFocus={id === askedFor}
              onChange={(text) => setEdits({ ...edits, [id]: text })}
              testID={`typed-${id}`}
            />
          ))}
      </Card>
    </Section>
  );

  return (
    <Screen
      title={words.title}
      body="form"
      footer={
        <>
          {isRefused && tried === edits && (
            <Refusal testID="congregations-refused">
              {words.checkFields(t.list(refused.map(({ slot }) => slotName(slot))))}
            </Refusal>
          )}
          <Button label={t.save} onPress={save} testID="save-congregations" />
        </>
      }
    >
      <Note>{words.intro}</Note>
      {section(words.daily, all.slice(0, PRAYERS.length))}
      {section(
        words.weekly,
        all.slice(PRAYERS.length).filter(({ eid }) => !eid),
      )}
      {EIDS.map((id) =>
        section(
          t.eventTitles[id],
          all.filter(({ eid }) => eid?.id === id),
        ),
      )}
      {isAsking && (
        <Sheet title={t.tableProblem.question} onClose={() => setIsAsking(false)}>
          <Text>{words.tableAsks(t.list(hidden.map(slotName)))}</Text>
          <Button label={words.useTyped} onPress={() => store(true)} testID="use-typed" />
          <Button
            kind="secondary"
            label={words.useTable}
            onPress={() => store(false)}
            testID="keep-table"
          />
        </Sheet>
      )}
      <LeaveGuard isDirty={all.some(({ isEdited }) => isEdited)} isSaved={isSaved} />
    </Screen>
  );
}

/** `date` is the day on which a time was found not to fit. */
export function CongregationsPage(props: { placeId?: string; date?: string }): ReactElement {
  return (
    <AtPlace placeId={props.placeId} title={useStrings().congregation.title}>
      {(almanac) => <Form almanac={almanac} date={props.date} />}
    </AtPlace>
  );
}
