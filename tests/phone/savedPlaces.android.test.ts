import { newPhone } from '../support/phone';
import { LAHORE, LONDON } from '../support/places';
import { storedRecords, storedText } from '../support/storedRecords';

const service = (name) => require(`../../src/services/places/${name}`);

async function open(stored) {
  const phone = newPhone({ stored });
  await phone.open();
  await phone.wait();
  return phone;
}

async function run(phone, work) {
  let result;
  await phone.testing.act(async () => void (result = work()));
  await phone.wait();
  return result;
}

const remove = (phone, id) => run(phone, () => service('savedPlaces').deletePlace(id));

test.each([
  ['Lahore, Punjab, Pakistan', LAHORE, 'Lahore, Punjab, Pakistan'],
  ['31.5657, 74.3142', LAHORE, 'Lahore'],
  ['31°33′57″N 74°18′51″E', LAHORE, 'Lahore'],
  ['31°33′57″K 74°18′51″D', { ...LAHORE, near: 'Lahore' }, 'Lahore'],
  ['٣١ ٣٣ ٥٧ شمال ٧٤ ١٨ ٥١ شرق', { ...LAHORE, near: 'Lahore' }, 'Lahore'],
  ['Ev 31°33′57.2″K 74°18′51″D', LAHORE, 'Ev 31°33′K 74°18′D'],
  ['Ev 31,56571 74,31421', LAHORE, 'Ev 31,56 74,31'],
  ['Home 31.56571 74.31421', LAHORE, 'Home 31.56 74.31'],
  ['0.1234, -30.5678', { lat: 0.1234, lon: -30.5678, timezone: 'Etc/GMT+2' }, '0.12, -30.57'],
])('a place stored as %j leaves the app with no fine position', async (name, site, outside) => {
  const phone = await open(storedRecords({ places: [{ ...site, name }] }));
  expect(service('outsideName').outsideName(phone.disk.record('places')[0])).toBe(outside);
});

test.each([
  ['at once', (phone) => run(phone, () => service('savedPlaces').deletePlace('place-1')())],
  ['later', async (phone) => run(phone, await remove(phone, 'place-1'))],
])('a deletion undone %s brings back the place, and a table never read', async (_when, act) => {
  const days = { '2027-02-13': { fajr: '05:20' } };
  const phone = await open({
    ...storedRecords({ places: [LAHORE, LONDON, LAHORE] }),
    mosques: storedText({ 'place-1': 'East London' }),
    'table:place-1': storedText(days),
  });
  const before = phone.disk.record('places');
  await act(phone);
  expect(['places', 'mosques', 'table:place-1'].map((key) => phone.disk.record(key))).toEqual([
    before,
    { 'place-1': 'East London' },
    days,
  ]);
});

test('an undone place is not active if another has been chosen since', async () => {
  const phone = await open(storedRecords({ places: [LAHORE, LONDON] }));
  const undo = await remove(phone, 'place-0');
  await run(phone, () => service('savedPlaces').activatePlace(phone.disk.record('places')[0]));
  await run(phone, undo);
  await run(phone, undo);
  expect(phone.disk.record('places').map(({ isActive }) => isActive)).toEqual([false, true]);
});

test.each([
  ['Lahore', { asrSchool: 'hanafi', calendar: 'tabular' }],
  ['Riyadh', { asrSchool: 'standard', calendar: 'ummAlQura' }],
])('deleting %s during onboarding takes back what it preselected', async (town, preselected) => {
  const phone = await open();
  await phone.tap('choose-city');
  await phone.type('place-search', town);
  await phone.tap('place-result');
  const undo = await remove(phone, phone.disk.record('places')[0].id);
  expect(phone.disk.record('settings')).toMatchObject({
    asrSchool: 'standard',
    calendar: 'tabular',
  });
  await run(phone, undo);
  expect(phone.disk.record('settings')).toMatchObject(preselected);
  expect(phone.text('onboarding-place')).toContain(town);
});
