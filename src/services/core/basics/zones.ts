// Zone rules are bundled, because a phone's own may be stale or missing. `npm run zones` writes them.
import { DAY, MINUTE, fromDayNumber, toDayNumber } from './calendarDay';
import type { CalendarDay, Instant } from './calendarDay';
import bundled from './zoneRules.json';

const iana: {
  version: string;
  /** Minutes in base 36, in turn: an offset from UTC, and how long it lasts. The first starts in 1970. */
  rules: string[];
  zones: Record<string, number>;
  aliases: Record<string, string>;
  /** Each country's own zones, without those that it only shares a clock with. */
  countries: Record<string, string>;
} = bundled;

export const ZONE_DATA_VERSION = iana.version;

type Period = { until: Instant; offset: number };

const periodsByZone = new Map<string, Period[]>();

function canonical(zone: string): string {
  return iana.aliases[zone] ?? zone;
}

function ruleOf(zone: string): string | undefined {
  return iana.rules[iana.zones[canonical(zone)] ?? -1];
}

function unpack(zone: string): Period[] {
  const numbers = ruleOf(zone)
    ?.split(' ')
    .map((digits) => parseInt(digits, 36) * MINUTE);
  if (!numbers) throw new RangeError(`Unknown time zone: ${zone}`);
  const periods: Period[] = [];
  for (let index = 0, until = 0; index < numbers.length; index += 2) {
    until += numbers[index + 1] ?? Infinity;
    periods.push({ until, offset: numbers[index] as number });
  }
  periodsByZone.set(zone, periods);
  return periods;
}

/** Milliseconds by which the zone's clock is ahead of UTC. */
export function zoneOffset(zone: string, at: Instant): number {
  const periods = periodsByZone.get(zone) ?? unpack(zone);
  let low = 0;
  let high = periods.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (at < (periods[middle] as Period).until) high = middle;
    else low = middle + 1;
  }
  return (periods[low] as Period).offset;
}

export function isKnownZone(zone: string): boolean {
  return ruleOf(zone) !== undefined;
}

/** True for two names of one zone, such as Asia/Calcutta and Asia/Kolkata. */
export function isSameZone(a: string, b: string): boolean {
  return canonical(a) === canonical(b);
}

/** The zones of these countries, given by ISO code, or of all. */
export function zonesOf(countries = Object.keys(iana.countries)): string[] {
  return countries.flatMap((country) => iana.countries[country]?.split(' ') ?? []);
}

let countryByZone: Map<string, string> | undefined;

export function countryOfZone(zone: string): string | undefined {
  // Reversed, so that the first country to list a zone keeps it.
  countryByZone ??= new Map(
    Object.keys(iana.countries)
      .reverse()
      .flatMap((country) => zonesOf([country]).map((name) => [name, country] as const)),
  );
  return countryByZone.get(zone) ?? countryByZone.get(canonical(zone));
}

export function dateIn(zone: string, at: Instant): CalendarDay {
  return fromDayNumber(Math.floor((at + zoneOffset(zone, at)) / DAY));
}

/** When the zone's clock first reads `sinceMidnight` on `date`; if it skips that time, just after. */
export function instantIn(zone: string, date: CalendarDay, sinceMidnight = 0): Instant {
  const wallClock = toDayNumber(date) * DAY + sinceMidnight;
  const byOffsetNear = (at: Instant): Instant => wallClock - zoneOffset(zone, at);
  const candidates = [byOffsetNear(wallClock - DAY), byOffsetNear(wallClock + DAY)] as const;
  return candidates.find((at) => byOffsetNear(at) === at) ?? candidates[0];
}

export function clocksDiffer(zone: string, otherZone: string, at: Instant): boolean {
  return isKnownZone(otherZone) && zoneOffset(zone, at) !== zoneOffset(otherZone, at);
}
