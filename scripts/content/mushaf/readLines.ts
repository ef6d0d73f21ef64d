// Reads a line file: each printed line is a line, and a blank line ends a page.
import { END_OF_AYAH } from '../../../src/services/core/quran/ayahText';
import { AYAH_COUNT, opensWithBasmala } from '../../../src/services/core/quran/quranOutline';

export type SourceWord = { id: number; text: string };
export type SourceLine =
  { kind: 'title' | 'basmala'; surah: number } | { kind: 'words'; words: SourceWord[] };

/** The word "surah", with vowels that no line of an ayah begins with. */
const TITLE = /^\u0633\u064f\u0648\u0631\u064e\u0629\u064f /;

/**
 * The Indo-Pak Al-Fatihah ends its sixth ayah within our seventh. The file has a right-to-left
 * override for that end mark, which would reorder whatever followed it on a page.
 */
function withInnerMark({ id, text }: SourceWord): SourceWord[] {
  const words = text.replace(/\u202e([\u0660-\u0669]+)/, ` ${END_OF_AYAH}$1 `).split(' ');
  return words.map((word) => ({ id, text: word }));
}

export function readLines(text: string): SourceLine[][] {
  let [surah, id, isBasmalaNext] = [0, 1, false];

  function read(line: string): SourceLine {
    if (TITLE.test(line)) {
      isBasmalaNext = opensWithBasmala(++surah);
      return { kind: 'title', surah };
    }
    if (isBasmalaNext) {
      isBasmalaNext = false;
      return { kind: 'basmala', surah };
    }
    const words = line
      .split(' ')
      .map((word) => ({ text: word, id: word.startsWith(END_OF_AYAH) ? id++ : id }))
      .flatMap(withInnerMark);
    return { kind: 'words', words };
  }

  const pages = text
    .trimEnd()
    .split('\n\n')
    .map((page) => page.split('\n').map(read));
  if (id - 1 !== AYAH_COUNT) throw new Error(`A line file has ${id - 1} ayat`);
  return pages;
}

export function wordsIn(lines: SourceLine[]): SourceWord[] {
  return lines.flatMap((line) => (line.kind === 'words' ? line.words : []));
}
