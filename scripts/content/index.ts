// Writes the git-ignored texts, recordings and fonts for Android, iOS and the browser.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { catalogueModules } from './catalogues';
import { findDownloads } from './downloads';
import type { Found } from './downloads';
import { SOURCES } from './list';
import { CONTENT, filesOf, rootIndex } from './modules';
import type { Source } from './source';
import { inputsOf, isCurrent, replaceFiles, writeFiles } from './stamp';

const MAX_PROBLEMS_SHOWN = 3;

const { release = false, offline = false } = parseArgs({
  options: { release: { type: 'boolean' }, offline: { type: 'boolean' } },
}).values;

function reportAbsent(downloads: NonNullable<Source['downloads']>, { problems }: Found): void {
  const { what, otherwise, advice } = downloads;
  const lines = [...problems.values()].flat();
  const more = lines.length - MAX_PROBLEMS_SHOWN;
  console.error(
    [
      release ? `A release build needs ${what}.` : `Could not get ${what}, so ${otherwise}.`,
      ...lines.slice(0, MAX_PROBLEMS_SHOWN).map((line) => `  ${line}`),
      ...(more > 0 ? [`  and ${more} more`] : []),
      advice,
    ].join('\n'),
  );
}

async function update(name: string, { downloads, build }: Source): Promise<void> {
  const found = await findDownloads(downloads?.files ?? [], {
    cache: join(CONTENT, '.downloads'),
    offline,
    onProgress: (done, total) => {
      if (done % 10 === 1 || done === total) console.log(`${name}: downloaded ${done} of ${total}`);
    },
  });
  if (downloads && found.problems.size > 0) {
    reportAbsent(downloads, found);
    if (release) {
      process.exitCode = 1;
      return;
    }
  }

  const inputs = await inputsOf(name, found.files.keys());
  if (isCurrent(name, inputs)) return;
  console.log(`${name}: writing`);
  replaceFiles(name, inputs, filesOf(name, await build(found.files)));
}

async function main(): Promise<void> {
  await Promise.all(Object.entries(SOURCES).map(([name, source]) => update(name, source)));
  writeFiles(rootIndex(Object.keys(SOURCES)));
  writeFiles(catalogueModules());
}

void main();
