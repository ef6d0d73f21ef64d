// Where things are in the Quran. An ayah's `id` is its number in the whole, from 1 to 6,236.

export const SURAH_COUNT = 114;
export const JUZ_COUNT = 30;
export const AYAH_COUNT = 6236;

export const TRANSLATIONS = ['en', 'ur', 'id', 'tr', 'bn', 'fr'] as const;
export type Translation = (typeof TRANSLATIONS)[number];

export type AyahRef = { surah: number; ayah: number };

export type Surah = {
  number: number;
  arabic: string;
  /** By language: what its readers call it, and what that name means where it is not plain. */
  names: Record<'ar' | 'en', string> & Record<string, string>;
  meanings: Record<string, string>;
  isMeccan: boolean;
  firstId: number;
  ayahCount: number;
};

/** The id that begins each juz and each page of a print. */
export type Parts = { juzStarts: number[]; pageStarts: number[] };

/** Its own parts are the Madinah print's, unless it came from `inPrint`. */
export type Outline = Parts & {
  surahs: Surah[];
  prostrations: number[];
  /** Absent from a build without the line files. */
  prints?: { madinah: Parts; indopak: Parts };
};

/** How many of the ascending `starts` are at or before `id`: the number of the part that holds it. */
export function partOf(starts: readonly number[], id: number): number {
  const after = starts.findIndex((start) => start > id);
  return after < 0 ? starts.length : after;
}

export function surahOf({ surahs }: Outline, number: number): Surah {
  const surah = surahs[number - 1];
  if (!surah) throw new RangeError(`There is no surah ${number}`);
  return surah;
}

export function exists({ surahs }: Outline, { surah, ayah }: AyahRef): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= (surahs[surah - 1]?.ayahCount ?? 0);
}

export function idOf(outline: Outline, { surah, ayah }: AyahRef): number {
  return surahOf(outline, surah).firstId + ayah - 1;
}

export function refOf(outline: Outline, id: number): AyahRef {
  const { number, firstId } = surahOf(
    outline,
    outline.surahs.findIndex((surah) => id < surah.firstId + surah.ayahCount) + 1,
  );
  return { surah: number, ayah: id - firstId + 1 };
}

/** In the first surah the basmala is the first ayah, and the ninth has none. */
export function opensWithBasmala(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

/** As in `2:255`, which is also a bookmark's `refId`. */
export function refText({ surah, ayah }: AyahRef): string {
  return `${surah}:${ayah}`;
}

export function parseRefText(text: string): AyahRef {
  const [surah = NaN, ayah = NaN] = text.split(':').map(Number);
  return { surah, ayah };
}
