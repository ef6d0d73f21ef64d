import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { storedAlarms } from '../support/storedRecords';

async function onNewAlarm() {
  const phone = newPhone({ stored: storedAlarms([]) });
  await phone.open();
  await phone.tap('open-alarms', 'add-alarm');
  return phone;
}

async function speak(phone, locale) {
  const { settings } = require('../../src/services/storage/records/settings');
  await phone.testing.act(async () => settings.update((chosen) => ({ ...chosen, locale })));
  await phone.wait();
  await phone.wait();
}

test('the starter for cooking before iftar keeps the weekdays already chosen', async () => {
  const phone = await onNewAlarm();
  await phone.tap('weekday-6', 'starter-iftarCooking', 'save-alarm');
  // Iftar on Sunday the 14th is at 17:49.
  expect(phone.pending('custom')[0]).toMatchObject({
    title: 'Cook for iftar',
    at: inLahore('2027-02-14 16:19'),
  });
});

test('a starter’s label follows the language until it is edited', async () => {
  const phone = await onNewAlarm();
  await phone.tap('starter-cooking', 'save-alarm');
  await speak(phone, 'id');
  expect(phone.text('custom-alarm')).toContain('Mulai memasak');
  expect(phone.pending('custom')[0].title).toBe('Mulai memasak');

  await phone.tap('custom-alarm', 'weekday-1', 'save-alarm');
  await speak(phone, 'tr');
  expect(phone.text('custom-alarm')).toContain('Yemeği hazırla');

  await phone.tap('custom-alarm');
  await phone.type('alarm-label', 'Çay');
  await phone.tap('save-alarm');
  await speak(phone, 'en');
  expect(phone.pending('custom')[0].title).toBe('Çay');
});
