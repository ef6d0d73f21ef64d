import { openAt, phoneWith } from '../support/devotionsOnPhone';
import { isAndroid } from '../support/phone';
import { pressAndroidBack } from '../support/phone/FakeScreen';
import { inLahore } from '../support/places';
import { sehri } from '../support/storedAlarms';
import { storedAlarms } from '../support/storedRecords';

const open = (link) => openAt(phoneWith('bare', { stored: storedAlarms([sehri()]) }), link);
const ring = async (phone) => {
  await phone.runUntil(inLahore('2027-02-13 04:54:05'));
  await phone.wait();
};

test('an alarm rings over an open sheet, which is as it was afterwards', async () => {
  const phone = await open('?page=Reader');
  await phone.tap('listen-options', 'repeat-range', 'repeat-to-more');
  const chosen = phone.text('repeat-to');
  await ring(phone);
  expect([phone.has('stop-ringing'), phone.has('repeat-to')]).toEqual([true, false]);

  await phone.tap('stop-ringing');
  expect([phone.has('stop-ringing'), phone.text('repeat-to')]).toEqual([false, chosen]);
  await phone.tap('sheet-done');
  expect([phone.has('repeat-to'), phone.has('listen')]).toEqual([false, true]);
});

test('a sheet that opens while an alarm rings waits under it', async () => {
  const phone = await open('?page=Reader');
  const options = phone.screen.getByTestId('listen-options');
  await ring(phone);
  await phone.testing.act(async () => phone.testing.fireEvent.press(options));
  expect([phone.has('stop-ringing'), phone.has('listen-start')]).toEqual([true, false]);
  await phone.tap('stop-ringing');
  expect(phone.has('listen-start')).toBe(true);
});

test('the first Listen swaps two sheets, and a screen reader gets only the one in view', async () => {
  const phone = await open('?page=Reader');
  await phone.tap('listen-options', 'listen-start');
  expect(['stream-notice', 'listen-start', 'listen'].map((id) => phone.has(id))).toEqual([
    true,
    false,
    false,
  ]);
});

if (isAndroid) {
  test('Back closes the sheet, and only then the page', async () => {
    const phone = await open('?page=Reader');
    await phone.tap('listen-options');
    await pressAndroidBack(phone);
    expect([phone.has('listen-start'), phone.has('listen')]).toEqual([false, true]);
    await pressAndroidBack(phone);
    expect(phone.has('listen')).toBe(false);
  });
}
