import type { CalendarDay } from '../../core/basics/calendarDay';
import { dateIn } from '../../core/basics/zones';
import { activePlace } from '../../times/almanac';
import { phoneZone, usableZone } from '../../times/phoneZone';

/** On the place's clock, or without a place on the phone's. */
export function readingDay(): CalendarDay {
  return dateIn(activePlace()?.timezone ?? usableZone(phoneZone.getState()), Date.now());
}
