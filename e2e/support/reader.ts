import { expect } from './app';

/** The ayah's row begins where the list does. */
export async function expectAtTop(app, surah, ayah) {
  await expect
    .poll(async () => {
      const [list, row] = [app.get('ayat'), app.get(`ayah-${surah}-${ayah}`)];
      return Math.abs((await row.boundingBox()).y - (await list.boundingBox()).y);
    })
    .toBeLessThan(2);
}

/** The first ayah of which more than a sliver is in view. */
export function topAyah(page) {
  return page.evaluate(() => {
    const { x, y } = document.querySelector('[data-testid=ayat]').getBoundingClientRect();
    const row = document.elementFromPoint(x + 30, y + 48).closest('[data-testid^=ayah-]');
    return Number(row.dataset.testid.split('-')[2]);
  });
}

export async function scrollBy({ app, page }, pixels) {
  await app.get('ayat').hover();
  await page.mouse.wheel(0, pixels);
  // The list reports where it came to rest a moment later.
  await page.waitForTimeout(400);
}
