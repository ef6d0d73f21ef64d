import type { calendar as english } from '../en/calendar';
import { dayOfMonth } from './days';
import { events } from './events';
import { fasts } from './fasts';
import { moments } from './moments';
import { plural } from './plural';
import { qibla } from './qibla';

export const calendar: ReturnType<typeof english> = {
  ...events,
  ...fasts,
  ...moments,
  ...qibla,

  calendar: {
    title: 'Calendrier',
    // CLDR's names are for the middle of a date, and this is a heading.
    month: (month, year) => `${month.charAt(0).toUpperCase()}${month.slice(1)} ${year}`,
    span: (first, last) => `${first} – ${last}`,
    dayOfMonth,
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    todayIs: (hijri) => `Nous sommes le ${hijri}`,
    weekdayLetters: ['D', 'L', 'M', 'M', 'J', 'V', 'S'],
    dayLabel: (hijri, date) => `${hijri}, ${date}`,
    beginsThisEvening: (event) => `${event}, dès le Maghrib`,
    eventKey: 'Événement',
    eveKey: 'Sa nuit commence',
    comingNext: 'À venir',
    comingFrom: (month) => `À partir de ${month}`,
    eveningOf: (date) => `Soir du ${date}`,
    tonight: 'Ce soir',
    today: 'Aujourd’hui',
    tomorrow: 'Demain',
    inDays: (days) =>
      plural(days, { one: `Dans ${days}\u00a0jour`, other: `Dans ${days}\u00a0jours` }),
    forecast:
      'Ces dates sont calculées. L’observation locale de la lune peut différer d’un ou deux jours.',

    nightOf: (hijri) => `Nuit du ${hijri}`,
    nightBegins: 'Une nuit commence au Maghrib qui précède sa date.',
    nightBeginsAt: (time) => `Commence au Maghrib, à ${time}`,
    dayTimes: 'Horaires de prière',
  },
};
