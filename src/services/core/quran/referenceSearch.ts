// Finds the part of the Quran that a search names.
import { soundOf } from '../basics/wordSearch/soundOf';
import { topicOf } from '../basics/wordSearch/topic';
import { typedKey } from '../basics/wordSearch/wordKey';
import { hasPage } from './prints';
import { JUZ_COUNT, SURAH_COUNT, exists } from './quranOutline';
import type { AyahRef, Outline, Surah } from './quranOutline';
import { readReference } from './referenceWords';
import type { Typed } from './referenceWords';
import { readSurahEnd } from './surahEnds';
import type { SurahEnd } from './surahEnds';
import { surahFinder } from './surahSearch';
import type { NamedSurahs } from './surahSearch';

export type Reference =
  | { kind: 'ayah'; ayah: AyahRef }
  | { kind: 'surah'; surah: Surah }
  | { kind: 'juz'; juz: number; isPara: boolean }
  | { kind: 'page'; page: number };

export type References = {
  sure: Reference[];
  /** Surahs whose names only begin or sound like the search. */
  maybe: Surah[];
  /** The search is a reference and no more, so its words are not sought. */
  isWhole: boolean;
  /** A number that was typed is not among those of its kind. */
  beyond?: { kind: Reference['kind']; last: number; surah?: Surah };
};

const NONE: References = { sure: [], maybe: [], isWhole: false };
const only = (...sure: Reference[]): References => ({ sure, maybe: [], isWhole: true });
const asSurah = (surah: Surah): Reference => ({ kind: 'surah', surah });

function bySound<Value>(table: [Value, string][]): Map<string, Value> {
  return new Map(
    table.flatMap(([value, names]) =>
      names.split(', ').map((name) => [soundOf(typedKey(name)), value]),
    ),
  );
}

const JUZ_NAMES = bySound([
  [28, 'Qad Sami’a, Qad Sami Allah, قد سمع, قد سمع الله'],
  [29, 'Tabarak, Tabaraka, Tabarakallazi, تبارك, تبارك الذي, তাবারাক'],
  [30, 'Amma, عم, আম, আম্মা'],
]);
const LAST_JUZ_AS_ONE_WORD = bySound([[30, 'Juzamma, Ampara, আমপারা']]);

/** Without the word for an ayah, where that stands alone. */
const AYAH_NAMES = bySound<AyahRef>([
  [
    { surah: 2, ayah: 255 },
    'Kursi, al-Kursi, Throne, The Throne, du Trône, ul Kursi, Ayatul Kursi, Ayatal Kursi, Aytul Kursi, Ayatoul Koursiy, الكرسي, কুরসি, আয়াতুল কুরসি, আয়তুল কুরসি, আয়তাল কুরসি',
  ],
  [
    { surah: 2, ayah: 285 },
    'Amanar Rasul, Amenerrasulü, Amana ar-Rasul, Amana Rasul, خواتيم البقرة, أواخر البقرة',
  ],
  // The Quran has these subjects without these words, and so have most translations.
  [{ surah: 2, ayah: 187 }, 'Sehri, Suhoor, Sahur, Iftar, سحور, إفطار, سحری, সেহরি, ইফতার'],
  [{ surah: 18, ayah: 65 }, 'Khidr, al-Khidr, Khidir, Khizar, Hızır, خضر, الخضر, খিজির'],
  [{ surah: 5, ayah: 6 }, 'Wudu, Wudhu, Abdest, Ablution, Ablutions, Tayammum, وضو, الوضوء, ওযু'],
  [{ surah: 17, ayah: 79 }, 'Tahajjud, Teheccüd, التهجد, তাহাজ্জুদ'],
  [{ surah: 2, ayah: 183 }, 'الصوم'],
  [{ surah: 4, ayah: 11 }, 'الميراث, المواريث'],
]);

/** Parts that the app does not count. Each sounds like some surah's name. */
const OTHER_PARTS = /^(?:al |ال)?(?:hi[zs]i?b|manzil|ruku|حزب|منزل|ركوع)$/;
/** A shorter beginning is that of too many names to say whose ayah is meant. */
const TELLING_START = 3;

function juzNumbered(juz: number, isPara: boolean): References {
  if (juz >= 1 && juz <= JUZ_COUNT) return only({ kind: 'juz', juz, isPara });
  return { ...only(), beyond: { kind: 'juz', last: JUZ_COUNT } };
}

function pageNumbered(outline: Outline, page: number): References {
  if (hasPage(outline, page)) return only({ kind: 'page', page });
  return { ...only(), beyond: { kind: 'page', last: outline.pageStarts.length } };
}

