import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Chips } from '../../components/plain/Chips';
import { Sheet } from '../../components/plain/Sheet';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { Text } from '../../components/plain/Text';
import { useHasAnyBell } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { offerUndo } from '../../contexts/undoOffer';
import { addDays, daysBetween } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { formatRun } from '../../services/fasts/fastText';
import { markDays } from '../../services/fasts/myFasts';
import { formatDay } from '../../services/i18n/format';

const RUN_LENGTHS = [2, 3, 4, 5, 6, 7, 8, 9, 10];

type Props = {
  /** The fast that is under way, or else the next. */
  date: CalendarDay;
  today: CalendarDay;
  onOtherDays: () => void;
  onClose: () => void;
};

/** Each choice is one tap. It asks for no reason. */
export function NotFastingSheet({ date, today, onOtherDays, onClose }: Props): ReactElement {
  const t = useStrings();
  const hasAnyBell = useHasAnyBell();
  const [quietsBells, setQuietsBells] = useState(false);
  const title = t.fasts.markings.off;
  const mark = (first: CalendarDay, days: number): void => {
    const run = { first, last: addDays(first, days - 1) };
    const undo = markDays(run, { marking: 'off', quietsBells });
    // Today has a line of its own, with an undo, for the days that are near.
    const isNear = run.last >= date && daysBetween(today, first) <= 1;
    if (!isNear) offerUndo({ message: t.facts([title, formatRun(run)]), undo });
    onClose();
  };
  const nameOf = (day: CalendarDay): string =>
    [t.calendar.today, t.calendar.tomorrow][daysBetween(today, day)] ?? formatDay(day);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{t.fasts.offEffect}</Text>
      {hasAnyBell && (
        <Card>
          <SwitchRow
            title={t.fasts.quietBells}
            value={quietsBells}
            onChange={setQuietsBells}
            testID="quiet-bells"
          />
        </Card>
      )}
      <Chips
        title={t.fasts.oneDay}
        name="not-fasting"
        role="button"
        options={[-1, 0, 1].map((days) => addDays(date, days))}
        describe={nameOf}
        onPress={(day) => mark(day, 1)}
      />
      <Chips
        title={t.fasts.runFrom(formatDay(date))}
        name="not-fasting-days"
        role="button"
        options={RUN_LENGTHS}
        describe={t.fasts.days}
        onPress={(days) => mark(date, days)}
      />
      <Button
        kind="secondary"
        label={t.fasts.otherDays}
        onPress={onOtherDays}
        testID="other-days"
      />
      <Button kind="plain" label={t.cancel} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
