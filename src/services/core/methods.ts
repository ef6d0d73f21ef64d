export const METHOD_NAMES = ['MWL', 'ISNA', 'Egypt', 'UmmAlQura', 'Karachi'] as const;
export type MethodName = (typeof METHOD_NAMES)[number];

/** Angles are degrees below the horizon. */
export type Method = { fajrAngle: number } & ({ ishaAngle: number } | { ishaMinutes: number });

export const METHODS: Record<MethodName, Method> = {
  MWL: { fajrAngle: 18, ishaAngle: 17 },
  ISNA: { fajrAngle: 15, ishaAngle: 15 },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5 },
  UmmAlQura: { fajrAngle: 18.5, ishaMinutes: 90 },
  Karachi: { fajrAngle: 18, ishaAngle: 18 },
};

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const ASR_SHADOW_LENGTHS: Record<AsrSchool, number> = { standard: 1, hanafi: 2 };

export const HIGH_LAT_RULES = ['angle', 'middle', 'seventh'] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];

/** The share of the night that stands in for a twilight which never ends. */
export function nightShare(rule: HighLatRule, angle: number): number {
  return { angle: angle / 60, middle: 1 / 2, seventh: 1 / 7 }[rule];
}
