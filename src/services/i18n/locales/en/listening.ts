export const listening = {
  listening: {
    rangeFrom: (reference: string) => `Repeat from ${reference} instead`,
  },

  downloads: {
    title: 'Downloads',
    detail: 'Recitations that play without a connection',
    recordName: 'list of downloads',
    offer: 'Download to listen offline',
    all: 'All downloads',
    wholeQuran: 'The whole Quran',
    megabytes: (count: number) => `${count} MB`,
    about: (size: string) => `About ${size}`,
    inAll: (size: string) => `${size} on this device`,
    start: (size: string) => `Download about ${size}`,
    download: 'Download',
    note: 'It downloads while the app is open, over mobile data too. If it is cut off, it goes on by itself.',
    alreadyStored: 'All of this is on your device already.',
    noRoom: (needed: string, free: string) =>
      `This needs about ${needed}, and there is room for ${free}. Free some storage space, or choose less.`,
    progress: (have: number, total: number) => `Ayat: ${have} of ${total}`,
    states: {
      underWay: 'Downloading',
      waiting: 'Will try again',
      paused: 'Paused',
      stopped: 'Stopped',
      complete: 'Downloaded',
    },
    pause: (name: string) => `Pause the download of ${name}`,
    resume: (name: string) => `Go on downloading ${name}`,
    deleteOne: (name: string) => `Delete the recordings: ${name}`,
    delete: 'Delete',
    frees: (size: string) => `This frees ${size}. Whatever another download needs is kept.`,
    deleteFailed: 'Some recordings could not be deleted. Try again.',
    emptyTitle: 'Nothing is downloaded',
    empty:
      'To listen without a connection, open a surah, tap the button beside Listen, and choose Download.',
    consentTitle: 'Downloading uses the internet',
    consent: (host: string) =>
      `Recitations come from ${host}, which sees your IP address, the reciter and each ayah that you download or play online. Nothing else in the Library uses the internet.`,
    problems: {
      offline:
        'The recitation service cannot be reached. The download goes on once there is a connection.',
      slow: 'The connection is too slow just now. The download goes on when it improves.',
      missing:
        'The service has no recording of some of these ayat by this reciter. The rest can be played.',
      refused: 'The recitation service refused the request.',
      damaged:
        'What arrived was not a whole recording, so it was not kept. If this network has a sign-in page, sign in first.',
      blocked:
        'This service does not let a browser save its recordings. You can still listen online.',
      full: 'There is no room for more. What was downloaded is kept. Free some storage space, then go on.',
    },
  },
};
