import fc from 'fast-check';
import { fastStatus } from '../../src/services/core/fasts/fastStatus';
import { nextPrayer } from '../../src/services/core/times/nextPrayer';
import { almanacFor, clock, instantAt } from '../support/almanac';
import {
  anyCalculation,
  anyCalendar,
  anyInstant,
  anyOffsets,
  anySite,
  seeded,
} from '../support/arbitraries';
import { LAHORE, REYKJAVIK, TORONTO, inLahore } from '../support/places';

const lahore = almanacFor(LAHORE, { method: 'Karachi' });

test.each([
  ['2027-01-20 12:00', 'waiting', undefined],
  ['2027-02-07 17:00', 'waiting', undefined],
  ['2027-02-07 18:00', 'sehri', 1],
  ['2027-02-08 00:00', 'sehri', 1],
  ['2027-02-13 05:23', 'sehri', 6],
  ['2027-02-13 05:24', 'fasting', 6],
  ['2027-02-13 17:47', 'fasting', 6],
  ['2027-02-13 17:48', 'sehri', 7],
  ['2027-03-08 19:00', 'sehri', 30],
  ['2027-03-09 19:00', 'eid', undefined],
  ['2027-03-10 23:59', 'eid', undefined],
  ['2027-03-11 00:00', 'waiting', undefined],
])('at %s in Lahore the phase is %s, with fast %s', (time, phase, number) => {
  const status = fastStatus(inLahore(time), lahore);
  expect([status.phase, status.fast?.number]).toEqual([phase, number]);
});

test('the countdown runs to midnight on the place’s clock', () => {
  expect(fastStatus(inLahore('2027-01-05 09:00'), lahore).startsAt).toBe(
    inLahore('2027-02-08 00:00'),
  );
});

test('at night the card shows the coming sehri, not the last', () => {
  const { fast } = fastStatus(inLahore('2027-02-12 22:00'), lahore);
  expect([fast.number, clock(fast.times.fajr.at, LAHORE)]).toEqual([6, '05:24']);
});

test('a far city keeps its own day', () => {
  const { fast } = fastStatus(instantAt('2027-02-18 18:00', TORONTO), lahore);
  expect([fast.number, fast.date]).toEqual([12, '2027-02-19']);
});

test('no fast is shown on the Eid of a 29-day Ramadan', () => {
  const almanac = almanacFor(LAHORE, {}, { shortRamadans: [1448] });
  expect(fastStatus(inLahore('2027-03-09 04:00'), almanac).phase).toBe('eid');
});

test('an iftar after midnight still ends its own day’s fast', () => {
  const { phase, fast } = fastStatus(
    instantAt('2016-06-21 00:01', REYKJAVIK),
    almanacFor(REYKJAVIK),
  );
  expect([phase, fast.date]).toEqual(['fasting', '2016-06-20']);
});

test('a prayer after midnight is found', () => {
  const { prayer, date, at } = nextPrayer(
    instantAt('2027-06-26 00:20', REYKJAVIK),
    almanacFor(REYKJAVIK),
  );
  expect([prayer, date, clock(at, REYKJAVIK)]).toEqual(['isha', '2027-06-25', '00:53']);
});

test('sunrise is not a prayer', () => {
  expect(nextPrayer(inLahore('2027-02-13 06:00'), lahore).prayer).toBe('dhuhr');
});

test('no countdown is ever below zero', () => {
  fc.assert(
    fc.property(
      anySite,
      anyInstant,
      anyCalculation,
      anyOffsets,
      anyCalendar,
      (site, now, calculation, offsets, calendar) => {
        const almanac = almanacFor(site, { ...calculation, offsets }, calendar);
        const { phase, startsAt, fast } = fastStatus(now, almanac);
        const target = {
          waiting: startsAt,
          sehri: fast?.times.sehriEnd.at,
          fasting: fast?.times.maghrib.at,
          eid: Infinity,
        }[phase];
        return target > now && nextPrayer(now, almanac).at > now;
      },
    ),
    seeded(4000),
  );
});
