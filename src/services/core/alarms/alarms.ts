// What the user has asked to be told of. The app's own alarms have fixed ids.
import { EVENT_IDS } from '../calendar/events';
import type { EventId } from '../calendar/events';
import { congregationOf, prayerOf } from '../mosque/roles/roles';
import { PRAYERS } from '../times/prayers';
import type { Prayer } from '../times/prayers';
import { READING_KINDS } from './readings';
import type { ReadingKind } from './readings';
import type { Sound } from './sounds';

export const MAX_CUSTOM_ALARMS = 20;
export const MAX_LABEL_LENGTH = 40;
export const MAX_SEHRI_LEAD_MINUTES = 120;
export const MAX_ALARM_OFFSET_MINUTES = 180;
export const MAX_DAYS_BEFORE = 3;

/** Sunday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const ALARM_KINDS = ['sehri', 'iftar', 'custom', 'event', ...READING_KINDS] as const;

/** `iftar` is Maghrib, but for a fast: like `sehriEnd`, it passes over Eid. */
// prettier-ignore
export const CUSTOM_ANCHORS = [
  'sehriEnd', 'iftar', 'fajr', 'sunrise', 'duha', 'dhuhr', 'asr', 'maghrib', 'isha',
  'midnight', 'lastThird', 'clock',
] as const;
const AT_MOSQUE = PRAYERS.map(congregationOf);
export const ANCHORS = [...CUSTOM_ANCHORS, ...AT_MOSQUE, 'hijri'] as const;
export type Anchor = (typeof ANCHORS)[number];

export function isAtMosque(anchor: Anchor): anchor is (typeof AT_MOSQUE)[number] {
  return AT_MOSQUE.some((each) => each === anchor);
}

/** For a congregation, its prayer. */
export function withoutMosque(anchor: Anchor): Anchor {
  return prayerOf(anchor) ?? anchor;
}

/** What a new alarm of the user's own can start from. */
export const STARTER_NAMES = ['cooking', 'lastCall', 'iftarCooking', 'iftarSoon'] as const;
export type StarterName = (typeof STARTER_NAMES)[number];

export type Alarm = {
  id: string;
  /** A prayer's bell is stored apart, and becomes an alarm of its prayer's kind to be planned. */
  kind: (typeof ALARM_KINDS)[number] | Prayer;
  enabled: boolean;
  label: string;
  /** Until its label is edited, the alarm goes by this starter's name in the app's language. */
  starter?: StarterName;
  anchor: Anchor;
  /** From a time of the sun. Negative is before it. */
  offsetMin: number;
  /** `HH:mm` on the phone's clock, for the anchor `clock`. */
  clockTime: string;
  /** For the anchor `hijri`, whose event the id names. */
  daysBefore: number;
  weekdays: number[];
  /** "Only on my fast days", by the name that it is stored under. */
  onlyInRamadan: boolean;
  /** Whether those days include the fasts outside Ramadan, where the user has said. */
  followsPlans?: boolean;
  sound: Sound;
};

export const PLAIN_ALARM: Omit<Alarm, 'id' | 'kind'> = {
  enabled: false,
  label: '',
  anchor: 'sehriEnd',
  offsetMin: 0,
  clockTime: '09:00',
  daysBefore: 1,
  weekdays: WEEKDAYS,
  onlyInRamadan: false,
  sound: 'chime',
};

export const SEHRI: Alarm = {
  ...PLAIN_ALARM,
  id: 'sehri',
  kind: 'sehri',
  offsetMin: -30,
  sound: 'sehri',
};
export const IFTAR: Alarm = { ...PLAIN_ALARM, id: 'iftar', kind: 'iftar', anchor: 'iftar' };

/** At a clock time, unless `when` names another anchor. */
export function readingAlarm(
  kind: ReadingKind,
  when?: Partial<Pick<Alarm, 'anchor' | 'offsetMin' | 'clockTime'>>,
): Alarm {
  return { ...PLAIN_ALARM, id: kind, kind, anchor: 'clock', ...when };
}

export const HADITH = readingAlarm('hadith');

export const EVENT_ALARMS = Object.fromEntries(
  EVENT_IDS.map((id) => [id, { ...PLAIN_ALARM, id, kind: 'event', anchor: 'hijri' }]),
) as Record<EventId, Alarm>;

export function bellAlarm(prayer: Prayer, sound: Sound): Alarm {
  return { ...PLAIN_ALARM, id: prayer, kind: prayer, enabled: true, anchor: prayer, sound };
}

export function customOnly(alarms: Alarm[]): Alarm[] {
  return alarms.filter(({ kind }) => kind === 'custom');
}

export function isForFasting({ anchor }: Pick<Alarm, 'anchor'>): boolean {
  return anchor === 'sehriEnd' || anchor === 'iftar';
}

/** For an alarm that is only for fast days. One that follows Isha is taken to be for tarawih. */
export function ringsForPlans(alarm: Pick<Alarm, 'anchor' | 'followsPlans'>): boolean {
  return isForFasting(alarm) || (alarm.followsPlans ?? withoutMosque(alarm.anchor) !== 'isha');
}

export function isBell({ kind }: Pick<Alarm, 'kind'>): boolean {
  return PRAYERS.some((prayer) => prayer === kind);
}

/** Whether "Quiet until…" holds it back. */
export function canBeQuieted({ kind }: Pick<Alarm, 'kind'>): boolean {
  return kind === 'custom' || isBell({ kind });
}

/** Whether the user wakes by an own alarm alone, which a pause would hold back. */
export function quietLeavesNoWakeUp(alarms: Alarm[]): boolean {
  const on = alarms.filter(({ enabled }) => enabled);
  if (on.some(({ kind }) => kind === 'sehri')) return false;
  return customOnly(on).some(({ anchor, sound }) => anchor === 'sehriEnd' || sound === 'sehri');
}
