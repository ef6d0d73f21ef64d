import { quranUser } from '../../tests/support/quranRecords';
import { storedText } from '../../tests/support/storedRecords';

const download = (reciter, kind, number, first, last, fields) => ({
  ...{ reciter, kind, number, first, last, needsBasmala: false },
  ...fields,
});
const DOWNLOADS = [
  download('alafasy', 'juz', 2, 149, 259, { state: 'paused' }),
  download('alafasy', 'surah', 1, 1, 7, { state: 'ended', problem: 'missing' }),
  download('husary', 'quran', 1, 1, 6236, { state: 'ended', problem: 'full' }),
];

/** The question names the host, and this one has no English in it. */
const reader = { recitationUrl: 'https://127.0.0.1/audio' };

const offer = (records, ...taps) => ({
  stored: { ...quranUser({ at: '2:1', reader }), ...records },
  taps: ['tab-library', 'continue-reading', 'listen-options', 'listen-download', ...taps],
});

export const LISTENING_TOUR = {
  'download-offer': { ...offer({}), shows: 'download-start' },
  'download-consent': { ...offer({}, 'download-start'), shows: 'stream-notice' },
  'no-downloads': { ...offer({}, 'open-downloads'), shows: 'message-action' },
  downloads: {
    ...offer({ downloads: storedText(DOWNLOADS) }, 'open-downloads'),
    shows: 'download-problem',
  },
};
