// The national rows were fitted to copies of each publisher's tables: see docs/methods.md.
import { distanceKm } from '../basics/geography';
import type { Point } from '../basics/geography';

/** Degrees below the horizon. Isha is an angle, or an interval after Maghrib. */
export type Angles = { fajrAngle: number; ishaAngle?: number; ishaMinutes?: number };

export type Minutes = readonly [
  fajr: number,
  sunrise: number,
  dhuhr: number,
  asr: number,
  maghrib: number,
  isha: number,
];

export type Season = 'moonsighting' | 'diyanet' | 'capped';

export type Method = Angles & {
  /** Without one, Maghrib is sunset. */
  maghribAngle?: number;
  /** The interval in Ramadan, by the Umm al-Qura calendar. */
  ramadanIshaMinutes?: number;
  /** Added after rounding. */
  minutes?: Minutes;
  /** Other minutes, for a part of the country. */
  regional?: { holds: (site: Point) => boolean; minutes: Minutes };
  /** Minutes before Fajr at which sehri ends. */
  imsak?: number;
  /** A lower horizon for towns at least this high. */
  highland?: { fromMetres: number; horizon: number };
  /** Limits twilight on every day, in place of the high-latitude rule. */
  season?: Season;
  /** Minutes before sunrise and after sunset, when the sun does not reach the Fajr angle. */
  lightNights?: { fajr: number; isha: number };
};

const SARAJEVO = { lat: 43.8563, lon: 18.4131 };

