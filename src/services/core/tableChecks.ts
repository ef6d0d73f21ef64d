// Holds a table against the sun. Times are minutes since the midnight of their row's date.
import { DAY, MINUTE, daysBetween, toDayNumber } from './calendarDay';
import type { CalendarDay } from './calendarDay';
import { dayTimes } from './dayTimes';
import type { DayTime, Site } from './dayTimes';
import { COLUMNS } from './mosqueTable';
import type { Column } from './mosqueTable';
import { zoneOffset } from './zones';

/** `anchor` is the sun's event that the time moves with. */
export type Span = { from: number; to: number; anchor: number };
export type Sun = Record<Column, Span>;
export type Day = {
  line: number;
  date: CalendarDay;
  sun: Sun;
  times: Partial<Record<Column, number>>;
};
export type RowProblem = {
  kind: 'twice' | 'hourOut' | 'beforeSunset' | 'order' | 'far' | 'jump';
  line: number;
  date: CalendarDay;
  column?: Column;
};

const DARKEST = {
  method: 'Own',
  ownAngles: { fajrAngle: 21, ishaAngle: 21 },
  asrSchool: 'standard',
  highLatRule: 'middle',
} as const;
const LATEST = { method: 'Tehran', asrSchool: 'hanafi', highLatRule: 'middle' } as const;
const JUMP_MINUTES = 5;

/** What any mosque might print for each time, whatever its method. */
export function sunOn(site: Site, date: CalendarDay): Sun {
  const [dark, late] = [dayTimes(site, date, DARKEST), dayTimes(site, date, LATEST)];
  const shift = zoneOffset(site.timezone, dark.dhuhr.exact) - toDayNumber(date) * DAY;
  const at = ({ exact }: DayTime): number => (exact + shift) / MINUTE;
  const [rise, noon, set] = [at(dark.sunrise), at(dark.dhuhr), at(dark.maghrib)];
  const dawn = { from: at(dark.fajr) - 35, to: rise - 35, anchor: rise };
  return {
    sehriEnd: dawn,
    fajr: dawn,
    sunrise: { from: rise - 15, to: rise + 6, anchor: rise },
    dhuhr: { from: noon - 3, to: noon + 30, anchor: noon },
    asr: { from: at(dark.asr) - 6, to: at(late.asr) + 15, anchor: at(dark.asr) },
    // Tables round, and are made for a whole town.
    maghrib: { from: set - 1, to: at(late.maghrib) + 10, anchor: set },
    isha: { from: set + 35, to: Math.max(at(dark.isha) + 30, set + 160), anchor: set },
  };
}

export const isWithin = (time: number, { from, to }: Span): boolean => time >= from && time <= to;

function faultIn({ sun, times }: Day): Pick<RowProblem, 'kind' | 'column'> | undefined {
  const given = COLUMNS.filter((column) => times[column] !== undefined);
  const fits = (column: Column, shift = 0): boolean =>
    isWithin((times[column] ?? 0) + shift, sun[column]);
  const solar = given.filter((column) => ['sunrise', 'dhuhr', 'maghrib'].includes(column));
  const isOutBy = (shift: number): boolean => solar.every((column) => fits(column, shift));
  if (solar.length > 0 && (isOutBy(60) || isOutBy(-60))) return { kind: 'hourOut' };
  if ((times.maghrib ?? Infinity) < sun.maghrib.from)
    return { kind: 'beforeSunset', column: 'maghrib' };
  const early = given.find(
    (column, at) => at > 0 && (times[column] ?? 0) < (times[given[at - 1] as Column] ?? 0),
  );
  if (early) return { kind: 'order', column: early };
  const far = given.find((column) => !fits(column));
  return far && { kind: 'far', column: far };
}

/** A time that lies outside two nearby days which agree. A lasting step is a change of rule. */
function jumpIn(days: Day[], at: number): Column | undefined {
  const start = Math.max(0, Math.min(at - 1, days.length - 3));
  const [day, three] = [days[at] as Day, days.slice(start, start + 3)];
  const others = three.filter(
    (other) => other !== day && Math.abs(daysBetween(other.date, day.date)) <= 2,
  );
  if (others.length < 2) return undefined;
  return COLUMNS.find((column) => {
    const [own = NaN, a = NaN, b = NaN] = [day, ...others].map(
      ({ times, sun }) => (times[column] ?? NaN) - sun[column].anchor,
    );
    // An imsak that strays early, beside a sound Fajr, costs no one a fast.
    if (column === 'sehriEnd' && day.times.fajr !== undefined && own < a) return false;
    return (
      Math.abs(a - b) <= JUMP_MINUTES &&
      Math.min(Math.abs(own - a), Math.abs(own - b)) > JUMP_MINUTES
    );
  });
}

export function checkDays(given: Day[]): RowProblem | undefined {
  const days = [...given].sort((a, b) => toDayNumber(a.date) - toDayNumber(b.date));
  for (const [at, day] of days.entries()) {
    const fault = day.date === days[at - 1]?.date ? { kind: 'twice' as const } : faultIn(day);
    if (fault) return { ...fault, line: day.line, date: day.date };
  }
  for (const [at, { line, date }] of days.entries()) {
    const column = jumpIn(days, at);
    if (column) return { kind: 'jump', line, date, column };
  }
  return undefined;
}
