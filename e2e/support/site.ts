import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { serve } from '../../tests/support/loopback';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
};

const HASHED_SCRIPT = /(-[\w-]{8})\.js/g;

/** The same build as a later release, in which each script has a new name. */
function asNextRelease(path, body) {
  if (!/\.(js|html)$/.test(path)) return body;
  return String(body)
    .replace(HASHED_SCRIPT, '$1.next.js')
    .replace('<head>', '<head data-next>')
    .replace(/"revision":"/g, '$&next');
}

/**
 * Serves dist/ from a folder of a site. A test can stop it, make it `isNext`, or have `intercept`
 * answer a request or hold it back. `requested` lists the paths that were asked for.
 */
export async function startSite(folder = '/') {
  const site = { isNext: false, requested: [], intercept: () => {} };
  const server = await serve(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://site');
    const path = pathname.slice(folder.length) || 'index.html';
    site.requested.push(path);
    await site.intercept(path, response);
    if (response.writableEnded || response.destroyed) return;

    const file = site.isNext ? path.replace(HASHED_SCRIPT, '.gone').replace('.next.', '.') : path;
    const body =
      pathname.startsWith(folder) && (await readFile(join('dist', file)).catch(() => {}));
    if (!body) return response.writeHead(404).end();
    response.writeHead(200, {
      'Content-Type': TYPES[extname(path)] ?? 'application/octet-stream',
      // Only the service worker can then answer a second visit.
      'Cache-Control': 'no-store',
      // As many hosts send. A stored file is then found only by a request with the same headers.
      Vary: 'Origin, Accept-Encoding',
    });
    response.end(site.isNext ? asNextRelease(path, body) : body);
  });
  return Object.assign(site, { url: server.url + folder, stop: server.close });
}

/** Resolves once the service worker has stored the build and answers for the page. */
export async function stored(page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    {
      timeout: 45_000,
    },
  );
}

/** Starts a site and visits it, until the browser has stored the app. */
export async function startStoredSite(page, { folder = '/', query = '' } = {}) {
  const site = await startSite(folder);
  await page.goto(site.url + query);
  await stored(page);
  return site;
}

/** Has the worker look for a new release, and resolves with how its installation ends. */
export function update(page) {
  return page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
    return installing.state;
  });
}

/** Closes the old release's page, and returns one of the next. */
export async function reopenAsNext(page, url) {
  await page.goto('about:blank');
  let next;
  await expect(async () => {
    await next?.close();
    next = await page.context().newPage();
    await next.goto(url);
    expect(await next.locator('head[data-next]').count()).toBe(1);
  }).toPass({ timeout: 20_000 });
  return next;
}

/** The path of each file in the browser's caches. */
export function storedFiles(page) {
  return page.evaluate(async () => {
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(({ url }) => new URL(url).pathname);
  });
}

export const translationsAmong = (paths) =>
  [...new Set(paths.flatMap((path) => path.match(/translations\/(\w+)/)?.[1] ?? []))].sort();
