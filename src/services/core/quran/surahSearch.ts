import { plainDigits } from '../basics/plainDigits';
import { searchKey, searchWords } from '../basics/searchKey';
import { JUZ_COUNT, exists } from './quranOutline';
import type { AyahRef, Outline, Surah } from './quranOutline';

/** Names in common use besides those that the sources give. */
const OTHER_NAMES: Record<number, string[]> = {
  1: ['Al-Hamd'],
  3: ['Imran', 'Al Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  20: ['طاها'],
  21: ['Al-Anbiya'],
  36: ['ياسين'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'حم السجدة'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  93: ['Dhuha'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح'],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Lahab', 'Tabbat', 'اللهب'],
  112: ['At-Tawhid', 'التوحيد'],
};
const THRONE_VERSE = { surah: 2, ayah: 255 };

// These are tested against folded text.
const WORD_FOR_SURAH = /^(s[uo]+r[ae][ht]?|سور[هت]|সূরা|সুরা) | (suresi|surah?)$/;
const WORD_FOR_JUZ = /^(juz+|cuz|para|parah|sipara|(ال)?جزء?|پاره|পারা) ?(\d+)$/;
/** `2 255`, with a name before it or a range's end after it, or `baqarah 255`. */
const REFERENCE = /^(?:(?:\D+ )?(\d+)|(\D+?)) (?:(?:ayah?|ayat|verse) )?(\d+)(?: \d+)?$/;
const NAME_OF_THRONE_VERSE = /(kursi|كرسي)$/;

const ARTICLE = /^([aeu](l|[tdsz]h?|[nr]) |[aeu]l|ال|a([tdsz]h?|[nr])(?=\3))/;

/** Ways of writing one sound in Latin letters. */
const SOUNDS: [RegExp, string][] = [
  [/ee|ie/g, 'i'],
  [/oo|ou/g, 'u'],
  [/(?<=a)[wv]/g, 'u'],
  [/(?<=[ae])y(?![aeiou])/g, 'i'],
  [/q/g, 'k'],
  [/v/g, 'w'],
  [/dh|dz/g, 'z'],
  [/th|ts|sh|sy/g, 's'],
  [/([kg])h/g, '$1'],
  [/e/g, 'a'],
  [/o/g, 'u'],
  [/(.)\1+/g, '$1'],
  [/(?<=a)h$/, ''],
];

const soundOf = (key: string): string =>
  SOUNDS.reduce((text, [written, sound]) => text.replace(written, sound), key);

/** A name as it sounds, with and without its article. */
function formsOf(name: string): string[] {
  const words = searchWords(name);
  return [words, words.replace(ARTICLE, '')].map((form) => soundOf(searchKey(form)));
}

const consonants = (form: string): string => form.replace(/[aiuy]/g, '').replace(/z/g, 'd');

/** From the surest to the loosest. */
const LIKENESSES: ((name: string, typed: string) => boolean)[] = [
  (name, typed) => name === typed,
  (name, typed) => name.startsWith(typed),
  (name, typed) => typed.length > 2 && name.includes(typed),
  (name, typed) => consonants(typed).length > 2 && consonants(name) === consonants(typed),
];

export type References = { surahs: Surah[]; ayah?: AyahRef; juz?: number };

/** Makes a search for a surah by number or name, an ayah by its reference, or a juz. */
export function referenceFinder(outline: Outline): (query: string) => References {
  const named = outline.surahs.map((surah) => {
    const names = [...Object.values(surah.names), ...(OTHER_NAMES[surah.number] ?? [])];
    const titles = Object.values(surah.meanings).map((title) => title.replace(/^The /, ''));
    return { surah, forms: [names.flatMap(formsOf), titles.flatMap(formsOf)] };
  });

  function byName(name: string): Surah[] {
    const typed = formsOf(name.replace(/^the /, '')).filter(Boolean);
    const alike = (isAlike: (typeof LIKENESSES)[number]): Surah[] =>
      [0, 1].flatMap((kind) =>
        typed.flatMap((form) =>
          named
            .filter(({ forms }) => forms[kind]?.some((other) => isAlike(other, form)))
            .map(({ surah }) => surah),
        ),
      );
    const [same = [], begun = [], within = [], loose = []] = LIKENESSES.map(alike);
    const sure = [...same, ...begun];
    return [...new Set(sure.length > 0 ? sure : [...within, ...loose])];
  }

  return (query) => {
    const text = searchWords(plainDigits(query)).replace(WORD_FOR_SURAH, '');
    if (NAME_OF_THRONE_VERSE.test(text)) return { surahs: [], ayah: THRONE_VERSE };
    const juz = Number(WORD_FOR_JUZ.exec(text)?.[3]);
    if (juz >= 1 && juz <= JUZ_COUNT) return { surahs: [], juz };

    const [, digits, name = digits ?? text, ayah] = REFERENCE.exec(text) ?? [];
    const surahs = /^\d+$/.test(name)
      ? outline.surahs.filter(({ number }) => number === Number(name))
      : byName(name);
    const ref = surahs[0] && { surah: surahs[0].number, ayah: Number(ayah) };
    return ref && exists(outline, ref) ? { surahs: [], ayah: ref } : { surahs };
  };
}
