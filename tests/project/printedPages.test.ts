import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findDownloads, sha256Of } from '../../scripts/content/downloads';
import { linesOfArray } from '../../scripts/content/mushaf/downloads';
import { asDrawn } from '../../src/services/core/quran/asDrawn';
import { fitLine, fitPage, overhang } from '../../src/services/core/quran/pageFit';
import { PRINTS, inPrint, pageOf } from '../../src/services/core/quran/prints';
import { refOf, refText } from '../../src/services/core/quran/quranOutline';
import { FONTS } from '../../src/services/library/fontFiles';
import { OUTLINE } from '../../src/services/library/quran/files';
import { serve } from '../support/loopback';
import {
  HAS_PRINTS,
  NEEDS_PRINTS,
  indopakAyat,
  outlineIn,
  setPages,
  sourcePages,
  undrawn,
  wordsOfLine,
} from '../support/printSources';
import { VERSES, requireModule, shipped, verseAt } from '../support/quranSources';

const fontOf = (face) => requireModule('fontkit').openSync(`content/${FONTS[face].file.name}`);

test('a line file is taken out of its array, and checked after that', async () => {
  const lines = 'one two\nthree\n\nfour\n';
  const array = `const text = [\r\n  [\r\n    'one two',\r\n    'three'\r\n  ],\r\n  [\r\n'four',\r\n]\r\n];\r\nprocess.exit(1)`;
  const server = await serve((_request, response) => response.end(array));
  const cache = mkdtempSync(join(tmpdir(), 'lines-'));
  const sha256 = sha256Of(lines);
  const download = { file: 'a', paths: [], url: server.url, bytes: 999, sha256 };
  const { files } = await findDownloads([{ ...download, extract: linesOfArray }], {
    cache,
    offline: false,
    onProgress: () => {},
  });
  expect([`${files.get('a')}`, readFileSync(join(cache, sha256), 'utf8')]).toEqual([lines, lines]);
  await server.close();
  rmSync(cache, { recursive: true });
});

test('a build without the line files has the Madinah print alone', () => {
  const { print, pageStarts } = inPrint(shipped(OUTLINE), 'indopak');
  expect([print, pageStarts.length]).toEqual(['madinah', 604]);
});

describe('the Madinah text, as it is drawn', () => {
  test('gains only tatweels and fixed spaces, which its font has', () => {
    const added = new Set();
    for (const { text } of VERSES) {
      let kept = 0;
      for (const char of asDrawn('madinah', text)) {
        if (char === text[kept]) kept++;
        else added.add(char);
      }
      expect(kept).toBe(text.length);
    }
    expect([...added].sort()).toEqual(['\u00a0', '\u0640', '\u202f']);
    const font = fontOf('quran');
    expect([...added].filter((char) => !font.hasGlyphForCodePoint(char.charCodeAt(0)))).toEqual([]);
  });

  // Each names the two marks that the font would draw in one spot.
  test.each([
    [2, 72, /\u0631\u064e.?\u0670\u0654/],
    [26, 61, /\u0631\u064e.?\u0670\u0653/],
    [2, 1, /\u0653.?\u0645\u0653/],
    [12, 11, /\u064e.?\u06eb/],
    [3, 153, /\u0651\u064b.?\u06e2/],
    [2, 18, /\u0651\u064c.?\u06e2/],
    [6, 54, /\u0621\u064b\u06e2.?\u0627/],
    [58, 3, /\u0645\u064e.?\u0627\u0653/],
    [14, 34, /\u0649\u0670.?\u0643/],
    [35, 12, /\u0626\u0650.?\u063a/],
    [36, 52, /\u06dc\s+\u06d7/],
  ])('sets the marks of %i:%i apart', (surah, ayah, marks) => {
    const { text } = verseAt(surah, ayah);
    const [[before], [after]] = [marks.exec(text), marks.exec(asDrawn('madinah', text))];
    expect(after.length - before.length).toBe(1);
  });
});

