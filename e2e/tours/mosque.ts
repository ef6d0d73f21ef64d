import {
  asCsv,
  inLondon,
  inLondonBy,
  mosqueRow,
  mosqueRows,
  withTable,
} from '../../tests/support/mosqueTable';

const now = inLondon('2027-02-12 12:00');
const NAME = 'London District';
const MOSQUE = ['open-method', 'open-mosque'];
const without = (...taps) => ({ now, stored: inLondonBy(), taps: [...MOSQUE, ...taps] });
const within = (...taps) => ({ now, stored: withTable(mosqueRows(8, 6), {}, NAME), taps });
const pasting =
  (text) =>
  async ({ app }) => {
    await app.get('table-name').fill(NAME);
    await app.get('table-text').fill(text);
    await app.tap('check-table');
  };

export const MOSQUE_TOUR = {
  'mosque-ways': { ...without(), shows: 'open-match' },
  'mosque-match': { ...without('open-match', 'find-match'), shows: 'add-row' },
  'mosque-found': {
    ...without('open-match'),
    prepare: async ({ app }) => {
      await app.get('match-0-sehriEnd').fill(mosqueRow(8).fajr);
      await app.get('match-0-maghrib').fill(mosqueRow(8).maghrib);
      await app.tap('find-match');
    },
    shows: 'match-found',
  },
  'mosque-question': {
    ...without('open-import'),
    prepare: pasting('2027-02-08,05:28,05:48,17:05\n2027-02-09,05:26,05:46,17:07'),
    shows: 'answer-other',
  },
  'mosque-review': {
    ...without('open-import'),
    prepare: pasting(asCsv(mosqueRows(8, 30))),
    shows: 'table-span',
  },
  'mosque-ending': { ...within(), shows: 'table-ending' },
  'mosque-saved': { ...within(...MOSQUE), shows: 'day-2027-02-12' },
  'mosque-picture': { ...within('open-timetable', 'share-files'), shows: 'month-picture' },
};
