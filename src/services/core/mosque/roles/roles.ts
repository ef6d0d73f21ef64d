// What a column of times can be.
import { PRAYERS } from '../../times/prayers';
import type { Prayer } from '../../times/prayers';
import { SLOTS } from '../../times/slots';
import type { Slot } from '../../times/slots';
import { COLUMNS } from '../../times/tableDay';
import type { Column } from '../../times/tableDay';

export type Congregation = `${Slot}Congregation`;
export type Role = Column | Congregation | 'otherSchool' | 'leftOut';

export const congregationOf = <S extends Slot>(slot: S): `${S}Congregation` =>
  `${slot}Congregation`;
export const CONGREGATIONS: Congregation[] = PRAYERS.map(congregationOf);
export const ROLES: Role[] = [...COLUMNS, ...CONGREGATIONS, 'otherSchool', 'leftOut'];
/** Jumu'ah, tarawih and Eid. A column is one of these only where the user, or our own CSV, says so. */
export const OCCASIONAL = SLOTS.map(congregationOf).filter((role) => !CONGREGATIONS.includes(role));

export const isStart = (role?: string): role is Column => COLUMNS.includes(role as Column);

/** The prayer whose congregation this is. */
export const prayerOf = (role?: string): Prayer | undefined =>
  PRAYERS[CONGREGATIONS.indexOf(role as Congregation)];

export const slotOf = (role: string): Slot | undefined =>
  SLOTS.find((slot) => congregationOf(slot) === role);

/** Whether only one column can have it. */
export const isSingle = (role: string): boolean => role !== 'otherSchool' && role !== 'leftOut';

/** The key under which the user's choice for a column is kept among the answers. */
export const roleKey = (at: number): string => `column-${at}`;
