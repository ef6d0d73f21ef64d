import { follow, openAt, phoneWith } from '../support/devotionsOnPhone';
import { khatmRecords } from '../support/khatmRecords';
import { asCsv, inLondon, mosqueRows, withTable } from '../support/mosqueTable';
import { LAHORE, LONDON } from '../support/places';
import { quranUser } from '../support/quranRecords';
import { custom, manyCustom } from '../support/storedAlarms';
import { missed, storedFasts } from '../support/storedFasts';
import { storedRecords, storedText } from '../support/storedRecords';

const dhikr = (id) => ({ id, name: `Dhikr ${id}`, arabic: '', target: 33 });
const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Someone who has used everything, a few days before Ramadan, with the phone on another clock. */
const USER = {
  ...quranUser({ at: '2:1', marked: ['2:255'] }),
  ...khatmRecords({ finished: 1 }),
  ...withTable(mosqueRows(1, 30)),
  places: storedRecords({ places: [LONDON], settings: { method: 'MWL' } }).places,
  alarms: storedText([custom({ id: 'mine', enabled: false })], 2),
  alarmOptions: storedText({ ringsAgain: false }),
  whereabouts: storedText({ phoneZone: LONDON.timezone }),
  dhikrs: storedText([dhikr('a')]),
  tallies: storedText([{ id: 'a', count: 5, totalAllTime: 5 }]),
  sittings: storedText([{ id: 'morning', occasion: '2027-02-03', step: 1 }]),
  ...storedFasts({ '2027-01-26': { plan: 'makeUp' } }, { arafah: '2027-01-01' }),
  tasbeeh: storedText({ chosenId: 'a' }),
  downloads: storedText([
    { reciter: 'husary', kind: 'surah', number: 1, first: 1, last: 7, needsBasmala: false },
  ]),
};

const open = (link, records = {}) =>
  openAt(
    phoneWith('bare', {
      stored: { ...USER, ...records },
      now: inLondon('2027-02-03 12:00'),
      zone: LAHORE.timezone,
    }),
    link,
  );

const MOSQUE = '?page=Mosque&placeId=place-0';

/** What the user calls each record, a page that uses it, and the taps there that change it. */
const RECORDS = [
  ['bells', 'prayer bells', '?page=PrayerTimes', ['bell-asr']],
  ['alarms', 'alarms', '?page=Alarms', ['custom-switch']],
  ['alarmOptions', 'alarm options', '?page=Alarms', ['azan-switch', 'open-quiet', 'quiet-hours-1']],
  ['whereabouts', 'travel notes', '', ['zone-offer-dismiss']],
  ['fastDays', 'marked fast days', '?page=Fasts', ['make-up-question-action']],
  ['fastOptions', 'fasting habits and counts', '?page=Fasts', ['habit-whiteDays']],
  ['mosques', 'mosque timetables', MOSQUE, ['remove-table', 'confirm']],
  ['table:place-0', 'mosque timetables', MOSQUE, ['remove-table', 'confirm']],
  ['reading', 'reading places', '?page=Quran', ['surah-3']],
  ['reader', 'Quran settings', '?page=Reader', ['reader-display', 'text-size-more', 'sheet-done']],
  ['khatm', 'khatm', '?page=Khatm', ['delete-khatm']],
  ['finishedKhatms', 'finished khatms', '?page=Khatm', ['delete-finished-khatm']],
  ['bookmarks', 'bookmarks', '?page=Bookmarks', ['bookmark-delete']],
  ['tallies', 'tasbeeh counts', '?page=Tasbeeh', ['tasbeeh-tap']],
  ['dhikrs', 'adhkar', '?page=EditDhikr&id=a', ['dhikr-delete', 'confirm']],
  ['tasbeeh', 'tasbeeh settings', '?page=Dhikrs', ['preset-takbir']],
  ['sittings', 'adhkar counts', '?page=Adhkar&sitting=morning', ['adhkar-next']],
  ['downloads', 'list of downloads', '?page=Downloads', ['download-delete', 'confirm']],
];

// Storage is the same code on both systems, so each takes half of the records.
const share = RECORDS.filter((_, index) => index % 2 === Number(globalThis.PLATFORM === 'ios'));

describe.each(share)('%s', (key, name, link, taps) => {
  test('when damaged, it is named and kept aside, and no other record changes', async () => {
    const damaged = USER[key].slice(0, -9);
    const phone = await open(link, { [key]: damaged });
    expect(phone.text('storage-damaged')).toContain(`saved ${name} could not be read`);
    const { [key]: untouched, ...others } = phone.disk.entries;

    await phone.tap('storage-damaged-action');
    const copies = Object.entries(phone.disk.entries).filter(([each]) => /^damaged:/.test(each));
    expect([untouched, copies.map(([, text]) => text)]).toEqual([damaged, [damaged]]);
    expect(phone.disk.entries).toMatchObject(others);
  });

  test('on a full disk the change waits with a message, and is saved on a retry', async () => {
    const phone = await open(link);
    const before = phone.disk.entries[key];
    phone.disk.isFull = true;
    await phone.tap(...taps);
    expect(phone.text('save-failed')).toContain('Free some storage space');

    phone.disk.isFull = false;
    await phone.tap('save-failed-action');
    expect(phone.has('save-failed')).toBe(false);
    expect(phone.disk.entries[key]).not.toBe(before);
  });

  test('after a write that the power cut off, it opens as it was and can be changed', async () => {
    const phone = await open(link);
    const before = phone.disk.entries[key];
    phone.disk.writesLeft = 0;
    await phone.tap(...taps);
    await phone.kill();

    phone.disk.writesLeft = Infinity;
    await openAt(phone, link);
    expect([phone.has('storage-damaged'), phone.disk.entries[key]]).toEqual([false, before]);
    await phone.tap(...taps);
    expect(phone.disk.entries[key]).not.toBe(before);
  });
});

