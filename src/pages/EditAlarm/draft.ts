// An alarm as the form holds it: its offset is typed, as a side and a number of minutes.
import { array, object, string } from 'yup';
import { labelOf } from '../../services/alarms/labelOf';
import {
  MAX_ALARM_OFFSET_MINUTES,
  MAX_LABEL_LENGTH,
  PLAIN_ALARM,
} from '../../services/core/alarms/alarms';
import type { Alarm, StarterName } from '../../services/core/alarms/alarms';
import { wholeNumberIn } from '../../services/core/basics/wholeNumber';
import { isExtraTime } from '../../services/core/times/extraTimes';
import { upTo } from '../../services/forms/nameRules';
import { strings } from '../../services/i18n/language';

export const SIDES = ['before', 'after'] as const;

export type Draft = Omit<Alarm, 'offsetMin'> & { side: (typeof SIDES)[number]; minutes: string };

const STARTERS: Record<StarterName, Pick<Alarm, 'anchor' | 'offsetMin' | 'sound'>> = {
  cooking: { anchor: 'sehriEnd', offsetMin: -75, sound: 'sehri' },
  lastCall: { anchor: 'sehriEnd', offsetMin: -10, sound: 'chime' },
  iftarCooking: { anchor: 'iftar', offsetMin: -90, sound: 'chime' },
  iftarSoon: { anchor: 'iftar', offsetMin: -15, sound: 'chime' },
};

export function newAlarm(id: string, anchor = ''): Alarm {
  const alarm: Alarm = { ...PLAIN_ALARM, id, kind: 'custom' };
  if (!isExtraTime(anchor)) return { ...alarm, offsetMin: -10 };
  // The last third finds people asleep.
  const sound = anchor === 'lastThird' ? 'sehri' : 'chime';
  return { ...alarm, anchor, sound, label: strings().fullerDay.names[anchor] };
}

export function toDraft({ offsetMin, ...alarm }: Alarm): Draft {
  return {
    ...alarm,
    label: labelOf(alarm),
    side: offsetMin > 0 ? 'after' : 'before',
    minutes: `${Math.abs(offsetMin)}`,
  };
}

function minutesIn(typed = ''): number | undefined {
  return wholeNumberIn(typed, 0, MAX_ALARM_OFFSET_MINUTES);
}

export function fromDraft({ side, minutes, ...alarm }: Draft): Alarm {
  const size = minutesIn(minutes) ?? 0;
  return { ...alarm, label: alarm.label.trim(), offsetMin: side === 'after' ? size : -size };
}

/** It keeps the weekdays already chosen. */
export function startedFrom(draft: Draft, starter: StarterName): Draft {
  return toDraft({ ...fromDraft(draft), ...STARTERS[starter], starter, onlyInRamadan: true });
}

/** Whether it says enough to tell when it would ring. */
export function isTimed({ anchor, minutes, weekdays }: Draft): boolean {
  return weekdays.length > 0 && (anchor === 'clock' || minutesIn(minutes) !== undefined);
}

export const draftSchema = object({
  label: upTo(MAX_LABEL_LENGTH)
    .trim()
    .required(() => strings().editAlarm.labelMissing),
  weekdays: array().min(1, () => strings().editAlarm.daysMissing),
  minutes: string().test(
    'minutes',
    () => strings().editAlarm.minutesInvalid(MAX_ALARM_OFFSET_MINUTES),
    (typed, { parent }) => parent.anchor === 'clock' || minutesIn(typed) !== undefined,
  ),
});
