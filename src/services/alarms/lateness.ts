import { HOUR } from '../core/calendarDay';
import type { Instant } from '../core/calendarDay';
import type { Obstacle, PendingNotice } from '../device/noticeTypes';

/** How late Android may deliver when it is not allowed to be exact. */
const INEXACT_DELAY = HOUR;

/** Whether a notice should no longer ring, be it pending or just delivered. */
export function isTooLate(
  { at, staleAt }: PendingNotice,
  now: Instant,
  obstacles: Obstacle[],
): boolean {
  const isInexact = obstacles.some(({ kind }) => kind === 'inexact');
  return now > (isInexact ? Math.max(staleAt, at + INEXACT_DELAY) : staleAt);
}
