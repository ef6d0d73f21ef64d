import { readFileSync } from 'node:fs';
import FORMAT_1 from '../fixtures/stored-format-1.json';
import FORMAT_2 from '../fixtures/stored-format-2.json';
import { atEveryLimit, backupOf, parsed } from '../support/backups';
import { follow, openAt } from '../support/devotionsOnPhone';
import { isAndroid, newPhone } from '../support/phone';
import { LAHORE, TORONTO, inLahore } from '../support/places';
import { quranUser } from '../support/quranRecords';
import { sehri } from '../support/storedAlarms';
import { storedRecords, storedText } from '../support/storedRecords';

const PAGE = '?page=Backup';
const HERE = quranUser({ places: [TORONTO], marked: ['1:1'] });
const THERE = storedRecords({ places: [LAHORE], alarms: [sehri()] });
const open = (stored) => openAt(newPhone({ stored }), PAGE);

async function saved(phone) {
  await phone.tap('backup-save');
  return phone.files[phone.shared.at(-1).url];
}

async function choose(phone, file) {
  phone.fileToPick = file;
  await phone.tap('backup-restore');
}

async function restore(phone, file) {
  await choose(phone, file);
  await phone.tap('confirm');
}

const notTheDevices = (stored) =>
  Object.fromEntries(
    Object.entries(stored).filter(([key]) => !/^(device:|rings|restores)/.test(key)),
  );

// Both systems write and read the same documented text, so each reads the other's.
test('every record at its limit goes into the file and comes out on a new phone, unchanged', async () => {
  const stored = { ...atEveryLimit(3), 'a record of the future': 'any text' };
  const { 'a record of the future': unknown, ...records } = stored;
  const old = await open(stored);
  expect(old.disk.entries.rings).toBeDefined();
  const file = await saved(old);
  expect(old.shared[0].url).toMatch(/ramadan-prayer-time-2027-02-12\.json$/);
  expect(JSON.parse(file)).toEqual({
    ...JSON.parse(backupOf(records, { unread: { 'a record of the future': unknown } })),
    release: require('../../package.json').version,
    savedAt: expect.stringMatching(/^2027-02-12T17:00/),
  });
  await old.kill();

  const phone = newPhone();
  phone.notifee.permission = 'unasked';
  await phone.open();
  await phone.tap('open-backup');
  await choose(phone, file);
  expect(phone.text('backup-date')).toBe('Fri 12 Feb 2027, 22:00');
  expect(phone.text('backup-places')).toMatch(/Place 0.*\n.*\n.*\nand 197 more/);
  expect(phone.text('backup-holds')).toMatch(/bookmarks \(5000\).*mosque timetables \(3\)/);
  await phone.tap('confirm', 'backup-done');
  expect(phone.disk.entries).toMatchObject(stored);
  // No Undo lies in wait to empty the app.
  expect(phone.disk.record('restores')).toEqual([]);
  expect(phone.text('fast-fajr')).toContain('05:24');
  expect(phone.pending('sehri')[0].at).toBe(inLahore('2027-02-13 04:54'));
});

test('a restore replaces what was here, and can be undone after a restart', async () => {
  const phone = await open(HERE);
  await restore(phone, backupOf(THERE));
  expect([phone.disk.record('bookmarks'), phone.pending('sehri').length > 0]).toEqual([[], true]);
  await phone.kill();

  await openAt(phone, PAGE);
  await phone.tap('backup-restored-action', 'confirm');
  expect(phone.disk.entries).toMatchObject(HERE);
  expect([phone.pending(), phone.has('backup-restored')]).toEqual([[], false]);
  await follow(phone, '');
  expect(phone.text('today-place')).toContain('Toronto');
});

test('however many files are tried, the undos lead back to what was the user’s own', async () => {
  const phone = await open(HERE);
  for (let count = 0; count < 4; count++) await restore(phone, backupOf(THERE));
  for (let count = 0; count < 3; count++) await phone.tap('backup-restored-action', 'confirm');
  expect(phone.disk.entries).toMatchObject(HERE);
  expect(phone.has('backup-restored')).toBe(false);
});