// Two tabs can each add the last item that there is room for.
describe('a record past its limit opens whole, and takes no more', () => {
  test('22 alarms of one’s own', async () => {
    const phone = await open('?page=Alarms', { alarms: storedText(manyCustom(22), 2) });
    expect(phone.screen.getAllByTestId('custom-alarm')).toHaveLength(22);
    expect(phone.text('alarms-full')).toContain('20');
    await follow(phone, '?page=EditAlarm');
    expect([phone.has('add-alarm'), phone.has('save-alarm')]).toEqual([false, false]);
  });

  test('5,002 bookmarks', async () => {
    const marked = numbered(5002, (index) => `3:${index + 1}`);
    const phone = await open('?page=Reader', { bookmarks: quranUser({ marked }).bookmarks });
    await phone.tap('bookmark-2-1');
    expect(phone.text('bookmarks-full')).toMatch(/5,?000/);
    await follow(phone, '?page=Bookmarks');
    await phone.tap('bookmark-delete');
    expect(phone.disk.record('bookmarks')).toHaveLength(5001);
    await phone.tap('bookmark-removed-action');
    expect(phone.disk.record('bookmarks')).toHaveLength(5002);
  });

  test('15,002 marked days', async () => {
    const phone = await open('?page=Fasts', storedFasts(missed('2030-01-01', 15_002)));
    await phone.tap('mark-days', 'save-marks');
    expect(phone.text('run-problem')).toMatch(/15,?000/);
    expect(Object.keys(phone.disk.record('fastDays'))).toHaveLength(15_002);
  });

  test('202 adhkar', async () => {
    const all = numbered(202, (index) => dhikr(`own-${index}`));
    const phone = await open('?page=EditDhikr', { dhikrs: storedText(all) });
    await phone.type('dhikr-name-field', 'One more');
    await phone.tap('dhikr-save');
    expect(phone.text('dhikrs-full')).toContain('200');
    expect(phone.disk.record('dhikrs')).toEqual(all);
  });

  async function addToFullTable(firstDay) {
    const rows = mosqueRows(firstDay, 430);
    const phone = await open('?page=MosqueImport&placeId=place-0', withTable(rows.slice(0, 400)));
    await phone.type('table-text', asCsv(rows.slice(400)));
    await phone.tap('check-table');
    return { phone, dates: rows.map(({ date }) => date) };
  }

  test('a table of 400 days gives up days that are past', async () => {
    const { phone, dates } = await addToFullTable(-340);
    await phone.tap('use-table');
    expect(Object.keys(phone.disk.record('table:place-0')).sort()).toEqual(dates.slice(30));
  });

  test('but none that is still to come', async () => {
    const { phone, dates } = await addToFullTable(1);
    expect(phone.text('table-problem')).toContain('more than 400 days');
    expect(Object.keys(phone.disk.record('table:place-0'))).toEqual(dates.slice(0, 400));
  });
});

test.each([
  ['places', storedRecords({ places: [{ ...LONDON, name: 'x'.repeat(101) }] }).places, ''],
  ['alarms', storedText([custom({ label: 'x'.repeat(41) })], 2), ''],
  ['settings', storedText({ searchUrl: `https://${'x'.repeat(193)}` }), ''],
  ['dhikrs', storedText([{ ...dhikr('a'), name: 'x'.repeat(101) }]), '?page=Tasbeeh'],
  ['dhikrs', storedText([{ ...dhikr('a'), arabic: 'x'.repeat(1001) }]), '?page=Tasbeeh'],
  ['table:place-0', storedText({ '2027-02-08': [] }), ''],
  ['fastDays', storedText({ '2027-02-30': { off: 'ramadan' } }), ''],
])('%s with a field that no form could have saved is damaged', async (key, text, link) => {
  expect((await open(link, { [key]: text })).has('storage-damaged')).toBe(true);
});

test('with the ring log damaged or unwritable, sehri still rings once each morning', async () => {
  const phone = await open('?page=Alarms', { rings: '{"format":1,"data":[{"at"' });
  await phone.tap('sehri-switch');
  phone.disk.isFull = true;
  await phone.runUntil(inLondon('2027-02-05 12:00'));
  expect(phone.rings('sehri')).toHaveLength(2);
});
