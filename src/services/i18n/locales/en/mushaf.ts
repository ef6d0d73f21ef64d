export const mushaf = {
  mushaf: {
    controls: 'Controls',
    next: 'Next page',
    previous: 'Previous page',
    pageOf: (page: number, count: number) => `Page ${page} of ${count}`,
    goTo: 'Go to a page',
    pageNumber: (count: number) => `Page number, 1 to ${count}`,
    go: 'Go',
    noSuchPage: (count: number) => `Type a number from 1 to ${count}.`,
    view: 'Read by',
    views: { pages: 'Pages', ayat: 'Ayat' },
    print: 'Script',
    prints: {
      madinah: { title: 'Madinah', detail: '604 pages' },
      indopak: { title: 'Indo-Pak', detail: '15 lines, 610 pages' },
    },
    flows: 'At this size a page keeps its ayat, but not its printed lines.',
    fatihahNumbers:
      'This print leaves the basmala unnumbered, so its numbers here differ from the references.',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail: 'The printed lines of both prints, and the Indo-Pak text. MIT licence.',
      },
      font: {
        title: 'Scheherazade New',
        detail: 'The Indo-Pak font, by SIL. SIL Open Font Licence.',
      },
    },
  },
};
