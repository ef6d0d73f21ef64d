// How long twilight may last under a seasonal method.
import { DAY, MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import type { Daylight } from './daylight';
import type { Season } from './methods';
import type { SolarDay } from './solarDay';
import { MORNING } from './sunCrossing';
import type { Side } from './sunCrossing';

/** Days since 1970 of a winter solstice in each hemisphere. */
const WINTER = { north: -10.5, south: 171.5 };
const YEAR_DAYS = 365.2422;

/** The Moonsighting Committee's curve: its slope on these days after the winter solstice. */
const DAYS = [0, 91, 137, 183, 229, 275, 366];
const FAJR_SLOPES = [28.65, 19.44, 32.74, 48.1, 32.74, 19.44, 28.65];
const ISHA_SLOPES = [25.6, 2.05, -9.21, 6.14, -9.21, 2.05, 25.6];
const SEVENTH_FROM_LATITUDE = 55;

function diyanetShare(side: Side, lat: number): number {
  return side === MORNING ? 0.243 + 0.01 * Math.max(0, 48 - Math.abs(lat)) : 0.19;
}

function moonsightingMinutes(noon: Instant, lat: number, slopes: number[]): number {
  const years = (noon / DAY - (lat < 0 ? WINTER.south : WINTER.north)) / YEAR_DAYS;
  const day = (years - Math.floor(years)) * YEAR_DAYS;
  let to = 1;
  while ((DAYS[to] as number) < day) to++;
  const start = DAYS[to - 1] as number;
  const slope = slopes[to - 1] as number;
  const along = (day - start) / ((DAYS[to] as number) - start);
  return 75 + ((slope + along * ((slopes[to] as number) - slope)) * Math.abs(lat)) / 55;
}

/** In milliseconds, before sunrise or after sunset. `isFixed` means that the angle has no say. */
export function longestTwilight(
  season: Season,
  { sun, light, lat }: { sun: SolarDay; light: Daylight; lat: number },
  side: Side,
  angle: number,
): { length: number; isFixed: boolean } {
  const night = sun.length - (light.sunset - light.sunrise);
  if (season === 'capped') return { length: (night * angle) / 60, isFixed: false };
  if (season === 'diyanet') return { length: night * diyanetShare(side, lat), isFixed: false };
  const slopes = side === MORNING ? FAJR_SLOPES : ISHA_SLOPES;
  const length = moonsightingMinutes(sun.noon, lat, slopes) * MINUTE;
  const isFixed = Math.abs(lat) >= SEVENTH_FROM_LATITUDE;
  return { length: isFixed ? Math.min(length, night / 7) : length, isFixed };
}
