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
    title: 'Kalender',
    month: (month, year) => `${month} ${year}`,
    span: (first, last) => `${first} – ${last}`,
    dayOfMonth: (day, month) => `${day} ${month}`,
    previousMonth: 'Bulan sebelumnya',
    nextMonth: 'Bulan berikutnya',
    todayIs: (hijri) => `Hari ini ${hijri}`,
    weekdayLetters: ['M', 'S', 'S', 'R', 'K', 'J', 'S'],
    dayLabel: (hijri, date) => `${hijri}, ${date}`,
    beginsThisEvening: (event) => `${event}, mulai Magrib`,
    eventKey: 'Hari besar',
    eveKey: 'Malamnya dimulai',
    comingNext: 'Akan datang',
    comingFrom: (month) => `Mulai ${month}`,
    eveningOf: (date) => `${date}, mulai petang`,
    tonight: 'Malam ini',
    today: 'Hari ini',
    tomorrow: 'Besok',
    inDays: (days) => `${days} hari lagi`,
    forecast: 'Tanggal ini hasil hisab. Rukyat setempat bisa berbeda satu atau dua hari.',

    nightOf: (hijri) => `Malam ${hijri}`,
    nightBegins: 'Malam dimulai saat Magrib sebelum tanggalnya.',
    nightBeginsAt: (time) => `Mulai saat Magrib, ${time}`,
    dayTimes: 'Jadwal salat',
  },
};
