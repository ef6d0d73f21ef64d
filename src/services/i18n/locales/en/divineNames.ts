export const divineNames = {
  divineNames: {
    title: '99 Names',
    detail: 'The names of Allah, with their meanings',
    /** A file of its own, which is read only when the names are shown. */
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    /** The names as this language writes them, in order. Without them, the list's Latin stands. */
    spellings: async (): Promise<string[]> => [],
    number: (number: number) => `${number}`,
    position: (number: number, count: number) => `${number} of ${count}`,
    play: 'Play',
    playAll: 'Play all',
    pause: 'Pause',
    previous: 'Previous name',
    next: 'Next name',
    failed: 'The recording could not be played. Tap Play to try again.',
    note: 'In the order that at-Tirmidhi relates. Lists differ over a few names, and a short meaning gives only part of each.',
  },
};
