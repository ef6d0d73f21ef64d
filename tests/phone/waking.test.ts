// Lahore, 13 February 2027: the alarm is at 04:54, and sehri ends at 05:24.
import { isAndroid, newPhone } from '../support/phone';
import { REYKJAVIK, inLahore } from '../support/places';
import { custom, sehri } from '../support/storedAlarms';
import { storedAlarms, storedText } from '../support/storedRecords';

const at = (time) => inLahore(`2027-02-13 ${time}`);
const FIRST = 'sehri-2027-02-13';

async function asleepUntil(time, list = [sehri()], options = {}) {
  const phone = newPhone({ stored: { ...storedAlarms(list), alarmOptions: storedText(options) } });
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

async function openScreens(phone) {
  await phone.kill();
  phone.hasScreens = true;
  await phone.open();
}

test.each([
  ['by default', {}],
  ['with what release 0.2 stored for an untouched switch', { ringsAgain: false }],
])('unanswered, it rings again while there is time to eat, %s', async (_case, options) => {
  const phone = await asleepUntil('04:00', [sehri()], options);
  expect(await repeatsBy(phone)).toEqual(['05:00', '05:06', '05:12', '05:18'].map(at));
});

test('an iPhone sets its repeats ahead, under their ring, unless they are switched off', async () => {
  const phone = newPhone({ stored: storedAlarms([sehri()]) });
  await phone.open();
  await phone.tap('open-alarms', 'open-pending');
  expect(phone.pending('repeat')).toHaveLength(isAndroid ? 0 : 12);
  expect(phone.screen.getAllByTestId(/^pending-(sehri|repeat)/)).toHaveLength(7);
  expect(phone.text(/^pending-sehri/).includes('05:00, 05:06, 05:12, 05:18')).toBe(!isAndroid);
  await phone.tap('back');
  expect(phone.has('ring-again')).toBe(!isAndroid);
  if (!isAndroid) await phone.tap('ring-again');
  expect([phone.pending('sehri').length, phone.pending('repeat')]).toEqual([7, []]);
});

test.each([
  ['Stop', (phone) => phone.tapNotice(FIRST, 'stop')],
  ['a tap', (phone) => phone.tapNotice(FIRST)],
  // A closed iPhone app never hears of a swipe, so its repeats go on.
  ...(isAndroid ? [['a swipe', (phone) => (phone.notifee.dismiss(FIRST), phone.wait(0))]] : []),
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
  const phone = await asleepUntil(time, [sehri({ offsetMin: -lead })], { ringsOnce: true });
  await phone.tapNotice(FIRST, 'snooze');
  expect((await repeatsBy(phone))[0]).toBe(at(expected));
});

test('a snooze that is too late says so, and one that never could be is not offered', async () => {
  const phone = await asleepUntil('05:18:50', [
    sehri({ offsetMin: -10 }),
    custom({ offsetMin: -5, sound: 'sehri' }),
  ]);
  await phone.tapNotice(FIRST, 'snooze');
  expect(phone.notifee.displayed.get('no-snooze').body).toContain('Too little time');
  expect(phone.notifee.actionsOf(phone.pending('custom')[0])).toEqual(['stop']);
  expect(await repeatsBy(phone)).toEqual([]);
});

test('inside the app there are Stop and Snooze, and a way to stop between rings', async () => {
  const phone = await asleepUntil('04:55');
  await openScreens(phone);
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

test('“I’m up” after a snooze leaves another alarm of the same minute to ring', async () => {
  const other = custom({ offsetMin: -25, sound: 'sehri' });
  const phone = await asleepUntil('04:54', [sehri(), other]);
  await openScreens(phone);
  await phone.tap('snooze', 'open-alarms');
  expect(phone.text('rings-again')).toContain('04:59');
  await phone.tap('rings-again-action');
  await phone.runUntil(at('04:59:30'));
  expect([phone.rings('custom'), phone.rings('repeat')]).toEqual([[at('04:59')], []]);
});

test('an own alarm snoozed onto sehri’s minute says so, and “I’m up” leaves sehri set', async () => {
  const phone = await asleepUntil('04:49', [sehri(), custom({ offsetMin: -35, sound: 'sehri' })]);
  await openScreens(phone);
  await phone.tap('snooze');
  expect(phone.text('open-alarms')).toContain('Alarm rings again at 04:54');
  await phone.tap('open-alarms');
  expect(phone.text('rings-again')).toContain('04:54 Mine');
  await phone.tap('rings-again-action');
  await phone.runUntil(at('04:55'));
  expect(phone.rings('sehri')).toEqual([at('04:54')]);
});

test('the last repeat has no Snooze, on its notice or in the app', async () => {
  const phone = await asleepUntil('05:18');
  const last = [...phone.notifee.displayed.values()].at(-1);
  await openScreens(phone);
  expect(phone.notifee.actionsOf(last)).toEqual(['stop']);
  expect([phone.has('stop-ringing'), phone.has('snooze')]).toEqual([true, false]);
});

test('Snooze leaves an open sheet at the minute when it could no longer be kept', async () => {
  const phone = await asleepUntil('05:17:50', [sehri({ offsetMin: -10 })]);
  await openScreens(phone);
  expect(phone.has('snooze')).toBe(true);
  await phone.wait(11_000);
  expect([phone.has('stop-ringing'), phone.has('snooze')]).toEqual([true, false]);
});

test('a snooze does not promise a ring while notifications are denied', async () => {
  const phone = await asleepUntil('04:54');
  await phone.tapNotice(FIRST, 'snooze');
  phone.notifee.permission = 'denied';
  await openScreens(phone);
  await phone.tap('open-alarms');
  expect([phone.has('obstacle-denied'), phone.has('rings-again')]).toEqual([true, false]);
});

test('a lead lowered to nothing after the ring brings no repeat into the last five minutes', async () => {
  const phone = await asleepUntil('05:12');
  await phone.tapNotice([...phone.notifee.displayed.keys()].at(-1), 'snooze');
  await phone.comeForward();
  require('../../src/services/storage/records/alarms').changeAlarm(sehri(), { offsetMin: 0 });
  await phone.wait();
  expect((await repeatsBy(phone)).at(-1)).toBe(at('05:19'));
});

test('on a night shorter than its lead, the alarm says first that iftar is still to come', async () => {
  // The sun sets in Reykjavik just after 00:04 on 22 June. The middle of that night is at 01:29.
  const phone = newPhone({
    stored: storedAlarms([sehri({ offsetMin: -100 })], {
      places: [REYKJAVIK],
      settings: { highLatRule: 'middle' },
    }),
    zone: REYKJAVIK.timezone,
    now: Date.parse('2027-06-21T12:00Z'),
  });
  phone.hasScreens = false;
  await phone.open();
  await phone.kill();
  await phone.runUntil(Date.parse('2027-06-22T00:10Z'));
  expect(phone.notifee.delivered.map(({ title }) => title)).toEqual([
    ...Array(3).fill('Iftar is not until 00:05'),
    'Sehri ends at 01:29',
  ]);
  expect(phone.notifee.delivered[0].body).toContain('Sehri ends at 01:29');
});
