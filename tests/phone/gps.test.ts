import { newPhone } from '../support/phone';
import { LAHORE, TORONTO } from '../support/places';
import { storedRecords } from '../support/storedRecords';

async function openWithGps(gps, places) {
  const phone = newPhone({ stored: places && storedRecords({ places }) });
  Object.assign(phone.gps, gps);
  await phone.open();
  await phone.wait();
  return phone;
}

test.each(['any', 'high-accuracy'])(
  'a fix of %s kind is saved as its coordinates when no name can be had',
  async (answers) => {
    const phone = await openWithGps({ answers });
    await phone.tap('use-my-location', 'onboarding-done');
    expect(phone.text('today-place')).toContain('Near Lahore');
    expect(phone.disk.record('places')[0].name).toBe('31.5657, 74.3142');
    expect(phone.gps.prompts).toBe(1);
  },
);

test('with location denied, onboarding falls back to search', async () => {
  const phone = await openWithGps({ promptAnswer: 'denied' });
  await phone.tap('use-my-location');
  expect(phone.text('gps-problem')).toContain('Location permission is off');
  expect(phone.has('place-search')).toBe(true);
});

test('a GPS that never answers is given up on, with a message', async () => {
  const phone = await openWithGps({ answers: 'never' });
  await phone.tap('choose-city', 'use-gps');
  expect(phone.text('use-gps')).toContain('Finding your position');
  await phone.wait(25_000);
  expect(phone.text('gps-problem')).toContain('took too long');
});

// A degree of latitude is 111 km.
test.each([
  ['stays at 4 km', 'gps', { permission: 'granted' }, 0.036, false],
  ['moves at 6 km', 'gps', { permission: 'granted' }, 0.054, true],
  ['never prompts to follow', 'gps', { permission: 'unasked' }, 1, false],
  ['never moves if it was picked by hand', 'search', { permission: 'granted' }, 1, false],
])('the place %s', async (_case, source, gps, north, moves) => {
  const point = { lat: LAHORE.lat + north, lon: LAHORE.lon };
  const phone = await openWithGps({ ...gps, point }, [{ ...LAHORE, source }]);
  expect(phone.disk.record('places')[0].lat).toBe(moves ? point.lat : LAHORE.lat);
  expect(phone.gps.prompts).toBe(0);
});

test.each([
  ['across town', { lat: 31.4, lon: 74.2 }, 'Asia/Dubai'],
  ['abroad', TORONTO, 'America/Toronto'],
])('a zone that the user chose, after a move %s', async (_case, point, timezone) => {
  const chosen = { ...LAHORE, source: 'gps', timezone: 'Asia/Dubai', zoneChosen: true };
  const phone = await openWithGps({ permission: 'granted', point }, [chosen]);
  expect(phone.disk.record('places')).toMatchObject([
    { lat: point.lat, timezone },
    { timezone: 'Asia/Dubai' },
  ]);
});

test('a slow answer to the prompt, and a fix of ten minutes ago, still give a place', async () => {
  const phone = await openWithGps({ promptTime: 60_000, fixAge: 10 * 60_000 });
  await phone.tap('use-my-location');
  await phone.wait(60_000);
  await phone.wait();
  expect(phone.text('onboarding-place')).toContain('31.5657, 74.3142');
});
