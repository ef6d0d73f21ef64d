import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Instant } from '../services/core/basics/calendarDay';
import { clocksDiffer } from '../services/core/basics/zones';
import type { DayTime } from '../services/core/times/types';
import { formatMarkedTime, formatPhoneTime, formatTime } from '../services/i18n/format';
import { phoneZone, usableZone } from '../services/times/phoneZone';
import { useStrings } from './language';
import { useActiveZone, useSetting } from './records';

export type TimeFormat = {
  /** On the place's clock. */
  time(at: Instant): string;
  /** With a mark if it is an estimate. */
  marked(time: DayTime): string;
  spoken(time: DayTime): string;
  /** The phone's reading, if its clock is not the place's. */
  onPhone(at: Instant): string | undefined;
};

export function usePhoneZone(): string {
  return useStore(phoneZone);
}

/** The phone's zone, or the place's if the app does not know that one. */
export function useUsableZone(): string {
  return usableZone(usePhoneZone(), useActiveZone());
}

export function useTimeFormat(zone: string): TimeFormat {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const phone = usePhoneZone();
  return useMemo(() => {
    const time = (at: Instant): string => formatTime(at, zone, clock24);
    return {
      time,
      marked: (dayTime) => formatMarkedTime(dayTime, zone, clock24),
      spoken: ({ at, estimated }) => (estimated ? t.spokenEstimate(time(at)) : time(at)),
      onPhone: (at) =>
        clocksDiffer(zone, phone, at)
          ? t.onPhone(formatPhoneTime(at, zone, phone, clock24))
          : undefined,
    };
  }, [zone, phone, clock24, t]);
}
