import type { Sound } from '../../core/alarms/sounds';

export type AudibleSound = Exclude<Sound, 'silent'>;

/** Starts a sound and returns how to stop it. `onEnd` is told whether it could be played. */
export type PlaySound = (sound: AudibleSound, onEnd: (played: boolean) => void) => () => void;
