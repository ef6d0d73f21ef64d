// Every page and state worth looking at, and the taps that lead to it.
import { PAGES, TABS } from '../../src/routes/pages';
import { LAHORE } from '../../tests/support/places';
import { storedText } from '../../tests/support/storedRecords';
import { ALARMS_TOUR } from '../tours/alarms';
import { BACKUP_TOUR } from '../tours/backup';
import { CALENDAR_TOUR } from '../tours/calendar';
import { CONGREGATIONS_TOUR } from '../tours/congregations';
import { DEVOTIONS_TOUR } from '../tours/devotions';
import { KHATM_TOUR } from '../tours/khatm';
import { FASTS_TOUR } from '../tours/fasts';
import { LISTENING_TOUR } from '../tours/listening';
import { MOSQUE_TOUR } from '../tours/mosque';
import { MUSHAF_TOUR } from '../tours/mushaf';
import { QURAN_TOUR } from '../tours/quran';
import { TIMES_TOUR } from '../tours/times';

export const TOUR = {
  ...ALARMS_TOUR,
  ...BACKUP_TOUR,
  ...CALENDAR_TOUR,
  ...CONGREGATIONS_TOUR,
  ...DEVOTIONS_TOUR,
  ...KHATM_TOUR,
  ...FASTS_TOUR,
  ...LISTENING_TOUR,
  ...MOSQUE_TOUR,
  ...MUSHAF_TOUR,
  ...QURAN_TOUR,
  ...TIMES_TOUR,
};

/** A page's stop is named after it, as `edit-place` is, but for these. */
const OTHERWISE_NAMED = {
  Method: 'methods',
  ZonePicker: 'zones',
  Mosque: 'mosque-saved',
  MosqueImport: 'mosque-review',
  ShareTimetable: 'mosque-picture',
  Event: 'event-day',
  Quran: 'surahs',
  EditDhikr: 'new-dhikr',
};

/** The name of the stop that shows each page of the app's own list. */
export const STOP_OF_PAGE = Object.fromEntries(
  Object.keys({ ...TABS, ...PAGES }).map((page) => [
    page,
    OTHERWISE_NAMED[page] ?? page.replace(/\B[A-Z]/g, '-$&').toLowerCase(),
  ]),
);

export async function visit({ app, page, context }, stop, textScale = 1) {
  if (stop.refused) await context.clearPermissions().then(() => context.grantPermissions([]));
  await page.route('**/*.css', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: `${await response.text()} html { font-size: ${textScale * 100}% }`,
    });
  });
  // A place abroad was chosen from here, or Today would ask about the zone before all else.
  const whereabouts = storedText({ phoneZone: LAHORE.timezone });
  await app.open({ ...stop, stored: stop.stored && { whereabouts, ...stop.stored } });
  await app.tap(...(stop.taps ?? []));
  if (stop.search) await app.search(stop.search);
  await stop.prepare?.({ app, page, context });
  await app.get(stop.shows).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map((animation) => animation.finished)),
  );
}
