import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from './hapticsTypes';

const EFFECTS = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  // Chosen for its length, which no other effect has.
  finish: 'notificationError',
} as const;

export function feel(haptic: Haptic): void {
  // An old iPhone has only its long buzz, which is too much for a tick.
  trigger(EFFECTS[haptic], { enableVibrateFallback: haptic !== 'tick' });
}
