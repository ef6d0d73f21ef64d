// By the tabular calendar, Ramadan 1448 runs from 8 February to 9 March 2027, Eid al-Adha is on
// 17 May, and Ashura is on 15 June.
import { bellAlarm } from '../../src/services/core/alarms/alarms';
import { owedAlerts } from '../../src/services/core/alarms/owedAlerts';
import { dayKind } from '../../src/services/core/fasts/dayKind';
import { leadingCard } from '../../src/services/core/fasts/leadingCard';
import { marksFor, runProblem, runsOf, withMarks } from '../../src/services/core/fasts/marks';
import { nearDay } from '../../src/services/core/fasts/nearDay';
import {
  movedOut,
  owedFasts,
  standingOf,
  unconfirmed,
} from '../../src/services/core/fasts/owedFasts';
import { fastOn } from '../../src/services/core/fasts/ownFast';
import { clockChangeAt, isInSeason, occasionAt } from '../../src/services/core/fasts/season';
import { TABULAR, almanacFor, instantAt } from '../support/almanac';
import { datesFrom } from '../support/expectedSehri';
import { LAHORE, LONDON, inLahore } from '../support/places';
import { custom, sehri } from '../support/storedAlarms';
import { everyHabit, marked, missed } from '../support/storedFasts';

const plans = (marks = {}, habits = {}) => ({ marks, habits });
const lahore = (fasts) => ({ ...almanacFor(LAHORE, { method: 'Karachi' }), fasts });
const at = (time) => inLahore(`2027-${time}`);
const MONDAYS = plans({}, { mondayThursday: '2027-04-01' });

test.each([
  ['02-10', { off: 'ramadan' }, 'off'],
  ['02-10', { plan: 'makeUp' }, 'ramadan'],
  ['03-10', { plan: 'makeUp' }, 'perhaps'],
  ['03-10', { off: 'other' }, 'off'],
  ['03-16', undefined, 'planned'],
  ['03-17', undefined, 'ordinary'],
  ['05-16', undefined, 'planned'],
  ['05-17', { plan: 'voluntary' }, 'eid'],
  ['05-20', undefined, 'tashriq'],
  ['05-20', { plan: 'voluntary' }, 'planned'],
  ['05-21', undefined, 'planned'],
  ['06-15', { plan: 'voluntary', off: 'other' }, 'off'],
])('with every habit, %s marked %j is %s', (day, mark, kind) => {
  const date = `2027-${day}`;
  expect(dayKind(date, TABULAR, plans(mark && { [date]: mark }, everyHabit()))).toBe(kind);
});

test.each([
  ['as a rule', '01-01', {}, [11, 12, 13, 14, 15, 16]],
  [
    'with two skipped',
    '01-01',
    marked('2027-03-12', 2, { off: 'other' }),
    [11, 14, 15, 16, 17, 18],
  ],
  ['after a make-up', '01-01', { '2027-03-11': { plan: 'makeUp' } }, [11, 12, 13, 14, 15, 16, 17]],
  ['switched on late', '03-20', {}, [20, 21, 22, 23, 24, 25]],
  ['cut short by the month’s end', '04-05', {}, [5, 6, 7]],
])('the six of Shawwal, %s', (_name, since, marks, days) => {
  const fasts = plans(marks, { shawwal: `2027-${since}` });
  const planned = (first) =>
    datesFrom(first, 60)
      .filter((date) => dayKind(date, TABULAR, fasts) === 'planned')
      .map((date) => Number(date.slice(8)));
  expect(planned('2027-03-01')).toEqual(days);
  // The next Eid is on 27 February.
  expect(planned('2028-02-20')).toEqual([28, 29, 1, 2, 3, 4]);
});

