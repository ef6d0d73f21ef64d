import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.open({ stored: storedRecords() });
  await app.tap('tab-calendar');
});

test('a swipe turns the month, and opens no day', async ({ app, page }) => {
  await app.get('day-13').hover();
  const { x, y } = await app.get('day-9').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 25, { steps: 8 });
  await page.mouse.up();
  await expect(app.get('pager-month')).toContainText('Shawwal 1448');
  await expect(app.get('tab-calendar')).toHaveAttribute('aria-selected', 'true');
});

test('a British browser starts the week on Monday', async ({ app }) => {
  await expect(app.get('weekdays')).toHaveText('MonTueWedThuFriSatSun');
});

test('a double tap on a day opens its times and nothing more, and a reload keeps the day', async ({
  app,
  page,
}) => {
  await app.doubleTap('day-14');
  await expect(app.get('pager-date')).toContainText('Sun 21 Feb 2027');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(app.get('pager-date')).toContainText('Sun 21 Feb 2027');
});
