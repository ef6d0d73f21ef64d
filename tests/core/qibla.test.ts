import { Coordinates, Qibla } from 'adhan';
import { Equator, Horizon, Observer } from 'astronomy-engine';
import fc from 'fast-check';
import { moveNeedle } from '../../src/services/core/qibla/compassNeedle';
import {
  compassWorksAt,
  isElsewhere,
  qibla,
  trueHeading,
} from '../../src/services/core/qibla/qibla';
import { sunCheck, sunPosition } from '../../src/services/core/qibla/sunDirection';
import { clock, instantAt } from '../support/almanac';
import { LAHORE, LONDON, LONGYEARBYEN, MAKKAH } from '../support/places';

const NOW = Date.UTC(2027, 0, 5);
const SEEDED = { seed: 1448, numRuns: 300 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ lat: between(-89, 89), lon: between(-180, 180) });
const apart = (a, b) => Math.abs(((((a - b) % 360) + 540) % 360) - 180);

test('from London the Kaaba is 4,794 km off, at 119°', () => {
  const { bearing, km } = qibla(LONDON);
  expect([Math.round(bearing), Math.round(km)]).toEqual([119, 4794]);
});

test('the bearing agrees with adhan’s everywhere', () => {
  fc.assert(
    fc.property(points, (point) => {
      const { bearing, km } = qibla(point);
      fc.pre(km > 50 && km < 19_960);
      expect(bearing >= 0 && bearing < 360).toBe(true);
      expect(apart(bearing, Qibla(new Coordinates(point.lat, point.lon)))).toBeLessThan(0.01);
    }),
    SEEDED,
  );
});

test.each([
  ['Cape Town', { lat: -33.92, lon: 18.42 }, 10, 343],
  ['New York', { lat: 40.71, lon: -74.01 }, 90, 78],
  ['Seattle', { lat: 47.61, lon: -122.33 }, 350, 5],
])('a magnetic heading is turned to true north in %s', (_town, point, magnetic, expected) => {
  expect(Math.abs(trueHeading(magnetic, point, NOW) - expected)).toBeLessThan(0.7);
});

test('a compass works in Svalbard, but not at the magnetic pole', () => {
  expect(compassWorksAt(LONGYEARBYEN, NOW)).toBe(true);
  expect(compassWorksAt({ lat: 85.5, lon: 135 }, NOW)).toBe(false);
});

test('a phone is elsewhere in another town, and much sooner near Makkah', () => {
  expect(isElsewhere(LONDON, { lat: 51.75, lon: -0.34 })).toBe(false);
  expect(isElsewhere(LONDON, { lat: 53.48, lon: -2.24 })).toBe(true);
  expect(isElsewhere({ lat: 21.54, lon: 39.17 }, { lat: 21.27, lon: 39.3 })).toBe(true);
});

test('the needle always points at the bearing, and never goes the long way', () => {
  fc.assert(
    fc.property(between(0, 359), fc.array(between(-90, 450)), (bearing, headings) => {
      let last;
      for (const heading of headings) {
        const needle = moveNeedle(last, heading, bearing);
        expect(apart(needle.angle, bearing - heading)).toBeLessThan(1e-6);
        expect(Math.abs(needle.angle - (last?.angle ?? 0))).toBeLessThan(180.001);
        last = needle;
      }
    }),
    SEEDED,
  );
});

test('facing begins within 3° and lasts to 6°', () => {
  let needle;
  const advice = [80, 96, 97, 105, 106, 107, 105, 121].map(
    (heading) => (needle = moveNeedle(needle, heading, 100)).advice,
  );
  expect(advice).toEqual([20, 5, 0, 0, 0, -5, -5, -20]);
});

test('the sun stands where the ephemeris puts it', () => {
  const instants = fc.integer({ min: NOW, max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(points, instants, (point, at) => {
      const observer = new Observer(point.lat, point.lon, 0);
      const { ra, dec } = Equator('Sun', new Date(at), observer, true, true);
      const expected = Horizon(new Date(at), observer, ra, dec);
      fc.pre(Math.abs(expected.altitude) < 80);
      const { azimuth, altitude } = sunPosition(point, at);
      expect(apart(azimuth, expected.azimuth)).toBeLessThan(0.05);
      expect(Math.abs(altitude - expected.altitude)).toBeLessThan(0.05);
    }),
    SEEDED,
  );
});

test.each([
  ['now, by day', LAHORE, '2027-02-13 10:11', /^13 10:11$/],
  ['just after sunrise at 06:46, by night', LAHORE, '2027-02-12 22:00', /^13 06:5\d$/],
  ['in the afternoon, when it is overhead', MAKKAH, '2027-05-28 12:18', /^28 13:4\d$/],
])('the sun is faced %s', (_when, place, now, expected) => {
  expect(clock(sunCheck(place, instantAt(now, place)).at, place, 'DD HH:mm')).toMatch(expected);
});

test('there is no sun to face in the polar night', () => {
  expect(sunCheck(LONGYEARBYEN, NOW)).toBeUndefined();
});
