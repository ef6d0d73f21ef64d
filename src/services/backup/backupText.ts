// What the user is told of a file: what it holds, or why it is refused.
import { withDigits } from '../i18n/digits';
import { isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import { present } from '../i18n/present';
import { placeTitle } from '../places/placeTitle';
import { isKeptAside } from '../storage/keptAside';
import { mosques, tableOwnerAt } from '../storage/records/mosques';
import { places } from '../storage/records/places';
import { DEFAULT_RECITATION_URL, reader } from '../storage/records/reader';
import { DEFAULT_SEARCH_URL, settings } from '../storage/records/settings';
import type { StoredRecord } from '../storage/storedRecord';
import { MAX_BACKUP_MB } from './backupFile';
import type { Backup, BackupProblem } from './chooseBackup';

const PLACES_NAMED = 3;

function valueIn<T>({ values }: Backup, record: StoredRecord<T>): T | undefined {
  return values.get(record as StoredRecord<unknown>) as T | undefined;
}

export function placesIn(backup: Backup): string {
  const t = strings();
  const all = valueIn(backup, places) ?? [];
  const named = [...all]
    .sort((a, b) => Number(b.isActive) - Number(a.isActive))
    .slice(0, PLACES_NAMED);
  const more = all.length - named.length;
  return (
    present(...named.map(placeTitle), more && withDigits(t.backup.more(more))).join('\n') ||
    t.backup.none
  );
}

/** Each other record that holds anything, with the length of a list. */
export function recordsIn(backup: Backup): string {
  const t = strings();
  const tables = Object.keys(valueIn(backup, mosques) ?? {}).length;
  const lines = [...backup.values].map(([record, value]) => {
    const name = record.name(t);
    if (record.key === places.key || tableOwnerAt(record.key)) return false;
    if (record.key === mosques.key) return tables && t.backup.counted(name, tables);
    return Array.isArray(value) ? value.length && t.backup.counted(name, value.length) : name;
  });
  const hasDamage = Object.keys(backup.texts).some(isKeptAside);
  return t.list([...new Set(present(...lines, hasDamage && t.backup.keptAside))]) || t.backup.none;
}

/** A service sees what is sent to it, so a file may not change one unannounced. */
export function addressChangesIn(backup: Backup): string[] {
  const t = strings();
  const services = [
    [
      t.settings.searchUrl,
      settings.get().searchUrl,
      valueIn(backup, settings)?.searchUrl ?? DEFAULT_SEARCH_URL,
    ],
    [
      t.recitation.url,
      reader.get().recitationUrl,
      valueIn(backup, reader)?.recitationUrl ?? DEFAULT_RECITATION_URL,
    ],
  ] as const;
  return services
    .filter(([, now, then]) => now !== then)
    .map(([service, , address]) => `${service}: ${isolate(address)}`);
}

export function problemText(problem: BackupProblem): string {
  const t = strings();
  const { problems } = t.backup;
  switch (problem.cause) {
    case 'tooLarge':
      return problems.tooLarge(MAX_BACKUP_MB);
    case 'newer':
      return problems.newer(isolate(problem.release));
    case 'damagedRecord':
      return problems.damagedRecord(problem.record.name(t));
    default:
      return problems[problem.cause];
  }
}
