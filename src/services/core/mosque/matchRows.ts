// Finds the method, or the angles, and the minutes that give a few rows of a mosque's sheet.
import { MINUTE, addDays } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { dayTimes } from '../times/dayTimes';
import {
  ASR_SCHOOLS,
  MAX_IMSAK_MINUTES,
  METHODS,
  OWN_ANGLES,
  STANDARD_METHODS,
  methodOf,
} from '../times/methods';
import type { MethodName } from '../times/methods';
import { MAX_OFFSET_MINUTES, PRAYERS } from '../times/prayers';
import type { Prayer } from '../times/prayers';
import { COLUMNS, instantNear, minutesOf } from '../times/tableDay';
import type { Column, TableDays } from '../times/tableDay';
import type { Calculation, Site } from '../times/types';

export type Match = {
  calculation: Calculation;
  /** The most minutes by which it misses a row. */
  within: number;
  /** From this day, others that give the same rows end sehri over MOST_MISS away from it. */
  partsOn?: CalendarDay;
};
type Fit = { prayer: Prayer; offset: number; miss: number };

export const MOST_MISS = 3;
const COST_OF_OFFSET_MINUTE = 0.15;
/** A method with a name is likelier than an angle that fits as well. */
const COST_OF_OWN_ANGLES = 0.75;
const NAMED: MethodName[] = [...STANDARD_METHODS, 'Moonsighting', 'DiyanetEurope', 'Jafari'];
const ANGLES = Array.from(
  { length: 2 * (OWN_ANGLES.max - OWN_ANGLES.min) + 1 },
  (_, step) => OWN_ANGLES.min + step / 2,
);

/** The margin at dawn that a mosque may add to a method with a name, or round an angle by. */
const LIKELY_MARGIN = { named: 5, own: 1 };
const STEP_DAYS = 5;

/** Offsets err towards a longer fast. Fajr gives up one minute of that, if it would not fit. */
function fitsOf(site: Site, days: TableDays, calculation: Calculation): Fit[] {
  const rows = Object.entries(days).map(([date, row]) => ({
    date,
    row: { fajr: row.sehriEnd, ...row },
    times: dayTimes(site, date, calculation),
  }));
  return PRAYERS.flatMap((prayer) => {
    const gaps = rows.flatMap(({ date, row, times }) => {
      const [clock, { at }] = [row[prayer], times[prayer]];
      return clock ? [(instantNear(site.timezone, date, clock, at) - at) / MINUTE] : [];
    });
    if (gaps.length === 0) return [];
    const [least, most] = [Math.min(...gaps), Math.max(...gaps)];
    const wanted = prayer === 'fajr' ? least + Number(most - least > MOST_MISS) : most;
    const offset = Math.max(-MAX_OFFSET_MINUTES, Math.min(MAX_OFFSET_MINUTES, wanted));
    return [{ prayer, offset, miss: Math.max(...gaps.map((gap) => Math.abs(gap - offset))) }];
  });
}

/** Of several that explain the rows, the one that ends sehri least after any other through the year. */
function longestFast(
  rivals: Calculation[],
  site: Site,
  today: CalendarDay,
): Pick<Match, 'calculation' | 'partsOn'> {
  const dates = Array.from({ length: 365 / STEP_DAYS }, (_, at) =>
    addDays(today, (at + 1) * STEP_DAYS),
  );
  const dawns = dates.map((date) =>
    rivals.map((each) => dayTimes(site, date, each).fajr.at / MINUTE),
  );
  const lateness = rivals.map((_, at) =>
    Math.max(...dawns.map((day) => (day[at] as number) - Math.min(...day))),
  );
  // The likeliest comes first, and keeps its place if it is as safe as makes no odds.
  const least = Math.min(...lateness);
  const chosen = lateness.findIndex((minutes) => minutes <= Math.max(MOST_MISS, least));
  const parted = dates.find((_, at) =>
    dawns[at]?.some((dawn, _rival, day) => Math.abs(dawn - (day[chosen] as number)) > MOST_MISS),
  );
  return {
    calculation: rivals[chosen] as Calculation,
    partsOn: parted && addDays(parted, 1 - STEP_DAYS),
  };
}

