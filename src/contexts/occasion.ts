import { useMemo, useState } from 'react';
import { MINUTE } from '../services/core/basics/calendarDay';
import { dateIn } from '../services/core/basics/zones';
import { occasionOf } from '../services/core/devotions/adhkar';
import { useMinute } from './clock';
import { useAlmanac } from './records';
import { useUsableZone } from './timeFormat';

/** The longest pause after which someone is taken to be still counting. */
const PAUSE = 10 * MINUTE;

/**
 * The occasion that counts of this category belong to now. Call `hold` at each tap, so that
 * midnight or the next prayer does not wipe a count under the finger.
 */
export function useOccasion(category: string): [occasion: string, hold: () => void] {
  const now = useMinute();
  const almanac = useAlmanac();
  const zone = useUsableZone();
  const [held, setHeld] = useState<{ occasion: string; at: number }>();
  const current = useMemo(
    () => (almanac ? occasionOf(category, now, almanac) : dateIn(zone, now)),
    [category, now, almanac, zone],
  );
  const occasion = held && Math.abs(now - held.at) < PAUSE ? held.occasion : current;
  return [occasion, () => setHeld({ occasion, at: now })];
}
