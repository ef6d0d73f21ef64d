import { HAS_PRINTS } from '../../tests/support/printSources';
import { quranUser } from '../../tests/support/quranRecords';

const reading = (at, reader, ...taps) => ({
  stored: quranUser({ at, reader: { view: 'pages', ...reader } }),
  taps: ['tab-library', 'continue-reading', ...taps],
});

export const MUSHAF_TOUR = {
  mushaf: {
    stored: quranUser({ at: '2:1' }),
    prepare: ({ page }) => page.goto('./?page=Mushaf&print=madinah&number=604'),
    shows: 'mushaf-page',
  },
  'mushaf-memorising': {
    ...reading('67:1', {}, 'mushaf-paper', 'memorise'),
    shows: 'mushaf-go-to',
  },
  'mushaf-held': {
    ...reading('2:6'),
    prepare: ({ app }) => app.get('spoken-2-7').press('Enter'),
    shows: 'ayah-2-7',
  },
  'mushaf-go-to': {
    ...reading('2:6', {}, 'mushaf-paper', 'mushaf-go-to'),
    shows: 'page-number',
  },
  'mushaf-flowing': {
    ...reading('2:282', { textSize: 7 }, 'mushaf-paper', 'reader-display'),
    shows: 'view-pages',
  },
  ...(HAS_PRINTS && {
    'mushaf-indopak': { ...reading('108:1', { print: 'indopak' }), shows: 'mushaf-page' },
    'reader-indopak': {
      ...reading('1:1', { print: 'indopak', view: 'ayat' }),
      shows: 'fatihah-numbers',
    },
  }),
};
