import { useMemo } from 'react';
import { useStore } from 'zustand';
import { playableSound } from '../services/alarms/inputs';
import { situationOf } from '../services/alarms/plan';
import { alarmStatus, forbidsNotices, obstacleTo, silencerOf } from '../services/alarms/status';
import type { AlarmStatus } from '../services/alarms/status';
import type { Reader } from '../services/alarms/wording';
import { isAtMosque } from '../services/core/alarms/alarms';
import type { Alarm } from '../services/core/alarms/alarms';
import type { Alert } from '../services/core/alarms/notices';
import { nextAlert } from '../services/core/alarms/owedAlerts';
import { MINUTE } from '../services/core/basics/calendarDay';
import type { Instant } from '../services/core/basics/calendarDay';
import { formatRelativeDay, formatTime } from '../services/i18n/format';
import { alarmOptions } from '../services/storage/records/alarmOptions';
import { alarms, asStored } from '../services/storage/records/alarms';
import { bells } from '../services/storage/records/bells';
import { rings } from '../services/storage/records/rings';
import { useMinute } from './clock';
import { useStrings } from './language';
import { useAlmanac, useField, useRecord, useSelected, useSetting } from './records';
import { useUsableZone } from './timeFormat';

export function useAlarmStatus(): AlarmStatus {
  return useStore(alarmStatus);
}

export function useAlarm(alarm: Alarm): Alarm {
  return useSelected(alarms, (list) => asStored(list, alarm));
}

export function useHasAnyBell(): boolean {
  return useSelected(bells, (modes) => Object.values(modes).some((mode) => mode !== 'off'));
}

export function useHasAnyAlarm(): boolean {
  const hasAnyBell = useHasAnyBell();
  return useSelected(alarms, (list) => list.some(({ enabled }) => enabled)) || hasAnyBell;
}

/** Whether `ObstacleBanners` has anything to say. */
export function useHasObstacles(): boolean {
  return useStore(alarmStatus, ({ obstacles, failed }) => failed || obstacles.length > 0);
}

export function useAreNoticesForbidden(): boolean {
  return useStore(alarmStatus, ({ obstacles }) => obstacles.some(forbidsNotices));
}

export function useIsTestPending(): boolean {
  return useStore(alarmStatus, ({ pending }) => pending.some(({ kind }) => kind === 'test'));
}

/** What keeps the sehri alarm from ringing, in a line. Battery saving is only a risk. */
export function useAlarmBlocker(): string | undefined {
  const t = useStrings().alarmLine;
  const { obstacles, failed } = useAlarmStatus();
  const obstacle = obstacleTo('sehri', obstacles);
  if (useHasAnyAlarm() && obstacle && obstacle.kind !== 'battery') return t.blocked[obstacle.kind];
  return failed ? t.failed : undefined;
}

/** `waiting`: it lies beyond what the system has room for. */
type RingState = 'off' | 'set' | 'waiting' | 'unset' | 'forbidden' | 'muted';

/** The next ring that the plan would give this alarm, were it on and saved as it is. */
export function usePlannedRing(alarm: Alarm): Alert | undefined {
  const now = useMinute();
  const almanac = useAlmanac();
  const phoneZone = useUsableZone();
  const options = useRecord(alarmOptions);
  const { pending, obstacles } = useAlarmStatus();
  const log = rings.get();
  return useMemo(() => {
    const situation = situationOf(options, { now, phoneZone, obstacles, pending, log });
    return almanac && nextAlert(alarm, { ...situation, almanac });
  }, [alarm, almanac, options, now, phoneZone, obstacles, pending, log]);
}

/** The alarm's next ring: the one that the system holds, where it holds one. */
export function useNextRing(alarm: Alarm): { alert?: Alert; state: RingState } {
  const now = useMinute();
  const planned = usePlannedRing(alarm);
  const { pending, obstacles, failed, isCurrent } = useAlarmStatus();
  if (!alarm.enabled) return { alert: planned, state: 'off' };

  const isOurs = (alert: Alert): boolean =>
    alert.alarm === alarm.id && alert.kind !== 'repeat' && alert.at > now;
  const notice = isCurrent ? pending.find(({ alerts }) => alerts.some(isOurs)) : undefined;
  const alert = notice?.alerts.find(isOurs) ?? planned;
  const silencer = silencerOf(notice?.sound ?? playableSound(alarm), obstacles);
  return {
    alert,
    state: silencer ?? (notice || !isCurrent ? 'set' : failed ? 'unset' : 'waiting'),
  };
}

/** The next repeat of a snoozed or missed ring, if it can be heard. */
export function useRingAgain(): Alert | undefined {
  const { again, obstacles } = useAlarmStatus();
  return again && !silencerOf(again.sound, obstacles) ? again : undefined;
}

/** When the bells and own alarms resume, while they are paused. */
export function useQuietUntil(): Instant | undefined {
  const quietUntil = useField(alarmOptions, 'quietUntil') ?? 0;
  // A pause ends on a whole minute. Resuming stores an instant within the present one.
  return quietUntil >= useMinute() + MINUTE ? quietUntil : undefined;
}

/** What a notice's words depend on. */
export function useReader(): Reader {
  return { almanac: useAlmanac(), phoneZone: useUsableZone(), clock24: useSetting('clock24') };
}

export type When = { day: string; time: string };

/** Times of the sun read on the place's clock, and clock times on the phone's. */
export function useWhen(): (alert: Pick<Alert, 'anchor' | 'at'>) => When {
  const now = useMinute();
  const clock24 = useSetting('clock24');
  const placeZone = useAlmanac()?.site.timezone;
  const phoneZone = useUsableZone();
  return ({ anchor, at }) => {
    const zone = anchor === 'clock' || anchor === 'hijri' ? phoneZone : (placeZone ?? phoneZone);
    return { day: formatRelativeDay(at, now, zone), time: formatTime(at, zone, clock24) };
  };
}

/** One line on when the alarm next rings, or why it will not. */
export function useRingLine(alarm: Alarm): string {
  const t = useStrings();
  const when = useWhen();
  const { alert, state } = useNextRing(alarm);
  const hasPlace = useAlmanac() !== undefined;
  if (!alert)
    return hasPlace && isAtMosque(alarm.anchor) ? t.congregation.noAlarm : t.alarms.needsPlace;
  if (state === 'forbidden' || state === 'muted' || state === 'unset')
    return t.alarms.cannot[state];
  const { day, time } = when(alert);
  const line =
    state === 'set' && alarm.kind === 'sehri'
      ? t.alarms.sehriRings(day, time, when({ ...alert, at: alert.eventAt }).time)
      : t.alarms.next[state](day, time);
  return alert.isUnsure && state !== 'off' ? t.facts([line, t.alarms.inCase]) : line;
}
