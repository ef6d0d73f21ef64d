import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { SOUND_FILES } from '../../src/services/device/soundFiles';
import { shortClip } from './shortClip';
import { chime, sehriTone } from './tones';

export const FULL_AZAN = `${SOUND_FILES.full}.mp3`;
const SHORT_AZAN = `${SOUND_FILES.short}.wav`;
const ANDROID_RAW = 'android/app/src/main/res/raw';

function writeAll(folder: string, files: Record<string, Uint8Array | string>): void {
  mkdirSync(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
}

/** The modules behind sounds/index.d.ts. Android's player opens a raw resource by its name. */
function modulesFor(files: string[]): Record<string, string> {
  const names = files.map((file) => parse(file).name);
  const imports = files.map((file, index) => `import ${names[index]} from './${file}';\n`);
  const imported = `${imports.join('')}export const sources = { ${names.join(', ')} };\n`;
  const named = `export const sources = { ${names.map((name) => `${name}: '${name}'`).join(', ')} };\n`;
  return { 'index.js': imported, 'index.android.js': named };
}

export async function writeSounds(root: string, mp3: Uint8Array | undefined): Promise<void> {
  const tones = {
    [`${SOUND_FILES.sehri}.wav`]: sehriTone(),
    [`${SOUND_FILES.chime}.wav`]: chime(),
  };
  const files = mp3 ? { ...tones, [FULL_AZAN]: mp3, [SHORT_AZAN]: await shortClip(mp3) } : tones;

  rmSync(join(root, ANDROID_RAW), { recursive: true, force: true });
  writeAll(join(root, ANDROID_RAW), files);
  // Xcode stops if a listed file is missing, so the chime holds the short azan's place.
  writeAll(join(root, 'sounds'), {
    [SHORT_AZAN]: chime(),
    ...files,
    ...modulesFor(Object.keys(files)),
  });
}
