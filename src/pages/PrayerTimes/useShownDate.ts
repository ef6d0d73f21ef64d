import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { addDays, isCalendarDay } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';

/** Within the years for which zone rules are bundled. */
function hasTimes(text = ''): text is CalendarDay {
  return text.startsWith('20') && isCalendarDay(text);
}

type Choice = { date: CalendarDay; madeOn: CalendarDay; isLinked?: boolean };

/** A chosen date stays across midnight, until today has caught up with it. */
function shownDate(choice: Choice | undefined, today: CalendarDay): CalendarDay {
  return choice && (choice.madeOn === today || choice.date > today) ? choice.date : today;
}

type Paging = { date: CalendarDay; page(days: number): void; backToToday(): void };

export function useShownDate(today: CalendarDay, linked: string | undefined): Paging {
  const [choice, setChoice] = useState<Choice>();

  // Each arrival brings new parameters, even by a link to the same date as before.
  const { params } = useRoute();
  const [seen, setSeen] = useState<object>();
  if (params !== seen) {
    setSeen(params);
    if (hasTimes(linked)) setChoice({ date: linked, madeOn: today, isLinked: true });
    else if (choice?.isLinked) setChoice(undefined);
  }

  const page = useCallback(
    (days: number) =>
      setChoice((last) => ({ date: addDays(shownDate(last, today), days), madeOn: today })),
    [today],
  );
  return { date: shownDate(choice, today), page, backToToday: () => setChoice(undefined) };
}
