import { withRole } from '../../src/services/core/mosque/changeRole';
import { parseTimetable, readTimetable } from '../../src/services/core/mosque/parseTimetable';
import { shortFastIn } from '../../src/services/core/mosque/tableChecks';
import { MWL } from '../support/almanac';
import { graveTimes, madeUpSheet, outcomeOf } from '../support/madeUpSheets';
import { LONDON } from '../support/places';

const contextOf = (calculation = {}, answers = {}) => ({
  site: LONDON,
  calculation: { ...MWL, ...calculation },
  today: '2027-02-01',
  answers,
});
const parse = (text, ...rest) => parseTimetable(text, contextOf(...rest));
const dayIn = (text, ...rest) => {
  const { days, problem } = parse(text, ...rest);
  return problem ?? Object.values(days).at(-1);
};
const FAST = { sehriEnd: '05:34', maghrib: '17:04' };

describe('made-up sheets', () => {
  // The long seeds make sheets that come nearest to being misread.
  const seeds = [
    ...Array(300).keys(),
    1000265,
    3002767,
    3004565,
    4002888,
    4004295,
    5006517,
    5009124,
  ];
  const outcomes = seeds.map(outcomeOf);

  test('none is accepted with a wrong or missing time, and none is refused', () =>
    expect(seeds.filter((_, at) => !/right|which/.test(outcomes[at]))).toEqual([]));

  test('nine in ten need no question', () =>
    expect(outcomes.filter((each) => each === 'right').length).toBeGreaterThanOrEqual(270));

  test('each that asks has answers that give the right times', () => {
    const isAnswerable = ({ text, context, days }, answers = {}) => {
      const { problem, ...read } = parseTimetable(text, { ...context, answers });
      if (!problem) return graveTimes(read.days).join() === graveTimes(days).join();
      return problem.options?.some((option) =>
        isAnswerable({ text, context, days }, { ...answers, [problem.key]: option }),
      );
    };
    const asking = seeds.filter((_, at) => outcomes[at] !== 'right');
    expect(asking.filter((seed) => !isAnswerable(madeUpSheet(seed)))).toEqual([]);
  });
});

test.each(['Salah', 'Prayer', 'Namaz', 'Jamaath', 'J', 'Gebed'])(
  'a column called %s, before the start, is the congregation',
  (word) =>
    expect(
      dayIn(
        `Date,Fajr,,Maghrib,\n,${word},Begins,${word},Begins\n9 Feb 2027,6:00,5:33,17:13,17:06`,
      ),
    ).toEqual({
      fajr: '05:33',
      maghrib: '17:06',
      congregation: { fajr: '06:00', maghrib: '17:13' },
    }),
);

test.each(['Suhour', 'Sehar', 'Imsyak', 'ختم سحر', 'Fast begins', 'Post'])('%s is sehri', (word) =>
  expect(dayIn(`Date,${word},Fajr,Iftar\n9 Feb 2027,5:23,5:33,17:06`)).toEqual({
    sehriEnd: '05:23',
    fajr: '05:33',
    maghrib: '17:06',
  }),
);

