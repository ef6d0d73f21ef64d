import { newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

async function openAsUser(options = {}) {
  const phone = newPhone({ stored: storedRecords(), ...options });
  await phone.open();
  return phone;
}

test('a new user with no network types coordinates and reaches their times', async () => {
  const phone = newPhone();
  phone.clock24 = false;
  await phone.open();
  await phone.tap('choose-city');
  await phone.type('place-search', 'Lahore');
  await phone.tap('place-search-submit');
  expect(phone.text('search-problem')).toContain(
    'Search needs a connection — enter coordinates manually',
  );

  await phone.type('coordinate-lat', '31,5657');
  await phone.type('coordinate-lon', '74.3142 E');
  await phone.tap('coordinate-save', 'onboarding-done');
  expect(phone.text('fast-card')).toMatch(/Fast 6 .* 5:24\sAM .* 5:48\sPM/);
  expect(phone.disk.record('settings')).toMatchObject({
    method: 'Karachi',
    clock24: false,
    onboarded: true,
  });
});

test('Prayer Times pages through the days and back', async () => {
  const phone = await openAsUser();
  await phone.tap('tab-prayer-times', 'next-day');
  expect([phone.text('time-fajr'), phone.text('time-maghrib')]).toEqual(['05:24', '17:48']);
  await phone.tap('back-to-today');
  expect(phone.text('pager-date')).toBe('Fri 12 Feb 2027 5 Ramadan 1448');
});

test('the timetable reads today’s row as a sentence, and shares as text', async () => {
  const phone = await openAsUser({
    now: inLahore('2027-02-13 12:00'),
    stored: storedRecords({ offsets: { fajr: -2 } }),
  });
  await phone.tap('open-timetable', 'share-timetable');
  expect(
    phone.screen.getByLabelText('Fast 6, Today, Sat 13 Feb. Sehri ends 05:22. Iftar 17:48.').props
      .testID,
  ).toBe('timetable-today');

  const [{ message, failOnCancel }] = phone.shared;
  expect(failOnCancel).toBe(false);
  expect(message.split('\n').slice(0, 6)).toEqual([
    'Ramadan 1448 · Lahore, Punjab, Pakistan',
    'Time zone: Asia/Karachi',
    'Method: Karachi',
    'Offsets: Fajr and sehri −2 min',
    '',
    'Sehri ends – Iftar',
  ]);
  expect(message).toContain('\n6. Sat 13 Feb: 05:22 – 17:48\n');
  expect(message.match(/^\d+\. /gm)).toHaveLength(30);
});

test('a place can be renamed and given another zone', async () => {
  const phone = await openAsUser();
  await phone.tap('today-place', 'edit-place');
  await phone.type('place-name', ' Home ');
  await phone.tap('place-zone');
  await phone.type('zone-search', 'kolkata');
  await phone.tap('zone-Asia/Kolkata', 'back', 'back');
  expect(phone.disk.record('places')).toMatchObject([{ name: 'Home', timezone: 'Asia/Kolkata' }]);
  expect(phone.text('fast-fajr')).toContain('05:54');
});

test('one sound plays at a time, and leaving Settings stops it', async () => {
  const phone = await openAsUser();
  const playing = () =>
    phone.players.filter(({ isPlaying }) => isPlaying).map(({ source }) => source);
  await phone.tap('open-settings', 'preview-full');
  expect(playing()).toEqual(['azan_full']);
  await phone.tap('preview-short');
  expect(playing()).toEqual(['azan_short']);
  await phone.tap('back');
  expect(playing()).toEqual([]);
});

test('a build without the recording says so, and rings the chime', async () => {
  const phone = newPhone({ stored: storedRecords({ bells: { isha: 'azan' } }) });
  phone.hasRecording = false;
  await phone.open();
  await phone.tap('open-settings');
  expect([phone.has('no-recording'), phone.has('sound-full'), phone.has('sound-chime')]).toEqual([
    true,
    false,
    true,
  ]);
  const [{ android, ios }] = phone.pending('isha');
  expect(android?.sound ?? ios.sound).toMatch(/^chime/);
});

test('an error while rendering offers a way back', async () => {
  const phone = await openAsUser();
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { updatePlace } = require('../../src/services/places/savedPlaces');
  const setZone = (timezone) => phone.testing.act(async () => updatePlace('place-0', { timezone }));
  await setZone('Mars/Olympus');
  expect(phone.screen.queryByText('Something went wrong')).not.toBeNull();

  await setZone(LAHORE.timezone);
  await phone.tap('message-action');
  expect(phone.has('fast-card')).toBe(true);
  silenced.mockRestore();
});
