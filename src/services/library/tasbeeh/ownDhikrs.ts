import { newId } from '../../storage/newId';
import { MAX_DHIKRS, dhikrs, tallies } from '../../storage/records/tasbeeh';
import type { OwnDhikr } from '../../storage/records/tasbeeh';
import { chooseCounter } from './counting';

export type DhikrFields = Omit<OwnDhikr, 'id'>;

/** Chooses it too. Returns false if there is no room for it. */
export function addDhikr(fields: DhikrFields): boolean {
  if (dhikrs.get().length >= MAX_DHIKRS) return false;
  const id = newId();
  dhikrs.update((all) => [{ ...fields, id }, ...all]);
  chooseCounter(id);
  return true;
}

export function editDhikr(id: string, fields: DhikrFields): void {
  dhikrs.update((all) => all.map((dhikr) => (dhikr.id === id ? { ...dhikr, ...fields } : dhikr)));
}

export function deleteDhikr(id: string): void {
  const isOther = (item: { id: string }): boolean => item.id !== id;
  dhikrs.update((all) => all.filter(isOther));
  tallies.update((all) => all.filter(isOther));
}
