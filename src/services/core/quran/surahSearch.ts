import { onceForEach } from '../basics/onceForEach';
import { termFor } from '../basics/wordSearch/matcher';
import { differsInVowels, soundOf } from '../basics/wordSearch/soundOf';
import { typedKey } from '../basics/wordSearch/wordKey';
import type { Surah } from './quranOutline';

/** Names in common use besides each language's own. */
const OTHER_NAMES: Record<number, string> = {
  1: 'Al-Hamd, Umm al-Kitab, الحمد, أم الكتاب',
  3: 'Imran, Aal-e-Imran, عمران, ইমরান',
  9: 'Bara’ah, Toba, براءة',
  12: 'Youssef',
  17: 'Bani Isra’il, আল-ইসরা',
  20: 'طاها, ত্বোয়া-হা',
  32: 'Alif Lam Mim Sajdah, সিজদা',
  36: 'ياسين',
  40: 'Al-Mu’min, গাফির',
  41: 'Ha Mim Sajdah, Ha Mim As-Sajdah, হা-মীম সাজদা, হা-মীম সেজদাহ, ফুসসিলাত',
  45: 'Al-Jatiya',
  48: 'Al-Fatah',
  62: 'Jumma, জুমা',
  67: 'Tabarak, تبارك',
  68: 'Nun, ن, نون',
  71: 'Nooh',
  74: 'Al-Mouddattir',
  76: 'Ad-Dahr, আল-ইনসান',
  78: 'Amma, عم',
  93: 'Wad-Duha',
  94: 'Al-Inshirah, Alam Nashrah, الانشراح, আলাম নাশরাহ, আশ-শারহ',
  96: 'Iqra, اقرأ',
  99: 'যালযালা',
  102: 'At-Takatour',
  105: 'Alam Tara, Elemtere',
  108: 'Al-Kawtar',
  111: 'Tabbat, تبت, আল-মাসাদ',
  112: 'At-Tawhid, التوحيد, المعوذات',
  113: 'المعوذتين, المعوذات',
  114: 'المعوذتين, المعوذات',
};

// These are tested against folded text.
const ARTICLE =
  /^([aeu](l|[tdsz]h?|[nr]|sy|ch|dz|ts) |[aeu]l|a([tdsz]h?|[nr]|sy|ch)(?=\3)|ال|আ[লনতরদসজ] )(?=..)/;
const ARTICLE_OF_MEANING = /^(the|les?|la|l) /;

type Form = { key: string; sound: string };

/** A name with and without its article. */
function formsOf(words: string): Form[] {
  return [...new Set([words, words.replace(ARTICLE, '')])]
    .filter(Boolean)
    .map((form) => ({ key: form.replaceAll(' ', ''), sound: soundOf(form) }));
}

/** A last vowel, as in Indonesian and French, or Bengali's "of". */
const ENDING = /(..)(?:[eiu]|\u09c7র|(?<=\u09be)র)$/;

/** Indonesian writes "th" and "o" for a heavy "t" and "a". */
function readingsOf(words: string): Form[] {
  const heavy = words.replaceAll('th', 't').replaceAll('o', 'a');
  return [heavy, words.replace(ENDING, '$1'), heavy.replace(ENDING, '$1')].flatMap(formsOf);
}

const meaningKey = (meaning: string): string =>
  typedKey(meaning.replace(/^l['’]/i, '')).replace(ARTICLE_OF_MEANING, '');

/** `sure` are named by what was typed. `maybe` only begin or sound like it. */
export type NamedSurahs = { sure: Surah[]; maybe: Surah[] };

type Entry = { surah: Surah; forms: Form[]; allMeanings: string[] };

/** Folds every name once. It can be called ahead, to spare the first search. */
export const indexNames = onceForEach((surahs: Surah[]): Entry[] =>
  surahs.map((surah) => {
    const others = OTHER_NAMES[surah.number]?.split(', ') ?? [];
    const names = new Set([...Object.values(surah.names), ...others].map(typedKey));
    const allMeanings = Object.values(surah.meanings).map(meaningKey);
    return { surah, forms: [...names].flatMap(formsOf), allMeanings };
  }),
);

/** Finds a surah by its name or meaning. A meaning outside `languages` may be a chance word. */
export function surahFinder(surahs: Surah[], languages: string[]): (words: string) => NamedSurahs {
  const entries = indexNames(surahs).map((entry) => ({
    ...entry,
    meanings: [...new Set(languages)]
      .flatMap((code) => entry.surah.meanings[code] ?? [])
      .map(meaningKey),
  }));

  const named = (typed: Form[], isAlike: (name: Form, typed: Form) => boolean): Surah[] =>
    typed.flatMap((form) =>
      entries
        .filter(({ forms }) => forms.some((name) => isAlike(name, form)))
        .map(({ surah }) => surah),
    );
  const meaning = (isAlike: (meaning: string) => boolean): Surah[] =>
    entries.filter(({ meanings }) => meanings.some(isAlike)).map(({ surah }) => surah);
  const firstFound = (...tries: (() => Surah[])[]): Surah[] =>
    tries.reduce<Surah[]>((found, attempt) => (found.length > 0 ? found : attempt()), []);

  return (words) => {
    const [typed, meant] = [formsOf(words), meaningKey(words)];
    if (typed.length === 0) return { sure: [], maybe: [] };
    const sounding = named(typed, (name, { sound }) => name.sound === sound);
    const spelling = (forms: Form[]): Surah[] => named(forms, (name, { key }) => name.key === key);
    const spelt = spelling(typed);
    // Many plain words sound like a name, as "niche" does. "Yousef" is a known spelling of one.
    const otherwise = termFor(words, () => false)?.flat() ?? [];
    const known = spelling(otherwise.map(typedKey).flatMap(formsOf));
    const sure = new Set([
      ...(spelt.length > 0 ? spelt : sounding.filter((surah) => known.includes(surah))),
      ...meaning((key) => key === meant || `l${key}` === meant),
    ]);
    const near = [
      ...sounding,
      ...named(readingsOf(words), (name, { sound }) => name.sound === sound),
      ...named(typed, (name, { key }) => name.key.startsWith(key)),
      ...named(typed, (name, { sound }) => sound.length > 1 && name.sound.startsWith(sound)),
      ...meaning((key) => meant.length > 2 && ` ${key}`.includes(` ${meant}`)),
      ...entries.filter(({ allMeanings }) => allMeanings.includes(meant)).map(({ surah }) => surah),
    ];
    const maybe = firstFound(
      () => [...sure, ...near],
      () => named(typed, (name, { sound }) => sound.length > 3 && name.sound.includes(sound)),
      () =>
        named([...typed, ...readingsOf(words)], (name, { sound }) =>
          differsInVowels(sound, name.sound),
        ),
    );
    return { sure: [...sure], maybe: [...new Set(maybe)].filter((surah) => !sure.has(surah)) };
  };
}
