import { fastJustEnded, nightAt } from '../../src/services/core/fasts/afterMaghrib';
import { dayKind } from '../../src/services/core/fasts/dayKind';
import {
  asksFirstFast,
  eidPrompt,
  firstDayChoices,
} from '../../src/services/core/fasts/moonSighting';
import { TABULAR, almanacFor, instantAt } from '../support/almanac';
import { datesFrom } from '../support/expectedSehri';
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
  expect(firstDayChoices(1448, 9, { ...TABULAR, hijriAdjust: -1 })).toEqual(
    datesFrom('2027-02-06', 5),
  );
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
const began = (first) => ({ announced: [{ year: 1448, month: 9, first }] });
const TIMES = [
  '03-08 17:00',
  '03-08 19:00',
  '03-09 17:00',
  '03-09 19:00',
  '04-07 23:00',
  '04-09 12:00',
];
test.each([
  [{}, '- ask ask ask - -'],
  [began('2027-02-08'), '- ask ask - - -'],
  [{ longRamadans: [1448] }, '- undo undo undo - -'],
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

test.each([
  [{}, 'ramadan ramadan perhaps ordinary'],
  [began('2027-02-08'), 'ramadan ramadan eid ordinary'],
  [began('2027-02-09'), 'ramadan ramadan perhaps ordinary'],
  [{ ...began('2027-02-09'), longRamadans: [1448] }, 'ramadan ramadan ramadan eid'],
  [{ shortRamadans: [1448] }, 'ramadan eid ordinary ordinary'],
  [{ longRamadans: [1448] }, 'ramadan ramadan eid ordinary'],
  [{ calendar: 'ummAlQura' }, 'ramadan perhaps ordinary ordinary'],
  [{ calendar: 'ummAlQura', ...began('2027-02-08') }, 'ramadan perhaps ordinary ordinary'],
  [{ calendar: 'ummAlQura', longRamadans: [1448] }, 'ramadan ramadan eid ordinary'],
])('with %j, 8 to 11 March are: %s', (calendar, kinds) => {
  const kindOf = (date) => dayKind(date, { ...TABULAR, ...calendar });
  expect(datesFrom('2027-03-08', 4).map(kindOf).join(' ')).toBe(kinds);
});

test('Eid al-Adha has three days of tashriq after it', () => {
  expect(
    datesFrom('2027-05-16', 6)
      .map((date) => dayKind(date, TABULAR))
      .join(' '),
  ).toBe('ordinary eid tashriq tashriq tashriq ordinary');
});
