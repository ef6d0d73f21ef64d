import { plural } from './plural';

const pageCount = (pages: number) =>
  plural(pages, { one: `${pages} page`, other: `${pages} pages` });

export const khatm = {
  khatm: {
    title: 'Khatm',
    recordNames: { khatm: 'khatm', finished: 'finished khatms' },
    start: 'Start a khatm',
    startDetail: 'The whole Quran, by a date that you choose',
    lastFinished: (day: string) => `Your last was finished on ${day}`,
    intro:
      'Read the Quran to its end, by the end of Ramadan or any date. A khatm keeps its own place, so you can read elsewhere and not lose it.',
    full: (most: number) => `The list holds ${most} finished khatms. Delete one to start another.`,

    continue: 'Continue khatm',
    page: (page: number) => `Today: page ${page}`,
    pages: (first: number, last: number) => `Today: pages ${first} to ${last}`,
    left: (pages: number) => `${pageCount(pages)} to go`,
    leftUntil: (pages: number, reference: string) => `${pageCount(pages)} to go, to ${reference}`,
    leftInReader: (pages: number) => `Khatm: ${pageCount(pages)} to go today`,
    read: 'You have read today’s pages.',
    late: 'The date has passed. Choose a new one.',

    setByHand: 'Set your place',
    setByHandDetail: 'After reading from paper',
    finishBy: 'Finish by',
    reminder: 'Daily khatm reminder',
    notice: 'Today’s pages of your khatm',
    prints: {
      madinah: 'Pages are those of the Madinah print.',
      indopak: 'Pages are those of the 15-line Indo-Pak print.',
    },
    spread: 'A missed day is spread over the days that are left.',

    finish: 'I have finished',
    complete: 'Your khatm is complete. May Allah accept it.',
    delete: 'Delete this khatm',
    deleted: 'The khatm is deleted.',
    finished: 'Finished',
    begun: (day: string) => `Begun ${day}`,
    deleteFinished: (day: string) => `Delete the khatm finished on ${day}`,
    earlier: 'Show earlier ones',

    positionKept: 'Your khatm’s place is kept.',
    backToIt: 'Back to it',

    startFrom: 'Start from',
    readNext: 'To read next',
    beginning: 'The beginning',
    unit: 'Give the place by',
    units: { page: 'Page', juz: 'Juz', ayah: 'Ayah' },
    surah: 'Surah number',
    range: (most: number) => `Enter a whole number from 1 to ${most}.`,
    goals: { ramadan: 'End of Ramadan', date: 'A date' },
    past: 'Choose today or a later date.',
    pace: (pages: number) => `About ${pageCount(pages)} a day, from today`,
  },
};
