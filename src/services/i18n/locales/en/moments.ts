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
    firstFastOf: (year: number) => `First fast of Ramadan ${year}`,
    whenIsAdha: 'When is Eid al-Adha?',
    firstFastWhy: 'Follow the announcement where you live. Dates and alarms move with it.',

    eidExpected: 'The calendar expects it. If the moon was not sighted, there is one more fast.',
    eidNo: 'No, Ramadan goes on',
    ifFasting: (end: string, iftar: string) =>
      `If you are still fasting, ${meal} ends at ${end} and iftar is at ${iftar}.`,
    ifFastingByDay: (iftar: string) => `If you are still fasting, iftar is at ${iftar}.`,
    saidDate: (year: number) => `You set this date, for ${year} only.`,
    saidShort: (year: number) => `You set Ramadan ${year} to 29 days.`,
    saidLong: (year: number) => `You set Ramadan ${year} to 30 days.`,
    undo: 'Undo',

    calendarOffer: {
      title: 'Use the Umm al-Qura calendar?',
      why: 'It agrees more often with the dates announced in this country.',
      dates: (name: string, first: string, eid: string) =>
        `${name}: first fast ${first}, Eid ${eid}`,
      dropsAdjustment: 'Your Hijri adjustment goes back to 0.',
      accept: 'Use it',
      decline: 'Keep mine',
    },
    friday: 'Jumu’ah',
    lastTen: 'Last ten nights',
    lastTenFrom: (day: string) => `The last ten nights begin at iftar on ${day}`,
    notPhoneClock: 'These times are not on your phone’s clock.',
  },
});
