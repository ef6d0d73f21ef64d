import { LANGUAGES, LANGUAGE_CODES } from '../src/services/i18n/languages';
import { LAHORE, inLahore } from '../tests/support/places';
import { sehri } from '../tests/support/storedAlarms';
import { storedFasts } from '../tests/support/storedFasts';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { changeSettings } from './support/browserStorage';
import { TOUR, visit } from './support/tour';

const SMALL = { width: 360, height: 640 };
const TIMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];

// prettier-ignore
const CROWDED = [
  'sehri', 'eve', 'iftar', 'night-29', 'eid', 'eid-undo', 'first-fast', 'offer', 'fix-in-doubt',
  'not-fasting', 'planned-eve', 'make-up-question', 'odd-night', 'arafah', 'clock-change',
];

const withImsak = (stop) => {
  const { places } = storedRecords({ places: [{ ...LAHORE, imsak: 10 }] });
  return { ...stop, stored: { ...stop.stored, places } };
};
const LATIN = LANGUAGE_CODES.filter((code) => LANGUAGES[code].script === 'Latn');
const STOPS = [
  ...CROWDED.map((name) => [name, TOUR[name]]),
  ['odd-night with imsak', withImsak(TOUR['odd-night']), LATIN],
  ['planned-eve with imsak', withImsak(TOUR['planned-eve']), LATIN],
];

for (const [name, stop, locales = LANGUAGE_CODES] of STOPS) {
  test(`at 360×640, ${name} leaves all six times on the screen`, async ({ app, page, context }) => {
    await page.setViewportSize(SMALL);
    await visit({ app, page, context }, stop);
    for (const locale of locales) {
      await changeSettings(page, { locale });
      await expect(page.locator('html')).toHaveAttribute('lang', locale);
      for (const time of TIMES)
        await expect(app.get(`today-${time}`), locale).toBeInViewport({ ratio: 1 });
    }
  });
}

test('a hurried double tap skips a fast and does not undo it, nor answer two questions', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL);
  const marks = { '2027-03-30': { plan: 'makeUp' }, '2027-03-31': { plan: 'makeUp' } };
  await app.open({
    now: inLahore('2027-04-04 20:00'),
    stored: { ...storedRecords(), ...storedFasts(marks, { mondayThursday: '2027-04-01' }) },
  });
  await app.doubleTap('skip-fast');
  await expect(app.get('not-fasting-line')).toContainText('Not fasting tomorrow');
  await app.doubleTap('make-up-question-action');
  await expect(app.get('make-up-question')).toContainText('Wed 31 Mar');
});

test('dates are typed, refused with their cause, and kept through a reload', async ({
  app,
  page,
}) => {
  await app.open({
    now: inLahore('2027-03-01 12:00'),
    stored: storedRecords({ alarms: [sehri({ onlyInRamadan: true })] }),
  });
  await app.tap('not-fasting', 'other-days');
  await app.get('run-first').fill('2027-02-10');
  await app.get('run-last').fill('2027-02-09');
  await expect(app.get('run-problem')).toHaveText(/last day is before the first/);
  await app.get('run-last').fill('2027-02-16');
  await app.tap('save-marks');
  await app.get('earlier-fasts').fill('۱۲ ');
  await app.get('earlier-fasts').press('Enter');
  await expect(app.get('fasts-owed')).toHaveText('19 fasts to make up');

  await page.reload();
  await expect(app.get('fasts-owed-parts')).toHaveText('7 missed · 12 from earlier years');
  await expect(app.get('save-marks')).toHaveCount(0);
});
