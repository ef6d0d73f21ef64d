// Holds a table against the sun. Times are minutes since the midnight of their row's date.
import { DAY, MINUTE, daysBetween, toDayNumber } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { zoneOffset } from '../basics/zones';
import { dayTimes } from '../times/dayTimes';
import { COLUMNS } from '../times/tableDay';
import type { Column } from '../times/tableDay';
import type { DayTime, Site } from '../times/types';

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
  column: Column;
  /** The time as it was read. */
  minutes: number;
  sunset: number;
};

const DARKEST = {
  method: 'Own',
  ownAngles: { fajrAngle: 21, ishaAngle: 21 },
  asrSchool: 'standard',
  highLatRule: 'middle',
} as const;
const LATEST = { method: 'Tehran', asrSchool: 'hanafi', highLatRule: 'middle' } as const;
const JUMP_MINUTES = 5;

/** The times that no method moves by much. */
export const SOLAR: Column[] = ['sunrise', 'dhuhr', 'maghrib'];

/** An answer under this key lets a jump through. */
export const jumpKey = (date: CalendarDay, column: Column): string => `jump-${date}-${column}`;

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
  const solar = given.filter((column) => SOLAR.includes(column));
  const isOutBy = (shift: number): boolean => solar.every((column) => fits(column, shift));
  if (solar[0] && (isOutBy(60) || isOutBy(-60))) return { kind: 'hourOut', column: solar[0] };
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
function jumpsIn(days: Day[], at: number): Column[] {
  const start = Math.max(0, Math.min(at - 1, days.length - 3));
  const [day, three] = [days[at] as Day, days.slice(start, start + 3)];
  const others = three.filter(
    (other) => other !== day && Math.abs(daysBetween(other.date, day.date)) <= 2,
  );
  if (others.length < 2) return [];
  return COLUMNS.filter((column) => {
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

export function checkDays(
  given: Day[],
  isAsPrinted: (date: CalendarDay, column: Column) => boolean,
): RowProblem | undefined {
  const days = [...given].sort((a, b) => toDayNumber(a.date) - toDayNumber(b.date));
  const problem = (
    { line, date, times, sun }: Day,
    kind: RowProblem['kind'],
    column: Column,
  ): RowProblem => ({
    kind,
    line,
    date,
    column,
    minutes: times[column] ?? 0,
    sunset: Math.ceil(sun.maghrib.anchor),
  });
  for (const [at, day] of days.entries()) {
    if (day.date === days[at - 1]?.date) return problem(day, 'twice', 'fajr');
    const fault = faultIn(day);
    if (fault) return problem(day, fault.kind, fault.column);
  }
  for (const [at, day] of days.entries()) {
    const column = jumpsIn(days, at).find((each) => !isAsPrinted(day.date, each));
    if (column) return problem(day, 'jump', column);
  }
  return undefined;
}
