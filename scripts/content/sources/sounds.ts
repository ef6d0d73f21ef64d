// Notifications open these by name from the native projects, so they are not loaded as content.
import { join, parse } from 'node:path';
import { SILENCE_FILE, SOUND_FILES } from '../../../src/services/device/audio/soundFiles';
import { fajrAzan } from '../../sounds/fajrAzan';
import { shortClip } from '../../sounds/shortClip';
import { chime, sehriTone, silence } from '../../sounds/tones';
import { GITHUB_ADVICE, fromGitHub } from '../source';
import type { Output, Source } from '../source';

const RECORDING_FILE = 'aaqib-azeez.mp3';
const RECORDING_URL =
  'https://commons.wikimedia.org/wiki/Special:FilePath/The_Adhan_-_Muslim_Call_to_Prayer_-_Aaqib_Azeez.mp3';
const { AZAN_FOLDER = '../shared/audio', AZAN_URL = RECORDING_URL } = process.env;

const FAJR_FILE = 'fajr-malmo.mp3';

const FAJR_AZAN = `${SOUND_FILES.fajr}.mp3`;
const FULL_AZAN = `${SOUND_FILES.full}.mp3`;
const SHORT_AZAN = `${SOUND_FILES.short}.wav`;

function into(folder: string, files: Record<string, Uint8Array | string>): Output[] {
  return Object.entries(files).map(([name, data]) => ({
    kind: 'native',
    name: `${folder}/${name}`,
    data,
  }));
}

/** A module behind sounds/index.d.ts. A sound with no `native` expression is imported as an asset. */
function moduleFor(
  files: string[],
  native: (file: string) => string | undefined,
  head = '',
): string {
  const imports = files
    .filter((file) => !native(file))
    .map((file) => `import ${parse(file).name} from './${file}';\n`);
  // Getters, so that nothing is asked of the phone until a sound plays.
  const fields = files.map((file) => {
    const { name } = parse(file);
    return `get ${name}() { return ${native(file) ?? name}; }`;
  });
  return `${head}${imports.join('')}export const sources = { ${fields.join(', ')} };\n`;
}

/** A phone's player opens what its native project already holds, so no sound ships twice. */
function modulesFor(files: string[]): Record<string, string> {
  return {
    'index.js': moduleFor(files, () => undefined),
    'index.android.js': moduleFor(files, (file) => `'${parse(file).name}'`),
    'index.ios.js': moduleFor(
      // No alert on iOS can play it.
      files.filter((file) => file !== FAJR_AZAN),
      (file) => (file.endsWith('.wav') ? `Paths.join(Paths.bundle, '${file}')` : undefined),
      "import { Paths } from 'expo-file-system';\n",
    ),
  };
}

export const sounds: Source = {
  downloads: {
    what: 'the azan recordings',
    otherwise: 'a shorter azan or the chime plays in their place',
    advice: `Save ${RECORDING_URL} as ${RECORDING_FILE}, and name its folder in AZAN_FOLDER. For ${FAJR_FILE}: ${GITHUB_ADVICE}`,
    files: [
      {
        file: RECORDING_FILE,
        paths: [join(AZAN_FOLDER, RECORDING_FILE), join('sounds', FULL_AZAN)],
        url: AZAN_URL,
        bytes: 1448294,
        sha256: '0faa59e2028bbb2f60a670b53ec89ffcf628f3c195b43fb41d9bdbc99000c1b3',
      },
      fromGitHub({
        file: FAJR_FILE,
        repository: 'MenuCloud-Berlin/salati-tv-build',
        commit: '8a86a3f7aec84eff7470ac0da3cc3f4584a39b41',
        path: 'assets/audio/azan/fajr.mp3',
        bytes: 1464264,
        sha256: '303e979b53d779d298b814240a8215c4450617d3ecdc27ab7f7d3c9968666bc1',
      }),
    ],
  },

  async build(downloaded) {
    const mp3 = downloaded.get(RECORDING_FILE);
    const fajr = downloaded.get(FAJR_FILE);
    const files = {
      [`${SOUND_FILES.sehri}.wav`]: sehriTone(),
      [`${SOUND_FILES.chime}.wav`]: chime(),
      ...(mp3 && { [FULL_AZAN]: mp3, [SHORT_AZAN]: await shortClip(mp3) }),
      ...(fajr && { [FAJR_AZAN]: fajrAzan(fajr) }),
    };
    return [
      ...into('android/app/src/main/res/raw', files),
      ...into('sounds', { [`${SILENCE_FILE}.wav`]: silence() }),
      // Xcode stops if a listed file is missing, so the chime holds the short azan's place.
      ...into('sounds', { [SHORT_AZAN]: chime(), ...files, ...modulesFor(Object.keys(files)) }),
    ];
  },
};
