import type { MealWords } from '../../mealWord';
import { plural } from './plural';

export const editAlarm = ({ meal }: MealWords) => ({
  editAlarm: {
    newTitle: 'New alarm',
    title: 'Edit alarm',
    startFrom: 'Start from',
    starters: {
      cooking: 'Start cooking',
      lastCall: 'Last call',
      iftarCooking: 'Cook for iftar',
      iftarSoon: 'Iftar in 15 minutes',
    },
    label: 'Label',
    labelMissing: 'Give the alarm a label, so that you know it when it rings.',
    follows: 'Follows',
    anchors: { sehriEnd: `End of ${meal}`, clock: 'Clock time' },
    time: 'Time',
    side: 'Before or after',
    sides: { before: 'Before', after: 'After' },
    minutes: 'Minutes',
    minutesHint: (most: number) => `From 0 to ${most}.`,
    minutesInvalid: (most: number) => `Enter a whole number of minutes from 0 to ${most}.`,
    days: 'Days',
    daysMissing: 'Choose at least one day.',
    sound: 'Sound',
    sounds: {
      sehri: 'Waking tone',
      fajr: 'Fajr azan',
      full: 'Full azan',
      short: 'Short azan',
      chime: 'Chime',
      vibrate: 'Vibration only',
      silent: 'Silent',
    },
    wakingNote: `It rings like the ${meal} alarm, with Stop and Snooze. Between the end of ${meal} and Maghrib, the chime plays instead.`,
    wouldRing: (day: string, time: string) => `Next ring: ${day} ${time}`,
    cannot: {
      forbidden: 'It cannot ring until notifications are allowed.',
      muted: 'Its sound is muted in system settings.',
    },
    full: (most: number) =>
      plural(most, {
        other: `You have ${most} alarms, which is the most. Delete one to add another.`,
      }),
    delete: 'Delete alarm',
    deleteTitle: (label: string) => `Delete “${label}”?`,
    deleteBody: 'It will no longer ring.',
    deleteConfirm: 'Delete',
  },
});
