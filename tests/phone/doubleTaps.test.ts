// A second quick tap never lands on what the first one opened.
import { openAt, phoneWith } from '../support/devotionsOnPhone';
import { touch } from '../support/phone/FakeScreen';
import { quranUser } from '../support/quranRecords';

const HURRIED = { thenWait: 120 };
const open = (link, stored) => openAt(phoneWith('bare', { stored }), link);

test('on a page that it opened, until the hurry is over', async () => {
  const phone = await open('');
  await touch(phone, 'open-settings', { thenWait: 400 });
  await touch(phone, 'back', { thenWait: 100 });
  expect(phone.has('clock24')).toBe(true);
  await touch(phone, 'back', { thenWait: 1000 });
  expect(phone.has('clock24')).toBe(false);
});

test('on a sheet that it opened, though a tap elsewhere does', async () => {
  const phone = await open('?page=EditPlace&placeId=place-0');
  await touch(phone, 'delete-place', HURRIED);
  await touch(phone, 'confirm', HURRIED);
  expect(phone.disk.record('places')).toHaveLength(1);
  await touch(phone, 'cancel', { y: 90 });
  expect(phone.has('confirm')).toBe(false);
});

test('on the page, after one beside a sheet has closed it', async () => {
  const phone = await open('?page=EditPlace&placeId=place-0');
  await phone.tap('delete-place');
  await touch(phone, 'scrim', HURRIED);
  await touch(phone, 'back', { thenWait: 1000 });
  expect([phone.has('confirm'), phone.has('place-name')]).toEqual([false, true]);
});

test('on another tab', async () => {
  const phone = await open('?page=Calendar');
  await touch(phone, 'day-14', HURRIED);
  await touch(phone, 'next-day', { thenWait: 1000 });
  expect(phone.text('pager-date')).toContain('21 Feb');
});

test('on what a row opened, while a stepper takes every tap', async () => {
  const phone = await open('?page=PrayerTimes');
  await touch(phone, 'row-asr', HURRIED);
  await touch(phone, 'offset-asr-more', { thenWait: 1000 });
  for (let count = 0; count < 3; count++) await touch(phone, 'offset-asr-more', HURRIED);
  expect(phone.disk.record('places')[0].offsets.asr).toBe(3);
});

test('on the row that takes a deleted one’s place', async () => {
  const phone = await open('?page=Bookmarks', quranUser({ marked: ['1:1', '2:255', '36:1'] }));
  await touch(phone, 'bookmark-delete', HURRIED);
  await touch(phone, 'bookmark-delete', HURRIED);
  expect(phone.disk.record('bookmarks')).toHaveLength(2);
});

test('on what comes under the finger as its control moves away', async () => {
  const phone = await open('?page=PrayerTimes');
  const tops = [100, 160];
  phone.tops = {
    get 'next-day'() {
      return tops.shift();
    },
  };
  await touch(phone, 'next-day', HURRIED);
  await touch(phone, 'back-to-today', HURRIED);
  expect(phone.text('pager-date')).toContain('13 Feb');
});

test.each([
  ['a stutter closes one page', 120, 'place-search'],
  ['one that is meant closes the next too', 300, 'today-place'],
])('a second Back: %s', async (_case, gap, shown) => {
  const phone = await open('');
  await phone.tap('today-place', 'edit-place');
  await touch(phone, 'back', { thenWait: gap });
  await touch(phone, 'back', { thenWait: 1000 });
  expect(phone.has(shown)).toBe(true);
});
