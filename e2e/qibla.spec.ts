import { LONDON } from '../tests/support/places';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';
import { browserCompass } from './support/compass';

test.use({ timezoneId: 'Europe/London' });

const stored = storedRecords({ places: [LONDON] });
const angleOf = (layer) =>
  layer.evaluate(({ style }) => Math.round(parseFloat(style.transform.slice('rotate('.length))));

test('the needle follows the browser’s sensor', async ({ app, page }) => {
  const point = await browserCompass(page);
  await point(138);
  await app.open({ stored });
  await app.tap('open-qibla');
  // In London magnetic north is a degree east.
  await expect.poll(() => angleOf(app.get('qibla-needle'))).toBe(-20);
  await expect(page.getByTestId('announcement')).toHaveText('Turn 20° left');
  await point(118);
  await expect(app.get('qibla-advice')).toHaveText('Facing the Qibla');
  await expect.poll(async () => Math.abs(await angleOf(app.get('qibla-needle')))).toBe(0);
});

test('with no sensor the dial is north-up, and says so', async ({ app }) => {
  await app.open({ stored });
  await app.tap('open-qibla');
  await expect(app.get('no-compass')).toContainText('the dial does not turn');
  await expect(app.get('qibla-needle')).toHaveCount(0);
  expect(await angleOf(app.get('qibla-line'))).toBe(119);
});
