import { isAndroid, newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { custom, iftar, sehri } from '../support/storedAlarms';
import { fivePrayers, storedAlarms } from '../support/storedRecords';

const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
const at = (time) => inLahore(`2027-02-${time}`);
const kindsRung = (phone) => phone.notifee.delivered.map(({ data }) => data.kind);

async function opened(list, bells, time = '13 12:00') {
  const phone = newPhone({ stored: storedAlarms(list, { bells }), now: at(time) });
  await phone.open();
  return phone;
}

function soundOf(phone, kind) {
  const [{ android, ios }] = phone.pending(kind);
  return isAndroid ? phone.notifee.channels.get(android.channelId).sound : ios.sound;
}

test('one tap turns on all five azans, and Fajr gets its own where a whole one can play', async () => {
  const phone = await opened([]);
  phone.notifee.permission = 'unasked';
  await phone.tap('open-alarms');
  expect(phone.has('open-quiet')).toBe(false);
  await phone.tap('azan-switch');
  expect(PRAYERS.map((prayer) => soundOf(phone, prayer))).toEqual(
    isAndroid ? ['azan_fajr', ...Array(4).fill('azan_full')] : Array(5).fill('azan_short.wav'),
  );
  await phone.tap('azan-switch');
  expect(phone.pending()).toEqual([]);
});

test('the azan switch, turned on and off again, leaves the bells as they were chosen', async () => {
  const phone = await opened([], { fajr: 'azan', asr: 'vibrate' });
  const chosen = phone.pending().map(({ id }) => id);
  await phone.tap('open-alarms', 'azan-switch', 'azan-switch');
  expect(phone.pending().map(({ id }) => id)).toEqual(chosen);
  expect(phone.disk.record('bells')).toMatchObject({ fajr: 'azan', dhuhr: 'off', asr: 'vibrate' });
});

test.each([
  ['an own alarm alone', [custom({ anchor: 'clock', clockTime: '04:00', sound: 'sehri' })], true],
  ['the sehri alarm too', [sehri(), custom({ offsetMin: -75, sound: 'sehri' })], false],
  ['nothing', [custom({ anchor: 'asr' })], false],
])('a pause warns of a lost wake-up, or not, for one who wakes by %s', async (_, list, warns) => {
  const phone = await opened(list);
  await phone.tap('open-alarms', 'open-quiet');
  expect(phone.has('quiet-no-wake-up')).toBe(warns);
});

test('a pause ends an own alarm’s snooze, and leaves that morning’s sehri', async () => {
  const phone = await opened([sehri(), custom({ offsetMin: -75, sound: 'sehri' })], {}, '13 04:00');
  await phone.runUntil(at('13 04:10'));
  await phone.wait();
  await phone.tap('snooze', 'open-alarms', 'open-quiet', 'quiet-hours-1');
  expect(phone.has('rings-again')).toBe(false);
  await phone.runUntil(at('13 04:55'));
  expect(kindsRung(phone)).toEqual(['custom', 'sehri']);
});

test('Fajr follows a choice of the short azan, and its own is previewed only where it plays', async () => {
  const phone = await opened([], { fajr: 'azan' });
  await phone.tap('open-settings');
  expect(phone.has('preview-fajr')).toBe(isAndroid);
  await phone.tap('sound-short');
  expect([soundOf(phone, 'fajr'), phone.has('preview-fajr')]).toEqual([
    isAndroid ? 'azan_short' : 'azan_short.wav',
    false,
  ]);
});

test('a bell can be vibration only, which raises no warning of silence', async () => {
  const phone = await opened([], { asr: 'azan' });
  await phone.tap('tab-prayer-times', 'row-asr', 'vibrate-asr');
  expect(phone.text('bell-asr')).toContain('Vibrate');
  expect(soundOf(phone, 'asr')).toBe(isAndroid ? undefined : 'silence.wav');
  if (isAndroid) expect(phone.notifee.channels.get('vibrate-v1').vibration).toBe(true);
  expect(phone.has(/^obstacle-/)).toBe(false);
  await phone.tap('vibrate-asr');
  expect(phone.text('bell-asr')).toContain('Azan');
});

test('a pause of some hours ends by itself, with the app closed', async () => {
  const mine = custom({ anchor: 'clock', clockTime: '14:00' });
  const phone = await opened([mine], fivePrayers('azan'));
  await phone.tap('open-alarms', 'open-quiet', 'quiet-hours-3');
  expect(phone.text('custom-alarm')).toBe('Mine Rings tomorrow 14:00');
  await phone.tap('back');
  expect(phone.text('quiet-until')).toContain('Quiet until today 15:00');
  await phone.tap('tab-prayer-times');
  expect(phone.text('quiet-until')).toContain('Quiet until today 15:00');
  await phone.kill();
  await phone.runUntil(at('13 23:00'));
  expect(kindsRung(phone)).toEqual(['asr', 'maghrib', 'isha']);
  await phone.kill();
  await phone.open();
  expect(phone.has('quiet-until')).toBe(false);
});

test('a pause until a date leaves sehri and iftar alone', async () => {
  const phone = await opened([sehri({ offsetMin: 0 }), iftar(), custom()], fivePrayers('azan'));
  await phone.tap('open-alarms', 'open-quiet', 'quiet-days-more', 'quiet-date');
  expect(phone.text('quiet-until')).toContain('Quiet until Mon 15 Feb Bells');
  await phone.kill();
  phone.hasScreens = false;
  await phone.runUntil(at('15 13:00'));
  expect(kindsRung(phone)).toEqual(['iftar', 'sehri', 'iftar', 'sehri', 'dhuhr']);
  expect(phone.notifee.delivered[0].body).not.toContain('Maghrib');
});

test('Resume on Today brings back what is ahead, and nothing that was passed over', async () => {
  const phone = await opened([], fivePrayers('azan'));
  const [dhuhr] = phone.pending('dhuhr');
  await phone.tap('open-alarms', 'open-quiet', 'quiet-hours-8', 'back');
  await phone.runUntil(dhuhr.at + 90_000);
  await phone.wait();
  await phone.tap('quiet-resume');
  expect(phone.has('quiet-until')).toBe(false);
  await phone.runUntil(at('13 16:30'));
  expect(kindsRung(phone)).toEqual(['asr']);
});
