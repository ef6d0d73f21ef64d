import type { Shelves } from './shelfTypes';

/** A shelf is a cache of this name and its own. Another copy of the app may lie in another folder. */
const PREFIX = `recitations ${new URL('.', location.href).pathname} `;
/** The one that plays, the next, and the basmala between them. */
const HELD_FILES = 3;

const cacheOf = (shelf: string): Promise<Cache> => caches.open(PREFIX + shelf);
/** By shelf and file, the latest last. */
const addresses = new Map<string, string>();

function addressOf(key: string, blob: Blob): string {
  const address = addresses.get(key) ?? URL.createObjectURL(blob);
  addresses.delete(key);
  addresses.set(key, address);
  for (const [old, spent] of [...addresses].slice(0, -HELD_FILES)) {
    addresses.delete(old);
    URL.revokeObjectURL(spent);
  }
  return address;
}

export const shelves: Shelves = {
  isAvailable: isSecureContext,
  isShared: true,

  async files(shelf) {
    if (!(await caches.has(PREFIX + shelf))) return [];
    const requests = await (await cacheOf(shelf)).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },

  async write(shelf, file, bytes) {
    const headers = { 'Content-Type': 'audio/mpeg' };
    await (await cacheOf(shelf)).put(file, new Response(bytes, { headers }));
  },

  async sourceOf(shelf, file, size) {
    const blob = await (await caches.match(file, { cacheName: PREFIX + shelf }))?.blob();
    return blob?.size === size ? addressOf(`${shelf} ${file}`, blob) : undefined;
  },

  async remove(shelf, files) {
    const cache = await cacheOf(shelf);
    await Promise.all(files.map((file) => cache.delete(file)));
  },

  removeShelf: async (shelf) => void (await caches.delete(PREFIX + shelf)),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  alone: async (task) => void (await navigator.locks.request(PREFIX, task)),
};
