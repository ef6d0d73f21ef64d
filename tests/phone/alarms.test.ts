import { sehriAlarms } from '../support/expectedSehri';
import { isAndroid, newPhone } from '../support/phone';
import { LAHORE, TORONTO, inLahore } from '../support/places';
import { iftar, sehri } from '../support/storedAlarms';
import { EVERY_ALARM, storedRecords } from '../support/storedRecords';

const SEHRI_ON = { alarms: [sehri()] };
const instants = (notices) => notices.map(({ at }) => at);

async function openWith(records, options = {}) {
  const phone = newPhone({ stored: storedRecords(records), ...options });
  await phone.open();
  return phone;
}

test.each([
  ['is still to come', '2027-02-13 03:00', '2027-02-13'],
  ['has passed', '2027-02-13 09:00', '2027-02-14'],
])('check 4: seven sehri notices when today’s %s', async (_case, time, first) => {
  const phone = newPhone({ stored: storedRecords(), now: inLahore(time) });
  phone.notifee.permission = 'unasked';
  await phone.open();
  await phone.tap('open-alarms');
  expect(phone.notifee.prompts).toBe(0);

  await phone.tap('sehri-switch', 'open-pending');
  const expected = sehriAlarms(LAHORE, first, 7);
  expect(phone.notifee.prompts).toBe(1);
  expect(instants(phone.pending('sehri'))).toEqual(expected);
  expect(expected.every((at) => phone.has(`pending-sehri-${new Date(at).toISOString()}`))).toBe(
    true,
  );
});

test('check 11: a hand-picked place keeps its instants when the phone’s zone changes', async () => {
  const phone = await openWith(SEHRI_ON);
  await phone.setAppState('background');
  phone.zone = 'America/Toronto';
  await phone.setAppState('active');

  expect(phone.text('fast-fajr')).toBe('Sehri ends 05:24 Fri 19:24 on your phone');
  expect(phone.pending('sehri')[0].body).toBe('Lahore, Punjab, Pakistan (Fri 19:24 on your phone)');
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect(phone.rings('sehri')).toEqual([inLahore('2027-02-13 04:54')]);
});

test('check 11: the GPS place, its zone and its alarms follow a traveller', async () => {
  const phone = newPhone({
    stored: storedRecords({ ...SEHRI_ON, places: [{ ...LAHORE, source: 'gps' }] }),
  });
  phone.gps.permission = 'granted';
  await phone.open();
  await phone.kill();

  [phone.zone, phone.gps.point] = ['America/Toronto', TORONTO];
  await phone.open();
  await phone.wait();
  const active = phone.disk.record('places').find(({ isActive }) => isActive);
  expect(active).toMatchObject({ timezone: 'America/Toronto', method: 'ISNA' });
  expect(instants(phone.pending('sehri'))).toEqual(sehriAlarms(TORONTO, '2027-02-13', 7, 15));
});

test('the sehri notice is a wake-up alarm that carries its time', async () => {
  const phone = await openWith(SEHRI_ON);
  const looping = {
    channelId: 'sehri-v1',
    category: 'alarm',
    loopSound: true,
    timeoutAfter: 300_000,
    autoCancel: true,
    actions: [{ title: 'Stop' }, { title: 'Snooze' }],
  };
  expect(phone.pending('sehri')[0]).toMatchObject({
    title: 'Sehri ends at 05:24',
    ...(isAndroid
      ? { android: looping }
      : { ios: { sound: 'sehri.wav', interruptionLevel: 'timeSensitive' } }),
  });
  expect(phone.text('open-alarms')).toContain('Sehri alarm tomorrow 04:54');
  await phone.tap('open-alarms');
  expect(phone.text('sehri-switch')).toContain('Rings tomorrow 04:54 · sehri ends 05:24');
  expect(phone.text('open-pending')).toContain('Set until Fri 19 Feb');
  expect(phone.text('system-note')).toContain(
    isAndroid ? 'alarm volume' : 'A muted iPhone does not ring',
  );
});

test('iftar and the Maghrib azan are one notice, and a silent bell has no sound', async () => {
  const phone = await openWith({
    alarms: [iftar()],
    bells: { maghrib: 'azan', asr: 'notify' },
  });
  const soundOf = ({ android, ios }) =>
    isAndroid ? phone.notifee.channels.get(android.channelId).sound : ios.sound;
  const [notice] = phone.pending('iftar');
  expect(phone.pending('maghrib')).toEqual([]);
  expect([notice.title, notice.body]).toEqual([
    'Iftar at 17:48',
    'Maghrib at 17:48 · Lahore, Punjab, Pakistan',
  ]);
  expect([soundOf(notice), soundOf(phone.pending('asr')[0])]).toEqual([
    isAndroid ? 'azan_full' : 'azan_short.wav',
    undefined,
  ]);
});

test('a place’s name stays text in a notice', async () => {
  const phone = await openWith({ ...SEHRI_ON, places: [{ ...LAHORE, name: '<b>A & B' }] });
  expect(phone.pending('sehri')[0].body).toBe(isAndroid ? '&#60;b&#62;A &#38; B' : '<b>A & B');
});

test('with notifications denied nothing is scheduled, and a banner opens the settings', async () => {
  const phone = newPhone({ stored: storedRecords() });
  Object.assign(phone.notifee, { permission: 'unasked', promptAnswer: 'denied' });
  await phone.open();
  await phone.tap('open-alarms', 'sehri-switch', 'obstacle-denied-action', 'back');
  expect(phone.pending()).toEqual([]);
  expect(phone.notifee.openedSettings).toEqual([isAndroid ? 'notifications' : 'app']);
  expect(phone.text('open-alarms')).toContain('Alarms will not ring: notifications are off');

  phone.notifee.permission = 'granted';
  await phone.setAppState('active');
  expect(phone.pending('sehri')).toHaveLength(7);
  expect(phone.text('open-alarms')).toContain('Sehri alarm tomorrow 04:54');
});

