import { newPhone } from './phone';
import { storedRecords } from './storedRecords';

export const active = (phone) => phone.disk.record('places').find(({ isActive }) => isActive);

export const north = (place, km) => ({ ...place, lat: place.lat + km / 111.2 });

export async function openAt(place, records = {}, source = 'gps') {
  const stored = storedRecords({ places: [{ ...place, source }], ...records });
  const phone = newPhone({ stored, zone: place.timezone });
  Object.assign(phone.gps, { permission: 'granted', point: place });
  await phone.open();
  return phone;
}

export async function goTo(phone, place) {
  await phone.setAppState('background');
  [phone.zone, phone.gps.point] = [place.timezone, place];
  await phone.setAppState('active');
  await phone.wait();
}

export async function add(phone, town) {
  await phone.tap('today-place');
  await phone.type('place-search', town);
  await phone.wait();
  await phone.tap('place-result');
}
