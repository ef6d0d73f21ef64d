import { khatmRecords } from '../tests/support/khatmRecords';
import { HAS_PRINTS, NEEDS_PRINTS } from '../tests/support/printSources';
import { quranUser } from '../tests/support/quranRecords';
import { expect, test } from './support/app';
import { expectAtTop, scrollBy, topAyah } from './support/reader';

test.use({ viewport: { width: 360, height: 640 } });

test('with a khatm too, each way into the Quran is the second tap from Today', async ({ app }) => {
  await app.open({ stored: { ...quranUser({ at: '18:10' }), ...khatmRecords() } });
  await app.tap('tab-library');
  for (const id of ['continue-khatm', 'continue-reading', 'open-quran']) {
    await expect(app.get(id)).toBeInViewport({ ratio: 1 });
  }
});

test('a khatm is started for a date, read, reloaded and finished, with hurried taps', async ({
  app,
  page,
}) => {
  await app.open({ stored: quranUser({ at: '2:30', reader: { print: 'madinah' } }) });
  await app.tap('tab-library', 'open-khatm', 'start-khatm', 'khatm-start-1', 'khatm-goal-date');
  await app.get('khatm-date').fill('2027-02-21');
  // 2:30 begins page 6, which leaves 599 for ten days.
  await expect(app.get('khatm-pace')).toHaveText('About 60 pages a day, from today');
  await app.doubleTap('save-khatm');
  await expect(app.get('khatm-today')).toHaveText('Today: pages 6 to 65');

  await app.tap('continue-khatm');
  await expectAtTop(app, 2, 30);
  await expect(app.get('reader-note')).toHaveText('Khatm: 60 pages to go today');
  await scrollBy({ app, page }, 3000);
  const reached = await topAyah(page);
  expect(reached).toBeGreaterThan(30);
  await page.reload();
  await expectAtTop(app, 2, reached);

  await page.goto('./?page=Library');
  await expect(app.get('continue-reading')).toContainText('2:30');
  await app.tap('open-khatm');
  await app.doubleTap('finish-khatm');
  await expect(app.get('finished-khatm')).toHaveCount(1);
  await expect(app.get('undo')).toContainText('Your khatm is complete');
});

test('on Indo-Pak pages, turning moves it, “Go to page” does not, and the end finishes it', async ({
  app,
  page,
}) => {
  test.skip(!HAS_PRINTS, NEEDS_PRINTS);
  const reader = { print: 'indopak', view: 'pages' };
  await app.open({ stored: { ...quranUser({ reader }), ...khatmRecords() } });
  await app.tap('tab-library', 'open-khatm', 'khatm-set-position');
  await app.get('khatm-number').fill('608');
  await app.tap('save-khatm', 'continue-khatm', 'mushaf-paper', 'mushaf-next', 'mushaf-go-to');
  await app.get('page-number').fill('300');
  await app.tap('confirm');
  await page.keyboard.press('ArrowLeft');
  await app.tap('back-to-khatm', 'mushaf-paper');
  await expect(app.get('mushaf-go-to')).toContainText('609');

  await app.tap('mushaf-next');
  await expect(app.get('finish-khatm')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(app.get('undo')).toContainText('Your khatm is complete');
});
