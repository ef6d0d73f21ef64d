// What has rung. No system keeps that, so it is worked out from what was set and is now gone.
import { DAY, HOUR, MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import type { Alert } from './notices';

/** A clock set back this far is being corrected. Further, and what rang was a trial. */
export const CLOCK_NUDGE = 15 * MINUTE;

/** A sehri that ends this much later is another one: the alarm rang for the wrong place. */
const SAME_EVENT = HOUR;

export type Answer = { state: 'stopped' } | { state: 'snoozed'; snoozedAt: Instant };
export type Entry = Alert & ({ state: 'set' | 'rung' } | Answer);

/** What the system holds, and what it has shown. */
export type Evidence = { now: Instant; held: Alert[]; shown: Alert[] };

function isSameRing(a: Alert, b: Alert): boolean {
  const apart = Math.abs(a.eventAt - b.eventAt);
  return a.alarm === b.alarm && apart <= (a.anchor === 'clock' ? 0 : SAME_EVENT);
}

export function findRung(log: Entry[], alert: Alert): Entry | undefined {
  return log.find((entry) => entry.state !== 'set' && isSameRing(entry, alert));
}

function isLogged({ kind }: Alert): boolean {
  return kind !== 'repeat' && kind !== 'reminder' && kind !== 'test';
}

export function observed(log: Entry[], { now, held, shown }: Evidence): Entry[] {
  const heldIds = new Set(held.map(({ id }) => id));
  const gone = log.filter(({ state, id }) => state === 'set' && !heldIds.has(id));
  const isCredible = ({ at, eventAt }: Alert): boolean =>
    at <= now + CLOCK_NUDGE && Math.max(at, eventAt) > now - DAY;

  const rung = log.filter((entry) => entry.state !== 'set' && isCredible(entry));
  for (const alert of [...shown.filter(isLogged), ...gone].filter(isCredible)) {
    if (!findRung(rung, alert)) rung.push({ ...alert, state: 'rung' });
  }
  return [...rung, ...held.filter(isLogged).map((alert): Entry => ({ ...alert, state: 'set' }))];
}

/**
 * Drops what is about to be cancelled, whose going would otherwise count as a ring. A ring keeps
 * the deadline of its repeats, or none, since they are planned from here while records are damaged.
 */
export function narrowedTo(log: Entry[], wanted: Alert[]): Entry[] {
  const ids = new Set(wanted.map(({ id }) => id));
  const repeats = wanted.filter(({ kind }) => kind === 'repeat');
  return log.flatMap((entry) => {
    if (entry.state === 'set') return ids.has(entry.id) ? entry : [];
    const repeat = repeats.find((alert) => isSameRing(entry, alert));
    return { ...entry, eventAt: (repeat ?? entry).eventAt, staleAt: repeat?.staleAt ?? entry.at };
  });
}

/** An answer to a repeat is an answer to the ring that it repeats. */
export function answered(log: Entry[], alert: Alert, answer: Answer): Entry[] {
  const known = log.find((entry) => isSameRing(entry, alert) && entry.state !== 'set');
  const entry = { ...(known ?? alert), staleAt: alert.staleAt, ...answer };
  return [entry, ...log.filter((other) => other !== known)];
}
