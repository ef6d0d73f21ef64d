import fc from 'fast-check';
import { parseTimetable } from '../../src/services/core/mosque/parseTimetable';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { COLUMNS } from '../../src/services/core/times/tableDay';
import { MWL, clock } from '../support/almanac';
import { asCsv, asDays, mosqueRows } from '../support/mosqueTable';
import { JAKARTA, LONDON } from '../support/places';

const parse = (text, answers?, site = LONDON) =>
  parseTimetable(text, { site, calculation: MWL, today: '2027-01-05', answers });
const startsOf = (result) =>
  result.problem ??
  Object.fromEntries(
    Object.entries(result.days).map(([date, day]) => [date, { ...day, congregation: undefined }]),
  );
const TABLE =
  'Date,Fajr,Maghrib\n2027-02-08,05:48,17:05\n2027-02-09,05:46,17:07\n2027-02-10,05:44,17:09';
const days = {
  '2027-02-08': { fajr: '05:48', maghrib: '17:05' },
  '2027-02-09': { fajr: '05:46', maghrib: '17:07' },
  '2027-02-10': { fajr: '05:44', maghrib: '17:09' },
};

test.each([
  TABLE,
  '1/9/1448,20270208,5:48,17:05\n2/9/1448,20270209,5:46,17:07\n3/9/1448,20270210,5:44,17:09',
  '8 Feb 5:48 6:15 5:05\n9 Feb 5:46 5:07\n10 Feb 5:44 6:15 5:09',
  'Date;"Fajr\nbegins";Maghrib\n8.2.2027;5,48;17,05\n9.2.2027;5,46;17,07\n10.2.2027;5,44;17,09',
  ',,,Jamaat,\nDate,Fajr,Maghrib,Fajr,Isha\n8 Feb,5:48,5:05,6:15,7:30\n9 Feb,5:46,5:07,6:15,7:30\n10 Feb,5:44,5:09,6:15,7:30',
  'February 2027\nDay,Date,Fajr,Iftar\nMon,8,5:48,5:05\nTue,9,5:46,5:07\nWed,10,5:44,5:09',
  'Tarih Sabah Akşam\n08.02 05.48 17.05\n09.02 05.46 17.07\n10.02 05.44 17.09',
  'Date,Fajr,Maghrib\n46426,5:48,17:05\n46427,5:46,17:07\n46428,5:44,17:09',
  'Our mosque\n\nIFTAR;Date;Fajr;Fajr Jamaat\n5.05;08/02;5.48;6.15\n5.07;09/02;5.46;"\n5.09;10/02;5.44;"',
  'Mon 8 Feb 5:48 AM 5:05 PM\nTue 9 Feb 5:46 AM 5:07 PM\nWed 10 Feb 5:44 AM 5:09 PM\nJumuah 1:15',
  'شهر\tيوم\tالفجر\tالمغرب\n٢\t٨\t٥:٤٨\t١٧:٠٥:٠٠\n٢\t٩\t٥:٤٦\t١٧:٠٧\n٢\t١٠\t٥:٤٤\t١٧:٠٩',
])('reads %j', (text) => expect(startsOf(parse(text))).toEqual(days));

test.each([
  ['17:07', '16:55', 'beforeSunset'],
  ['17:07', '18:07', 'hourOut'],
  ['05:46', '05:56', 'jump'],
  ['05:46', '5:4b', 'badTime'],
  ['09,05:46', '09 Tue,tbc', 'badTime'],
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
  expect(COLUMNS.filter((name) => times[name].fromTable)).toEqual(['sehriEnd', 'fajr', 'maghrib']);
});

describe('a season across the change of clocks', () => {
  const rows = mosqueRows(8, 70);
  const bare = (row) =>
    Object.values(row)
      .join(' ')
      .replace(/(\d\d):/g, (_, hour) => `${hour % 12 || 12}.`);

  test('is read with no headings and no PM', () =>
    expect(parse(rows.map(bare).join('\n'))).toEqual({ days: asDays(rows) }));

  test('is read with its columns from right to left', () => {
    const text = rows.map((row) => Object.values(row).reverse()).join('\n');
    expect(parse(text)).toEqual({ days: asDays(rows) });
  });

  test.each([asCsv(rows), rows.map(bare).join('\n')])('is an hour out on another clock', (text) =>
    expect(parse(text, {}, { ...LONDON, timezone: 'Europe/Paris' }).problem.kind).toBe('hourOut'),
  );
});

