import { RADIANS_PER_DEGREE } from '../basics/angles';
import { HOUR, MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import type { SolarDay } from './solarDay';
import { EVENING, MORNING, sunCrossing } from './sunCrossing';

/** At the very edge of polar day or night the times coincide, so stay this far inside it. */
const POLAR_MARGIN_DEGREES = 0.5;

/** A shorter night has no room for Maghrib, Isha, Fajr and sunrise on minutes of their own. */
const LONGEST_HALF_DAY = 12 * HOUR - 5 * MINUTE;

export type Daylight = {
  sunrise: Instant;
  asr: Instant;
  sunset: Instant;
  /** Which times were taken from a latitude nearer the equator. */
  borrowed: 'none' | 'asr' | 'all';
  /** The latitude of `sunrise` and `sunset`. */
  lat: number;
};

function declination(day: SolarDay): number {
  return Math.asin(day.sinDec) / RADIANS_PER_DEGREE;
}

function asrAt(day: SolarDay, lat: number, shadowLengths: number): Instant | undefined {
  const noonZenith = Math.abs(lat - declination(day));
  if (noonZenith >= 90) return undefined;
  const shadow = shadowLengths + Math.tan(noonZenith * RADIANS_PER_DEGREE);
  return sunCrossing(day, lat, Math.atan(1 / shadow) / RADIANS_PER_DEGREE, EVENING);
}

/** The nearest latitude where the noon sun casts a shadow and the midnight sun is down. */
function nearestOrdinaryLatitude(day: SolarDay, lat: number, horizon: number): number {
  const hemisphere = Math.sign(lat);
  const summerTilt = hemisphere * declination(day);
  const edge = Math.min(90 + summerTilt, 90 - summerTilt + horizon);
  return hemisphere * (Math.min(edge, Math.abs(lat)) - POLAR_MARGIN_DEGREES);
}

export function daylight(
  day: SolarDay,
  lat: number,
  horizon: number,
  shadowLengths: number,
): Daylight {
  const sunrise = sunCrossing(day, lat, horizon, MORNING);
  const sunset = sunCrossing(day, lat, horizon, EVENING);
  if (
    sunrise !== undefined &&
    sunset !== undefined &&
    Math.max(day.noon - sunrise, sunset - day.noon) < LONGEST_HALF_DAY
  ) {
    const ownAsr = asrAt(day, lat, shadowLengths);
    const asr = ownAsr ?? asrAt(day, nearestOrdinaryLatitude(day, lat, horizon), shadowLengths);
    if (asr !== undefined && asr < sunset) {
      return { sunrise, asr, sunset, lat, borrowed: ownAsr === undefined ? 'asr' : 'none' };
    }
  }
  return {
    ...daylight(day, nearestOrdinaryLatitude(day, lat, horizon), horizon, shadowLengths),
    borrowed: 'all',
  };
}
