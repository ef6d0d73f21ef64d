// The one rule: each alert rings once. One that has rung is never set again, and one that was set
// stays owed until it rings or goes stale, wherever its minute moves meanwhile.
import { MINUTE, SECOND } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import { ramadanFor, ramadanOf } from '../fasts/ramadan';
import type { Alarm } from './alarms';
import { alertsOf } from './alertsOf';
import type { Moment } from './alertsOf';
import { MAX_NOTICES, wakes } from './notices';
import type { Alert } from './notices';
import { repeatsOf } from './repeats';
import { findRung, isSamePromise } from './ringLog';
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
function ringTime(alert: Alert, { now, held, log, lateness }: Situation): Instant | undefined {
  if (alert.at > now) return alert.at;
  const isOurs = (other: Alert): boolean => isSamePromise(alert, other);
  const heldAt = held.find(isOurs)?.at;
  // The system may be about to deliver it, and setting it anew would only delay that.
  if (heldAt !== undefined && heldAt <= now && now - heldAt <= lateness) return heldAt;
  const promisedAt = heldAt ?? log.find((entry) => entry.state === 'owed' && isOurs(entry))?.at;
  if (promisedAt === undefined) return undefined;

  const soon = Math.ceil(now / SECOND) * SECOND + SOON;
  // On a whole minute, so that a form can say beforehand which.
  const caughtUp = Math.floor(now / MINUTE) * MINUTE + CATCH_UP;
  const latest = Math.max(soon, Math.min(caughtUp, alert.staleAt - CATCH_UP));
  const at = promisedAt > now ? Math.min(promisedAt, latest) : soon;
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
  if (!carriesOn || firsts.length >= MAX_NOTICES) return true;
  // Through the fasts that are planned around one Ramadan, but not into another.
  const { year } = ramadanFor(first.date, almanac.calendar);
  return next.date >= ramadanOf(year + 1, almanac.calendar).start;
}

/** Without end: each ring that is still to come, and the repeats of one that has begun. */
function* ringsOf(alarm: Alarm, situation: Situation): Generator<Alert> {
  for (const planned of alertsOf(alarm, situation)) {
    const rung = findRung(situation.log, planned);
    if (rung) yield* repeatsAfter(planned, rung, situation);
    const at = rung ? undefined : ringTime(planned, situation);
    if (at !== undefined) yield { ...planned, at };
  }
}

/** The next rings of every alarm that is given. */
export function owedAlerts(alarms: Alarm[], situation: Situation): Owed {
  const { alerts, beyond }: Owed = { alerts: [], beyond: [] };
  for (const alarm of alarms) {
    const firsts: Alert[] = [];
    for (const alert of ringsOf(alarm, situation)) {
      if (alert.kind === 'repeat') alerts.push(alert);
      else if (!isEnough(alarm, firsts, alert, situation)) firsts.push(alert);
      else {
        beyond.push(alert);
        break;
      }
    }
    alerts.push(...firsts);
    if (situation.repeats !== 'ahead') continue;
    for (const alert of firsts.filter(wakes).slice(0, INSISTENT_MORNINGS)) {
      alerts.push(...repeatsOf(alert, undefined, true));
    }
  }
  return { alerts, beyond };
}

/** When the plan would next have an alarm ring, whether or not it is on. */
export function nextAlert(alarm: Alarm, situation: Situation): Alert | undefined {
  for (const alert of ringsOf(alarm, situation)) {
    if (alert.kind !== 'repeat' && alert.at > situation.now) return alert;
  }
  return undefined;
}
