// Each translation from its publisher's file, or else from the package, whose copy has no
// footnotes and has lost each ayah's last mark.
import Papa from 'papaparse';
import { parseStringPromise } from 'xml2js';
import { SURAH_COUNT } from '../../../src/services/core/quran/quranOutline';
import type { Translation } from '../../../src/services/core/quran/quranOutline';
import type { Publication } from '../../../src/services/library/quran/files';
import { fromGitHub } from '../source';
import type { Download } from '../source';
import { chaptersOf } from './chapters';
import downloads from './translationDownloads.json';

export type TranslatedAyah = { text: string; footnotes: string };
/** Without a publication, it is the package's copy. */
export type Translated = { surahs: TranslatedAyah[][]; publication?: Publication };

export const TRANSLATION_DOWNLOADS: Download[] = Object.values(downloads).map(fromGitHub);

function found(pattern: RegExp, text: string): string {
  const value = pattern.exec(text)?.[1];
  if (value === undefined) throw new Error(`A translation's notice lacks ${pattern}.`);
  return value;
}

function byQuranEnc(notice: string): Publication {
  return {
    publisher: 'QuranEnc.com',
    version: found(/\(v([\d.]+)-/, notice),
    url: found(/(https:\/\/quranenc\.com\/en\/browse\/\w+)/, notice),
    notice,
  };
}

function fromQuranEncCsv(csv: string): Translated {
  const [[notice = ''] = [], , ...rows] = Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;
  const surahs = Array.from({ length: SURAH_COUNT }, (_, index) =>
    rows
      .filter(([, surah]) => Number(surah) === index + 1)
      .map(([, , , text = '', footnotes = '']) => ({ text, footnotes })),
  );
  return { surahs, publication: byQuranEnc(notice) };
}

type QuranEncAyah = Record<'translation' | 'footnotes', [string]>;
type QuranEncXml = { translation_root: { sura_list: [{ sura: { aya: QuranEncAyah[] }[] }] } };

async function fromQuranEncXml(xml: string): Promise<Translated> {
  const { sura_list } = (await parseStringPromise<QuranEncXml>(xml)).translation_root;
  const surahs = sura_list[0].sura.map(({ aya }) =>
    aya.map(({ translation: [text], footnotes: [footnotes] }) => ({ text, footnotes })),
  );
  return { surahs, publication: byQuranEnc(found(/<meta>(.*?)<\/meta>/s, xml)) };
}

type TanzilXml = { quran: { sura: { aya: { $: { text: string } }[] }[] } };

async function fromTanzilXml(xml: string): Promise<Translated> {
  const { sura } = (await parseStringPromise<TanzilXml>(xml)).quran;
  const notice = found(/<!--(.*?)-->/s, xml);
  // Tanzil has no version but the date of the last change.
  const updated = new Date(`${found(/Last Update: (.+)/, notice)} UTC`);
  return {
    surahs: sura.map(({ aya }) => aya.map(({ $: { text } }) => ({ text, footnotes: '' }))),
    publication: {
      publisher: 'Tanzil.net',
      version: updated.toISOString().slice(0, 10),
      url: `https://tanzil.net/trans/${found(/ID: (\S+)/, notice)}`,
      notice,
    },
  };
}

type Reader = (text: string) => Translated | Promise<Translated>;

const PUBLISHED: Partial<Record<Translation, [file: string, read: Reader]>> = {
  en: [downloads.en.file, fromQuranEncCsv],
  id: [downloads.id.file, fromQuranEncXml],
  tr: [downloads.tr.file, fromTanzilXml],
  fr: [downloads.fr.file, fromTanzilXml],
};

export async function readTranslation(
  code: Translation,
  downloaded: ReadonlyMap<string, Buffer>,
): Promise<Translated> {
  const [file = '', read] = PUBLISHED[code] ?? [];
  const bytes = downloaded.get(file);
  if (read && bytes) return read(new TextDecoder().decode(bytes));
  const surahs = chaptersOf(code).map(({ verses }) =>
    verses.map(({ translation }) => ({ text: translation, footnotes: '' })),
  );
  return { surahs };
}