test('asks where the sun cannot tell the dates apart', () => {
  const text = 'Date,Fajr,Maghrib\n01/02/2027,04:30,18:19';
  expect(parse(text, {}, JAKARTA).problem).toMatchObject({
    kind: 'whichDate',
    options: ['2027-02-01', '2027-01-02'],
  });
  expect(Object.keys(parse(text, { date: '2027-01-02' }, JAKARTA).days)).toEqual(['2027-01-02']);
});

test.each(['17:0', '5:0'])('asks about a second dawn column, beside an iftar at %s5', (iftar) => {
  const text = `2027-02-08,05:28,05:48,${iftar}5\n2027-02-09,05:26,05:46,${iftar}7`;
  const { key, kind } = parse(text).problem;
  expect(kind).toBe('whichColumn');
  const second = parse(text, { [key]: 'sehriEnd' }).problem;
  expect(second.options).toEqual(['fajr', 'fajrCongregation', 'leftOut']);
  expect(parse(text, { [key]: 'sehriEnd', [second.key]: 'fajr' }).days['2027-02-08']).toEqual({
    sehriEnd: '05:28',
    fajr: '05:48',
    maghrib: '17:05',
  });
});

test.each([
  ['weekday', 'Sun 8 Feb 5:48 17:05'],
  ['ragged', '8 Feb 5:48 12:21 17:05\n9 Feb 5:46 1221 17:07\n10 Feb 5:44 12:21 17:09'],
  ['ragged', '8 Feb 5:45 5:48 17:05\n9 Feb 5:46 17:07'],
  ['tooWide', '8 Feb 5:48 17:05 '.repeat(30)],
  ['order', 'Date,Imsak,Fajr\n2027-02-08,05:58,05:48'],
  ['noDates', 'Sehri,Iftar\n5:48,17:05\n5:46,17:07'],
  ['tooManyDays', '2027-02-08,05:48,17:05\n'.repeat(401)],
  ['tooLarge', ' '.repeat(205_000)],
])('refuses with %s', (kind, text) => expect(parse(text).problem.kind).toBe(kind));

describe('a sheet that names no month', () => {
  const rows = mosqueRows(8, 30);
  const sheet = (lead) =>
    rows.map((row, at) => `${lead(new Date(row.date), at)} ${row.fajr} ${row.maghrib}`).join('\n');
  const weekday = (date) => date.toUTCString().slice(0, 3);

  test('is dated by its days and weekdays', () => {
    const text = sheet((date, at) => `${at + 1} ${date.getUTCDate()} ${weekday(date)}`);
    expect(parse(text).days).toEqual(
      asDays(rows.map(({ date, fajr, maghrib }) => ({ date, fajr, maghrib }))),
    );
  });

  // 1 February and 1 March are Mondays, as 1 Ramadan is.
  test('has its first date confirmed when it only counts the fasts', () => {
    const text = sheet((date, at) => `${at + 1} ${weekday(date)}`);
    expect(parse(text).problem).toMatchObject({ kind: 'whichDate', options: ['2027-02-08'] });
  });
});

test('a Fajr that is the table’s end of sehri is not called calculated', () => {
  const fajrWith = (sehriEnd) => {
    const table = { name: 'Ours', days: { '2027-02-08': { sehriEnd } } };
    return dayTimes(LONDON, '2027-02-08', { ...MWL, table }).fajr;
  };
  // Dawn at 18° is at about 05:35.
  expect(clock(fajrWith('06:03').at, LONDON)).toBe('06:03');
  expect(fajrWith('06:03').fromTable).toBe(true);
  expect(fajrWith('05:20').fromTable).toBeUndefined();
});

test('an Isha after midnight belongs to its row', () => {
  const table = { name: 'Ours', days: { '2027-06-01': { isha: '00:10' } } };
  const { at } = dayTimes(LONDON, '2027-06-01', { ...MWL, table }).isha;
  expect(clock(at, LONDON, 'YYYY-MM-DD HH:mm')).toBe('2027-06-02 00:10');
});

test('the numbers of the fasts are not taken for dates, whatever is misprinted', () => {
  const text = 'February 2027\nFast,Date,Fajr,Iftar\n1,8,5:48,17:05\n2,9,5:46,16:57';
  expect(parse(text).problem).toMatchObject({ kind: 'beforeSunset', date: '2027-02-09' });
});
