import { LAHORE, TORONTO } from '../tests/support/places';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.open({ stored: storedRecords({ places: [LAHORE, TORONTO] }) });
  await app.tap('today-place');
});

test('typing sends nothing until the search is submitted', async ({ app, page, nominatim }) => {
  await app.get('place-search').pressSequentially('Lahore');
  await page.clock.runFor(3000);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await app.tap('place-search-submit');
  await expect(app.get('place-result')).toHaveCount(2);
  expect(nominatim.requests.map(({ query }) => query.q)).toEqual(['Lahore']);
});

for (const [fault, answer, message] of [
  ['HTTP 429', (response) => response.writeHead(429).end(), 'Search unavailable, try later'],
  ['HTML', (response) => response.end('<h1>Sign in</h1>'), 'cannot be read'],
  ['an error object', (response) => response.end('{"error":"Bad request"}'), 'cannot be read'],
  ['a huge body', (response) => response.end(' '.repeat(5e6)), 'cannot be read'],
]) {
  test(`${fault} gives a message and the coordinate fields`, async ({ app, nominatim }) => {
    nominatim.answer = answer;
    await app.search('Lahore');
    await expect(app.get('search-problem')).toContainText(message);
    await expect(app.get('coordinate-lat')).toBeVisible();
    await expect(app.get('place-search')).toHaveValue('Lahore');
  });
}

test('a search that hangs ends after 8 seconds', async ({ app, page, nominatim }) => {
  nominatim.answer = () => {};
  await app.search('Lahore');
  await expect.poll(() => nominatim.requests.length).toBe(1);
  await page.clock.fastForward(8000);
  await expect(app.get('search-problem')).toContainText('Search needs a connection', {
    timeout: 5000,
  });
});

test('a slow answer does not replace a newer one', async ({ app, page, nominatim }) => {
  let answerLate;
  nominatim.answer = (_response, url, answerAsUsual) =>
    url.search.includes('Lahore') ? (answerLate = answerAsUsual) : answerAsUsual();
  await app.search('Lahore');
  await app.search('Toronto');
  await expect(app.get('place-result')).toContainText(['Toronto']);
  await Promise.all([page.waitForEvent('requestfinished'), answerLate()]);
  await page.clock.runFor(500);
  await expect(app.get('place-result')).toContainText(['Toronto']);
});

test('bad coordinates name their cause, save nothing and are still there on return', async ({
  app,
  page,
}) => {
  await app.tap('enter-coordinates');
  await app.get('coordinate-lon').fill('74');
  for (const [typed, message] of [
    ['', 'Enter a latitude'],
    ['91', 'between −90 and 90'],
    ['31.5x', 'not a number'],
    ['31.5 W', 'A latitude is N or S'],
  ]) {
    await app.get('coordinate-lat').fill(typed);
    await app.tap('coordinate-save');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.tap('back', 'today-place', 'enter-coordinates');
  await expect(app.get('coordinate-lat')).toHaveValue('31.5 W');
  await expect(app.get('saved-place')).toHaveCount(2);
});

test('a saved place can be made active, and deleting it leaves no times', async ({ app, page }) => {
  await app.get('saved-place').last().click();
  await app.tap('today-place');
  await app.get('edit-place').last().click();
  await app.tap('delete-place');
  await expect(page.getByRole('dialog')).toContainText('Times and alarms stop');
  await app.tap('confirm');
  await expect(app.get('saved-place')).toContainText(['Lahore']);
  await app.tap('back');
  await expect(page.getByRole('heading', { name: 'Choose a location' })).toBeVisible();
});

for (const name of ['<img src=x onerror=alert(1)> & co', 'لاہور، پنجاب (گھر)', 'W'.repeat(100)]) {
  test(`the name ${name.slice(0, 20)} is kept as text and fits`, async ({ app, page }) => {
    await app.tap('edit-place');
    await app.get('place-name').fill(name);
    await app.tap('back');
    await expect(app.get('edit-place').first()).toBeInViewport({ ratio: 1 });
    await app.tap('back');
    await page.goto('./');
    await expect(app.get('today-place')).toContainText(name);
    await expect(app.get('open-settings')).toBeInViewport({ ratio: 1 });
    const chevron = await app.get('today-place').locator('> *').last().boundingBox();
    expect(chevron.x + chevron.width).toBeLessThanOrEqual(
      (await app.get('open-settings').boundingBox()).x,
    );
  });
}

test('a name that is empty or too long is refused, and the old one stays', async ({
  app,
  page,
}) => {
  await app.tap('edit-place');
  await app.get('place-name').fill(' ');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await app.get('place-name').fill('x'.repeat(101));
  await expect(page.getByRole('alert')).toContainText('at most 100 characters');
  await app.tap('back');
  await expect(app.get('saved-place').first()).toContainText(LAHORE.name);
});

test('a place’s zone is shown and can be changed', async ({ app }) => {
  await app.tap('edit-place');
  await expect(app.get('place-zone')).toContainText('Asia/Karachi (UTC+5), where it is now 22:00');
  await app.tap('place-zone');
  await app.get('zone-search').fill(' São paulo');
  await app.tap('zone-America/Sao_Paulo');
  await expect(app.get('place-zone')).toContainText(
    'America/Sao Paulo (UTC−3), where it is now 14:00',
  );
  await app.tap('place-zone', 'zone-automatic');
  await expect(app.get('place-zone')).toContainText('Asia/Karachi');
});

test('the search service’s address can be changed', async ({ app, page, nominatim }) => {
  nominatim.unreachable = true;
  await app.tap('back', 'open-settings', 'open-advanced');
  await app.get('search-url').fill('http://search.example');
  await expect(page.getByRole('alert')).toContainText('starts with https://');
  await app.get('search-url').fill(` ${nominatim.url}/search/ `);
  await app.tap('back', 'back', 'today-place');
  await app.search('Toronto');
  await expect(app.get('place-result')).toHaveCount(1);
});

test('a position pasted in either field shows its nearest town before it is saved', async ({
  app,
}) => {
  await app.tap('enter-coordinates');
  await app.get('coordinate-lon').fill('52.48, 1.90');
  await expect(app.get('nearest-town')).toContainText(/Lowestoft.* 1\d km away/);
  await app.get('coordinate-lon').fill('Lat: 52.48, Long: –1.90');
  await expect(app.get('nearest-town')).toContainText('Birmingham, England');
  await app.tap('coordinate-save');
  await expect(app.get('today-place')).toContainText('Near Birmingham');
});

test('the same coordinates under another name are another place', async ({ app }) => {
  for (const name of ['Home', 'Office', 'Office']) {
    await app.tap('enter-coordinates');
    await app.get('coordinate-lat').fill('24, 46');
    await app.get('coordinate-name').fill(name);
    await app.tap('coordinate-save', 'today-place');
  }
  await expect(app.get('saved-place')).toHaveText([/Office/, /Home/, /Lahore/, /Toronto/]);
});

test('on a small phone the GPS problem is in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.tap('enter-coordinates', 'use-gps');
  await expect(app.get('gps-problem')).toBeInViewport({ ratio: 1 });
});
