// These need no phone, only its build of the catalogues.
import { numberIn } from '../../src/services/core/devotions/hadithSearch';
import { referenceFinder } from '../../src/services/core/quran/referenceSearch';
import { LANGUAGE_CODES } from '../../src/services/i18n/languages';
import { loadStrings } from '../../src/services/i18n/loadStrings';
import { OUTLINE } from '../../src/services/library/quran/files';
import { shipped } from '../support/quranSources';

const outline = shipped(OUTLINE);
const find = referenceFinder(outline, ['en']);

test.each(LANGUAGE_CODES)(
  'each reference that is printed in %s can be typed back',
  async (code) => {
    const { quran: t, hadith, facts } = await loadStrings(code, { meal: 'sehri', Meal: 'Sehri' });
    for (const { number: surah, names, ayahCount: ayah } of outline.surahs) {
      const name = names[code];
      const printed = [
        t.reference(name, surah, ayah),
        t.sharedReference(name, surah, ayah),
        `${name} ${facts([t.ayah(ayah), t.juz(30)])}`,
      ];
      for (const typed of printed)
        expect([typed, find(typed).sure]).toEqual([
          typed,
          [{ kind: 'ayah', ayah: { surah, ayah } }],
        ]);
    }
    expect([...find(t.juz(23)).sure, ...find(t.page(50)).sure]).toEqual([
      { kind: 'juz', juz: 23, isPara: false },
      { kind: 'page', page: 50 },
    ]);
    expect(numberIn(hadith.number(4560))).toBe(4560);
  },
);
