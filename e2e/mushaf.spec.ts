import { PRINTS } from '../src/services/core/quran/prints';
import { FACE_OF_PRINT, FONTS } from '../src/services/library/fontFiles';
import {
  HAS_PRINTS,
  NEEDS_PRINTS,
  setPages,
  undrawn,
  wordsOfLine,
} from '../tests/support/printSources';
import { quranUser } from '../tests/support/quranRecords';
import { verseAt } from '../tests/support/quranSources';
import { expect, test } from './support/app';
import { startRecitations } from './support/recitationStandIn';

test.skip(!HAS_PRINTS, NEEDS_PRINTS);

async function read(app, at, { reader, ...others } = {}) {
  await app.open({ stored: quranUser({ at, reader: { view: 'pages', ...reader }, ...others }) });
  await app.tap('tab-library', 'continue-reading');
  await app.get('mushaf-page').waitFor();
}

const lineAt = (app, number) => app.get('mushaf-line').nth(number - 1);
const marked = async (app) =>
  undrawn((await app.get('mushaf-page').getByTestId('marked-words').allTextContents()).join(''));

/** For each line: where its letters begin and end, and whether a word has wrapped or meets the next. */
const shapesOf = (app) =>
  app.get('mushaf-line').evaluateAll((lines) =>
    lines.map((line) => {
      const words = [...line.querySelectorAll('[dir=auto]')]
        .filter((text) => !/^\s[\s\u06d6-\u06dc]+$/.test(text.textContent))
        .map((word) => {
          const range = new Range();
          range.selectNodeContents(word);
          return range.getBoundingClientRect();
        });
      const { bottom } = line.getBoundingClientRect();
      const [first] = words;
      const isSound = words.every(
        (word, at) =>
          Math.abs(word.top - first.top) < 1 &&
          Math.abs(word.height - first.height) < 1 &&
          word.right <= (words[at - 1]?.left ?? Infinity),
      );
      return { right: first.right, left: words.at(-1).left, bottom, isSound };
    }),
  );

