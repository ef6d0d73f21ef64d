import fc from 'fast-check';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { isWholeMp3 } from '../../src/services/core/quran/mp3';
import { estimateBytes, portionAt, recordingsOf } from '../../src/services/core/quran/portions';
import { firstRecited, nextRecited, recordingOf } from '../../src/services/core/quran/recitation';
import { OUTLINE } from '../../src/services/library/quran/files';
import { madeUpMp3, replyFor } from '../support/madeUpMp3';
import { shipped, verseAt } from '../support/quranSources';

const outline = shipped(OUTLINE);
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

describe('a whole recording', () => {
  const whole = madeUpMp3(20);

  test('may have tags and padding around it', () => {
    const opening = join('ID3', [3, 0, 0, 0, 0, 1, 0], Buffer.alloc(128, 0xff));
    const closing = join('TAG', Buffer.alloc(125, 32));
    const files = [whole, join(opening, [0, 0, 0], whole, closing), join(whole, Buffer.alloc(300))];
    expect(files.map(isWholeMp3)).toEqual([true, true, true]);
  });

  test('is not one that is cut anywhere within a frame, or short of the frames that it counts', () => {
    const lengths = Array.from({ length: whole.length }, (_, length) => length);
    const passed = lengths.filter((length) => isWholeMp3(whole.subarray(0, length)));
    expect(passed.filter((length) => length % 192 !== 0)).toEqual([]);

    const counted = Buffer.from(whole);
    counted.set(join('Info', [0, 0, 0, 1, 0, 0, 0, 20]), 21);
    expect([isWholeMp3(counted), isWholeMp3(counted.subarray(0, -192))]).toEqual([true, false]);
  });

  test('is never a page, or noise', () => {
    expect(isWholeMp3(replyFor('page', whole).body)).toBe(false);
    const noise = fc.uint8Array({ maxLength: 5000, size: 'max' });
    fc.assert(
      fc.property(noise, (bytes) => !isWholeMp3(bytes)),
      { seed: 28 },
    );
  });

  const NAMES = '../shared/content/names';
  (existsSync(NAMES) ? test : test.skip)(
    'is each of the 99 names, where ../shared has them',
    () => {
      const files = readdirSync(NAMES).map((name) => readFileSync(`${NAMES}/${name}`));
      const halves = files.map((bytes) => bytes.subarray(0, (bytes.length >> 1) + 1));
      expect([files.filter(isWholeMp3).length, halves.filter(isWholeMp3).length]).toEqual([99, 0]);
    },
  );
});

describe('a portion', () => {
  const juz = (surah, ayah) => portionAt(outline, 'juz', { surah, ayah });

  test('of a juz has its printed ends', () => {
    const [first, last] = [verseAt(2, 142).id, verseAt(2, 252).id];
    expect(juz(2, 200)).toEqual({ kind: 'juz', number: 2, first, last, needsBasmala: false });
    expect(juz(114, 6)).toMatchObject({ number: 30, first: verseAt(78, 1).id, last: 6236 });
  });

  test('holds just what is heard in playing it through', () => {
    for (const { number } of outline.surahs) {
      for (const portion of [juz(number, 1), portionAt(outline, 'surah', { surah: number })]) {
        const heard = new Set();
        let item = firstRecited(outline, portion.first);
        for (; item?.id <= portion.last; item = nextRecited(outline, item, { mode: 'off' }))
          heard.add(recordingOf(item));
        expect(recordingsOf(portion).join()).toBe([...heard].sort((a, b) => a - b).join());
      }
    }
  });

  test('of a juz weighs about a thirtieth of the whole, however many ayat it has', () => {
    const weigh = (portion) => estimateBytes(outline, 'husary', recordingsOf(portion));
    const all = weigh(portionAt(outline, 'quran'));
    for (const portion of [juz(2, 200), juz(114, 6)])
      expect(Math.abs((30 * weigh(portion)) / all - 1)).toBeLessThan(0.15);
  });
});
