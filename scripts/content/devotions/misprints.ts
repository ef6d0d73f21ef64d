// What the duas' source misprints. A user would recite these, so they are mended.
import type { Translation } from '../../../src/services/core/quran/quranOutline';

/** The witness is the hadith at HadeethEnc that the right word is copied from, or an ayah. */
export const ARABIC_MISPRINTS: [printed: string, right: string, witness: number | string][] = [
  ['خَلْقَهِ', 'خَلْقِهِ', 5508],
  ['غَلَبَتِ', 'غَلَبَةِ', 5489],
  ['قَدِيْرُ', 'قَدِيرٌ', 5517],
  ['بِنِعْمتِكَ', 'بِنِعْمَتِكَ', 5503],
  ['التَّآمَّاتِ', 'التَّامَّاتِ', 5932],
  ['للِه', 'لِلَّهِ', 5431],
  ['شَرِيك', 'شَرِيكَ', 5517],
  ['الرجال', 'الرِّجَالِ', 5914],
  // No hadith here has the phrase. The dua's own Latin has this vowel, and so has the ayah's word.
  ['وَالْحَزْنِ', 'وَالْحَزَنِ', '35:34'],
];

/** Where the Latin letters do not say what the Arabic beside them does. Model-written. */
export const LATIN_MISPRINTS: Partial<Record<Translation, [printed: string, right: string][]>> = {
  en: [
    ['kasani hadha wa', 'kasani hadhath-thawba wa'],
    ['tattimmu assalihat', 'tatimmus-salihat'],
    ["wal-faqr, allahumma inni a'udhu", "wal-faqr, wa a'udhu"],
    ['rabbakulli shayin', "rabba kulli shay'in"],
  ],
  id: [
    ['kasānī hāżā wa', 'kasānī hāżaṡ ṡauba wa'],
    ["wal faqr, Allāhumma inni a'ūżu", "wal faqr, wa a'ūżu"],
    ["wa anna 'abduka", "wa ana 'abduka"],
    ['hāwalaina', 'hawālainā'],
    ['ākami wal jibāli,', 'ākāmi'],
    ["khawātīma a'mālik", "khawātīma 'amalik"],
    ['anta ṣāḥibu', 'antaṣ ṣāḥibu'],
    ['wa kābatil', "wa ka'ābatil"],
    ["rooj'un", "rāji'ūn"],
    ["ṭā'ātika", "ṭā'atika"],
    ['waḥda,', 'waḥdahu'],
    ['qāaimah', "qā'imah"],
    ['fadhīilah', 'fadhīlah'],
    ["'aużu bi kalimātillahittāmāti", "A'ūżu bi kalimātillāhit tāmmāti"],
  ],
};

export function mendArabic(text: string): string {
  return text.replace(
    /[\p{L}\p{M}]+/gu,
    (word) => ARABIC_MISPRINTS.find(([printed]) => printed === word)?.[1] ?? word,
  );
}

export function mendLatin(text: string, language: Translation): string {
  return (LATIN_MISPRINTS[language] ?? []).reduce(
    (mended, [printed, right]) => mended.replace(printed, right),
    text,
  );
}
