import { sehriAlarms } from '../support/expectedSehri';
import { newPhone } from '../support/phone';
import { ALARM_CLOCK } from '../support/phone/FakeNotifee';
import { LAHORE, TORONTO, inLahore } from '../support/places';
import { sehri } from '../support/storedAlarms';
import { EVERY_ALARM, fivePrayers, storedRecords } from '../support/storedRecords';

const SEHRI_ON = { alarms: [sehri()] };

const thatMorning = (time) => inLahore(`2027-02-13 ${time}`);

async function openedOnce(records, time, prepare = () => {}) {
  const phone = newPhone({ stored: storedRecords(records), now: inLahore(time) });
  phone.hasScreens = false;
  prepare(phone.notifee);
  await phone.open();
  await phone.kill();
  return phone;
}

test.each([LAHORE, TORONTO])(
  'in $name every sehri of Ramadan rings once, on its minute, with the app never opened',
  async (place) => {
    const alarms = EVERY_ALARM.alarms.map((alarm) => ({ ...alarm, onlyInRamadan: true }));
    const phone = await openedOnce({ ...EVERY_ALARM, alarms, places: [place] }, '2027-01-28 12:00');

    await phone.runUntil(inLahore('2027-02-14 20:00'));
    await phone.switchOffUntil(inLahore('2027-02-14 23:00'));

    await phone.runUntil(inLahore('2027-02-20 20:00'));
    await phone.kill();
    phone.zone = 'Europe/London';

    await phone.runUntil(inLahore('2027-02-26 20:00'));
    await phone.kill();
    jest.setSystemTime(inLahore('2027-02-26 19:00'));
    await phone.runUntil(inLahore('2027-03-20 00:00'));

    // The last is for the forecast Eid, as neither end of the month was answered.
    expect(phone.rings('sehri')).toEqual(sehriAlarms(place, '2027-02-08', 31));
    expect(phone.rings('reminder')).toEqual([]);
  },
);

test('azans missed while the phone was off are withdrawn, not played through', async () => {
  const phone = await openedOnce({ bells: fivePrayers('azan') }, '2027-02-13 07:30');
  await phone.switchOffUntil(inLahore('2027-02-13 16:10'));
  expect(phone.notifee.delivered.map(({ data }) => data.kind).sort()).toEqual(['asr', 'dhuhr']);
  expect([...phone.notifee.displayed.keys()]).toEqual([]);
  expect(phone.pending('asr')).toHaveLength(7);
});

test.each([
  ['2027-02-13 05:10', ['sehri-2027-02-13']],
  ['2027-02-13 05:30', []],
])('a sehri alarm missed until %s rings only while there is time to eat', async (time, ringing) => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  await phone.switchOffUntil(inLahore(time));
  expect([...phone.notifee.displayed.keys()]).toEqual(ringing);
});

test('opening the app neither cancels a late alarm nor silences a ringing one', async () => {
  const phone = await openedOnce(
    { alarms: [sehri({ offsetMin: -90 })] },
    '2027-02-12 22:00',
    (notifee) => (notifee.exactAlarms = false),
  );
  await phone.runUntil(inLahore('2027-02-13 04:00'));
  await phone.open();
  await phone.runUntil(inLahore('2027-02-13 04:35'));
  await phone.setAppState('active');
  expect([...phone.notifee.displayed.keys()]).toEqual(['sehri-2027-02-13']);
});

test('after a force stop, opening arms again what is still listed', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  phone.notifee.disarm();
  await phone.open();
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect(phone.rings('sehri')).toHaveLength(1);
});

test.each([
  ['cannot be read', (disk) => (disk.isUnreadable = true)],
  ['has lost the place', (disk) => (disk.entries.places = '{"format":1,"da')],
])('when storage %s, a background run leaves the alarms alone', async (_case, spoil) => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  spoil(phone.disk);
  const entries = { ...phone.disk.entries, rings: expect.any(String) };
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect(phone.pending('sehri')).toHaveLength(6);
  expect(phone.disk.entries).toEqual(entries);
});

test('a maker’s battery manager is offered', async () => {
  const phone = await openedOnce(
    SEHRI_ON,
    '2027-02-12 22:00',
    (notifee) => (notifee.powerManager = 'AutoStartActivity'),
  );
  phone.hasScreens = true;
  await phone.open();
  await phone.tap('open-alarms', 'power-manager-action');
  expect(phone.notifee.openedSettings).toEqual(['power-manager']);
});

test('without exact alarms, a sehri alarm that comes after sehri is withdrawn, and the late azan stays', async () => {
  const records = { ...SEHRI_ON, bells: { fajr: 'azan' } };
  const phone = await openedOnce(
    records,
    '2027-02-12 22:00',
    (notifee) => (notifee.exactAlarms = false),
  );
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect([...phone.notifee.displayed.keys()]).toEqual(['fajr-2027-02-13']);
});

test('a notice missed and shown while the app starts is withdrawn, though no event tells of it', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  jest.setSystemTime(thatMorning('11:00'));
  phone.notifee.boot();
  phone.events.length = 0;
  expect(phone.notifee.displayed.size).toBe(1);
  await phone.open();
  expect(phone.notifee.displayed.size).toBe(0);
});

