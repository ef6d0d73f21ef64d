// Ringing again for a sleeper who has not answered, or who has snoozed.
import { MINUTE } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';
import type { Alert, Notice } from './notices';
import { wakes } from './notices';
import type { Entry } from './ringLog';

const SNOOZE_MINUTES = 5;
const REPEAT_GAP = 6 * MINUTE;
const MAX_REPEATS = 4;

/** Nothing rings again with less than this left to eat. */
const LAST_CHANCE = 5 * MINUTE;

function againAt(from: Instant, gap: number, staleAt: Instant): Instant | undefined {
  const at = Math.min(from + gap, staleAt - LAST_CHANCE);
  return at - from >= MINUTE ? at : undefined;
}

/** Undefined when too little of sehri is left. That changes only as a minute begins. */
export function snoozeEnd(from: Instant, { staleAt }: { staleAt: Instant }): Instant | undefined {
  const nextMinute = (Math.floor(from / MINUTE) + 1) * MINUTE;
  if (nextMinute >= staleAt - LAST_CHANCE) return undefined;
  const minute = Math.round(from / MINUTE) * MINUTE;
  return againAt(minute, SNOOZE_MINUTES * MINUTE, staleAt);
}

export function canSnoozeAt(at: Instant, notice: Notice): boolean {
  return wakes(notice) && notice.kind !== 'test' && snoozeEnd(at, notice) !== undefined;
}

/** `rung` is the alert's entry in the log, if it has rung. A snooze rings even without `insists`. */
export function repeatsOf(alert: Alert, rung: Entry | undefined, insists: boolean): Alert[] {
  if (rung?.state === 'stopped') return [];
  // An alarm at the very end of sehri is given a minute past it, which its repeats are not.
  const staleAt =
    alert.staleAt - alert.at > MINUTE ? alert.staleAt : Math.min(alert.staleAt, alert.at);
  const times: Instant[] = [];
  let last: Instant | undefined = (rung ?? alert).at;
  if (rung?.state === 'snoozed') {
    last = snoozeEnd(rung.snoozedAt, { staleAt });
    if (last !== undefined) times.push(last);
  }
  for (let count = 0; insists && last !== undefined && count < MAX_REPEATS; count++) {
    last = againAt(last, REPEAT_GAP, staleAt);
    if (last !== undefined) times.push(last);
  }
  const { id, alarm, anchor, label, offsetMin, isUnsure, date, eventAt, sound } = alert;
  const shared = { alarm, anchor, label, offsetMin, isUnsure, date, eventAt, staleAt, sound };
  return times.map((at) => ({ ...shared, id: `${id}-again-${at}`, kind: 'repeat', at }));
}

export function isRepeatOf(ring: Alert, other: Alert): boolean {
  return other.id.startsWith(`${ring.id}-again-`);
}
