import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '../tests/support/loopback';
import { EVERY_ALARM, storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { readStorage } from './support/browserStorage';

test('a damaged record is reported and kept aside, and the rest opens', async ({ app, page }) => {
  await app.open({ stored: { ...storedRecords(), alarms: '{"format":1,"data":{"sehriEna' } });
  await expect(app.get('storage-damaged')).toContainText('saved alarms could not be read');
  await expect(app.get('fast-card')).toContainText('05:24');
  await app.tap('storage-damaged-action');
  await expect
    .poll(async () => Object.keys(await readStorage(page)))
    .toContainEqual(expect.stringMatching(/^damaged:alarms:/));
});

test('a full store is reported, and the change is saved once there is room', async ({
  app,
  page,
}) => {
  await app.open({ stored: storedRecords() });
  await app.tap('open-settings');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await app.tap('open-method', 'method-ISNA');
  await expect(app.get('save-failed')).toBeInViewport();

  await page.evaluate(() => window.makeRoom());
  await app.tap('save-failed-action');
  await expect(app.get('save-failed')).toHaveCount(0);
  expect((await readStorage(page)).places).toContain('ISNA');
});

for (const year of [1970, 2015, 2099]) {
  test(`a clock set to ${year} is pointed out, and every page still works`, async ({ app }) => {
    await app.open({ now: Date.UTC(year, 0, 1, 3), stored: storedRecords(EVERY_ALARM) });
    await expect(app.get('clock-warning')).toContainText(`1 January ${year}`);
    await app.tap('tab-calendar', 'calendar-timetable');
    await expect(app.get(/^timetable-/)).toHaveCount(30);
    await app.tap('back', 'tab-today', 'open-alarms');
    await expect(app.get('open-pending')).toContainText('Set until');
  });
}

test('a page whose code cannot be loaded offers a way back', async ({ app, page }) => {
  await page.route('**/Timetable-*', (route) => route.abort());
  await app.open({ stored: storedRecords() });
  await app.tap('open-timetable');
  await expect(page.getByRole('heading', { name: /could not be/ })).toBeVisible();
  await app.tap('back');
  await expect(app.get('fast-card')).toBeVisible();

  await page.unroute('**/Timetable-*');
  await app.tap('open-timetable');
  await expect(app.get('timetable-today')).toBeVisible();
});

test('pages far from Today open with the network gone, before the app is stored', async ({
  app,
  page,
  context,
}) => {
  await app.open({ stored: storedRecords() });
  const lastPage = page.waitForEvent('requestfinished', (request) =>
    /EditDhikr-/.test(request.url()),
  );
  await page.clock.fastForward(10_000);
  await lastPage;
  await context.setOffline(true);
  await app.tap('open-settings', 'open-method', 'open-mosque', 'open-import');
  await expect(app.get('table-text')).toBeVisible();
});

test('a tab whose code failed to load opens once it can', async ({ app, page }) => {
  await page.route('**/Calendar-*', (route) => route.abort());
  await app.open({ stored: storedRecords() });
  await app.tap('tab-calendar');
  await expect(app.get('message-action')).toBeVisible();
  await page.unroute('**/Calendar-*');
  await app.tap('message-action', 'tab-calendar');
  await expect(app.get('month-grid')).toBeVisible();
});

test('a text that failed to load is fetched again on a retry', async ({ app, page }) => {
  await page.route('**/outline.text-*', (route) => route.abort(), { times: 1 });
  await app.open({ stored: storedRecords() });
  await app.tap('tab-library', 'message-action');
  await expect(app.get('continue-reading')).toContainText('Al-Fatihah');
});

test('dist/ works when copied elsewhere and served as plain files from a subfolder', async ({
  app,
  page,
}) => {
  const root = mkdtempSync(join(tmpdir(), 'static-'));
  cpSync('dist', join(root, 'ramadan'), { recursive: true });
  const types = { html: 'text/html', js: 'text/javascript', css: 'text/css' };
  const server = await serve(({ url }, response) => {
    response.setHeader('Content-Type', types[url.split('.').pop()] ?? 'application/octet-stream');
    response.end(readFileSync(join(root, url)));
  });

  await page.clock.install({ time: Date.UTC(2027, 1, 12, 17) });
  await page.goto(`${server.url}/ramadan/index.html`);
  await app.tap('choose-city');
  await app.search('Lahore');
  await app.tap('place-result', 'onboarding-done');
  await expect(app.get('fast-card')).toContainText(/05:24.*17:48/);
  await server.close();
  rmSync(root, { recursive: true });
});

test('a change that a closing page had no time to write is there at the next visit', async ({
  app,
  page,
}) => {
  await app.open({ stored: storedRecords() });
  await app.tap('open-settings');
  await page.evaluate(() => (navigator.locks.request = () => new Promise(() => {})));
  await app.tap('open-method', 'method-ISNA');
  await page.goto('./?page=Settings');
  await expect(app.get('open-method')).toContainText('ISNA');
});
