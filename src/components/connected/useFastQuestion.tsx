import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useHijriOptions } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { movedIn, movedOut, unconfirmed } from '../../services/core/fasts/owedFasts';
import { answerMakeUp, answerMovedIn, answerMovedOut } from '../../services/fasts/myFasts';
import { formatDay, formatDayAndYear } from '../../services/i18n/format';
import { fastDays } from '../../services/storage/records/fasts';
import { Banner } from '../plain/Banner';

/** As many dates as can be read and answered for at once. */
const DATES_ASKED = 3;

/** Asks about missed days that a change of the calendar has taken out of Ramadan. */
export function useMovedOutQuestion(): ReactElement | null {
  const t = useStrings();
  const marks = useRecord(fastDays);
  const calendar = useHijriOptions();
  const moved = useMemo(() => movedOut(marks, calendar).slice(-DATES_ASKED), [marks, calendar]);
  if (moved.length === 0) return null;
  const words = t.fasts.movedOut;
  return (
    <Banner
      key={moved.join()}
      tone="info"
      title={words.title}
      message={words.message(t.list(moved.map(formatDayAndYear)))}
      action={{ label: words.yes, onPress: () => answerMovedOut(moved, true) }}
      dismiss={{ label: words.no, onPress: () => answerMovedOut(moved, false) }}
      testID="moved-out"
    />
  );
}

/** Skipping a Monday must not silence what then proves the first of Ramadan, unasked. */
function useMovedInQuestion(begun: CalendarDay): ReactElement | null {
  const t = useStrings();
  const moved = movedIn(useRecord(fastDays), begun, useHijriOptions());
  if (moved.length === 0) return null;
  const words = t.fasts.movedIn;
  return (
    <Banner
      key={moved.join()}
      title={words.title}
      message={words.message(t.list(moved.map((date) => formatDay(date))))}
      action={{ label: words.yes, onPress: () => answerMovedIn(moved, true) }}
      dismiss={{ label: t.fasts.markings.off, onPress: () => answerMovedIn(moved, false) }}
      testID="moved-in"
    />
  );
}

/** What the count of fasts waits to be told. Every fast before `begun` has had its iftar. */
export function useFastQuestion(begun: CalendarDay): ReactElement | null {
  const { confirm } = useStrings().fasts;
  const marks = useRecord(fastDays);
  const calendar = useHijriOptions();
  const [makeUp] = useMemo(() => unconfirmed(marks, begun, calendar), [marks, begun, calendar]);
  const [into, outOf] = [useMovedInQuestion(begun), useMovedOutQuestion()];
  const moved = into ?? outOf;
  if (moved || !makeUp) return moved;
  return (
    <Banner
      key={makeUp}
      tone="info"
      title={confirm.title(formatDay(makeUp))}
      message={confirm.message}
      action={{ label: confirm.yes, onPress: () => answerMakeUp(makeUp, true) }}
      dismiss={{ label: confirm.no, onPress: () => answerMakeUp(makeUp, false) }}
      testID="make-up-question"
    />
  );
}
