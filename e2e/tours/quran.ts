import { quranUser } from '../../tests/support/quranRecords';

const stored = quranUser({ at: ['4:24', '18:10'], marked: ['2:255', '36:1', '112:1'] });
const reading = (at, ...taps) => ({
  stored: quranUser({ at }),
  taps: ['tab-library', 'continue-reading', ...taps],
});

export const QURAN_TOUR = {
  library: { stored, taps: ['tab-library'], shows: 'reading-line' },
  surahs: { stored, taps: ['tab-library', 'open-quran'], shows: 'surah-1' },
  'quran-search': {
    stored,
    taps: ['tab-library', 'open-quran'],
    prepare: ({ app }) => app.get('quran-search').fill('الصيام'),
    shows: 'match',
  },
  reader: { ...reading('2:1'), shows: 'basmala' },
  memorising: { ...reading('67:2', 'memorise'), shows: 'ayah-cover' },
  'reader-display': { ...reading('2:1', 'reader-display'), shows: 'text-size' },
  listening: { ...reading('2:1', 'listen-options', 'repeat-range'), shows: 'repeat-to' },
  bookmarks: {
    stored,
    taps: ['tab-library', 'open-bookmarks', 'bookmark-delete'],
    shows: 'bookmark-removed',
    raisesMessage: true,
  },
};
