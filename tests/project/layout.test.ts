import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';

const ESLINT = join(dirname(require.resolve('eslint/package.json')), 'bin/eslint.js');

test.each([
  ['src/components/X.ts', "export { TodayPage } from '../pages/Today';"],
  ['src/pages/Today/X.ts', "export { Tabs } from '../../routes/Tabs';"],
  ['src/pages/Today/X.ts', "export { EventType } from 'react-native-notify-kit';"],
  ['src/services/places/x.ts', "export { useMinute } from '../../contexts/clock';"],
  ['src/services/core/x.ts', "export { records } from '../storage/records';"],
  ['src/services/core/x.ts', "export { string } from 'yup';"],
  ['src/components/plain/X.ts', "export { useRecord } from '../../contexts/records';"],
  [
    'src/services/x.ts',
    "import { strings } from './i18n/language'; export const a = strings().ok;",
  ],
  ['src/services/core/x.ts', 'export const now = Date.now();'],
])('lint refuses in %s: %s', (path, input) => {
  const { stdout } = spawnSync(process.execPath, [ESLINT, '--stdin', '--stdin-filename', path], {
    input,
    encoding: 'utf8',
  });
  expect(stdout).toMatch(/error .* (@typescript-eslint\/)?no-restricted-(imports|syntax)/);
});
