// Fits the owed alerts into the room that a system has for pending notices.
import { DAY } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { MAX_REMINDERS, firstUnset, reminders } from './endOfPlan';
import { MAX_NOTICES, byTime, isReminder, wakes } from './notices';
import type { Alert, Notice, SystemLimits } from './notices';
import { RINGS_AHEAD } from './owedAlerts';
import type { Owed } from './owedAlerts';
import { SOUNDS } from './sounds';

const KEPT_FOR_TEST = 1;

export type Plan = {
  /** Most important first. */
  notices: Notice[];
  /** The alerts that found no room, or lie beyond the plan. */
  unset: Alert[];
};

function byImportance(alerts: Alert[], now: Instant): Alert[] {
  const all = [...alerts].sort(byTime);
  const sehri = all.filter(({ kind }) => kind === 'sehri');
  const ordered = [
    ...sehri.slice(0, RINGS_AHEAD),
    ...all.filter(({ kind }) => kind === 'event').slice(0, 1),
    ...all.filter(({ at }) => at <= now + RINGS_AHEAD * DAY),
    ...sehri,
    ...all,
  ];
  return [...new Set(ordered)];
}

function rank(alert: Alert): number {
  if (alert.kind === 'sehri') return 0;
  if (wakes(alert)) return alert.kind === 'repeat' ? 2 : 1;
  return alert.kind === 'iftar' ? 3 : 4;
}

export function noticeOf(sharing: Alert[]): Notice {
  const alerts = [...sharing].sort((a, b) => rank(a) - rank(b)) as Notice['alerts'];
  const [{ id, kind, at, staleAt }] = alerts;
  const sound = SOUNDS.find((each) => alerts.some((alert) => alert.sound === each)) ?? 'silent';
  return { id, kind, at, staleAt, sound, alerts };
}

export function planNotices(
  { alerts, beyond }: Owed,
  now: Instant,
  phoneZone: string,
  system: SystemLimits['system'],
): Plan {
  const room = MAX_NOTICES - MAX_REMINDERS[system] - KEPT_FOR_TEST;
  const sharers = new Map<Instant | string, Alert[]>();
  const unset = [...beyond];
  for (const alert of byImportance(alerts, now)) {
    // Two sounds at once would drown each other, but a notice can open only one page.
    const key = isReminder(alert) ? alert.id : alert.at;
    const sharing = sharers.get(key);
    if (sharing) sharing.push(alert);
    else if (sharers.size < room) sharers.set(key, [alert]);
    else unset.push(alert);
  }

  const notices = [...sharers.values()].map(noticeOf);
  const toOpenApp = reminders(firstUnset(unset), now, phoneZone, system);
  notices.splice(RINGS_AHEAD, 0, ...toOpenApp.map((alert) => noticeOf([alert])));
  return { notices, unset };
}