describe('the plan', () => {
  function datesOf(alarm, time, fasts) {
    const moment = {
      now: at(time),
      almanac: lahore(fasts),
      phoneZone: LAHORE.timezone,
      lateness: 0,
    };
    const { alerts } = owedAlerts([alarm], { ...moment, held: [], log: [], repeats: 'never' });
    return alerts.map(({ date }) => date);
  }
  const onFastDays = sehri({ onlyInRamadan: true });

  test('carries sehri past Eid through the fasts that follow, and stops short of the next Ramadan', () => {
    const fasts = plans({ '2027-12-01': { plan: 'makeUp' } }, { shawwal: '2027-01-01' });
    expect(datesOf(onFastDays, '03-02 12:00', fasts)).toEqual([
      ...datesFrom('2027-03-03', 14),
      '2027-12-01',
    ]);
  });

  test.each([
    ['Isha', { anchor: 'isha' }, '2028-01-27'],
    ['Isha, when asked', { anchor: 'isha', followsPlans: true }, '2027-04-04'],
    ['the clock', { anchor: 'clock' }, '2027-04-05'],
    ['the clock, for Ramadan alone', { anchor: 'clock', followsPlans: false }, '2028-01-28'],
    ['sehri, whatever it was told', { followsPlans: false }, '2027-04-05'],
  ])('an own alarm for fast days that follows %s', (_name, fields, first) => {
    const alarm = custom({ onlyInRamadan: true, ...fields });
    expect(datesOf(alarm, '04-03 12:00', MONDAYS)[0]).toBe(first);
  });

  test('passes over a whole Ramadan that is marked', () => {
    expect(datesOf(onFastDays, '02-01 12:00', plans(missed('2027-02-08', 31)))[0]).toBe(
      '2028-01-28',
    );
  });

  test('leaves a marked day out of an all-year alarm, and its bells only if asked', () => {
    const fasts = plans({
      '2027-04-06': { off: 'other' },
      '2027-04-07': { off: 'other', quietsBells: true },
    });
    expect(datesOf(sehri(), '04-05 23:00', fasts)[0]).toBe('2027-04-08');
    expect(datesOf(bellAlarm('fajr', 'short'), '04-05 23:00', fasts).slice(0, 2)).toEqual([
      '2027-04-06',
      '2027-04-08',
    ]);
  });
});

describe('the count', () => {
  const count = (marks, today, carried = {}, calendar = TABULAR) =>
    owedFasts(marks, { earlier: 0, settled: 0, ...carried }, today, calendar);

  test('is what was missed and typed, less what is confirmed or settled', () => {
    const marks = {
      ...missed('2027-02-15', 6),
      ...marked('2027-04-05', 2, { plan: 'madeUp' }),
      '2027-04-07': { plan: 'makeUp' },
      '2027-04-08': { off: 'other' },
    };
    expect(count(marks, '2027-05-01', { earlier: 10, settled: 3 }).left).toBe(11);
    expect(count(marks, '2027-02-16')).toMatchObject({ missed: 2, ahead: 4 });
    expect([
      unconfirmed(marks, '2027-04-07', TABULAR),
      unconfirmed(marks, '2027-04-08', TABULAR),
    ]).toEqual([[], ['2027-04-07']]);
  });

  test('lets no spare make-up hide a later miss', () => {
    const marks = { '2027-01-12': { plan: 'madeUp' }, ...missed('2027-02-15') };
    expect(count(marks, '2027-03-01').left).toBe(1);
  });

  test('keeps a day that has left Ramadan until the user answers, and takes in one that has entered', () => {
    const later = { hijriAdjust: -1 };
    const marks = { ...missed('2027-02-08', 2), '2027-03-10': { off: 'other' } };
    expect([movedOut(marks, TABULAR), movedOut(marks, later)]).toEqual([[], ['2027-02-08']]);
    expect([count(marks, '2027-04-01').left, count(marks, '2027-04-01', {}, later).left]).toEqual([
      2, 3,
    ]);
  });
});

test('a skipped plan comes back with the undo', () => {
  const run = { first: '2027-04-05', last: '2027-04-06' };
  const change = (marks, marking) =>
    withMarks(marks, marksFor(marks, run, { marking, quietsBells: true }, TABULAR));
  const planned = { '2027-04-05': { plan: 'makeUp' } };
  expect(change(change(planned, 'off'), 'resume')).toEqual(planned);
});

test.each([
  ['2027-04-06', '2027-04-05', 'off', { cause: 'backwards' }],
  ['2027-01-01', '2028-01-02', 'off', { cause: 'tooLong' }],
  ['1999-12-31', '2000-01-01', 'off', { cause: 'outOfRange' }],
  ['2027-02-06', '2027-02-09', 'makeUp', { cause: 'ramadan', date: '2027-02-08' }],
  ['2027-05-16', '2027-05-18', 'voluntary', { cause: 'eid', date: '2027-05-17' }],
  ['2027-05-18', '2027-05-20', 'voluntary', undefined],
])('%s to %s as %s meets %j', (first, last, marking, problem) => {
  expect(runProblem({}, { first, last }, marking, TABULAR)).toEqual(problem);
});

