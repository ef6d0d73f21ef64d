import type { MealWords } from '../../mealWord';

export const moments = ({ meal }: MealWords) => ({
  moments: {
    iftarNow: 'It’s time for iftar',
    nextSehri: `Next ${meal} ends`,
    nightOf: (day: number, month: string) => `Night of ${day} ${month}`,
    isNext: 'Next',
    afterMidnight: 'After midnight',
    beforeMidnight: 'Before midnight',
    belongsTo: (day: string) => `For ${day}`,

    firstFast: 'When is your first fast?',
    firstFastWhy: 'Follow the announcement where you live. Dates and alarms move with it.',

    eidExpected: 'The calendar expects it. If the moon was not sighted, there is one more fast.',
    eidNo: 'No, there is a 30th fast',
    saidShort: (year: number) => `You set Ramadan ${year} to 29 days.`,
    saidLong: (year: number) => `You set Ramadan ${year} to 30 days.`,
    undo: 'Undo',

    friday: 'Jumu’ah',
    lastTen: 'Last ten nights',
    lastTenFrom: (day: string) => `The last ten nights begin at iftar on ${day}`,
    notPhoneClock: 'These times are not on your phone’s clock.',
  },
});
