// When an alarm rings, by the almanac alone.
import { DAY, HOUR, MINUTE, addDays, weekdayOf } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn, instantIn } from '../basics/zones';
import { findEvent, nextOccurrence } from '../calendar/events';
import { dayKind, isCertainEid, isFast, possibleFastFrom } from '../fasts/dayKind';
import type { Almanac } from '../times/almanac';
import { timesOn } from '../times/timesOn';
import { canBeQuieted, isBell, isForFasting, ringsForPlans } from './alarms';
import type { Alarm } from './alarms';
import { anchorOn, isOfNextNight } from './anchors';
import { wakes } from './notices';
import type { Alert } from './notices';
import { isReading } from './readings';

/** How late an alert may still ring, where the system is exact. */
const GRACE = 5 * MINUTE;
/** The hour is a waking one even for those who sleep after Fajr. */
const EVENT_TIME_OF_DAY = 10 * HOUR;
const READING_GRACE = 12 * HOUR;
/** An anchor that is absent for this many days is not coming. */
const LONGEST_ABSENCE = 400;

export type Moment = {
  now: Instant;
  almanac: Almanac;
  /** Clock times are the phone's, wherever the place is. */
  phoneZone: string;
  /** How late the system may be with a notice. */
  lateness: number;
  /** Bells and own alarms that fall before this are passed over. */
  quietUntil?: Instant;
  /** The day whose pages of the khatm are read. */
  khatmReadOn?: CalendarDay;
};

type Timing = Pick<Alert, 'date' | 'at' | 'eventAt' | 'staleAt' | 'sound' | 'isUnsure'>;

/** The end of the sehri in whose night `at` falls. Undefined in the hours of fasting. */
function sehriEndAfter(at: Instant, almanac: Almanac): Instant | undefined {
  // Yesterday's Maghrib can fall after midnight.
  for (let date = addDays(dateIn(almanac.site.timezone, at), -1); ; date = addDays(date, 1)) {
    const { sehriEnd, maghrib } = timesOn(date, almanac);
    if (at <= sehriEnd.at) return sehriEnd.at;
    if (at < maghrib.at) return undefined;
  }
}

function timingOn(date: CalendarDay, alarm: Alarm, moment: Moment): Timing | undefined {
  const eventAt = anchorOn(date, alarm, moment);
  if (eventAt === undefined) return undefined;
  const at = eventAt + (alarm.anchor === 'clock' ? 0 : alarm.offsetMin * MINUTE);
  const grace = isReading(alarm.kind) ? READING_GRACE : Math.max(GRACE, moment.lateness);
  const timing = { date, at, eventAt, staleAt: Math.max(eventAt, at + grace), sound: alarm.sound };
  if (alarm.kind !== 'sehri' && alarm.kind !== 'custom') return timing;

  // After sehri has ended, nothing may sound like time to eat.
  const sehriEnd = alarm.kind === 'sehri' ? eventAt : sehriEndAfter(at, moment.almanac);
  if (sehriEnd === undefined) return wakes(alarm) ? { ...timing, sound: 'chime' } : timing;
  const useful = wakes(alarm) ? Math.max(timing.staleAt, at + HOUR) : timing.staleAt;
  return { ...timing, staleAt: Math.max(Math.min(useful, sehriEnd), at + MINUTE) };
}

function* dailyTimings(alarm: Alarm, moment: Moment): Generator<Timing> {
  const { now, quietUntil = 0, almanac } = moment;
  const { site, calendar, fasts } = almanac;
  const from = canBeQuieted(alarm) ? quietUntil : 0;
  const followsFasts = isForFasting(alarm) || alarm.onlyInRamadan;
  const shift = isOfNextNight(alarm) ? 1 : 0;
  const first = dateIn(site.timezone, Math.max(now, from) - DAY);
  for (let date = first, absences = 0; absences < LONGEST_ABSENCE; date = addDays(date, 1)) {
    if (alarm.onlyInRamadan)
      date = addDays(possibleFastFrom(addDays(date, shift), calendar, fasts), -shift);
    if (!alarm.weekdays.includes(weekdayOf(date))) continue;
    if (alarm.kind === 'khatm' && date === moment.khatmReadOn) continue;
    const kind = followsFasts ? dayKind(addDays(date, shift), calendar, fasts) : 'ordinary';
    if (kind === 'off' || (kind === 'eid' && isCertainEid(date, calendar))) continue;
    if (kind === 'planned' && !ringsForPlans(alarm)) continue;
    if (isBell(alarm) && fasts?.marks[date]?.quietsBells) continue;
    const timing = timingOn(date, alarm, moment);
    absences = timing ? 0 : absences + 1;
    if (!timing || timing.at < from) continue;
    yield isFast(kind) || kind === 'ordinary' ? timing : { ...timing, isUnsure: true };
  }
}

function* eventTimings(alarm: Alarm, { now, almanac, phoneZone }: Moment): Generator<Timing> {
  const event = findEvent(alarm.id);
  if (!event) return;
  const zone = almanac.site.timezone;
  // The first fast starts before anyone reads that morning's reminder.
  const beginsOnEve = event.isNight || event.id === 'ramadan';
  for (let from = dateIn(zone, now); ;) {
    const { date } = nextOccurrence(event, from, almanac.calendar);
    from = addDays(date, 1);
    const lastDay = beginsOnEve ? addDays(date, -1) : date;
    const eventAt = beginsOnEve ? timesOn(lastDay, almanac).maghrib.at : instantIn(zone, from);
    const on = (before: number): Instant =>
      instantIn(phoneZone, addDays(lastDay, -before), EVENT_TIME_OF_DAY);
    // A phone far west of the place wakes too late on the last day.
    const fewest = on(0) < eventAt ? 0 : 1;
    // Switched on after its day, it rings on the next that is left.
    let before = Math.max(alarm.daysBefore, fewest);
    while (before > fewest && on(before) <= now) before--;
    const at = on(before);
    const staleAt = before > fewest ? Math.min(eventAt, at + READING_GRACE) : eventAt;
    yield { date, at, eventAt, staleAt, sound: alarm.sound };
  }
}

/** From the first that is not yet stale, while its anchor lasts. Whether the alarm is on is not asked. */
export function* alertsOf(alarm: Alarm, moment: Moment): Generator<Alert> {
  const { id, kind, anchor, label } = alarm;
  const offsetMin = anchor === 'clock' ? 0 : alarm.offsetMin;
  const timings = anchor === 'hijri' ? eventTimings(alarm, moment) : dailyTimings(alarm, moment);
  for (const timing of timings) {
    if (timing.staleAt <= moment.now) continue;
    const alert = { id: `${id}-${timing.date}`, alarm: id, kind, anchor, ...timing };
    yield { ...alert, ...(label && { label }), ...(kind === 'custom' && { offsetMin }) };
  }
}
