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
    title: 'کیلنڈر',
    month: (month, year) => `${month} ${year}`,
    span: (first, last) => `${first} – ${last}`,
    dayOfMonth: (day, month) => `${day} ${month}`,
    previousMonth: 'پچھلا مہینہ',
    nextMonth: 'اگلا مہینہ',
    todayIs: (hijri) => `آج ${hijri} ہے`,
    weekdayLetters: ['ا', 'پ', 'م', 'ب', 'ج', 'ج', 'ہ'],
    dayLabel: (hijri, date) => `${hijri}، ${date}`,
    beginsThisEvening: (event) => `${event}، مغرب سے`,
    eventKey: 'خاص دن',
    eveKey: 'اس کی رات کا آغاز',
    comingNext: 'آنے والے دن',
    comingFrom: (month) => `${month} سے`,
    eveningOf: (date) => `${date} کی شام`,
    tonight: 'آج رات',
    today: 'آج',
    tomorrow: 'آئندہ کل',
    inDays: (days) => `${days} دن بعد`,
    forecast: 'یہ تاریخیں حساب سے نکالی گئی ہیں۔ مقامی رویتِ ہلال سے ایک دو دن کا فرق ہو سکتا ہے۔',

    nightOf: (hijri) => `${hijri} کی شب`,
    nightBegins: 'رات اپنی تاریخ سے پہلے والی مغرب سے شروع ہوتی ہے۔',
    nightBeginsAt: (time) => `آغاز مغرب سے، ${time}`,
    dayTimes: 'اوقاتِ نماز',
  },
};
