import { TRANSLATION_CACHE } from './translationCache.web';

/** The worker carries on after this, so another try has less to fetch. */
const PATIENCE = 60_000;

function ask(worker: ServiceWorker, code: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error(`The translation ${code} could not be stored`));
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: isStored }) => (isStored ? resolve() : fail());
    setTimeout(fail, PATIENCE);
    worker.postMessage(code, [port2]);
  });
}

async function store(code: string): Promise<void> {
  // A worker that is being installed, now or with a later release, fills every such cache.
  await caches.open(TRANSLATION_CACHE + code);
  const { active, waiting } = await navigator.serviceWorker.ready;
  await Promise.all([active, waiting].map((worker) => worker && ask(worker, code)));
}

/** Resolves once this translation of the Quran works offline, if the rest of the app does. */
export async function storeTranslation(code: string): Promise<void> {
  const storing = store(code);
  // A first visit is not kept waiting, and a site without HTTPS stores nothing.
  if (navigator.serviceWorker?.controller) await storing;
  else storing.catch(() => undefined);
}
