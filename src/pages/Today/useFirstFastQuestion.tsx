import { useState } from 'react';
import type { ReactElement } from 'react';
import { AnnouncedDate } from '../../components/connected/AnnouncedDate';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { RAMADAN, toHijri } from '../../services/core/calendar/hijri';
import type { HijriOptions } from '../../services/core/calendar/hijri';
import { asksFirstFast } from '../../services/core/fasts/moonSighting';

export function useFirstFastQuestion(
  today: CalendarDay,
  calendar: HijriOptions,
): ReactElement | null {
  const t = useStrings();
  // An answer in the past would otherwise take the question away, and the means to undo it.
  const [answeredOn, setAnsweredOn] = useState<CalendarDay>();
  if (answeredOn !== today && !asksFirstFast(today, calendar)) return null;
  return (
    <AnnouncedDate
      title={t.moments.firstFast}
      hijri={{ year: toHijri(today, calendar).year, month: RAMADAN, day: 1 }}
      onAnswer={() => setAnsweredOn(today)}
      name="first-fast"
    />
  );
}