const OBSTACLES = isAndroid
  ? [
      ['inexact', (notifee) => (notifee.exactAlarms = false), 'exact-alarms', 'allow exact alarms'],
      [
        'battery',
        (notifee) => (notifee.batteryOptimised = true),
        'battery',
        '04:54 Battery saving may stop alarms',
      ],
      [
        'channel',
        (notifee) => (notifee.channels.get('sehri-v1').blocked = true),
        'notifications:sehri-v1',
        'muted',
      ],
      [
        'channel',
        (notifee) => (notifee.channels.get('sehri-v1').importance = 2),
        'notifications:sehri-v1',
        'muted',
      ],
    ]
  : [['soundOff', (notifee) => (notifee.soundsAllowed = false), 'app', 'sounds are off']];

test.each(OBSTACLES)(
  'the obstacle "%s" is named on Today, and its banner opens its setting',
  async (kind, cause, setting, line) => {
    const phone = newPhone({ stored: storedRecords(SEHRI_ON) });
    cause(phone.notifee);
    await phone.open();
    expect(phone.text('open-alarms')).toContain(line);
    await phone.tap('open-alarms', `obstacle-${kind}-action`);
    expect(phone.notifee.openedSettings).toEqual([setting]);
    expect(phone.pending('sehri')).toHaveLength(7);
  },
);

test('one refused notice leaves the others set, is reported, and is mended by the next run', async () => {
  const phone = newPhone({ stored: storedRecords(SEHRI_ON) });
  phone.notifee.refuses = (id) => id === 'sehri-2027-02-14';
  await phone.open();
  expect(phone.pending('sehri')).toHaveLength(6);
  expect(phone.text('open-alarms')).toContain('Some alarms could not be set');

  await phone.tap('open-alarms');
  phone.notifee.refuses = () => false;
  await phone.tap('alarms-failed-action');
  expect([phone.pending('sehri').length, phone.has('alarms-failed')]).toEqual([7, false]);
});

test('the test rings in ten seconds as sehri does, and a sync does not cancel it', async () => {
  const phone = await openWith({});
  await phone.tap('open-alarms');
  const pressedAt = Date.now();
  await phone.tap('test-alarm', 'iftar-switch');
  await phone.runUntil(pressedAt + 20_000);
  const [{ deliveredAt, android, ios }, ...others] = phone.notifee.delivered;
  expect(Math.abs(deliveredAt - pressedAt - 10_000)).toBeLessThan(1000);
  expect([isAndroid ? android.channelId : ios.sound, others]).toEqual([
    isAndroid ? 'sehri-v1' : 'sehri.wav',
    [],
  ]);
});

test('twenty quick steps make one sync, which moves the notices', async () => {
  const phone = await openWith(EVERY_ALARM);
  await phone.tap('tab-prayer-times', 'row-asr');
  const [listings, before] = [phone.notifee.listings, instants(phone.pending('asr'))];
  for (let step = 0; step < 20; step++) {
    phone.testing.fireEvent.press(phone.screen.getByTestId('offset-asr-more'));
    await phone.wait(200);
  }
  await phone.wait();
  // A sync lists the notices before and after its changes.
  expect(phone.notifee.listings - listings).toBe(2);
  expect(instants(phone.pending('asr'))).toEqual(before.map((at) => at + 20 * 60_000));
});

test('a change made just before leaving the app is synced at once', async () => {
  const phone = await openWith(SEHRI_ON);
  await phone.tap('open-alarms');
  phone.testing.fireEvent.press(phone.screen.getByTestId('sehri-lead-more'));
  await phone.setAppState('background');
  expect(phone.pending('sehri')[0].at).toBe(inLahore('2027-02-13 04:49'));
});

test('turning the alarm off, or deleting the place, cancels its notices', async () => {
  const phone = await openWith(EVERY_ALARM);
  await phone.tap('open-alarms', 'sehri-switch', 'back');
  expect([phone.pending('sehri').length, phone.pending('iftar').length]).toEqual([0, 7]);
  await phone.tap('today-place', 'edit-place', 'delete-place', 'confirm');
  expect(phone.pending()).toEqual([]);
});

test('a clock nudged back after the alarm does not ring it again', async () => {
  const phone = await openWith(SEHRI_ON);
  await phone.runUntil(inLahore('2027-02-13 04:54'));
  jest.setSystemTime(inLahore('2027-02-13 04:52'));
  await phone.setAppState('active');
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect(phone.rings('sehri')).toHaveLength(1);
});

test('after a trial with the clock set forward, the real alarm is set again', async () => {
  const phone = await openWith(SEHRI_ON);
  await phone.runUntil(inLahore('2027-02-13 04:54'));
  jest.setSystemTime(inLahore('2027-02-12 22:05'));
  await phone.setAppState('active');
  expect(instants(phone.pending('sehri'))).toEqual(sehriAlarms(LAHORE, '2027-02-13', 7));
});

test('an alarm can be turned off while the damage notice still shows', async () => {
  const phone = newPhone({ stored: { ...storedRecords(SEHRI_ON), offsets: '' } });
  await phone.open();
  await phone.tap('open-alarms', 'sehri-switch');
  expect(phone.pending()).toEqual([]);
});
