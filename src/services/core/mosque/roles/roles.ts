// What a column of times can be.
import { PRAYERS } from '../../times/prayers';
import type { Prayer } from '../../times/prayers';
import { COLUMNS } from '../../times/tableDay';
import type { Column } from '../../times/tableDay';

export type Congregation = `${Prayer}Congregation`;
export type Role = Column | Congregation | 'otherSchool' | 'leftOut';

export const congregationOf = (prayer: Prayer): Congregation => `${prayer}Congregation`;
export const CONGREGATIONS = PRAYERS.map(congregationOf);
export const ROLES: Role[] = [...COLUMNS, ...CONGREGATIONS, 'otherSchool', 'leftOut'];

export const isStart = (role?: string): role is Column => COLUMNS.includes(role as Column);

/** The prayer whose congregation this is. */
export const prayerOf = (role?: string): Prayer | undefined =>
  PRAYERS[CONGREGATIONS.indexOf(role as Congregation)];

/** Whether only one column can have it. */
export const isSingle = (role: string): boolean => role !== 'otherSchool' && role !== 'leftOut';

/** The key under which the user's choice for a column is kept among the answers. */
export const roleKey = (at: number): string => `column-${at}`;
