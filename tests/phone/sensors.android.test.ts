import { FINISH, SUCCESS, TICK } from '../support/felt';
import { newPhone } from '../support/phone';

function startPhone() {
  const phone = newPhone();
  phone.startProcess();
  return phone;
}

test.each(['isRingerOff', 'isTouchFeedbackOff'])('every vibration is felt when %s', (setting) => {
  const phone = startPhone();
  phone[setting] = true;
  ['tick', 'success', 'finish'].forEach(require('../../src/services/device/screen/haptics').feel);
  expect(phone.haptics).toEqual([TICK, SUCCESS, FINISH]);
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
