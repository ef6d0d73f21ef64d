import { newPhone } from '../support/phone';

function startPhone() {
  const phone = newPhone();
  phone.startProcess();
  return phone;
}

test('a vibration is felt with the ringer off', () => {
  const phone = startPhone();
  phone.isRingerOff = true;
  require('../../src/services/device/screen/haptics').feel('success');
  expect(phone.haptics).toEqual(['notificationSuccess']);
});

test('a heading is reported once, however often its sensor repeats it', async () => {
  const phone = newPhone();
  await phone.open();
  const heard = [];
  const { compass } = require('../../src/services/device/sensors/compass');
  const stop = compass.watch(({ magnetic }) => heard.push(magnetic));
  await phone.wait();
  for (const heading of [100, 100, 100, 101]) await phone.compass.point(heading);
  stop();
  expect(heard).toEqual([100, 101]);
});
