import { follow, openAt } from '../support/devotionsOnPhone';
import { AN_NISA_24, finishedKhatms, khatmRecords } from '../support/khatmRecords';
import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { quranUser } from '../support/quranRecords';
import { verseAt } from '../support/quranSources';
import { storedText } from '../support/storedRecords';

const id = (surah, ayah) => verseAt(surah, ayah).id;

function open(link, records = khatmRecords(), user = {}, time = '2027-02-12 10:00') {
  const stored = { ...quranUser(user), ...records };
  return openAt(newPhone({ stored, now: inLahore(time) }), link);
}

/** Each row of a list is 100 high on the fake phone. */
async function scrollToRow(phone, row) {
  const { act, fireEvent } = phone.testing;
  const nativeEvent = {
    contentOffset: { x: 0, y: row * 100 },
    contentSize: { width: 400, height: 30_000 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  await act(async () => fireEvent(phone.screen.getByTestId('ayat'), 'scroll', { nativeEvent }));
  await phone.wait();
}

test('Al-Kahf on a Friday leaves the khatm, and the khatm leaves Al-Kahf', async () => {
  const phone = await open('?page=Library');
  await follow(phone, '?page=Reader&at=18:1');
  await scrollToRow(phone, 10);
  await follow(phone, '?page=Library');
  expect(phone.text('continue-khatm')).toContain('Ayah 24 · Page 82 · Juz 5');
  // 523 pages in 26 days.
  expect(phone.text('khatm-today')).toBe('Today: pages 82 to 102');

  await phone.tap('continue-khatm');
  // A phone first reports the list's own scroll to the position.
  await scrollToRow(phone, 24);
  await scrollToRow(phone, 34);
  await phone.kill();
  await openAt(phone, '?page=Library');
  expect(phone.text('continue-khatm')).toContain('Ayah 34 · Page 84');
  expect(phone.text('khatm-today')).toBe('Today: pages 82 to 102');
  expect(phone.text('khatm-left')).toContain('19 pages to go');
  expect(phone.text('continue-reading')).toContain('18:10');

  await phone.runUntil(inLahore('2027-02-13 00:01'));
  await phone.wait();
  expect(phone.text('khatm-today')).toBe('Today: pages 84 to 104');
});

test('going back a whole surah keeps the position, and one tap returns to it', async () => {
  const phone = await open('?page=Reader&khatm=1', khatmRecords({ at: id(4, 175) }));
  await phone.tap('previous-surah');
  await scrollToRow(phone, 5);
  expect(phone.disk.record('khatm').at).toBe(id(4, 175));
  await phone.tap('back-to-khatm', 'next-surah');
  expect(phone.disk.record('khatm').at).toBe(id(5, 1));
  expect(phone.disk.record('reading')).toEqual([]);
});

test('a position that release 0.2 stored is offered as a start, and stays', async () => {
  const stored = require('../fixtures/stored-format-2.json');
  const positions = JSON.parse(stored.reading).data;
  const phone = await open('?page=Library', { reading: stored.reading });
  await phone.tap('open-khatm', 'start-khatm', 'khatm-start-1', 'save-khatm');
  const [{ surah, ayah }] = positions;
  expect(phone.disk.record('khatm')).toEqual({
    at: id(surah, ayah),
    startedOn: '2027-02-12',
    ramadan: 1448,
  });
  expect(phone.disk.record('reading')).toEqual(positions);
  expect(phone.text('khatm-last-day')).toContain('Tue 9 Mar 2027');
});

test('the position is set by page, juz or ayah, and what is refused is not kept', async () => {
  const phone = await open('?page=Khatm', khatmRecords({ at: AN_NISA_24 + 1 }));
  const set = async (unit, fields) => {
    if (!phone.has('save-khatm')) await phone.tap('khatm-set-position');
    await phone.tap(`khatm-unit-${unit}`);
    for (const [name, text] of Object.entries(fields)) await phone.type(`khatm-${name}`, text);
    await phone.tap('save-khatm');
    return phone.disk.record('khatm').at;
  };
  expect(await set('juz', {})).toBe(AN_NISA_24 + 1);
  expect(await set('page', { number: '605' })).toBe(AN_NISA_24 + 1);
  expect(phone.text('khatm-pace')).toBe('Enter a whole number from 1 to 604.');
  expect(await set('ayah', { number: '2', ayah: '287' })).toBe(AN_NISA_24 + 1);
  expect(phone.text('khatm-pace')).toBe('Enter a whole number from 1 to 286.');
  expect(await set('page', { number: ' ۱۰۶ ' })).toBe(id(4, 176));
  expect(phone.text('khatm-left')).toBe('You have read today’s pages.');
  expect(await set('juz', { number: '30' })).toBe(id(78, 1));
  expect(await set('ayah', { number: '2', ayah: '255' })).toBe(id(2, 255));
  expect(phone.disk.record('khatm').startedOn).toBe('2027-02-08');
});

test('after its date it asks for a new one, and takes none that has passed', async () => {
  const phone = await open('?page=Khatm', undefined, {}, '2027-03-10 10:00');
  expect(phone.text('khatm-today')).toBe('The date has passed. Choose a new one.');
  await phone.tap('khatm-last-day', 'save-khatm');
  expect(phone.text('khatm-pace')).toBe('Choose today or a later date.');
  await phone.tap('khatm-goal-ramadan', 'save-khatm');
  expect(phone.disk.record('khatm')).toMatchObject({ at: AN_NISA_24, ramadan: 1449 });
});

test.each([
  ['reaching the last ayah', (phone) => scrollToRow(phone, 6)],
  ['“Begin again”', (phone) => phone.tap('next-surah')],
  ['“I have finished”', (phone) => phone.tap('finish-khatm')],
])('%s finishes it once, and can be undone', async (_way, finish) => {
  const phone = await open('?page=Reader&khatm=1', khatmRecords({ at: id(114, 1), finished: 1 }));
  await finish(phone);
  await scrollToRow(phone, 3);
  expect(phone.disk.record('khatm')).toEqual({});
  expect(phone.disk.record('finishedKhatms')).toMatchObject([
    { startedOn: '2027-02-08', finishedOn: '2027-02-12' },
    { id: 'khatm-0' },
  ]);
  await phone.tap('undo-action');
  expect(phone.disk.record('khatm').at).toBe(id(114, 1));
  expect(phone.disk.record('finishedKhatms')).toEqual(finishedKhatms(1));
});

test('a damaged date costs neither the position nor another finished khatm', async () => {
  const phone = await open('?page=Khatm', {
    ...khatmRecords({ ramadan: undefined, finishBy: '2027-02-30' }),
    finishedKhatms: storedText([{ id: 'a', finishedOn: 7 }, ...finishedKhatms(1)]),
  });
  expect(phone.has('storage-damaged')).toBe(true);
  expect(phone.text('continue-khatm')).toContain('Ayah 24');
  expect(phone.text('finished-khatm')).toContain('1 Jan 2027');
});

test('past 1,000 finished, all are kept and no more is started', async () => {
  const phone = await open('?page=Khatm', khatmRecords({ finished: 1000 }));
  await phone.tap('finish-khatm');
  expect(phone.disk.record('finishedKhatms')).toHaveLength(1001);
  expect(phone.text('khatms-full')).toMatch(/1,?000/);
  await follow(phone, '?page=EditKhatm');
  expect(phone.has('save-khatm')).toBe(false);
});
