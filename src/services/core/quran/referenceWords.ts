// Reads a typed reference into a name and its numbers, in any of the app's languages.
import { hasArabicLetter } from '../basics/arabicScript';
import { plainDigits } from '../basics/plainDigits';
import { typedKey } from '../basics/wordSearch/wordKey';

/** A para is a juz of the Indo-Pak print. */
export type Label = 'surah' | 'ayah' | 'juz' | 'para' | 'page';

const WORDS: Record<Label | 'filler', string> = {
  surah: 'sure suresi suresinin chapter chap ch chapitre سورة السورة سورت সূরা ছুরা সূরার',
  ayah: `ayah aya ayat ayats ayahs aayat ayet ayeti ayetler ayetleri verse verses verset versets v vs
    آية الآية آيات الآيات آیت آیتیں আয়াত`,
  // The app's Urdu and Bengali call any print's juz a para.
  juz: 'juz juzz juzu juzuk jus jouz djouz joz cüz cüzü جزء الجزء جز پارہ پارا سپارہ سیپارہ পারা জুয',
  para: 'para parah paara sipara siparah separa',
  page: 'page pg p halaman hal hlm sayfa sayfası sf safha صفحة الصفحة পৃষ্ঠা পাতা পেজ',
  filler: `quran koran coran kuran qs q s holy no nr n number nomor ke of from in the de du la le
    st nd rd th e er eme inci nci uncu القرآن قرآن رقم من نمبر کی کا واں কুরআন কোরআন নং নম্বর
    তম ম য় র্থ ষ্ঠ শে`,
};

const KINDS = new Map(
  Object.entries(WORDS).flatMap(([kind, words]) =>
    typedKey(words)
      .split(' ')
      .map((word) => [word, kind as keyof typeof WORDS] as const),
  ),
);
/** With the article that is often joined to it, as in "suratul". */
const WORD_FOR_SURAH = /^s[uo]+r(a+[ht]?|eh?|ate|oh)([au][dlnrstz]h?)?$/;
/** Once folded, this surah's Turkish and Bengali names would be the word for a surah. */
const SHURA = /ş[uû]r[aâ]|sura(?= suresi)|(আশ[ -]?)?(শূ|শু)রা/i;
/** A word of respect after a name, or a second name in brackets. */
const AFTER_A_NAME =
  /(?:[ -]i)? (?:sh[ae]r(?:i|ee)f|[şs]erif|شر[يی]ف|(?:শরী|শরি)ফ)|(?<=\S) ?\([^\d)]+\)/gi;
/** What people want of a surah, which they add to its name as they would on the web. */
const WANTED = new Set(
  typedKey(`read listen full complete with translation in english arabic audio مكتوبة كاملة ترجمہ
    اردو مکمل baca arti artinya latin lengkap oku dinle meali anlamı বাংলা অর্থসহ lire français`).split(
    ' ',
  ),
);
const RANGE = /\d\s*(?:[-–—]|to|à|ile|sampai|إلى|تا|থেকে)\s*\d/i;
const COLON = /(\d+)\P{L}*?(?::|\u0983)\P{L}*?(\d+)/u;

const counted = (words: string, value: number): [string, number][] =>
  typedKey(words)
    .split(' ')
    .map((word) => [word, value]);

const ONE_TO_TEN = [
  'one two three four five six seven eight nine ten',
  'first second third fourth fifth sixth seventh eighth ninth tenth',
  'الأول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر',
  'پہلا دوسرا تیسرا چوتھا پانچواں چھٹا ساتواں آٹھواں نواں دسواں',
  'satu dua tiga empat lima enam tujuh delapan sembilan sepuluh',
  'pertama kedua ketiga keempat kelima keenam ketujuh kedelapan kesembilan kesepuluh',
  'birinci ikinci üçüncü dördüncü beşinci altıncı yedinci sekizinci dokuzuncu onuncu',
  'প্রথম দ্বিতীয় তৃতীয় চতুর্থ পঞ্চম ষষ্ঠ সপ্তম অষ্টম নবম দশম',
  'premier deuxième troisième quatrième cinquième sixième septième huitième neuvième dixième',
];

