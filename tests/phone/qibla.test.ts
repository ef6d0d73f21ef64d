import { TICK } from '../support/felt';
import { newPhone } from '../support/phone';
import { LAHORE, LONDON, MAKKAH, inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

const CAPE_TOWN = { name: 'Cape Town', lat: -33.92, lon: 18.42, timezone: 'Africa/Johannesburg' };
const SEATTLE = { name: 'Seattle', lat: 47.61, lon: -122.33, timezone: 'America/Los_Angeles' };

async function openQibla(place, { prepare, ...options } = {}) {
  const stored = storedRecords({ places: place ? [place] : [] });
  const phone = newPhone({ stored, zone: place?.timezone, ...options });
  await phone.open();
  prepare?.(phone);
  await phone.testing.act(async () =>
    require('../../src/services/navigation/links').openLink('?page=Qibla'),
  );
  await phone.wait(500);
  return phone;
}

const HIDDEN = { includeHiddenElements: true };
const hasNeedle = (phone) => phone.screen.queryByTestId('qibla-needle', HIDDEN) !== null;

/** The angle at which a layer of the dial was last drawn. */
function angleOf(phone, id) {
  const { style } = phone.screen.getByTestId(id, HIDDEN).props;
  return parseFloat(require('react-native').StyleSheet.flatten(style).transform[0].rotate);
}

/** Where the system was last asked to glide the needle. */
const glideTarget = () =>
  require('react-native').NativeModules.NativeAnimatedModule.startAnimatingNode.mock.lastCall[2]
    .toValue;

// Magnetic north lies 27° west in Cape Town, and 15° east in Seattle.
test.each([
  [CAPE_TOWN, '23°', 50, 'Turn 50° right'],
  [SEATTLE, '18°', 3, 'Facing the Qibla'],
])('held to magnetic north in $name, the needle is true', async (place, bearing, angle, advice) => {
  const phone = await openQibla(place);
  expect(hasNeedle(phone)).toBe(false);
  await phone.compass.point(0);
  expect(Math.abs(angleOf(phone, 'qibla-needle') - angle)).toBeLessThan(0.7);
  expect([phone.text('qibla-bearing'), phone.text('qibla-advice')]).toEqual([bearing, advice]);
  expect(phone.text('qibla-place')).toBe(`From ${place.name}`);
});

test('past north the needle glides the short way, and nothing is rendered', async () => {
  const phone = await openQibla(CAPE_TOWN);
  await phone.compass.point(1);
  await phone.wait(1000);
  const start = angleOf(phone, 'qibla-needle');
  const hosts = () =>
    phone.screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').map((n) => n.props);
  const before = hosts();
  await phone.compass.point(359);
  expect(hosts().filter((props, index) => props !== before[index])).toHaveLength(0);
  await phone.wait(20);
  expect(glideTarget() - start).toBeCloseTo(2);
});

test('facing the Qibla ticks once however the hand trembles, and a turn is spoken when it settles', async () => {
  const phone = await openQibla(CAPE_TOWN);
  const { announceForAccessibility } = require('react-native').AccessibilityInfo;
  for (const heading of [10, 30, 48, 54, 46, 51, 60, 70]) await phone.compass.point(heading);
  await phone.wait(1000);
  expect(phone.haptics).toEqual([TICK]);
  expect(announceForAccessibility.mock.calls).toEqual([['Turn 20° left']]);
});

test('the sensor runs only while the page is in view', async () => {
  const phone = await openQibla(LAHORE);
  const running = [];
  for (const step of [
    () => phone.compass.point(100),
    () => phone.setAppState('background'),
    () => phone.setAppState('active'),
    () => phone.tap('qibla-change-place'),
    () => phone.tap('back'),
  ]) {
    await step();
    running.push(phone.compass.isRunning);
  }
  expect(running).toEqual([true, false, true, false, true]);

  // The old heading is not shown again, and a phone that has lain still is heard.
  expect(hasNeedle(phone)).toBe(false);
  await phone.compass.point(100);
  expect(hasNeedle(phone)).toBe(true);
  await phone.tap('back');
  expect(phone.compass.isRunning).toBe(false);
});

test('iOS warns beyond 15°, and Android, which cannot tell, always gives the hint', async () => {
  const phone = await openQibla(LAHORE);
  const seen = [];
  for (const accuracy of [15, 16, -1]) {
    await phone.compass.point(100 + accuracy, accuracy);
    const notes = ['compass-hint', 'compass-rough', 'no-compass'].filter((id) => phone.has(id));
    seen.push([hasNeedle(phone), ...notes]);
  }
  expect(seen).toEqual(
    phone.isAndroid
      ? Array(3).fill([true, 'compass-hint'])
      : [[true], [true, 'compass-rough'], [false, 'no-compass']],
  );
});

test('with no sensor, north is up, and the sun shows the way', async () => {
  const phone = await openQibla(LAHORE, {
    now: inLahore('2027-02-13 12:17'),
    prepare: ({ compass }) => (compass.isPresent = false),
  });
  await phone.wait(3000);
  expect(phone.text('no-compass')).toContain('the dial does not turn');
  expect([hasNeedle(phone), phone.text('qibla-advice')]).toEqual([false, 'North is at the top']);
  expect(angleOf(phone, 'qibla-rose')).toBeCloseTo(0);
  // At noon the sun is due south, and the Qibla is at 260°.
  expect(phone.text('qibla-sun')).toContain('Face the sun, then turn 80° right');
});

test('by night it says when the sun can be faced', async () => {
  const phone = await openQibla(LAHORE);
  expect(phone.text('qibla-sun')).toMatch(
    /At 06:5\d tomorrow, face the sun, then turn 15\d° right/,
  );
});

test('a phone on another clock is warned, with no prompt for its position', async () => {
  const phone = await openQibla(LONDON, { zone: 'Asia/Karachi' });
  expect(phone.text('qibla-elsewhere')).toContain('from London, but your phone is on another time');
  expect(phone.gps.prompts).toBe(0);
});

test('a position that is already allowed outranks the clock', async () => {
  const prepare = ({ gps }) => (gps.permission = 'granted');
  const phone = await openQibla(LAHORE, { zone: 'Europe/London', prepare });
  expect(phone.has('qibla-elsewhere')).toBe(false);

  await phone.tap('back');
  phone.gps.point = { lat: 24.86, lon: 67.01 };
  await phone.testing.act(async () =>
    require('../../src/services/navigation/links').openLink('?page=Qibla'),
  );
  await phone.wait(500);
  expect(phone.text('qibla-elsewhere')).toMatch(/your phone is 1,03\d km from there/);
});

test('beside the Kaaba there is no direction to give', async () => {
  const phone = await openQibla(MAKKAH);
  expect(phone.text('at-kaaba')).toBe('You are near the Kaaba');
  expect([phone.has('qibla-bearing'), phone.compass.isRunning]).toEqual([false, false]);
});

test('with no place it asks for a city', async () => {
  const phone = await openQibla(undefined);
  await phone.tap('message-action');
  expect(phone.has('place-search')).toBe(true);
});
