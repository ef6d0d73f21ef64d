import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { ensureDevotions } from './support/devotions';
import { isSilent, secondsHeard, watchOutput } from './support/speaker';

test.beforeEach(watchOutput);

async function openLibrary({ app, context }) {
  await ensureDevotions({ context });
  await app.open({ stored: storedRecords() });
  await app.tap('tab-library');
}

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
