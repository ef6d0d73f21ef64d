import fc from 'fast-check';
import {
  EVENTS,
  findEvent,
  nextOccurrence,
  upcomingEvents,
} from '../../src/services/core/calendar/events';
import { daysOfMonth, inWeeks } from '../../src/services/core/calendar/monthGrid';
import { TABULAR } from '../support/almanac';

const icu = (calendar) =>
  new Intl.DateTimeFormat(`en-u-ca-${calendar}`, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'numeric',
  });
const CIVIL = icu('islamic-civil');

test('the coming year’s events fall on their Hijri dates in ICU’s calendar', () => {
  const listed = upcomingEvents('2027-01-01', TABULAR).map(
    ({ event, date }) => `${event.id} ${CIVIL.format(new Date(date))}`,
  );
  expect(listed).toEqual([
    'israMiraj 7/27',
    'midShaban 8/15',
    'ramadan 9/1',
    'lastTenNights 9/21',
    'night27 9/27',
    'eidAlFitr 10/1',
    'arafah 12/9',
    'eidAlAdha 12/10',
    'newYear 1/1',
    'ashura 1/10',
    'mawlid 3/12',
  ]);
});

test('the five that Shia Muslims add fall on theirs', () => {
  const all = upcomingEvents('2027-01-01', TABULAR, EVENTS).map(
    ({ event, date }) => `${event.id} ${CIVIL.format(new Date(date))}`,
  );
  expect(all).toHaveLength(16);
  expect(all).toEqual(
    expect.arrayContaining([
      'night19 9/19',
      'night21 9/21',
      'night23 9/23',
      'ghadir 12/18',
      'arbain 2/20',
    ]),
  );
});

test('a night begins the day before its date, and is next until that date is over', () => {
  const night = (from) => nextOccurrence(findEvent('night27'), from, TABULAR);
  expect(night('2027-03-06')).toMatchObject({ date: '2027-03-06', beginsOn: '2027-03-05' });
  expect(night('2027-03-07').year).toBe(1449);
});

test.each([
  [{}, '2027-03-10'],
  [{ hijriAdjust: -1 }, '2027-03-11'],
  [{ shortRamadans: [1448] }, '2027-03-09'],
])('Eid follows %j', (options, date) => {
  const eid = nextOccurrence(findEvent('eidAlFitr'), '2027-01-05', { ...TABULAR, ...options });
  expect(eid).toMatchObject({ date, beginsOn: date });
});

test('a grid holds every day of its month once, under its weekday', () => {
  const months = fc.record({
    year: fc.integer({ min: 1421, max: 1522 }),
    month: fc.integer({ min: 1, max: 12 }),
  });
  fc.assert(
    fc.property(months, fc.nat(6), (shown, firstWeekday) => {
      const days = daysOfMonth(shown, TABULAR);
      const cells = inWeeks(days, firstWeekday).flat();
      expect(cells.filter(Boolean)).toEqual(days);
      cells.forEach((cell, index) => {
        if (!cell) return;
        expect(new Date(cell.date).getUTCDay()).toBe((firstWeekday + index) % 7);
        expect(CIVIL.format(new Date(cell.date))).toBe(`${shown.month}/${cell.day}`);
      });
      expect(CIVIL.format(Date.parse(days.at(-1).date) + 864e5)).toMatch(/\/1$/);
    }),
    { seed: 1448, numRuns: 100 },
  );
});
