import { active, add, goTo, openAt } from '../support/journeys';
import { newPhone } from '../support/phone';
import { LAHORE } from '../support/places';

const SINGAPORE = { timezone: 'Asia/Singapore', country: 'SG', method: 'Singapore' };
const MALAYSIA = { timezone: 'Asia/Kuala_Lumpur', country: 'MY', method: 'Malaysia' };
const WOODLANDS = { name: 'Woodlands', lat: 1.436, lon: 103.786, ...SINGAPORE };
const JOHOR = { lat: 1.47, lon: 103.765 };

async function paste(field, text) {
  const phone = await openAt(LAHORE, {}, 'search');
  globalThis.fetch = jest.fn();
  await phone.tap('today-place', 'enter-coordinates');
  await phone.type(field, text);
  await phone.wait();
  return phone;
}

test('a border that is crossed within 5 km changes the country, there and back', async () => {
  const phone = await openAt(WOODLANDS);
  await goTo(phone, { ...JOHOR, timezone: MALAYSIA.timezone });
  expect(active(phone)).toMatchObject(MALAYSIA);
  await goTo(phone, WOODLANDS);
  expect(phone.disk.record('places')).toMatchObject([WOODLANDS]);
});

test('a GPS place that was stored on the wrong side is put right, and Today says so', async () => {
  const punggol = { name: 'Home', lat: 1.4052, lon: 103.9023 };
  const phone = await openAt({ ...punggol, ...MALAYSIA });
  await goTo(phone, { ...punggol, timezone: SINGAPORE.timezone });
  expect(phone.disk.record('places')).toMatchObject([{ ...punggol, ...SINGAPORE }]);
  expect(phone.text('method-changed')).toMatch(/Singapore.*in place of Malaysia/);
});

test.each([
  [
    'manual',
    { lat: 31.634, lon: 74.8723, timezone: 'Asia/Karachi', country: 'PK' },
    'IN',
    { timezone: 'Asia/Kolkata' },
  ],
  ['manual', { lat: 1.4052, lon: 103.9023, ...MALAYSIA }, 'SG', SINGAPORE],
  [
    'search',
    { lat: 40.2972, lon: 71.9803, timezone: 'Asia/Bishkek', country: 'UZ' },
    'UZ',
    { timezone: 'Asia/Tashkent' },
  ],
])(
  'a %s place that was stored on the wrong side is asked about once: %j',
  async (source, stored, side, right) => {
    const phone = await openAt({ name: 'Home', ...stored }, {}, source);
    await phone.wait();
    const answer = phone.screen.getAllByTestId(`side-${side}`).at(-1);
    await phone.testing.act(async () => phone.testing.fireEvent.press(answer));
    await goTo(phone, stored);
    expect([active(phone), phone.has('side-question')]).toMatchObject([
      { name: 'Home', ...right },
      false,
    ]);
  },
);

test('a typed place that was stored on the right side is not asked about', async () => {
  const phone = await openAt(WOODLANDS, {}, 'manual');
  await phone.wait();
  expect([active(phone), phone.has('side-question')]).toMatchObject([
    { isSideChecked: true },
    false,
  ]);
});

test.each([
  ['Asia/Karachi', true],
  ['Asia/Kolkata', false],
])(
  'a fix in Amritsar with the phone on %s names its country and clock: %s',
  async (zone, isNamed) => {
    const phone = await openAt(LAHORE, {}, 'search');
    [phone.zone, phone.gps.point] = [zone, { lat: 31.634, lon: 74.8723 }];
    await phone.tap('today-place', 'use-gps');
    await phone.wait();
    expect(active(phone).timezone).toBe('Asia/Kolkata');
    expect(phone.has('side-news') && /India.*Asia\/Kolkata/.test(phone.text('side-news'))).toBe(
      isNamed,
    );
    if (isNamed)
      await phone.testing.act(async () =>
        phone.testing.fireEvent.press(phone.screen.getByText('OK')),
      );
    await phone.wait();
    expect(phone.has('side-news')).toBe(false);
  },
);

test('a fix that changes the method of a searched town says so', async () => {
  const phone = await openAt(LAHORE, {}, 'search');
  [phone.zone, phone.gps.point] = [SINGAPORE.timezone, WOODLANDS];
  await phone.tap('today-place', 'use-gps');
  expect(phone.text('method-changed')).toMatch(/Singapore.*in place of .*Karachi/);
});

