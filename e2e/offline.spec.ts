import { existsSync, readFileSync } from 'node:fs';
import { serve } from '../tests/support/loopback';
import { expect, test } from './support/app';
import { reopenAsNext, startStoredSite, update } from './support/site';

test.use({ serviceWorkers: 'allow' });

for (const folder of ['/', '/apps/ramadan/']) {
  test(`a second visit to ${folder} works with the server stopped`, async ({ app, page }) => {
    const site = await startStoredSite(page, { folder });
    await site.stop();

    await page.goto(site.url);
    await app.tap('onboarding-skip', 'open-settings');
    await expect(app.get('clock24')).toBeVisible();

    await page.goto(`${site.url}?page=Alarms`);
    await expect(page.getByRole('heading', { name: 'Alarms' })).toBeVisible();
  });
}

// The blank page itself comes too rarely to test for. docs/content.md says how to provoke it.
test('no script is handed over straight from the store, which Chromium can drop', async ({
  app,
  page,
}) => {
  const site = await startStoredSite(page);
  await site.stop();

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  const sources = new Set();
  devTools.on('Network.responseReceived', ({ type, response }) => {
    const folder = new URL(response.url).pathname.split('/')[1];
    if (type === 'Script') sources.add(`${folder} from ${response.serviceWorkerResponseSource}`);
  });
  await page.goto(`${site.url}?page=Reader&at=112:2`);
  await expect(app.get('ayah-112-2')).toBeVisible();
  await expect
    .poll(() => [...sources].sort())
    .toEqual(['assets from fallback-code', 'translations from fallback-code']);
});

test('it can be installed, and requests to other hosts pass by its worker', async ({ page }) => {
  const site = await startStoredSite(page, { folder: '/apps/ramadan/' });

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
  const site = await startStoredSite(page);
  await app.tap('choose-city');
  await app.get('place-search').fill('half a wo');

  site.isNext = true;
  expect(await update(page)).toBe('installed');
  await site.stop();
  await expect(app.get('place-search')).toHaveValue('half a wo');
  await expect(page.locator('head[data-next]')).toHaveCount(0);

  await reopenAsNext(page, site.url);
});

test('the short azan is stored as a small file that sounds as the phones’ does', async ({
  app,
  page,
}) => {
  test.skip(!existsSync('sounds/azan_full.mp3'), 'This build has no azan.');
  const site = await startStoredSite(page, { folder: '/apps/ramadan/', query: '?page=Settings' });
  await site.stop();
  const played = page.waitForRequest(/azan_short/);
  await app.tap('preview-short');

  const wav = readFileSync('sounds/azan_short.wav');
  const urls = [(await played).url(), `data:audio/wav;base64,${wav.toString('base64')}`];
  const [browsers, phones] = await page.evaluate(
    (urls) =>
      Promise.all(
        urls.map(async (url) => {
          const bytes = await (await fetch(url)).arrayBuffer();
          const size = bytes.byteLength;
          const sound = await new AudioContext().decodeAudioData(bytes);
          const energy = sound.getChannelData(0).reduce((sum, sample) => sum + sample ** 2, 0);
          return { size, seconds: sound.duration, decibels: 10 * Math.log10(energy) };
        }),
      ),
    urls,
  );
  expect(browsers.size).toBeLessThan(phones.size / 5);
  expect(Math.abs(browsers.seconds - phones.seconds)).toBeLessThan(0.1);
  expect(Math.abs(browsers.decibels - phones.decibels)).toBeLessThan(1);
  await expect(app.get('preview-failed')).toHaveCount(0);
});
