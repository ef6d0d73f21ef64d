import { firstWord, runOf } from '../../src/services/core/quran/ayahText';
import { firstRecited, nextRecited } from '../../src/services/core/quran/recitation';
import { OUTLINE } from '../../src/services/library/quran/files';
import { shipped, verseAt } from '../support/quranSources';

const outline = shipped(OUTLINE);
const id = (surah, ayah) => verseAt(surah, ayah).id;

describe('a recitation', () => {
  function heard(from, repeat, limit = 12) {
    const items = [];
    let item = firstRecited(outline, from);
    for (; item && items.length < limit; item = nextRecited(outline, item, repeat))
      items.push(item.isBasmala ? 'basmala' : item.id);
    return items;
  }

  test('leads into a surah with the basmala, but for the ninth, and ends with the Quran', () => {
    expect(heard(6, { mode: 'off' }, 5)).toEqual([6, 7, 'basmala', 8, 9]);
    expect(heard(id(8, 75), { mode: 'off' }, 2)).toEqual([id(8, 75), id(9, 1)]);
    expect(heard(6235, { mode: 'off' })).toEqual([6235, 6236]);
  });

  test('repeats each ayah, or a range', () => {
    expect(heard(8, { mode: 'ayah', times: 2 }, 6)).toEqual(['basmala', 8, 8, 9, 9, 10]);
    expect(heard(2, { mode: 'range', first: 2, last: 3, times: 3 })).toEqual([2, 3, 2, 3, 2, 3]);
    expect(heard(1, { mode: 'range', first: 4, last: 5, times: 2 })).toEqual([1, 4, 5, 4, 5]);
    const overAnEnd = [7, 'basmala', 8];
    expect(heard(7, { mode: 'range', first: 7, last: 8, times: 2 })).toEqual([
      ...overAnEnd,
      ...overAnEnd,
    ]);
    expect(heard(2, { mode: 'range', first: 2, last: 2, times: Infinity })).toEqual(
      Array(12).fill(2),
    );
  });
});

test('a hint is the first word, never an ornament or the whole ayah', () => {
  const [ornament, word] = verseAt(2, 26).text.split(' ');
  expect([ornament, firstWord(verseAt(2, 26).text)]).toEqual(['۞', word]);
  expect(firstWord(verseAt(2, 1).text)).toBeUndefined();
});

test('a run is the neighbours with one text', () => {
  const texts = ['a', 'b', 'b', 'b', 'a'];
  expect([1, 2, 4, 5].map((ayah) => runOf(texts, ayah))).toEqual([
    [1, 1],
    [2, 4],
    [2, 4],
    [5, 5],
  ]);
});
