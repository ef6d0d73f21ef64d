import { newPhone } from '../support/phone';
import { storedRecords } from '../support/storedRecords';

const open = (link) => require('../../src/services/navigation/links').openLink(link);

test('a link that comes before the screens opens its page, with a way back', async () => {
  const phone = newPhone({ stored: storedRecords() });
  phone.startProcess();
  open('?page=EditPlace&placeId=place-0');
  await phone.open();
  expect(phone.screen.getByTestId('place-name').props.value).toBe('Lahore, Punjab, Pakistan');
  await phone.tap('back');
  expect(phone.has('fast-card')).toBe(true);
});

test.each([
  ['?page=PrayerTimes', 'pager-date'],
  ['?page=Timetable', 'moon-sighting'],
  ['?page=constructor', 'fast-card'],
])('with another page open, %s shows %s', async (link, shown) => {
  const phone = newPhone({ stored: storedRecords() });
  await phone.open();
  await phone.tap('open-settings');
  await phone.testing.act(async () => open(link));
  await phone.wait();
  expect(phone.has(shown)).toBe(true);
});