function inSurah(outline: Outline, number: number, ayah: number | undefined): References {
  const surah = outline.surahs[number - 1];
  if (!surah) return { ...only(), beyond: { kind: 'surah', last: SURAH_COUNT } };
  if (ayah === undefined) return only(asSurah(surah));
  if (exists(outline, { surah: number, ayah }))
    return only({ kind: 'ayah', ayah: { surah: number, ayah } });
  return { ...only(asSurah(surah)), beyond: { kind: 'ayah', last: surah.ayahCount, surah } };
}

const namedAyah = (name: string): AyahRef | undefined => AYAH_NAMES.get(soundOf(typedKey(name)));

function byNameAlone(
  { name, labels }: Typed,
  { sure, maybe }: NamedSurahs,
  topic: string | undefined,
): References {
  const sound = soundOf(name);
  const isJuz = labels.includes('juz') || labels.includes('para');
  const juz = (isJuz ? JUZ_NAMES : LAST_JUZ_AS_ONE_WORD).get(sound);
  if (juz) return juzNumbered(juz, false);
  const ayah = namedAyah(name) ?? namedAyah(topic ?? '');
  if (ayah) return { ...NONE, sure: [{ kind: 'ayah', ayah }] };
  const surahs = sure.length > 0 ? sure : maybe;
  if (labels.includes('surah') && surahs.length > 0) return only(...surahs.map(asSurah));
  return { ...NONE, sure: sure.map(asSurah), maybe };
}

function likeliest(name: string, { sure, maybe }: NamedSurahs): Surah | undefined {
  const isTelling = name.length >= TELLING_START && !OTHER_PARTS.test(name);
  return sure[0] ?? (isTelling ? maybe[0] : undefined);
}

/** Its words are still sought, in case it is no reference. */
function byEnd(end: SurahEnd, named: NamedSurahs): References | undefined {
  const surah = end.isCertain ? likeliest(end.name, named) : named.sure[0];
  if (!surah) return undefined;
  const ayah = end.isLast ? Math.max(1, surah.ayahCount - end.count + 1) : 1;
  return { ...NONE, sure: [{ kind: 'ayah', ayah: { surah: surah.number, ayah } }] };
}

/** Of the parts that a search names, the narrowest. */
function byNumbers(outline: Outline, typed: Typed, named: Surah | undefined): References {
  const { name, labelled, others, pair, isRange } = typed;
  // Any words may stand around a true `2:255`.
  if (pair && exists(outline, { surah: pair[0], ayah: pair[1] })) return inSurah(outline, ...pair);
  if (name && !named) return NONE;
  if (pair) return inSurah(outline, ...pair);

  const juz = labelled.juz ?? labelled.para;
  if (labelled.ayah === undefined) {
    const page = labelled.page ?? (juz === undefined ? undefined : others[0]);
    if (page !== undefined && !isRange) return pageNumbered(outline, page);
    if (labelled.page !== undefined) return pageNumbered(outline, labelled.page);
    if (juz !== undefined) return juzNumbered(juz, labelled.juz === undefined);
  }

  // A name often stands beside its own number.
  const repeatsName =
    (others.length > 1 || typed.beginsWithNumber) && others[0] === named?.number && !isRange;
  const numbers = [named?.number ?? labelled.surah ?? [], others.slice(repeatsName ? 1 : 0)].flat();
  const [surah, ayah] = numbers;
  return surah === undefined ? NONE : inSurah(outline, surah, labelled.ayah ?? ayah);
}

/** Pages are those of the outline. `languages` are those that the user reads. */
export function referenceFinder(
  outline: Outline,
  languages: (keyof Surah['names'])[],
): (query: string) => References {
  const findSurahs = surahFinder(outline.surahs, languages);
  return (query) => {
    const typed = readReference(query);
    const end = namedAyah(typed.name) ? undefined : readSurahEnd(query);
    const ended = end && byEnd(end, findSurahs(end.name));
    if (ended) return ended;

    const named = findSurahs(typed.name);
    if (typed.others.length === 0 && Object.keys(typed.labelled).length === 0)
      return byNameAlone(typed, named, topicOf(query));
    const found = byNumbers(outline, typed, likeliest(typed.name, named));
    // The letter that names surah 38 is also Arabic's short word for a page.
    const [page = NaN] = typed.others;
    if (typed.name !== 'ص' || typed.labels.length > 0 || typed.pair || !hasPage(outline, page))
      return found;
    return only(...(found.beyond ? [] : found.sure), { kind: 'page', page });
  };
}
