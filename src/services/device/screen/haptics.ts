import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from './hapticsTypes';

const EFFECTS = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  // Chosen for its length, which no other effect has.
  finish: 'notificationError',
} as const;

export function feel(haptic: Haptic): void {
  trigger(EFFECTS[haptic], {
    // An old iPhone has only its long buzz, which is too much for a tick.
    enableVibrateFallback: haptic !== 'tick',
    // Otherwise nothing is felt with the ringer off, as it is in a mosque.
    ignoreAndroidSystemSettings: true,
  });
}
