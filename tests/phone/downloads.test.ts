import { follow } from '../support/devotionsOnPhone';
import { hear, listener, playUntil, sound, storedIds } from '../support/listeningOnPhone';
import { unreliable } from '../support/madeUpMp3';
import { inLahore } from '../support/places';
import { verseAt } from '../support/quranSources';

const ids = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);
const surah = (number, count) => ids(verseAt(number, 1).id, verseAt(number, count).id);
const JUZ_6 = ids(verseAt(4, 148).id, verseAt(5, 81).id);
const MULK = [1, ...surah(67, 30)];
const OFFER = ['listen-options', 'listen-download'];

const pass = async (phone, seconds) => {
  for (let step = 0; step < seconds; step += 10) await phone.wait(10_000);
};

test('a juz downloads through three kills, plays offline and locked, and sehri rings over it', async () => {
  const phone = await listener({ at: '4:148' }, { now: inLahore('2027-02-13 04:00') });
  const { service } = phone;
  service.answer = unreliable(JUZ_6[4]);
  await follow(phone, '?page=Alarms');
  await phone.tap('sehri-switch');
  await follow(phone, '?page=Reader');
  await phone.tap(...OFFER, 'portion-juz');
  expect([phone.text('portion-juz'), service.requests]).toEqual([
    expect.stringMatching(/Juz 6 About 2\d MB/),
    [],
  ]);
  await phone.tap('download-start');
  expect(phone.text('download-status')).toMatch(/Downloading · 1 MB Ayat: [1-9]\d? of 110/);

  let stored = [];
  for (let kills = 0; kills < 3; kills++) {
    await phone.kill();
    expect(storedIds(phone).length).toBeGreaterThan(stored.length);
    expect(service.requests.filter((id) => stored.includes(id))).toEqual([]);
    stored = storedIds(phone);
    Object.assign(service, { requests: [], open: 0 });
    await phone.open();
    await phone.wait(3500);
  }
  expect(stored.length).toBeLessThan(JUZ_6.length);
  await pass(phone, 60);
  expect(storedIds(phone)).toEqual([1, ...JUZ_6]);
  expect([service.answer.waiting.size, service.mostOpen]).toEqual([0, 3]);

  service.answer = 'offline';
  await phone.tap('tab-library', 'continue-reading', 'listen');
  await phone.setAppState('background');
  const heard = await hear(phone, 60);
  await sound(phone);
  const [{ at }] = phone.pending('sehri');
  await playUntil(phone, at);
  expect([phone.rings('sehri'), phone.audio.isSounding]).toEqual([[at], false]);

  await phone.setAppState('active');
  await phone.tap('stop-ringing', 'listen');
  await phone.setAppState('background');
  heard.push(...(await hear(phone, 200)));
  expect(heard).toEqual(JUZ_6.flatMap((id) => (id === verseAt(5, 1).id ? [1, id] : id)));
  expect(phone.text('recitation-problem')).toContain('needs a connection');
});

test('it asks first, and waits out a pause, a lost signal and a full disk', async () => {
  const phone = await listener({ at: '67:1', reader: { agreedUrl: undefined } });
  const { service } = phone;
  await phone.tap(...OFFER, 'download-start');
  expect(phone.text('stream-notice')).toContain('recitations.test');
  await phone.tap('cancel');
  expect(service.requests).toEqual([]);

  service.answer = 'offline';
  await phone.tap('download-start', 'confirm');
  await pass(phone, 600);
  expect(phone.text('download-problem')).toContain('cannot be reached');
  await phone.tap('download-pause');
  service.answer = 200;
  await phone.kill();
  await phone.open();
  await follow(phone, '?page=Downloads');
  await pass(phone, 70);
  expect([phone.text('download-status'), service.requests]).toEqual([
    'Al-Mulk Paused Ayat: 0 of 30',
    [],
  ]);

  phone.freeBytes = 50_020_000;
  await phone.tap('download-resume');
  const saved = storedIds(phone);
  expect([saved.length, phone.text('download-problem')]).toEqual([
    7,
    expect.stringContaining('no room'),
  ]);
  Object.assign(phone, { freeBytes: 1e9, writeLimit: 1000 });
  await phone.tap('download-resume');
  expect([storedIds(phone), phone.text('download-problem')]).toEqual([
    saved,
    expect.stringContaining('no room'),
  ]);

  phone.writeLimit = Infinity;
  service.answer = 'offline';
  await phone.tap('download-resume');
  service.answer = 200;
  await pass(phone, 10);
  expect([storedIds(phone), phone.text('download-status')]).toEqual([
    MULK,
    'Al-Mulk Downloaded · 1 MB',
  ]);

  await follow(phone, '?page=Reader');
  phone.freeBytes = 150_000_000;
  await phone.tap(...OFFER, 'portion-quran');
  expect(phone.text('download-no-room')).toMatch(/about 8\d\d MB, and there is room for 100 MB/);
});

