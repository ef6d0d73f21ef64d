// What the app says about alarms must be what the system will do.
import { phoneWith } from '../support/devotionsOnPhone';
import { isAndroid, newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { custom, iftar, manyCustom, sehri } from '../support/storedAlarms';
import { storedAlarms } from '../support/storedRecords';

const IN_RAMADAN = { onlyInRamadan: true };

async function opened(stored, options = {}, prepare = () => {}) {
  const phone = newPhone({ stored, ...options });
  prepare(phone.notifee);
  await phone.open();
  return phone;
}

test('while denied nothing claims to ring, and the test’s refusal goes once it is allowed', async () => {
  const deny = (notifee) => (notifee.permission = 'denied');
  const phone = await opened(storedAlarms([sehri(IN_RAMADAN)]), {}, deny);
  await phone.tap('open-alarms', 'test-alarm', 'open-pending');
  expect(phone.text('upcoming-note')).toBe('Nothing is set');
  await phone.tap('back');
  expect(phone.text('sehri-switch')).toContain('cannot ring');
  expect(phone.has('test-problem')).toBe(true);

  phone.notifee.permission = 'granted';
  await phone.setAppState('active');
  expect(phone.has('test-problem')).toBe(false);
  expect(phone.text('sehri-switch')).toContain('Rings tomorrow 04:54');
});

test('a muted alarm, or one that the system refused, does not claim to ring', async () => {
  const phone = await opened(storedAlarms([sehri(), iftar()]), {}, (notifee) => {
    notifee.channels.get('sehri-v1').blocked = true;
    notifee.soundsAllowed = false;
    notifee.refuses = (id) => id.startsWith('iftar');
  });
  await phone.tap('open-alarms');
  expect(phone.text('sehri-switch')).toContain('muted in system settings');
  expect(phone.text('iftar-switch')).toContain(isAndroid ? 'has not accepted' : 'muted');
});

test('"set until" ends with this Ramadan, and a merged notice lists each alert and its sound', async () => {
  const stored = storedAlarms([sehri(IN_RAMADAN), iftar(IN_RAMADAN)]);
  const phone = await opened(stored, { now: inLahore('2027-03-06 12:00') });
  await phone.tap('open-alarms');
  expect(phone.text('open-pending')).toContain('Set until Wed 10 Mar');

  await phone.tap('back', 'tab-prayer-times', 'bell-maghrib', 'tab-today', 'open-alarms');
  expect(phone.text('open-pending')).toContain('Set until Fri 12 Mar');
  await phone.tap('open-pending');
  const [{ at }] = phone.pending('iftar');
  expect(phone.text(`pending-iftar-${new Date(at).toISOString()}`)).toMatch(
    /18:0\d · Chime Iftar at 18:0\d\nMaghrib at 18:0\d$/,
  );
});

test('"set until" is the last day that has all its alarms', async () => {
  const phone = await opened(storedAlarms([sehri(), iftar()]), {
    now: inLahore('2027-02-08 12:00'),
  });
  await phone.tap('open-alarms');
  expect(phone.pending('iftar').at(-1).id).toBe('iftar-2027-02-14');
  expect(phone.text('open-pending')).toContain('Set until Sun 14 Feb');
});

test('while denied, an alarm’s form warns in place of its next ring', async () => {
  const phone = await opened(storedAlarms([]), {}, (notifee) => (notifee.permission = 'denied'));
  await phone.tap('open-alarms', 'add-alarm', 'starter-cooking');
  expect(phone.text('alarm-next')).toBe('It cannot ring until notifications are allowed.');
});

test('a form that moves a set alarm into the past names the ring that follows', async () => {
  const mine = custom({ anchor: 'clock', clockTime: '04:00', sound: 'sehri' });
  const phone = await opened(storedAlarms([mine]), { now: inLahore('2027-02-13 03:20:30') });
  await phone.tap('open-alarms', 'custom-alarm', ...(isAndroid ? ['alarm-time'] : []));
  const picker = phone.screen.getByTestId('alarm-time-picker');
  await phone.testing.act(async () =>
    picker.props.onValueChange({}, new Date('2000-01-01T03:00Z')),
  );
  expect(phone.text('alarm-next')).toBe('Next ring: today 03:25');
  await phone.tap('save-alarm');
  expect(phone.text('custom-alarm')).toBe('Mine Rings today 03:25');
  expect(phone.pending('custom')[0].at).toBe(inLahore('2027-02-13 03:25'));
});

test('a lock screen never shows a place’s fine coordinates', async () => {
  const places = [{ ...LAHORE, name: 'Home 31.5657, 74.3142' }];
  const phone = await opened(storedAlarms([sehri()], { places }));
  expect(phone.pending('sehri')[0].body).toBe('Home 31.56, 74.31');
});

test('on a phone in Toronto, the alarm for Lahore names the phone’s day', async () => {
  const phone = await opened(storedAlarms([sehri()]), { zone: 'America/Toronto' });
  expect(phone.text('open-alarms')).toContain('tomorrow 04:54 Fri 18:54 on your phone');
});

test('twenty alarms are the most, and each says when it rings', async () => {
  const phone = await opened(storedAlarms(manyCustom(19)));
  await phone.tap('open-alarms', 'add-alarm', 'starter-iftarSoon', 'save-alarm');
  expect([phone.has('add-alarm'), phone.has('alarms-full')]).toEqual([false, true]);
  expect(phone.text('custom-alarm')).toBe('Alarm 1 Rings tomorrow 05:23');
  expect(
    phone.pending('custom').find(({ title }) => title === 'Iftar in 15 minutes'),
  ).toMatchObject({
    at: inLahore('2027-02-13 17:33'),
  });
});

test.each([
  ['madeUp', true],
  ['bare', false],
])('in a %s build, whether the daily hadith is offered is %s', async (build, isOffered) => {
  const phone = phoneWith(build);
  await phone.open();
  await phone.tap('open-alarms');
  expect(phone.has('hadith-switch')).toBe(isOffered);
});
