import { HADITH_VERSIONS } from '../../src/services/library/hadith/files';
import { newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { custom, sehri } from '../support/storedAlarms';
import { storedRecords, storedText } from '../support/storedRecords';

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
  ['id', /^Imsak.*05:24/],
  ['tr', /^İmsak.*05:24/],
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
  ['fr-SN', 'fr'],
  ['de-DE', 'en'],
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

test('Bengali digits replace the app’s own numbers, and not the user’s', async () => {
  const stored = storedRecords({
    settings: { locale: 'bn' },
    places: [{ ...LAHORE, name: 'Sector 12' }],
    alarms: [custom({ label: 'B12 500mg', offsetMin: -15 })],
  });
  const phone = newPhone({ stored });
  await phone.open();
  expect(phone.text('today-place')).toContain('Sector 12');
  await phone.tap('open-alarms');
  expect(phone.text('custom-alarm')).toMatch(/B12 500mg.*০৫:০৯/s);
  const { title, body } = phone.pending('custom')[0];
  expect(`${title} ${body}`).toMatch(/B12 500mg.*০৫:২৪.*Sector 12/s);
});

test.each(['ar', 'ur', 'bn'])(
  'with the digits of %s, licences and versions keep theirs',
  async (locale) => {
    const stored = storedRecords();
    stored.settings = storedText({ onboarded: true, locale });
    const phone = newPhone({ stored });
    await phone.open();
    await phone.tap('open-settings', 'open-language', 'digits-own', 'back', 'open-credits');
    const credits = phone.text('credits');
    expect(new Set(credits.match(/CC BY\S* \p{Nd}\.\p{Nd}/gu))).toEqual(
      new Set(['CC BY-SA 4.0', 'CC BY 3.0', 'CC BY 4.0']),
    );
    expect(credits).toContain(HADITH_VERSIONS.en);
  },
);

test('each language has its own choice of digits', async () => {
  const stored = storedRecords();
  stored.settings = storedText({ onboarded: true, clock24: true, locale: 'bn', ownDigits: false });
  const phone = newPhone({ stored });
  await phone.open();
  const timeAfter = async (...taps) => {
    await phone.tap('open-settings', 'open-language', ...taps, 'back', 'back');
    return /\p{Nd}+:\p{Nd}+/u.exec(phone.text('fast-fajr'))[0];
  };
  expect(await timeAfter()).toBe('05:24');
  expect(await timeAfter('language-ar', 'digits-own')).toBe('٠٥:٢٤');
  expect(await timeAfter('language-ur')).toBe('05:24');
  expect(await timeAfter('language-bn')).toBe('05:24');
  expect(await timeAfter('language-ar')).toBe('٠٥:٢٤');
});

test.each([
  ['id', /^Imsak 05:14 Subuh pukul 05:24$/],
  ['tr', /^İmsak 05:14 Sabah ezanı 05:24$/],
])('in %s, imsak names the time at which eating stops', async (locale, words) => {
  const places = [{ ...LAHORE, imsak: 10 }];
  const phone = newPhone({ stored: storedRecords({ settings: { locale }, places }) });
  await phone.open();
  expect(phone.text('fast-fajr')).toMatch(words);
});

test.each([
  ['ar', /الجمعة/g],
  ['ur', /جمعہ/g],
  ['id', /Jum/g],
  ['tr', /Cum/g],
])('in %s, a row of the timetable says Friday once', async (locale, friday) => {
  const phone = newPhone({ stored: storedRecords({ settings: { locale } }) });
  await phone.open();
  await phone.tap('open-timetable');
  expect(phone.text('timetable-today').match(friday)).toHaveLength(1);
});
