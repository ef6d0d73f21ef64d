import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.open({ stored: storedRecords() }));

test('a rename is kept if the page closes while the field has focus', async ({ app, page }) => {
  await app.tap('today-place', 'edit-place');
  await app.get('place-name').fill('Home');
  await page.reload();
  await expect(app.get('place-name')).toHaveValue('Home');
});

test('the search address is saved by Enter, and its error goes with the reset', async ({
  app,
  page,
}) => {
  await app.tap('open-settings', 'open-advanced');
  await app.get('search-url').fill('search.example');
  await app.get('search-url').press('Enter');
  await expect(app.get('search-url')).toHaveValue('https://search.example');
  await app.get('search-url').fill('not an address');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.tap('search-url-reset');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('half an address is not stored by a reload, and a tap just after typing is not lost', async ({
  app,
  page,
}) => {
  await app.tap('open-settings', 'open-advanced');
  await app.get('recitation-url').fill('https://my');
  await app.tap('high-lat-seventh');
  await expect(app.get('high-lat-seventh')).toBeChecked();
  await page.goto('./?page=Advanced');
  await expect(app.get('recitation-url')).toHaveValue(/islamic\.network/);
});

test('the browser asks before a reload loses a form', async ({ app, page }) => {
  await app.tap('tab-library', 'open-tasbeeh', 'choose-dhikr', 'add-dhikr');
  await app.get('dhikr-name-field').fill('Mine');
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await expect(app.get('dhikr-name-field')).toHaveValue('Mine');
});
