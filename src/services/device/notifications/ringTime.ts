import { MINUTE } from '../../core/basics/calendarDay';
import type { Instant } from '../../core/basics/calendarDay';

/** How long a notice may sound if nobody stops it. Each azan is shorter. */
export const RING_TIME = 5 * MINUTE;

/** How long the waking tone loops from `start`: never past the end of sehri. */
export function loopTime(start: Instant, staleAt: Instant): number {
  return Math.max(1, Math.min(RING_TIME, staleAt - start));
}

/** Milliseconds, off and on by turns. */
export const VIBRATION = [250, 600, 250, 600, 250, 600];
