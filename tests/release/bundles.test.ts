// Uses the bundles that scripts/checkBundles.ts has written. Any error that the app throws, logs
// or shows fails the test.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PLATFORMS, bundlePath } from '../../scripts/bytecode';
import { PAGES, TABS } from '../../src/routes/pages';
import { LANGUAGE_CODES } from '../../src/services/i18n/languages';
import { translationFor } from '../../src/services/library/quran/editions';
import { english } from '../../src/services/i18n/locales/en';
import { MEAL_SPELLINGS } from '../../src/services/i18n/mealWord';
import { formatLink } from '../../src/services/navigation/links';
import { HAS_DEVOTIONS } from '../support/madeUpDevotions';
import { SAMPLE_LINK, congregationRows, following } from '../support/mosqueLink';
import { asDays, inLondon, mosqueRows } from '../support/mosqueTable';
import { LAHORE, LONDON, inLahore } from '../support/places';
import { quranUser } from '../support/quranRecords';
import { surahsOf, verseAt } from '../support/quranSources';
import { EVERY_ALARM, storedText } from '../support/storedRecords';
import { ReleasePhone } from './ReleasePhone';

const t = english(MEAL_SPELLINGS.sehri);
const FAILURES = [t.crash.title, t.library.loadFailedTitle];

/** The reference sun sets in Lahore at 17:43:10 on this day, the first of Ramadan. */
const [NOW, IFTAR] = [inLahore('2027-02-08 14:00'), '17:44'];

const USER = {
  ...quranUser({ ...EVERY_ALARM, places: [LAHORE, LONDON], at: '2:183', marked: ['2:255'] }),
  mosques: storedText({ 'place-1': 'Mill Lane Mosque' }),
  'table:place-1': storedText(asDays(mosqueRows(8, 30))),
};

/** What a page needs in its link, beyond a place. One that lacks its subject leaves, and fails. */
const SUBJECTS = {
  MosqueDay: { date: '2027-02-20' },
  MosqueLink: { fragment: SAMPLE_LINK.split('#')[1] },
  ShareTimetable: { year: '1448' },
  Event: { eventId: 'eidAlFitr' },
  HadithList: { collection: 'nawawi' },
  HadithDetail: { id: '4560' },
  HadithOfTheDay: { date: '2027-02-20' },
  DuaList: { category: 'morning' },
  DuaDetail: { id: 'morning-ikhlas' },
  Adhkar: { sitting: 'morning' },
  NameDetail: { number: '1' },
};

/** The library names a shared file differently on each system. */
const fileOf = (phone, { url, urls }) => phone.files.get(url ?? urls[0]);

function assertSound(phone) {
  if (phone.errors.length > 0) assert.fail(phone.errors[0]);
  const shown = phone.screen.text();
  assert.deepEqual(
    FAILURES.filter((failure) => shown.includes(failure)),
    [],
  );
}

/** As by a tap on a notice that links to it. */
async function open(phone, page, params = SUBJECTS[page]) {
  const [{ notification }] = phone.notifee.triggers.values();
  const link = formatLink(page, { placeId: 'place-1', ...params });
  const notice = JSON.stringify({ ...JSON.parse(notification.data.notice), link });
  const linking = { ...notification, data: { ...notification.data, notice } };
  phone.notifee.raise('PRESS', { notification: linking, pressAction: { id: 'default' } });
  await phone.wait(2000);
  assertSound(phone);
  assert.ok(
    phone.screen.isDrawnBy(`${page}Page`),
    `${link} did not open. If the page needs a subject, add it to SUBJECTS.`,
  );
}

