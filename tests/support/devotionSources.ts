// The downloads as they came, and the app's files as the content step wrote them.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORDINGS, TEXTS } from '../../scripts/content/devotions/downloads';
import { TEXT_PREFIX, TEXT_SUFFIX } from '../../scripts/content/modules';
import { HAS_DEVOTIONS } from './madeUpDevotions';

const CONTENT = join(__dirname, '../../content');

export function original(file) {
  const { sha256 } = [...TEXTS, ...RECORDINGS].find((download) => download.file === file);
  return readFileSync(join(CONTENT, '.downloads', sha256));
}

export function shipped({ name, read }) {
  const path = join(CONTENT, name);
  if (existsSync(path)) return readFileSync(path);
  const module = readFileSync(path + TEXT_SUFFIX, 'utf8');
  return read(JSON.parse(module.slice(TEXT_PREFIX.length, -2)));
}

export const withDownloads = HAS_DEVOTIONS ? globalThis.test : globalThis.test?.skip;