test.each([
  [
    'Iqamah times\nDate,Fajr,Maghrib\n9 Feb 2027,6:00,17:13',
    { congregation: { fajr: '06:00', maghrib: '17:13' } },
  ],
  [
    ',Begins,,Jamaat,\nDate,Sehri,Sunrise,Fajr,Iftar\n8 Feb 2027,5:34,7:28,6:00,17:04',
    { ...FAST, sunrise: '07:28', congregation: { fajr: '06:00' } },
  ],
  [
    'Date Fajr Begins Fajr Jamaat Sunrise Maghrib\n8 Feb 5:34 5:44 7:28 5:04',
    { fajr: '05:34', sunrise: '07:28', maghrib: '17:04', congregation: { fajr: '05:44' } },
  ],
  [
    'Mon 8 Feb: Sehri 5:34, Fajr Jamaat 5:50, Iftar 5:04',
    { ...FAST, congregation: { fajr: '05:50' } },
  ],
  [
    'Date,Sehri,Fajr Jamaat,Iftar\n8 Feb,5:34,10 min after,5:04',
    { ...FAST, congregation: { fajr: '05:44' } },
  ],
  ['Date,FajrAthan,fajriqama\n8 Feb,5:34,5:54', { fajr: '05:34', congregation: { fajr: '05:54' } }],
  [
    'Date\tFajr\tMaghrib\nBegins\tJamaat\tBegins\tJamaat\n8 Feb\t5:34\t6:00\t17:04\t17:11',
    { fajr: '05:34', maghrib: '17:04', congregation: { fajr: '06:00', maghrib: '17:11' } },
  ],
  ['Date,Sehri,Iftar\n7 Feb,5:34,17:03\n8 Feb,"""",17:04', FAST],
  [
    'Date Fajr Zuhr Maghrib\n7 Feb 5:36 12:16 5:03\n8 Feb 5:34 5:04',
    { fajr: '05:34', maghrib: '17:04' },
  ],
  ['8 Feb 5:34-5:04', { fajr: '05:34', maghrib: '17:04' }],
  ['8 Feb Sehri 5:34 Iftar 5:04.', FAST],
  ['8 Feb Sehri:5:34 Iftar:5:04', FAST],
  ['Sehri 5:36\nIftar 5:03\n(7 Feb)\n\nSehri 5:34\nIftar 5:04\n(8 Feb)', FAST],
  ['Date\t\tSehri\tIftar\nSunday 7 Feb\t5:36\t5:03\nMon 8 Feb\t\t5:34\t5:04', FAST],
  ['8 Feb Sehri 5:24 (Jafria) 5:34 (Hanafi) Iftar 5:14 (Jafria) 5:04 (Hanafi)', FAST],
  ['8 Feb\nFiqh Jafria\nSehri 5:24\nIftar 5:14\nFiqh Hanafi\nSehri 5:34\nIftar 5:04', FAST],
  ['8 Feb: Fajr 5:56 jamaat, Iftar 5:04', { maghrib: '17:04', congregation: { fajr: '05:56' } }],
  ['8 Feb\nIftar today 5:04\nSehri tomorrow 5:33', { maghrib: '17:04' }],
  ['Date\nImsak\nMaghrib\n8 Feb\n5:34\n17:04', FAST],
  ['Date,Sehri starts,Sehri ends,Sunset\n8 Feb,4:54,5:34,17:04', FAST],
  ['8 Feb\nSehri 5:34\nIftar 5:04', FAST],
  ['[07/02/2027, 21:15] Masjid: *Monday 8th Feb*\n🌙 5:34am Sehri\n🌅 5:04pm Iftar', FAST],
  ['Date,Sehri,Iftar\n2027-02-08 00:00:00,5:34:00 AM,5:04:00 AM', FAST],
  ['No,Month,Day,Sehri,Iftar\n1,2,7,5:36,17:03\n2,2,8,5:34,17:04', FAST],
  ['8 Feb\nSehri\n5:34 AM\nIftar\n5:04 PM', FAST],
  ['8 Feb\n5:34\nSehri\n5:04\nIftar', FAST],
  ['8 Feb\nSehri / Iftar\n5:34 / 5:04', { fajr: '05:34', maghrib: '17:04' }],
  [
    '8 Feb\nSehri ends\n5:34\nFajr Jamaat\n5:44\nIftar\n5:04',
    { ...FAST, congregation: { fajr: '05:44' } },
  ],
  [
    '8 Feb\nFajr\nIqamah 5:50\nBegins 5:34\nMaghrib\n5:04\nIqamah\n5:14',
    { fajr: '05:34', maghrib: '17:04', congregation: { fajr: '05:50', maghrib: '17:14' } },
  ],
  ['8 Feb\nSehri 5:34\nMaghrib 5:04\nIftar £5.10', FAST],
  [
    '8 Feb Sehri 5:34 Iftar 5:04 Isha & Taraweeh 7:30',
    { ...FAST, congregation: { isha: '19:30' } },
  ],
  ['12 Feb Jummah Sehri 5:27, Iftar 5:11', { sehriEnd: '05:27', maghrib: '17:11' }],
  ['8 Feb 5:34am to 5:04pm', { fajr: '05:34', maghrib: '17:04' }],
  ['তারিখ\tসাহরি\tইফতার\n৮ ফেব্রুয়ারি\t৫-৩৪ মি.\t৫-০৪ মি.', FAST],
  ['Date,Iftar,Sehri (next day)\n8 Feb,5:04,5:33', { maghrib: '17:04' }],
  ['Date,Tahajjud/Sehri ends,Makruh,Iftar\n8 Feb,5:34,4:44,5:04', FAST],
  [
    'Date,Sehri (10 min before Fajr),Fajr,Jamaat (15 min after Fajr)\n8 Feb,5:24,5:34,5:49',
    { sehriEnd: '05:24', fajr: '05:34', congregation: { fajr: '05:49' } },
  ],
  [
    'Day\tDate\tSehri\tFajr Jamaat\tIftar\nMon 8 Feb\t5:34\t5:44\t5:04',
    { ...FAST, congregation: { fajr: '05:44' } },
  ],
  ['Date,Fajr\n8 Feb,Iqamah 5:48', { congregation: { fajr: '05:48' } }],
  ['تاریخ سحری افطار\n5:04 5:34 8 فروری', FAST],
  ['افطار سحری تاریخ\n8 فروری 5:34 5:04', FAST],
  ['افطار سحری تاریخ\n5:04 5:34 8 فروری', FAST],
])('reads %j', (text, day) => expect(dayIn(text)).toEqual(day));