for (const print of PRINTS) {
  test(`Chromium sets every ${print} line as wide as it was measured`, async ({ app, page }) => {
    await read(app, '2:6', { reader: { print } });
    const lines = setPages(print)
      .flat()
      .filter(({ kind }) => kind === 'line');
    const words = [...new Set(lines.flatMap(wordsOfLine))];
    const ems = await page.evaluate(
      ([all, family]) => {
        const ruler = document.createElement('canvas').getContext('2d');
        Object.assign(ruler, { font: `100px ${family}`, direction: 'rtl' });
        return all
          .split('\n')
          .map((word) => ruler.measureText(word).width / 100)
          .join();
      },
      [words.join('\n'), FONTS[FACE_OF_PRINT[print]].family],
    );
    const widths = new Map(ems.split(',').map((width, at) => [words[at], Number(width)]));
    const errors = lines.map(
      (line) => wordsOfLine(line).reduce((sum, word) => sum + widths.get(word), 0) - line.ems,
    );
    // In ems. A line keeps a fifth spare for each word, and one that is narrower only spreads more.
    expect(Math.max(...errors)).toBeLessThan(0.3);
    expect(Math.min(...errors)).toBeGreaterThan(-1.2);
  });

  test(`the highest mark of any first line and the lowest of any last show, in ${print}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await read(app, '2:6', { reader: { print } });
    const pages = setPages(print).slice(2);
    for (const [end, side] of [
      [0, 'Ascent'],
      [-1, 'Descent'],
    ]) {
      const words = pages
        .flatMap((lines) => lines.at(end).runs ?? [])
        .flatMap((run) => run.words.map(({ text }) => text));
      // Any word of the line gives its font and its baseline.
      const word = app.get('mushaf-line').nth(end).locator('[dir=auto]').first();
      const ink = await word.evaluate(
        (text, [all, name]) => {
          const ruler = document.createElement('canvas').getContext('2d');
          const { fontSize, fontFamily } = getComputedStyle(text);
          Object.assign(ruler, { font: `${fontSize} ${fontFamily}`, direction: 'rtl' });
          const sizes = all.split('\n').map((each) => ruler.measureText(each));
          const reach = Math.max(...sizes.map((size) => size[`actualBoundingBox${name}`]));
          const range = new Range();
          range.selectNodeContents(text);
          const baseline = range.getBoundingClientRect().top + sizes[0].fontBoundingBoxAscent;
          return name === 'Ascent' ? baseline - reach : baseline + reach;
        },
        [words.join('\n'), side],
      );
      expect(ink).toBeGreaterThan((await app.get('mushaf-paper').boundingBox()).y);
      expect(ink).toBeLessThan(1180);
    }
  });

  test(`the first, widest and last ${print} pages fill a small phone and a tablet`, async ({
    app,
    page,
  }) => {
    const pages = setPages(print);
    const widths = pages.map((lines) => Math.max(...lines.map(({ ems = 0 }) => ems)));
    await app.open({ stored: quranUser({ at: '2:6' }) });
    for (const number of [1, widths.indexOf(Math.max(...widths)) + 1, pages.length]) {
      await page.goto(`./?page=Mushaf&print=${print}&number=${number}`);
      await expect(app.get('mushaf-line')).toHaveCount(pages[number - 1].length);
      for (const [width, height] of [
        [320, 568],
        [820, 1180],
      ]) {
        await page.setViewportSize({ width, height });
        await expect(async () => {
          const shapes = await shapesOf(app);
          const isOut = ({ left, right, bottom }) =>
            left < 2 || right > width - 2 || bottom > height;
          const isOffCentre = ({ left, right }) => Math.abs(left + right - width) > 8;
          expect(
            shapes.filter((line) => !line.isSound || isOut(line) || isOffCentre(line)),
          ).toEqual([]);
          const spans = shapes.map(({ left, right }) => (right - left) / width);
          expect(Math.max(...spans)).toBeGreaterThan(0.8);
          // Both prints end on a short line, but for the Indo-Pak's last surah.
          if (print === 'madinah' && number === 604) expect(spans.at(-1)).toBeLessThan(0.5);
        }).toPass({ timeout: 3000 });
      }
    }
  });
}

for (const locale of ['en', 'ur']) {
  test(`in ${locale}, swipes, keys and buttons all find the next page on the left`, async ({
    app,
    page,
  }) => {
    await read(app, '2:6', { settings: { locale } });
    const isAt = (number) => expect(app.get('mushaf-number')).toHaveText(`${number}`);
    const swipe = async (from, to) => {
      await page.mouse.move(from, 400);
      await page.mouse.down();
      await page.mouse.move(to, 405, { steps: 6 });
      await page.mouse.up();
    };
    await swipe(80, 300);
    await isAt(4);
    await page.keyboard.press('ArrowLeft');
    await isAt(5);
    await swipe(300, 80);
    await isAt(4);
    await page.keyboard.press('ArrowRight');
    await isAt(3);
    await expect(page.getByTestId('mushaf-page')).toHaveCount(1);
    await expect(app.get('back')).toHaveCount(0);

    await app.tap('mushaf-paper', 'mushaf-next');
    await isAt(4);
    const [next, previous] = await Promise.all(
      ['mushaf-next', 'mushaf-previous'].map((id) => app.get(id).boundingBox()),
    );
    expect(next.x).toBeLessThan(previous.x);
    // The controls hide no line.
    const last = await lineAt(app, 15).boundingBox();
    expect(last.y + last.height).toBeLessThan(next.y);

    await app.tap('mushaf-go-to');
    await page.keyboard.type('50');
    await page.keyboard.press('ArrowLeft');
    await isAt(4);
    await page.keyboard.press('Enter');
    await isAt(50);
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a finger turns the page and holds an ayah, and a double tap presses no control', async ({
    app,
    page,
  }) => {
    await read(app, '2:6');
    const devTools = await page.context().newCDPSession(page);
    const touch = (type, ...xs) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x) => ({ x, y: 60 })),
      });
    await touch('touchStart', 60);
    for (let x = 80; x < 300; x += 30) await touch('touchMove', x);
    await touch('touchEnd');
    await expect(app.get('mushaf-number')).toHaveText('4');
    await expect.poll(async () => (await app.get('mushaf-page').boundingBox()).x).toBe(0);

    await touch('touchStart', 200);
    await expect(app.get('ayah-2-17')).toBeVisible();
    await touch('touchEnd');
    await app.tap('sheet-done');

    // Listen comes up under the last line.
    await app.doubleTap('mushaf-line', 14);
    await expect(app.get('listen')).toBeVisible();
    await expect(app.get('stream-notice')).toHaveCount(0);
  });
});

test('a held ayah is marked and recited, and the recitation turns the page', async ({ app }) => {
  const service = await startRecitations({ seconds: 1 });
  await read(app, '2:6', { reader: { recitationUrl: service.url } });
  await lineAt(app, 15).click({ delay: 700 });
  await expect(app.get('ayah-2-16')).toBeVisible();
  expect(await marked(app)).toContain(undrawn(verseAt(2, 16).text));
  await app.tap('listen-2-16', 'confirm');
  await expect(app.get('mushaf-number')).toHaveText('4');
  await expect.poll(() => marked(app)).toContain(undrawn(verseAt(2, 17).text));

  // Whatever is on screen, a failure is shown.
  await app.tap('mushaf-paper');
  await expect(app.get('listen')).toHaveCount(0);
  service.answer = 404;
  await expect(app.get('recitation-problem')).toBeVisible({ timeout: 15_000 });
  await service.close();
});

test('memorising hides all but first words and end marks, and a tap shows one ayah', async ({
  app,
}) => {
  await read(app, '112:1');
  const shown = (line) =>
    lineAt(app, line)
      .locator('[dir=auto]')
      .evaluateAll(
        (words) => words.filter((word) => word.checkVisibility({ opacityProperty: true })).length,
      );
  await app.tap('mushaf-paper', 'memorise');
  await expect.poll(() => shown(4)).toBe(2);
  await lineAt(app, 4).click();
  await expect.poll(() => shown(4)).toBe(verseAt(112, 4).text.split(' ').length + 1);
  expect(await shown(9)).toBe(2);
  await app.tap('mushaf-head');
  await expect(app.get('memorise')).toHaveCount(0);
});

test('in large text a page keeps its ayat, and opens at the one that was sought', async ({
  app,
}) => {
  await read(app, '2:16', { reader: { textSize: 6 } });
  await expect(app.get('mushaf-line')).toHaveCount(0);
  await expect(app.get('marked-words').first()).toBeInViewport();
  const text = undrawn(await app.get('mushaf-page').textContent());
  const held = [5, 6, 16, 17].map((ayah) => text.includes(undrawn(verseAt(2, ayah).text)));
  expect(held).toEqual([false, true, true, false]);
});

for (const print of PRINTS) {
  test(`in large text each ${print} ayah’s number stands inside its rosette`, async ({ app }) => {
    await read(app, '2:255', { reader: { print, textSize: 6 } });
    const marks = app.get('mushaf-page').getByText(/^\s*\u06dd[\u0660-\u0669]{3}\s*$/);
    const ems = await marks.first().evaluate((mark) => {
      const range = new Range();
      range.selectNodeContents(mark);
      return range.getBoundingClientRect().width / parseFloat(getComputedStyle(mark).fontSize);
    });
    // Three digits beside it would more than double it.
    expect(ems).toBeLessThan(1.7);
  });
}
