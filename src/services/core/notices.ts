import type { CalendarDay, Instant } from './calendarDay';
import type { Prayer } from './prayers';

export const ALERT_MODES = ['off', 'notify', 'azan'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const AZAN_SOUNDS = ['full', 'short', 'chime'] as const;
export type AzanSound = (typeof AZAN_SOUNDS)[number];

/** When notices share a minute, the first of their sounds in this list is the one played. */
export const SOUNDS = ['sehri', ...AZAN_SOUNDS, 'silent'] as const;
export type Sound = (typeof SOUNDS)[number];

/** A `reminder` asks the user to open the app. */
export type NoticeKind = 'sehri' | 'iftar' | Prayer | 'reminder';

export const MAX_SEHRI_LEAD_MINUTES = 120;

export type AlarmChoices = {
  sehri: { enabled: boolean; minutesBefore: number; onlyInRamadan: boolean };
  iftarEnabled: boolean;
  bells: Record<Prayer, AlertMode>;
  azanSound: AzanSound;
};

export type Alert = {
  kind: NoticeKind;
  date: CalendarDay;
  at: Instant;
  /** The moment that it tells of: for the sehri alarm, the end of sehri. */
  eventAt: Instant;
  sound: Sound;
};

/** One notification: the most important alert of its minute, and the others that share it. */
export type Notice = Alert & { id: string; alongside: Alert[] };
