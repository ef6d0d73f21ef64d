// Joins each translation's files as English's index joins its own, so that none needs an index.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_CODES } from '../../src/services/i18n/languages';
import { CONTENT, loaders } from './modules';
import type { Files } from './modules';

const LOCALES = 'src/services/i18n/locales';
/** A translation's dates are CLDR's. */
const ENGLISH_ONLY = 'dateWords';

const fromRoot = (path: string): string => join(__dirname, '../..', path);

function catalogueOf(code: string, parts: string[]): string {
  const missing = parts.filter((part) => !existsSync(fromRoot(`${LOCALES}/${code}/${part}.ts`)));
  if (missing.length > 0) throw new Error(`${LOCALES}/${code} lacks ${missing.join(', ')}.`);
  return [
    ...parts.map((part) => `import { ${part} } from '../../${LOCALES}/${code}/${part}';\n`),
    `export const catalogue = { ${parts.map((part) => `...${part}`).join(', ')} };\n`,
  ].join('');
}

export function catalogueModules(): Files {
  const index = readFileSync(fromRoot(`${LOCALES}/en/index.ts`), 'utf8');
  const parts = (index.match(/(?<=\.\.\.)\w+/g) ?? []).filter((part) => part !== ENGLISH_ONLY);
  const codes = LANGUAGE_CODES.filter((code) => code !== 'en');
  const paths = codes.map((code): [string, string] => [code, `catalogues/${code}.js`]);
  return new Map([
    [`${CONTENT}/catalogues.js`, loaders('catalogues', paths)],
    ...paths.map(([code, path]) => [`${CONTENT}/${path}`, catalogueOf(code, parts)] as const),
  ]);
}
