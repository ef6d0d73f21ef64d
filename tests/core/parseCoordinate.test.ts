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
  ['41°00′49″K 28°57′18″D', 41.013611, 28.955],
  ['33,9° Güney, 70,6° Batı', -33.9, -70.6],
  ['6°12′LS 106°49′BT', -6.2, 106.816667],
  ['5°33′ LU, 95°19′ BT', 5.55, 95.316667],
  ['٢٤٫٧١٣٦° شمال، ٤٦٫٦٧٥٣° شرق', 24.7136, 46.6753],
  ['33.57° شمالًا 7.59° غربًا', 33.57, -7.59],
  ['۳۱٫۵۲ شمالی، ۷۴٫۳۵ مشرقی', 31.52, 74.35],
  ['২৩.৮১° উত্তর ৯০.৪১° পূর্ব', 23.81, 90.41],
  ['Enlem: 41.01 Boylam: 28.97', 41.01, 28.97],
  [
    'https://www.google.com/maps/place/B/@30,70,9z/data=!4m14!1m7!3m6!8m2!3d24.86!4d67.01!3m5!8m2!3d31.58!4d74.31!16s',
    31.58,
    74.31,
  ],
  [
    'https://www.google.com/maps/dir/Karachi/Lahore/@28.2,70.6,7z/data=!4m13!1m5!1m1!1s0x1!2m2!1d67.01!2d24.86!1m5!1m1!1s0x2!2m2!1d74.35!2d31.52!3e0',
    31.52,
    74.35,
  ],
  ['https://www.google.com/maps/dir/24.86,67.01/31.52,74.35/@28.2,70.6,7z', 31.52, 74.35],
  ['https://www.google.com/maps/dir//31.52,74.35/@28.2,70.6,7z/data=!4m2!4m1!3e0', 31.52, 74.35],
  [
    'https://www.google.com/maps/dir/?api=1&origin=24.86,67.01&destination=31.52%2C74.35',
    31.52,
    74.35,
  ],
  [
    'https://www.openstreetmap.org/directions?from=24.86%2C67.01&to=31.52%2C74.35#map=6/28/70',
    31.52,
    74.35,
  ],
  ['https://www.bing.com/maps?cp=28~70&sp=point.31.52_74.35', 31.52, 74.35],
  ['https://2gis.kz/almaty/geo/9430047375160217/76.945,43.238?m=76.9%2C43.2%2F16', 43.238, 76.945],
  ['https://2gis.ru/kazan?center=49.1,55.8', 55.8, 49.1],
  ['https://ya.ru/maps/?ll=49.1,55.8', 55.8, 49.1],
  ['২৩.৮° উ, ৯০.৪° পূ', 23.8, 90.4],
  [
    'https://www.openstreetmap.org/directions?route=24.86%2C67.01%3B31.52%2C74.35#map=6/28.2/70.6',
    31.52,
    74.35,
  ],
  ['https://yandex.uz/maps/?ll=69.24%2C41.3&z=12', 41.3, 69.24],
  ['We are at https://maps.google.com/?q=31.52,74.35. Come by 7, please!', 31.52, 74.35],
  ['مسجد یہاں ہے (https://maps.apple.com/?ll=31.52,74.35)۔', 31.52, 74.35],
  ['Masjid\nhttps://maps.google.com/?q=31.52,74.35\n100% sure', 31.52, 74.35],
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
  ['https://www.google.com/maps/dir/Karachi/Lahore/@28.2,70.6,7z', 'linkWithoutPosition'],
  ['https://www.google.com/maps/dir/24.86,67.01/Lahore/@28.2,70.6,7z', 'linkWithoutPosition'],
  ['https://www.google.com/maps/dir/24.86,67.01//@28.2,70.6,7z', 'linkWithoutPosition'],
  ['https://maps.apple.com/?saddr=24.86,67.01&daddr=Lahore&ll=28.2,70.6', 'linkWithoutPosition'],
  ['geo:0,0?q=Lahore', 'linkWithoutPosition'],
  ['1 '.repeat(1001), 'tooLong'],
])('the position %j is refused as %s', (text, problem) => {
  expect(parsePoint(text)).toEqual({ problem });
});

test('French names the sides in words, and its O is not guessed at', () => {
  expect(parsePoint('33,57 nord 7,59 Ouest')).toEqual({ lat: 33.57, lon: -7.59 });
  expect(parsePoint('4,27 Sud 15,28 est')).toEqual({ lat: -4.27, lon: 15.28 });
  expect(parseCoordinate('7,59 O', 'lon')).toEqual({ problem: 'notANumber' });
});
