// A page that closes takes its unfinished IndexedDB writes with it. localStorage writes at once.
import type { ClosingPage } from './tabTypes';

const PREFIX = 'ramadan-prayer-time:unsaved:';

export const closingPage: ClosingPage = {
  losesWrites: true,

  leave(lastWords) {
    let key = '';
    const keep = (): void => {
      const text = lastWords();
      if (text !== undefined) localStorage.setItem(key, text);
    };
    addEventListener('pagehide', () => {
      key = `${PREFIX}${Date.now()}-${Math.random()}`;
      keep();
      // A field saves itself as the page is hidden, which Chrome says only after this.
      addEventListener('visibilitychange', keep);
    });
    // A page that comes back from the browser's memory makes its own writes.
    addEventListener('pageshow', () => {
      removeEventListener('visibilitychange', keep);
      localStorage.removeItem(key);
    });
  },

  left: () =>
    Object.fromEntries(
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith(PREFIX))
        .map(([key, text]) => [key.slice(PREFIX.length), text]),
    ),

  forget: (id) => localStorage.removeItem(PREFIX + id),
};
