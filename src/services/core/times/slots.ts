// The congregations that a day can have. A mosque may hold Jumu'ah and Eid in three sittings.
import type { AsrSchool } from './methods';
import { PRAYERS } from './prayers';
import type { Prayer } from './prayers';

export const JUMUAH_SLOTS = ['jumuah1', 'jumuah2', 'jumuah3'] as const;
export const EID_SLOTS = ['eid1', 'eid2', 'eid3'] as const;
/** Those whose typed time holds until it is changed. An Eid's holds for one year. */
export const LASTING_SLOTS = [...PRAYERS, ...JUMUAH_SLOTS, 'tarawih'] as const;
export const SLOTS = [...LASTING_SLOTS, ...EID_SLOTS] as const;
export type Slot = (typeof SLOTS)[number];

export type Gathering = Prayer | 'jumuah' | 'tarawih' | 'eid';

export const gatheringOf = (slot: Slot): Gathering => slot.replace(/\d/, '') as Gathering;

/** The time of the day that it comes after. */
export function startOf(slot: Slot): Prayer | 'sunrise' {
  const gathering = gatheringOf(slot);
  if (gathering === 'jumuah') return 'dhuhr';
  if (gathering === 'tarawih') return 'isha';
  return gathering === 'eid' ? 'sunrise' : gathering;
}

export const EIDS = ['eidAlFitr', 'eidAlAdha'] as const;
export type Eid = (typeof EIDS)[number];

export const MAX_MINUTES_AFTER = 180;

/** `HH:mm` on the place's clock, or minutes after the start. */
export type Rule = string | number;
export type Rules = Partial<Record<Slot, Rule>>;

/** What was typed for a place. It serves wherever the day's row of the table has no time. */
export type TypedCongregations = {
  times: Rules;
  /** `year` is the Hijri one. */
  eids?: Partial<Record<Eid, { year: number; times: Rules }>>;
  /** Whose Asr the minutes are counted from, if a link gave them. Otherwise it is the user's. */
  asrSchool?: AsrSchool;
};
