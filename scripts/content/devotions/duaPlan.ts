// Which duas the app has, and where each is cut from. A model chose them, and wrote each
// transliteration and meaning that stands here.
import { DUA_CATEGORIES } from '../../../src/services/library/duas/files';
import type { Dua, DuaCategory, DuaTitle } from '../../../src/services/library/duas/files';

export type DuaFile = 'daily-dua' | 'selected-dua' | 'dhikr-after-salah' | `${Adhkar}-dhikr`;
type Adhkar = 'morning' | 'evening';

/** Counted from 0. */
export type Entry = [file: DuaFile, index: number];
/** The first and the last word, counted from 0. */
export type Words = [first: number, last: number];
export type Passage = [surah: number, first: number, last?: number];

type Written = { words: Words; transliteration: string; english: string };

export type Origin =
  | { entry: Entry }
  /** The entry only says who narrates that the passage is said then, and how often. */
  | { quran: Passage; entry?: Entry }
  | (Written & { hadith: number })
  | (Written & { riyad: number; source: string });

type Plan = Partial<Record<DuaTitle, Origin>>;

/** Consecutive entries of a file. */
function run(file: DuaFile, first: number, titles: DuaTitle[]): Plan {
  return Object.fromEntries(titles.map((title, at) => [title, { entry: [file, first + at] }]));
}

function protections(file: DuaFile, first: number): Plan {
  return {
    ayatAlKursi: { quran: [2, 255], entry: [file, first] },
    ikhlas: { quran: [112, 1, 4], entry: [file, first + 1] },
    falaq: { quran: [113, 1, 5], entry: [file, first + 2] },
    nas: { quran: [114, 1, 6], entry: [file, first + 3] },
  };
}

function adhkar(time: Adhkar, last: DuaTitle[]): Plan {
  return {
    ...protections(`${time}-dhikr`, 0),
    ...run(`${time}-dhikr`, 4, [
      'dominion',
      'byYou',
      'bestIstighfar',
      'health',
      'wellBeing',
      'evilOfSelf',
      'noHarm',
      'contentment',
      'byMercy',
      'fitrah',
      'oneness',
      'praiseWithoutCount',
      ...last,
    ]),
  };
}

