import { DAILY } from '../../scripts/content/devotions/hadithLists';
import { phoneWith } from '../support/devotionsOnPhone';
import { inLahore } from '../support/places';
import { hadith } from '../support/storedAlarms';
import { storedAlarms } from '../support/storedRecords';

test('a tap on the reminder, a day late, starts the app on that day’s hadith', async () => {
  const phone = phoneWith('madeUp', { stored: storedAlarms([hadith()]) });
  await phone.open();
  await phone.wait(2000);
  await phone.kill();
  await phone.runUntil(inLahore('2027-02-14 11:00'));
  await phone.kill();
  phone.hasScreens = true;
  await phone.tapNotice('hadith-2027-02-13');
  await phone.wait();
  expect(phone.text('hadith-day')).toBe('Saturday 13 February 2027');
  expect(phone.text('meaning')).toBe(`English ${DAILY[31 + 13]}`);
});
