import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT, TEXT_PREFIX, TEXT_SUFFIX } from './content/modules';

export const PLATFORMS = ['android', 'ios'] as const;
export const MAX_MB = { code: 6, total: 35 };

type Platform = (typeof PLATFORMS)[number];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const megabytes = (paths: string[]): number =>
  paths.reduce((sum, path) => sum + statSync(path).size, 0) / 1e6;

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

function bundle(platform: Platform, script: string, assets: string): void {
  const embed = `export:embed --platform ${platform} --dev false --minify false --entry-file index.js`;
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
}

/** A script that holds the content's strings and nothing else. */
function contentAlone(): string {
  return filesUnder(CONTENT)
    .filter((path) => path.endsWith(TEXT_SUFFIX))
    .map((path) => readFileSync(path, 'utf8').replace(TEXT_PREFIX, 'globalThis.text = '))
    .join('');
}

/**
 * Bundles and compiles as a native release build does. `code` is the bytecode less the content's
 * texts, and `total` is the bytecode with every asset and sound, both in MB.
 */
export function measureBuild(platform: Platform): typeof MAX_MB {
  const folder = join('build', platform);
  const script = join(folder, 'index.bundle');
  const texts = join(folder, 'texts.js');
  const assets = join(folder, 'assets');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(assets, { recursive: true });

  bundle(platform, script, assets);
  writeFileSync(texts, contentAlone());
  const bytecode = compile(script);
  return {
    code: megabytes([bytecode]) - megabytes([compile(texts)]),
    total: megabytes([bytecode, ...filesUnder(assets), ...nativeSounds(platform)]),
  };
}
