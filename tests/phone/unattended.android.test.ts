import { sehriAlarms } from '../support/expectedSehri';
import { newPhone } from '../support/phone';
import { LAHORE, TORONTO, inLahore } from '../support/places';
import { EVERY_ALARM, fivePrayers, storedRecords } from '../support/storedRecords';

const SEHRI_ON = { alarms: { sehriEnabled: true } };

async function openedOnce(records, time, prepare = () => {}) {
  const phone = newPhone({ stored: storedRecords(records), now: inLahore(time) });
  prepare(phone.notifee);
  await phone.open();
  await phone.kill();
  return phone;
}

test.each([LAHORE, TORONTO])(
  'in $name every sehri of Ramadan rings once, on its minute, with the app never opened',
  async (place) => {
    const alarms = { ...EVERY_ALARM.alarms, sehriOnlyInRamadan: true };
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

    const rings = phone.notifee.delivered.filter(({ data }) => data.kind === 'sehri');
    expect(rings.map(({ deliveredAt }) => deliveredAt)).toEqual(
      sehriAlarms(place, '2027-02-08', 30),
    );
  },
);

test('azans missed while the phone was off are withdrawn, not played through', async () => {
  const phone = await openedOnce({ bells: fivePrayers('azan') }, '2027-02-13 07:30');
  await phone.switchOffUntil(inLahore('2027-02-13 16:10'));
  expect(phone.notifee.delivered.map(({ data }) => data.kind).sort()).toEqual(['asr', 'dhuhr']);
  expect([...phone.notifee.displayed.keys()]).toEqual([]);
  expect(phone.pending()).toHaveLength(35);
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
    SEHRI_ON,
    '2027-02-12 22:00',
    (notifee) => (notifee.exactAlarms = false),
  );
  await phone.runUntil(inLahore('2027-02-13 05:00'));
  await phone.open();
  await phone.runUntil(inLahore('2027-02-13 05:35'));
  await phone.setAppState('active');
  expect([...phone.notifee.displayed.keys()]).toEqual(['sehri-2027-02-13']);
});

test('after a force stop, opening arms again what is still listed', async () => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  phone.notifee.disarm();
  await phone.open();
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect(phone.notifee.delivered).toHaveLength(1);
});

test.each([
  ['cannot be read', (disk) => (disk.isUnreadable = true)],
  ['has lost the place', (disk) => (disk.entries.places = '{"format":1,"da')],
])('when storage %s, a background run leaves the alarms alone', async (_case, spoil) => {
  const phone = await openedOnce(SEHRI_ON, '2027-02-12 22:00');
  spoil(phone.disk);
  const entries = { ...phone.disk.entries };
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
  await phone.open();
  await phone.tap('open-alarms', 'power-manager-action');
  expect(phone.notifee.openedSettings).toEqual(['power-manager']);
});

test('without exact alarms, a late sehri alarm does not cancel the azan that is late behind it', async () => {
  const records = { ...SEHRI_ON, bells: { fajr: 'azan' } };
  const phone = await openedOnce(
    records,
    '2027-02-12 22:00',
    (notifee) => (notifee.exactAlarms = false),
  );
  await phone.runUntil(inLahore('2027-02-13 09:00'));
  expect([...phone.notifee.displayed.keys()]).toEqual(['sehri-2027-02-13', 'fajr-2027-02-13']);
});
