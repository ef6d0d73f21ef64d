import { RADIANS_PER_DEGREE } from '../basics/angles';
import { DAY, SECOND } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { exactSinDec } from './solarDay';
import type { SolarDay } from './solarDay';

export const MORNING = -1;
export const EVENING = 1;

export type Side = typeof MORNING | typeof EVENING;

const TURN = 2 * Math.PI;
const SETTLED = SECOND / DAY;
const MAX_ROUNDS = 20;

/** Within 15 minutes of midnight the sun runs almost level, and an arcsecond is worth seconds. */
const GRAZING = 0.002;

/**
 * When the sun's centre passes `altitude` degrees, or undefined if it does not.
 * Solves sin h = sin φ sin δ + cos φ cos δ cos H (Meeus, Astronomical Algorithms, 13.6) for the
 * hour angle H, each round with the declination δ of the last round's answer.
 */
export function sunCrossing(
  day: SolarDay,
  lat: number,
  altitude: number,
  side: Side,
): Instant | undefined {
  const { sinDec, sinDecRate, sinDecCurve } = day;
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const sinAltitude = Math.sin(altitude * RADIANS_PER_DEGREE);

  let turns = side / 4;
  let isGrazing = false;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const sin: number = isGrazing
      ? exactSinDec(day.noon + turns * day.length)
      : sinDec + turns * (sinDecRate + turns * sinDecCurve);
    const cosHour = (sinAltitude - sinLat * sin) / (cosLat * Math.sqrt(1 - sin * sin));
    const next = side * (cosHour >= 1 ? 0 : cosHour <= -1 ? 0.5 : Math.acos(cosHour) / TURN);
    const step = next - turns;
    turns = next;
    if (!isGrazing && cosHour < GRAZING - 1 && cosHour > -GRAZING - 1) {
      isGrazing = true;
    } else if (step < SETTLED && step > -SETTLED) {
      return cosHour > -1 && cosHour < 1 ? day.noon + turns * day.length : undefined;
    }
  }
  // No answer settles when the sun only grazes the altitude.
  return undefined;
}