test.each([
  ['granted', 'moves to the phone'],
  ['denied', 'says that it is unchecked'],
])('with location %s, a restored GPS place %s', async (permission) => {
  const phone = await open(HERE);
  phone.gps.permission = permission;
  await restore(phone, backupOf(storedRecords({ places: [{ ...TORONTO, source: 'gps' }] })));
  await phone.tap('backup-done');
  const { timezone } = phone.disk.record('places').find(({ isActive }) => isActive);
  expect([timezone, phone.has('position-unchecked')]).toEqual(
    permission === 'granted' ? [LAHORE.timezone, false] : [TORONTO.timezone, true],
  );
});

test('keeping a restore leaves nothing of what it replaced', async () => {
  const phone = await open(HERE);
  await restore(phone, backupOf(THERE));
  await phone.tap('backup-restored-dismiss');
  expect(JSON.stringify(phone.disk.entries)).not.toContain('Toronto');
});

// Storage is the same code on both systems, so each takes one.
test.each(
  [
    ['restore', () => {}, (phone) => phone.tap('confirm')],
    [
      'undo',
      (phone) => phone.tap('confirm', 'backup-restored-action'),
      (phone) => phone.tap('confirm'),
    ],
  ].slice(isAndroid ? 0 : 1, isAndroid ? 1 : 2),
)(
  'a %s that is killed at any step leaves the old state or the new',
  async (_case, begin, finish) => {
    const stateOf = ({ disk }) =>
      JSON.stringify([
        disk.record('places')[0].name,
        disk.record('bookmarks').length,
        disk.record('alarms').length,
        disk.entries.restores?.includes('savedAt') ?? false,
      ]);
    const states = new Set();
    for (let steps = 0; steps < 10; steps++) {
      const phone = await open(HERE);
      await choose(phone, backupOf(THERE));
      await begin(phone);
      phone.life.dieAfter(steps);
      await finish(phone);
      await phone.kill();
      states.add(stateOf(phone));
    }
    expect([...states].sort().map(JSON.parse)).toEqual([
      [LAHORE.name, 0, 1, true],
      [TORONTO.name, 1, 0, false],
    ]);
  },
);

test('on a full disk a restore changes nothing, and a backup holds the unsaved change', async () => {
  const phone = await open(HERE);
  phone.disk.isFull = true;
  await restore(phone, backupOf(THERE));
  expect(phone.text('backup-problem')).toContain('no room');
  await follow(phone, '?page=Bookmarks');
  await phone.tap('bookmark-delete');
  await follow(phone, PAGE);
  const { records } = JSON.parse(await saved(phone));
  expect([records.bookmarks.data, records.places]).toEqual([[], parsed(HERE).places]);
});

test('damaged text travels beside what is sound, so the file can be restored', async () => {
  const earlier = { 'damaged:alarms:1': '{"form' };
  const phone = await open({ ...HERE, ...earlier, tallies: '{"format":1,"da' });
  const file = await saved(phone);
  expect(Object.values(JSON.parse(file).unread)).toEqual(['{"form', '{"format":1,"da']);
  await choose(phone, file);
  expect(phone.text('backup-holds')).toContain('copies of damaged data');
  await phone.tap('confirm');
  expect(phone.has('storage-damaged')).toBe(false);
  expect(Object.values(phone.disk.entries)).toContain('{"format":1,"da');
});

test('a file of 0.1’s records goes through the migrations', async () => {
  const phone = await open(HERE);
  await choose(phone, backupOf(FORMAT_1, { release: '0.1.0' }));
  expect(phone.text('backup-addresses')).toMatch(
    /Search service address: .?https:\/\/search\.example/,
  );
  await phone.tap('confirm', 'backup-done');
  expect(phone.text('fast-card')).toMatch(/05:22 −2 min .* 17:51 \+3 min/);
  expect(phone.pending('sehri')[0].at).toBe(inLahore('2027-02-13 04:37'));
});

