import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { CONTENT, TEXT_PREFIX, TEXT_SUFFIX } from './content/modules';

export const PLATFORMS = ['android', 'ios'] as const;
const SIZES = {
  code: { what: 'Code as Hermes bytecode', limit: 6.5 },
  total: { what: 'With all content and assets', limit: 45 },
  compressed: { what: 'The same compressed, as it is downloaded', limit: 22 },
};

type Size = { what: string; megabytes: number; limit: number };
export type Platform = (typeof PLATFORMS)[number];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const megabytes = (paths: string[]): number =>
  paths.reduce((sum, path) => sum + statSync(path).size, 0) / 1e6;

/** File by file, as in an APK or an IPA. */
const deflatedMegabytes = (paths: string[]): number =>
  paths.reduce((sum, path) => sum + deflateRawSync(readFileSync(path)).length, 0) / 1e6;

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => join(folder, path))
    .filter((path) => statSync(path).isFile());

/** What the native projects add for notifications. */
const nativeSounds = (platform: Platform): string[] =>
  platform === 'android'
    ? filesUnder('android/app/src/main/res/raw')
    : filesUnder('sounds').filter((path) => path.endsWith('.wav'));

function compile(script: string): string {
  const hermesc = join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform] ?? 'linux64-bin/hermesc',
  );
  const bytecode = `${script}.hbc`;
  // Both release builds write a source map, which takes the debug tables out of the bytecode.
  execFileSync(
    hermesc,
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecode, script],
    {
      stdio: 'inherit',
    },
  );
  return bytecode;
}

/** Where a release bundle is written. Its assets lie beside it. */
export const bundlePath = (name: string): string => join('build', name, 'index.bundle');

const assetsOf = (script: string): string => join(dirname(script), 'assets');

/** Every file that a build holds beside its code. */
export const shippedWith = (platform: Platform, script: string): string[] => [
  ...filesUnder(assetsOf(script)),
  ...nativeSounds(platform),
];

/** Runs the command that both native release builds run, and returns the script's path. */
export function bundle(platform: Platform, entry = 'index.js', name: string = platform): string {
  const script = bundlePath(name);
  const assets = assetsOf(script);
  rmSync(dirname(script), { recursive: true, force: true });
  mkdirSync(assets, { recursive: true });
  const embed = `export:embed --platform ${platform} --dev false --minify false --entry-file ${entry}`;
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...embed.split(' '),
      '--bundle-output',
      script,
      '--assets-dest',
      assets,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return script;
}

/** The bytecode of a script that holds the content's strings and nothing else. */
function measureTexts(): number {
  const script = join('build', 'texts.js');
  const texts = filesUnder(CONTENT)
    .filter((path) => path.endsWith(TEXT_SUFFIX))
    .map((path) => readFileSync(path, 'utf8').replace(TEXT_PREFIX, 'globalThis.text = '));
  writeFileSync(script, texts.join(''));
  return megabytes([compile(script)]);
}

let textMegabytes: number | undefined;

/** Bundles and compiles as a native release build does. The code is the bytecode less its texts. */
export function measureBuild(platform: Platform): Size[] {
  const script = bundle(platform);
  const bytecode = compile(script);
  const shipped = [bytecode, ...shippedWith(platform, script)];
  return [
    { ...SIZES.code, megabytes: megabytes([bytecode]) - (textMegabytes ??= measureTexts()) },
    { ...SIZES.total, megabytes: megabytes(shipped) },
    { ...SIZES.compressed, megabytes: deflatedMegabytes(shipped) },
  ];
}
