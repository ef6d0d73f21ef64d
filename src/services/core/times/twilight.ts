// When the sun is a given angle below the horizon, and what stands in when it never is.
import { DAY, MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { daylight } from './daylight';
import type { Daylight } from './daylight';
import type { HighLatRule, Method, Season } from './methods';
import { longestTwilight } from './seasonalTwilight';
import { solarDay } from './solarDay';
import type { SolarDay } from './solarDay';
import { MORNING, sunCrossing } from './sunCrossing';
import type { Side } from './sunCrossing';

export type SunDay = {
  meanNoon: Instant;
  lat: number;
  horizon: number;
  shadowLengths: number;
  sun: SolarDay;
  light: Daylight;
  /** Kept once worked out, since a short night asks for each several times. */
  before?: SunDay;
  after?: SunDay;
};

export type Twilight = { exact: Instant; estimated: boolean };

export function sunDay(
  meanNoon: Instant,
  lat: number,
  horizon: number,
  shadowLengths: number,
): SunDay {
  const sun = solarDay(meanNoon);
  const light = daylight(sun, lat, horizon, shadowLengths);
  return { meanNoon, lat, horizon, shadowLengths, sun, light };
}

/** The day before, or the day after. */
export function neighbourOf(day: SunDay, side: Side): SunDay {
  const known = side === MORNING ? day.before : day.after;
  if (known) return known;
  const other = sunDay(day.meanNoon + side * DAY, day.lat, day.horizon, day.shadowLengths);
  const [earlier, later] = side === MORNING ? [other, day] : [day, other];
  earlier.after = later;
  later.before = earlier;
  return other;
}

function nightShare(rule: HighLatRule, angle: number): number {
  return rule === 'angle' ? angle / 60 : rule === 'middle' ? 1 / 2 : 1 / 7;
}

/** `rule` says what share of the night stands in, or which season limits every day. */
export function twilight(
  day: SunDay,
  side: Side,
  angle: number,
  rule: HighLatRule | Season,
): Twilight {
  const { sun, light } = day;
  const edge = side === MORNING ? light.sunrise : light.sunset;
  const estimated = light.borrowed === 'all';
  const crossed = sunCrossing(sun, day.lat, -angle, side);
  const own = crossed !== undefined && side * (crossed - edge) > 0 ? crossed : undefined;

  if (rule === 'moonsighting' || rule === 'diyanet' || rule === 'capped') {
    const { length, isFixed } = longestTwilight(rule, day, side, angle);
    const isByAngle = !isFixed && own !== undefined && side * (own - edge) < length;
    return { exact: isByAngle ? own : edge + side * length, estimated };
  }

  const exact = own ?? (estimated ? sunCrossing(sun, light.lat, -angle, side) : undefined);
  if (exact !== undefined) return { exact, estimated };

  const neighbour = neighbourOf(day, side).light;
  const farEdge = side === MORNING ? neighbour.sunset : neighbour.sunrise;
  return { exact: edge + (farEdge - edge) * nightShare(rule, angle), estimated: true };
}

/** Fajr or Isha. A method's own rule for light nights comes before the user's. */
export function methodTwilight(
  day: SunDay,
  side: Side,
  angle: number,
  { season, lightNights, fajrAngle }: Method,
  rule: HighLatRule,
): Twilight {
  if (!lightNights || sunCrossing(day.sun, day.lat, -fajrAngle, side) !== undefined) {
    return twilight(day, side, angle, season ?? rule);
  }
  const { sunrise, sunset } = day.light;
  const exact =
    side === MORNING ? sunrise - lightNights.fajr * MINUTE : sunset + lightNights.isha * MINUTE;
  return { exact, estimated: day.light.borrowed === 'all' };
}
