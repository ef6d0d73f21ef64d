// Remembers what each source was last built from, so that an unchanged one costs nothing.
import { build } from 'esbuild';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sha256Of } from './downloads';
import { CONTENT } from './modules';
import type { Files } from './modules';

type Stamp = { inputs: string; paths: string[] };

const stampPath = (source: string): string => join(CONTENT, '.stamps', `${source}.json`);

function stampOf(source: string): Stamp | undefined {
  try {
    return JSON.parse(readFileSync(stampPath(source), 'utf8')) as Stamp;
  } catch {
    return undefined;
  }
}

/** A digest of the source's code with all that it imports, the packages, and the downloads found. */
export async function inputsOf(source: string, downloaded: Iterable<string>): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'sources', `${source}.ts`), join(__dirname, 'modules.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    outdir: CONTENT,
    write: false,
  });
  const lock = readFileSync(join(__dirname, '../../package-lock.json'), 'utf8');
  const code = outputFiles.map(({ text }) => text);
  return sha256Of([...code, lock, ...[...downloaded].sort()].join('\n'));
}

export function isCurrent(source: string, inputs: string): boolean {
  const stamp = stampOf(source);
  return stamp?.inputs === inputs && stamp.paths.every((path) => existsSync(path));
}

export function writeFiles(files: Files): void {
  for (const [path, data] of files) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, data);
  }
}

/** Replaces what the source wrote before. The stamp comes last, so a run cut off is done again. */
export function replaceFiles(source: string, inputs: string, files: Files): void {
  for (const path of [...(stampOf(source)?.paths ?? []), stampPath(source)])
    rmSync(path, { force: true });
  const stamp: Stamp = { inputs, paths: [...files.keys()] };
  writeFiles(new Map([...files, [stampPath(source), JSON.stringify(stamp)]]));
}
