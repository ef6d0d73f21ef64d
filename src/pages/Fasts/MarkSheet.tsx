import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Chips } from '../../components/plain/Chips';
import { DateInput } from '../../components/plain/DateInput';
import { Sheet } from '../../components/plain/Sheet';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useHasAnyBell } from '../../contexts/alarmStatus';
import { useHijriOptions } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { offerUndo } from '../../contexts/undoOffer';
import { daysBetween } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { MAX_MARKED_DAYS, MAX_RUN_DAYS } from '../../services/core/calendar/fastPlans';
import { MARKINGS, runProblem } from '../../services/core/fasts/marks';
import type { Marking, Run, RunProblem } from '../../services/core/fasts/marks';
import { formatRun } from '../../services/fasts/fastText';
import { changeRun, markDays } from '../../services/fasts/myFasts';
import { formatDay, formatDayAndYear } from '../../services/i18n/format';
import { strings } from '../../services/i18n/language';
import { fastDays } from '../../services/storage/records/fasts';

/** With `isSaved`, it is a marked run that is being changed. */
export type Draft = Run & { marking: Marking; quietsBells?: boolean; isSaved?: true };

function problemText(problem: RunProblem): string {
  const { problems } = strings().fasts;
  switch (problem.cause) {
    case 'tooLong':
      return problems.tooLong(MAX_RUN_DAYS);
    case 'full':
      return problems.full(MAX_MARKED_DAYS);
    case 'ramadan':
    case 'eid':
      return problems[problem.cause](formatDay(problem.date));
    default:
      return problems[problem.cause];
  }
}

export function MarkSheet({
  initial,
  onClose,
}: {
  initial: Draft;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const hasAnyBell = useHasAnyBell();
  const [draft, setDraft] = useState(initial);
  // Until the last day is chosen, one day stays one day wherever it is moved.
  const [isOneDay, setIsOneDay] = useState(initial.first === initial.last);
  const { marking, first, last, quietsBells = false } = draft;
  const problem = runProblem(useRecord(fastDays), draft, marking, useHijriOptions());
  const set = (fields: Partial<Draft>): void => setDraft({ ...draft, ...fields });
  const choose = {
    first: (date: CalendarDay) => set({ first: date, last: isOneDay ? date : last }),
    last(date: CalendarDay) {
      setIsOneDay(false);
      set({ last: date });
    },
  };
  const save = (): void => {
    if (problem) return;
    const message = t.facts([t.fasts.markings[marking], formatRun(draft)]);
    offerUndo({
      message,
      undo: initial.isSaved ? changeRun(initial, draft) : markDays(draft, draft),
    });
    onClose();
  };

  return (
    <Sheet title={t.fasts.markTitle} onClose={onClose}>
      <Chips
        title={t.facts([
          formatRun(draft, formatDayAndYear),
          ...(last > first ? [t.fasts.days(daysBetween(first, last) + 1)] : []),
        ])}
        name="marking"
        role="radio"
        options={MARKINGS}
        describe={(option) => t.fasts.markings[option]}
        chosen={[marking]}
        onPress={(option) => set({ marking: option })}
      />
      {(['first', 'last'] as const).map((end) => (
        <View key={end} style={styles.field}>
          <Text variant="strong">{t.fasts[end]}</Text>
          <DateInput
            label={t.fasts[end]}
            value={draft[end]}
            onChange={choose[end]}
            testID={`run-${end}`}
          />
        </View>
      ))}
      {marking === 'off' && (
        <Text variant="caption" color="muted">
          {t.fasts.offEffect}
        </Text>
      )}
      {marking === 'off' && hasAnyBell && (
        <Card>
          <SwitchRow
            title={t.fasts.quietBells}
            value={quietsBells}
            onChange={(isOn) => set({ quietsBells: isOn })}
            testID="quiet-bells"
          />
        </Card>
      )}
      {problem && <Banner message={problemText(problem)} testID="run-problem" />}
      <Button label={t.save} onPress={save} testID="save-marks" />
      <Button kind="plain" label={t.cancel} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
