import { PUBLICATIONS } from '../../src/services/library/quran/files';
import { quranUser } from '../../tests/support/quranRecords';
import { shipped } from '../../tests/support/quranSources';

const stored = quranUser({ at: ['4:24', '18:10'], marked: ['2:255', '36:1', '112:1'] });
const reading = (at, ...taps) => ({
  stored: quranUser({ at }),
  taps: ['tab-library', 'continue-reading', ...taps],
});

const searching = (typed, shows) => ({
  stored,
  taps: ['tab-library', 'open-quran'],
  prepare: ({ app }) => app.get('quran-search').fill(typed),
  shows,
});

export const QURAN_TOUR = {
  library: { stored, taps: ['tab-library'], shows: 'open-khatm' },
  surahs: { stored, taps: ['tab-library', 'open-quran'], shows: 'surah-1' },
  'quran-search': searching('الصيام', 'match'),
  'quran-search-page': searching('page 50', 'found-page-50'),
  'quran-search-beyond': searching('2:300', 'beyond'),
  'quran-search-similar': searching('qul huwallahu ahad', 'match'),
  ...(shipped(PUBLICATIONS).id && {
    footnotes: {
      stored: quranUser({ at: '1:4', reader: { translation: 'id', view: 'ayat' } }),
      taps: ['tab-library', 'continue-reading', 'footnotes-1-4'],
      shows: 'footnote',
    },
  }),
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
