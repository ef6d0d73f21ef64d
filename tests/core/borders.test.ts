import { countryOfZone } from '../../src/services/core/basics/zones';
import { countriesNear } from '../../src/services/core/places/borders';
import { defaultsFor } from '../../src/services/core/times/defaultsFor';
import {
  loadBorders,
  sidesOfFix,
  sidesOfPoint,
  surroundingsOfNamed,
} from '../../src/services/places/surroundings';
import { loadTowns, townAt } from '../../src/services/places/towns/gazetteer';

const named = (point, sides) =>
  sides.map((side) => `${side.timezone} ${defaultsFor({ ...point, ...side }).method}`);

test.each([
  ['Punggol', 1.4052, 103.9023, 'Asia/Singapore', ['Asia/Singapore Singapore']],
  ['Al Ain', 24.28, 55.77, 'Asia/Dubai', ['Asia/Dubai UAE']],
  ['Hatta', 24.8, 56.12, 'Asia/Dubai', ['Asia/Dubai UAE']],
  ['Amritsar, just after crossing', 31.634, 74.8723, 'Asia/Karachi', ['Asia/Kolkata Karachi']],
  [
    'Nusaybin, which the borders put in Syria',
    37.078,
    41.225,
    'Europe/Istanbul',
    ['Europe/Istanbul Turkey'],
  ],
  ['Prizren', 42.2, 20.72, 'Europe/Belgrade', ['Europe/Belgrade Kosovo']],
  [
    'Johor Bahru, on Singapore’s zone',
    1.47,
    103.765,
    'Asia/Singapore',
    ['Asia/Kuala_Lumpur Malaysia', 'Asia/Singapore Singapore'],
  ],
  ['the Atlantic', 0, -30, 'Asia/Karachi', ['Etc/GMT+2 MWL']],
])('a fix in %s', async (_where, lat, lon, phoneZone, sides) => {
  expect(named({ lat, lon }, await sidesOfFix({ lat, lon }, phoneZone))).toEqual(sides);
});

test.each([
  ['Amritsar', 31.634, 74.8723, ['Asia/Kolkata Karachi']],
  ['Batam', 1.1301, 104.0529, ['Asia/Jakarta Indonesia']],
  ['Punggol', 1.4052, 103.9023, ['Asia/Singapore Singapore']],
  ['Quvasoy', 40.2972, 71.9803, ['Asia/Tashkent Uzbekistan']],
  ['Wagah’s gate', 31.6047, 74.57, ['Asia/Karachi Karachi', 'Asia/Kolkata Karachi']],
  ['American Samoa, a day behind the nearest town', -14.3439, -170.785, ['Pacific/Pago_Pago MWL']],
  ['Saint-Pierre', 46.7791, -56.1773, ['America/Miquelon MWL']],
  ['Laayoune, like the coast beside it', 27.1418, -13.188, ['Africa/El_Aaiun Morocco']],
  [
    'Bhangtar, which the borders put in India',
    26.8167,
    91.7167,
    ['Asia/Kolkata Karachi', 'Asia/Thimphu Karachi'],
  ],
  [
    'Scobey, a zone away from the nearest town',
    48.7925,
    -105.4208,
    ['America/Denver ISNA', 'America/Chicago ISNA'],
  ],
  ['Kehl’s bridge, with the same times on both banks', 48.5735, 7.806, ['Europe/Berlin MWL']],
])('a pasted position in %s', async (_where, lat, lon, sides) => {
  expect(named({ lat, lon }, await sidesOfPoint({ lat, lon }))).toEqual(sides);
});

test('a place that is found by name is in the country that it came with', async () => {
  const gate = { lat: 31.6047, lon: 74.57 };
  expect(await surroundingsOfNamed(gate, 'بھارت')).toMatchObject({
    country: 'IN',
    timezone: 'Asia/Kolkata',
  });
});

describe('the built-in towns', () => {
  let towns;
  beforeAll(async () => {
    const table = await loadTowns();
    towns = table.names.map((_, number) => townAt(table, number));
  });

  test('keep a clock of their own country', () => {
    // IANA gives these no zone of their own, or files it under two countries.
    const shared = ['UA Europe/Simferopol', 'VN Asia/Bangkok', 'XK Europe/Belgrade'];
    const foreign = [
      ...new Set(towns.map(({ country, timezone }) => `${country} ${timezone}`)),
    ].filter((pair) => countryOfZone(pair.slice(3)) !== pair.slice(0, 2));
    expect(foreign.sort()).toEqual(shared);
  });

  test('within 30 km of a border are on their own side, as a fix and as pasted', async () => {
    const borders = await loadBorders();
    const near = towns.filter((town) =>
      countriesNear(borders, town, 30).some(({ country }) => country !== town.country),
    );
    expect(near.length).toBeGreaterThan(3000);
    const wrong = [];
    for (const { name, lat, lon, country, timezone } of near) {
      const answers = [await sidesOfFix({ lat, lon }, timezone), await sidesOfPoint({ lat, lon })];
      const isRight = ([side, ...others]) =>
        others.length === 0 && side.country === country && side.timezone === timezone;
      if (!answers.every(isRight)) wrong.push(name);
    }
    expect(wrong).toEqual([]);
  }, 120_000);
});
