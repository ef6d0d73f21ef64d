import { parseCoordinate, parsePoint } from '../../src/services/core/places/parseCoordinate';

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
  '31 31 12 N',
  '31 31.2 N',
  'Lat: 31.52',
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
  ['24, 46', 'lat', 'notANumber'],
  ['31.5 20 N', 'lat', 'notANumber'],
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
  '31.52, 74.35',
  '31.52 74.35',
  '31.52\t74.35\n',
  '31.52;74.35',
  '(31.52, 74.35)',
  '[31.52,74.35]',
  '31,52, 74,35',
  '31,52 74,35',
  '31,52,74,35',
  '٣١٫٥٢، ٧٤٫٣٥',
  'N 31.52, E 74.35',
  'N 31.52 E 74.35',
  '31.52N74.35E',
  '74.35° E, 31.52° N',
  'Lat: 31.52, Long: 74.35',
  'longitude=74.35 latitude=31.52',
  '31°31′12″N 74°21′0″E',
  '31 31 12 N 74 21 0 E',
  'geo:31.52,74.35;u=35',
  'geo:0,0?q=31.52,74.35(Home)',
  'https://www.google.com/maps/@31.52,74.35,15z',
  'https://www.google.com/maps/place/Lahore/@31.4,74.1,11z/data=!4m6!3d31.52!4d74.35',
  "https://www.google.com/maps/place/31%C2%B031'12%22N+74%C2%B021'00%22E/",
  'Here: maps.google.com/?q=31.52%2C74.35',
  'https://maps.apple.com/?q=Home&ll=31.52,74.35',
  'https://www.openstreetmap.org/#map=12/31.52/74.35',
  'https://www.openstreetmap.org/?mlat=31.52&mlon=74.35#map=5/30/70',
])('the position %j is 31.52, 74.35', (text) => {
  expect(parsePoint(text)).toEqual({
    lat: expect.closeTo(31.52, 9),
    lon: expect.closeTo(74.35, 9),
  });
});

test.each([
  ['24, 46', 24, 46],
  ['52.48, –1.90', 52.48, -1.9],
  ['51.5 -0.13', 51.5, -0.13],
  ['33.92 S 18.42 E', -33.92, 18.42],
  ['21°25′21″N 39°49′24″E', 21.4225, 39.823333],
  ['geo:24,46', 24, 46],
])('the position %j is %d, %d', (text, lat, lon) => {
  expect(parsePoint(text)).toEqual({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });
});

test.each([
  [' ', 'empty'],
  ['31.52', 'onlyOne'],
  ['31 32 59 N', 'onlyOne'],
  ['31,52', 'ambiguous'],
  ['31,5,74', 'ambiguous'],
  ['31.52 - 74.35', 'ambiguous'],
  ['106.8, -6.2', 'outOfRange'],
  ['31.52 N, 74.35 N', 'wrongAxis'],
  ['Lahore', 'notANumber'],
  ['https://maps.app.goo.gl/abc123', 'linkWithoutPosition'],
  ['geo:0,0?q=Lahore', 'linkWithoutPosition'],
  ['1 '.repeat(1001), 'tooLong'],
])('the position %j is refused as %s', (text, problem) => {
  expect(parsePoint(text)).toEqual({ problem });
});
