import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export const MAX_BYTECODE_MB = 4.5;

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles and compiles as a native release build does. Returns the bytecode's size in MB. */
export function compileBytecode(platform: (typeof PLATFORMS)[number]): number {
  const folder = join('build', platform);
  const bundle = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder, { recursive: true });

  const embed = `export:embed --platform ${platform} --dev false --minify false --entry-file index.js`;
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...embed.split(' '),
      '--bundle-output',
      bundle,
      '--assets-dest',
      folder,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const hermesc = join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform] ?? 'linux64-bin/hermesc',
  );
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle], {
    stdio: 'inherit',
  });
  return statSync(bytecode).size / 1e6;
}
