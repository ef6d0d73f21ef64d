// The fields in which a place's congregations are typed, and what they add up to.
import { addDays, isCalendarDay } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { findEvent, nextOccurrence } from '../calendar/events';
import type { IslamicEvent } from '../calendar/events';
import type { HijriOptions } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { EIDS, EID_SLOTS, LASTING_SLOTS } from '../times/slots';
import type { Eid, Rule, Slot, TypedCongregations } from '../times/slots';
import { nextDateOf } from './typedCongregations';

/** The next tarawih must still lie within the years that have zone rules. */
const LAST_YEAR = '2099';

type TypedSlot = { slot: Slot; eid?: { id: Eid; year: number; date: CalendarDay } };

type Field = TypedSlot & {
  id: string;
  /** A time must fit one of these days. The mosque may be changing it tomorrow. */
  dates: [CalendarDay, ...CalendarDay[]];
  saved?: Rule;
};

/** All that can have a typed time. The Eids are the coming ones. */
export function typedSlots(today: CalendarDay, calendar: HijriOptions): TypedSlot[] {
  const ofEids = EIDS.flatMap((id) => {
    const { year, date } = nextOccurrence(findEvent(id) as IslamicEvent, today, calendar);
    return EID_SLOTS.map((slot) => ({ slot, eid: { id, year, date } }));
  });
  return [...LASTING_SLOTS.map((slot) => ({ slot })), ...ofEids];
}

export function ruleFor({ slot, eid }: TypedSlot, typed?: TypedCongregations): Rule | undefined {
  if (!eid) return typed?.times[slot];
  const ofEid = typed?.eids?.[eid.id];
  return ofEid?.year === eid.year ? ofEid.times[slot] : undefined;
}

/** `asked` is a day on which a time was found not to fit. It moves no Eid. */
export function fieldsFor(almanac: Almanac, today: CalendarDay, asked = ''): Field[] {
  const from = isCalendarDay(asked) && asked > today && asked < LAST_YEAR ? asked : today;
  return typedSlots(today, almanac.calendar).map((typed): Field => {
    const { slot, eid } = typed;
    const saved = ruleFor(typed, almanac.congregations);
    if (eid) return { id: `${eid.id}-${slot}`, slot, eid, dates: [eid.date], saved };
    const first = nextDateOf(slot, from, almanac);
    return { id: slot, slot, dates: [first, nextDateOf(slot, addDays(first, 1), almanac)], saved };
  });
}

export function congregationsOf(fields: (Field & { rule?: Rule })[]): TypedCongregations {
  const typed: TypedCongregations = { times: {} };
  for (const { slot, eid, rule } of fields) {
    if (rule === undefined) continue;
    const holder = eid ? ((typed.eids ??= {})[eid.id] ??= { year: eid.year, times: {} }) : typed;
    holder.times[slot] = rule;
  }
  return typed;
}