test('a service that gives nothing is soon left alone, and its gaps hold up nothing else', async () => {
  const phone = await listener({ at: '67:1' });
  const { service } = phone;
  service.answer = 'page';
  await phone.tap(...OFFER, 'portion-quran', 'download-start');
  await pass(phone, 400);
  expect(phone.text('download-status')).toContain('Stopped');
  expect(phone.text('download-problem')).toContain('not a whole recording');
  expect([storedIds(phone), service.requests.length <= 40]).toEqual([[], true]);

  const gap = MULK.slice(3, 14);
  service.answer = (id) => (gap.includes(id) ? 404 : 200);
  await phone.tap('portion-surah', 'download-start');
  await pass(phone, 200);
  expect(storedIds(phone)).toEqual(MULK.filter((id) => !gap.includes(id)));
  expect(phone.text('download-status')).toContain('Stopped · 1 MB Ayat: 19 of 30');
  expect(phone.text('download-problem')).toContain('no recording of some');
});

test('a deletion spares what another download needs, and stray files can still be deleted', async () => {
  const phone = await listener({ at: '67:1' });
  await phone.tap(...OFFER, 'download-start', 'portion-juz', 'download-start', 'open-downloads');
  await phone.tap('download-delete');
  expect(phone.screen.getByText('Delete the recordings: Juz 29')).toBeTruthy();
  await phone.tap('confirm');
  await pass(phone, 20);
  expect(storedIds(phone)).toEqual(MULK);

  await follow(phone, '?page=Backup');
  await phone.tap('backup-save');
  expect(phone.files[phone.shared.at(-1).url]).not.toContain('downloads');

  // A loss of power has cut one file short, and damaged the list.
  await phone.kill();
  const cut = Object.keys(phone.files).find((uri) => uri.includes(`/${MULK[2]}-`));
  phone.files[cut] = phone.files[cut].slice(0, 100);
  phone.disk.entries.downloads = phone.disk.entries.downloads.slice(0, -9);
  await phone.open();
  await phone.tap('tab-library', 'continue-reading', 'listen');
  await hear(phone, 4);
  expect(phone.audio.heard.map((source) => source.slice(0, 4))).toEqual([
    'file',
    'file',
    'http',
    'file',
  ]);

  await follow(phone, '?page=Downloads');
  expect(phone.text('storage-damaged')).toContain('list of downloads');
  phone.refusesDeletion = true;
  await phone.tap('delete-alafasy', 'confirm');
  expect(phone.has('delete-failed')).toBe(true);
  phone.refusesDeletion = false;
  await phone.tap('delete-alafasy', 'confirm');
  expect([storedIds(phone), phone.has('downloads')]).toEqual([[], false]);
  expect(phone.folders).toContain('file:///documents/recitations');
});

test('a download does not go on at an address that has not been agreed to', async () => {
  const download = { reciter: 'husary', kind: 'surah', number: 1, first: 1, last: 7 };
  const phone = await listener({
    at: '1:1',
    reader: { agreedUrl: 'https://other.test' },
    records: { downloads: [{ ...download, needsBasmala: false, state: 'wanted' }] },
  });
  await follow(phone, '?page=Downloads');
  await phone.tap('download-resume');
  expect([phone.has('stream-notice'), phone.service.requests]).toEqual([true, []]);
  await phone.tap('confirm');
  expect(storedIds(phone)).toEqual(ids(1, 7));
});
