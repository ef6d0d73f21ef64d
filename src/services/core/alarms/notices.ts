import type { CalendarDay, Instant } from '../basics/calendarDay';
import type { Alarm, Anchor } from './alarms';
import { isReading } from './readings';
import type { Sound } from './sounds';

export const MAX_NOTICES = 60;

/** A `repeat` follows an unanswered or snoozed ring. A `reminder` asks the user to open the app. */
export type NoticeKind = Alarm['kind'] | 'repeat' | 'reminder' | 'test';

/** One ring of one alarm. */
export type Alert = {
  /** Unique for each alarm and day. */
  id: string;
  alarm: string;
  kind: NoticeKind;
  anchor: Anchor;
  label?: string;
  /** For an own alarm, which rings anew once the user has moved it. */
  offsetMin?: number;
  /** Its day may be no fast, so its words say "if". */
  isUnsure?: boolean;
  date: CalendarDay;
  at: Instant;
  /** The moment that it tells of: for the sehri alarm, the end of sehri. */
  eventAt: Instant;
  /** After this it is too late to ring. */
  staleAt: Instant;
  sound: Sound;
};

/** One notification. It is named for the most important of the alerts that share its minute. */
export type Notice = Pick<Alert, 'id' | 'kind' | 'at' | 'staleAt' | 'sound'> & {
  alerts: [Alert, ...Alert[]];
};

export type SystemLimits = {
  system: 'android' | 'ios' | 'browser';
  playsLongSounds: boolean;
};

/** Whether it is meant to wake a sleeper, and so waits for Stop or Snooze. */
export function wakes({ sound }: { sound: Sound }): boolean {
  return sound === 'sehri';
}

/** Whether it points to something to read, with no claim on its minute. */
export function isReminder({ kind }: { kind: NoticeKind }): boolean {
  return kind === 'event' || isReading(kind) || kind === 'reminder';
}

export function byTime(a: { at: Instant }, b: { at: Instant }): number {
  return a.at - b.at;
}
