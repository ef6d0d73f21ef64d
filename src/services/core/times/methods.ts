// The national rows were fitted to copies of each publisher's tables: see docs/methods.md.

/** Degrees below the horizon. Isha is an angle, or an interval after Maghrib. */
export type Angles = { fajrAngle: number; ishaAngle?: number; ishaMinutes?: number };

export type Method = Angles & {
  /** Without one, Maghrib is sunset. */
  maghribAngle?: number;
  /** The interval in Ramadan, by the Umm al-Qura calendar. */
  ramadanIshaMinutes?: number;
  /** Added after rounding. */
  minutes?: readonly [
    fajr: number,
    sunrise: number,
    dhuhr: number,
    asr: number,
    maghrib: number,
    isha: number,
  ];
  /** Minutes before Fajr at which sehri ends. */
  imsak?: number;
  /** A lower horizon for towns at least this high. */
  highland?: { fromMetres: number; horizon: number };
  /** Limits twilight on every day, in place of the high-latitude rule. */
  season?: 'moonsighting' | 'diyanet';
};

const DIYANET_MINUTES = [0, -7, 5, 4, 8, 0] as const;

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
  DiyanetEurope: { fajrAngle: 18, ishaAngle: 16, minutes: DIYANET_MINUTES, season: 'diyanet' },
  Jafari: { fajrAngle: 16, maghribAngle: 4, ishaAngle: 14 },

  Algeria: { fajrAngle: 18, ishaAngle: 17, minutes: [0, 1, 0, 0, 4, 0] },
  Bahrain: { fajrAngle: 18, ishaAngle: 18, minutes: [-1, -1, 1, 0, 1, 0] },
  Bangladesh: { fajrAngle: 18, ishaAngle: 18, minutes: [2, 0, 3, 0, 4, 1], imsak: 6 },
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
  Kuwait: { fajrAngle: 18, ishaAngle: 17.5, minutes: [-1, 0, 0, 0, 1, 0] },
  Malaysia: { fajrAngle: 18, ishaAngle: 18, minutes: [2, 0, 2, 1, 3, 1], imsak: 10 },
  Morocco: { fajrAngle: 19, ishaAngle: 17, minutes: [0, -3, 5, 0, 5, 0] },
  Oman: { fajrAngle: 18, ishaAngle: 18, minutes: [0, 0, 5, 5, 6, 0] },
  Qatar: { fajrAngle: 18, ishaMinutes: 90, minutes: [-1, 0, 0, 0, 3, 3] },
  SaudiArabia: {
    fajrAngle: 18.5,
    ishaMinutes: 90,
    ramadanIshaMinutes: 120,
    minutes: [0, 0, 0, 0, 1, 1],
  },
  Singapore: { fajrAngle: 20, ishaAngle: 18, minutes: [1, 1, 1, 0, 2, 0], imsak: 10 },
  Tunisia: { fajrAngle: 18, ishaAngle: 18, minutes: [-1, 0, 7, 0, 3, 0] },
  Turkey: { fajrAngle: 18, ishaAngle: 17, minutes: DIYANET_MINUTES },
  UAE: { fajrAngle: 18.2, ishaAngle: 18.2, minutes: [0, -3, 2, 0, 4, 0], imsak: 10 },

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

export function imsakOf(choice: MethodChoice): number {
  return choice.imsak ?? methodOf(choice).imsak ?? 0;
}

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const ASR_SHADOW_LENGTHS: Record<AsrSchool, number> = { standard: 1, hanafi: 2 };

export const HIGH_LAT_RULES = ['angle', 'middle', 'seventh'] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];
