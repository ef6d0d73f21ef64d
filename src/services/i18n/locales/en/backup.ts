export const backup = {
  backup: {
    title: 'Backup',
    recordName: 'notes of the last restore',
    saveIntro: 'One file holds your places, settings, alarms, timetables, bookmarks and counts.',
    privacy:
      'It shows where your saved places are, which may be your home. Keep it where only you can read it.',
    save: 'Save a backup',
    shareFailed: 'The backup could not be saved. Free some storage space, then try again.',
    mayBeCleared:
      'This browser may clear the app’s data when it is short of space. Install the app, and keep a backup.',
    restoreIntro:
      'Choose a backup from any phone or browser. You see what it holds before anything changes.',
    restore: 'Restore a backup',
    confirmTitle: 'Restore this backup?',
    savedAt: 'Saved',
    places: 'Places',
    alsoHolds: 'Also holds',
    none: 'None',
    more: (count: number) => `and ${count} more`,
    counted: (name: string, count: number) => `${name} (${count})`,
    keptAside: 'copies of damaged data',
    changesAddress: 'This file changes where the app sends requests',
    replaces: 'It replaces everything that is in the app now. You can undo it.',
    confirm: 'Restore',
    restored: 'Backup restored',
    restoredFrom: (date: string) => `It was saved on ${date}.`,
    beforeIsKept: 'What was here before is kept until you choose.',
    undoEmpties: 'The app will be empty again.',
    keep: 'Keep it',
    undoTitle: 'Undo the restore?',
    undoBody: 'The app goes back to how it was before. What you have changed since is lost.',
    unchanged: 'Nothing was changed',
    problems: {
      tooLarge: (megabytes: number) =>
        `This file is too large to be a backup. The limit is ${megabytes} MB.`,
      foreign:
        'This file is not a backup of this app. Choose the file that you saved from this page.',
      cut: 'This file is cut short. Copy or download it again.',
      damaged: 'This file is damaged. Try another copy of it.',
      damagedRecord: (name: string) =>
        `This file is damaged: its ${name} cannot be read. Try another copy of it.`,
      newer: (release: string) =>
        `This backup is from a newer version of the app (${release}). Update the app, then try again.`,
      unreadable: 'The file could not be opened. Save it on this device, then choose it again.',
      noRoom: 'There is no room for it on this device. Free some storage space, then try again.',
    },
  },
};
