import { useMemo } from 'react';
import { useStore } from 'zustand';
import { playableSound } from '../services/alarms/inputs';
import { alarmStatus, obstacleTo } from '../services/alarms/status';
import type { AlarmStatus } from '../services/alarms/status';
import type { Alarm } from '../services/core/alarms/alarms';
import type { Alert } from '../services/core/alarms/notices';
import { nextAlert } from '../services/core/alarms/owedAlerts';
import { formatRelativeDay, formatTime } from '../services/i18n/format';
import { alarms, asStored } from '../services/storage/records/alarms';
import { bells } from '../services/storage/records/bells';
import { rings } from '../services/storage/records/rings';
import { useMinute } from './clock';
import { useStrings } from './language';
import { useAlmanac, useSelected, useSetting } from './records';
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

/** `waiting`: it lies beyond what the system has room for. */
export type RingState = 'off' | 'set' | 'waiting' | 'unset' | 'forbidden' | 'muted';

/** The alarm's next ring: the one that the system holds, where it holds one. */
export function useNextRing(alarm: Alarm): { alert?: Alert; state: RingState } {
  const now = useMinute();
  const almanac = useAlmanac();
  const phoneZone = useUsableZone();
  const { pending, obstacles, failed, isCurrent } = useAlarmStatus();
  const log = rings.get();
  const planned = useMemo(
    () => almanac && nextAlert(alarm, { now, almanac, phoneZone, lateness: 0 }, log),
    [alarm, now, almanac, phoneZone, log],
  );
  if (!alarm.enabled) return { alert: planned, state: 'off' };

  const isOurs = (alert: Alert): boolean =>
    alert.alarm === alarm.id && alert.kind !== 'repeat' && alert.at > now;
  const notice = isCurrent ? pending.find(({ alerts }) => alerts.some(isOurs)) : undefined;
  const alert = notice?.alerts.find(isOurs) ?? planned;
  const sound = notice?.sound ?? playableSound(alarm);
  const obstacle = obstacleTo(sound, obstacles)?.kind;
  if (obstacle === 'denied' || obstacle === 'unasked') return { alert, state: 'forbidden' };
  if (obstacle === 'channel' || (obstacle === 'soundOff' && sound !== 'silent')) {
    return { alert, state: 'muted' };
  }
  return { alert, state: notice || !isCurrent ? 'set' : failed ? 'unset' : 'waiting' };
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
  if (!alert) return t.alarms.needsPlace;
  if (state === 'forbidden' || state === 'muted' || state === 'unset')
    return t.alarms.cannot[state];
  const { day, time } = when(alert);
  if (state !== 'set' || alarm.kind !== 'sehri') return t.alarms.next[state](day, time);
  return t.alarms.sehriRings(day, time, when({ ...alert, at: alert.eventAt }).time);
}
