// Where the sun lets each time lie. Times are minutes since the midnight of their row's date.
import { DAY, MINUTE, fromDayNumber, toDayNumber } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { zoneOffset } from '../basics/zones';
import { dayTimes } from '../times/dayTimes';
import type { AsrSchool } from '../times/methods';
import type { TimeName } from '../times/prayers';
import { startOf } from '../times/slots';
import type { Slot } from '../times/slots';
import { COLUMNS } from '../times/tableDay';
import type { Column } from '../times/tableDay';
import type { Calculation, Site } from '../times/types';

export type Range = { from: number; to: number };
/** `anchor` is the sun's event that the time moves with. */
export type Span = Range & { anchor: number };
export type Sun = Record<Column, Span> & { shadows: Record<AsrSchool, number> };

const ROUGH_DAYS = 4;

const PLAIN = { asrSchool: 'standard', highLatRule: 'middle' } as const;
const LATEST = { method: 'Tehran', asrSchool: 'hanafi', highLatRule: 'middle' } as const;
/** Every other listed method has an earlier dawn than one of these. */
const LATEST_DAWNS: Calculation[] = (['ISNA', 'Moonsighting', 'DiyanetEurope'] as const).map(
  (method) => ({ ...PLAIN, method, highLatRule: 'seventh' }),
);

/** Both twilights at this many degrees. */
export const atAngle = (angle: number): Calculation => ({
  ...PLAIN,
  method: 'Own',
  ownAngles: { fajrAngle: angle, ishaAngle: angle },
});
const DARKEST = atAngle(21);

/** A day's calculated times, unrounded or as the app shows them. */
export function minutesOn(
  site: Site,
  date: CalendarDay,
  calculation: Calculation,
  which: 'exact' | 'at' = 'exact',
): (column: Column) => number {
  const times = dayTimes(site, date, calculation);
  const shift = zoneOffset(site.timezone, times.dhuhr.exact) - toDayNumber(date) * DAY;
  return (column) => (times[column][which] + shift) / MINUTE;
}

/** What any mosque might print for each time, whatever its method. */
export function sunOn(site: Site, date: CalendarDay): Sun {
  const [dark, late] = [minutesOn(site, date, DARKEST), minutesOn(site, date, LATEST)];
  const [rise, noon, set] = [dark('sunrise'), dark('dhuhr'), dark('maghrib')];
  const dawn = { from: dark('fajr') - 35, to: rise - 35, anchor: rise };
  return {
    sehriEnd: dawn,
    fajr: dawn,
    sunrise: { from: rise - 15, to: rise + 6, anchor: rise },
    // Some countries keep Dhuhr at one hour all year.
    dhuhr: { from: noon - 3, to: noon + 45, anchor: noon },
    asr: { from: dark('asr') - 6, to: late('asr') + 35, anchor: dark('asr') },
    // Tables round, and are made for a whole town.
    maghrib: { from: set - 1, to: late('maghrib') + 10, anchor: set },
    isha: { from: set + 35, to: Math.max(dark('isha') + 30, set + 160), anchor: set },
    shadows: { standard: dark('asr'), hanafi: late('asr') },
  };
}

/** For a long table. Four days apart, a straight line is within half a minute of the sun. */
export function roughSunAt(site: Site): (date: CalendarDay) => Sun {
  const known = new Map<number, Sun>();
  const exact = (number: number): Sun => {
    if (!known.has(number)) known.set(number, sunOn(site, fromDayNumber(number)));
    return known.get(number) as Sun;
  };
  return (date) => {
    const number = toDayNumber(date);
    const past = number % ROUGH_DAYS;
    const [first, last] = [exact(number - past), exact(number - past + ROUGH_DAYS)];
    // The clocks change, or near a pole the days race.
    if (Math.abs(last.maghrib.anchor - first.maghrib.anchor) > 4 * ROUGH_DAYS) return exact(number);
    const between = (a: number, b: number): number => a + ((b - a) * past) / ROUGH_DAYS;
    const sun = { ...first };
    for (const column of COLUMNS) {
      const a = first[column];
      const b = last[column];
      sun[column] = {
        from: between(a.from, b.from),
        to: between(a.to, b.to),
        anchor: between(a.anchor, b.anchor),
      };
    }
    return sun;
  };
}

export function latestListedDawn(site: Site, date: CalendarDay): number {
  return Math.max(...LATEST_DAWNS.map((each) => minutesOn(site, date, each)('fajr')));
}

/** A congregation lies between its prayer's earliest start and its end. */
export function congregationSpan(sun: Sun, slot: Slot): Span {
  const prayer = startOf(slot);
  const set = sun.maghrib.anchor;
  const ends: Record<TimeName, number> = {
    fajr: sun.sunrise.anchor - 5,
    sunrise: sun.dhuhr.anchor,
    dhuhr: sun.shadows.hanafi,
    asr: set - 10,
    maghrib: set + 45,
    isha: Math.max(sun.isha.to + 30, set + 330),
  };
  return { ...sun[prayer], to: ends[prayer] };
}

export const isWithin = (time: number, { from, to }: Range): boolean => time >= from && time <= to;

/** In the half of the day, and on the side of midnight, where such a time belongs. */
export function nearestTo(
  { from, to }: Range,
  { minutes, isLiteral }: { minutes: number; isLiteral: boolean },
): number {
  const period = isLiteral ? 1440 : 720;
  return minutes + period * Math.round(((from + to) / 2 - minutes) / period);
}
