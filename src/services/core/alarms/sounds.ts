export const ALERT_MODES = ['off', 'notify', 'vibrate', 'azan'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const AZAN_SOUNDS = ['full', 'short', 'chime'] as const;
export type AzanSound = (typeof AZAN_SOUNDS)[number];

/** When alerts share a minute, the first of their sounds in this list is the one played. */
export const SOUNDS = ['sehri', 'fajr', ...AZAN_SOUNDS, 'vibrate', 'silent'] as const;
export type Sound = (typeof SOUNDS)[number];

export type AudibleSound = Exclude<Sound, 'vibrate' | 'silent'>;

export function isAudible(sound: Sound): sound is AudibleSound {
  return sound !== 'vibrate' && sound !== 'silent';
}

export function isWholeAzan(sound: Sound): boolean {
  return sound === 'full' || sound === 'fajr';
}
