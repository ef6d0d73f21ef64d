import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { RECORDINGS } from '../../scripts/content/devotions/downloads';
import { withGain } from '../../scripts/content/devotions/mp3Gain';
import { nameMeanings } from '../../src/services/i18n/locales/en/nameMeanings';
import { NAME_LIST } from '../../src/services/library/names/list';
import { withDownloads } from '../support/devotionSources';

const REFERENCE = '../shared/reference/99-names.json';

test('there are 99 names, no two alike in Arabic, spelling or meaning', () => {
  const columns = [0, 1].map((column) => NAME_LIST.map((name) => name[column]));
  for (const values of [...columns, Object.values(nameMeanings)])
    expect(new Set(values).size).toBe(99);
});

test.each([
  ['ur', /^[\p{Script=Arabic}\p{M} ]+$/u, 'الحکیم'],
  ['bn', /^[\p{Script=Bengali}\u200c -]+$/u, 'আল-হাকীম'],
  ['tr', /^[^qwx]+$/i, 'El-Hakîm'],
  ['id', /^[^c]+$/, 'Al-Hakim'],
  ['fr', /^(?!.*(sh|[^o]u))/i, 'Al-Hakim'],
])('%s spells all 99 in its own way', (code, letters, fortySixth) => {
  const { nameSpellings } = require(`../../src/services/i18n/locales/${code}/nameSpellings`);
  expect([new Set(nameSpellings).size, nameSpellings[45]]).toEqual([99, fortySixth]);
  expect(nameSpellings.filter((name) => !letters.test(name))).toEqual([]);
});

(existsSync(REFERENCE) ? test : test.skip)(
  'their Arabic and order are an independent list’s',
  () => {
    const expected = JSON.parse(readFileSync(REFERENCE, 'utf8')).map(({ arabic }) => arabic);
    // The reference lacks this one's last shadda.
    expected[90] += '\u0651';
    expect(NAME_LIST.map(([arabic]) => arabic.normalize())).toEqual(
      expected.map((arabic) => arabic.normalize()),
    );
  },
);

test('each recording is filed under its own name and number', () => {
  const consonants = (text) => text.toLowerCase().replace(/[^a-z]|[aeiouwy]/g, '');
  expect(
    RECORDINGS.map(({ file }) => [Number(file.slice(11, 14)), consonants(file.slice(15, -4))]),
  ).toEqual(NAME_LIST.map(([, latin], index) => [index + 1, consonants(latin)]));
});

withDownloads('each recording is its original at another volume, and all are about as loud', () => {
  const script = [require.resolve('tsx/cli'), 'tests/support/measureRecordings.ts'];
  const results = JSON.parse(execFileSync(process.execPath, script, { encoding: 'utf8' }));
  const all = (figure) => results.map((result) => result[figure]);
  const spread = (figure) => Math.max(...all(figure)) - Math.min(...all(figure));
  expect(results).toHaveLength(99);
  expect(Math.min(...all('likeness'))).toBeGreaterThan(0.9999);
  expect(Math.max(...all('peak'))).toBeLessThan(1);
  expect(spread('before')).toBeGreaterThan(9);
  expect(spread('after')).toBeLessThan(4.5);
});

test('a file of another kind is refused', () => {
  expect(() => withGain(Buffer.alloc(400), 1)).toThrow('No stereo MPEG-1 Layer III frame');
});
