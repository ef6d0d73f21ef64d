// Stores the app, and the translations that are wanted. A new release waits until every tab of
// the old one is closed, and is installed only if all of that could be fetched.
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import type { PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { copyOf } from './copyOf';
import {
  answer,
  dropOtherReleases,
  storeTranslation,
  translationOf,
  wantedTranslations,
} from './translations';

declare const self: ServiceWorkerGlobalScope;

const BUILD = (self.__WB_MANIFEST as PrecacheEntry[]).map((file) => ({
  ...file,
  url: new URL(file.url, location.href).href,
}));
const RELEASE = BUILD.map(({ url }) => url);

const app = new PrecacheController({
  plugins: [{ cachedResponseWillBeUsed: async ({ cachedResponse }) => copyOf(cachedResponse) }],
});
app.addToCacheList(BUILD.filter(({ url }) => !translationOf(url)));

// Pages are linked by query, and no other address of the site is the app's.
registerRoute(new PrecacheRoute(app, { ignoreURLParametersMatching: [/./] }));
registerRoute(
  ({ url }) => translationOf(url.href) !== undefined,
  ({ url }) => answer(url.href),
);

async function install(event: ExtendableEvent): Promise<void> {
  await app.install(event);
  const wanted = await wantedTranslations();
  // Release 0.2 stored them all, and did not note which are in use.
  const keepsAll = wanted.length === 0 && self.registration.active;
  const codes = keepsAll ? new Set(RELEASE.flatMap((url) => translationOf(url) ?? [])) : wanted;
  for (const code of codes) await storeTranslation(code, RELEASE);
}

self.addEventListener('install', (event) => event.waitUntil(install(event)));

self.addEventListener('activate', (event) =>
  // The claim lets a first visit load its content from the store too, should the network go.
  event.waitUntil(
    Promise.all([app.activate(event), dropOtherReleases(RELEASE), self.clients.claim()]),
  ),
);

self.addEventListener('message', (event) => {
  const reply = (isStored: boolean) => () => event.ports[0]?.postMessage(isStored);
  event.waitUntil(storeTranslation(event.data as string, RELEASE).then(reply(true), reply(false)));
});
