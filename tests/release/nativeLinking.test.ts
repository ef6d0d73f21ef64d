// The steps of a native build that need no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const DEPENDENCIES = Object.keys(manifestOf('.').dependencies);

const run = (script, args) =>
  execFileSync(process.execPath, [join('node_modules', script), ...args], { encoding: 'utf8' });

/** Those that bring code for the system: a Gradle project, or a pod. */
function nativeDependencies(platform) {
  const isNative = (file) =>
    platform === 'android' ? file === 'android' : /^ios$|\.podspec$/.test(file);
  return DEPENDENCIES.filter(
    (name) => name !== 'react-native' && readdirSync(join('node_modules', name)).some(isNative),
  );
}

for (const platform of ['android', 'ios']) {
  const autolinking = (command) =>
    JSON.parse(
      run('expo-modules-autolinking/bin/expo-modules-autolinking.js', [
        command,
        '--json',
        '--platform',
        platform === 'ios' && command !== 'react-native-config' ? 'apple' : platform,
      ]),
    );

  // The command ends well whatever it finds, so its findings are read.
  test(`${platform}: autolinking finds each native library, and only one version of it`, () => {
    assert.deepEqual(autolinking('verify').duplicates, []);
    const linked = [
      ...autolinking('resolve').modules.map(({ packageName }) => packageName),
      ...Object.keys(autolinking('react-native-config').dependencies),
    ];
    assert.deepEqual(
      nativeDependencies(platform).filter((name) => !linked.includes(name)),
      [],
    );
  });

  test(`${platform}: React Native's codegen writes each library's interface`, (context) => {
    const output = mkdtempSync(join(tmpdir(), 'codegen-'));
    context.after(() => rmSync(output, { recursive: true }));
    // Without -f it writes a part into node_modules.
    run('react-native/scripts/generate-codegen-artifacts.js', [
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      output,
      '-f',
    ]);

    const written = readdirSync(output, { recursive: true }).map((path) => basename(path));
    const interfaces = nativeDependencies(platform)
      .map((name) => manifestOf(join('node_modules', name)).codegenConfig)
      .filter((config) => config && !config.includesGeneratedCode)
      .map(({ name }) => name);
    assert.ok(interfaces.includes('NotifeeSpec'));
    assert.deepEqual(
      interfaces.filter((name) => !written.includes(name)),
      [],
    );
  });
}
