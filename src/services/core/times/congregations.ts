// When the mosque prays. Nothing here moves a start, sehri or iftar.
import { DAY, FRIDAY, MINUTE, addDays, weekdayOf } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { EVENTS } from '../calendar/events';
import { RAMADAN, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import type { Almanac } from './almanac';
import { dayTimes } from './dayTimes';
import { PRAYERS } from './prayers';
import type { TimeName } from './prayers';
import { EIDS, EID_SLOTS, JUMUAH_SLOTS, gatheringOf, startOf } from './slots';
import type { Eid, Gathering, Rules, Slot, TypedCongregations } from './slots';
import { instantNear } from './tableDay';
import { timesOn } from './timesOn';
import type { DayTimes } from './types';

export type Congregation = {
  slot: Slot;
  gathering: Gathering;
  follows: TimeName;
  date: CalendarDay;
  at: Instant;
  isTyped: boolean;
  /** It lies outside its prayer's time on this day, and so cannot be right. */
  misfit?: 'early' | 'late';
};

/** Dhuhr runs to sunset here, since the mosque's Asr may be the later school's. */
const ENDS: Partial<Record<TimeName, TimeName>> = {
  fajr: 'sunrise',
  sunrise: 'dhuhr',
  dhuhr: 'maghrib',
  asr: 'maghrib',
  maghrib: 'isha',
};

export function hasTyped(typed: TypedCongregations | undefined): boolean {
  return Object.keys({ ...typed?.times, ...typed?.eids }).length > 0;
}

/** Unlike minutes after a start, these do not follow a change of the clocks. */
export function hasClockTimes(typed: TypedCongregations | undefined): boolean {
  return Object.values(typed?.times ?? {}).some((rule) => typeof rule === 'string');
}

export function hasCongregations({ congregations, calculation }: Almanac): boolean {
  const days = calculation.table?.days ?? {};
  return hasTyped(congregations) || Object.values(days).some((day) => day.congregation);
}

function eidOn(date: CalendarDay, calendar: HijriOptions): { id: Eid; year: number } | undefined {
  const { year, month, day } = toHijri(date, calendar);
  const event = EVENTS.find((each) => each.month === month && each.day === day);
  const id = EIDS.find((eid) => eid === event?.id);
  return id && { id, year };
}

/** Those that this date can have. */
export function slotsOn(date: CalendarDay, calendar: HijriOptions): Slot[] {
  return [
    ...PRAYERS,
    ...(weekdayOf(date) === FRIDAY ? JUMUAH_SLOTS : []),
    // A night belongs to the day after it.
    ...(toHijri(addDays(date, 1), calendar).month === RAMADAN ? (['tarawih'] as const) : []),
    ...(eidOn(date, calendar) ? EID_SLOTS : []),
  ];
}

function typedOn(date: CalendarDay, { congregations, calendar }: Almanac): Rules {
  const eid = eidOn(date, calendar);
  const ofEid = eid && congregations?.eids?.[eid.id];
  const rules = { ...congregations?.times, ...(ofEid?.year === eid?.year && ofEid?.times) };
  // A table's Dhuhr on a Friday is its Jumu'ah, but the time of the other days is not.
  return weekdayOf(date) === FRIDAY ? { ...rules, dhuhr: undefined } : rules;
}

/** Soonest first, with those that no longer fit. */
export function congregationsOn(
  date: CalendarDay,
  almanac: Almanac,
  knownTimes?: DayTimes,
): Congregation[] {
  const { site, calculation, calendar } = almanac;
  const row = calculation.table?.days[date];
  if (!row?.congregation && !almanac.congregations) return [];
  const times = knownTimes ?? timesOn(date, almanac);
  const rules: Rules = { ...typedOn(date, almanac), ...row?.congregation };

  const all = slotsOn(date, calendar).flatMap((slot): Congregation | [] => {
    const rule = rules[slot];
    if (rule === undefined) return [];
    const follows = startOf(slot);
    const start = times[follows].at;
    const onClock = (clock: string): Instant => instantNear(site.timezone, date, clock, start);
    // The user's own offset or school neither moves the mosque nor puts it in the wrong.
    const printed = row?.[follows];
    const asrSchool = follows === 'asr' && almanac.congregations?.asrSchool;
    const bySchool = asrSchool ? dayTimes(site, date, { ...calculation, asrSchool }).asr.at : start;
    const mosqueStart = printed ? onClock(printed) : bySchool;
    const at = typeof rule === 'number' ? mosqueStart + rule * MINUTE : onClock(rule);
    const isEarly = at < Math.min(start, mosqueStart);
    const end = ENDS[follows];
    const isJumuah = slot === 'dhuhr' && weekdayOf(date) === FRIDAY;
    return {
      slot,
      gathering: isJumuah ? 'jumuah' : gatheringOf(slot),
      follows,
      date,
      at,
      isTyped: !row?.congregation?.[slot],
      misfit: isEarly ? 'early' : end && at >= times[end].at ? 'late' : undefined,
    };
  });
  const hasSittings = all.some(({ slot }) => gatheringOf(slot) === 'jumuah');
  return all.filter(({ slot }) => !hasSittings || slot !== 'dhuhr').sort((a, b) => a.at - b.at);
}

/** The next one whose azan has been called. Last night's Isha can be after midnight. */
export function awaitedCongregation(now: Instant, almanac: Almanac): Congregation | undefined {
  const { site } = almanac;
  return [now - DAY, now]
    .flatMap((instant) => congregationsOn(dateIn(site.timezone, instant), almanac))
    .filter(({ at, misfit }) => !misfit && at > now)
    .find(({ date, follows }) => timesOn(date, almanac)[follows].at <= now);
}
