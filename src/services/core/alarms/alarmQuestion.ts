import { daysBetween } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { SHAWWAL, toHijri } from '../calendar/hijri';
import { fastStatus } from '../fasts/fastStatus';
import { eidPrompt } from '../fasts/moonSighting';
import { isShort } from '../fasts/ramadan';
import type { Almanac } from '../times/almanac';
import { isForFasting } from './alarms';
import type { Alarm } from './alarms';

const DAYS_ASKED = 7;

export type AlarmQuestion = { when: 'before' | 'after'; year: number };

export function ringsForFastsAllYear(alarm: Alarm): boolean {
  return alarm.enabled && isForFasting(alarm) && !alarm.onlyInRamadan;
}

/** What is worth asking in the week before Ramadan, and in the week from its last iftar. */
export function alarmQuestion(
  alarms: Alarm[],
  now: Instant,
  almanac: Almanac,
): AlarmQuestion | undefined {
  const today = dateIn(almanac.site.timezone, now);
  // Both follow Ramadan's own dates, whatever the user fasts around them.
  const { phase, ramadan } = fastStatus(now, { ...almanac, fasts: undefined });
  const { year, month, day } = toHijri(today, almanac.calendar);
  if (phase === 'eid' || (month === SHAWWAL && day <= DAYS_ASKED)) {
    const mayHave30th = isShort(ramadan) && eidPrompt(now, almanac)?.kind === 'ask';
    return !mayHave30th && alarms.some(ringsForFastsAllYear) ? { when: 'after', year } : undefined;
  }
  const isNear = today < ramadan.start && daysBetween(today, ramadan.start) <= DAYS_ASKED;
  const wakesAlready = alarms.some(({ kind, enabled }) => kind === 'sehri' && enabled);
  return isNear && !wakesAlready ? { when: 'before', year } : undefined;
}
