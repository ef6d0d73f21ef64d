export const ALERT_MODES = ['off', 'notify', 'azan'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const AZAN_SOUNDS = ['full', 'short', 'chime'] as const;
export type AzanSound = (typeof AZAN_SOUNDS)[number];

/** When alerts share a minute, the first of their sounds in this list is the one played. */
export const SOUNDS = ['sehri', ...AZAN_SOUNDS, 'silent'] as const;
export type Sound = (typeof SOUNDS)[number];
