// What people follow in each country.
import { distanceKm } from '../basics/geography';
import { countryOfZone } from '../basics/zones';
import type { HijriCalendar } from '../calendar/hijri';
import type { MethodName } from './methods';
import type { Calculation, Site } from './types';

/** Countries that publish one timetable, by ISO code. */
const NATIONAL: Record<string, MethodName | undefined> = {
  AE: 'UAE',
  AF: 'Karachi',
  AL: 'Turkey',
  AZ: 'Azerbaijan',
  BA: 'Bosnia',
  BD: 'Bangladesh',
  BH: 'Bahrain',
  BN: 'Brunei',
  DZ: 'Algeria',
  EG: 'Egypt',
  EH: 'Morocco',
  ID: 'Indonesia',
  IN: 'Karachi',
  IQ: 'Iraq',
  IR: 'Tehran',
  JO: 'Jordan',
  KG: 'Kyrgyzstan',
  KW: 'Kuwait',
  KZ: 'Kazakhstan',
  LK: 'SriLanka',
  LY: 'Libya',
  MA: 'Morocco',
  MV: 'Maldives',
  MY: 'Malaysia',
  NP: 'Karachi',
  OM: 'Oman',
  PK: 'Karachi',
  PS: 'Jordan',
  QA: 'Qatar',
  SA: 'SaudiArabia',
  SG: 'Singapore',
  TJ: 'Tajikistan',
  TN: 'Tunisia',
  TR: 'Turkey',
  UZ: 'Uzbekistan',
  XK: 'Kosovo',
};

/** Russia has a timetable for each of these regions, and none for the whole. */
const RUSSIAN = [
  { method: 'Moscow', lat: 55.7558, lon: 37.6173, km: 250 },
  { method: 'Tatarstan', lat: 55.7963, lon: 49.1088, km: 250 },
  { method: 'Dagestan', lat: 42.9849, lon: 47.5047, km: 130 },
] as const;

/** No table of these countries has been seen: their defaults are second-hand. */
const UNCHECKED = ['AF', 'AL', 'EH', 'IN', 'IR', 'NP', 'PS'];

/** Only the commonest of several. Anywhere else it is MWL. */
const COMMON: Record<string, MethodName | undefined> = {
  BT: 'Karachi',
  CA: 'ISNA',
  US: 'ISNA',
};

const HANAFI = ['AF', 'AZ', 'BD', 'IN', 'KG', 'KZ', 'NP', 'PK', 'TJ', 'UZ'];
const UMM_AL_QURA = 'AE AL BH EG ET KW KZ MK QA SA SD SY TJ TR UZ YE'.split(' ');
const LARGE_SHIA_COMMUNITY = ['AZ', 'BH', 'IQ', 'KW', 'LB'];

/** From here on, summer nights are too light for a fixed angle. */
const SEASONAL_LATITUDE = 45;

function countryOf({ country, timezone }: Site): string {
  return country ?? countryOfZone(timezone) ?? '';
}

export function nationalMethod(site: Site): MethodName | undefined {
  const country = countryOf(site);
  if (country !== 'RU') return NATIONAL[country];
  return RUSSIAN.find((region) => distanceKm(region, site) <= region.km)?.method;
}

/** What the app can say of a site's default. */
export function standingOfDefault(site: Site): 'national' | 'unchecked' | 'noTimetable' {
  if (!nationalMethod(site)) return 'noTimetable';
  return UNCHECKED.includes(countryOf(site)) ? 'unchecked' : 'national';
}

/** Whether a method chosen at one site says what the user wants at the other. */
export function sharesTimetable(a: Site, b: Site): boolean {
  return (
    a.country !== undefined && a.country === b.country && nationalMethod(a) === nationalMethod(b)
  );
}

/** The calculation of a new user at this site. */
export function defaultsFor(site: Site): Calculation {
  const country = countryOf(site);
  const method = nationalMethod(site) ?? COMMON[country] ?? 'MWL';
  return {
    method,
    asrSchool: HANAFI.includes(country) || method === 'Tatarstan' ? 'hanafi' : 'standard',
    highLatRule: 'angle',
  };
}

export function calendarFor(site: Site): HijriCalendar {
  return UMM_AL_QURA.includes(countryOf(site)) ? 'ummAlQura' : 'tabular';
}

/** The default first, then what others at this site commonly follow. */
export function likelyMethods(site: Site): MethodName[] {
  const likely = [defaultsFor(site).method];
  if (LARGE_SHIA_COMMUNITY.includes(countryOf(site))) likely.push('Jafari');
  if (countryOf(site) === 'IR') likely.push('MWL', 'Jafari');
  if (nationalMethod(site)) return likely;
  if (countryOf(site) === 'RU') return [...likely, ...RUSSIAN.map(({ method }) => method)];
  const isSeasonal = Math.abs(site.lat) >= SEASONAL_LATITUDE;
  if (isSeasonal || likely[0] === 'ISNA') likely.push('Moonsighting');
  if (isSeasonal && site.timezone.startsWith('Europe/')) likely.push('DiyanetEurope');
  return likely;
}

/** These go with the person, wherever they are. */
export function isShiaMethod(method: MethodName): boolean {
  return method === 'Jafari' || method === 'Tehran';
}
