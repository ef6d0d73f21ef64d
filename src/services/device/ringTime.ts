import { MINUTE } from '../core/calendarDay';

/** How long the sehri alarm loops if nobody stops it. */
export const SEHRI_RING_TIME = 5 * MINUTE;
