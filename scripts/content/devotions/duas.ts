import { TRANSLATIONS } from '../../../src/services/core/quran/quranOutline';
import type { Translation } from '../../../src/services/core/quran/quranOutline';
import {
  DUA_BOOK,
  DUA_CATEGORIES,
  IFTAR_DUA,
  meaningsFile,
} from '../../../src/services/library/duas/files';
import type { Dua, DuaMeaning } from '../../../src/services/library/duas/files';
import { json } from '../source';
import type { Output } from '../source';
import { citationsIn } from './citations';
import { cutWords, duaEntry, riyadArabic } from './cuts';
import type { Downloaded, DuaEntry } from './cuts';
import { meaningsIn } from './duaMeanings';
import type { PlannedDua } from './duaMeanings';
import { DUA_PLAN, PLANNED, PRACTICES } from './duaPlan';
import type { Origin } from './duaPlan';
import type { HadithRecord } from './hadithRecords';
import { arabicAyat } from './passages';

type Wording = Omit<Dua, 'id' | 'category' | 'title'>;

function factsOf({ source, notes }: DuaEntry): Omit<Wording, 'arabic'> {
  const [, times] = /(\d+)x/.exec(notes ?? '') ?? [];
  return { ...citationsIn(source), repeat: times === undefined ? undefined : Number(times) };
}

function plannedDuas(downloaded: Downloaded, hadith: HadithRecord[]): PlannedDua[] {
  const fromQuran = arabicAyat();

  function wordingOf(origin: Origin): Wording | undefined {
    if ('riyad' in origin) {
      const arabic = cutWords(riyadArabic(downloaded, origin.riyad), origin.words);
      return arabic ? { arabic, ...citationsIn(origin.source) } : undefined;
    }
    if ('hadith' in origin) {
      const record = hadith.find(({ id }) => id === origin.hadith);
      const arabic = cutWords(record?.ar.text, origin.words);
      if (!record || !arabic) return undefined;
      return { arabic, ...citationsIn(record.en.reference), hadithId: record.id };
    }
    const entry = origin.entry && duaEntry(downloaded, origin.entry);
    if ('quran' in origin)
      return { ...fromQuran(origin.quran), citations: [], ...(entry && factsOf(entry)) };
    return entry && { arabic: entry.arabic, ...factsOf(entry) };
  }

  return PLANNED.flatMap(({ origin, ...named }) => {
    const [wording, practice] = [wordingOf(origin), PRACTICES[named.category]?.[named.title]];
    return wording ? [{ origin, dua: { ...named, ...wording, ...practice } }] : [];
  });
}

export function duaFiles(downloaded: Downloaded, hadith: HadithRecord[]): Output[] {
  const planned = plannedDuas(downloaded, hadith);
  const duas = planned.map(({ dua }) => dua);
  const incomplete = DUA_CATEGORIES.filter(
    (category) =>
      duas.filter((dua) => dua.category === category).length <
      Object.keys(DUA_PLAN[category]).length,
  );
  const editions = TRANSLATIONS.map(
    (code) => [code, meaningsIn(code, planned, downloaded)] as const,
  );
  const files = [
    json(DUA_BOOK, { duas, incomplete }),
    ...editions.map(([code, meanings]) => json(meaningsFile(code), meanings)),
  ];
  const dua = duas.find(({ title }) => title === 'breakingFast');
  if (!dua) return files;
  const meanings = Object.fromEntries(editions.map(([code, all]) => [code, all[dua.id]]));
  return [
    ...files,
    json(IFTAR_DUA, { dua, meanings: meanings as Record<Translation, DuaMeaning> }),
  ];
}