export const DUA_PLAN: Record<DuaCategory, Plan> = {
  ramadan: {
    newMoon: {
      hadith: 6177,
      words: [19, 31],
      transliteration:
        "allahumma ahillahu 'alayna bil-amni wal-iman, was-salamati wal-islam, rabbi wa rabbukallah, hilalu rushdin wa khayr",
      english:
        'O Allah, let it rise over us with security and faith, with safety and Islam. My Lord and your Lord is Allah. A crescent of guidance and good.',
    },
    laylatAlQadr: {
      riyad: 41581,
      words: [18, 24],
      source: 'Tirmidhi, Riyad as-Salihin',
      transliteration: "allahumma innaka 'afuwwun tuhibbul-'afwa fa'fu 'anni",
      english: 'O Allah, You are the Pardoner and You love to pardon, so pardon me.',
    },
    nightPrayer: {
      hadith: 3566,
      words: [29, 48],
      transliteration:
        "allahumma a'udhu biridaka min sakhatik, wa bimu'afatika min 'uqubatik, wa a'udhu bika minka la uhsi thana'an 'alayka anta kama athnayta 'ala nafsik",
      english:
        'O Allah, I seek refuge in Your pleasure from Your anger, and in Your pardon from Your punishment, and I seek refuge in You from You. I cannot count Your praise: You are as You have praised Yourself.',
    },
    bothWorlds: { quran: [2, 201] },
    burden: { quran: [2, 286] },
    guidedHeart: { quran: [3, 8] },
    repentance: { quran: [7, 23] },
    steadyPrayer: { quran: [14, 40] },
    mercy: { quran: [23, 118] },
    family: { quran: [25, 74] },
    believers: { quran: [59, 10] },
  },
  iftar: {
    breakingFast: { entry: ['daily-dua', 11] },
    guestAtIftar: {
      hadith: 10110,
      words: [32, 40],
      transliteration:
        "aftara 'indakumus-sa'imun, wa akala ta'amakumul-abrar, wa sallat 'alaykumul-mala'ikah",
      english:
        'May those who fast break their fast with you, may the righteous eat your food, and may the angels pray for you.',
    },
    ...run('daily-dua', 4, ['beforeEating', 'forgotBismillah', 'afterEating']),
  },
  morning: adhkar('morning', ['knowledge', 'glory', 'dailyIstighfar']),
  evening: adhkar('evening', ['glory', 'dailyIstighfar', 'perfectWords']),
  afterPrayer: {
    ...run('dhikr-after-salah', 0, ['istighfar', 'peace', 'giver', 'noPower']),
    // Entries 4 to 6 name no source. The tasbeeh's round stands for them.
    oneness: { entry: ['dhikr-after-salah', 7] },
    ...protections('dhikr-after-salah', 8),
    knowledge: { entry: ['dhikr-after-salah', 12] },
  },
  daily: {
    ...run('daily-dua', 0, [
      'sleeping',
      'waking',
      'enteringToilet',
      'leavingToilet',
      'beforeEating',
      'forgotBismillah',
      'afterEating',
      'enteringMosque',
      'leavingMosque',
      'beforeWudu',
      'afterWudu',
    ]),
    afterAzan: { entry: ['daily-dua', 36] },
    ...run('daily-dua', 12, [
      'enteringHome',
      'enteringHomeInFull',
      'leavingHome',
      'safeOutside',
      'travel',
      'farewell',
      'travellersPiety',
      'newClothes',
      'dressing',
      'riding',
      'rain',
      'heavyRain',
      'afterRain',
      'wind',
      'bestIstighfar',
      'ease',
      'calamity',
      'debt',
      'worry',
      'sneezing',
      'hearingSneeze',
      'answeringBlessing',
      'character',
    ]),
    devils: { quran: [23, 97, 98] },
    parents: { quran: [14, 41] },
    ...run('selected-dua', 1, ['firmHeart', 'obedientHeart']),
    ...run('selected-dua', 4, ['keptBlessings', 'hardship']),
    goodNews: { entry: ['selected-dua', 7] },
  },
};

/** Every dua, in the book's order. */
export const PLANNED = DUA_CATEGORIES.flatMap((category) =>
  (Object.entries(DUA_PLAN[category]) as [DuaTitle, Origin][]).map(([title, origin]) => ({
    id: `${category}-${title}`,
    category,
    title,
    origin,
  })),
);

type Practice = Pick<Dua, 'repeat' | 'practice' | 'hadithId'>;

const MORNING_AND_EVENING: Partial<Record<DuaTitle, Practice>> = {
  // The note says once, and the hadith that it cites, Abu Dawud 5090, three times.
  health: { repeat: 3 },
  // The note says 1, 10 or 100. The hadith that it cites has the hundred, and this one the ten.
  oneness: { repeat: 10, practice: 'orHundredADay', hadithId: 5517 },
  dailyIstighfar: { practice: 'aDay' },
};

// The note says three times, but the hadith that it cites, Abu Dawud 1523, gives no count.
const ONCE: Practice = { repeat: 1, practice: 'oftenThrice' };

/** Where the first number in an entry's note is not the whole truth. */
export const PRACTICES: Partial<Record<DuaCategory, Partial<Record<DuaTitle, Practice>>>> = {
  morning: MORNING_AND_EVENING,
  evening: MORNING_AND_EVENING,
  afterPrayer: {
    oneness: { hadithId: 10948 },
    ikhlas: ONCE,
    falaq: ONCE,
    nas: ONCE,
    knowledge: { practice: 'afterFajr' },
  },
};