test.each([
  'Ahle Sunnat wal Jamaat',
  'Taraweeh after Isha',
  'May Allah accept your fasts',
  'Jumma 1:00 and 2:00',
  '6th February 2026 2:30PM',
])('%j above or below the rows changes nothing', (aside) => {
  for (const mark of [',', ' ']) {
    const table = ['Date,Fajr,Maghrib', '8,5:34,17:04', '9,5:33,17:06']
      .join('\n')
      .replaceAll(',', mark);
    const { days } = parse(`${aside}\nFebruary\n${aside}\n${table}\n${aside}`);
    expect(graveTimes(days)).toEqual(['2027-02-08,,05:34,,17:04', '2027-02-09,,05:33,,17:06']);
  }
});

test.each([
  '8th March',
  '08-mars',
  '08-mrt',
  '8. März',
  '8 Mac',
  '8 Март',
  '8 марта',
  '8 آذار',
  'mar. 8 mars',
])('%s is 8 March', (date) =>
  expect(Object.keys(parse(`Date;Sehri;Iftar\n${date};4:39;17:55`).days)).toEqual(['2027-03-08']),
);

describe('two schools', () => {
  const FIQH =
    ',Fiqh Hanafi,,Fiqh Jafria,\nDate,Sehri,Iftar,Sehri,Iftar\n8 Feb 2027,5:34,17:04,5:24,17:14';
  const JAFARI = { sehriEnd: '05:24', maghrib: '17:14' };

  test('give the user’s pair, and never one time of each', () => {
    expect([dayIn(FIQH), dayIn(FIQH, { method: 'Jafari' })]).toEqual([FAST, JAFARI]);
    const { columns } = readTimetable(FIQH, contextOf());
    expect(dayIn(FIQH, {}, withRole({}, columns, columns[3], 'maghrib'))).toEqual(JAFARI);
  });

  test.each([
    'Date,Fajr,Asr,,Maghrib\n,,Shafi,Hanafi,\n8 Feb 2027,5:34,14:36,15:14,17:04',
    'Date,Asr,Asr,Asr Jamaat\n8 Feb 2027,14:36,15:14,15:31',
  ])('give the user’s Asr', (text) =>
    expect([dayIn(text).asr, dayIn(text, { asrSchool: 'hanafi' }).asr]).toEqual(['14:36', '15:14']),
  );

  test('a congregation at the Hanafi Asr is not taken for it', () =>
    expect(dayIn('Date,Asr,Asr Jamaat\n8 Feb,14:36,15:14', { asrSchool: 'hanafi' }).asr).toBe(
      '14:36',
    ));
});

test.each([
  ['a round Fajr that is late', 'Date,Fajr,Maghrib\n9 Feb 2027,6:00,17:13'],
  [
    'a Fajr that stays on round minutes',
    'Date,Fajr,Maghrib\n8 Feb,5:45,17:04\n9 Feb,5:45,17:06\n10 Feb,5:45,17:08\n11 Feb,5:45,17:10',
  ],
  ['a Fajr long after sehri', 'Date,Sehri,Fajr,Iftar\n8 Feb,5:34,5:54,17:04'],
  ['a congregation before its start', 'Date,Fajr Begins,Fajr Jamaat\n8 Feb,5:54,5:34'],
  ['the only Maghrib, called a congregation', 'Date,Fajr,Maghrib Jamaat\n8 Feb,5:34,17:09'],
  ['a Fajr over an unknown word', 'Date,Sehri,Fajr,Iftar\n,,Gebed,\n8 Feb,5:34,5:44,17:04'],
  ['two sehris of no school', 'Date,Sehri,Sehri,Iftar\n8 Feb,5:34,5:24,17:04'],
  ['a dawn under an unknown word', 'Date,Post,Iftar\n8 Feb,5:24,17:04'],
  ['a meal beside Maghrib', '8 Feb\nSehri 5:34\nMaghrib 5:04\nIftar dinner 5:20'],
  [
    'a Fajr azan that stays on round minutes',
    'Date,Fajr Azan,Fajr Jamaat\n8 Feb,5:45,6:00\n9 Feb,5:45,6:00\n10 Feb,5:45,6:00\n11 Feb,5:45,6:00',
  ],
  ['a board of round times', '8 Feb\nFajr 5:50\nZuhr 1:00\nAsr 3:30\nMaghrib 5:09\nIsha 7:30'],
  ['a Fajr among round times', 'Date,Fajr,Zuhr,Asr,Iftar,Isha\n8 Feb,5:49,12:45,3:20,5:04,7:30'],
  ['a board that names one kind', '8 Feb Fajr 5:50 Zuhr 12:45 Asr 3:30 Maghrib azan 5:04'],
])('asks about %s', (_, text) => expect(parse(text).problem?.kind).toBe('whichColumn'));

