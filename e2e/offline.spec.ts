import { serve } from '../tests/support/loopback';
import { expect, test } from './support/app';
import { reopenAsNext, startSite, stored, update } from './support/site';

test.use({ serviceWorkers: 'allow' });

for (const folder of ['/', '/apps/ramadan/']) {
  test(`a second visit to ${folder} works with the server stopped`, async ({ app, page }) => {
    const site = await startSite(folder);
    await page.goto(site.url);
    await stored(page);
    await site.stop();

    await page.goto(site.url);
    await app.tap('onboarding-skip', 'open-settings');
    await expect(app.get('clock24')).toBeVisible();

    await page.goto(`${site.url}?page=Alarms`);
    await expect(page.getByRole('heading', { name: 'Alarms' })).toBeVisible();
  });
}

test('it can be installed, and requests to other hosts pass by its worker', async ({ page }) => {
  const site = await startSite('/apps/ramadan/');
  await page.goto(site.url);
  await stored(page);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Playwright's profiles are private ones, which never install anything.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { manifest } = await devTools.send('Page.getAppManifest');
  expect(manifest).toMatchObject({ startUrl: site.url, scope: site.url, display: 'kStandalone' });

  const other = await serve((_request, response) => response.end('other'));
  const answer = page.waitForResponse(`${other.url}/index.html`);
  await page.evaluate((url) => void fetch(url, { mode: 'no-cors' }), `${other.url}/index.html`);
  expect((await answer).fromServiceWorker()).toBe(false);
  await Promise.all([site.stop(), other.close()]);
});

test('an update leaves a page in use alone, and opens once that is closed', async ({
  app,
  page,
}) => {
  const site = await startSite();
  await page.goto(site.url);
  await stored(page);
  await app.tap('choose-city');
  await app.get('place-search').fill('half a wo');

  site.isNext = true;
  expect(await update(page)).toBe('installed');
  await site.stop();
  await expect(app.get('place-search')).toHaveValue('half a wo');
  await expect(page.locator('head[data-next]')).toHaveCount(0);

  await reopenAsNext(page, site.url);
});
