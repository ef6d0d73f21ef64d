import { fastJustEnded, nightAt } from '../../src/services/core/fasts/afterMaghrib';
import {
  asksFirstFast,
  eidPrompt,
  firstFastChoices,
} from '../../src/services/core/fasts/moonSighting';
import { TABULAR, almanacFor, instantAt } from '../support/almanac';
import { LAHORE, REYKJAVIK, inLahore } from '../support/places';

const lahore = (calendar) => almanacFor(LAHORE, { method: 'Karachi' }, calendar);

// On 13 February Fajr is at 05:24, and Maghrib at 17:48.
test.each([
  ['02-13 05:23', undefined, 6],
  ['02-13 05:24', undefined, undefined],
  ['02-13 17:47', undefined, undefined],
  ['02-13 17:48', 6, 7],
  ['02-13 18:17', 6, 7],
  ['02-13 18:18', undefined, 7],
  ['02-07 17:50', undefined, 1],
  ['03-09 18:10', 30, 1],
  ['03-10 18:10', undefined, 2],
])('at %s the fast just ended is %s, and the night is that of day %s', (time, fast, night) => {
  const now = inLahore(`2027-${time}`);
  expect([fastJustEnded(now, lahore())?.number, nightAt(now, lahore())?.day]).toEqual([
    fast,
    night,
  ]);
});

test('an iftar after midnight is held for its own day', () => {
  const now = instantAt('2016-06-21 00:10', REYKJAVIK);
  expect(fastJustEnded(now, almanacFor(REYKJAVIK)).date).toBe('2016-06-20');
});

test('it is never time for iftar once the next sehri has ended', () => {
  // At 65.7° N the midsummer night is about 20 minutes long, and Fajr is in the middle of it.
  const site = { lat: 65.7, lon: 0, timezone: 'UTC' };
  const almanac = almanacFor(site, { highLatRule: 'middle' });
  const held = ['2016-06-20 23:59', '2016-06-21 00:05'].map(
    (time) => fastJustEnded(instantAt(time, site), almanac)?.date,
  );
  expect(held).toEqual(['2016-06-20', undefined]);
});

test('the first fast can be two days either side of the forecast', () => {
  const choices = firstFastChoices('2027-02-05', { ...TABULAR, hijriAdjust: -1 });
  expect(choices.map(({ date, hijriAdjust }) => `${date.slice(5)} ${hijriAdjust}`)).toEqual([
    '02-06 2',
    '02-07 1',
    '02-08 0',
    '02-09 -1',
    '02-10 -2',
  ]);
});

test.each([
  [0, '04 05 06 07 08'],
  [2, '04 05 06'],
  [-2, '04 05 06 07 08 09 10'],
])('with an adjustment of %s it is asked about on %s February', (hijriAdjust, days) => {
  const february = Array.from({ length: 28 }, (_, day) => String(day + 1).padStart(2, '0'));
  const asked = february.filter((day) =>
    asksFirstFast(`2027-02-${day}`, { ...TABULAR, hijriAdjust }),
  );
  expect(asked.join(' ')).toBe(days);
});

// Ramadan 1448 has 30 days in the tabular calendar, and 29 in Umm al-Qura.
const TIMES = [
  '03-08 17:00',
  '03-08 19:00',
  '03-09 17:00',
  '03-09 19:00',
  '04-07 23:00',
  '04-09 12:00',
];
test.each([
  [{}, '- ask ask - - -'],
  [{ shortRamadans: [1448] }, '- undo undo undo undo -'],
  [{ calendar: 'ummAlQura' }, '- ask ask - - -'],
  [{ calendar: 'ummAlQura', shortRamadans: [1448] }, '- undo undo - - -'],
  [{ calendar: 'ummAlQura', longRamadans: [1448] }, '- undo undo undo undo -'],
])('with %j, Eid is asked about and can be undone', (calendar, expected) => {
  const kinds = TIMES.map(
    (time) => eidPrompt(inLahore(`2027-${time}`), lahore(calendar))?.kind ?? '-',
  );
  expect(kinds.join(' ')).toBe(expected);
});
