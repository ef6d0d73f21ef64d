// A page that closes takes its unfinished IndexedDB writes with it. localStorage writes at once.
import type { ClosingPage } from './tabTypes';

const KEY = 'ramadan-prayer-time:unsaved';

export const closingPage: ClosingPage = {
  leave(lastWords) {
    addEventListener('pagehide', () => {
      const text = lastWords();
      if (text !== undefined) localStorage.setItem(KEY, text);
    });
  },

  take() {
    const text = localStorage.getItem(KEY);
    localStorage.removeItem(KEY);
    return text;
  },
};
