import { LAHORE, TORONTO } from '../tests/support/places';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

const stored = storedRecords({ places: [LAHORE, TORONTO] });

test('the browser’s Back and Forward move through the pages and tabs', async ({ app, page }) => {
  await app.open({ stored });
  await app.tap('today-place', 'edit-place');
  await expect(app.get('place-name')).toBeVisible();
  await page.goBack();
  await expect(app.get('place-search')).toBeVisible();
  await page.goForward();
  await expect(app.get('place-name')).toBeVisible();
  await app.tap('back', 'back', 'tab-prayer-times');
  await expect(page).toHaveURL(/\?page=PrayerTimes$/);
  await page.goBack();
  await expect(app.get('tab-today')).toHaveAttribute('aria-selected', 'true');
});

test('a reload stays on the page, and Back still leads to Today', async ({ app, page }) => {
  await app.open({ stored });
  await app.tap('today-place');
  await app.get('edit-place').last().click();
  await expect(page).toHaveURL(/placeId=/);
  await page.reload();
  await expect(app.get('place-name')).toHaveValue('Toronto');
  await app.tap('back');
  await expect(app.get('fast-card')).toBeVisible();
});

for (const link of ['?page=Nowhere', '?page=EditPlace', '?page=ZonePicker&placeId=gone']) {
  test(`the link ${link} leads to Today`, async ({ app, page }) => {
    await app.open({ stored });
    await page.goto(`./${link}`);
    await expect(app.get('fast-card')).toBeVisible();
  });
}

test('a double tap on Back goes back one page', async ({ app, page }) => {
  await app.open({ stored });
  await app.tap('today-place', 'edit-place');
  await expect(app.get('place-name')).toBeVisible();
  await app.doubleTap('back');
  await page.clock.runFor(1000);
  await expect(app.get('place-search')).toBeVisible();
});

test('a place added in each of two tabs stays, and shows in the other', async ({
  app,
  page,
  context,
}) => {
  await app.open({ stored });
  const other = await context.newPage();
  await other.goto('./');
  const tabs = [page, other];
  for (const [index, tab] of tabs.entries()) {
    await tab.getByTestId('today-place').click();
    await tab.getByTestId('enter-coordinates').click();
    await tab.getByTestId('coordinate-lat').fill(`2${index}`);
    await tab.getByTestId('coordinate-lon').fill('50');
  }
  await Promise.all(tabs.map((tab) => tab.getByTestId('coordinate-save').click()));
  for (const tab of tabs) {
    await tab.getByTestId('today-place').click();
    await expect(tab.getByTestId('saved-place')).toHaveCount(4);
    await expect(tab.getByRole('radio', { checked: true })).toHaveCount(1);
  }
  await page.reload();
  await expect(app.get('saved-place')).toHaveCount(4);
});

test('a double click opens one page, and selects none of its text', async ({ app, page }) => {
  await app.open({ stored: storedRecords() });
  await app.tap('tab-library');
  await app.get('continue-reading').dblclick();
  await expect(app.get('ayah-1-1')).toBeVisible();
  expect(await page.evaluate(() => getSelection().toString())).toBe('');
});
