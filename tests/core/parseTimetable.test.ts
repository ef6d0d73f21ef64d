import fc from 'fast-check';
import { dayTimes } from '../../src/services/core/dayTimes';
import { COLUMNS } from '../../src/services/core/mosqueTable';
import { parseTimetable } from '../../src/services/core/parseTimetable';
import { MWL, clock } from '../support/almanac';
import { LONDON } from '../support/places';

const parse = (text) =>
  parseTimetable(text, { site: LONDON, calculation: MWL, today: '2027-01-05' });
const TABLE =
  'Date,Fajr,Maghrib\n2027-02-08,05:48,17:05\n2027-02-09,05:46,17:07\n2027-02-10,05:44,17:09';
const days = {
  '2027-02-08': { fajr: '05:48', maghrib: '17:05' },
  '2027-02-09': { fajr: '05:46', maghrib: '17:07' },
  '2027-02-10': { fajr: '05:44', maghrib: '17:09' },
};

test.each([
  TABLE,
  'Date,Fajr,Maghrib\n46426,5:48,17:05\n46427,5:46,17:07\n46428,5:44,17:09',
  'Our mosque\n\nIFTAR;Date;Fajr;Fajr Jamaat\n5.05;08/02;5.48;6.15\n5.07;09/02;5.46;"\n5.09;10/02;5.44;"',
  'Mon 8 Feb 5:48 AM 5:05 PM\nTue 9 Feb 5:46 AM 5:07 PM\nWed 10 Feb 5:44 AM 5:09 PM\nJumuah 1:15',
  'شهر\tيوم\tالفجر\tالمغرب\n٢\t٨\t٥:٤٨\t١٧:٠٥:٠٠\n٢\t٩\t٥:٤٦\t١٧:٠٧\n٢\t١٠\t٥:٤٤\t١٧:٠٩',
])('reads %j', (text) => expect(parse(text)).toEqual({ days }));

test.each([
  ['17:07', '16:55', 'beforeSunset'],
  ['17:07', '18:07', 'hourOut'],
  ['05:46', '05:56', 'jump'],
  ['05:46', '5:4b', 'badTime'],
  ['02-09', '02-08', 'twice'],
  ['02-09', '02-30', 'badDate'],
])('names the row when %s is printed as %s', (right, wrong, kind) =>
  expect(parse(TABLE.replace(right, wrong)).problem).toMatchObject({ kind, line: 3 }),
);

test('no damage to a table makes it throw', () => {
  const edit = fc.tuple(
    fc.nat(TABLE.length),
    fc.string({ unit: fc.constantFrom(...'019:.,/-" \n\tp') }),
  );
  const survives = (edits) => {
    const text = edits.reduce(
      (sofar, [at, put]) => sofar.slice(0, at) + put + sofar.slice(at + 1),
      TABLE,
    );
    expect(Object.keys(parse(text)).join()).toMatch(/^(days|problem)$/);
  };
  fc.assert(fc.property(fc.array(edit, { maxLength: 4 }), survives), { seed: 14, numRuns: 500 });
});

test('a table gives its own times, and what it lacks stays in order', () => {
  const table = { name: 'Ours', days: { '2027-02-08': { sehriEnd: '05:48', maghrib: '17:05' } } };
  const times = dayTimes(LONDON, '2027-02-08', { ...MWL, table });
  expect([times.sehriEnd, times.fajr, times.maghrib].map(({ at }) => clock(at, LONDON))).toEqual([
    '05:48',
    '05:48',
    '17:05',
  ]);
  expect(COLUMNS.filter((name) => times[name].fromTable)).toEqual(['sehriEnd', 'maghrib']);
});
