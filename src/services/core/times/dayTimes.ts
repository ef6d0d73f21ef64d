import { DAY, HOUR, MINUTE, toDayNumber } from '../basics/calendarDay';
import type { CalendarDay, Instant } from '../basics/calendarDay';
import { zoneOffset } from '../basics/zones';
import { isUmmAlQuraRamadan } from '../calendar/hijri';
import { ASR_SHADOW_LENGTHS, imsakOf, methodOf, minutesAt } from './methods';
import type { HighLatRule, Method, Minutes } from './methods';
import { offsetsOn } from './offsetsOn';
import { EVENING, MORNING } from './sunCrossing';
import { methodTwilight, neighbourOf, sunDay, twilight } from './twilight';
import type { SunDay, Twilight } from './twilight';
import type { Calculation, DayTimes, Site } from './types';
import { withTableDay } from './withTableDay';

type Morning = Pick<DayTimes, 'sehriEnd' | 'fajr' | 'sunrise'>;

const HORIZON = -0.833;

/** A time nearer noon than this is too far from midnight to meet the next day's or the last. */
const NEAR_MIDNIGHT = 11 * HOUR;

/** Where each stands in a method's `minutes`. */
const [FAJR, SUNRISE, DHUHR, ASR, MAGHRIB, ISHA] = [0, 1, 2, 3, 4, 5] as const;
const { ceil, floor, max, min } = Math;

/** Near the date line, the noon of a place's date belongs to another UTC date. */
function meanNoonOn(dayNumber: number, { lon, timezone }: Site): Instant {
  const sinceUtcMidnight = 12 * HOUR - lon * 4 * MINUTE;
  const noon = dayNumber * DAY + sinceUtcMidnight;
  return noon - floor((sinceUtcMidnight + zoneOffset(timezone, noon)) / DAY) * DAY;
}

function horizonAt({ elevation = 0 }: Site, { highland }: Method): number {
  return highland && elevation >= highland.fromMetres ? highland.horizon : HORIZON;
}

// Below, times are whole minutes since 1970. A margin or an offset stops short of the next time.

function morningOf(
  day: SunDay,
  method: Method,
  minutes: Minutes,
  calculation: Calculation,
): Morning {
  const { sun, light } = day;
  const { exact, estimated } = methodTwilight(
    day,
    MORNING,
    method.fajrAngle,
    method,
    calculation.highLatRule,
  );

  const plainSunrise = floor(light.sunrise / MINUTE);
  const plainFajr = min(floor(exact / MINUTE), plainSunrise - 1);
  const sunrise = max(
    plainFajr + 1,
    min(plainSunrise + minutes[SUNRISE], floor(sun.noon / MINUTE) - 1),
  );
  let fajr = min(plainFajr + minutes[FAJR] + (calculation.offsets?.fajr ?? 0), sunrise - 1);
  let sehriEnd = fajr - imsakOf(calculation);

  if (sehriEnd < plainFajr && sehriEnd * MINUTE < sun.noon - NEAR_MIDNIGHT) {
    const earliest = min(plainFajr, ceil(neighbourOf(day, MORNING).light.sunset / MINUTE) + 2);
    fajr = max(fajr, earliest);
    sehriEnd = max(sehriEnd, earliest);
  }
  return {
    sehriEnd: { exact, at: sehriEnd * MINUTE, estimated },
    fajr: { exact, at: fajr * MINUTE, estimated },
    sunrise: { exact: light.sunrise, at: sunrise * MINUTE, estimated: light.borrowed === 'all' },
  };
}

function ishaAfter(
  maghrib: Twilight,
  day: SunDay,
  method: Method,
  rule: HighLatRule,
  dayNumber: number,
): Twilight {
  const { ishaAngle, ishaMinutes = 0, ramadanIshaMinutes } = method;
  if (ishaAngle !== undefined) return methodTwilight(day, EVENING, ishaAngle, method, rule);
  const minutes =
    ramadanIshaMinutes && isUmmAlQuraRamadan(dayNumber) ? ramadanIshaMinutes : ishaMinutes;
  return { exact: maghrib.exact + minutes * MINUTE, estimated: maghrib.estimated };
}

/** The times of a place's calendar day, always in order. Rounding never shortens the fast. */
export function dayTimes(site: Site, date: CalendarDay, chosen: Calculation): DayTimes {
  const row = chosen.table?.days[date];
  const calculation = row ? { ...chosen, offsets: offsetsOn(date, chosen) } : chosen;
  const { asrSchool, highLatRule, offsets } = calculation;
  const method = methodOf(calculation);
  const minutes = minutesAt(site, method);
  const dayNumber = toDayNumber(date);
  const day = sunDay(
    meanNoonOn(dayNumber, site),
    site.lat,
    horizonAt(site, method),
    ASR_SHADOW_LENGTHS[asrSchool],
  );
  const { sun, light } = day;

  const { sehriEnd, fajr, sunrise } = morningOf(day, method, minutes, calculation);
  const dusk = method.maghribAngle
    ? twilight(day, EVENING, method.maghribAngle, 'angle')
    : { exact: light.sunset, estimated: sunrise.estimated };
  const night = ishaAfter(dusk, day, method, highLatRule, dayNumber);

  const plainDhuhr = ceil(sun.noon / MINUTE);
  const plainAsr = max(ceil(light.asr / MINUTE), plainDhuhr + 1);
  const plainMaghrib = max(ceil(dusk.exact / MINUTE), plainAsr + 1);
  let maghrib = max(plainMaghrib + minutes[MAGHRIB] + (offsets?.maghrib ?? 0), plainAsr + 1);
  let isha = max(ceil(night.exact / MINUTE) + minutes[ISHA] + (offsets?.isha ?? 0), maghrib + 1);

  // The next morning can itself be an hour and a half early, by an offset and imsak.
  if ((isha + 90) * MINUTE > sun.noon + NEAR_MIDNIGHT) {
    const next = morningOf(neighbourOf(day, EVENING), method, minutes, calculation);
    maghrib = min(maghrib, next.sehriEnd.at / MINUTE - 1);
    isha = min(isha, next.fajr.at / MINUTE);
    night.estimated ||= night.exact > next.fajr.exact;
    night.exact = min(night.exact, next.fajr.exact);
  }
  const asr = max(plainDhuhr + 1, min(plainAsr + minutes[ASR] + (offsets?.asr ?? 0), maghrib - 1));
  const dhuhr = max(
    sunrise.at / MINUTE + 1,
    min(plainDhuhr + minutes[DHUHR] + (offsets?.dhuhr ?? 0), asr - 1),
  );

  const times = {
    sehriEnd,
    fajr,
    sunrise,
    dhuhr: { exact: sun.noon, at: dhuhr * MINUTE, estimated: false },
    asr: { exact: light.asr, at: asr * MINUTE, estimated: light.borrowed !== 'none' },
    maghrib: { exact: dusk.exact, at: maghrib * MINUTE, estimated: dusk.estimated },
    isha: { exact: night.exact, at: isha * MINUTE, estimated: night.estimated },
  };
  return row ? withTableDay(times, row, site.timezone, date, calculation) : times;
}

export function hasImsak({ sehriEnd, fajr }: DayTimes): boolean {
  return sehriEnd.at !== fajr.at;
}

export type EstimateReason = 'polar' | 'noShadow' | 'twilight';

export function estimateReason(times: DayTimes): EstimateReason | undefined {
  if (times.sunrise.estimated) return 'polar';
  if (times.asr.estimated) return 'noShadow';
  return times.fajr.estimated || times.isha.estimated ? 'twilight' : undefined;
}
