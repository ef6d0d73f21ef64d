import { idIn, recordingOf, unreliable } from '../tests/support/madeUpMp3';
import { inLahore } from '../tests/support/places';
import { verseAt } from '../tests/support/quranSources';
import { EVERY_ALARM } from '../tests/support/storedRecords';
import { expect } from './support/app';
import { setHidden, storedFiles, test, watchControls } from './support/recitations';
import { watchOutput } from './support/speaker';

const OFFER = ['listen-options', 'listen-download'];
const [FIRST, LAST] = [verseAt(4, 148).id, verseAt(5, 81).id];
const JUZ_6 = Array.from({ length: LAST - FIRST + 1 }, (_, at) => FIRST + at);

/** Each must be whole, and its own ayah's. */
async function storedIds(page) {
  const files = await storedFiles(page);
  expect(files.filter(([url, size]) => recordingOf(idIn(url)).length !== size)).toEqual([]);
  return files.map(([url]) => idIn(url)).sort((a, b) => a - b);
}

test('a juz downloads through three kills, plays offline and locked, and sehri rings over it', async ({
  app,
  page,
  context,
  service,
}) => {
  test.slow();
  await Promise.all([watchControls(page), watchOutput({ page })]);
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.startsWith('blob:')) this.playbackRate = 8;
      return play.call(this);
    };
  });
  const faulty = unreliable(FIRST + 4);
  // Past `reach` the service hangs, so that each kill finds files half fetched.
  let reach = FIRST;
  service.answer = (id) => (id > reach ? 'stalls' : faulty(id));
  await service.open('4:148', undefined, { ...EVERY_ALARM, now: inLahore('2027-02-13 04:00') });
  await app.tap(...OFFER, 'portion-juz');
  await expect(app.get('download-start')).toHaveText(/Download about 2\d MB/);
  expect(service.requests).toEqual([]);

  let stored = [];
  for (let kills = 0; kills < 3; kills++) {
    reach += 30;
    if (kills === 0) await app.tap('download-start');
    else await page.goto('./');
    await expect.poll(() => service.requests.some((url) => idIn(url) > reach)).toBe(true);
    await page.goto('./icon-192.png');
    expect(service.requests.map(idIn).filter((id) => stored.includes(id))).toEqual([]);
    const before = stored.length;
    stored = await storedIds(page);
    expect(stored.length).toBeGreaterThan(before + 10);
    service.requests = [];
  }
  reach = Infinity;
  await page.goto('./?page=Downloads');
  await expect(async () => {
    await page.clock.fastForward(21_000);
    await expect(app.get('download-status')).toContainText('Downloaded', { timeout: 1500 });
  }).toPass();
  expect([await storedIds(page), faulty.waiting.size]).toEqual([[1, ...JUZ_6], 0]);

  // Without a service worker, the texts have to be fetched before the signal goes.
  await page.goto('./?page=Reader&at=5:1');
  await app.tap('back', 'tab-library', 'continue-reading');
  await app.get('listen-4-148').waitFor();
  await context.route(`${service.url}/**`, (route) => route.abort('internetdisconnected'));
  await app.tap('listen');
  await setHidden(page, true);
  const titles = () => page.evaluate(() => window.titles);
  await expect.poll(titles, { timeout: 30_000 }).toContain('An-Nisa 4:170');

  await page.clock.setSystemTime(inLahore('2027-02-13 04:54'));
  await app.get('stop-ringing').waitFor();
  const sounding = () =>
    page.evaluate(() => window.sounds.filter(({ paused }) => !paused).map(({ src }) => src));
  await expect.poll(sounding).toEqual([expect.stringContaining('sehri')]);
  expect(await page.evaluate(() => navigator.mediaSession.metadata)).toBe(null);
  await setHidden(page, false);
  await app.tap('stop-ringing', 'listen');
  await setHidden(page, true);
  await expect(app.get('recitation-problem')).toContainText('needs a connection', {
    timeout: 90_000,
  });
  const heard = [...new Set(await titles())].map((title) => title.match(/(\d+):(\d+)/));
  expect(heard.map(([, surah, ayah]) => verseAt(+surah, +ayah).id)).toEqual([...JUZ_6, LAST + 1]);
});

test('a lost signal, a service closed to browsers and a full store are each said', async ({
  app,
  page,
  context,
  service,
}) => {
  await service.open('67:1');
  await app.tap(...OFFER);
  await context.setOffline(true);
  await app.tap('download-start');
  await expect(app.get('download-problem')).toContainText('cannot be reached');
  service.headers = {};
  await context.setOffline(false);
  await expect(app.get('download-problem')).toContainText('does not let a browser');

  await app.tap('download-pause');
  service.headers = { 'Access-Control-Allow-Origin': '*' };
  const devTools = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 40_000 });
  await app.tap('download-resume');
  await expect(app.get('download-problem')).toContainText('no room');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await app.tap('download-resume');
  await expect(app.get('download-status')).toContainText('Downloaded · 1 MB');
  expect(await storedIds(page)).toHaveLength(31);

  await app.tap('sheet-done', 'back', 'open-downloads', 'download-delete', 'confirm');
  await app.get('message-action').waitFor();
  expect(await storedIds(page)).toEqual([]);
});

test('two tabs fetch each recording once', async ({ app, page, context, service }) => {
  await service.open('2:1');
  const other = await context.newPage();
  await other.goto('./?page=Downloads');
  await other.getByTestId('message-action').waitFor();
  await page.bringToFront();
  await app.tap(...OFFER, 'portion-juz', 'download-start');
  await expect(other.getByTestId('download-status')).toContainText('Downloaded');
  expect([service.requests.length, new Set(service.requests).size]).toEqual([148, 148]);
});
