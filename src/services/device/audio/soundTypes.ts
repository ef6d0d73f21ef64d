import type { AudibleSound } from '../../core/alarms/sounds';

/** Starts a sound and returns how to stop it. `onEnd` is told whether it could be played. */
export type PlaySound = (sound: AudibleSound, onEnd: (played: boolean) => void) => () => void;