test('a listed run is never too long to be changed', () => {
  expect(runsOf(datesFrom('2027-01-01', 400).reverse(), () => 'alike', 5)).toEqual([
    { first: '2027-02-04', last: '2028-02-04' },
    { first: '2027-01-01', last: '2027-02-03' },
  ]);
});

test('a day that is marked ahead is not missed until it comes', () => {
  const fasts = { marks: missed('2027-02-18'), habits: {} };
  const standings = ['17', '18'].map((day) =>
    standingOf('2027-02-18', `2027-02-${day}`, TABULAR, fasts),
  );
  expect(standings).toEqual(['off', 'missed']);
});

test('a habit keeps no day from before it was switched on', () => {
  const standings = ['02-10', '03-29', '04-05', '04-06', '04-12'].map((day) =>
    standingOf(`2027-${day}`, '2027-04-10', TABULAR, MONDAYS),
  );
  expect(standings).toEqual(['kept', undefined, 'kept', undefined, 'planned']);
});

test.each([
  ['01-05 12:00', 'prayer', undefined],
  ['01-20 12:00', 'shaban', undefined],
  ['02-15 12:00', 'prayer', undefined],
  ['02-15 18:30', 'sehri', undefined],
  ['02-27 21:00', 'sehri', 'oddNight'],
  ['02-28 06:00', 'fasting', undefined],
  ['02-28 21:00', 'sehri', undefined],
  ['03-10 12:00', 'eid', 'eidAlFitr'],
  ['04-04 21:00', 'sehri', undefined],
  ['04-05 18:40', 'iftar', undefined],
  ['04-05 21:00', 'prayer', undefined],
  ['05-16 12:00', 'prayer', 'arafah'],
  ['05-16 21:00', 'eid', 'eidAlAdha'],
  ['05-17 23:00', 'eid', 'eidAlAdha'],
  ['06-15 12:00', 'prayer', 'ashura'],
])('on %s Today leads with %s, and marks %s', (time, kind, id) => {
  const almanac = lahore({ ...MONDAYS, marks: missed('2027-02-15') });
  const occasion = occasionAt(at(time), almanac);
  expect([leadingCard(at(time), almanac, occasion).kind, occasion?.id]).toEqual([kind, id]);
});

test.each([
  ['03:00', 'isha', 'fajr'],
  ['05:45', 'fajr', 'sunrise'],
  ['09:00', 'sunrise', 'dhuhr'],
  ['16:00', 'asr', 'maghrib'],
])('at %s it is the time from %s to %s', (time, ...names) => {
  const { began, ends } = leadingCard(at(`10-12 ${time}`), lahore());
  expect([began.name, ends.name]).toEqual(names);
});

test.each([
  ['04-04 12:00', undefined],
  ['04-04 17:00', 'tomorrow'],
  ['04-05 03:00', 'today'],
  ['04-05 06:00', undefined],
])('at %s a Monday’s fast is offered as %s', (time, when) => {
  expect(nearDay(at(time), lahore(MONDAYS))?.when).toBe(when);
});

const CAIRO = { lat: 30.04, lon: 31.24, timezone: 'Africa/Cairo' };

test.each([
  ['2027-03-27 12:00', undefined, LONDON],
  ['2027-03-27 21:00', { direction: 'forward', when: 'tonight' }, LONDON],
  ['2027-03-28 00:30', { direction: 'forward', when: 'tonight' }, LONDON],
  ['2027-03-28 04:30', { direction: 'forward', when: 'today' }, LONDON],
  ['2027-10-31 21:00', { direction: 'back', when: 'today' }, LONDON],
  ['2027-11-01 09:00', undefined, LONDON],
  ['2027-04-29 21:00', { direction: 'forward', when: 'tonight' }, CAIRO],
])('at %s the clocks’ change is %j', (time, change, site) => {
  expect(clockChangeAt(instantAt(time, site), almanacFor(site))).toEqual(change);
});

test('the season runs from Rajab to 7 Shawwal', () => {
  const dates = ['2026-12-09', '2026-12-11', '2027-03-16', '2027-03-17'];
  expect(dates.map((date) => isInSeason(date, TABULAR))).toEqual([false, true, true, false]);
});

test('the fast of the day before Ashura does not go by its name', () => {
  const almanac = { ...almanacFor(LAHORE), fasts: { marks: {}, habits: { ashura: '2027-01-01' } } };
  const reasons = datesFrom('2027-06-14', 2).map((date) => fastOn(date, almanac).reason);
  expect(reasons).toEqual(['voluntary', 'ashura']);
});
