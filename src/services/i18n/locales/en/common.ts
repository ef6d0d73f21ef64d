import { plural } from './plural';

export const common = {
  appName: 'Ramadan Prayer Time',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  ok: 'OK',
  stop: 'Stop',
  tryAgain: 'Try again',
  next: 'Next',
  removed: (name: string) => `Removed: ${name}`,
  save: 'Save',
  undo: 'Undo',
  deletesTable: (name: string) => `Its mosque timetable, ${name}, is deleted with it.`,
  leave: {
    title: 'Leave without saving?',
    body: 'What you entered here will be lost.',
    confirm: 'Leave',
  },
  tooLong: (limit: number) =>
    plural(limit, {
      one: `Too long: use at most ${limit} character.`,
      other: `Too long: use at most ${limit} characters.`,
    }),
  urlInvalid: 'Enter an address that starts with https://, with no spaces, ? or #.',
  /** Things of one kind, within a sentence. */
  list: (items: string[]) => items.join(', '),
  /** Statements that each stand alone, on one line. */
  facts: (facts: string[]) => facts.join(' · '),
  storage: {
    recordNames: {
      settings: 'settings',
      places: 'places and offsets',
      whereabouts: 'travel notes',
    },
    damaged: (list: string) =>
      `Some of your saved ${list} could not be read, so please check them. The rest is intact, and a copy of the damaged part is kept.`,
    newer: (list: string) =>
      `Your ${list} were saved by a newer version of this app, and are left as they are. Update the app to use them. Until then, changes to them are not kept.`,
    saveFailed:
      'Your last change is not saved, and will be lost when the app closes. Free some storage space.',
    unreadableTitle: 'Your saved data could not be opened',
    unreadableBody:
      'Nothing has been changed or deleted. Free some storage space or restart the device, then try again.',
  },

  crash: {
    title: 'Something went wrong',
    body: 'This screen could not be shown. Your places, settings and alarms are unchanged.',
  },
};
