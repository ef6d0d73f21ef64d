import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from './hapticsTypes';

const EFFECTS = { tick: 'impactLight', success: 'notificationSuccess' } as const;

export function feel(haptic: Haptic): void {
  // An old iPhone has only its long buzz, which is too much for a tick.
  trigger(EFFECTS[haptic], { enableVibrateFallback: haptic === 'success' });
}
