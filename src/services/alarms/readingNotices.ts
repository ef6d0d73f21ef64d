import type { ReadingKind } from '../core/alarms/readings';
import type { CalendarDay } from '../core/basics/calendarDay';
import type { Strings } from '../i18n/catalogue';
import { linkTo } from '../navigation/links';

type ReadingNotice = { title: (t: Strings) => string; link: (date: CalendarDay) => string };

/** What each daily reminder is headed, and the page that it opens. */
export const READING_NOTICES: Record<ReadingKind, ReadingNotice> = {
  hadith: { title: (t) => t.notice.hadith, link: (date) => linkTo('HadithOfTheDay', { date }) },
  khatm: { title: (t) => t.khatm.notice, link: () => linkTo('Khatm') },
  morningAdhkar: {
    title: (t) => t.adhkar.titles.morning,
    link: () => linkTo('Adhkar', { sitting: 'morning' }),
  },
  eveningAdhkar: {
    title: (t) => t.adhkar.titles.evening,
    link: () => linkTo('Adhkar', { sitting: 'evening' }),
  },
};
