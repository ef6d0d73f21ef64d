import { LANGUAGE_CODES } from '../src/services/i18n/languages';
import { quranUser } from '../tests/support/quranRecords';
import { verseAt } from '../tests/support/quranSources';
import { storedRecords } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

const leftOf = async (locator) => (await locator.boundingBox()).x;

test.describe('on an Arabic phone in Cairo', () => {
  test.use({ locale: 'ar-EG', timezoneId: 'Africa/Cairo' });

  test('onboarding, a sehri alarm and the reader are in Arabic, from the right', async ({
    app,
    page,
    nominatim,
  }) => {
    const chunks = [];
    page.on('request', (request) => chunks.push(request.url().split('/').pop()));
    await app.open({ now: Date.parse('2027-02-12T22:00+02:00') });
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await app.tap('choose-city');
    await app.search('Toronto');
    await expect.poll(() => nominatim.requests[0]?.query['accept-language']).toBe('ar');
    await app.get('place-search').fill('القاهرة');
    await app.tap('place-result', 'onboarding-done');
    await expect(app.get('today-dates')).toContainText('رمضان 1448');
    expect(await leftOf(app.get('tab-today'))).toBeGreaterThan(
      await leftOf(app.get('tab-library')),
    );
    const others = LANGUAGE_CODES.filter((code) => code !== 'ar');
    expect(chunks.filter((name) => others.includes(name.split(/[-.]/)[0]))).toEqual([]);

    await app.tap('open-alarms', 'sehri-switch', 'open-pending');
    const id = await app
      .get(/^pending-sehri/)
      .first()
      .getAttribute('data-testid');
    await app.tap('back', 'back');
    await app.jumpTo(Date.parse(id.replace('pending-sehri-', '')));
    await expect(page.getByRole('dialog')).toContainText('السحور');
    await app.tap('stop-ringing', 'tab-library', 'open-quran', 'surah-1');
    await expect(app.get('mushaf-head')).toContainText('الفاتحة');
    await app.tap('mushaf-paper', 'reader-display', 'view-ayat', 'sheet-done');
    await expect(app.get('ayah-1-2').getByTestId('arabic')).toHaveText(verseAt(1, 2).text);
    await expect(app.get('translation')).toHaveCount(0);
  });

  test('a user of 0.1 keeps English until they choose', async ({ app }) => {
    await app.open({ stored: storedRecords() });
    await expect(app.get('fast-fajr')).toContainText('Sehri ends');
  });
});

test('the first page changes language at once, and the choice lasts', async ({ app, page }) => {
  await app.open();
  await app.tap('open-language', 'language-tr', 'back');
  await expect(app.get('open-language')).toContainText('Türkçe');
  await app.tap('choose-city');
  await app.get('place-search').fill('ISPARTA');
  await app.tap('place-result', 'onboarding-done');
  await page.goto('./');
  await expect(app.get('today-maghrib')).toContainText('Akşam');
  await app.tap('tab-library', 'open-quran', 'surah-1');
  await expect(app.get('translation').first()).toHaveAttribute('lang', 'tr');
});

test('from the right, swipes, steppers and a countdown’s units are mirrored, and a sign is not', async ({
  app,
  page,
}) => {
  await app.open({
    now: Date.UTC(2027, 0, 20),
    stored: storedRecords({ settings: { locale: 'ur' }, offsets: { asr: -12 } }),
  });
  const unit = (name) => leftOf(app.get('ramadan-countdown').getByText(name));
  expect(await unit('منٹ')).toBeLessThan(await unit('دن'));

  await app.tap('tab-prayer-times', 'row-asr');
  expect(await leftOf(app.get('offset-asr-more'))).toBeLessThan(
    await leftOf(app.get('offset-asr-less')),
  );
  const isSignFirst = await app.get('offset-asr').evaluate(({ firstChild: text }) => {
    const leftAt = (character) => {
      const range = new Range();
      range.setStart(text, text.data.indexOf(character));
      range.setEnd(text, text.data.indexOf(character) + 1);
      return range.getBoundingClientRect().left;
    };
    return leftAt('−') < leftAt('1');
  });
  expect(isSignFirst).toBe(true);

  const { y } = await app.get('row-sunrise').boundingBox();
  await page.mouse.move(100, y + 30);
  await page.mouse.down();
  await page.mouse.move(300, y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(app.get('pager-date')).toContainText('21 جنوری');
});

test('Bengali starts with its own digits, and can have Western ones', async ({ app }) => {
  await app.open({ stored: storedRecords({ settings: { locale: 'bn' } }) });
  await expect(app.get('fast-fajr')).toContainText('০৫:২৪');
  await app.tap('open-settings', 'open-language', 'digits-western', 'back', 'back');
  await expect(app.get('fast-fajr')).toContainText('05:24');
});

test('English says suhoor in Toronto, but leaves the user’s own words alone', async ({ app }) => {
  await app.open();
  await app.tap('choose-city');
  await app.get('place-search').fill('Toronto');
  await app.tap('place-result', 'onboarding-done');
  await expect(app.get('open-alarms')).toContainText('Suhoor alarm is off');
  await app.tap('today-place', 'edit-place');
  await app.get('place-name').fill('Sehri house');
  await app.tap('back', 'back');
  await expect(app.get('today-place')).toContainText('Sehri house');
  await app.tap('open-settings', 'open-method');
  await expect(app.get('method-ISNA')).toContainText('Suhoor ends');
  await app.tap('back', 'open-language', 'meal-word-sehri', 'back', 'back');
  await expect(app.get('open-alarms')).toContainText('Sehri alarm is off');
});

for (const locale of ['en', 'ur']) {
  test(`in ${locale}, Arabic stands at the right and English at the left`, async ({
    app,
    page,
  }) => {
    await app.open({ stored: quranUser({ settings: { locale }, reader: { translation: 'en' } }) });
    await page.goto('./?page=Reader&at=1:2');
    await expect(app.get('arabic').first()).toHaveCSS('text-align', 'right');
    await expect(app.get('translation').first()).toHaveCSS('text-align', 'left');
  });
}
