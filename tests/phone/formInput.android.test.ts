import { follow } from '../support/devotionsOnPhone';
import { TYPED, congregationRows, following } from '../support/mosqueLink';
import { inLondon } from '../support/mosqueTable';
import { newPhone } from '../support/phone';
import { LONDON } from '../support/places';

async function openAt(link, stored = following(congregationRows(8, 30))) {
  const phone = newPhone({ stored, now: inLondon('2027-02-12 12:00'), zone: LONDON.timezone });
  await phone.open();
  await follow(phone, link);
  return phone;
}

test('correcting a congregation for a day after Eid keeps the times of that Eid', async () => {
  const congregations = { ...TYPED, times: { isha: '20:00' } };
  const phone = await openAt(
    '?page=PrayerTimes&date=2027-04-20',
    following([], { place: { congregations } }),
  );
  await phone.tap('stale-congregation-action');
  await phone.type('typed-isha', '10:45');
  await phone.tap('save-congregations');
  expect(phone.disk.record('places')[0].congregations).toEqual({
    ...TYPED,
    times: { isha: '22:45' },
  });
});

test.each([
  ['?page=MosqueDay&placeId=place-0&date=2027-02-13', 'correct-maghrib', 'save-day'],
  ['?page=MosqueMatch&placeId=place-0', 'match-0-maghrib', 'find-match'],
])('%s says beside its button that a time is refused', async (link, field, button) => {
  const phone = await openAt(link);
  await phone.type(field, '99');
  expect(phone.has('times-refused')).toBe(false);
  await phone.tap(button);
  expect(phone.text('times-refused')).toContain('Iftar');
});

test('an alarm’s minutes may come with a keyboard’s mark of direction', async () => {
  const phone = await openAt('?page=EditAlarm');
  await phone.type('alarm-label', 'Tea');
  await phone.type('alarm-minutes', '\u200f١٥');
  await phone.tap('save-alarm');
  expect(phone.disk.record('alarms')).toContainEqual(
    expect.objectContaining({ label: 'Tea', offsetMin: -15 }),
  );
});
