import { deflateRawSync } from 'node:zlib';
import type { ContentFile } from '../../src/services/content/files';
import type { Output } from './source';

/** Writes a `packedFile`. */
export function packed<Value>(file: ContentFile<Value>, value: NoInfer<Value>): Output {
  const data = deflateRawSync(JSON.stringify(value), { level: 9 }).toString('base64');
  return { kind: 'text', name: file.name, data };
}
