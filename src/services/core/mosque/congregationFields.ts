// The fields in which a place's congregations are typed, and what they add up to.
import { addDays, isCalendarDay } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { findEvent, nextOccurrence } from '../calendar/events';
import type { IslamicEvent } from '../calendar/events';
import type { Almanac } from '../times/almanac';
import { EIDS, EID_SLOTS, LASTING_SLOTS } from '../times/slots';
import type { Eid, Rule, Slot, TypedCongregations } from '../times/slots';
import { nextDateOf } from './typedCongregations';

/** The next tarawih must still lie within the years that have zone rules. */
const LAST_YEAR = '2099';

type Field = {
  id: string;
  slot: Slot;
  eid?: { id: Eid; year: number };
  /** A time must fit one of these days. The mosque may be changing it tomorrow. */
  dates: [CalendarDay, ...CalendarDay[]];
  saved?: Rule;
};

/** `asked` is a day on which a time was found not to fit. The Eids are the coming ones regardless. */
export function fieldsFor(almanac: Almanac, today: CalendarDay, asked = ''): Field[] {
  const { congregations, calendar } = almanac;
  const from = isCalendarDay(asked) && asked > today && asked < LAST_YEAR ? asked : today;
  const lasting = LASTING_SLOTS.map((slot): Field => {
    const first = nextDateOf(slot, from, almanac);
    const second = nextDateOf(slot, addDays(first, 1), almanac);
    return { id: slot, slot, dates: [first, second], saved: congregations?.times[slot] };
  });
  const ofEids = EIDS.flatMap((id) => {
    const { year, date } = nextOccurrence(findEvent(id) as IslamicEvent, today, calendar);
    const typed = congregations?.eids?.[id];
    return EID_SLOTS.map((slot): Field => {
      const saved = typed?.year === year ? typed.times[slot] : undefined;
      return { id: `${id}-${slot}`, slot, eid: { id, year }, dates: [date], saved };
    });
  });
  return [...lasting, ...ofEids];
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
