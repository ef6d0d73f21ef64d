import { DAY, HOUR, MINUTE, toDayNumber } from './calendarDay';
import type { CalendarDay, Instant } from './calendarDay';
import { EVENING, MORNING, crossing } from './crossing';
import { daylight } from './daylight';
import type { Daylight } from './daylight';
import { ASR_SHADOW_LENGTHS, METHODS, nightShare } from './methods';
import type { AsrSchool, HighLatRule, MethodName } from './methods';
import type { Offsets, TimeName } from './prayers';
import { solarDay } from './solarDay';
import type { SolarDay } from './solarDay';
import { zoneOffset } from './zones';

export type Site = { lat: number; lon: number; timezone: string };

export type Calculation = {
  method: MethodName;
  asrSchool: AsrSchool;
  highLatRule: HighLatRule;
  offsets?: Offsets;
};

export type DayTime = {
  /** Unrounded, and without the offset. */
  exact: Instant;
  /** The minute that screens, countdowns and alarms use. */
  at: Instant;
  estimated: boolean;
};

export type DayTimes = Record<TimeName, DayTime> & {
  /** Fajr, or imsak where there is one. */
  sehriEnd: DayTime;
};

type Day = { meanNoon: Instant; lat: number; sun: SolarDay; light: Daylight };
type Twilight = { exact: Instant; estimated: boolean };

/** An Isha sooner than this after noon is hours from the next Fajr. */
const LATE_ISHA = 9 * HOUR;

function dayAround(meanNoon: Instant, lat: number, { asrSchool }: Calculation): Day {
  const sun = solarDay(meanNoon);
  return { meanNoon, lat, sun, light: daylight(sun, lat, ASR_SHADOW_LENGTHS[asrSchool]) };
}

/** Near the date line, the noon of a place's date belongs to another UTC date. */
function meanNoonOn(date: CalendarDay, { lon, timezone }: Site): Instant {
  const sinceUtcMidnight = 12 * HOUR - lon * 4 * MINUTE;
  const noon = toDayNumber(date) * DAY + sinceUtcMidnight;
  return noon - Math.floor((sinceUtcMidnight + zoneOffset(timezone, noon)) / DAY) * DAY;
}

/** Fajr or Isha: the sun at `angle` below the horizon, else a share of the night on that side. */
function twilight(day: Day, side: -1 | 1, angle: number, calculation: Calculation): Twilight {
  const { sun, light } = day;
  const edge = side === MORNING ? light.sunrise : light.sunset;
  const estimated = light.borrowed === 'all';

  const own = crossing(sun, day.lat, -angle, side);
  if (own !== undefined && side * (own - edge) > 0) return { exact: own, estimated };

  const borrowed = estimated ? crossing(sun, light.lat, -angle, side) : undefined;
  if (borrowed !== undefined) return { exact: borrowed, estimated };

  const neighbour = dayAround(day.meanNoon + side * DAY, day.lat, calculation).light;
  const farEdge = side === MORNING ? neighbour.sunset : neighbour.sunrise;
  const share = nightShare(calculation.highLatRule, angle);
  return { exact: edge + (farEdge - edge) * share, estimated: true };
}

function minuteBefore(exact: Instant, later = Infinity): Instant {
  return Math.min(Math.floor(exact / MINUTE) * MINUTE, later - MINUTE);
}

function minuteAfter(exact: Instant, earlier: Instant): Instant {
  return Math.max(Math.ceil(exact / MINUTE) * MINUTE, earlier + MINUTE);
}

function fajrOf(day: Day, calculation: Calculation): DayTime {
  const angle = METHODS[calculation.method].fajrAngle;
  const { exact, estimated } = twilight(day, MORNING, angle, calculation);
  return { exact, at: minuteBefore(exact, minuteBefore(day.light.sunrise)), estimated };
}

function ishaOf(day: Day, maghrib: DayTime, calculation: Calculation): DayTime {
  const method = METHODS[calculation.method];
  const { exact, estimated } =
    'ishaAngle' in method
      ? twilight(day, EVENING, method.ishaAngle, calculation)
      : { exact: maghrib.exact + method.ishaMinutes * MINUTE, estimated: maghrib.estimated };
  const at = minuteAfter(exact, maghrib.at);
  if (!estimated && exact < day.sun.noon + LATE_ISHA) return { exact, at, estimated };

  const nextFajr = fajrOf(dayAround(day.meanNoon + DAY, day.lat, calculation), calculation);
  return {
    exact: Math.min(exact, nextFajr.exact),
    at: Math.min(at, nextFajr.at),
    estimated: estimated || exact > nextFajr.exact,
  };
}

/** The six times of a place's calendar day. Rounding never shortens the fast. */
export function dayTimes(site: Site, date: CalendarDay, calculation: Calculation): DayTimes {
  const day = dayAround(meanNoonOn(date, site), site.lat, calculation);
  const { sun, light } = day;
  const polar = light.borrowed === 'all';

  const fajr = fajrOf(day, calculation);
  const sunrise = { exact: light.sunrise, at: minuteBefore(light.sunrise), estimated: polar };
  const dhuhr = { exact: sun.noon, at: minuteAfter(sun.noon, sunrise.at), estimated: false };
  const asr = {
    exact: light.asr,
    at: minuteAfter(light.asr, dhuhr.at),
    estimated: light.borrowed !== 'none',
  };
  const maghrib = { exact: light.sunset, at: minuteAfter(light.sunset, asr.at), estimated: polar };
  const isha = ishaOf(day, maghrib, calculation);

  const { offsets = {} } = calculation;
  fajr.at += (offsets.fajr ?? 0) * MINUTE;
  dhuhr.at += (offsets.dhuhr ?? 0) * MINUTE;
  asr.at += (offsets.asr ?? 0) * MINUTE;
  maghrib.at += (offsets.maghrib ?? 0) * MINUTE;
  isha.at += (offsets.isha ?? 0) * MINUTE;
  return { fajr, sunrise, dhuhr, asr, maghrib, isha, sehriEnd: fajr };
}

export type EstimateReason = 'polar' | 'noShadow' | 'twilight';

export function estimateReason(times: DayTimes): EstimateReason | undefined {
  if (times.sunrise.estimated) return 'polar';
  if (times.asr.estimated) return 'noShadow';
  return times.fajr.estimated || times.isha.estimated ? 'twilight' : undefined;
}
