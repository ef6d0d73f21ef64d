// Finds the method, or the angles, and the minutes that give a few rows of a mosque's sheet.
import { MINUTE } from '../basics/calendarDay';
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
import { instantNear, minutesOf } from '../times/tableDay';
import type { TableDays } from '../times/tableDay';
import type { Calculation, Site } from '../times/types';

/** `within`: the most minutes by which it misses a row. `misfit`: a time that nothing gives. */
export type Match = { calculation: Calculation; within: number } | { misfit: Prayer };
type Fit = { prayer: Prayer; offset: number; miss: number };

const MOST_MISS = 3;
const COST_OF_OFFSET_MINUTE = 0.15;
/** A method with a name is likelier than an angle that fits as well. */
const COST_OF_OWN_ANGLES = 0.75;
const NAMED: MethodName[] = [...STANDARD_METHODS, 'Moonsighting', 'DiyanetEurope', 'Jafari'];
const ANGLES = Array.from(
  { length: 2 * (OWN_ANGLES.max - OWN_ANGLES.min) + 1 },
  (_, step) => OWN_ANGLES.min + step / 2,
);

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

export function matchRows(days: TableDays, site: Site, current: Calculation): Match {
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
  const best = cheapest(start, [...NAMED.map((method) => ({ method })), own]);

  const fits = fitsOf(site, days, best);
  const imsak = Math.max(
    0,
    ...Object.values(days).map(({ sehriEnd, fajr }) =>
      sehriEnd && fajr ? minutesOf(fajr) - minutesOf(sehriEnd) : 0,
    ),
  );
  const misfit =
    imsak > MAX_IMSAK_MINUTES ? 'fajr' : fits.find(({ miss }) => miss > MOST_MISS)?.prayer;
  if (misfit) return { misfit };
  const offsets = Object.fromEntries(fits.map(({ prayer, offset }) => [prayer, offset]));
  return {
    calculation: { ...best, imsak, offsets: { ...current.offsets, ...offsets } },
    within: Math.max(0, ...fits.map(({ miss }) => miss)),
  };
}
