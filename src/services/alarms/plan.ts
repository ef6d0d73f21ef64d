// What the system should hold, given what it holds now.
import type { Alert } from '../core/alarms/notices';
import { owedAlerts, repeatsAfter } from '../core/alarms/owedAlerts';
import type { Situation } from '../core/alarms/owedAlerts';
import { planNotices } from '../core/alarms/planNotices';
import { findRung, hasRung } from '../core/alarms/ringLog';
import type { Entry } from '../core/alarms/ringLog';
import { HOUR, SECOND } from '../core/basics/calendarDay';
import type { Instant } from '../core/basics/calendarDay';
import type { Obstacle, SystemNotice } from '../device/notifications/noticeTypes';
import { notifications } from '../device/notifications/notifications';
import { isAppVisible } from '../device/screen/appVisibility';
import type { AlarmInputs } from './inputs';
import { alertsIn, forbidsNotices } from './status';
import { worded } from './wording';

/** Past this, a notice that is still listed was blocked or never armed. */
const LATENESS = { exact: SECOND, inexact: HOUR };

/** What one sync knows of the moment that it runs in. */
export type SyncState = {
  now: Instant;
  phoneZone: string;
  obstacles: Obstacle[];
  pending: SystemNotice[];
  log: Entry[];
};

export type Wanted = {
  /** Most important first. */
  toSet: SystemNotice[];
  /** Pending, and neither to be moved nor cancelled. */
  untouched: SystemNotice[];
  unset: Alert[];
};

function repeatsFor(ringsOnce: boolean): Situation['repeats'] {
  if (notifications.system !== 'ios') return 'afterRing';
  return ringsOnce ? 'never' : 'ahead';
}

/** What the plan is made in, for the sync and for every line that foretells a ring. */
export function situationOf(
  {
    ringsOnce,
    quietUntil,
    khatmReadOn,
  }: Pick<AlarmInputs, 'ringsOnce' | 'quietUntil' | 'khatmReadOn'>,
  { now, phoneZone, obstacles, pending, log }: SyncState,
): Omit<Situation, 'almanac'> {
  const lateness = LATENESS[obstacles.some(({ kind }) => kind === 'inexact') ? 'inexact' : 'exact'];
  const [held, repeats] = [alertsIn(pending), repeatsFor(ringsOnce)];
  return { now, phoneZone, lateness, held, log, repeats, quietUntil, khatmReadOn };
}

export function wantedNotices(inputs: AlarmInputs, state: SyncState): Wanted {
  const { almanac, alarms, areInDoubt } = inputs;
  const { now, phoneZone, obstacles, pending, log } = state;
  const situation = situationOf(inputs, state);
  const isHeld = ({ id }: Alert): boolean => situation.held.some((alert) => alert.id === id);
  let owed = almanac ? owedAlerts(alarms, { ...situation, almanac }) : { alerts: [], beyond: [] };

  // What is set was planned from sound records, so it outranks a plan made from defaults. That
  // plan may only fill gaps, and only for a user who can see the warning.
  if (areInDoubt) {
    const rung = log.filter(hasRung);
    const missing = owed.alerts.filter((alert) => alert.kind !== 'repeat' && !isHeld(alert));
    const repeats = rung.flatMap((entry) => repeatsAfter(entry, entry, situation));
    owed = { alerts: [...repeats, ...(isAppVisible() ? missing : [])], beyond: [] };
  }
  const untouched = pending.filter(({ kind, staleAt, alerts }) => {
    if (staleAt < now) return false;
    return kind === 'test' || (areInDoubt && !findRung(log, alerts[0]));
  });

  const { notices, unset } = planNotices(owed, now, phoneZone, notifications.system);
  // The user may allow notifications again without opening the app, so what is set stays.
  const allowed = obstacles.some(forbidsNotices)
    ? notices.filter(({ alerts }) => alerts.some(isHeld))
    : notices;
  const toSet = allowed
    .filter(({ id }) => !untouched.some((notice) => notice.id === id))
    .map((notice) => worded(notice, { ...inputs, phoneZone }));
  return { toSet, untouched, unset };
}
