import { sehriAlarms } from '../support/expectedSehri';
import { newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { sehri } from '../support/storedAlarms';
import { EVERY_ALARM, storedRecords } from '../support/storedRecords';

const ringsOf = (phone, kind) => phone.notifee.delivered.filter(({ data }) => data.kind === kind);

async function openAndClose(phone) {
  phone.hasScreens = false;
  await phone.open();
  await phone.kill();
}

test('left alone, the iPhone asks to be opened on the day before its last alarm', async () => {
  const phone = newPhone({ stored: storedRecords(EVERY_ALARM), now: inLahore('2027-02-07 22:00') });
  await openAndClose(phone);
  await phone.runUntil(inLahore('2027-03-10 00:00'));
  expect(ringsOf(phone, 'sehri').map(({ deliveredAt }) => deliveredAt)).toEqual(
    sehriAlarms(LAHORE, '2027-02-08', 7),
  );
  expect(ringsOf(phone, 'reminder')).toMatchObject([
    {
      deliveredAt: inLahore('2027-02-13 12:00'),
      title: 'Open the app to keep alarms ringing after Sun 14 Feb',
    },
  ]);
});

test('opened at each reminder, it rings for every sehri of Ramadan', async () => {
  const phone = newPhone({ stored: storedRecords(EVERY_ALARM), now: inLahore('2027-02-07 22:00') });
  const lastDay = inLahore('2027-03-09 12:00');
  while (Date.now() < lastDay) {
    await openAndClose(phone);
    await phone.runUntil(Math.min(phone.pending('reminder')[0].at, lastDay));
  }
  expect(ringsOf(phone, 'sehri').map(({ deliveredAt }) => deliveredAt)).toEqual(
    sehriAlarms(LAHORE, '2027-02-08', 30),
  );
});

test('a plan that replaces a full one loses nothing to the limit of 64', async () => {
  const phone = newPhone({ stored: storedRecords(EVERY_ALARM) });
  await openAndClose(phone);
  jest.setSystemTime(inLahore('2027-01-10 22:00'));
  await phone.open();
  expect(phone.pending()).toHaveLength(55);
  expect(phone.pending('sehri').map(({ at }) => at)).toEqual(sehriAlarms(LAHORE, '2027-01-11', 7));
});

test('with "only in Ramadan", one opening carries sehri through the month', async () => {
  const alarms = [sehri({ onlyInRamadan: true })];
  const phone = newPhone({ stored: storedRecords({ alarms }), now: inLahore('2027-01-05 12:00') });
  await openAndClose(phone);
  await phone.runUntil(inLahore('2028-01-27 12:00'));
  expect(phone.rings('sehri')).toEqual(sehriAlarms(LAHORE, '2027-02-08', 31));
  expect(phone.rings('reminder')).toEqual([inLahore('2028-01-26 12:00')]);
});
