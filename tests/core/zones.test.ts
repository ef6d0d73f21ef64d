import moment from 'moment-timezone';
import {
  ZONE_DATA_VERSION,
  instantIn,
  isKnownZone,
  zoneOffset,
} from '../../src/services/core/basics/zones';
import { zoneFor } from '../../src/services/core/places/zoneFor';
import { dayTimes } from '../../src/services/core/times/dayTimes';
import { MWL, clock } from '../support/almanac';

test('the bundled rules are the library’s current ones (if not, run `npm run zones`)', () => {
  expect(ZONE_DATA_VERSION).toBe(moment.tz.dataVersion);
  const [from, until] = [Date.UTC(2000, 0, 2), Date.UTC(2100, 11, 31)];
  const wrong = moment.tz.names().filter((name) => {
    const zone = moment.tz.zone(name);
    const changes = zone.untils.filter((at) => at > from && at < until);
    return [from, until, ...changes, ...changes.map((at) => at - 1)].some(
      (at) => zoneOffset(name, at) !== -zone.utcOffset(at) * 60_000,
    );
  });
  expect(wrong).toEqual([]);
});

test('every zone on the map has rules', () => {
  const source = require('node:fs').readFileSync(
    require.resolve('@photostructure/tz-lookup'),
    'utf8',
  );
  const names = source.match(/(?<=")[A-Z][a-z]+\/[A-Z][\w/+-]+(?=")/g);
  expect(names.length).toBeGreaterThan(400);
  expect(names.filter((name) => !isKnownZone(name))).toEqual([]);
});

test.each(['', 'GMT+05:00', 'Mars/Olympus', 'constructor', '__proto__'])(
  '"%s" is not a zone',
  (name) => {
    expect(isKnownZone(name)).toBe(false);
  },
);

test.each([
  ['is skipped', 'Africa/Cairo', '2027-04-30', '2027-04-29T22:00:00Z'],
  ['comes twice', 'America/Havana', '2027-11-07', '2027-11-07T04:00:00Z'],
  ['follows a change', 'Africa/Cairo', '2027-10-29', '2027-10-28T22:00:00Z'],
])('a day starts at its first instant when midnight %s', (_case, zone, date, start) => {
  expect(instantIn(zone, date)).toBe(Date.parse(start));
});

test.each([
  ['Kuala Selangor', 3.35, 101.25, 'Asia/Kuala_Lumpur', '19:29'],
  ['Ayvalık', 39.31927, 26.69341, 'Europe/Istanbul', '18:42'],
  ['Ayvalık, by the zone’s other name', 39.31927, 26.69341, 'Asia/Istanbul', '18:42'],
  ['Chaman', 30.91769, 66.45259, 'Asia/Karachi', '18:16'],
])('%s keeps its own clock, not its neighbour’s', (_town, lat, lon, phoneZone, iftar) => {
  const site = { lat, lon, timezone: zoneFor(lat, lon, phoneZone) };
  expect(clock(dayTimes(site, '2027-02-08', MWL).maghrib.at, site)).toBe(iftar);
});

test.each([
  [31.5657, 74.3142, 'America/Toronto', 'Asia/Karachi'],
  [28.61, 77.21, 'Asia/Calcutta', 'Asia/Kolkata'],
  [28.61, 77.21, 'Asia/Karachi', 'Asia/Kolkata'],
  [0, -30, 'GMT+05:00', 'Etc/GMT+2'],
])('%d, %d with the phone in %s is in %s', (lat, lon, phoneZone, zone) => {
  expect(zoneFor(lat, lon, phoneZone)).toBe(zone);
});

test.each([
  [90, 0],
  [-90, 180],
  [0, -180],
])('the edge of the map at %d, %d has a zone', (lat, lon) => {
  expect(isKnownZone(zoneFor(lat, lon, 'Asia/Karachi'))).toBe(true);
});
