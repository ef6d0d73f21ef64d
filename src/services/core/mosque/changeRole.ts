import type { SheetColumn } from './parseTimetable';
import { isSingle, roleKey } from './roles/roles';
import type { Role } from './roles/roles';

/**
 * The answers that give one column a role. The others keep theirs, so that none moves unseen. Only
 * the one that had the role is read again, and the other school's pair when the school changes.
 */
export function withRole(
  answers: Record<string, string>,
  columns: SheetColumn[],
  changed: SheetColumn,
  role: Role,
): Record<string, string> {
  const changesSchool = changed.role === 'otherSchool' && changed.namesSchool && isSingle(role);
  const next = { ...answers };
  for (const { at, role: held, namesSchool } of columns) {
    const isFreed = (held === role && isSingle(role)) || (changesSchool && namesSchool);
    if (isFreed) delete next[roleKey(at)];
    else next[roleKey(at)] = held;
  }
  return { ...next, [roleKey(changed.at)]: role };
}
