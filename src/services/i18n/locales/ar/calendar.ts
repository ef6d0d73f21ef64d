import type { calendar as english } from '../en/calendar';
import { events } from './events';
import { fasts } from './fasts';
import { moments } from './moments';
import { ofDays } from './plural';
import { qibla } from './qibla';

export const calendar: ReturnType<typeof english> = {
  ...events,
  ...fasts,
  ...moments,
  ...qibla,

  calendar: {
    title: 'التقويم',
    month: (month, year) => `${month} ${year}`,
    span: (first, last) => `${first} – ${last}`,
    dayOfMonth: (day, month) => `${day} ${month}`,
    previousMonth: 'الشهر السابق',
    nextMonth: 'الشهر التالي',
    todayIs: (hijri) => `اليوم ${hijri}`,
    weekdayLetters: ['ح', 'ن', 'ث', 'ر', 'خ', 'ج', 'س'],
    dayLabel: (hijri, date) => `${hijri}، ${date}`,
    beginsThisEvening: (event) => `${event}، من المغرب`,
    eventKey: 'مناسبة',
    eveKey: 'بداية ليلتها',
    comingNext: 'المناسبات القادمة',
    comingFrom: (month) => `بدءًا من ${month}`,
    eveningOf: (date) => `مساء ${date}`,
    tonight: 'الليلة',
    today: 'اليوم',
    tomorrow: 'غدًا',
    inDays: (days) => `بعد ${ofDays(days)}`,
    forecast: 'هذه التواريخ حسابية، وقد تختلف رؤية الهلال في بلدك بيوم أو يومين.',

    nightOf: (hijri) => `ليلة ${hijri}`,
    nightBegins: 'تبدأ الليلة من مغرب اليوم السابق لتاريخها.',
    nightBeginsAt: (time) => `تبدأ عند المغرب، ${time}`,
    dayTimes: 'مواقيت الصلاة',
  },
};
