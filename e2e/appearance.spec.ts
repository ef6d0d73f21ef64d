// SCREENSHOTS names a folder for a picture of each stop. EVERY_LOOK adds the slower checks.
import { LANGUAGES, LANGUAGE_CODES } from '../src/services/i18n/languages';
import { expect, test } from './support/app';
import { changeSettings, withSettings } from './support/browserStorage';
import { vocabularyOf, wordsIn } from './support/englishLeft';
import { isName } from './support/latinNames';
import { layoutFaults, ownTexts, seriousFindings } from './support/pageChecks';
import { STOP_OF_PAGE, TOUR, visit } from './support/tour';

const { SCREENSHOTS, EVERY_LOOK } = process.env;
const NARROW = { width: 320, height: 568 };
const OTHER_SCRIPTS = LANGUAGE_CODES.filter((code) => LANGUAGES[code].script !== 'Latn');
const LATIN = LANGUAGE_CODES.filter((code) => code !== 'en' && !OTHER_SCRIPTS.includes(code));
const VOCABULARY = Object.fromEntries(LATIN.map((code) => [code, vocabularyOf(code)]));

test.use({ deviceScaleFactor: SCREENSHOTS ? 2 : 1 });

async function inspect(page, look, name, withAxe = true) {
  await expect.poll(() => layoutFaults(page), { message: look, timeout: 3000 }).toEqual([]);
  if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${look}/${name}.png` });
  if (withAxe) expect(await seriousFindings(page), look).toEqual([]);
}

/** The page stays open, so this also shows that a change takes effect at once. */
async function inspectLanguages({ app, page }, { shows }, size, name, locales) {
  const latinWords = async () => [...new Set(wordsIn(await ownTexts(page)))];
  const inEnglish = await latinWords();
  for (const locale of locales) {
    await changeSettings(page, { locale });
    await expect(page.locator('html')).toHaveAttribute('lang', locale);
    await app.get(shows).first().waitFor();
    const isEnglish = LATIN.includes(locale)
      ? (word) => inEnglish.includes(word) && VOCABULARY[locale].lacks(word)
      : (word) => !isName(word);
    const english = async () => (await latinWords()).filter(isEnglish);
    await expect.poll(english, { message: locale, timeout: 3000 }).toEqual([]);
    await inspect(page, `${locale}-${size}`, name, Boolean(EVERY_LOOK));
  }
}

/** They share their code, so a stop takes just one, and always the same. */
const latinFor = (name) => (EVERY_LOOK ? LATIN : [LATIN[name.length % LATIN.length]]);

/** A message stays in the language that it was raised in, so such a stop begins in each. */
function stopsFor(name, stop) {
  if (!stop.raisesMessage) return [[name, stop, [...latinFor(name), ...OTHER_SCRIPTS]]];
  const stored = (locale) => ({
    ...stop.stored,
    settings: withSettings(stop.stored?.settings, { locale }),
  });
  return [
    [name, stop, []],
    ...OTHER_SCRIPTS.map((locale) => [
      `${name}-${locale}`,
      { ...stop, stored: stored(locale) },
      [locale],
    ]),
  ];
}

test('the fit check finds scripture past the window, and text cut off in a box', async ({
  page,
}) => {
  await page.setContent(`
    <p>Fits</p>
    <div style="height: 9px; overflow: auto"><p>Scrolls</p></div>
    <p dir="rtl" style="margin-left: 500px; width: 99px">Past the window</p>
    <p style="width: 20px; overflow: hidden">Narrow</p>
    <div style="width: 50px; height: 20px; overflow: hidden"><span>Too many lines</span></div>`);
  expect((await layoutFaults(page)).map((fault) => fault.split(': ')[1])).toEqual([
    'Past the window',
    'Narrow',
    'Too many lines',
  ]);
});

for (const code of LATIN) {
  test(`no string of ${code} is left in English`, () => {
    expect(VOCABULARY[code].untranslated).toEqual([]);
  });
}

test('every page has a stop on the tour', () => {
  expect(Object.values(STOP_OF_PAGE).filter((name) => !(name in TOUR))).toEqual([]);
});

const STOPS = Object.entries(TOUR).flatMap((entry) => stopsFor(...entry));
const isLookedAtWhole = ([name]) => EVERY_LOOK || Object.values(STOP_OF_PAGE).includes(name);

// A page's other states share most of its parts, so one visit has to do for each.
for (const [name, stop, locales] of STOPS.filter((each) => !isLookedAtWhole(each))) {
  test(`${name} is accessible, and fits at 200% text in two languages`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize(NARROW);
    await page.emulateMedia({ colorScheme: name.length % 2 ? 'dark' : 'light' });
    await visit({ app, page, context }, stop, 2);
    await inspect(page, 'large-text-320', name);
    const one = locales.filter((_, at) => at === (name.length >> 1) % locales.length);
    await inspectLanguages({ app, page }, stop, 'large-text-320', name, one);
  });
}

for (const [name, stop, locales] of STOPS.filter(isLookedAtWhole)) {
  test(`${name} is accessible and fits, in light and dark`, async ({ app, page, context }) => {
    await visit({ app, page, context }, stop);
    const [ownPage] = Object.entries(STOP_OF_PAGE).find(([, own]) => own === name) ?? [];
    if (ownPage) await expect(page).toHaveURL(new RegExp(`page=${ownPage}\\b`));
    await inspect(page, 'light-390', name);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize(NARROW);
    await inspect(page, 'dark-320', name);
    if (EVERY_LOOK) await inspectLanguages({ app, page }, stop, '320', name, locales);
  });

  test(`${name} fits at 200% text, and keeps no English in other languages`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize(NARROW);
    await visit({ app, page, context }, stop, 2);
    await inspect(page, 'large-text-320', name, Boolean(EVERY_LOOK));
    await inspectLanguages({ app, page }, stop, 'large-text-320', name, locales);
  });
}

for (const locale of LANGUAGE_CODES) {
  test(`on a small phone in ${locale}, Today shows the fast and the alarm without scrolling`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize(NARROW);
    await visit({ app, page, context }, TOUR.sehri);
    await changeSettings(page, { locale });
    await expect(page.locator('html')).toHaveAttribute('lang', locale);
    await expect(app.get('fast-card')).toBeInViewport({ ratio: 1 });
    await expect(app.get('open-alarms')).toBeInViewport({ ratio: 1 });
  });
}
