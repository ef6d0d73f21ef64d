import type { CalendarDay } from '../services/core/basics/calendarDay';
import { dateIn } from '../services/core/basics/zones';
import type { HijriOptions } from '../services/core/calendar/hijri';
import { settings } from '../services/storage/records/settings';
import { useMinute } from './clock';
import { useActiveZone, useRecord } from './records';
import { useUsableZone } from './timeFormat';

export function useHijriOptions(): HijriOptions {
  return useRecord(settings);
}

export function useTodayIn(zone: string): CalendarDay {
  return dateIn(zone, useMinute());
}

/** On the place's clock, or without a place on the phone's. */
export function useToday(): CalendarDay {
  const phoneZone = useUsableZone();
  return useTodayIn(useActiveZone() ?? phoneZone);
}
