// Loads ahead what the next tap may open. A page that is not listed only opens a little later.
import { PAGES, TABS } from './pages';

type Name = keyof typeof PAGES | keyof typeof TABS;

/** Time for the page in view to be drawn. */
const DELAY = 300;

const LEADS_TO: Partial<Record<Name | 'Home', Name[]>> = {
  // Onboarding and Today.
  Home: [
    'Language',
    'Method',
    'PrayerTimes',
    'Calendar',
    'Library',
    'Alarms',
    'Timetable',
    'Settings',
    'Location',
    'Qibla',
    'Fasts',
  ],
  PrayerTimes: ['ShareMosque', 'MonthSheet', 'MosqueDay', 'EditAlarm'],
  Calendar: ['Event'],
  Library: [
    'Quran',
    'Reader',
    'Khatm',
    'Hadith',
    'Duas',
    'Names',
    'Tasbeeh',
    'Bookmarks',
    'Downloads',
  ],
  Location: ['EditPlace'],
  Timetable: ['ShareTimetable'],
  Settings: ['Backup', 'Advanced', 'Credits'],
  Method: ['Mosque'],
  Mosque: ['MosqueImport', 'MosqueMatch', 'Congregations', 'ShareMosque', 'MonthSheet'],
  MosqueImport: ['MosqueLink'],
  Alarms: ['EditAlarm', 'Pending', 'EventReminders'],
  Quran: ['Mushaf'],
  Khatm: ['EditKhatm'],
  Hadith: ['HadithList', 'HadithDetail', 'HadithOfTheDay'],
  Duas: ['DuaList', 'DuaDetail', 'Adhkar'],
  Names: ['NameDetail'],
  Tasbeeh: ['Dhikrs', 'EditDhikr'],
};

export const loadRecords = async (): Promise<void> =>
  (await import('../services/storage/allRecords')).loadRecords();

const LOADERS = {
  ...PAGES,
  ...Object.fromEntries(Object.entries(TABS).map(([name, { load }]) => [name, load])),
} as Record<Name, () => Promise<unknown>>;

export function preloadAfter(page: string): void {
  const loaders = (LEADS_TO[page as Name] ?? []).map((name) => LOADERS[name]);
  // A failure shows when the page is opened and tries again.
  for (const load of [loadRecords, ...loaders])
    setTimeout(() => load().catch(() => undefined), DELAY);
}
