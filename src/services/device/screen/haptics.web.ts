import type { Haptic } from './hapticsTypes';

/** Milliseconds on, off, on. */
const PATTERNS: Record<Haptic, number[]> = {
  tick: [10],
  success: [80, 60, 160],
  finish: [160, 80, 160, 80, 320],
};

/** Safari and desktops have nothing to vibrate, so a page always shows the event too. */
export function feel(haptic: Haptic): void {
  // Chrome logs an error if the page has never been touched.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PATTERNS[haptic]);
}
