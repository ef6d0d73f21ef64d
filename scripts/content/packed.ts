import { deflateRawSync } from 'node:zlib';
import type { ContentFile } from '../../src/services/content/files';
import { FIRST_CODE } from '../../src/services/content/wordsFile';
import type { Output } from './source';

/** Writes a `packedFile`. */
export function packed<Value>(file: ContentFile<Value>, value: NoInfer<Value>): Output {
  const data = deflateRawSync(JSON.stringify(value), { level: 9 }).toString('base64');
  return { kind: 'text', name: file.name, data };
}

const MAX_WORDS = 40_000;

/** Writes a `wordsFile`. */
export function byWords({ name }: ContentFile<string>, text: string): Output {
  const words = text.split(' ');
  const distinct = [...new Set(words)].sort();
  if (distinct.length > MAX_WORDS)
    throw new Error(`${name} has over ${MAX_WORDS} different words.`);
  const codes = new Map(distinct.map((word, at) => [word, String.fromCharCode(FIRST_CODE + at)]));
  const coded = words.map((word) => codes.get(word)).join('');
  return { kind: 'text', name, data: [coded, ...distinct].join(' ') };
}
