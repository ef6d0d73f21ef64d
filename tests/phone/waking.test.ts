// Lahore, 13 February 2027: the alarm is at 04:54, and sehri ends at 05:24.
import { isAndroid, newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { custom, sehri } from '../support/storedAlarms';
import { storedAlarms } from '../support/storedRecords';

const at = (time) => inLahore(`2027-02-13 ${time}`);
const FIRST = 'sehri-2027-02-13';
const RINGS_AGAIN = { alarmOptions: JSON.stringify({ format: 1, data: { ringsAgain: true } }) };

async function asleepUntil(time, list = [sehri()], options = RINGS_AGAIN) {
  const phone = newPhone({ stored: { ...storedAlarms(list), ...options } });
  phone.hasScreens = false;
  await phone.open();
  await phone.kill();
  await phone.runUntil(at(time));
  return phone;
}

async function repeatsBy(phone, time = '09:00') {
  await phone.runUntil(at(time));
  return phone.rings('repeat');
}

test('unanswered, it rings again while there is time to eat', async () => {
  const phone = await asleepUntil('04:00');
  expect(await repeatsBy(phone)).toEqual(['05:00', '05:06', '05:12', '05:18'].map(at));
});

test('an iPhone rings again only once the switch is on', async () => {
  const phone = newPhone({ stored: storedAlarms([sehri()]) });
  await phone.open();
  await phone.tap('open-alarms');
  expect([phone.has('ring-again'), phone.pending('repeat')]).toEqual([!isAndroid, []]);
  if (!isAndroid) await phone.tap('ring-again');
  expect([phone.pending('sehri').length, phone.pending('repeat').length]).toEqual([
    7,
    isAndroid ? 0 : 12,
  ]);
});

test.each([
  ['Stop', (phone) => phone.tapNotice(FIRST, 'stop')],
  ['a tap', (phone) => phone.tapNotice(FIRST)],
  ['a swipe', (phone) => (phone.notifee.dismiss(FIRST), phone.wait(0))],
])('%s ends that morning’s rings, and no other’s', async (_case, answer) => {
  const phone = await asleepUntil('04:55');
  await answer(phone);
  expect(await repeatsBy(phone)).toEqual([]);
  await phone.runUntil(inLahore('2027-02-14 09:00'));
  expect(phone.rings('repeat')).toHaveLength(4);
});

test('Stop on a repeat ends the rest, and clears the earlier rings', async () => {
  const phone = await asleepUntil('05:01');
  await phone.tapNotice([...phone.notifee.displayed.keys()].at(-1), 'stop');
  expect(phone.notifee.displayed.size).toBe(0);
  expect(await repeatsBy(phone)).toEqual([at('05:00')]);
});

test.each([
  [30, '04:56', '05:01'],
  [10, '05:16', '05:19'],
])('with a lead of %i, a snooze at %s rings at %s', async (lead, time, expected) => {
  const phone = await asleepUntil(time, [sehri({ offsetMin: -lead })], {});
  await phone.tapNotice(FIRST, 'snooze');
  expect((await repeatsBy(phone))[0]).toBe(at(expected));
});

test('a snooze that is too late says so, and one that never could be is not offered', async () => {
  const phone = await asleepUntil(
    '05:18:50',
    [sehri({ offsetMin: -10 }), custom({ offsetMin: -5, sound: 'sehri' })],
    {},
  );
  await phone.tapNotice(FIRST, 'snooze');
  expect(phone.notifee.displayed.get('no-snooze').body).toContain('Too little time');
  expect(phone.notifee.actionsOf(phone.pending('custom')[0])).toEqual(['stop']);
  expect(await repeatsBy(phone)).toEqual([]);
});

test('inside the app there are Stop and Snooze, and a way to stop between rings', async () => {
  const phone = await asleepUntil('04:55');
  await phone.kill();
  phone.hasScreens = true;
  await phone.open();
  await phone.tap('snooze');
  expect([phone.notifee.displayed.size, phone.has('stop-ringing')]).toEqual([0, false]);
  expect(phone.text('open-alarms')).toContain('Alarm rings again at 05:00');

  await phone.runUntil(at('05:00'));
  await phone.tap('snooze', 'open-alarms', 'rings-again-action', 'back');
  expect(phone.text('open-alarms')).toContain('Sehri alarm tomorrow 04:54');
  expect(await repeatsBy(phone)).toEqual([at('05:00')]);

  await phone.runUntil(inLahore('2027-02-14 04:54'));
  await phone.tap('stop-ringing');
  expect([phone.notifee.displayed.size, phone.has('stop-ringing')]).toEqual([0, false]);
});