const ORDINALS = new Map([
  ...ONE_TO_TEN.flatMap((words) =>
    typedKey(words)
      .split(' ')
      .map((word, at) => [word, at + 1] as const),
  ),
  ...counted('ilk', 1),
  ...counted('last thirty thirtieth dernier son otuzuncu terakhir الأخير آخری تیسواں শেষ', 30),
  ...Object.entries({ الحادي: 1, عشر: 10, العشرون: 20, والعشرون: 20, الثلاثون: 30 }),
]);

const kindOf = (word = ''): keyof typeof WORDS | undefined =>
  WORD_FOR_SURAH.test(word) ? 'surah' : KINDS.get(word);

export function isWordFor(word: string, ...kinds: (keyof typeof WORDS)[]): boolean {
  return kinds.some((kind) => kind === kindOf(word));
}

export type Typed = {
  /** The folded words that are neither a number nor a word for a part. */
  name: string;
  /** Each number that stands beside a word for a part. */
  labelled: Partial<Record<Label, number>>;
  others: number[];
  /** The words for parts, with or without a number. */
  labels: Label[];
  /** As in `2:255`. */
  pair?: [number, number];
  isRange: boolean;
  beginsWithNumber: boolean;
};

/** A juz may be counted in words: up to the tenth and the last, and in Arabic all. */
function withOrdinal(words: string[]): string[] {
  const juz = words.find((word) => ['juz', 'para'].includes(kindOf(word) ?? ''));
  const values = words
    .filter((word) => word !== juz && kindOf(word) !== 'filler')
    .map((word) => ORDINALS.get(word.replace(/ين$/, 'ون')) ?? NaN);
  const sum = values.reduce((total, value) => total + value, 0);
  // Only Arabic builds a number from several of these words: "the first five" is not the sixth.
  const isOneNumber = values.length === 1 || hasArabicLetter(words.join(''));
  return juz && isOneNumber && sum > 0 ? [juz, String(sum)] : words;
}

function withoutWanted(words: string[]): string[] {
  const isOfSurah = words.some((word) => isWordFor(word, 'surah'));
  return isOfSurah ? words.filter((word) => !WANTED.has(word)) : words;
}

export function readReference(query: string): Typed {
  const text = plainDigits(query.replaceAll('´', '').normalize('NFKC'))
    .replace(SHURA, 'shura')
    .replace(AFTER_A_NAME, '');
  const range = RANGE.exec(text);
  const key = typedKey(range ? text.replace(range[0], range[0].replace(/\D+/, ' ')) : text);
  const all = withOrdinal(withoutWanted(key.match(/\d+|[^\d ]+/g) ?? []));
  const hasNumber = all.some((word) => /\d/.test(word));
  // Without a number, a short word is more likely part of a name.
  const words = hasNumber ? all.filter((word) => kindOf(word) !== 'filler') : all;
  const kinds = words.map((word) => {
    const kind = kindOf(word);
    return kind !== 'filler' && (hasNumber || (kind !== 'page' && words.length > 1))
      ? kind
      : undefined;
  });
  const name = words.filter((word, index) => !kinds[index] && !/\d/.test(word)).join(' ');
  const labels = kinds.flatMap((kind) => kind ?? []);

  // A label is before its number, or as in Turkish after it. With a name, "surah" is the name's.
  const free = kinds.map((kind) => (kind === 'surah' && name ? undefined : kind));
  const [labelled, others]: [Typed['labelled'], number[]] = [{}, []];
  words.forEach((word, index) => {
    if (!/\d/.test(word)) return;
    const isOwn = (at: number): boolean =>
      at < index || !/\d/.test(words[at + 1] ?? '') || !!free[at + 2];
    const beside = [index - 1, index + 1].find((at) => free[at] && isOwn(at)) ?? -1;
    const label = free[beside];
    if (label) labelled[label] ??= Number(word);
    else others.push(Number(word));
    free[beside] = undefined;
  });

  const [, surah, ayah] = COLON.exec(text) ?? [];
  const pair: Typed['pair'] = ayah ? [Number(surah), Number(ayah)] : undefined;
  return {
    name,
    labelled,
    others,
    labels,
    pair,
    isRange: range !== null,
    beginsWithNumber: /^\d/.test(key),
  };
}
