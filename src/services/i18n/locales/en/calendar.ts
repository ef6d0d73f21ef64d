import type { MealWords } from '../../mealWord';
import { events } from './events';
import { fasts } from './fasts';
import { moments } from './moments';
import { plural } from './plural';
import { qibla } from './qibla';

export const calendar = (words: MealWords) => ({
  ...events(words),
  ...fasts(words),
  ...moments(words),
  ...qibla,

  calendar: {
    title: 'Calendar',
    month: (month: string, year: number) => `${month} ${year}`,
    span: (first: string, last: string) => `${first} – ${last}`,
    dayOfMonth: (day: number, month: string) => `${day} ${month}`,
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    todayIs: (hijri: string) => `Today is ${hijri}`,
    /** For the head of a column, from Sunday. */
    weekdayLetters: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
    dayLabel: (hijri: string, date: string) => `${hijri}, ${date}`,
    beginsThisEvening: (event: string) => `${event}, from Maghrib`,
    eventKey: 'Event',
    eveKey: 'Its night begins',
    comingNext: 'Coming next',
    comingFrom: (month: string) => `From ${month}`,
    eveningOf: (date: string) => `Evening of ${date}`,
    tonight: 'Tonight',
    today: 'Today',
    tomorrow: 'Tomorrow',
    inDays: (days: number) => plural(days, { one: `In ${days} day`, other: `In ${days} days` }),
    forecast: 'These dates are calculated. Local moon sighting may differ by a day or two.',

    nightOf: (hijri: string) => `Night of ${hijri}`,
    nightBegins: 'A night begins at the Maghrib before its date.',
    nightBeginsAt: (time: string) => `Begins at Maghrib, ${time}`,
    dayTimes: 'Prayer times',
  },
});
