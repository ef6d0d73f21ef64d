import { readdirSync } from 'node:fs';
import FORMAT_1 from '../fixtures/stored-format-1.json';
import FORMAT_2 from '../fixtures/stored-format-2.json';
import FORMAT_3 from '../fixtures/stored-format-3.json';
import FORMAT_4 from '../fixtures/stored-format-4.json';
import { newPhone } from '../support/phone';
import { LAHORE, TORONTO, inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

const keptAside = ({ entries }) =>
  Object.entries(entries)
    .filter(([key]) => key.startsWith('damaged:'))
    .map(([, text]) => text);

async function openWith(stored) {
  const phone = newPhone({ stored });
  await phone.open();
  return phone;
}

// The fixture is what release 0.1.0 stores. Never edit it: later releases must open it whole.
test('format 1 opens whole', async () => {
  const phone = await openWith(FORMAT_1);
  for (const key of ['settings', 'places']) {
    const record = require(`../../src/services/storage/records/${key}`)[key];
    expect(record.get()).toMatchObject(JSON.parse(FORMAT_1[key]).data);
  }
  const { places } = require('../../src/services/storage/records/places');
  expect(places.get()).toMatchObject(
    Array(3).fill({ method: 'Karachi', offsets: JSON.parse(FORMAT_1.offsets).data }),
  );
  expect(phone.has('storage-damaged')).toBe(false);
  expect(phone.text('fast-card')).toMatch(/Fast 5 .* 05:22 −2 min .* 17:51 \+3 min/);
  expect(phone.pending('sehri')[0].at).toBe(inLahore('2027-02-13 04:37'));
});

/** Every record that the app declares, by its key. */
function everyRecord(keys) {
  const folder = 'src/services/storage/records';
  const exported = readdirSync(folder).flatMap((file) =>
    Object.values(require(`../../${folder}/${file}`)),
  );
  const { tableRecord } = require('../../src/services/storage/records/mosques');
  const tables = keys
    .filter((key) => key.startsWith('table:'))
    .map((key) => tableRecord(key.slice(6)));
  return new Map(
    [...exported, ...tables].filter((each) => each?.isLoaded).map((each) => [each.key, each]),
  );
}

test('allRecords.ts defines every record of the folder', () => {
  const phone = newPhone();
  phone.hasScreens = false;
  phone.startProcess();
  require('../../src/services/storage/allRecords');
  const known = [...require('../../src/services/storage/record').declared.keys()];
  expect(known.sort()).toEqual([...everyRecord([]).keys()].sort());
});

// These are what later releases store, and must not be edited either.
test.each([
  [2, FORMAT_2],
  [3, FORMAT_3],
  [4, FORMAT_4],
])('format %d opens whole', async (_format, stored) => {
  newPhone({ stored }).startProcess();
  const records = everyRecord(Object.keys(stored));
  for (const [key, text] of Object.entries(stored).filter(([key]) => !key.startsWith('damaged:'))) {
    await records.get(key).load();
    expect(records.get(key).get()).toMatchObject(JSON.parse(text).data);
  }
  const { storageHealth } = require('../../src/services/storage/health');
  expect(storageHealth.getState()).toMatchObject({ damaged: [], newer: [] });
});

test('each record of format 4 that is cut short is reported, and left as it was', async () => {
  const cut = Object.fromEntries(
    Object.entries(FORMAT_4)
      .filter(([key]) => !key.startsWith('damaged:'))
      .map(([key, text]) => [key, text.slice(0, -9)]),
  );
  const phone = newPhone({ stored: cut });
  phone.startProcess();
  await Promise.all([...everyRecord(Object.keys(cut)).values()].map((record) => record.load()));
  const { damaged } = require('../../src/services/storage/health').storageHealth.getState();
  expect(damaged.map(({ key }) => key).sort()).toEqual(Object.keys(cut).sort());
  expect(phone.disk.entries).toEqual(cut);
});

test.each([
  ['cut short', '{"format":1,"data":{"fajr":-'],
  ['empty', ''],
  ['null', 'null'],
  ['of another shape', '{"format":1,"data":[1,2]}'],
])('a record that is %s costs only itself, and is kept aside', async (_case, text) => {
  const phone = await openWith({ ...storedRecords(), settings: text });
  expect(phone.text('storage-damaged')).toContain('saved settings');
  expect(phone.text('onboarding-place')).toContain('Lahore');

  await phone.tap('storage-damaged-action', 'onboarding-done');
  expect(keptAside(phone.disk)).toContain(text);
  await phone.kill();
  await phone.open();
  expect([phone.has('storage-damaged'), phone.has('fast-card')]).toEqual([false, true]);
});

test('damaged offsets of format 1 are reported, and left where they were', async () => {
  const phone = await openWith({ ...FORMAT_1, settings: storedRecords().settings, offsets: '{' });
  expect(phone.text('storage-damaged')).toContain('offsets could not be read');
  await phone.tap('storage-damaged-action');
  expect([phone.text('fast-fajr'), phone.disk.entries.offsets]).toEqual(['Sehri ends 05:24', '{']);
});

test('one bad field or place leaves the others in its record', async () => {
  const stored = storedRecords({
    settings: { hijriAdjust: 9, asrSchool: 'hanafi' },
    places: [LAHORE, { ...TORONTO, lat: '43' }, TORONTO],
  });
  const phone = await openWith(stored);
  await phone.tap('storage-damaged-action');
  expect(phone.disk.record('settings')).toMatchObject({
    hijriAdjust: 0,
    asrSchool: 'hanafi',
    method: 'Karachi',
  });
  expect(phone.disk.record('places').map(({ id }) => id)).toEqual(['place-0', 'place-2']);
  expect(keptAside(phone.disk).sort()).toEqual([stored.settings, stored.places].sort());
});

test('a failed write is shown, the change still applies, and a retry saves it', async () => {
  const phone = await openWith(storedRecords());
  phone.disk.isFull = true;
  await phone.tap('open-alarms', 'sehri-switch');
  expect(phone.text('save-failed')).toContain('not saved');
  expect(phone.pending('sehri')).toHaveLength(7);

  phone.disk.isFull = false;
  await phone.tap('save-failed-action');
  expect([phone.has('save-failed'), phone.disk.record('alarms')[0].enabled]).toEqual([false, true]);
});

test('a write cut off by the power leaves the last good state', async () => {
  const phone = await openWith(storedRecords());
  phone.disk.writesLeft = 0;
  await phone.tap('open-settings', 'open-method', 'method-ISNA');
  await phone.kill();
  await phone.open();
  expect([phone.has('storage-damaged'), phone.text('fast-fajr')]).toEqual([
    false,
    'Sehri ends 05:24',
  ]);
});

test('storage that cannot be opened is not taken for a new install', async () => {
  const phone = newPhone({ stored: storedRecords() });
  phone.disk.isUnreadable = true;
  await phone.open();
  expect(phone.screen.queryByText('Your saved data could not be opened')).not.toBeNull();

  phone.disk.isUnreadable = false;
  await phone.tap('message-action');
  expect(phone.text('today-place')).toContain('Lahore');
});

test('the 201st place is refused with a message', async () => {
  const phone = await openWith(storedRecords({ places: Array(200).fill(LAHORE) }));
  phone.gps.point = { lat: 24.86, lon: 67.01 };
  await phone.tap('today-place', 'use-gps');
  expect(phone.screen.queryByText(/200 saved places/)).not.toBeNull();
  expect(phone.disk.record('places')).toHaveLength(200);

  await phone.tap('edit-place', 'delete-place', 'confirm');
  expect(phone.screen.queryByText(/200 saved places/)).toBeNull();
});

test('a record from a newer release is named, and never written', async () => {
  const newer = '{"format":99,"data":"anything"}';
  const phone = await openWith({ ...storedRecords(), settings: newer });
  expect(phone.text('storage-newer')).toContain('settings were saved by a newer version');
  await phone.tap('onboarding-done');
  expect(phone.has('fast-card')).toBe(true);
  expect([phone.disk.entries.settings, keptAside(phone.disk)]).toEqual([newer, []]);
});
