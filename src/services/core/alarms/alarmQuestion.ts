import { daysBetween } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { SHAWWAL, toHijri } from '../calendar/hijri';
import type { HijriOptions } from '../calendar/hijri';
import type { FastStatus } from '../fasts/fastStatus';
import type { Alarm } from './alarms';

const DAYS_ASKED = 7;

export type AlarmQuestion = { when: 'before' | 'after'; year: number };

/** What is worth asking in the week before Ramadan, and in the week from its last iftar. */
export function alarmQuestion(
  { sehri, iftar }: { sehri: Alarm; iftar: Alarm },
  { phase, ramadan }: FastStatus,
  today: CalendarDay,
  calendar: HijriOptions,
): AlarmQuestion | undefined {
  const { year, month, day } = toHijri(today, calendar);
  if (phase === 'eid' || (month === SHAWWAL && day <= DAYS_ASKED)) {
    const ringsOn = [sehri, iftar].some(({ enabled, onlyInRamadan }) => enabled && !onlyInRamadan);
    return ringsOn ? { when: 'after', year } : undefined;
  }
  const isNear = phase === 'waiting' && daysBetween(today, ramadan.start) <= DAYS_ASKED;
  return isNear && !sehri.enabled ? { when: 'before', year } : undefined;
}
