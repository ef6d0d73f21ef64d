// The Quran's translations, each stored only once a page has wanted it.
import { TRANSLATION_CACHE } from '../../src/services/device/storage/translationCache.web';
import { copyOf } from './copyOf';

const FOLDER = new URL('translations/', location.href).href;

/** The code of the translation that a built file belongs to, if any. */
export function translationOf(url: string): string | undefined {
  return url.startsWith(FOLDER) ? url.slice(FOLDER.length).split('/')[0] : undefined;
}

export async function wantedTranslations(): Promise<string[]> {
  const names = (await caches.keys()).filter((name) => name.startsWith(TRANSLATION_CACHE));
  return names.map((name) => name.slice(TRANSLATION_CACHE.length));
}

async function storeFile(cache: Cache, url: string): Promise<void> {
  // A file's name holds its hash, so one that is here is current.
  if (await cache.match(url)) return;
  const response = await fetch(url);
  // Many hosts answer for a missing file with the site's front page.
  if (!response.ok || !response.headers.get('Content-Type')?.includes('javascript'))
    throw new Error(`${url} is not on the site`);
  await cache.put(url, response);
}

export async function storeTranslation(code: string, release: string[]): Promise<void> {
  const cache = await caches.open(TRANSLATION_CACHE + code);
  const files = release.filter((url) => translationOf(url) === code);
  // In turn, so that a slow one leaves the browser's few connections to other requests.
  for (const url of files) await storeFile(cache, url);
}

export async function dropOtherReleases(release: string[]): Promise<void> {
  for (const code of await wantedTranslations()) {
    const cache = await caches.open(TRANSLATION_CACHE + code);
    for (const { url } of await cache.keys()) if (!release.includes(url)) await cache.delete(url);
  }
}

export async function answer(url: string): Promise<Response> {
  const cacheName = `${TRANSLATION_CACHE}${translationOf(url)}`;
  return copyOf(await caches.match(url, { cacheName })) ?? fetch(url);
}
