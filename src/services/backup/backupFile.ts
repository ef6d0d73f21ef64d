// The backup file, which is a released format: see docs/backup.md.
import {
  custom,
  is,
  isoTimestamp,
  literal,
  maxLength,
  number,
  object,
  pipe,
  record,
  string,
} from 'valibot';
import { version } from '../../../package.json';
import { isObject } from '../storage/shapes';
import type { Texts } from '../storage/wholeStore';

export const MAX_BACKUP_MB = 40;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;
const MAX_ENTRIES = 5000;

const APP = 'ramadan-prayer-time';
const FORMAT = 1;
const START = `{"app":"${APP}"`;
const END = /"complete"\s*:\s*true\s*\}$/;

const header = object({
  app: literal(APP),
  format: number(),
  release: pipe(string(), maxLength(20)),
});
const body = object({
  format: literal(FORMAT),
  savedAt: pipe(string(), isoTimestamp()),
  records: custom<Record<string, unknown>>(isObject),
  unread: record(string(), string()),
});

export type BackupFile = { release: string; savedAt: string; texts: Texts };

export type FileProblem =
  { cause: 'tooLarge' | 'foreign' | 'cut' | 'damaged' } | { cause: 'newer'; release: string };

/** `isRecord` tells the texts that are known to be JSON. */
export function writeBackupFile(
  texts: Texts,
  now: number,
  isRecord: (key: string) => boolean,
): string {
  const entries = Object.entries(texts);
  const records = entries
    .filter(([key]) => isRecord(key))
    .map(([key, text]) => `${JSON.stringify(key)}:${text}`);
  return [
    `${START},"format":${FORMAT},"release":"${version}","savedAt":"${new Date(now).toISOString()}",`,
    `"records":{\n${records.join(',\n')}\n},`,
    `"unread":${JSON.stringify(Object.fromEntries(entries.filter(([key]) => !isRecord(key))))},`,
    '"complete":true}\n',
  ].join('\n');
}

const rankOf = (release: string): number =>
  release.split('.').reduce((rank, part) => rank * 1000 + parseInt(part, 10), 0);

function whyUnparsed(text: string): FileProblem {
  const start = text.slice(0, 100).replace(/\s/g, '');
  if (!start.startsWith(START) && !START.startsWith(start)) return { cause: 'foreign' };
  return { cause: END.test(text.slice(-100)) ? 'damaged' : 'cut' };
}

export function readBackupFile(contents: string): BackupFile | FileProblem {
  const text = contents.trim();
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    return whyUnparsed(text);
  }
  if (Object(file).app !== APP) return { cause: 'foreign' };
  if (!is(header, file)) return { cause: 'damaged' };
  const { format, release } = file;
  if (format > FORMAT || rankOf(release) > rankOf(version)) return { cause: 'newer', release };
  if (!is(body, file)) return { cause: 'damaged' };

  const records = Object.entries(file.records);
  if (records.length + Object.keys(file.unread).length > MAX_ENTRIES) return { cause: 'tooLarge' };
  const texts = Object.fromEntries(records.map(([key, stored]) => [key, JSON.stringify(stored)]));
  return { release, savedAt: file.savedAt, texts: { ...file.unread, ...texts } };
}
