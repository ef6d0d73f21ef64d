// A browser has to fetch a page's code. One that is not listed here only opens a little later.
import { PAGES, TABS } from './pages';

type Name = keyof typeof PAGES | keyof typeof TABS;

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

const LOADERS = {
  ...PAGES,
  ...Object.fromEntries(Object.entries(TABS).map(([name, { load }]) => [name, load])),
} as Record<Name, () => Promise<unknown>>;

/** Loaders of the pages that a tap on this one may open. */
export function codeAhead(page: string): (() => Promise<unknown>)[] {
  return (LEADS_TO[page as Name] ?? []).map((name) => LOADERS[name]);
}
