import type { DuaMeaning } from '../../../src/services/library/duas/files';

/** Latin letters help only those whose own language is written in them. */
export function withLatin(own: DuaMeaning, latin?: string): DuaMeaning {
  return /[a-z]/.test(own.meaning) ? { transliteration: latin, ...own } : own;
}