(HAS_PRINTS ? describe : describe.skip)(`the printed pages (${NEEDS_PRINTS})`, () => {
  const pages = {};
  beforeAll(() => PRINTS.forEach((print) => (pages[print] = setPages(print))));
  const linesOf = (print) => pages[print].flat().filter(({ kind }) => kind === 'line');

  test('the Madinah pages hold every word of Tanzil’s, in order', () => {
    const drawn = VERSES.map(() => '');
    for (const { id, words } of linesOf('madinah').flatMap(({ runs }) => runs))
      drawn[id - 1] += words
        .map(({ text, kind, pause = '' }) => (kind === 'mark' ? '' : text + pause))
        .join('');
    expect(drawn.map(undrawn)).toEqual(VERSES.map(({ text }) => undrawn(text)));
  });

  test('each Madinah line has the words of its source’s line, by their consonants', () => {
    // The two write hamzas, their seats and long vowels differently.
    const consonants = (word) => word.replace(/[^\u0628-\u063a\u0641-\u0647\u0660-\u0669]/g, '');
    const source = sourcePages('madinah');
    const wrong = pages.madinah.flatMap((lines, page) =>
      lines.flatMap((line, at) => {
        if (line.kind !== 'line') return [];
        const [ours, theirs] = [wordsOfLine(line), source[page][at].split(' ')];
        return `${ours.map(consonants)}` === `${theirs.map(consonants)}`
          ? []
          : [[page + 1, at + 1]];
      }),
    );
    expect(wrong).toEqual([]);
  });

  test('each Indo-Pak line is its source’s, once what the font needs is undone', () => {
    const undone = (text) =>
      text
        .replaceAll('\u06cc', '\u064a')
        .replaceAll('\u06e1', '\u0652')
        .replace(/[\u00a0\u200f]/g, '');
    const [basmala] = indopakAyat();
    const source = sourcePages('indopak');
    const ours = pages.indopak.map((lines, page) =>
      lines.map((line, at) => {
        if (line.kind === 'title') return source[page][at];
        return line.kind === 'basmala' ? basmala : undone(wordsOfLine(line).join(' '));
      }),
    );
    expect(ours.flat().join('')).not.toContain('\u202e');
    ours[0][6] = ours[0][6].replace(/ \u06dd(.) /, '\u202e$1');
    expect(ours).toEqual(source);
  });

  test('Indo-Pak ayat have our numbers: each has Tanzil’s consonants, but for six spellings', () => {
    const consonants = (text) => text.replace(/[^\u0628-\u063a\u0641-\u0647]/g, '');
    const ayat = indopakAyat();
    const others = VERSES.filter(({ id, text }) => consonants(text) !== consonants(ayat[id - 1]));
    expect(['2:257', '20:71', '20:76', '26:49', '39:34', '72:16']).toEqual(
      expect.arrayContaining(others.map(refText)),
    );
  });

  test.each([
    ['madinah', 604],
    ['indopak', 610],
  ])('%s has %i pages, with each surah’s title and basmala before it', (print, count) => {
    expect(pages[print].map(({ length }) => length)).toEqual(
      sourcePages(print).map(({ length }) => length),
    );
    expect([pages[print].length, outlineIn(print).pageStarts.length]).toEqual([count, count]);
    const lines = pages[print].flat();
    const headed = lines.flatMap((line, at) => {
      if (line.kind !== 'title') return [];
      const hasBasmala = lines[at + 1].kind === 'basmala';
      const { surah, ayah } = VERSES[lines[at + (hasBasmala ? 2 : 1)].runs[0].id - 1];
      return [[line.surah, surah, ayah, hasBasmala]];
    });
    const surahs = Array.from({ length: 114 }, (_, index) => index + 1);
    expect(headed).toEqual(surahs.map((surah) => [surah, surah, 1, surah !== 1 && surah !== 9]));
  });

  test('each print has its own pages and juz', () => {
    const [madinah, indopak] = PRINTS.map(outlineIn);
    const moved = indopak.juzStarts.filter((id) => !madinah.juzStarts.includes(id));
    expect(moved.map((id) => refText(refOf(indopak, id))).join(' ')).toBe(
      '3:92 5:83 9:94 15:2 27:60 29:45 36:22',
    );
    expect(indopak.juzStarts.filter((id) => !indopak.pageStarts.includes(id))).toEqual([]);
    expect([verseAt(2, 255), verseAt(18, 1)].map(({ id }) => pageOf(madinah, id))).toEqual([
      42, 293,
    ]);
    const metas = shipped(OUTLINE);
    expect(VERSES.filter(({ id }) => pageOf(madinah, id) !== pageOf(metas, id))).toHaveLength(56);
  });

  test('the Indo-Pak font has every character, and its box has room for the marks', () => {
    const font = fontOf('indopak');
    const words = [...new Set(linesOf('indopak').flatMap(wordsOfLine))];
    const chars = [...new Set(words.join(''))];
    expect(chars.filter((char) => !font.hasGlyphForCodePoint(char.charCodeAt(0)))).toEqual([]);

    // Stacked pause signs reach highest, and a small meem or a kasratan under a tail lowest.
    const reaching =
      /[\u0615\u0617\u06d6-\u06db\u08d5-\u08df]{2}|[\u06ed\u0655]|[\u062c-\u062e\u0639\u063a]\u064d/;
    const boxes = words
      .filter((word) => reaching.test(word))
      .map(
        (word) =>
          font.layout(word, [], 'arab', undefined, word.includes('\u06dd') ? 'ltr' : 'rtl').bbox,
      );
    const inEms = (units) => units / font.unitsPerEm;
    const { line, above, below } = FONTS.indopak.ems;
    const [ascent, descent] = [inEms(font.ascent), -inEms(font.descent)];
    const loss = ascent + descent - line;
    // iOS takes a short line's loss from the top, and the others from both sides.
    const room = [ascent - Math.max(loss, loss / 2) + above, descent - loss / 2 + below];
    expect(inEms(Math.max(...boxes.map(({ maxY }) => maxY)))).toBeLessThanOrEqual(room[0]);
    expect(-inEms(Math.min(...boxes.map(({ minY }) => minY)))).toBeLessThanOrEqual(room[1]);
  });

  test.each(PRINTS)('every %s line fits, from a small phone to a tablet', (print) => {
    for (const [width, height, leastSize] of [
      [320, 500, 13],
      [390, 740, 16],
      [820, 1100, 34],
      [1180, 760, 26],
    ]) {
      const faults = pages[print].flatMap((lines, page) => {
        const fit = fitPage(print, lines, { width, height });
        const isUnfit = (line) => {
          const own = fitLine(line, fit);
          const count = wordsOfLine(line).length;
          const spare = own.width - 2 * own.inset - (count - 1) * own.gap - line.ems * fit.fontSize;
          const leastSpare = count * 0.199 * fit.fontSize;
          return (
            own.width * own.scaleX > width + 0.01 ||
            own.scaleX < 0.89 ||
            own.inset < -0.01 ||
            spare < leastSpare
          );
        };
        const isTooTall = lines.length * fit.lineHeight + 2 * overhang(fit) > height + 0.01;
        const isFaulty = lines.some((line) => line.kind === 'line' && isUnfit(line));
        return isFaulty || isTooTall || fit.fontSize < leastSize ? [page + 1] : [];
      });
      expect([width, faults]).toEqual([width, []]);
    }
  });
});
