import { openAt } from '../support/devotionsOnPhone';
import { khatmRecords } from '../support/khatmRecords';
import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

test('the khatm’s reminder rings with the app closed, opens it, and stops with it', async () => {
  const stored = { ...storedRecords(), ...khatmRecords() };
  const phone = newPhone({ stored, now: inLahore('2027-02-12 10:00') });
  await openAt(phone, '?page=Khatm');
  await phone.tap('khatm-switch');
  await phone.wait(2000);
  await phone.kill();
  await phone.runUntil(inLahore('2027-02-12 22:00'));
  expect(phone.rings('khatm')).toEqual([inLahore('2027-02-12 21:00')]);

  await phone.kill();
  phone.hasScreens = true;
  await phone.tapNotice('khatm-2027-02-12');
  await phone.wait();
  await phone.tap('delete-khatm');
  await phone.wait(2000);
  expect(phone.pending('khatm')).toEqual([]);
  await phone.tap('undo-action');
  await phone.wait(2000);
  expect(phone.pending('khatm')).toHaveLength(7);
  expect(phone.text('continue-khatm')).toContain('Ayah 24');
});
