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

  /** Each event names the fingers that it changes. */
  async function fingersOn(page, target) {
    const browser = await page.context().newCDPSession(page);
    const { x, y } = await target.boundingBox();
    return (type, id, slide = 0) =>
      browser.send('Input.dispatchTouchEvent', {
        type: `touch${type}`,
        touchPoints: [{ id, x: x + 60 + 90 * id, y: y + 200 - slide }],
      });
  }

  for (const [name, taps, target, count, shows] of [
    ['the tasbeeh', ['open-tasbeeh'], 'tasbeeh-tap', 'tasbeeh-count', '11'],
    [
      'a sitting',
      ['open-duas', 'sitting-afterPrayer', ...Array(4).fill('adhkar-next')],
      'adhkar-text',
      'adhkar-count',
      '11 of 33',
    ],
  ]) {
    test(`in ${name}, overlapping thumbs and a tap that slides all count`, async ({
      app,
      page,
      context,
    }) => {
      await openLibrary({ app, context });
      await app.tap(...taps);
      await app.get(target).click({ trial: true });
      const finger = await fingersOn(page, app.get(target));
      for (let pair = 0; pair < 5; pair++)
        for (const type of ['Start', 'End']) for (const id of [0, 1]) await finger(type, id);
      await finger('Start', 0);
      await finger('Move', 0, 25);
      await finger('End', 0, 25);
      await expect(app.get(count)).toHaveText(shows);
    });
  }

  test('a tap too many at the end does not land on what follows', async ({
    app,
    page,
    context,
  }) => {
    await openLibrary({ app, context });
    await app.tap('open-duas', 'sitting-evening', ...Array(19).fill('adhkar-next'));
    const { x, y } = await app.get('adhkar-done').boundingBox();
    await app.tap('adhkar-previous');
    await app.get('adhkar-text').click({ trial: true });
    // The cover's time must not run out on a busy machine.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    for (let tap = 0; tap < 4; tap++) await page.touchscreen.tap(x + 99, y + 5);
    await page.clock.resume();
    await page.waitForTimeout(500);
    await expect(app.get('adhkar-end')).toContainText('1 of 19');
  });

  test('scrolling a long dua does not count it', async ({ app, page, context }) => {
    await openLibrary({ app, context });
    await page.setViewportSize({ width: 320, height: 568 });
    await app.tap('open-duas', 'sitting-morning');
    await app.get('adhkar-tap').click({ trial: true });
    const before = await app.get('dua-title').boundingBox();
    const finger = await fingersOn(page, app.get('adhkar-text'));
    await finger('Start', 0);
    for (const slide of [20, 40, 60]) await finger('Move', 0, slide);
    await expect
      .poll(async () => (await app.get('dua-title').boundingBox()).y)
      .toBeLessThan(before.y);
    await finger('End', 0, 60);
    await expect(app.get('adhkar-place')).toContainText('1 of 19');
    await expect(app.get('adhkar-count')).toContainText('0 of');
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