/** `misfit`: a time that nothing gives. */
export function matchRows(
  days: TableDays,
  site: Site,
  current: Calculation,
  today: CalendarDay = Object.keys(days).sort().at(-1) as CalendarDay,
): Match | { misfit: Prayer } {
  const cost = (calculation: Calculation): number =>
    fitsOf(site, days, calculation).reduce(
      (sum, { offset, miss }) => sum + miss + COST_OF_OFFSET_MINUTE * Math.abs(offset),
      calculation.method === 'Own' ? COST_OF_OWN_ANGLES : 0,
    );
  const cheapest = (first: Calculation, others: Partial<Calculation>[]): Calculation =>
    others
      .map((changes) => ({ ...first, ...changes }))
      .reduce((best, next) => (cost(next) < cost(best) ? next : best), first);

  const plain = { ...current, offsets: undefined, table: undefined };
  const start = cheapest(
    plain,
    ASR_SCHOOLS.map((asrSchool) => ({ asrSchool })),
  );
  // What the rows say nothing of stays as the user has it.
  const { ishaAngle, ishaMinutes } = methodOf(current);
  const withFajr = (angle: number): Partial<Calculation> => ({
    ownAngles: { fajrAngle: angle, ishaAngle, ishaMinutes },
  });
  const byFajr = cheapest(
    { ...start, method: 'Own', ...withFajr(METHODS.Own.fajrAngle) },
    ANGLES.map(withFajr),
  );
  const { fajrAngle } = methodOf(byFajr);
  const own = cheapest(byFajr, [
    ...ANGLES.map((angle) => ({ ownAngles: { fajrAngle, ishaAngle: angle } })),
    ...[60, 75, 90, 120].map((minutes) => ({ ownAngles: { fajrAngle, ishaMinutes: minutes } })),
  ]);
  const all = [start, ...NAMED.map((method) => ({ ...start, method })), own]
    .map((each) => ({ each, cost: cost(each), fits: fitsOf(site, days, each) }))
    .sort((a, b) => a.cost - b.cost);
  const [best] = all as [(typeof all)[number]];

  const imsak = Math.max(
    0,
    ...Object.values(days).map(({ sehriEnd, fajr }) =>
      sehriEnd && fajr ? minutesOf(fajr) - minutesOf(sehriEnd) : 0,
    ),
  );
  const misfit =
    imsak > MAX_IMSAK_MINUTES ? 'fajr' : best.fits.find(({ miss }) => miss > MOST_MISS)?.prayer;
  if (misfit) return { misfit };

  const explains = ({ each, fits }: typeof best): boolean =>
    fits.every(({ prayer, offset, miss }, at) => {
      const other = best.fits[at] as Fit;
      const margin = LIKELY_MARGIN[prayer === 'fajr' && each.method === 'Own' ? 'own' : 'named'];
      return (
        miss <= Math.min(MOST_MISS, other.miss + 1) &&
        Math.abs(offset) <= Math.abs(other.offset) + margin
      );
    });
  const rivals = all.filter(explains).map(({ each, fits }): Calculation => {
    const offsets = Object.fromEntries(fits.map(({ prayer, offset }) => [prayer, offset]));
    return { ...each, imsak, offsets: { ...current.offsets, ...offsets } };
  });
  const chosen = longestFast(rivals, site, today);
  const { fits } = all.filter(explains)[rivals.indexOf(chosen.calculation)] as typeof best;
  return { ...chosen, within: Math.max(0, ...fits.map(({ miss }) => miss)) };
}

/** The times that differ on any of these days. */
export function changedColumns(
  site: Site,
  dates: CalendarDay[],
  before: Calculation,
  after: Calculation,
): Column[] {
  const pairs = dates.map(
    (date) => [dayTimes(site, date, before), dayTimes(site, date, after)] as const,
  );
  return COLUMNS.filter((column) => pairs.some(([a, b]) => a[column].at !== b[column].at));
}
