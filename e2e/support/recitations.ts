import { quranUser } from '../../tests/support/quranRecords';
import { test as base } from './app';
import { startRecitations } from './recitationStandIn';

export const test = base.extend({
  service: async ({ app }, use) => {
    const service = await startRecitations();
    service.open = async (at, reader = { agreedUrl: service.url }, { now, ...user } = {}) => {
      const stored = quranUser({ at, ...user, reader: { recitationUrl: service.url, ...reader } });
      await app.open({ stored, now });
      await app.tap('tab-library', 'continue-reading');
    };
    await use(service);
    await service.close();
  },
});

/** As when the screen locks. */
export const setHidden = (page, hidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

/** Keeps the Media Session's handlers in `controls`, and each title that it shows in `titles`. */
export const watchControls = (page) =>
  page.addInitScript(() => {
    Object.assign(window, { controls: {}, titles: [] });
    navigator.mediaSession.setActionHandler = (action, handler) => {
      window.controls[action] = handler;
      if (handler && action === 'play') window.titles.push(navigator.mediaSession.metadata.title);
    };
  });

/** Each stored recording's name, and its true size. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const files = [];
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of name.startsWith('recitations') ? await cache.keys() : [])
        files.push([request.url, (await (await cache.match(request)).blob()).size]);
    }
    return files;
  });
