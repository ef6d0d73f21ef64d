// Every page but Today and Onboarding, which are there from the start.
import { ALARM_PAGES } from './alarmPages';
import { CALENDAR_PAGES, CALENDAR_TABS } from './calendarPages';
import { definePages, defineTabs } from './definePages';
import { DEVOTION_PAGES } from './devotionPages';
import { MOSQUE_PAGES } from './mosquePages';
import { QURAN_PAGES, QURAN_TABS } from './quranPages';

export const TABS = defineTabs({
  PrayerTimes: {
    load: () => import('../pages/PrayerTimes'),
    icon: 'time',
    label: (t) => t.prayerTimes.title,
    testID: 'tab-prayer-times',
  },
  ...CALENDAR_TABS,
  ...QURAN_TABS,
});

export const PAGES = definePages({
  Location: () => import('../pages/Location'),
  Timetable: () => import('../pages/Timetable'),
  Settings: () => import('../pages/Settings'),
  Language: () => import('../pages/Language'),
  Credits: () => import('../pages/Credits'),
  Method: () => import('../pages/Method'),
  EditPlace: () => import('../pages/EditPlace'),
  ZonePicker: () => import('../pages/ZonePicker'),
  ...MOSQUE_PAGES,
  ...ALARM_PAGES,
  ...CALENDAR_PAGES,
  ...QURAN_PAGES,
  ...DEVOTION_PAGES,
});