const TABLE = {
  MWL: { fajrAngle: 18, ishaAngle: 17 },
  ISNA: { fajrAngle: 15, ishaAngle: 15 },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5 },
  UmmAlQura: { fajrAngle: 18.5, ishaMinutes: 90 },
  Karachi: { fajrAngle: 18, ishaAngle: 18 },

  Moonsighting: {
    fajrAngle: 18,
    ishaAngle: 18,
    minutes: [0, 0, 5, 0, 3, 0],
    season: 'moonsighting',
  },
  DiyanetEurope: { fajrAngle: 18, ishaAngle: 16, minutes: [0, -7, 5, 4, 9, 0], season: 'diyanet' },
  Jafari: { fajrAngle: 16, maghribAngle: 4, ishaAngle: 14 },

  Algeria: { fajrAngle: 18, ishaAngle: 17, minutes: [0, 1, 0, 0, 4, 0] },
  Azerbaijan: {
    fajrAngle: 16,
    maghribAngle: 4,
    ishaAngle: 15,
    minutes: [-1, 0, -1, -1, -2, -1],
    imsak: 5,
  },
  Bahrain: { fajrAngle: 18, ishaAngle: 18, minutes: [-1, -1, 1, 0, 1, 0] },
  Bangladesh: { fajrAngle: 18, ishaAngle: 18, minutes: [2, 0, 3, 0, 4, 1], imsak: 8 },
  Bosnia: {
    fajrAngle: 18,
    ishaAngle: 16,
    minutes: [0, -6, 0, -1, 7, -1],
    regional: {
      holds: (site) => distanceKm(site, SARAJEVO) > 30,
      minutes: [-7, -6, 0, -1, 10, -1],
    },
  },
  Brunei: { fajrAngle: 20, ishaAngle: 18, minutes: [0, 0, 1, 0, 0, -1], imsak: 10 },
  Indonesia: {
    fajrAngle: 20,
    ishaAngle: 18,
    minutes: [2, -3, 3, 2, 3, 2],
    imsak: 10,
    highland: { fromMetres: 500, horizon: -2 },
  },
  Tehran: { fajrAngle: 17.7, maghribAngle: 4.5, ishaAngle: 14 },
  Iraq: { fajrAngle: 18, ishaAngle: 17, minutes: [-1, -1, 4, 3, 3, 0] },
  Jordan: { fajrAngle: 18, ishaAngle: 18, minutes: [0, -6, 0, 0, 6, 0] },
  Kazakhstan: {
    fajrAngle: 15,
    ishaAngle: 15,
    minutes: [0, -2, 2, 2, 3, -1],
    regional: { holds: ({ lat }) => lat >= 48, minutes: [0, -4, 4, 4, 5, -1] },
    season: 'capped',
  },
  Kosovo: { fajrAngle: 19, ishaAngle: 17, minutes: [-3, -7, 3, 4, 9, 9] },
  Kuwait: { fajrAngle: 18, ishaAngle: 17.5, minutes: [-1, 0, 0, 0, 1, 0] },
  Kyrgyzstan: { fajrAngle: 18, ishaAngle: 16, minutes: [0, 0, 0, 1, 7, 0] },
  Libya: { fajrAngle: 18.5, ishaAngle: 18, minutes: [0, 0, 3, -1, 4, 0] },
  Malaysia: { fajrAngle: 18, ishaAngle: 18, minutes: [2, 0, 2, 1, 3, 1], imsak: 11 },
  Maldives: { fajrAngle: 19, ishaAngle: 19, minutes: [0, -1, 4, 0, 2, 0] },
  Morocco: { fajrAngle: 19, ishaAngle: 17, minutes: [0, -3, 5, 0, 5, 0] },
  Oman: { fajrAngle: 18, ishaAngle: 18, minutes: [0, 0, 5, 5, 6, 0] },
  Qatar: { fajrAngle: 18, ishaMinutes: 90, minutes: [-1, 0, 0, 0, 3, 3] },
  Dagestan: { fajrAngle: 17.5, ishaAngle: 15, minutes: [-1, -2, 4, 1, 5, -1] },
  Moscow: { fajrAngle: 18, ishaAngle: 15, minutes: [0, -4, 5, -1, 5, 0], season: 'capped' },
  Tatarstan: {
    fajrAngle: 18,
    ishaAngle: 15,
    minutes: [-1, 0, 0, 0, 1, 0],
    lightNights: { fajr: 121, isha: 90 },
  },
  SaudiArabia: {
    fajrAngle: 18.5,
    ishaMinutes: 90,
    ramadanIshaMinutes: 120,
    minutes: [0, 0, 0, 0, 1, 1],
  },
  Singapore: { fajrAngle: 20, ishaAngle: 18, minutes: [1, 1, 1, 0, 2, 0], imsak: 10 },
  SriLanka: { fajrAngle: 20, ishaAngle: 18, minutes: [0, 1, 1, 1, 2, 0] },
  Tajikistan: { fajrAngle: 18, ishaMinutes: 90, minutes: [-1, -2, 0, -3, 10, 10] },
  Tunisia: { fajrAngle: 18, ishaAngle: 18, minutes: [-1, 0, 7, 0, 3, 0] },
  Turkey: { fajrAngle: 18, ishaAngle: 17, minutes: [0, -7, 5, 4, 8, 0] },
  UAE: { fajrAngle: 18.2, ishaAngle: 18.2, minutes: [0, -3, 2, 0, 4, 0], imsak: 10 },
  Uzbekistan: { fajrAngle: 15.5, ishaAngle: 15, minutes: [0, -5, 5, -1, 4, -2] },

  /** Where a user's own angles start from. */
  Own: { fajrAngle: 18, ishaAngle: 17 },
} satisfies Record<string, Method>;

export type MethodName = keyof typeof TABLE;
export const METHODS: Record<MethodName, Method> = TABLE;
export const METHOD_NAMES = Object.keys(TABLE) as MethodName[];

export const STANDARD_METHODS: MethodName[] = ['MWL', 'ISNA', 'Egypt', 'UmmAlQura', 'Karachi'];

export const OWN_ANGLES = { min: 9, max: 21 };
export const OWN_ISHA_MINUTES = { min: 30, max: 150 };
export const MAX_IMSAK_MINUTES = 30;

export type MethodChoice = {
  method: MethodName;
  /** Read only with the method `Own`. */
  ownAngles?: Angles;
  /** In place of the method's. */
  imsak?: number;
};

export function methodOf({ method, ownAngles }: MethodChoice): Method {
  return (method === 'Own' && ownAngles) || METHODS[method];
}

const NO_MINUTES: Minutes = [0, 0, 0, 0, 0, 0];

export function minutesAt(site: Point, { minutes = NO_MINUTES, regional }: Method): Minutes {
  return regional?.holds(site) ? regional.minutes : minutes;
}

export function imsakOf(choice: MethodChoice): number {
  return choice.imsak ?? methodOf(choice).imsak ?? 0;
}

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const ASR_SHADOW_LENGTHS: Record<AsrSchool, number> = { standard: 1, hanafi: 2 };

export const HIGH_LAT_RULES = ['angle', 'middle', 'seventh'] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];