for (const platform of PLATFORMS) {
  describe(`the release bundle for ${platform}`, () => {
    const onPhone = (name, use, { skip, ...options } = {}) =>
      test(name, { skip }, async (context) => {
        const phone = new ReleasePhone(platform, bundlePath(platform), {
          now: NOW,
          stored: USER,
          ...options,
        });
        phone.start();
        await phone.wait();
        assertSound(phone);
        await use(phone, context);
        assertSound(phone);
      });

    onPhone(
      'takes a new user from a search for a town to Today',
      async (phone) => {
        await phone.tap('choose-city');
        await phone.type('place-search', 'Lahore');
        await phone.tap('place-result', 'onboarding-done');
        assert.match(phone.text('today-place'), /Lahore/);
        assert.ok(phone.text('fast-card').includes(IFTAR));
      },
      { stored: {} },
    );

    onPhone('opens every page', async (phone, context) => {
      for (const page of Object.keys({ ...TABS, ...PAGES })) {
        await context.test(page, async () => {
          phone.errors.length = 0;
          await open(phone, 'Today');
          await open(phone, page);
        });
      }
    });

    onPhone('speaks each language, and reads the Quran in it', async (phone) => {
      const titles = new Set();
      for (const code of LANGUAGE_CODES) {
        await open(phone, 'Language');
        await phone.tap(`language-${code}`);
        await open(phone, 'Reader', { at: '112:1' });
        const ayah = phone.text('ayah-112-1');
        assert.ok(ayah.includes(verseAt(112, 1).text));
        // A footnote's mark is a text of its own.
        const translated = () => surahsOf(translationFor(code))[111][0].split('[')[0];
        if (code !== 'ar') assert.ok(ayah.includes(translated()));
        await open(phone, 'Today');
        titles.add(phone.text('tab-calendar') + phone.text('tab-library'));
      }
      assert.equal(titles.size, LANGUAGE_CODES.length);
      assert.match(phone.fonts.join(), /amiri_quran\.ttf/);
    });

    onPhone('searches the Quran in Arabic and in English', async (phone) => {
      await open(phone, 'Quran');
      for (const words of ['كتب عليكم الصيام', 'decreed upon you is fasting']) {
        await phone.type('quran-search', '');
        await phone.type('quran-search', words);
        phone.get('found-2-183');
      }
    });

    onPhone(
      'searches the hadith, shares one, and plays a name',
      async (phone) => {
        await open(phone, 'Hadith');
        await phone.type('hadith-search', 'intentions');
        await phone.tap('hadith-4560', 'share-hadith');
        assert.match(phone.shared[0].message, /intention/);
        await open(phone, 'NameDetail');
        await phone.tap('name-play');
        assert.match(phone.played.join(), /name_1\.mp3$/);
      },
      { skip: !HAS_DEVOTIONS && 'This build has no hadith or recordings.' },
    );

    onPhone('plays the chime', async (phone) => {
      await open(phone, 'Settings');
      await phone.tap('preview-chime');
      assert.match(phone.played.join(), /chime\.wav$/);
    });

    onPhone('shares the month as text, as a picture and as a calendar', async (phone) => {
      await phone.tap('open-timetable', 'share-timetable');
      await phone.tap('share-files', 'share-picture', 'share-calendar');
      const [text, picture, calendar] = phone.shared;
      assert.ok(text.message.includes(IFTAR));
      assert.match(fileOf(phone, picture), /^iVBOR/);
      assert.match(fileOf(phone, calendar), /^BEGIN:VCALENDAR/);
    });

    onPhone('shares a backup', async (phone) => {
      await open(phone, 'Backup');
      await phone.tap('backup-save');
      assert.match(fileOf(phone, phone.shared[0]), /Mill Lane Mosque/);
    });

    if (platform === 'android') {
      onPhone(
        'sets the alarms with no screen',
        async (phone) => {
          assert.equal(phone.notifee.triggers.size, 0);
          phone.notifee.setPermission('granted');
          await phone.wait();
          assert.ok(phone.notifee.triggers.has('sehri-2027-02-09'));
          assert.deepEqual(phone.screen.roots, []);
        },
        { hasScreen: false },
      );
    }
  });
}

for (const [from, to] of [PLATFORMS, [...PLATFORMS].reverse()]) {
  test(`a mosque’s year on ${from} reaches a fresh install on ${to}, with its alarm`, async () => {
    const year = congregationRows(1, 365);
    const started = async (platform, stored) => {
      const now = inLondon('2027-02-12 12:00');
      const phone = new ReleasePhone(platform, bundlePath(platform), { now, stored });
      phone.zone = LONDON.timezone;
      phone.start();
      await phone.wait();
      return phone;
    };
    const sender = await started(from, following(year));
    await sender.tap('tab-prayer-times', 'share-mosque', 'send-link');
    const phone = await started(to, {});
    await phone.tap('open-import');
    await phone.type('table-text', sender.shared[0].message);
    await phone.tap('check-table', 'use-mosque', 'open-alarms', 'sehri-switch');
    [sender, phone].forEach(assertSound);

    const [{ id }] = phone.disk.record('places');
    assert.deepEqual(phone.disk.record(`table:${id}`), asDays(year));
    const { date, fajr } = year[12];
    const rings = [...phone.notifee.triggers.values()].map(({ trigger }) => trigger.timestamp);
    assert.ok(rings.includes(inLondon(`${date} ${fajr}`) - 30 * 60_000));
  });
}
