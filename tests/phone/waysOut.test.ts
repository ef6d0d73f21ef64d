// Nothing that leaves the app gives a position finer than about a kilometre.
import { newPhone } from '../support/phone';
import { LAHORE } from '../support/places';
import { EVERY_ALARM, storedRecords } from '../support/storedRecords';

const FINE = /31[.,]5\d\d|74[.,]3\d\d/;
const unnamed = { ...LAHORE, name: '31.5657, 74.3142', source: 'manual' };

async function fromGps() {
  const phone = newPhone({ stored: storedRecords({ ...EVERY_ALARM, places: [] }) });
  await phone.open();
  await phone.tap('message-action', 'use-gps');
  return phone;
}

async function fromStorage(place) {
  const phone = newPhone({ stored: storedRecords({ ...EVERY_ALARM, places: [place] }) });
  await phone.open();
  await phone.wait();
  return phone;
}

test.each([
  ['a GPS place whose lookup failed', fromGps],
  ['coordinates stored with no town', () => fromStorage(unnamed)],
  [
    'a name that holds coordinates',
    () => fromStorage({ ...unnamed, name: 'Lahore 31.5657 74.3142' }),
  ],
])('%s leaves as its town', async (_case, open) => {
  const phone = await open();
  const requests = [];
  globalThis.fetch = async (address) => Promise.reject(requests.push(String(address)));
  await phone.setAppState('active');
  await phone.tap('open-timetable', 'share-timetable', 'share-files', 'share-calendar');
  const ways = {
    text: phone.shared[0].message,
    calendar: Object.values(phone.files).join(),
    picture: phone.text('month-picture'),
    notices: JSON.stringify(phone.pending()),
  };
  for (const [way, text] of Object.entries(ways)) {
    expect([way, text.includes('Lahore'), FINE.exec(text)?.[0]]).toEqual([way, true, undefined]);
  }
  expect(requests.filter((address) => FINE.test(address))).toEqual([]);
});
