import { congregationOf } from '../../src/services/core/mosque/roles/roles';
import { follow } from '../support/devotionsOnPhone';
import { TYPED, congregationRows, following } from '../support/mosqueLink';
import { asDays, inLondon, mosqueRows } from '../support/mosqueTable';
import { newPhone } from '../support/phone';
import { LONDON } from '../support/places';
import { custom, sehri } from '../support/storedAlarms';

const STARTS = mosqueRows(8, 30);
const MONTH = congregationRows(8, 30);
const typed = (phone) => phone.disk.record('places')[0].congregations;
const times = (phone, kind) => phone.pending(kind).map(({ at }) => at);

async function open(stored, now = '2027-02-12 12:00') {
  const phone = newPhone({ stored, now: inLondon(now), zone: LONDON.timezone });
  await phone.open();
  await phone.wait();
  return phone;
}

test('someone with none sees nothing of them, and typing some moves no alarm', async () => {
  const phone = await open(following(STARTS, { alarms: [sehri()], bells: { isha: 'azan' } }));
  const before = times(phone);
  await phone.tap('tab-prayer-times');
  expect(phone.text('row-dhuhr')).toContain('Dhuhr');
  expect([phone.has('congregation-isha'), phone.has('open-congregations')]).toEqual([false, false]);

  await follow(phone, '?page=Congregations');
  await phone.type('typed-isha', '5:00');
  await phone.type('typed-jumuah1', '115');
  await phone.type('typed-jumuah2', '2:00');
  await phone.tap('save-congregations');
  expect(phone.text('congregations-refused')).toBe('Correct these times: Isha congregation.');
  expect(typed(phone)).toBeUndefined();
  await phone.type('typed-isha', '8:00');
  await phone.tap('save-congregations');
  expect(phone.text('row-dhuhr')).toMatch(/^Jumu’ah.* Jama’ah 13:15, 14:00/);
  expect([phone.text('congregation-isha'), times(phone)]).toEqual(['Jama’ah 20:00', before]);
});

test('a typed time replaces the table’s only when the user says so, and not in the past', async () => {
  const phone = await open(following(MONTH));
  await follow(phone, '?page=Congregations');
  await phone.type('typed-isha', '9:00');
  await phone.tap('save-congregations', 'use-typed', 'tab-prayer-times');
  expect(phone.text('congregation-isha')).toBe('Jama’ah 21:00');
  expect(phone.disk.record('table:place-0')).toMatchObject(asDays(MONTH.slice(0, 4)));
});

test('a day’s congregation is corrected, and nothing else of the table changes', async () => {
  const phone = await open(following(MONTH));
  await follow(phone, '?page=MosqueDay&placeId=place-0&date=2027-02-13');
  await phone.type('correct-congregation-isha', '4:00');
  await phone.tap('save-day');
  expect(phone.disk.record('table:place-0')).toEqual(asDays(MONTH));
  await phone.type('correct-congregation-isha', '8:10');
  await phone.type('correct-congregation-asr', '');
  await phone.tap('save-day');
  const congregation = { ...MONTH[5].congregation, isha: '20:10', asr: undefined };
  expect(phone.disk.record('table:place-0')).toEqual(
    asDays([...MONTH, { ...MONTH[5], congregation }]),
  );
});

test('Today counts down from the azan to the congregation', async () => {
  const phone = await open(following(STARTS, { place: { congregations: TYPED } }));
  expect(phone.text('today-dhuhr')).toMatch(/Jumu’ah.*13:15/);
  expect(phone.has('congregation-countdown')).toBe(false);
  await phone.runUntil(inLondon('2027-02-12 13:05'));
  await phone.wait();
  expect(phone.text('congregation-countdown')).toBe('0:09:59');
});

test('what is next is the congregation that is awaited, under its own day’s times', async () => {
  const stored = following(MONTH, { place: { congregations: TYPED } });
  const phone = await open(stored, '2027-02-12 12:40');
  expect(phone.text('today-times')).not.toContain('Next');
  await phone.tap('tab-prayer-times');
  expect(phone.text('congregation-dhuhr')).toBe('Jama’ah 13:15, 14:00 · Next');
  expect(phone.text('row-asr')).not.toContain('Next');
  expect(phone.screen.queryByText(/match your mosque/)).toBeNull();

  const { date, isha, fajr } = MONTH[4];
  await phone.runUntil(inLondon(`${date} ${isha}`) + 40 * 60_000);
  await phone.wait();
  expect(phone.text('congregation-isha')).toMatch(/^Jama’ah \S+\nTarawih \S+ · Next$/);
  await phone.tap('tab-today');
  expect(phone.text('today-fajr')).toContain(fajr);
});

test('out of Ramadan, the large card calls Friday’s Dhuhr Jumu’ah too', async () => {
  const phone = await open(following([], { place: { congregations: TYPED } }), '2027-04-09 10:00');
  expect(phone.text('now-card')).toContain('Jumu’ah in');
});

test('a time that the season has overtaken is not shown, and Today asks for the new one', async () => {
  const congregations = { times: { isha: '18:00' } };
  const phone = await open(following(STARTS, { place: { congregations } }));
  expect(phone.text('today-isha')).not.toContain('18:00');
  await phone.tap('stale-congregation-action');
  const isFocused = (id) => phone.screen.getByTestId(id).props.autoFocus;
  expect(['typed-fajr', 'typed-isha'].map(isFocused)).toEqual([false, true]);
  await phone.type('typed-eidAlFitr-eid1', '20');
  expect(phone.screen.getByText(/^20 min after sunrise/)).toBeTruthy();
  await phone.type('typed-isha', '730');
  await phone.tap('save-congregations');
  expect(phone.has('stale-congregation')).toBe(false);
  expect(phone.text('today-isha')).toContain('19:30');
});

test('an own alarm follows the congregation, and passes over a day with none', async () => {
  const rows = [MONTH[4], STARTS[5], MONTH[6]];
  const alarms = [custom({ id: 'walk', anchor: 'isha', offsetMin: -15 })];
  const phone = await open(following(rows, { alarms }));
  await follow(phone, '?page=EditAlarm&alarmId=walk');
  await phone.tap('alarm-at-mosque');
  expect(phone.text('alarm-no-congregation')).toContain('Sat 13 Feb has no such congregation');
  await phone.tap('save-alarm');
  expect(times(phone, 'custom')).toEqual(
    [rows[0], rows[2]].map(
      ({ date, congregation }) => inLondon(`${date} ${congregation.isha}`) - 15 * 60_000,
    ),
  );
  expect(phone.pending('custom')[0].body).toContain('Isha congregation');
});

test.each([
  ['isha', '“Isha congregation” at 18:00 is before its prayer begins on Fri 12 Feb.'],
  ['fajr', undefined],
])('with Isha’s time overtaken, an own alarm for %s says %j', async (prayer, doubt) => {
  const place = { congregations: { times: { fajr: 20, isha: '18:00' } } };
  const alarms = [custom({ anchor: congregationOf(prayer) })];
  const phone = await open(following(STARTS, { place, alarms }));
  await follow(phone, '?page=Alarms');
  expect(phone.text('custom-alarm').match(/“.*/)?.[0]).toBe(doubt);
});

test('damaged congregations cost only themselves', async () => {
  const phone = await open(following([], { place: { congregations: { times: { isha: 181 } } } }));
  expect([phone.has('storage-damaged'), phone.text('today-place')]).toEqual([
    true,
    expect.stringContaining('London'),
  ]);
});
