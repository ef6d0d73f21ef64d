// The storage rules, on records made for the purpose.
import { newPhone } from '../support/phone';
import { LAHORE, TORONTO } from '../support/places';
import { EVERY_ALARM, storedRecords } from '../support/storedRecords';

const stored = (format, data) => JSON.stringify({ format, data });
const copiesIn = ({ entries }) => Object.keys(entries).filter((key) => key.startsWith('damaged:'));

/** Starts a process that knows `note`, which is in its third version, and `tally`. */
function start(phone) {
  phone.startProcess();
  const { number, object, optional, string } = require('valibot');
  const { defineRecord } = require('../../src/services/storage/record');
  const { fieldsOf, listOf } = require('../../src/services/storage/shapes');
  const health = require('../../src/services/storage/health');
  const count = optional(number(), 0);
  const note = defineRecord({
    key: 'note',
    name: () => 'note',
    shape: listOf(object({ text: string(), count, colour: optional(string(), 'red') })),
    version: 3,
    migrations: [
      (words) => words.map((text) => ({ text })),
      async (notes, borrow) => {
        const old = await borrow('counter', fieldsOf(object({ count })));
        return notes.map((each) => ({ ...each, count: old.count }));
      },
    ],
  });
  const shape = fieldsOf(object({ count }));
  const tally = defineRecord({ key: 'tally', name: () => 'tally', shape, version: 1 });
  const damaged = () => health.storageHealth.getState().damaged.map(({ key }) => key);
  return { note, tally, damaged, ...health };
}

const addOne = (value) => ({ ...value, count: value.count + 1 });

test.each([
  [1, ['a'], 7],
  [2, [{ text: 'a' }], 7],
  [3, [{ text: 'a', count: 2 }], 2],
])('version %d opens through the migrations after it', async (format, data, count) => {
  const phone = newPhone({
    stored: { note: stored(format, data), counter: stored(1, { count: 7 }) },
  });
  const { note, damaged } = start(phone);
  await note.load();
  expect([note.get(), damaged()]).toEqual([[{ text: 'a', count, colour: 'red' }], []]);
});

test.each([
  ['its migration cannot read it', { note: stored(1, 5) }, []],
  [
    'what it takes over is damaged',
    { note: stored(1, ['a']), counter: '{' },
    [{ text: 'a', count: 0, colour: 'red' }],
  ],
  [
    'an item or a field is bad',
    { note: stored(3, [{ text: 5 }, null, { text: 'a', count: 'x' }]) },
    [{ text: 'a', count: 0, colour: 'red' }],
  ],
])('a record is damaged, and keeps what is sound, when %s', async (_case, entries, value) => {
  const { note, damaged } = start(newPhone({ stored: entries }));
  await note.load();
  expect([note.get(), damaged()]).toEqual([value, ['note']]);
});

test('a field that a later release added is written back', async () => {
  const phone = newPhone({ stored: { tally: stored(1, { count: 1, later: true }) } });
  start(phone).tally.update(addOne);
  await phone.wait();
  expect(phone.disk.record('tally')).toEqual({ count: 2, later: true });
});

test('a change is made again on top of what another tab wrote', async () => {
  const phone = newPhone();
  const { tally } = start(phone);
  await tally.load();
  phone.disk.entries.tally = stored(1, { count: 10 });
  tally.update(addOne);
  await phone.wait();
  expect([tally.get().count, phone.disk.record('tally').count]).toEqual([11, 11]);
});

test.each([0, 1, 2])(
  'when the power fails after %d writes, a repair, its copy and a change land together or not at all',
  async (writes) => {
    const before = { note: '{', tally: stored(1, { count: 1 }) };
    const phone = newPhone({ stored: before });
    const { note, tally, acknowledgeDamage } = start(phone);
    await note.load();
    phone.disk.writesLeft = writes;
    acknowledgeDamage();
    tally.update(addOne);
    await phone.wait();
    expect(Object.values(phone.disk.entries).sort()).toEqual(
      (writes === 0 ? Object.values(before) : ['{', stored(3, []), stored(1, { count: 2 })]).sort(),
    );
  },
);

test('a damaged record is not repaired behind the user’s back by a write of another', async () => {
  const phone = newPhone({ stored: { note: '{' } });
  const { note, tally } = start(phone);
  await note.load();
  tally.update(addOne);
  await phone.wait();
  expect([phone.disk.entries.note, phone.disk.record('tally').count]).toEqual(['{', 1]);
});

test('only the last three copies of each damaged record are kept', async () => {
  const phone = newPhone({ stored: { 'damaged:tally:1': 'other' } });
  for (const text of ['a', 'b', 'c', 'd', 'e']) {
    phone.disk.entries.note = text;
    const { note, acknowledgeDamage } = start(phone);
    await note.load();
    acknowledgeDamage();
    await phone.wait();
    await phone.kill();
  }
  expect(copiesIn(phone.disk).map((key) => phone.disk.entries[key])).toEqual([
    'other',
    'c',
    'd',
    'e',
  ]);
});

test('a change that no alarm depends on starts no sync', async () => {
  const phone = newPhone({ stored: storedRecords({ ...EVERY_ALARM, places: [LAHORE, TORONTO] }) });
  await phone.open();
  const { tally } = start(phone);
  const { setFields } = require('../../src/services/storage/record');
  const { settings } = require('../../src/services/storage/records/settings');
  const { updatePlace } = require('../../src/services/places/savedPlaces');
  const syncsAfter = async (change) => {
    const { listings } = phone.notifee;
    await phone.testing.act(async () => change());
    await phone.wait(2000);
    return phone.notifee.listings > listings;
  };
  await phone.wait(2000);
  expect([
    await syncsAfter(() => tally.update(addOne)),
    await syncsAfter(() => setFields(settings, { searchUrl: 'https://search.example' })),
    await syncsAfter(() => updatePlace('place-1', { name: 'Abroad' })),
    await syncsAfter(() => updatePlace('place-0', { name: 'Home' })),
  ]).toEqual([false, false, false, true]);
});
