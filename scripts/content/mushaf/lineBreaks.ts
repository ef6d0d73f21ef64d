import { END_OF_AYAH } from '../../../src/services/core/quran/ayahText';
import { wordsOf } from '../../../src/services/core/quran/printedPage';
import type { LineBreak } from '../../../src/services/core/quran/printedPage';
import type { Print } from '../../../src/services/core/quran/prints';
import { FACE_OF_PRINT } from '../../../src/services/library/fontFiles';
import { fontBytes } from '../fontBytes';
import type { Ayah } from './ayat';
import type { SourceLine } from './readLines';

/** Gives a word's width in ems. */
async function rulerFor(print: Print): Promise<(word: string) => number> {
  const { create } = await import('fontkit');
  const font = create(fontBytes(FACE_OF_PRINT[print]));
  if (!('layout' in font)) throw new Error(`The font of ${print} is a collection`);
  const known = new Map<string, number>();
  return (word) => {
    // An end mark is a number, and so runs from the left.
    const direction = word.includes(END_OF_AYAH) ? 'ltr' : 'rtl';
    const ems =
      known.get(word) ??
      font.layout(word, [], 'arab', undefined, direction).advanceWidth / font.unitsPerEm;
    known.set(word, ems);
    return ems;
  };
}

/** Measured here, so that a page is fitted to the screen before it is first drawn. */
export async function lineBreaks(
  print: Print,
  pages: SourceLine[][],
  ayat: Ayah[],
): Promise<LineBreak[][]> {
  const widthOf = await rulerFor(print);
  const left = ayat.map(({ text }) => wordsOf(print, text));
  const breakOf = (line: SourceLine): LineBreak => {
    if (line.kind !== 'words') return line.kind;
    const ems = line.words.reduce((sum, { id, text }) => {
      const word = left[id - 1]?.shift();
      if (word?.includes(END_OF_AYAH) !== text.includes(END_OF_AYAH))
        throw new Error(`Ayah ${id} has another number of words in the ${print} lines`);
      return sum + widthOf(word);
    }, 0);
    return [line.words.length, Math.ceil(ems * 10) / 10];
  };
  return pages.map((lines) => lines.map(breakOf));
}
