// What has rung, and what is still owed. No system keeps that, so it is worked out from what was
// set and is now gone.
import { DAY, HOUR, MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import type { Alert } from './notices';

/** A clock set back this far is being corrected. Further, and what rang was a trial. */
export const CLOCK_NUDGE = 15 * MINUTE;

/** A sehri that ends this much later is another one: the alarm rang for the wrong place. */
const SAME_EVENT = HOUR;

/** No change of place or calendar brings a ring forward by more than this. */
const FURTHEST_MOVE = 10 * DAY;

export type Answer = { state: 'stopped' } | { state: 'snoozed'; snoozedAt: Instant };

/** What is `set` has rung once it is gone. What is `owed` was set, and its going proves nothing. */
export type Entry = Alert & ({ state: 'set' | 'owed' | 'rung' } | Answer);

/** What the system holds, and what it has shown. */
export type Evidence = { now: Instant; held: Alert[]; heldAs: 'set' | 'owed'; shown: Alert[] };

export function hasRung({ state }: Entry): boolean {
  return state !== 'set' && state !== 'owed';
}

function wasMoved(a: Alert, b: Alert): boolean {
  if (a.offsetMin === undefined || b.offsetMin === undefined) return false;
  return a.offsetMin !== b.offsetMin || a.anchor !== b.anchor;
}

function isSameRing(a: Alert, b: Alert): boolean {
  const apart = Math.abs(a.eventAt - b.eventAt);
  return a.alarm === b.alarm && apart <= (a.anchor === 'clock' ? 0 : SAME_EVENT) && !wasMoved(a, b);
}

export function findRung(log: Entry[], alert: Alert): Entry | undefined {
  return log.find((entry) => hasRung(entry) && isSameRing(entry, alert));
}

/** Whether one stands in for the other. An event's id changes with its date. */
export function isSamePromise(a: Alert, b: Alert): boolean {
  if (a.kind !== 'event') return a.id === b.id;
  return a.alarm === b.alarm && Math.abs(a.eventAt - b.eventAt) <= FURTHEST_MOVE;
}

function isLogged({ kind }: Alert): boolean {
  return kind !== 'repeat' && kind !== 'reminder' && kind !== 'test';
}

export function observed(log: Entry[], { now, held, heldAs, shown }: Evidence): Entry[] {
  const heldIds = new Set(held.map(({ id }) => id));
  const gone = log.filter(({ state, id }) => state === 'set' && !heldIds.has(id));
  const isWithin =
    (ahead: number) =>
    ({ at, eventAt }: Alert): boolean =>
      at <= now + ahead && Math.max(at, eventAt) > now - DAY;
  const isCredible = isWithin(CLOCK_NUDGE);

  const rung = log.filter((entry) => hasRung(entry) && isCredible(entry));
  const heard = [...shown.filter(isLogged), ...gone].filter(isCredible);
  for (const alert of heard) if (!findRung(rung, alert)) rung.push({ ...alert, state: 'rung' });

  const successors = [...held, ...gone];
  const owed = log
    .filter((entry) => entry.state === 'owed' && !findRung(rung, entry))
    .filter(isWithin(FURTHEST_MOVE))
    .filter((entry) => !successors.some((alert) => isSamePromise(entry, alert)));
  return [...rung, ...owed, ...held.filter(isLogged).map((alert) => ({ ...alert, state: heldAs }))];
}

/**
 * What is about to be cancelled stays owed while its alarm is on, and its going counts as no ring.
 * A ring keeps the deadline of its repeats, or none, since they are planned from here while records
 * are damaged.
 */
export function narrowedTo(
  log: Entry[],
  wanted: Alert[],
  isOn: (alarm: string) => boolean,
): Entry[] {
  const ids = new Set(wanted.map(({ id }) => id));
  const repeats = wanted.filter(({ kind }) => kind === 'repeat');
  return log.flatMap((entry): Entry | [] => {
    if (hasRung(entry)) {
      const repeat = repeats.find((alert) => isSameRing(entry, alert));
      return { ...entry, eventAt: (repeat ?? entry).eventAt, staleAt: repeat?.staleAt ?? entry.at };
    }
    if (ids.has(entry.id)) return entry;
    return isOn(entry.alarm) ? { ...entry, state: 'owed' } : [];
  });
}

/** An answer to a repeat is an answer to the ring that it repeats. */
export function answered(log: Entry[], alert: Alert, answer: Answer): Entry[] {
  const known = findRung(log, alert);
  const entry = { ...(known ?? alert), staleAt: alert.staleAt, ...answer };
  return [entry, ...log.filter((other) => other !== known)];
}

/** The repeats to come of rings that have begun, as against those set ahead of their ring. */
export function repeatsUnderWay(held: Alert[], log: Entry[]): Alert[] {
  return held.filter((alert) => alert.kind === 'repeat' && findRung(log, alert));
}
