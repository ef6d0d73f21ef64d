import { inLondon, inLondonBy, mosqueRows, withTable } from '../../tests/support/mosqueTable';

import { LONDON } from '../../tests/support/places';

const now = inLondon('2027-02-12 12:00');
const NAME = 'London District';
const MOSQUE = ['open-settings', 'open-method', 'open-mosque'];
const without = (...taps) => ({ now, stored: inLondonBy(), taps: [...MOSQUE, ...taps] });
const within = (...taps) => ({ now, stored: withTable(mosqueRows(8, 6), {}, NAME), taps });
const pasting =
  (text) =>
  async ({ app }) => {
    await app.get('table-name').fill(NAME);
    await app.get('table-text').fill(text);
    await app.tap('check-table');
  };

// Without headings, since a sheet's own words are shown in every language.
const BARE = [...mosqueRows(8, 30).map((row) => Object.values(row).join()), '13:15'].join('\n');

export const MOSQUE_TOUR = {
  'mosque-ways': { ...without(), shows: 'open-match' },
  'mosque-match': { ...without('open-match', 'find-match'), shows: 'add-row' },
  'mosque-found': {
    ...without('open-match'),
    prepare: async ({ app }) => {
      await app.get('match-0-sehriEnd').fill('5:46');
      await app.get('match-0-maghrib').fill('5:14');
      await app.tap('find-match');
    },
    shows: 'match-parts',
  },
  'mosque-question': {
    ...without('open-import'),
    prepare: pasting('2027-02-08,05:28,05:48,17:05\n2027-02-09,05:26,05:46,17:07'),
    shows: 'answer-leftOut',
  },
  'mosque-first-date': {
    ...without('open-import'),
    prepare: pasting('1,5:34,17:04\n2,5:33,17:06'),
    shows: 'answer-2027-02-08',
  },
  'mosque-misprint': {
    ...without('open-import'),
    prepare: pasting(
      '2027-02-08,5:34,17:04\n2027-02-09,5:33,16:46\n2027-02-10,5:31,16:48\n2027-02-11,5:29,17:09\n2027-02-12,5:27,17:11',
    ),
    shows: 'leave-all-out',
  },
  'mosque-roles': {
    ...without('open-import'),
    prepare: async (stop) => {
      await pasting(BARE)(stop);
      await stop.app.tap('column-1');
    },
    shows: 'role-leftOut',
  },
  'mosque-review': {
    ...without('open-import'),
    prepare: pasting(BARE),
    shows: 'table-warnings',
  },
  'mosque-ending': { ...within(), shows: 'table-ending' },
  'mosque-saved': { ...within(...MOSQUE), shows: 'day-2027-02-12' },
  'mosque-day': { ...within(...MOSQUE, 'day-2027-02-12'), shows: 'save-day' },
  'mosque-match-ending': {
    now,
    stored: inLondonBy({
      places: [
        { ...LONDON, method: 'MWL', matched: { method: 'MWL', rows: {}, partsOn: '2027-02-14' } },
      ],
    }),
    shows: 'match-ending',
  },
  'mosque-picture': { ...within('open-timetable', 'share-files'), shows: 'month-picture' },
};
