// The times that a link would give, beside those that the user has now.
import { weekFrom } from '../../core/basics/calendarDay';
import type { CalendarDay, Instant } from '../../core/basics/calendarDay';
import { distanceKm } from '../../core/basics/geography';
import { dateIn } from '../../core/basics/zones';
import { changedDates } from '../../core/mosque/checkLinkedDays';
import { comingFirst, datesOf } from '../../core/mosque/mosqueTable';
import { shortFastByAngles, shortenings } from '../../core/mosque/shorterFasts';
import type { Shortening } from '../../core/mosque/shorterFasts';
import type { Caution } from '../../core/mosque/typedDays';
import { activeAlmanac, almanacOf } from '../../times/almanac';
import type { PlaceAlmanac } from '../../times/almanac';
import { SAME_TABLE_KM } from '../../times/tableOwner';
import { placeAfter, schoolForNewUser } from './receiveLink';
import type { Arrival } from './receiveLink';

export type Outlook = {
  today: CalendarDay;
  after: PlaceAlmanac;
  /** A new user has none. */
  present?: PlaceAlmanac;
  /** Of a table that the user already follows. */
  changed?: CalendarDay[];
  /** The days to show. */
  dates: CalendarDay[];
  cautions: Caution[];
  /** Against the present times, if those are of the same town. */
  shorter: Shortening[];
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
  const calculated = almanacOf(site);
  const calculation = {
    ...calculated.calculation,
    table: { name: mosque.name, days: { ...kept, ...mosque.days }, offsets: site.offsets },
    asrSchool: schoolForNewUser(arrival) ?? calculated.calculation.asrSchool,
  };
  const after = { ...calculated, calculation };

  const changed = kept && changedDates(mosque.days, kept);
  const listed = changed ?? datesOf(mosque.days);
  const dates = listed.length > 0 ? comingFirst(listed, today) : weekFrom(today);
  const present = before ?? activeAlmanac();
  const isSameTown = present && distanceKm(present.site, site) < SAME_TABLE_KM;
  const shorter = isSameTown ? shortenings(after, present, today) : [];
  const cautions = [...arrival.cautions];
  const short = shortFastByAngles(after, today);
  if (short && !cautions.some(({ kind }) => kind === 'shortFast'))
    cautions.push({ kind: 'shortFast', ...short });
  return { today, after, present, changed, dates, cautions, shorter };
}
