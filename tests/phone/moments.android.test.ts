import { instantAt } from '../support/almanac';
import { newPhone } from '../support/phone';
import { LONDON, inLahore } from '../support/places';
import { sehri } from '../support/storedAlarms';
import { marked, storedFasts } from '../support/storedFasts';
import { storedRecords } from '../support/storedRecords';

const TROMSO = { name: 'Tromsø', lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };

async function openAt(time, records) {
  const phone = newPhone({ stored: storedRecords(records), now: inLahore(`2027-${time}`) });
  await phone.open();
  return phone;
}

async function returnAt(phone, time) {
  await phone.setAppState('background');
  jest.setSystemTime(inLahore(`2027-${time}`));
  await phone.setAppState('active');
}

test('a minute after Maghrib it is time for iftar, for half an hour', async () => {
  const phone = await openAt('02-13 17:49');
  expect(phone.text('fast-card')).toContain(
    'Fast 6 · Sat 13 Feb It’s time for iftar Iftar 17:48 Next sehri ends 05:24',
  );
  expect(phone.text('today-dates')).toContain('Night of 7 Ramadan');
  await returnAt(phone, '02-13 18:18');
  expect(phone.text('fast-card')).toContain('Fast 7 · Sun 14 Feb Time left to eat');
});

test('the first fast is chosen by its date, and can be chosen again', async () => {
  const phone = await openAt('02-07 12:00');
  await phone.tap('first-fast-2027-02-09', 'alarm-question-no');
  expect(phone.text('ramadan-card')).toContain('Expected Tuesday 9 February 2027');
  await phone.tap('first-fast-2027-02-06');
  expect(phone.text('fast-card')).toContain('Fast 2 ');
  await phone.tap('first-fast-2027-02-08');
  expect(phone.disk.record('settings')).toMatchObject({
    hijriAdjust: 0,
    announced: [{ year: 1448, month: 9, first: '2027-02-08' }],
  });
});

test('a mistaken Eid is undone on its card, and late in Shawwal', async () => {
  const phone = await openAt('03-08 19:00', {
    alarms: [sehri({ onlyInRamadan: true })],
  });
  await phone.tap('eid-question-action');
  expect(phone.text('eid-card')).toContain('You set Ramadan 1448 to 29 days. Undo');
  await phone.tap('eid-undo');
  expect(phone.text('fast-card')).toContain('Fast 30 ');
  expect(phone.pending('sehri')[0].at).toBeLessThan(inLahore('2027-03-09 06:00'));

  await phone.tap('eid-question-action');
  await returnAt(phone, '04-01 12:00');
  expect(phone.text('today-dates')).toContain('24 Shawwal');
  await phone.tap('eid-undo');
  expect(phone.text('today-dates')).toContain('23 Shawwal');
});

test('a calendar that forecasts 29 days asks too, and can be given a 30th fast', async () => {
  const phone = await openAt('03-08 19:00', { settings: { calendar: 'ummAlQura' } });
  expect(phone.has('eid-card')).toBe(true);
  await phone.tap('eid-question-action');
  expect(phone.text('fast-card')).toContain('Fast 30 ');
  await phone.tap('eid-undo');
  expect([phone.has('eid-card'), phone.has('eid-question')]).toEqual([true, true]);
});

test('on 10 March the 29-day switch stays with this year, and can be undone later', async () => {
  const phone = await openAt('03-10 12:00');
  await phone.tap('open-timetable', 'moon-sighting', 'short-ramadan');
  expect(phone.text('short-ramadan')).toContain('Ramadan 1448 has 29 days Eid is on Tue 9 Mar');
  await phone.tap('sheet-done');
  expect(phone.screen.getByText('Ramadan 1448')).toBeTruthy();
  await phone.tap('back', 'open-timetable', 'moon-sighting', 'short-ramadan');
  expect(phone.text('short-ramadan')).toContain('Ramadan 1448 has 29 days Eid is on Wed 10 Mar');
  expect(phone.disk.record('settings').shortRamadans).toEqual([]);
});

test('a date paged to at night is still shown before dawn, and is not left behind after', async () => {
  const phone = await openAt('02-12 23:00');
  await phone.tap('tab-prayer-times', 'next-day');
  await returnAt(phone, '02-13 04:00');
  expect(phone.text('pager-date')).toContain('Sat 13 Feb');
  await returnAt(phone, '02-14 04:00');
  expect(phone.text('pager-date')).toContain('Sun 14 Feb');
});

test('a link with a date that does not exist opens today', async () => {
  const phone = await openAt('02-12 23:00');
  for (const date of ['2027-02-30', '2027-13-01', '1999-12-31', '9999-01-01', 'soon']) {
    const { openLink } = require('../../src/services/navigation/links');
    await phone.testing.act(async () => openLink(`?page=PrayerTimes&date=${date}`));
    await phone.wait();
    expect(phone.text('pager-date')).toContain('Fri 12 Feb 2027');
  }
});

test('in Tromsø just after midnight, last night’s Isha is next', async () => {
  const phone = newPhone({
    stored: storedRecords({ places: [TROMSO], settings: { method: 'MWL' } }),
    zone: TROMSO.timezone,
    now: instantAt('2027-06-21 00:05', TROMSO),
  });
  await phone.open();
  expect(phone.text('today-isha')).toMatch(/^Isha ≈00:\d\d Next After midnight/);
  await phone.tap('tab-prayer-times');
  expect(phone.text('row-carried')).toMatch(/^Isha · Next ≈00:\d\d For Sun 20 Jun/);
  expect(phone.text('row-isha')).toMatch(/^Isha ≈00:\d\d After midnight/);
  expect(phone.text('row-asr')).not.toContain('midnight');
});

test('before dawn there is one countdown, and the next prayer is marked by a word', async () => {
  const phone = await openAt('02-13 04:00');
  expect([phone.has('fast-countdown'), phone.has('prayer-countdown')]).toEqual([true, false]);
  expect(phone.text('today-fajr')).toBe('Fajr 05:24 Next');
});

test('only the prayer that was tapped shows its stepper', async () => {
  const phone = await openAt('02-13 12:00', { offsets: { asr: 5 } });
  const steppers = () => ['asr', 'isha'].filter((prayer) => phone.has(`offset-${prayer}`));
  await phone.tap('tab-prayer-times');
  expect([steppers(), phone.text('row-asr')]).toEqual([[], expect.stringContaining('+5 min')]);
  await phone.tap('row-asr');
  expect(steppers()).toEqual(['asr']);
  await phone.tap('row-isha');
  expect(steppers()).toEqual(['isha']);
});

test.each([
  ['03-10 21:00', '2027-03-11', false],
  ['06-15 21:00', '2027-06-16', false],
  ['06-15 03:00', '2027-06-15', true],
])('at %s, is the fast of %s named after the day’s occasion: %s', async (time, date, isNamed) => {
  const stored = { ...storedRecords(), ...storedFasts(marked(date, 1, { plan: 'voluntary' })) };
  const phone = newPhone({ stored, now: inLahore(`2027-${time}`) });
  await phone.open();
  expect([phone.has('fast-card'), phone.has('occasion')]).toEqual([true, isNamed]);
});

test.each([
  ['10-31', '13:30', true],
  ['10-31', 20, false],
  ['11-01', '13:30', false],
])('on %s in London, is a Jumu’ah of %s to be checked: %s', async (day, jumuah1, isAsked) => {
  const places = [{ ...LONDON, congregations: { times: { jumuah1 } } }];
  const phone = await openAt(`${day} 15:00`, { places });
  expect(phone.has('check-congregations')).toBe(isAsked);
});
