import { AYAH_COUNT, TRANSLATIONS, refText } from '../../../src/services/core/quran/quranOutline';
import type { Outline, Surah, Translation } from '../../../src/services/core/quran/quranOutline';
import { arabicLine } from '../../../src/services/core/quran/quranSearch';
import { transliterationKey } from '../../../src/services/core/quran/transliterationKey';
import { passagesFile } from '../../../src/services/library/duas/files';
import {
  ARABIC_KEYS,
  OUTLINE,
  PUBLICATIONS,
  TRANSLITERATION_KEYS,
  footnotesFile,
  manzilFile,
} from '../../../src/services/library/quran/files';
import type { Edition } from '../../../src/services/library/quran/files';
import { passageMeanings } from '../devotions/passages';
import { byWords } from '../packed';
import { chaptersOf } from '../quran/chapters';
import { namesOf } from '../quran/surahNames';
import { TRANSLATION_DOWNLOADS, readTranslation } from '../quran/translations';
import type { Translated } from '../quran/translations';
import { inManzils, readVerses } from '../quran/verses';
import type { Verse } from '../quran/verses';
import { GITHUB_ADVICE, json, text } from '../source';
import type { Output, Source } from '../source';

function manzils(edition: Edition, surahs: string[][]): Output[] {
  return inManzils(surahs).map((part, index) => json(manzilFile(edition, index + 1), part));
}

function translationFiles(code: Translation, { surahs }: Translated): Output[] {
  const texts = manzils(
    code,
    surahs.map((ayat) => ayat.map((ayah) => ayah.text)),
  );
  const footnotes = surahs.map((ayat, s) =>
    ayat.flatMap(({ footnotes: notes }, a) =>
      notes ? [[refText({ surah: s + 1, ayah: a + 1 }), notes] as const] : [],
    ),
  );
  if (footnotes.flat().length === 0) return texts;
  const notes = inManzils(footnotes).map((part, index) =>
    json(footnotesFile(code, index + 1), Object.fromEntries(part.flat())),
  );
  return [...texts, ...notes];
}

async function outlineOf(verses: Verse[]): Promise<Outline> {
  const { getListsOfRiwaya } = await import('quran-meta');
  const { JuzList, PageList, SajdaList } = getListsOfRiwaya('Hafs');
  const ids = (list: readonly number[]): number[] =>
    list.filter((id) => id >= 1 && id <= AYAH_COUNT);

  const surahs = chaptersOf('en').map((chapter, index): Surah => {
    const { names, meanings } = namesOf(index + 1);
    return {
      number: index + 1,
      arabic: names.ar,
      names,
      meanings,
      isMeccan: chapter.type === 'meccan',
      firstId: verses.findIndex(({ surah }) => surah === index + 1) + 1,
      ayahCount: chapter.verses.length,
    };
  });
  return {
    surahs,
    juzStarts: ids(JuzList),
    pageStarts: ids(PageList),
    prostrations: ids(SajdaList),
  };
}

export const quran: Source = {
  downloads: {
    what: "the publishers' translations of the Quran",
    otherwise: "the package's copies stand in, without footnotes",
    advice: GITHUB_ADVICE,
    files: TRANSLATION_DOWNLOADS,
  },
  async build(downloaded) {
    const verses = readVerses();
    const outline = await outlineOf(verses);
    const arabic = outline.surahs.map(({ number }) =>
      verses.filter(({ surah }) => surah === number).map((verse) => verse.text),
    );
    const transliterated = chaptersOf('transliteration').map((chapter) =>
      chapter.verses.map((verse) => verse.transliteration),
    );
    const translated = await Promise.all(
      TRANSLATIONS.map(async (code) => [code, await readTranslation(code, downloaded)] as const),
    );
    const publications = translated.map(([code, { publication }]) => [code, publication]);

    return [
      json(OUTLINE, outline),
      json(PUBLICATIONS, Object.fromEntries(publications)),
      byWords(
        ARABIC_KEYS,
        verses.map((verse) => arabicLine(verse.text, verse.textSimple)).join('\n'),
      ),
      text(TRANSLITERATION_KEYS, transliterated.flat().map(transliterationKey).join('\n')),
      ...manzils('arabic', arabic),
      ...manzils('transliteration', transliterated),
      ...translated.flatMap(([code, translation]) => [
        ...translationFiles(code, translation),
        json(passagesFile(code), passageMeanings(code, translation, transliterated)),
      ]),
    ];
  },
};
