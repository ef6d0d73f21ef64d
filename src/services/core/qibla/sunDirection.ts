// The sun gives a direction that no magnet or steel beam can bend.
import { RADIANS_PER_DEGREE, onCircle } from '../basics/angles';
import { DAY, MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import type { Point } from '../basics/geography';
import { solarDay } from '../times/solarDay';

/** Any higher, and one cannot tell on which side the sun stands. */
const HIGHEST = 70;
const STEP = 5 * MINUTE;

export type SunPosition = { azimuth: number; altitude: number };

/** Meeus, Astronomical Algorithms, 13.5 and 13.6. */
export function sunPosition({ lat, lon }: Point, at: Instant): SunPosition {
  const noonOfDayZero = DAY / 2 - (lon / 360) * DAY;
  const day = solarDay(Math.round((at - noonOfDayZero) / DAY) * DAY + noonOfDayZero);
  const days = (at - day.noon) / DAY;
  const dec = Math.asin(day.sinDec + days * (day.sinDecRate + days * day.sinDecCurve));
  const hourAngle = (2 * Math.PI * (at - day.noon)) / day.length;
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const south = Math.cos(hourAngle) * sinLat - Math.tan(dec) * cosLat;
  const up = sinLat * Math.sin(dec) + cosLat * Math.cos(dec) * Math.cos(hourAngle);
  return {
    azimuth: onCircle(Math.atan2(Math.sin(hourAngle), south) / RADIANS_PER_DEGREE + 180),
    altitude: Math.asin(Math.min(1, up)) / RADIANS_PER_DEGREE,
  };
}

export type SunCheck = { at: Instant; azimuth: number };

/** The first moment from `now` at which the sun can be faced. In a polar night there is none. */
export function sunCheck(point: Point, now: Instant): SunCheck | undefined {
  for (let at = now; at < now + DAY; at = (Math.floor(at / STEP) + 1) * STEP) {
    const { azimuth, altitude } = sunPosition(point, at);
    if (altitude >= 0 && altitude <= HIGHEST) return { at, azimuth };
  }
  return undefined;
}
