// Every page but Today and Onboarding, which are there from the start.
import { definePages, defineTabs } from './definePages';

export const TABS = defineTabs({
  PrayerTimes: {
    load: () => import('../pages/PrayerTimes'),
    icon: 'time',
    label: (t) => t.prayerTimes.title,
    testID: 'tab-prayer-times',
  },
  Calendar: {
    load: () => import('../pages/Calendar'),
    icon: 'calendar',
    label: (t) => t.calendar.title,
    testID: 'tab-calendar',
  },
  Library: {
    load: () => import('../pages/Library'),
    icon: 'book',
    label: (t) => t.library.title,
    testID: 'tab-library',
  },
});

export const PAGES = definePages({
  Location: () => import('../pages/Location'),
  Timetable: () => import('../pages/Timetable'),
  Settings: () => import('../pages/Settings'),
  Advanced: () => import('../pages/Advanced'),
  Language: () => import('../pages/Language'),
  Backup: () => import('../pages/Backup'),
  Credits: () => import('../pages/Credits'),
  Method: () => import('../pages/Method'),
  EditPlace: () => import('../pages/EditPlace'),
  ZonePicker: () => import('../pages/ZonePicker'),

  Mosque: () => import('../pages/Mosque'),
  MosqueDay: () => import('../pages/MosqueDay'),
  MosqueImport: () => import('../pages/MosqueImport'),
  MosqueMatch: () => import('../pages/MosqueMatch'),
  MosqueLink: () => import('../pages/MosqueLink'),
  ShareMosque: () => import('../pages/ShareMosque'),
  Congregations: () => import('../pages/Congregations'),
  MonthSheet: () => import('../pages/MonthSheet'),
  ShareTimetable: () => import('../pages/ShareTimetable'),

  Alarms: () => import('../pages/Alarms'),
  Pending: () => import('../pages/Pending'),
  EditAlarm: () => import('../pages/EditAlarm'),
  EventReminders: () => import('../pages/EventReminders'),

  Qibla: () => import('../pages/Qibla'),
  Event: () => import('../pages/Event'),
  Fasts: () => import('../pages/Fasts'),

  Quran: () => import('../pages/Quran'),
  Reader: () => import('../pages/Reader'),
  Khatm: () => import('../pages/Khatm'),
  EditKhatm: () => import('../pages/EditKhatm'),
  Mushaf: () => import('../pages/Reader/MushafPage'),
  Bookmarks: () => import('../pages/Bookmarks'),
  Downloads: () => import('../pages/Downloads'),

  Hadith: () => import('../pages/Hadith'),
  HadithList: () => import('../pages/HadithList'),
  HadithDetail: () => import('../pages/HadithDetail'),
  HadithOfTheDay: () => import('../pages/HadithOfTheDay'),
  Duas: () => import('../pages/Duas'),
  DuaList: () => import('../pages/DuaList'),
  DuaDetail: () => import('../pages/DuaDetail'),
  Adhkar: () => import('../pages/Adhkar'),
  Names: () => import('../pages/Names'),
  NameDetail: () => import('../pages/NameDetail'),
  Tasbeeh: () => import('../pages/Tasbeeh'),
  Dhikrs: () => import('../pages/Dhikrs'),
  EditDhikr: () => import('../pages/EditDhikr'),
});
