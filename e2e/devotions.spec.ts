import { HAS_DEVOTIONS } from '../tests/support/madeUpDevotions';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { seedStorage } from './support/browserStorage';
import { ensureDevotions } from './support/devotions';
import { startSite, stored } from './support/site';

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    Object.assign(window, { vibrations: [], sounds: [] });
    navigator.vibrate = (pattern) => window.vibrations.push(pattern.length);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.sounds.push(this);
      return play.call(this);
    };
  }),
);

const secondsHeard = (page) => page.evaluate(() => window.sounds.at(-1)?.currentTime ?? 0);
const isSilent = (page) => page.evaluate(() => window.sounds.every(({ paused }) => paused));

async function openLibrary({ app, context }) {
  await ensureDevotions({ context });
  await app.open({ stored: storedRecords() });
  await app.tap('tab-library');
}

test('check 8: a new dhikr vibrates at 33 and is reset, and a reload loses no tap', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openLibrary({ app, context });
  await app.tap('open-tasbeeh', 'choose-dhikr', 'add-dhikr');
  await app.get('dhikr-name-field').fill('My dhikr');
  await app.get('dhikr-target-field').fill('33');
  await app.doubleTap('dhikr-save');
  await expect(app.get('dhikr-name')).toHaveText('My dhikr');

  await app.tap('tasbeeh-tap');
  const { width, height } = await app.get('tasbeeh-tap').boundingBox();
  expect((width * height) / (360 * 640)).toBeGreaterThan(2 / 3);
  for (let tap = 1; tap < 33; tap++) await page.mouse.click(180, 320);
  await expect(app.get('tasbeeh-count')).toHaveText('33');
  expect(await page.evaluate(() => window.vibrations)).toEqual([...Array(32).fill(1), 3]);

  // The page closes before the record can be written.
  const reloaded = page.waitForEvent('load');
  await app.get('tasbeeh-tap').evaluate((target) => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('The page is closing');
    };
    target.click();
    location.reload();
  });
  await reloaded;
  await expect(app.get('tasbeeh-count')).toHaveText('34');
  await app.tap('tasbeeh-reset', 'confirm');
  await expect(app.get('tasbeeh-count')).toHaveText('0');
  await app.tap('choose-dhikr');
  await expect(app.get('own-dhikr')).toHaveText([/0 of 33 · All time: 34/]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('each of ten taps a second counts once', async ({ app, page, context }) => {
    await openLibrary({ app, context });
    await app.tap('open-tasbeeh', 'tasbeeh-tap');
    for (let tap = 1; tap < 30; tap++)
      await Promise.all([page.touchscreen.tap(150 + tap, 400), page.waitForTimeout(100)]);
    await expect(app.get('tasbeeh-total')).toHaveText('All time: 30');
  });
});

test('play-all moves on, keeps its name in view, and is silenced by leaving', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLibrary({ app, context });
  await app.tap('open-names', 'names-play-all');
  for (let number = 1; number < 9; number++) {
    await expect(app.get('names-place')).toContainText(`${number} of 99`);
    await expect.poll(() => page.evaluate(() => window.sounds.length)).toBe(number);
    await expect.poll(() => secondsHeard(page), { intervals: [50] }).toBeGreaterThan(0);
    await page.evaluate(() => (window.sounds.at(-1).playbackRate = 8));
  }
  await expect(app.get('name-9')).toBeInViewport({ ratio: 1 });
  await app.tap('back');
  await expect.poll(() => isSilent(page)).toBe(true);
});

test('a hadith is found, copied with its source, and the search is there on return', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLibrary({ app, context });
  await app.tap('open-hadith');
  await app.get('hadith-search').pressSequentially('sahur');
  await app.tap('hadith-4498', 'share-hadith');
  await expect(page.getByText('The hadith is copied')).toBeInViewport();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain(await app.get('arabic').textContent());
  expect(copied).toContain('HadeethEnc no. 4498');
  await app.tap('back');
  await expect(app.get('hadith-search')).toHaveValue('sahur');
});

test.describe('with the network off', () => {
  test.use({ serviceWorkers: 'allow' });
  test.skip(!HAS_DEVOTIONS, 'This build has no hadith or recordings to store.');

  test('check 9: hadith, duas and names open, and a recording plays', async ({
    app,
    page,
    context,
  }) => {
    const site = await startSite();
    await seedStorage(page, site.url, storedRecords());
    await page.goto(site.url);
    await stored(page);
    await site.stop();
    await context.setOffline(true);

    await app.tap('tab-library', 'open-hadith', 'hadith-of-the-day');
    await expect(app.get('arabic')).toHaveCSS('font-family', 'NotoNaskhArabic');
    await expect(app.get('hadith-grade')).toHaveText('Authentic hadith');
    await page.goto(`${site.url}?page=DuaDetail&id=ramadan-laylatAlQadr`);
    await expect(app.get('dua-source')).toContainText('at-Tirmidhi');

    await page.goto(`${site.url}?page=Names`);
    await app.tap('name-2', 'name-play');
    await expect.poll(() => secondsHeard(page), { intervals: [100] }).toBeGreaterThan(0.3);
    await app.tap('name-play');
    expect(await isSilent(page)).toBe(true);
    const pausedAt = await secondsHeard(page);
    await app.tap('name-play');
    expect(await secondsHeard(page)).toBeGreaterThanOrEqual(pausedAt);
    expect(await isSilent(page)).toBe(false);
    await expect(app.get('name-play')).toHaveText(/Play/);
  });
});
