import type { calendar as english } from '../en/calendar';
import { events } from './events';
import { fasts } from './fasts';
import { moments } from './moments';
import { qibla } from './qibla';

export const calendar: ReturnType<typeof english> = {
  ...events,
  ...fasts,
  ...moments,
  ...qibla,

  calendar: {
    title: 'ক্যালেন্ডার',
    month: (month, year) => `${month} ${year}`,
    span: (first, last) => `${first} – ${last}`,
    dayOfMonth: (day, month) => `${day} ${month}`,
    previousMonth: 'আগের মাস',
    nextMonth: 'পরের মাস',
    todayIs: (hijri) => `আজ ${hijri}`,
    weekdayLetters: ['র', 'সো', 'ম', 'বু', 'বৃ', 'শু', 'শ'],
    dayLabel: (hijri, date) => `${hijri}, ${date}`,
    beginsThisEvening: (event) => `${event}, মাগরিব থেকে`,
    eventKey: 'বিশেষ দিন',
    eveKey: 'এর রাত শুরু',
    comingNext: 'সামনে আসছে',
    comingFrom: (month) => `${month} থেকে`,
    eveningOf: (date) => `${date}, সন্ধ্যা`,
    tonight: 'আজ রাতে',
    today: 'আজ',
    tomorrow: 'আগামীকাল',
    inDays: (days) => `${days} দিন পর`,
    forecast: 'তারিখগুলো হিসাব করে পাওয়া। স্থানীয়ভাবে চাঁদ দেখা সাপেক্ষে দু-এক দিন এদিক-ওদিক হতে পারে।',

    nightOf: (hijri) => `${hijri}-এর রাত`,
    nightBegins: 'কোনো তারিখের রাত শুরু হয় তার আগের দিনের মাগরিব থেকে।',
    nightBeginsAt: (time) => `মাগরিব থেকে শুরু, ${time}`,
    dayTimes: 'নামাজের সময়',
  },
};
