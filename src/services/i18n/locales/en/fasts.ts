import type { MealWords } from '../../mealWord';
import { plural } from './plural';

const ofDays = (days: number): string =>
  plural(days, { one: `${days} day`, other: `${days} days` });
const ofFasts = (fasts: number): string =>
  plural(fasts, { one: `${fasts} fast`, other: `${fasts} fasts` });

export const fasts = ({ meal }: MealWords) => ({
  fasts: {
    title: 'My fasts',
    detail: 'Missed, make-up and voluntary fasts',
    recordNames: { days: 'marked fast days', options: 'fasting habits and counts' },
    days: ofDays,
    owed: (count: number) => (count === 0 ? 'No fasts to make up' : `${ofFasts(count)} to make up`),
    owedParts: {
      missed: (count: number) => `${count} missed`,
      earlier: (count: number) => `${count} from earlier years`,
      madeUp: (count: number) => `${count} made up`,
      settled: (count: number) => `${count} settled`,
      ahead: (count: number) => `${count} more marked ahead`,
    },
    keptNote: 'Days of Ramadan count as kept unless you mark them.',
    plan: 'Plan a fast',
    earlier: 'Missed in earlier years',
    wakeMe: `Wake me for ${meal}`,
    alsoPlanned: 'Also for fasts outside Ramadan',
    inBackup: 'It also shows the days that you marked in My fasts.',
    earlierInvalid: (limit: number) => `Enter a whole number from 0 to ${limit}.`,
    settled: 'Settled in another way',
    settledLess: 'Put one fast back',
    settledMore: 'Take one fast off',

    markTitle: 'Mark days',
    markings: {
      off: 'Not fasting',
      makeUp: 'Make-up fast',
      voluntary: 'Voluntary fast',
      clear: 'No mark',
    },
    first: 'First day',
    last: 'Last day',
    offEffect: `Nothing rings for ${meal} or iftar on these days.`,
    quietBells: 'Quiet the prayer bells too',
    bellsQuiet: 'Prayer bells are quiet',
    oneDay: 'One day',
    runFrom: (day: string) => `Several days, from ${day}`,
    until: (day: string) => `Until ${day}`,
    otherDays: 'Other days',
    problems: {
      backwards: 'The last day is before the first.',
      tooLong: (limit: number) => `Mark at most ${ofDays(limit)} at a time.`,
      outOfRange: 'Choose days from 2000 to 2099.',
      full: (limit: number) => `At most ${ofDays(limit)} can be marked. Clear some old ones first.`,
      ramadan: (day: string) => `${day} is in Ramadan, so no other fast can be planned for it.`,
      eid: (day: string) => `${day} is Eid by your calendar, so no fast can be planned for it.`,
    },

    marked: 'Marked days',
    showMore: 'Show more',
    displaced: 'Not planned: now Ramadan or Eid',
    standings: { kept: 'Kept', missed: 'Missed', planned: 'Planned', off: 'Not fasting' },

    habitsTitle: 'Regular fasts',
    habits: {
      mondayThursday: 'Mondays and Thursdays',
      whiteDays: 'The white days',
      shawwal: 'Six days of Shawwal',
      arafah: 'Arafah',
      ashura: 'Ashura',
    },
    habitDays: {
      mondayThursday: 'Every week',
      whiteDays: '13 to 15 of each Hijri month',
      shawwal: 'From 2 Shawwal. A skipped day is added at the end.',
      arafah: '9 Dhul Hijjah',
      ashura: '10 Muharram and the day before',
    },
    habitsNote:
      'They skip both Eids and 11 to 13 Dhul Hijjah. Communities differ over some of these days.',

    isFast: { today: 'Today is a fast', tomorrow: 'Tomorrow is a fast' },
    isOff: { today: 'Not fasting today', tomorrow: 'Not fasting tomorrow' },
    askOff: 'Not fasting?',
    skip: 'Skip',
    resume: 'Fast tomorrow',
    endPause: 'End the pause',
    confirm: {
      title: (day: string) => `Did you keep the make-up fast of ${day}?`,
      message: 'It counts once you confirm it.',
      yes: 'Yes, count it',
      no: 'No',
    },
    movedOut: {
      title: 'No longer in Ramadan',
      message: (days: string) =>
        `Ramadan’s dates changed after you marked ${days} as not fasting. Still count as missed?`,
      yes: 'Count',
      no: 'Don’t count',
    },
    movedIn: {
      title: 'Now in Ramadan',
      message: (days: string) =>
        `Ramadan’s dates changed after you marked ${days} as not fasting. Until you take that back, nothing rings for ${meal}.`,
      yes: 'I’m fasting',
    },
    owedInShaban: (day: string) => `Ramadan is expected on ${day}.`,
  },

  now: {
    label: 'Now',
    until: (prayer: string, next: string) => `${prayer}, until ${next}`,
    nextIn: (prayer: string) => `${prayer} in`,
    ramadanIn: (days: number, hours: number, minutes: number) =>
      `Ramadan begins in ${ofDays(days)}, ${hours} h ${minutes} min`,
    firstFastIn: 'The first fast begins in',
    pressing: { place: 'Check place', eid: 'Is it Eid?', firstFast: 'First fast?' },
    oddNight: 'An odd night of the last ten',
    adhaGreeting: 'Eid Mubarak',
    dua: 'Dua',
    clocks: {
      forward: { today: 'Clocks went forward today', tonight: 'Clocks go forward tonight' },
      back: { today: 'Clocks went back today', tonight: 'Clocks go back tonight' },
    },
  },
});
