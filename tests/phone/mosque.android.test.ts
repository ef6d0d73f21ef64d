import ICAL from 'ical.js';
import {
  asCsv,
  inLondon,
  inLondonBy,
  mosqueRow,
  mosqueRows,
  withTable,
} from '../support/mosqueTable';
import { newPhone } from '../support/phone';
import { LAHORE, LONDON } from '../support/places';
import { sehri } from '../support/storedAlarms';

const MONTH = mosqueRows(8, 30);
const SEHRI_ON = { alarms: [sehri()] };
const wakeUp = (day) => inLondon(`${mosqueRow(day).date} ${mosqueRow(day).fajr}`) - 30 * 60_000;
const isSetFor = (phone, at) => phone.pending().some((notice) => notice.at === at);

async function open(stored, point?) {
  const phone = newPhone({ stored, now: inLondon('2027-02-12 12:00'), zone: LONDON.timezone });
  if (point) Object.assign(phone.gps, { permission: 'granted', point });
  await phone.open();
  await phone.wait();
  return phone;
}

test('a file sets the times and the alarm as printed, until the table is removed', async () => {
  const phone = await open(inLondonBy({ ...SEHRI_ON, offsets: { fajr: -4 } }));
  phone.fileToPick = asCsv(MONTH);
  await phone.tap('open-method', 'open-mosque', 'open-import', 'choose-file');
  await phone.type('table-name', 'Mill Lane');
  await phone.tap('check-table', 'use-table');
  await phone.wait();
  expect(isSetFor(phone, wakeUp(13))).toBe(true);

  await phone.tap('remove-table', 'confirm');
  expect([isSetFor(phone, wakeUp(13)), phone.disk.record('table:place-0')]).toEqual([false, {}]);
});

test('Settings names the table that stands in for its methods', async () => {
  const phone = await open(withTable(MONTH));
  await phone.tap('open-settings');
  expect(phone.text('open-mosque')).toContain('Mill Lane Mosque');
});

test('only the active place’s table is read, and deleting a place deletes its table', async () => {
  const phone = await open(
    withTable(MONTH, {
      places: [
        { ...LONDON, isActive: false },
        { ...LAHORE, isActive: true },
      ],
    }),
  );
  expect(phone.disk.keysRead).not.toContain('table:place-0');
  await phone.testing.act(async () =>
    require('../../src/services/places/savedPlaces').deletePlace('place-0'),
  );
  await phone.wait();
  expect([phone.disk.record('mosques'), phone.disk.record('table:place-0')]).toEqual([{}, {}]);
});

test('alarms keep the mosque’s times when its table is damaged', async () => {
  const phone = await open(withTable(MONTH, SEHRI_ON));
  await phone.kill();
  phone.disk.entries['table:place-0'] = '{"format":1,"da';
  await phone.open();
  await phone.wait();
  expect([phone.has('storage-damaged'), isSetFor(phone, wakeUp(13))]).toEqual([true, true]);
});

test('with the app closed, alarms go on by the table', async () => {
  const phone = await open(withTable(MONTH, SEHRI_ON));
  await phone.kill();
  await phone.runUntil(inLondon('2027-02-15 12:00'));
  expect(isSetFor(phone, wakeUp(16))).toBe(true);
});

test.each([
  [7, /Mill Lane/],
  [40, /Muslim World League/],
])('%i km from where the GPS place got its table, Today names %s', async (km, name) => {
  const stored = withTable(MONTH, { places: [{ ...LONDON, source: 'gps' }], offsets: { asr: 1 } });
  const phone = await open(stored, { ...LONDON, lat: LONDON.lat + km / 111.2 });
  await phone.wait();
  expect(phone.disk.record('places')).toHaveLength(2);
  expect(phone.text('open-method')).toMatch(name);
});

test('the calendar file has every fast at the table’s times', async () => {
  const phone = await open(withTable(MONTH));
  await phone.tap('open-timetable', 'share-files', 'share-calendar', 'share-picture');
  expect(phone.shared.map(({ type }) => type)).toEqual(['text/calendar', 'image/png']);
  const events = new ICAL.Component(
    ICAL.parse(phone.files[phone.shared[0].url]),
  ).getAllSubcomponents('vevent');
  expect(events.map((event) => +new ICAL.Event(event).startDate.toJSDate())).toEqual(
    MONTH.flatMap(({ date, fajr, maghrib }) =>
      [fajr, maghrib].map((time) => inLondon(`${date} ${time}`)),
    ),
  );
});
