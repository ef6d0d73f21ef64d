import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate';
import type { ContentFile } from './files';

/** JSON, deflated to about a third. Hermes unpacks slowly, so each such file should be small. */
export function packedFile<Value>(name: string): ContentFile<Value> {
  return {
    name,
    read: (text) => JSON.parse(strFromU8(inflateSync(toByteArray(String(text))))) as Value,
  };
}
