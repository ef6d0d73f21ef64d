import { isAndroid, newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { event, hadith, manyCustom, sehri } from '../support/storedAlarms';
import { storedAlarms } from '../support/storedRecords';

// The dates are those of ICU's islamic-civil calendar. A night, and Ramadan, count from the eve.
const DAY_BEFORE = {
  'Isra and Mi’raj': '2027-01-04',
  'Mid-Sha’ban': '2027-01-22',
  'Start of Ramadan': '2027-02-06',
  'Last ten nights of Ramadan': '2027-02-26',
  'Laylat al-Qadr (27th night)': '2027-03-04',
  'Eid al-Fitr': '2027-03-09',
  'Day of Arafah': '2027-05-15',
  'Eid al-Adha': '2027-05-16',
  'Islamic New Year': '2027-06-05',
  Ashura: '2027-06-14',
  Mawlid: '2027-08-14',
};
const EVENTS =
  'newYear ashura mawlid israMiraj midShaban ramadan lastTenNights night27 eidAlFitr arafah eidAlAdha'
    .split(' ')
    .map((id) => event({ id }));

async function openedOnce(stored, time, zone) {
  const phone = newPhone({ stored, now: inLahore(time), zone });
  phone.hasScreens = false;
  await phone.open();
  await phone.kill();
  return phone;
}

test('a year with the app unopened delivers each event’s reminder once', async () => {
  const phone = await openedOnce(storedAlarms(EVENTS), '2026-12-01 12:00');
  await phone.runUntil(inLahore('2027-12-01 12:00'));
  expect(phone.notifee.delivered.map(({ title, deliveredAt }) => [title, deliveredAt])).toEqual(
    Object.entries(DAY_BEFORE).map(([title, date]) => [title, inLahore(`${date} 10:00`)]),
  );
  // Android has set the next year's by itself. An iPhone asks to be opened before the first.
  const next = phone.pending()[0];
  expect([next.data.kind, next.at]).toEqual(
    isAndroid
      ? ['event', inLahore('2027-12-24 10:00')]
      : ['reminder', inLahore('2027-12-22 12:00')],
  );
});

test('the next event is pending, however far off and however full the plan', async () => {
  const list = [sehri(), ...manyCustom(20), event({ id: 'mawlid' })];
  const phone = await openedOnce(storedAlarms(list), '2027-01-05 12:00');
  expect(phone.pending('event').map(({ at }) => at)).toEqual([inLahore('2027-08-14 10:00')]);
});

test('a reminder is switched on Alarms, and follows its days and the adjustment', async () => {
  const phone = newPhone({ stored: storedAlarms([], { settings: { hijriAdjust: -1 } }) });
  await phone.open();
  await phone.tap(
    'open-alarms',
    'open-event-reminders',
    'remind-night27',
    'remind-days-night27-less',
  );
  expect(phone.text('remind-night27')).toContain('Rings Sat 6 Mar 10:00');
  expect(phone.pending('event')).toMatchObject([
    { at: inLahore('2027-03-06 10:00'), body: 'Expected to begin at Maghrib on Sat 6 Mar' },
  ]);
  await phone.tap('remind-night27');
  expect(phone.pending()).toEqual([]);
});

test('switched on after its day, it rings on the next day left, and only on that', async () => {
  const phone = await openedOnce(
    storedAlarms([event({ id: 'eidAlFitr', daysBefore: 3 })]),
    '2027-03-07 12:00',
  );
  await phone.runUntil(inLahore('2027-03-08 12:00'));
  await phone.open();
  await phone.runUntil(inLahore('2027-03-12 12:00'));
  expect(phone.rings('event')).toEqual([inLahore('2027-03-08 10:00')]);
});

test.each([
  ['eidAlFitr', '2027-03-08 12:00', '2027-03-08 12:05'],
  ['eidAlFitr', '2027-03-08 22:30', '2027-03-08 22:35'],
  ['night27', '2027-03-03 15:00', '2027-03-03 15:05'],
])(
  '%s, brought forward at %s to that same day, is still reminded of',
  async (id, time, ringsAt) => {
    const phone = await openedOnce(storedAlarms([event({ id })]), time);
    await phone.open();
    const { settings } = require('../../src/services/storage/records/settings');
    settings.update((chosen) => ({ ...chosen, hijriAdjust: 2 }));
    await phone.wait();
    await phone.runUntil(inLahore('2027-03-12 12:00'));
    expect(phone.rings('event')).toEqual([inLahore(ringsAt)]);
  },
);

test('a phone far west of its place is reminded while awake, before the night begins', async () => {
  const stored = storedAlarms([event({ id: 'night27', daysBefore: 0 })]);
  const phone = await openedOnce(stored, '2027-02-12 22:00', 'America/Toronto');
  expect(phone.pending('event')[0].at).toBe(Date.parse('2027-03-04T10:00-05:00'));
});

test.each([
  [hadith(), 'hadith-2027-02-13', '?page=HadithOfTheDay&date=2027-02-13'],
  [event({ id: 'lastTenNights' }), 'lastTenNights-2027-02-28', '?page=Event&eventId=lastTenNights'],
])('a tap, even a day later, opens its own page', async (alarm, id, link) => {
  const phone = await openedOnce(storedAlarms([alarm]), '2027-02-12 22:00');
  await phone.runUntil(phone.pending(alarm.kind)[0].at + 26 * 3_600_000);
  await phone.kill();
  await phone.tapNotice(id);
  expect(require('../../src/services/navigation/links').requestedLink.getState()).toEqual({ link });
});

test('a tap on a bell’s notice starts the app on Prayer Times', async () => {
  const phone = await openedOnce(
    storedAlarms([], { bells: { fajr: 'notify' } }),
    '2027-02-12 22:00',
  );
  await phone.runUntil(inLahore('2027-02-13 05:30'));
  await phone.kill();
  phone.hasScreens = true;
  await phone.tapNotice('fajr-2027-02-13');
  expect(phone.has('bell-fajr')).toBe(true);
});

test('the system’s picker sets the hadith’s time, and a later time rings again that day', async () => {
  const phone = newPhone({ stored: storedAlarms([hadith()]), now: inLahore('2027-02-13 08:00') });
  await phone.open();
  await phone.runUntil(inLahore('2027-02-13 09:05'));
  await phone.tap('open-alarms', ...(isAndroid ? ['hadith-time'] : []));
  const picker = phone.screen.getByTestId('hadith-time-picker');
  await phone.testing.act(async () =>
    picker.props.onValueChange({}, new Date('2000-01-01T09:20Z')),
  );
  await phone.wait();
  expect(phone.text('hadith-switch')).toContain('Rings today 09:20');
  expect(phone.pending('hadith')[0].at).toBe(inLahore('2027-02-13 09:20'));
});
