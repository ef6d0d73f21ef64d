import { sources } from '../../../content';
import { cached } from './cached';
import type { ContentFile } from './files';

async function read<Value>(file: ContentFile<Value>): Promise<Value | undefined> {
  const [source = ''] = file.name.split('/');
  const index = await sources[source]?.();
  const bundled = await index?.files[file.name]?.();
  return bundled && file.read(bundled.default);
}

const readOnce = cached(read<unknown>, ({ name }) => name);

/** Reads a file on first use and keeps it. The result is undefined if this build lacks the file. */
export function loadContent<Value>(file: ContentFile<Value>): Promise<Value | undefined> {
  return readOnce(file) as Promise<Value | undefined>;
}

/** For a file that is made from packages, which every build therefore holds. */
export async function requireContent<Value>(file: ContentFile<Value>): Promise<Value> {
  const value = await loadContent(file);
  if (value === undefined) throw new Error(`This build lacks ${file.name}. Run npm run content.`);
  return value;
}
