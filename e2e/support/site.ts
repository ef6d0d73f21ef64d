import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { serve } from '../../tests/support/loopback';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
};

/** Serves dist/ from a folder of a site that a test can stop, or change with `rewrite`. */
export async function startSite(folder = '/') {
  const site = { rewrite: (_path, body) => body };
  const server = await serve(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://site');
    const path = pathname.slice(folder.length) || 'index.html';
    const body =
      pathname.startsWith(folder) && (await readFile(join('dist', path)).catch(() => {}));
    if (!body) return response.writeHead(404).end();
    response.writeHead(200, {
      'Content-Type': TYPES[extname(path)] ?? 'application/octet-stream',
      // Only the service worker can then answer a second visit.
      'Cache-Control': 'no-store',
    });
    response.end(site.rewrite(path, body));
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