test('a town’s highland suburb has the highland’s iftar, and the town its own again', async () => {
  const indonesia = { timezone: 'Asia/Jakarta', country: 'ID', method: 'Indonesia' };
  const malang = { name: 'Malang', lat: -7.9797, lon: 112.6304, elevation: 452, ...indonesia };
  const batu = { lat: -7.87, lon: 112.5283, timezone: indonesia.timezone };
  const phone = await openAt(malang, {}, 'search');
  phone.gps.point = batu;
  await phone.tap('today-place', 'use-gps');
  expect(active(phone)).toMatchObject({ name: 'Malang', lat: batu.lat, elevation: 881 });
  await goTo(phone, malang);
  expect(active(phone)).toMatchObject(malang);
});

test('a fix in doubt takes the longer fast, asks once, and remembers', async () => {
  const phone = newPhone({ zone: SINGAPORE.timezone });
  phone.gps.point = JOHOR;
  await phone.open();
  await phone.tap('use-my-location', 'onboarding-done');
  expect(active(phone).method).toBe('Singapore');
  await phone.tap('side-MY');
  for (const point of [JOHOR, LAHORE, JOHOR])
    await goTo(phone, { ...point, timezone: SINGAPORE.timezone });
  expect([active(phone), phone.has('side-question')]).toMatchObject([MALAYSIA, false]);
});

test.each([
  ['coordinate-lat', 'coordinate-save'],
  ['place-search', 'position-save'],
])('a position in %s names its country and clock, whatever the phone’s', async (field, save) => {
  const phone = await paste(field, '31.6340, 74.8723');
  expect(phone.text('nearest-town')).toMatch(/India.*Asia\/Kolkata \(UTC\+5:30\).*22:30/);
  await phone.tap('place-search-submit');
  await phone.tap(save);
  expect(active(phone)).toMatchObject({ lat: 31.634, timezone: 'Asia/Kolkata', country: 'IN' });
  expect(fetch).not.toHaveBeenCalled();
});

test('a position on the border is not saved until its side is chosen', async () => {
  const phone = await paste('coordinate-lat', '31.6047, 74.57');
  await phone.tap('coordinate-save');
  expect([active(phone).name, phone.has('side-unanswered')]).toEqual([LAHORE.name, true]);
  await phone.tap('side-IN');
  expect(active(phone)).toMatchObject({ lat: 31.6047, timezone: 'Asia/Kolkata' });
});

test('the town field says what to try, and why a link is of no use', async () => {
  const phone = await paste('place-search', 'zzzzq');
  expect(phone.text('no-town')).toContain('a larger town nearby');
  await phone.type('place-search', 'Here: https://maps.app.goo.gl/abc123');
  expect(phone.screen.getByText(/This link holds no coordinates/)).toBeTruthy();
});

test('built-in towns stay listed while a slow search is awaited', async () => {
  const phone = await paste('place-search', 'Gilgit');
  fetch.mockReturnValue(new Promise(() => {}));
  await phone.tap('place-search-submit');
  expect([fetch.mock.calls.length, phone.text('place-result')]).toEqual([
    1,
    expect.stringContaining('Gilgit'),
  ]);
});

test('Today is headed by the town alone, in the language of the moment', async () => {
  const phone = await openAt(LAHORE, { settings: { locale: 'ar' } }, 'search');
  await add(phone, 'القاهرة');
  expect(phone.text('today-place')).toMatch(/^\P{L}*القاهرة\P{L}*(chevron-down)?$/u);
  await phone.tap('open-settings', 'open-language', 'language-bn');
  await phone.tap('back', 'back');
  expect(phone.text('today-place')).toContain('কায়রো');
});

test.each([
  ['Lahore', false],
  ['Delhi', true],
])(
  'onboarding in %s offers Jafari and the mosque’s sheet; its zone row: %s',
  async (town, hasZone) => {
    const phone = newPhone();
    await phone.open();
    await phone.tap('choose-city');
    await phone.type('place-search', town);
    await phone.tap('place-result');
    expect(['method-Jafari', 'open-mosque', 'place-zone'].map((id) => phone.has(id))).toEqual([
      true,
      true,
      hasZone,
    ]);
    expect(phone.screen.queryAllByText(/most people here follow/)).toHaveLength(hasZone ? 0 : 1);
  },
);
