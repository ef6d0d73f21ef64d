// The times that a link would give, beside those that the user has now.
import { addDays } from '../../core/basics/calendarDay';
import type { CalendarDay, Instant } from '../../core/basics/calendarDay';
import { dateIn } from '../../core/basics/zones';
import { changedDates } from '../../core/mosque/checkLinkedDays';
import { comingFirst, datesOf } from '../../core/mosque/mosqueTable';
import { defaultsFor } from '../../core/times/defaultsFor';
import { settings } from '../../storage/records/settings';
import { activeAlmanac, almanacOf } from '../../times/almanac';
import type { PlaceAlmanac } from '../../times/almanac';
import { placeAfter } from './receiveLink';
import type { Arrival } from './receiveLink';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export type Outlook = {
  today: CalendarDay;
  after: PlaceAlmanac;
  /** A new user has none. */
  present?: PlaceAlmanac;
  /** Of a table that the user already follows. */
  changed?: CalendarDay[];
  /** The days to show. */
  dates: CalendarDay[];
};

/** `before` is of the saved place that the mosque is for. */
export function outlookOf(
  arrival: Arrival,
  before: PlaceAlmanac | undefined,
  now: Instant,
): Outlook {
  const { mosque, isUpdate } = arrival;
  const site = placeAfter(arrival);
  const today = dateIn(site.timezone, now);
  const kept = isUpdate ? before?.calculation.table?.days : undefined;
  const after = almanacOf(site);
  after.calculation.table = { name: mosque.name, days: { ...kept, ...mosque.days } };
  if (!activeAlmanac() && !settings.get().methodChosen)
    after.calculation.asrSchool = defaultsFor(site).asrSchool;

  const changed = kept && changedDates(mosque.days, kept);
  const listed = changed ?? datesOf(mosque.days);
  const dates =
    listed.length > 0 ? comingFirst(listed, today) : WEEK.map((days) => addDays(today, days));
  return { today, after, present: before ?? activeAlmanac(), changed, dates };
}
