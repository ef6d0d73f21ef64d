import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

const SEHRI_ON = { alarms: { sehriEnabled: true } };

/** A language with English's keys, in which every Latin letter is "ж". */
function disguised(entry) {
  if (typeof entry === 'string') return entry.replace(/[a-z]/gi, 'ж');
  if (typeof entry === 'function') return (...args) => disguised(entry(...args));
  if (Array.isArray(entry)) return entry.map(disguised);
  return Object.fromEntries(Object.entries(entry).map(([key, value]) => [key, disguised(value)]));
}

function switchLanguage() {
  const { language } = require('../../src/services/i18n/language');
  language.setState(({ strings }) => ({ strings: disguised(strings) }));
}

function latinOnScreen(phone) {
  const texts = phone.screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ children, props }) => [...children, props['aria-label'], props.accessibilityLabel],
  );
  return texts.filter((text) => typeof text === 'string' && /[a-z]{2}/i.test(text));
}

const PLACES = [{ name: 'لاہور', lat: 31.5657, lon: 74.3142, timezone: 'Asia/Karachi' }];

test('pages that are already open follow a change of language, in every word', async () => {
  const phone = newPhone({ stored: storedRecords({ ...SEHRI_ON, places: PLACES }) });
  await phone.open();
  await phone.tap('tab-prayer-times', 'tab-today', 'open-timetable');
  await phone.testing.act(async () => switchLanguage());
  expect(latinOnScreen(phone)).toEqual([]);
  await phone.tap('back', 'open-settings', 'back');
  await phone.tap('open-alarms', 'open-pending');
  expect(latinOnScreen(phone)).toEqual([]);
});

test('notices are worded in the language with no screen open', async () => {
  const phone = newPhone({ stored: storedRecords(SEHRI_ON) });
  phone.startProcess();
  await require('../../src/services/storage/open').openStorage();
  switchLanguage();
  await require('../../src/services/alarms/sync').syncAlarms();
  expect(phone.pending('sehri')[0].title).toBe('жжжжж жжжж жж 05:24');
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
