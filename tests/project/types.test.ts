// Mistakes that must not compile. Each is checked as if it were a file of src/routes.
import { resolve } from 'node:path';
import ts from 'typescript';

const PRELUDE = `
import { useNavigation } from '@react-navigation/native';
import type { Strings } from '../services/i18n/catalogue';
import { linkTo } from '../services/navigation/links';
import { setBell } from '../services/storage/records/bells';
import { definePages } from './definePages';
import type {} from './types';
declare const en: Strings;
const { navigate } = useNavigation();
`;

const SOUND = [
  "definePages({ Settings: () => import('../pages/Settings') });",
  "navigate('EditPlace', { placeId: 'a' });",
  "linkTo('PrayerTimes');",
  "setBell('asr', 'azan');",
  "({ ...en, back: 'Geri', tooLong: (limit) => `En çok ${limit}` }) satisfies Strings;",
];
const MISTAKES = [
  "definePages({ Alarms: () => import('../pages/Settings') });",
  "navigate('Nowhere');",
  "navigate('EditPlace');",
  "linkTo('EditPlace', { id: 'a' });",
  "setBell('asr', 'banana');",
  '({ ...en, back: undefined }) satisfies Strings;',
  '({ ...en, tooLong: (limit: string) => limit }) satisfies Strings;',
];

test('a miswired page, a bad value and an incomplete language fail to compile', () => {
  const path = resolve('src/routes/mistakes.ts');
  const text = PRELUDE + [...SOUND, ...MISTAKES].join('\n');
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, '.');
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => (resolve(name) === path ? text : ts.sys.readFile(name));
  const program = ts.createProgram([path], options, host);
  const file = program.getSourceFile(path);
  const refused = program
    .getSemanticDiagnostics(file)
    .map(({ start }) => text.split('\n')[file.getLineAndCharacterOfPosition(start).line]);
  expect([...new Set(refused)]).toEqual(MISTAKES);
});
