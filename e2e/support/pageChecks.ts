// What every page must be, in any look and language.

export async function seriousFindings(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** These end in "…" by design: a hadith's opening, a place's name, and what was just removed. */
const SHORTENED = /^(hadith-(\d+|of-the-day)|(today|qibla)-place|undo)$/;

/** Text, scripture too, that leaves the window or is cut off, and controls too small for a thumb. */
export function layoutFaults(page) {
  return page.evaluate((shortened) => {
    const testIdOf = (element) => element.closest('[data-testid]')?.dataset.testid;
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
      );
    /** Word by word, since a space at a line's end may hang outside. */
    const wordsOf = ({ childNodes }) =>
      [...childNodes]
        .filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
        .flatMap((node) =>
          [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getBoundingClientRect();
          }),
        );
    /** Whether a box hides one of them: the text's own, or any up to one that scrolls that way. */
    const isHidden = (text, words, overflow, [start, end], slack) => {
      for (let box = text; box !== document.body; box = box.parentElement) {
        const kind = getComputedStyle(box)[overflow];
        if (kind === 'auto' || kind === 'scroll') return false;
        const edges = box.getBoundingClientRect();
        const passes = (word) =>
          word[start] < edges[start] - slack || word[end] > edges[end] + slack;
        if (kind !== 'visible' && words.some(passes)) return true;
      }
      return false;
    };
    const clipped = shown('body *').filter((text) => {
      let words = wordsOf(text);
      if (words.length === 0) return false;
      if (shortened.test(testIdOf(text))) words = [text.getBoundingClientRect()];
      // A font's own height can pass its line's, with nothing drawn there.
      const leading = parseFloat(getComputedStyle(text).fontSize) / 2;
      return (
        words.some(({ left, right }) => left < -1 || right > innerWidth + 1) ||
        isHidden(text, words, 'overflowX', ['left', 'right'], 1) ||
        isHidden(text, words, 'overflowY', ['top', 'bottom'], leading)
      );
    });
    const small = shown(
      'button, input, [role=radio], [role=switch], [role=tab], [role=link]',
    ).filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      // Seven days side by side cannot each have 48 px of the narrowest phone.
      const least = control.closest('[data-testid=month-grid]') ? 44 : 47.5;
      return Math.min(width, height) < least;
    });
    const named = (fault) => (element) =>
      `${fault} in ${testIdOf(element)}: ${element.textContent.slice(0, 80)}`;
    return [...clipped.map(named('Cut off')), ...small.map(named('Too small'))];
  }, SHORTENED);
}

/** What is shown or spoken, but for text that is marked as another language. */
export function ownTexts(page) {
  return page.evaluate(() => {
    const own = [...document.body.querySelectorAll('*')].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        element.closest('[lang]') === document.documentElement,
    );
    return own.flatMap((element) => [
      element.getAttribute('aria-label') ?? '',
      element.getAttribute('placeholder') ?? '',
      ...[...element.childNodes].map((node) => (node.nodeType === Node.TEXT_NODE ? node.data : '')),
    ]);
  });
}
