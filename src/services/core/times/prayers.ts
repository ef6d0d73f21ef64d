export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** Sunrise is listed with the prayers, but has no offset, bell or countdown. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const MAX_OFFSET_MINUTES = 30;
export type Offsets = Partial<Record<Prayer, number>>;

export function byPrayer<T>(valueOf: (prayer: Prayer) => T): Record<Prayer, T> {
  const entries = PRAYERS.map((prayer) => [prayer, valueOf(prayer)]);
  return Object.fromEntries(entries) as Record<Prayer, T>;
}

export function shortensFast(prayer: Prayer, offsetMinutes: number): boolean {
  return (prayer === 'fajr' && offsetMinutes > 0) || (prayer === 'maghrib' && offsetMinutes < 0);
}
