// Reads the books, numbers and grade out of a source's line of prose.
import type { Book, Citation, Dua } from '../../../src/services/library/duas/files';

/** A collector's lesser book comes before his name alone, so as not to pass for his main one. */
const SPELLINGS: Record<Book, RegExp> = {
  adabMufrad: /Bukhari in (?:Sahih )?al-Adab al-Mufrad/,
  bukhari: /(?<!wording of al-)Bukh?ari/,
  muslim: /Muslim/,
  abuDawud: /Abu Da[wo]?ud/,
  tirmidhi: /Tirmid[zh]i|Termedhy/,
  nasaiKubra: /Nasa'?i in (?:Al-Kubro|Major Sunan)/,
  nasaiAmal: /Nasa'i in 'Amalul Yaum wal Lailah/,
  nasai: /Nasa'i/,
  ibnMajah: /Ibnu? Majah(?: in the Sunan)?/,
  ahmad: /Ahmad/,
  darimi: /Daa?rimi/,
  hakim: /Hakim(?: in Mustadrak 'alas Shahihain)?/,
  bayhaqi: /Baihaqi/,
  ibnHibban: /(?<!by )Ibn Hibban/,
  ibnSunni: /Ibnus Sunni(?: in '?Amalul Yaum wal Lailah)?/,
  riyad: /Riyad as-Salihin/,
};
const BOOKS = Object.keys(SPELLINGS) as Book[];

/** A hadith's number. A volume and page, which hold for one printing only, are passed over. */
const NUMBER = String.raw`(?:(?: [IVX]+/\d+)?(?:,? No\. |: | \(?)(\d+)(?![\d/:]))?`;
const CITATION = new RegExp(
  `(?:${BOOKS.map((book) => `(${SPELLINGS[book].source})`).join('|')})${NUMBER}`,
  'g',
);

export function citationsIn(source: string): Pick<Dua, 'citations' | 'grade'> {
  const text = source.replace(/all compilers of Sunan.*/, 'Abu Dawud, Tirmidhi, Ibn Majah');
  const found = [...text.matchAll(CITATION)].map(([, ...groups]): Citation => {
    const [book, number] = [BOOKS[groups.findIndex(Boolean)] as Book, groups.at(-1)];
    return number === undefined ? [book] : [book, Number(number)];
  });
  return {
    citations: found.filter(([book], at) => found.findIndex(([other]) => other === book) === at),
    // In a book's title these words have a capital.
    grade: /\b(?:sahih|hasan)\b/.exec(text)?.[0] as Dua['grade'],
  };
}
