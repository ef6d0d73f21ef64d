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
