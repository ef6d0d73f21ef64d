import { follow, openAt } from '../support/devotionsOnPhone';
import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

const open = (link, user) =>
  openAt(newPhone({ stored: storedRecords(user), now: inLahore('2027-02-13 12:00') }), link);

test('the last third is folded away, and an alarm set from it wakes at the minute shown', async () => {
  const phone = await open('?page=PrayerTimes');
  expect(phone.has('time-lastThird')).toBe(false);
  await phone.tap('fuller-day');
  // Maghrib is at 17:48 and the next Fajr at 05:24, which is 696 minutes later.
  expect(phone.text('time-maghrib')).toBe('17:48');
  expect(phone.text('row-midnight')).toContain('Sat 13 Feb 23:36 Halfway from Maghrib to Fajr');
  expect(phone.text('row-lastThird')).toContain('Sun 14 Feb 01:32');
  await phone.tap('next-day');
  expect(phone.text('time-fajr')).toBe('05:24');

  await phone.tap('alarm-at-lastThird', 'save-alarm');
  await phone.wait(2000);
  expect(phone.pending('custom')[0].title).toBe('Last third of the night');
  await phone.kill();
  await phone.runUntil(inLahore('2027-02-14 01:33'));
  expect(phone.rings('custom')).toEqual([inLahore('2027-02-14 01:32')]);
});

test.each([
  ['Karachi', false],
  ['Jafari', true],
  ['Tehran', true],
])('on %s the night of the 19th is listed: %s, until the switch is turned', async (method, has) => {
  const phone = await open('?page=Calendar', { settings: { method } });
  expect([phone.has('event-night19'), phone.has('event-eidAlFitr')]).toEqual([has, true]);
  await phone.tap('shia-dates');
  expect(phone.has('event-night19')).toBe(!has);
});

test('a reminder of a night that is then hidden still rings, and can be switched off', async () => {
  const phone = await open('?page=Calendar', { settings: { method: 'Jafari' } });
  await phone.tap('event-night23', 'remind-night23', 'back', 'shia-dates');
  expect(phone.pending('event')).toMatchObject([
    { title: 'Laylat al-Qadr (23rd night)', at: inLahore('2027-02-28 10:00') },
  ]);
  await follow(phone, '?page=EventReminders');
  expect(phone.has('remind-night19')).toBe(false);
  await phone.tap('remind-night23');
  expect([phone.has('remind-night23'), phone.pending('event')]).toEqual([true, []]);
});
