// What people follow in each country.
import { countryOfZone } from '../basics/zones';
import type { HijriCalendar } from '../calendar/hijri';
import type { MethodName } from './methods';
import type { Calculation, Site } from './types';

/** Countries that publish one timetable, by ISO code. */
const NATIONAL: Record<string, MethodName | undefined> = {
  AE: 'UAE',
  AF: 'Karachi',
  BD: 'Bangladesh',
  BH: 'Bahrain',
  BN: 'Singapore',
  DZ: 'Algeria',
  EG: 'Egypt',
  ID: 'Indonesia',
  IN: 'Karachi',
  IQ: 'Iraq',
  IR: 'Tehran',
  JO: 'Jordan',
  KW: 'Kuwait',
  MA: 'Morocco',
  MY: 'Malaysia',
  NP: 'Karachi',
  OM: 'Oman',
  PK: 'Karachi',
  PS: 'Jordan',
  QA: 'Qatar',
  SA: 'SaudiArabia',
  SG: 'Singapore',
  TN: 'Tunisia',
  TR: 'Turkey',
};

/** Only the commonest of several. Anywhere else it is MWL. */
const COMMON: Record<string, MethodName | undefined> = {
  BT: 'Karachi',
  CA: 'ISNA',
  LK: 'Karachi',
  MV: 'Karachi',
  US: 'ISNA',
};

const HANAFI = ['AF', 'BD', 'IN', 'NP', 'PK'];
const UMM_AL_QURA = 'AE AL BH EG ET KW KZ MK QA SA SD SY TJ TR UZ YE'.split(' ');
const LARGE_SHIA_COMMUNITY = ['BH', 'IQ', 'IR'];

/** From here on, summer nights are too light for a fixed angle. */
const SEASONAL_LATITUDE = 45;

function countryOf({ country, timezone }: Site): string {
  return country ?? countryOfZone(timezone) ?? '';
}

export function nationalMethod(site: Site): MethodName | undefined {
  return NATIONAL[countryOf(site)];
}

/** The calculation of a new user at this site. */
export function defaultsFor(site: Site): Calculation {
  const country = countryOf(site);
  return {
    method: NATIONAL[country] ?? COMMON[country] ?? 'MWL',
    asrSchool: HANAFI.includes(country) ? 'hanafi' : 'standard',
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
  if (nationalMethod(site)) return likely;
  const isSeasonal = Math.abs(site.lat) >= SEASONAL_LATITUDE;
  if (isSeasonal || likely[0] === 'ISNA') likely.push('Moonsighting');
  if (isSeasonal && site.timezone.startsWith('Europe/')) likely.push('DiyanetEurope');
  return likely;
}

/** These go with the person, wherever they are. */
export function isShiaMethod(method: MethodName): boolean {
  return method === 'Jafari' || method === 'Tehran';
}
