import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from './hapticsTypes';

const EFFECTS = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  // Chosen for its length, which no other effect has.
  finish: 'notificationError',
} as const;

/**
 * Milliseconds, off and on by turns. Android silences the library's effects with the system's touch
 * feedback, and takes any short vibration of under four steps for that too.
 */
const PATTERNS: Record<Haptic, number[]> = {
  tick: [0, 10, 1, 10],
  success: [0, 80, 60, 160],
  finish: [0, 160, 80, 160, 80, 320],
};

export function feel(haptic: Haptic): void {
  if (Platform.OS === 'android') return Vibration.vibrate(PATTERNS[haptic]);
  // An old iPhone has only its long buzz, which is too much for a tick.
  trigger(EFFECTS[haptic], { enableVibrateFallback: haptic !== 'tick' });
}
