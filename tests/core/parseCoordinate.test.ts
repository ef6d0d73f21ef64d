import { parseCoordinate, splitCoordinatePair } from '../../src/services/core/parseCoordinate';

test.each([
  '31.52',
  '31,52',
  '٣١٫٥٢',
  '۳۱.۵۲',
  '३१.५२',
  '৩১.৫২',
  '３１．５２',
  '𝟛𝟙.𝟝𝟚',
  ' 31.52° N ',
  '31.52n',
  'N 31.52',
  '+31.52',
  '31.52 North',
  '\u200f31.52\u200e',
  '\u00a031.52\t',
  '31.52º',
  '31°31\'12"N',
  '31° 31′ 12″',
  '31 31.2’',
])('%j is 31.52', (text) => {
  expect(parseCoordinate(text, 'lat').value).toBeCloseTo(31.52, 9);
});

test.each([
  ['33.92 S', 'lat', -33.92],
  ['−33.92', 'lat', -33.92],
  ['– 33.92', 'lat', -33.92],
  ['-33.92 S', 'lat', -33.92],
  ['0.13W', 'lon', -0.13],
  ['-.5', 'lon', -0.5],
  ['0', 'lat', 0],
  ['-0', 'lon', 0],
  ['90', 'lat', 90],
  ['-180', 'lon', -180],
])('%j as %s is %d', (text, axis, value) => {
  expect(parseCoordinate(text, axis)).toEqual({ value });
});

test.each([
  ['', 'lat', 'empty'],
  ['  ', 'lon', 'empty'],
  ['91', 'lat', 'outOfRange'],
  ['180.01', 'lon', 'outOfRange'],
  ['31.5x', 'lat', 'notANumber'],
  ['1e1', 'lat', 'notANumber'],
  ['31.5.2', 'lat', 'notANumber'],
  ['31 52', 'lat', 'notANumber'],
  ["31°75'", 'lat', 'notANumber'],
  ['31.5 W', 'lat', 'wrongAxis'],
  ['74 N', 'lon', 'wrongAxis'],
  ['-31.5 N', 'lat', 'conflictingSign'],
  ['1'.repeat(61), 'lat', 'tooLong'],
])('%j as %s is refused as %s', (text, axis, problem) => {
  expect(parseCoordinate(text, axis)).toEqual({ problem });
});

test.each([
  ['31.52, 74.35', { lat: '31.52', lon: '74.35' }],
  ['51.5,-0.13', { lat: '51.5', lon: '-0.13' }],
  ['31.52° N, 74.35° E', { lat: '31.52° N', lon: '74.35° E' }],
  ['31,52', undefined],
  ['31.52', undefined],
])('%j splits into %j', (text, pair) => {
  expect(splitCoordinatePair(text)).toEqual(pair);
});