test.each([
  [
    'newHeadings',
    'Date,Fajr,Maghrib\n8 Feb,5:34,17:04\nDate,Fajr Jamaat,Maghrib\n9 Feb,5:48,17:06',
  ],
  ['tooWide', 'Date,Sehri,Iftar,Date,Sehri,Iftar\n8 Feb,5:34,17:04,23 Feb,5:06,17:31'],
  ['tooWide', 'Date,8 Feb,9 Feb,10 Feb\nSehri,5:34,5:33,5:31\nIftar,17:04,17:06,17:08'],
  ['tooWide', '8 Feb 5:34 5:04, 9 Feb 5:33 5:06, 10 Feb 5:31 5:08'],
])('refuses with %s', (kind, text) => expect(parse(text).problem.kind).toBe(kind));

test.each(['\t', ' '])('a row number beside the fast’s is no date, parted by %j', (mark) => {
  const rows = ['No,Date,Sehri,Iftar', '1,1 Ramadan,5:34,17:04', '2,2 Ramadan,5:33,17:06'];
  const { problem } = parse(['February 2027', ...rows].join('\n').replaceAll(',', mark));
  expect([problem.kind, problem.options[0]]).toEqual(['whichDate', '2027-02-08']);
});

test('a last row whose times have no marks is named as unused', () =>
  expect(
    readTimetable('Date,Sehri,Iftar\n8 Feb 2027,5:34,5:04\n9 Feb 2027,533,506', contextOf())
      .unreadLines,
  ).toEqual([3]));

test('rows that run backwards over the new year keep their years', () => {
  const { days } = parse('Date,Fajr\n2 Jan,6:02\n1 Jan,6:02\n31 Dec,6:02');
  expect(Object.keys(days)).toEqual(['2027-01-02', '2027-01-01', '2026-12-31']);
});

test('in late December, a year that names none is the next', () => {
  const text = 'Date,Fajr,Maghrib\n1 Jan,6:02,16:05\n31 Dec,6:02,16:04';
  const { days } = parseTimetable(text, { ...contextOf(), today: '2026-12-27' });
  expect(Object.keys(days)).toEqual(['2027-01-01', '2027-12-31']);
});

test('numbered fasts are dated by the calendar, once the first date is confirmed', () => {
  const text = 'Ramadan timetable February 2027\nRamadan,Sehri,Iftar\n1,5:34,17:04\n2,5:33,17:06';
  const { kind, options } = parse(text).problem;
  expect([kind, options[0]]).toEqual(['whichDate', '2027-02-08']);
  expect(Object.keys(parse(text, {}, { date: options[0] }).days)).toEqual([
    '2027-02-08',
    '2027-02-09',
  ]);
});

test('leaving a start out does not make its congregation the start', () => {
  const text = 'Date,Fajr,Fajr,Maghrib\n8 Feb,5:34,5:49,17:04';
  const { columns } = readTimetable(text, contextOf());
  expect(dayIn(text, {}, withRole({}, columns, columns[0], 'leftOut'))).toEqual({
    maghrib: '17:04',
    congregation: { fajr: '05:49' },
  });
});

test('whatever is not used is reported', () => {
  const text =
    'Date,Fajr,Fajr Jamaat,Zawal\n8 Feb,5:34,6:00,12:09\n9 Feb,5:33,5:00,12:09\n10 Feb,5:31,6:00,12:09\nJumma 1:15';
  expect(readTimetable(text, contextOf())).toMatchObject({
    columns: [
      { role: 'fajr' },
      { role: 'fajrCongregation' },
      { heading: 'Zawal', role: 'leftOut' },
    ],
    omitted: [{ date: '2027-02-09', role: 'fajrCongregation' }],
    unreadLines: [5],
  });
});

test('two days in a row with the same misprint are a jump', () => {
  const rows = ['5:34', '5:33', '5:51', '5:49', '5:27', '5:25'].map(
    (time, at) => `${8 + at} Feb,${time}`,
  );
  expect(parse(['Date,Sehri', ...rows].join('\n')).problem).toMatchObject({
    kind: 'jump',
    line: 4,
    others: 1,
  });
});

test('a fast is called short only past the latest listed dawn', () => {
  // Dawn at 15° is at 05:53 that day.
  const at = (sehriEnd) => shortFastIn({ '2027-02-08': { sehriEnd } }, LONDON)?.minutes;
  expect(at('05:53')).toBeUndefined();
  expect(at('06:13')).toBeGreaterThanOrEqual(18);
});

test('a long run of accents is no table', () =>
  expect(parse('a' + '\u0301\u0316'.repeat(100_000)).problem.kind).toBe('noTimes'));
