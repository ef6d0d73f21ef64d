// Set SCREENSHOTS to a folder to keep a picture of each stop.
import { expect, test } from './support/app';
import { TOUR, visit } from './support/tour';

const LOOKS = {
  'light-390': { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  'dark-320': { colorScheme: 'dark', width: 320, height: 568, textScale: 1 },
  'large-text-320': { colorScheme: 'light', width: 320, height: 568, textScale: 2 },
};

async function seriousFindings(page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Text that leaves the window, and controls too small for a thumb. */
function layoutFaults(page) {
  return page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    const clipped = shown('[dir=auto]').filter(
      (text) => text.getBoundingClientRect().right > innerWidth + 1,
    );
    const small = shown(
      'button, input, [role=radio], [role=switch], [role=tab], [role=link]',
    ).filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      // Seven days side by side cannot each have 48 px of the narrowest phone.
      const least = control.closest('[data-testid=month-grid]') ? 44 : 47.5;
      return Math.min(width, height) < least;
    });
    return [...clipped, ...small].map((element) => element.outerHTML.slice(0, 200));
  });
}

for (const [lookName, { colorScheme, width, height, textScale }] of Object.entries(LOOKS)) {
  test.describe(lookName, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    });

    for (const [name, stop] of Object.entries(TOUR)) {
      test(`${name} is accessible and fits`, async ({ app, page, context }) => {
        await visit({ app, page, context }, stop, textScale);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${lookName}/${name}.png` });
        expect([...(await layoutFaults(page)), ...(await seriousFindings(page))]).toEqual([]);
      });
    }
  });
}

test('on a small phone, Today shows the fast and the alarm without scrolling', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await visit({ app, page, context }, TOUR.sehri);
  await expect(app.get('fast-card')).toBeInViewport({ ratio: 1 });
  await expect(app.get('open-alarms')).toBeInViewport({ ratio: 1 });
});
