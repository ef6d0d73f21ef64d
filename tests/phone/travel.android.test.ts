import FORMAT_1 from '../fixtures/stored-format-1.json';
import { active, add, goTo, north, openAt } from '../support/journeys';
import { newPhone } from '../support/phone';
import { DUBAI, JAKARTA, LAHORE, LONDON, TORONTO, inLahore } from '../support/places';
import { sehri } from '../support/storedAlarms';
import { storedText } from '../support/storedRecords';

test('abroad the local timetable applies, and the undo outlasts further moves', async () => {
  const phone = await openAt(TORONTO, { settings: { method: 'ISNA' } });
  await goTo(phone, DUBAI);
  await goTo(phone, north(DUBAI, -8));
  expect(active(phone).method).toBe('UAE');
  expect(phone.text('method-changed')).toMatch(/United Arab Emirates, in place of ISNA/);

  await phone.tap('method-changed-action');
  await goTo(phone, DUBAI);
  expect([active(phone).method, phone.has('method-changed')]).toEqual(['ISNA', false]);
});

test('Home gets its name, offsets and method back, and the places between are not kept', async () => {
  const home = { ...LAHORE, name: 'Home' };
  const phone = await openAt(home, { settings: { method: 'MWL' }, offsets: { maghrib: 3 } });
  await goTo(phone, north(LAHORE, 7));
  expect(active(phone)).toMatchObject({
    name: expect.stringMatching(/^31\.6/),
    method: 'MWL',
    offsets: { maghrib: 3 },
  });
  await goTo(phone, DUBAI);
  expect(active(phone).offsets.maghrib).toBe(0);
  await goTo(phone, north(LAHORE, 1));
  expect(phone.disk.record('places')).toMatchObject([
    { name: 'Home', source: 'gps', isActive: true, method: 'MWL', offsets: { maghrib: 3 } },
  ]);
  expect(phone.has('method-changed')).toBe(false);
});

test('Today says since when the position could not be checked, until it can', async () => {
  const phone = await openAt(LAHORE);
  await phone.wait();
  expect(phone.has('position-unchecked')).toBe(false);
  await phone.kill();
  jest.setSystemTime(inLahore('2027-02-14 12:00'));
  phone.gps.permission = 'denied';
  await phone.open();
  await phone.wait();
  expect(phone.text('position-unchecked')).toContain('since Fri 12 Feb, 22:00');

  phone.gps.permission = 'granted';
  await phone.tap('position-unchecked-action');
  expect(phone.has('position-unchecked')).toBe(false);
});

test('a change of the phone’s zone brings one offer to leave a searched city', async () => {
  const phone = await openAt(LAHORE, {}, 'search');
  await goTo(phone, TORONTO);
  await phone.tap('zone-offer-dismiss');
  await phone.kill();
  await phone.open();
  await phone.wait();
  expect([phone.has('zone-offer'), active(phone).name]).toEqual([false, LAHORE.name]);

  await goTo(phone, DUBAI);
  await phone.tap('zone-offer-action');
  expect(active(phone)).toMatchObject({ source: 'gps', timezone: 'Asia/Dubai' });
});

test('a new place takes its country’s timetable, or the method already in use there', async () => {
  const phone = await openAt(LONDON, { settings: { method: 'ISNA' } }, 'search');
  const methods = [];
  for (const town of ['Tehran', 'Istanbul', 'Leeds']) {
    await add(phone, town);
    methods.push(active(phone).method);
  }
  expect(methods).toEqual(['Tehran', 'Turkey', 'ISNA']);
  expect(phone.disk.record('settings').asrSchool).toBe('standard');
  await phone.tap('method-carried-action');
  expect([active(phone).method, phone.has('method-carried')]).toEqual(['MWL', false]);
});

test('someone on Jafari keeps it everywhere', async () => {
  const phone = await openAt(LONDON);
  await phone.tap('open-settings', 'open-method', 'method-Jafari', 'back', 'back');
  await goTo(phone, DUBAI);
  expect([active(phone).method, phone.has('method-changed')]).toEqual(['Jafari', false]);
  expect(phone.text('method-carried')).toMatch(/elsewhere, Jafari.*here is United Arab Emirates/);
  await phone.tap('method-carried-dismiss');
  await goTo(phone, north(DUBAI, -8));
  expect([active(phone).method, phone.has('method-carried')]).toEqual(['Jafari', false]);
});

test.each([
  ['action', 'Indonesia', 0],
  ['dismiss', 'MWL', 2],
])(
  'a user of 0.1 in Bandung is offered its timetable once: %s',
  async (answer, method, maghrib) => {
    const [saved] = JSON.parse(FORMAT_1.places).data;
    const bandung = { ...saved, lat: -6.9175, lon: 107.6191, timezone: JAKARTA.timezone };
    const stored = {
      places: storedText([bandung]),
      settings: storedText({ method: 'MWL', methodChosen: true, clock24: true, onboarded: true }),
      offsets: storedText({ maghrib: 2 }),
    };
    const phone = newPhone({ stored, zone: JAKARTA.timezone });
    await phone.open();
    await phone.wait();
    expect(phone.text('timetable-offer')).toMatch(
      /Kemenag\): sehri ends \d\d:\d\d.*\nMuslim World League: sehri ends/,
    );
    await phone.tap(`timetable-offer-${answer}`);
    await phone.kill();
    await phone.open();
    expect(phone.has('timetable-offer')).toBe(false);
    expect(active(phone)).toMatchObject({ method, offsets: { maghrib }, elevation: 714 });
  },
);

test.each([
  ['action', 'Uzbekistan'],
  ['dismiss', 'ISNA'],
])(
  'someone who was in Tashkent before its timetable is offered it once: %s',
  async (answer, method) => {
    const tashkent = {
      name: 'Tashkent',
      lat: 41.3,
      lon: 69.24,
      timezone: 'Asia/Tashkent',
      country: 'UZ',
    };
    const phone = await openAt({ ...tashkent, method: 'ISNA', hasOffer: false });
    await goTo(phone, north(tashkent, -30));
    expect(phone.text('timetable-offer')).toMatch(/Uzbekistan: sehri ends.*Hanafi Asr/s);
    await phone.tap(`timetable-offer-${answer}`);
    await goTo(phone, tashkent);
    expect([active(phone).method, phone.has('timetable-offer')]).toEqual([method, false]);
  },
);

test('imsak moves the countdown and the sehri alarm, and not the Fajr azan', async () => {
  const records = { alarms: [sehri()], bells: { fajr: 'azan' } };
  const phone = await openAt(LAHORE, records, 'search');
  await phone.tap('open-settings', 'open-method', 'imsak-more', 'imsak-more', 'back', 'back');
  expect(phone.text('fast-fajr')).toBe('Sehri ends 05:22 Imsak · Fajr is at 05:24');
  expect([phone.pending('sehri')[0].at, phone.pending('fajr')[0].at]).toEqual([
    inLahore('2027-02-13 04:52'),
    inLahore('2027-02-13 05:24'),
  ]);
});