test('an alarm that a restart delays stops looping as sehri ends', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  await phone.switchOffUntil(thatMorning('05:22'));
  await phone.runUntil(thatMorning('05:23:59'));
  expect(phone.notifee.displayed.size).toBe(1);
  await phone.runUntil(thatMorning('05:24'));
  expect(phone.notifee.displayed.size).toBe(0);
});

test.each([9, 12, 30])(
  'a phone that was off for %i days reminds, and so mends itself',
  async (days) => {
    const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
    await phone.switchOffUntil(Date.now() + days * 86_400_000);
    await phone.runUntil(Date.now() + (days / 3) * 86_400_000);
    expect([phone.rings('reminder').length, phone.pending('sehri').length]).toEqual([1, 7]);
  },
);

test('when every refill fails, a reminder comes before the last alarm', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  phone.disk.isUnreadable = true;
  await phone.runUntil(inLahore('2027-02-19 09:00'));
  expect(phone.rings('sehri')).toEqual(sehriAlarms(LAHORE, '2027-02-13', 7));
  expect(phone.rings('reminder')).toEqual([inLahore('2027-02-18 12:00')]);
});

test.each(['alarms', 'settings', 'places'])(
  'damage to %s, with the app closed and a bell on, cancels and moves nothing',
  async (key) => {
    const records = { ...SEHRI_ON, bells: { isha: 'azan' }, offsets: { fajr: -8 } };
    const phone = await openedOnce(records, '2027-02-12 18:00');
    const before = phone.pending('sehri');
    phone.disk.entries[key] = '{"format":1,"da';
    await phone.runUntil(inLahore('2027-02-12 22:00'));
    expect(phone.rings('isha')).toHaveLength(1);
    expect(phone.pending('sehri')).toEqual(before);

    await phone.runUntil(thatMorning('04:47'));
    await phone.tapNotice('sehri-2027-02-13', 'snooze');
    await phone.runUntil(thatMorning('04:53'));
    expect(phone.rings('repeat')).toEqual([thatMorning('04:52')]);
  },
);

test('allowing notifications in the system’s settings sets the alarms, unopened', async () => {
  const deny = (notifee) => (notifee.permission = 'denied');
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00', deny);
  expect(phone.pending()).toEqual([]);
  phone.notifee.setPermission('granted');
  await phone.wait();
  expect(phone.pending('sehri')).toHaveLength(7);
});

test('only what must be heard on its minute is an alarm clock', async () => {
  const phone = await openedOnce(
    { ...SEHRI_ON, bells: { asr: 'notify', isha: 'azan' } },
    '2027-02-12 22:00',
  );
  const isAlarmClock = (kind) => phone.pending(kind)[0].trigger.alarmManager.type === ALARM_CLOCK;
  expect(['sehri', 'isha', 'asr', 'reminder'].map(isAlarmClock)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('an alarm that was blocked seconds before notifications are allowed still rings', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  phone.notifee.permission = 'denied';
  await phone.runUntil(thatMorning('04:54:04'));
  phone.notifee.setPermission('granted');
  await phone.wait();
  await phone.runUntil(thatMorning('09:00'));
  expect(phone.rings('sehri')).toEqual([thatMorning('04:54:15')]);
});

test('damage does not bring back the repeats of a sehri end that has since moved earlier', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  await phone.runUntil(thatMorning('04:55'));
  await phone.open();
  require('../../src/services/places/placeMethod').setOffset('fajr', -10);
  await phone.wait();
  await phone.kill();
  phone.disk.entries.bells = '';
  await phone.runUntil(thatMorning('09:00'));
  expect(phone.rings('repeat')).toEqual(['05:00', '05:06', '05:09'].map(thatMorning));
});

test('the sehri channel takes its name from the app’s language, and keeps its sound', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  expect(phone.notifee.channels.get('sehri-v1')).toMatchObject({
    name: 'Sehri alarm',
    soundURI: 'raw/sehri',
  });
});

test.each([
  ['closed', () => {}],
  ['in the background', (phone) => phone.open().then(() => phone.setAppState('background'))],
])('a tap on the system’s “next alarm” tile, with the app %s, is no Stop', async (_case, leave) => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-13 04:45');
  await leave(phone);
  phone.notifee.pressNextAlarm();
  await phone.comeForward();
  await phone.runUntil(thatMorning('05:01'));
  expect(phone.rings('sehri')).toEqual([thatMorning('04:54')]);
  expect(phone.rings('repeat')).toEqual([thatMorning('05:00')]);
});

test('a ring that runs out has rung, though the process died before its trigger was deleted', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  phone.notifee.deletesLate = true;
  phone.life.dieAfter(0);
  await phone.runUntil(thatMorning('04:54'));
  phone.life.dieAfter(Infinity);
  await phone.runUntil(thatMorning('09:00'));
  expect(phone.rings('sehri')).toEqual([thatMorning('04:54')]);
});

test('after a force stop, opening seconds before the alarm still arms it', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  phone.notifee.disarm();
  await phone.runUntil(thatMorning('04:53:57'));
  await phone.open();
  await phone.runUntil(thatMorning('09:00'));
  expect(phone.rings('sehri')).toEqual([thatMorning('04:54')]);
});
