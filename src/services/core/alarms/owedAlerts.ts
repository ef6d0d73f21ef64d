// The one rule: each alert rings once. One that has rung is never set again, and one that was set
// stays owed until it rings or goes stale, wherever its minute moves meanwhile.
import { MINUTE, SECOND } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { ramadanFor } from '../fasts/ramadan';
import type { Alarm } from './alarms';
import { alertsOf } from './alertsOf';
import type { Moment } from './alertsOf';
import { wakes } from './notices';
import type { Alert } from './notices';
import { repeatsOf } from './repeats';
import { findRung } from './ringLog';
import type { Entry } from './ringLog';

export const RINGS_AHEAD = 7;
/** How many mornings carry their repeats in advance. Each answer brings the next. */
const INSISTENT_MORNINGS = 3;
const SOON = 10 * SECOND;
const CATCH_UP = 5 * MINUTE;

export type Situation = Moment & {
  /** What the system has pending. */
  held: Alert[];
  log: Entry[];
  /** When an unanswered ring's repeats are set. iOS tells of no delivery, so it needs `ahead`. */
  repeats: 'afterRing' | 'ahead' | 'never';
};

export type Owed = {
  alerts: Alert[];
  /** The first ring of each alarm that lies past those. */
  beyond: Alert[];
};

/** Undefined if its minute has passed and nothing is owed. */
function ringTime(alert: Alert, { now, held, lateness }: Situation): Instant | undefined {
  if (alert.at > now) return alert.at;
  const heldAt = held.find(({ id }) => id === alert.id)?.at;
  if (heldAt === undefined) return undefined;
  // The system may be about to deliver it, and setting it anew would only delay that.
  if (heldAt <= now && now - heldAt <= lateness) return heldAt;
  const soon = Math.ceil(now / SECOND) * SECOND + SOON;
  const latest = Math.max(soon, Math.min(soon + CATCH_UP, alert.staleAt - CATCH_UP));
  const at = heldAt > now ? Math.min(heldAt, latest) : soon;
  return at < alert.staleAt ? at : undefined;
}

/** The repeats still to come of a ring in the log. */
export function repeatsAfter(
  alert: Alert,
  rung: Entry,
  { now, lateness, repeats }: Pick<Situation, 'now' | 'lateness' | 'repeats'>,
): Alert[] {
  if (!wakes(alert)) return [];
  return repeatsOf(alert, rung, repeats !== 'never').filter(({ at }) => at > now - lateness);
}

function isEnough(alarm: Alarm, firsts: Alert[], next: Alert, { almanac }: Situation): boolean {
  const [first] = firsts;
  if (!first || alarm.kind === 'event') return first !== undefined;
  if (firsts.length < RINGS_AHEAD) return false;
  const carriesOn = alarm.kind === 'sehri' && alarm.onlyInRamadan;
  return !carriesOn || next.date >= ramadanFor(first.date, almanac.calendar).eid;
}

/** The next rings of every alarm that is given. */
export function owedAlerts(alarms: Alarm[], situation: Situation): Owed {
  const { alerts, beyond }: Owed = { alerts: [], beyond: [] };
  const log = situation.log.filter(({ state }) => state !== 'set');
  for (const alarm of alarms) {
    const firsts: Alert[] = [];
    for (const planned of alertsOf(alarm, situation)) {
      const rung = findRung(log, planned);
      if (rung) alerts.push(...repeatsAfter(planned, rung, situation));
      const at = rung ? undefined : ringTime(planned, situation);
      if (at === undefined) continue;
      if (isEnough(alarm, firsts, planned, situation)) {
        beyond.push(planned);
        break;
      }
      firsts.push({ ...planned, at });
    }
    alerts.push(...firsts);
    if (situation.repeats !== 'ahead') continue;
    for (const alert of firsts.filter(wakes).slice(0, INSISTENT_MORNINGS)) {
      alerts.push(...repeatsOf(alert, undefined, true));
    }
  }
  return { alerts, beyond };
}

/** When an alarm would next ring, whether or not it is on. */
export function nextAlert(alarm: Alarm, moment: Moment, log: Entry[]): Alert | undefined {
  for (const alert of alertsOf(alarm, moment)) {
    if (alert.at > moment.now && !findRung(log, alert)) return alert;
  }
  return undefined;
}
