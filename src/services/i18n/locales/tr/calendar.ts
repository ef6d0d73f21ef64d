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
    title: 'Takvim',
    month: (month, year) => `${month} ${year}`,
    span: (first, last) => `${first} – ${last}`,
    dayOfMonth: (day, month) => `${day} ${month}`,
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    todayIs: (hijri) => `Bugün ${hijri}`,
    weekdayLetters: ['P', 'P', 'S', 'Ç', 'P', 'C', 'C'],
    dayLabel: (hijri, date) => `${hijri}, ${date}`,
    beginsThisEvening: (event) => `${event}, akşam ezanından itibaren`,
    eventKey: 'Dini gün',
    eveKey: 'Gecesi başlar',
    comingNext: 'Yaklaşan günler',
    comingFrom: (month) => `${month} ve sonrası`,
    eveningOf: (date) => `${date} akşamı`,
    tonight: 'Bu gece',
    today: 'Bugün',
    tomorrow: 'Yarın',
    inDays: (days) => `${days} gün sonra`,
    forecast: 'Bu tarihler hesapla bulunur. Yerel hilal gözlemi bir iki gün farklı olabilir.',

    nightOf: (hijri) => `${hijri} gecesi`,
    nightBegins: 'Gece, tarihinden önceki akşam ezanıyla başlar.',
    nightBeginsAt: (time) => `Akşam ezanıyla başlar: ${time}`,
    dayTimes: 'Namaz vakitleri',
  },
};
