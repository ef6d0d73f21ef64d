import { test as base, expect } from '@playwright/test';
import { startNominatim } from '../../tests/support/nominatimStandIn';
import { inLahore } from '../../tests/support/places';
import { seedStorage } from './browserStorage';

export { expect };

export const test = base.extend({
  // Requests for the public service are sent to the stand-in instead.
  nominatim: [
    async ({ context }, use) => {
      const standIn = await startNominatim();
      await context.route('https://nominatim.openstreetmap.org/**', async (route) => {
        if (standIn.unreachable) return route.abort('internetdisconnected');
        const { pathname, search } = new URL(route.request().url());
        await route
          .fetch({ url: standIn.url + pathname + search })
          .then(
            (response) => route.fulfill({ response }),
            () => route.abort(),
          )
          .catch(() => {});
      });
      await use(standIn);
      await standIn.close();
    },
    { auto: true },
  ],

  app: async ({ page, baseURL }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    // Pages further down the stack stay in the document.
    const get = (id) => page.getByTestId(id).filter({ visible: true });

    await use({
      get,
      async open({ now = inLahore('2027-02-12 22:00'), stored } = {}) {
        if (stored) await seedStorage(page, baseURL, stored);
        await page.clock.install({ time: now });
        await page.goto('./');
      },
      async tap(...ids) {
        for (const id of ids) await get(id).first().click();
      },
      /** Two taps on one spot, with a frame between them. */
      async doubleTap(id, index = 0) {
        await get(id).nth(index).hover();
        for (let count = 0; count < 2; count++) {
          await page.mouse.down();
          await page.mouse.up();
          await page.evaluate(() => new Promise(requestAnimationFrame));
        }
      },
      async search(text) {
        await get('place-search').fill(text);
        await get('place-search').press('Enter');
      },
      /** As after a sleep: the clock jumps, and each timer that came due fires once. */
      async jumpTo(instant) {
        await page.clock.fastForward(instant - (await page.evaluate(() => Date.now())));
      },
    });
    expect(errors).toEqual([]);
  },
});
