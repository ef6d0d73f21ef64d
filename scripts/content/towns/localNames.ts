// GeoNames' list does not say which language a name is in, so its letters and its sound must tell.
import { townSound } from '../../../src/services/core/places/townKey';
import { usesArabicScript } from '../../../src/services/i18n/languages';
import type { LanguageCode } from '../../../src/services/i18n/languages';
import type { RawTown } from './readTowns';

/** `telling` marks a name as the language's own, and `foreign` as Kurdish, Uyghur or Persian. */
type Script = { spelt: RegExp; telling?: RegExp; foreign?: RegExp };

const SCRIPTS: Partial<Record<LanguageCode, Script>> = {
  ar: {
    spelt: /^[\u0621-\u063a\u0641-\u0652\d ]+$/,
    telling: /^ال|^[أإ]|ة/,
    foreign: /^ئ|[ةى][^ ]|[^ ل]أ/,
  },
  ur: {
    spelt: /^(?:[ءآؤئابت-غفقل-نوپٹچڈڑژکگںھہۂیے ]|\u0670)+$/,
    telling: /[ٹڈڑںھہے]/,
    foreign: /^ئ/,
  },
  bn: { spelt: /^[\u0980-\u09e3 ]+$/ },
};

function ownName(town: RawTown, language: LanguageCode): string | undefined {
  const script = SCRIPTS[language];
  if (!script) return undefined;
  const isSpelt = (name: string): boolean => script.spelt.test(name);
  const written = town.written.find(isSpelt);
  if (written) return written;

  // An old name, or a slip of GeoNames', does not sound like today's.
  const rank = (name: string): number => (script.telling?.test(name) ? 0 : 1);
  return town.aliases
    .map((name) => name.normalize().replace(/[\u064b-\u0652\u0640\p{Cf}]/gu, ''))
    .filter(
      (name) =>
        isSpelt(name) &&
        !script.foreign?.test(name) &&
        [town.name, ...town.own].map(townSound).includes(townSound(name)),
    )
    .sort((a, b) => rank(a) - rank(b))[0];
}

/** The name in a language's script, if the town has one that can be trusted. */
export function localName(town: RawTown, language: LanguageCode): string | undefined {
  return ownName(town, language) ?? (usesArabicScript(language) ? ownName(town, 'ar') : undefined);
}
