// Each mistake is planted in a copy of the source, and lint must name it.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const run = (script, args, options) =>
  spawnSync(process.execPath, [resolve('node_modules', script), ...args], {
    encoding: 'utf8',
    maxBuffer: 1e8,
    ...options,
  });

const IMPORTS = [
  ['one-way', 'components/up.ts', "export { TodayPage } from '../pages/Today';"],
  ['one-way', 'pages/Today/up.ts', "export { Tabs } from '../../routes/Tabs';"],
  ['one-way', 'contexts/late.ts', "export const page = () => import('../pages/Today');"],
  ['one-way', 'services/places/up.ts', "export * from '../../contexts/clock';"],
  ['one-way', 'services/storage/up.ts', "export * from '../library/bookmarks';"],
  ['one-way', 'services/core/basics/up.ts', "export type { Site } from '../times/types';"],
  ['no-circles', 'services/times/a.ts', "import type { B } from './b'; export type A = B[];"],
  ['no-circles', 'services/times/b.ts', "import type { A } from './a'; export type B = A[];"],
  ['pure-core', 'services/core/times/yup.ts', "export { string } from 'yup';"],
  ['no-react', 'services/times/hook.ts', "export const react = () => import('react');"],
  ['no-react', 'services/times/store.ts', "export { create } from 'zustand';"],
  ['behind-an-adapter', 'pages/Today/notify.ts', "export * from 'react-native-notify-kit';"],
  ['behind-an-adapter', 'pages/Today/audio.ts', "export * from 'expo-audio';"],
  ['behind-an-adapter', 'services/times/os.ts', "export { Platform } from 'react-native';"],
  ['plain-component', 'components/plain/store.ts', "export * from '../../contexts/records';"],
];

describe('imports', () => {
  let folder;
  const cruise = () =>
    run('.bin/depcruise', ['src', '--output-type', 'json', '--preserve-symlinks'], { cwd: folder });

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'layout-'));
    for (const name of ['src', '.dependency-cruiser.mjs']) {
      cpSync(name, join(folder, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('each forbidden import is refused by its rule, and nothing else is', () => {
    for (const [, path, text] of IMPORTS) writeFileSync(join(folder, 'src', path), text);
    const refusals = JSON.parse(cruise().stdout).summary.violations.flatMap(
      ({ rule, from, cycle }) =>
        (cycle?.map(({ name }) => name) ?? [from]).map((path) => `${rule.name} ${path}`),
    );
    expect(new Set(refusals)).toEqual(
      new Set(IMPORTS.map(([rule, path]) => `${rule} src/${path}`)),
    );
  });

  test.each(['src/services/loose.ts', 'src/utils.ts'])('%s has no room', (path) => {
    writeFileSync(join(folder, path), '');
    const { status, stderr } = cruise();
    rmSync(join(folder, path));
    expect(status).not.toBe(0);
    expect(stderr).toContain('not listed in its order');
  });
});

test.each([
  [
    'src/services/times/x.ts',
    "import { strings } from '../i18n/language'; export const a = strings().ok;",
  ],
  ['src/services/core/times/x.ts', 'export const now = Date.now();'],
])('lint refuses in %s: %s', (path, input) => {
  const { stdout } = run('eslint/bin/eslint.js', ['--stdin', '--stdin-filename', path], { input });
  expect(stdout).toMatch(/error .* no-restricted-syntax/);
});
