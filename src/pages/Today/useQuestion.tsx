import type { ReactElement } from 'react';
import { useFastQuestion } from '../../components/connected/useFastQuestion';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { RAMADAN, isAnnounced, toHijri } from '../../services/core/calendar/hijri';
import { dateBegun } from '../../services/core/fasts/afterMaghrib';
import { isFirstFastNear } from '../../services/core/fasts/moonSighting';
import type { EidPrompt } from '../../services/core/fasts/moonSighting';
import { awaitsOffer } from '../../services/places/timetableOffer';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { EidQuestion } from './EidQuestion';
import { placeNews, usePlaceDoubt, useUncheckedPosition } from './PlaceNotices';
import { TimetableOffer } from './TimetableOffer';
import { useAlarmQuestion } from './useAlarmQuestion';
import { useCalendarOffer } from './useCalendarOffer';
import { useFirstFastQuestion } from './useFirstFastQuestion';
import { useOwedReminder } from './useOwedReminder';
import { useTableEnding } from './useTableEnding';

/** What can make today's times or its fast wrong, and so must not be missed. */
export type Pressing = 'place' | 'eid' | 'firstFast';

type Question = { element: ReactElement; pressing?: Pressing };

/** The one thing that Today asks: first what presses, then what will not wait, then the rest. */
export function useQuestion(
  almanac: PlaceAlmanac,
  now: Instant,
  eid: EidPrompt | undefined,
): Question | undefined {
  const { site, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  const firstFast = useFirstFastQuestion(today, calendar);
  const openFirstFast = !isAnnounced(toHijri(today, calendar).year, RAMADAN, calendar) && firstFast;
  const calendarOffer = useCalendarOffer(almanac, today);
  const questions: [ReactElement | null | false, Pressing?][] = [
    [usePlaceDoubt(site, now), 'place'],
    [
      eid?.kind === 'ask' && <EidQuestion key="eid" prompt={eid} zone={site.timezone} now={now} />,
      'eid',
    ],
    [isFirstFastNear(today, calendar) && openFirstFast, 'firstFast'],
    [useAlarmQuestion(almanac, now)],
    [placeNews(site)],
    [openFirstFast],
    [useFastQuestion(dateBegun(now, almanac))],
    [useOwedReminder(almanac, today)],
    [awaitsOffer(site) && <TimetableOffer key="timetable" almanac={almanac} />],
    [useTableEnding(almanac, now)],
    [!eid && calendarOffer],
    // Once answered, it stays only to be undone.
    [firstFast],
  ];
  const [element, pressing] = questions.find(([each]) => each) ?? [];
  const unchecked = useUncheckedPosition(site, now);
  if (!element && !unchecked) return undefined;
  return {
    element: (
      <>
        {unchecked}
        {element}
      </>
    ),
    pressing: unchecked ? 'place' : pressing,
  };
}
