import { active, add, goTo, north, openAt } from '../support/journeys';
import { DUBAI, TORONTO } from '../support/places';

const RECORDS = { settings: { method: 'ISNA' }, offsets: { maghrib: 2 } };
const saved = (phone) => phone.disk.record('places');

test.each([
  ['search', 1],
  ['search', 12],
  ['manual', 1],
])('a place from a %s is home again when the phone is back %d km from it', async (source, km) => {
  const phone = await openAt(TORONTO, RECORDS, source);
  await goTo(phone, DUBAI);
  await phone.tap('zone-offer-action');
  const back = north(TORONTO, km);
  await goTo(phone, back);
  const lat = km < 5 ? TORONTO.lat : back.lat;
  expect(saved(phone)).toMatchObject([
    { name: 'Toronto', isActive: true, lat, offsets: { maghrib: 2 } },
  ]);

  await goTo(phone, DUBAI);
  expect(saved(phone)).toMatchObject([
    { timezone: 'Asia/Dubai', isActive: true },
    { name: 'Toronto', isActive: false, source, lat: TORONTO.lat, offsets: { maghrib: 2 } },
  ]);
});

test('a town that the phone came back to stays put once another place is picked', async () => {
  const phone = await openAt(TORONTO, RECORDS, 'search');
  phone.gps.point = north(TORONTO, 12);
  await phone.tap('today-place', 'use-gps');
  await add(phone, 'Makkah');
  expect(saved(phone)[1]).toMatchObject({ name: 'Toronto', source: 'search', lat: TORONTO.lat });
});

test.each([
  [9, ['Moonsighting']],
  [40, ['ISNA', 'Moonsighting']],
])('a method chosen %d km from home leaves %j', async (km, methods) => {
  const phone = await openAt(TORONTO, RECORDS);
  await goTo(phone, north(TORONTO, km));
  await phone.tap('open-settings', 'open-method', 'method-Moonsighting', 'back', 'back');
  await goTo(phone, TORONTO);
  expect(saved(phone).map(({ method }) => method)).toEqual(methods);
  expect(active(phone)).toMatchObject({ name: 'Toronto', offsets: { maghrib: 2 } });
});
