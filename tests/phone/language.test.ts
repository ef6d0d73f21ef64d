import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { sehri } from '../support/storedAlarms';
import { storedRecords } from '../support/storedRecords';

const SEHRI_ON = { alarms: [sehri()] };

function latinOnScreen(phone) {
  const texts = phone.screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ children, props }) => [...children, props['aria-label'], props.accessibilityLabel],
  );
  return texts.filter(
    (text) => typeof text === 'string' && /[a-z]{3}/i.test(text.replace('Asia/Karachi', '')),
  );
}

const PLACES = [{ name: 'لاہور', lat: 31.5657, lon: 74.3142, timezone: 'Asia/Karachi' }];

test('pages that are already open follow a change of language, and so do the notices', async () => {
  const phone = newPhone({ stored: storedRecords({ ...SEHRI_ON, places: PLACES }) });
  await phone.open();
  await phone.tap('tab-prayer-times', 'tab-today', 'open-settings', 'open-language', 'language-ar');
  await phone.tap('back', 'back', 'open-timetable');
  expect(latinOnScreen(phone)).toEqual([]);
  expect(phone.pending('sehri')[0].title).toMatch(/السحور.*05:24/);
});

test.each([
  ['ar', /السحور.*05:24/],
  ['ur', /سحری.*05:24/],
  ['id', /sahur.*05:24/i],
  ['tr', /sahur.*05:24/i],
  ['bn', /সেহরি.*০৫:২৪/],
])('with no screen open, a notice arrives in %s', async (locale, title) => {
  const phone = newPhone({ stored: storedRecords({ ...SEHRI_ON, settings: { locale } }) });
  phone.hasScreens = false;
  phone.startProcess();
  await require('../../src/services/alarms/sync').syncAlarms();
  await phone.runUntil(inLahore('2027-02-13 04:55'));
  expect(phone.notifee.delivered).toMatchObject([{ title: expect.stringMatching(title) }]);
});

test.each([
  ['in-ID', 'id'],
  ['ur-PK', 'ur'],
  ['fr-FR', 'en'],
])('a new phone in %s starts in %s', async (tag, code) => {
  const phone = newPhone();
  phone.language = tag;
  await phone.open();
  await phone.tap('onboarding-skip');
  expect(phone.disk.record('settings').locale).toBe(code);
});

test('one of a unit is singular', async () => {
  const phone = newPhone({ stored: storedRecords(), now: inLahore('2027-02-06 22:30') });
  await phone.open();
  expect(phone.screen.getByLabelText('1 day, 1 hour, 30 minutes')).toBeTruthy();
  const shown = phone.screen.getByTestId('ramadan-countdown');
  const unit = (word) =>
    phone.testing.within(shown).queryByText(word, { includeHiddenElements: true });
  expect([unit('day'), unit('hour'), unit('days')].map(Boolean)).toEqual([true, true, false]);
});
