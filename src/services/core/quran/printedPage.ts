// Sets a page's ayat out in its lines.
import { asDrawn } from './asDrawn';
import { END_OF_AYAH, firstWord } from './ayahText';
import type { Print } from './prints';
import { opensWithBasmala } from './quranOutline';
import type { AyahRef } from './quranOutline';

/** A line of ayat has so many words, end marks included, which together are so many ems wide. */
export type LineBreak = 'title' | 'basmala' | [words: number, ems: number];

export type PageAyah = AyahRef & { id: number; text: string; mark: string; endsSurah: boolean };

export type Word = {
  text: string;
  kind: 'word' | 'hint' | 'mark';
  /** Tanzil's pause mark after it. Amiri Quran sets that so high that it must be drawn apart. */
  pause?: string;
};
/** As much of one ayah as a line holds. */
export type Run = { id: number; words: Word[] };

export type Heading = { kind: 'title' | 'basmala'; surah: number };
export type PrintedLine = { kind: 'line'; runs: Run[]; ems: number; endsSurah: boolean };
/** Ayat that are left to break where they will. */
export type Paragraph = { kind: 'paragraph'; runs: Run[] };

const PAUSE_OR_PROSTRATION = / (?=[\u06d6-\u06dc\u06e9])/g;
const QUARTER = /\u06de /g;
const LAST_PAUSE = /\u00a0[\u06d6-\u06dc\u00a0]+$/;

/** As they are drawn. Tanzil writes some marks apart, and each joins the word that it belongs to. */
export function wordsOf(print: Print, text: string): string[] {
  const joined = text.replace(PAUSE_OR_PROSTRATION, '\u00a0').replace(QUARTER, '\u06de\u00a0');
  const words = asDrawn(print, joined).split(' ');
  // A pause mark stands between two spaces.
  return print === 'madinah' ? words.map((word) => word.replace(LAST_PAUSE, '$&\u00a0')) : words;
}

function runOfAyah(print: Print, { id, text, mark }: PageAyah): Run {
  const hasHint = firstWord(text) !== undefined;
  const words = wordsOf(print, text).map((word, index): Word => {
    if (word.includes(END_OF_AYAH)) return { text: word, kind: 'mark' };
    const pause = print === 'madinah' ? LAST_PAUSE.exec(word)?.[0] : undefined;
    const kind = hasHint && index === 0 ? 'hint' : 'word';
    return { text: pause ? word.slice(0, -pause.length) : word, kind, pause };
  });
  return { id, words: [...words, { text: asDrawn(print, mark), kind: 'mark' }] };
}

export function printedLines(
  print: Print,
  ayat: PageAyah[],
  breaks: LineBreak[],
): (Heading | PrintedLine)[] {
  const left = ayat.map((ayah) => ({ ...runOfAyah(print, ayah), surah: ayah.surah }));

  function take(count: number): Run[] {
    const [run] = left;
    if (count === 0 || !run) return [];
    const words = run.words.splice(0, count);
    if (run.words.length === 0) left.shift();
    return [{ id: run.id, words }, ...take(count - words.length)];
  }

  return breaks.map((line) => {
    // A page may end with the next surah's title.
    const surah = left[0]?.surah ?? (ayat.at(-1)?.surah ?? 0) + 1;
    if (typeof line === 'string') return { kind: line, surah };
    const [count, ems] = line;
    const runs = take(count);
    const last = ayat.find(({ id }) => id === runs.at(-1)?.id);
    const endsSurah = last?.endsSurah === true && left[0]?.id !== last.id;
    return { kind: 'line', runs, ems, endsSurah };
  });
}

export function headingsBefore({ surah, ayah }: AyahRef): Heading[] {
  if (ayah !== 1) return [];
  const title: Heading = { kind: 'title', surah };
  return opensWithBasmala(surah) ? [title, { kind: 'basmala', surah }] : [title];
}

export function flowingLines(print: Print, ayat: PageAyah[]): (Heading | Paragraph)[] {
  const surahs = [...new Set(ayat.map(({ surah }) => surah))];
  return surahs.flatMap((surah) => {
    const own = ayat.filter((ayah) => ayah.surah === surah);
    const runs = own.map((ayah) => runOfAyah(print, ayah));
    return [...own.flatMap(headingsBefore), { kind: 'paragraph', runs }];
  });
}
