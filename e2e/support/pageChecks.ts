// What every page must be, in any look and language.

export async function seriousFindings(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Text that leaves the window, and controls too small for a thumb. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    const clipped = shown('[dir=auto]').filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    });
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

/** The Latin words that are shown or spoken, but for text that is marked as another language. */
export function latinWords(page) {
  return page.evaluate(() => {
    const own = [...document.body.querySelectorAll('*')].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        element.closest('[lang]') === document.documentElement,
    );
    const texts = own.flatMap((element) => [
      element.getAttribute('aria-label') ?? '',
      element.getAttribute('placeholder') ?? '',
      ...[...element.childNodes].map((node) => (node.nodeType === Node.TEXT_NODE ? node.data : '')),
    ]);
    return [...new Set(texts.join(' ').match(/\p{Script=Latin}{3,}/gu))];
  });
}
