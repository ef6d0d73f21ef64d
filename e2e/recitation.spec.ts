import { expect } from './support/app';
import { expectAtTop } from './support/reader';
import { setHidden, test, watchControls } from './support/recitations';

const files = (reciter, ...ids) => ids.map((id) => `/ar.${reciter}/${id}.mp3`);

test('listening asks first, then follows into the next surah, and stops on leaving', async ({
  app,
  page,
  service,
}) => {
  await service.open('1:6', {});
  await app.tap('listen');
  await expect(app.get('stream-notice')).toContainText(new URL(service.url).host);
  await app.tap('cancel');
  expect(service.requests).toEqual([]);

  await app.tap('listen', 'confirm');
  await expect(app.get('ayah-2-4')).toHaveAttribute('aria-current', 'true');
  await app.tap('listen');
  await expect(app.get('listen')).toContainText('Play');
  const [, ayah] = /2:(\d+)/.exec(await app.get('listen').textContent());
  await expectAtTop(app, 2, ayah);
  expect(service.requests.slice(0, 6)).toEqual(files('alafasy', 6, 7, 1, 8, 9, 10));

  await app.tap('listen', 'back');
  await expect(app.get('continue-reading')).toContainText('Al-Baqarah');
  const heard = service.requests.length;
  await page.waitForTimeout(1200);
  expect(service.requests).toHaveLength(heard);
});

test('the page waits while it is hidden, and then shows the ayah that was reached', async ({
  app,
  page,
  service,
}) => {
  await service.open('2:5');
  service.answer = (id) => (id < 7 + 30 ? 200 : 404);
  await app.tap('listen');
  await setHidden(page, true);
  await app.get('recitation-problem').waitFor({ timeout: 40_000 });
  await expectAtTop(app, 2, 5);
  await setHidden(page, false);
  await expectAtTop(app, 2, 30);
});

test('a range is repeated by the chosen reciter', async ({ app, service }) => {
  await service.open('1:6');
  await app.tap('listen-options', 'reciter-husary', 'repeat-range', 'repeat-times-less');
  await app.tap('listen-start');
  await expect(app.get('listen')).toContainText('2 of 2');
  await expect(app.get('listen-stop')).toHaveCount(0);
  expect(service.requests).toEqual(files('husary', 6, 7, 6, 7));
});

test('each way of failing has its message, and playing again recovers', async ({
  app,
  page,
  context,
  service,
}) => {
  await service.open('2:5');
  const expectAfter = async (answer, message) => {
    service.answer = answer;
    await app.tap('listen');
    await expect(app.get('recitation-problem')).toContainText(message);
  };
  await expectAfter(404, 'no recording of this ayah');
  await expectAfter(403, 'refused');
  service.headers = {};
  await expectAfter(404, 'could not be played');
  await context.setOffline(true);
  await expectAfter(200, 'needs a connection');
  await context.setOffline(false);

  service.answer = 'never';
  await app.tap('listen');
  await expect(app.get('recitation-loading')).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect(app.get('recitation-problem')).toContainText('taking too long');

  service.answer = 200;
  await app.tap('listen');
  await expect(app.get('ayah-2-6')).toHaveAttribute('aria-current', 'true');
  await expect(app.get('recitation-problem')).toHaveCount(0);
});

test('it goes on in a hidden tab, and the bar follows the system’s controls', async ({
  app,
  page,
  service,
}) => {
  await watchControls(page);
  await service.open('2:1');
  await app.tap('listen');
  await setHidden(page, true);
  await expect(app.get('ayah-2-3')).toHaveAttribute('aria-current', 'true');
  const shown = () => page.evaluate(() => navigator.mediaSession.metadata?.artist);
  expect(await shown()).toBe('Mishary Alafasy');
  // A press between two ayat finds nothing to pause.
  await expect(async () => {
    await page.evaluate(() => window.controls.pause());
    await expect(app.get('listen')).toContainText('Play', { timeout: 500 });
  }).toPass();
  await page.evaluate(() => window.controls.play());
  await expect(app.get('listen')).toContainText('Pause');
  await setHidden(page, false);
  await app.tap('back');
  await expect.poll(shown).toBe(undefined);
});