test('a file of 0.2’s records is restored whole, but for another phone’s ring log', async () => {
  const phone = await open(HERE);
  const rings = storedText([
    { id: 'theirs', at: 9e12, eventAt: 9e12, staleAt: 9e12, state: 'rung' },
  ]);
  await choose(phone, backupOf({ ...FORMAT_2, rings }));
  expect(phone.has('backup-addresses')).toBe(false);
  await phone.tap('confirm');
  const { settings, ...unmigrated } = notTheDevices(FORMAT_2);
  expect(phone.disk.entries).toMatchObject(unmigrated);
  expect(phone.disk.record('settings')).toEqual(JSON.parse(settings).data);
  expect(phone.disk.entries.rings).not.toContain('theirs');
});

// The sample is what the first release with backups saves. Never edit it.
test('the sample of format 1 is restored whole', async () => {
  const file = readFileSync('tests/fixtures/backup-format-1.json', 'utf8');
  const phone = await open(HERE);
  await restore(phone, file);
  const { slotFor } = require('../../src/services/storage/allRecords');
  for (const [key, { data }] of Object.entries(JSON.parse(file).records)) {
    await slotFor(key).record.load();
    expect(slotFor(key).record.get()).toMatchObject(data);
  }
  expect(phone.disk.entries).toMatchObject(JSON.parse(file).unread);
  expect(phone.has('storage-damaged')).toBe(false);
});

test('a file that sets the recitation’s address says so', async () => {
  const phone = await open(HERE);
  const url = 'https://elsewhere.example';
  await choose(
    phone,
    backupOf({ ...THERE, reader: storedText({ recitationUrl: url, agreedUrl: url }) }),
  );
  expect(phone.text('backup-addresses')).toMatch(
    /Recitation service address: .?https:\/\/elsewhere/,
  );
});

test('a file as an editor saves it again is read the same', async () => {
  const phone = await open(HERE);
  const tidied = JSON.stringify(JSON.parse(backupOf(THERE)), null, 2).replaceAll('\n', '\r\n');
  await restore(phone, `\ufeff${tidied}\r\n`);
  expect(phone.disk.entries).toMatchObject(THERE);
});

test('each bad file is refused by its cause, and changes nothing', async () => {
  const sound = backupOf(THERE);
  const many = Object.fromEntries(Array.from({ length: 5001 }, (_, at) => [at, '']));
  const FILES = [
    ['', 'cut short'],
    [sound.slice(0, 9), 'cut short'],
    [sound.slice(0, sound.indexOf('}}') + 2), 'cut short'],
    [sound.slice(0, -1), 'cut short'],
    [sound.replace('"places":', '"places"'), 'is damaged'],
    [sound.replace('31.5657', '131.5657'), 'its places and offsets cannot be read'],
    [backupOf(THERE, { records: { ...parsed(THERE), alarms: null } }), 'its alarms cannot be read'],
    [backupOf(THERE, { records: [] }), 'is damaged'],
    [backupOf(THERE, { savedAt: 'yesterday' }), 'is damaged'],
    ['Date,Sehri,Iftar', 'not a backup of this app'],
    [Buffer.from([0xff, 0xd8, 0xff]), 'not a backup of this app'],
    ['null', 'not a backup of this app'],
    [JSON.stringify({ ...JSON.parse(sound), app: 'another' }), 'not a backup of this app'],
    [backupOf(THERE, { format: 2, release: '0.2.0' }), 'newer version'],
    [backupOf(THERE, { release: '0.10.0' }), '0.10.0'],
    [backupOf({ ...THERE, places: storedText([], 99) }), 'newer version'],
    [sound.padEnd(41 * 1024 * 1024), 'The limit is 40 MB'],
    [backupOf(THERE, { unread: many }), 'too large'],
  ];
  const phone = await open(HERE);
  const before = { ...phone.disk.entries };
  for (const [file, cause] of FILES) {
    await choose(phone, file);
    expect([file.slice(-30), phone.text('backup-problem')]).toEqual([
      file.slice(-30),
      expect.stringContaining(cause),
    ]);
  }
  await choose(phone, undefined);
  expect([phone.has('backup-problem'), phone.disk.entries]).toEqual([false, before]);
});
