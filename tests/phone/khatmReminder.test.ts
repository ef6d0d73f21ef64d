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

test('it passes over a day whose pages are read, and rings if they turn out not to be', async () => {
  const stored = { ...storedRecords(), ...khatmRecords() };
  const phone = newPhone({ stored, now: inLahore('2027-02-12 10:00') });
  const setPage = async (page) => {
    await phone.tap('khatm-set-position');
    await phone.type('khatm-number', page);
    await phone.tap('save-khatm');
    await phone.wait(2000);
    return phone.pending('khatm').map(({ id }) => id);
  };
  await openAt(phone, '?page=Khatm');
  await phone.tap('khatm-switch');
  // Today's pages are 82 to 102.
  expect(await setPage('103')).not.toContain('khatm-2027-02-12');
  expect(await setPage('102')).toContain('khatm-2027-02-12');
  await setPage('103');
  await phone.kill();
  await phone.runUntil(inLahore('2027-02-13 22:00'));
  expect(phone.rings('khatm')).toEqual([inLahore('2027-02-13 21:00')]);
});
