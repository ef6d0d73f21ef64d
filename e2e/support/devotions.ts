// In a build without the downloads, the pages are given small made-up files instead.
import { test } from '@playwright/test';
import { readFileSync, readdirSync } from 'node:fs';
import { toWav } from '../../scripts/sounds/wav';
import { HAS_DEVOTIONS, madeUpContent } from '../../tests/support/madeUpDevotions';

const RATE = 8000;

/** The built module that lists the source's files. */
function indexChunk() {
  return readdirSync('dist/assets').find((file) => {
    const code = file.endsWith('.js') ? readFileSync(`dist/assets/${file}`, 'utf8') : '';
    return code.includes('"devotions/presets":');
  });
}

/** Call it before the first of these pages opens. */
export async function ensureDevotions({ context }) {
  if (HAS_DEVOTIONS) return;
  test.info().annotations.push({ type: 'content', description: 'made-up files' });
  const tone = toWav(
    Float32Array.from({ length: 2 * RATE }, (_, at) => Math.sin(at / 3) / 9),
    RATE,
  );
  const content = JSON.stringify(madeUpContent((number) => `made-up/name_${number}.wav`));
  const body = `export const files = Object.fromEntries(Object.entries(${content}).map(
    ([name, data]) => [name, async () => ({ default: data })]));`;
  await context.route('**/made-up/*', (route) =>
    route.fulfill({ contentType: 'audio/wav', body: Buffer.from(tone) }),
  );
  await context.route(`**/${indexChunk()}`, (route) =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );
}
