import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findDownloads } from '../../scripts/content/downloads';
import { serve } from '../support/loopback';

const DATA = Buffer.from('the right bytes');
const sha256 = createHash('sha256').update(DATA).digest('hex');

let folder, server, requests, progress;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'downloads-'));
  requests = [];
  progress = [];
  server = await serve((request, response) => {
    requests.push(request);
    if (request.url === '/redirect') response.writeHead(302, { Location: '/right' }).end();
    else if (request.url === '/right') response.end(DATA);
    else if (request.url === '/wrong') response.end('the wrong bytes');
    else if (request.url === '/huge') response.end(Buffer.alloc(5e6));
    else if (request.url === '/dead') request.socket.destroy();
    else response.writeHead(404).end();
  });
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const at = (path, file = 'a') => ({
  file,
  paths: [join(folder, file)],
  url: server.url + path,
  bytes: DATA.length,
  sha256,
});
const find = (downloads, offline = false) =>
  findDownloads(downloads, {
    cache: join(folder, 'cache'),
    offline,
    onProgress: (done, total) => progress.push([done, total]),
  });

test('a file comes from the folder when it is there', async () => {
  writeFileSync(join(folder, 'a'), DATA);
  expect((await find([at('/right')])).files.get('a')).toEqual(DATA);
  expect(requests).toEqual([]);
});

test('otherwise it is downloaded once, through a redirect, by a client that names itself', async () => {
  writeFileSync(join(folder, 'a'), 'a damaged copy');
  expect(await find([at('/redirect')])).toEqual({
    files: new Map([['a', DATA]]),
    problems: new Map(),
  });
  expect(requests[1].headers['user-agent']).toMatch(/^RamadanPrayerTime/);
  expect(progress).toEqual([[1, 1]]);

  expect((await find([at('/redirect')])).files.get('a')).toEqual(DATA);
  expect(requests).toHaveLength(2);
});

test.each([
  ['/missing', /HTTP 404/],
  ['/huge', /larger than/],
  ['/wrong', /SHA-256/],
])('a bad download from %s is refused, and the others go on', async (path, problem) => {
  const { files, problems } = await find([at(path), at('/right', 'b')]);
  expect([...files.keys()]).toEqual(['b']);
  expect([...problems]).toEqual([['a', [expect.stringMatching(problem)]]]);
});

test('offline, nothing is requested', async () => {
  expect((await find([at('/right')], true)).problems.size).toBe(1);
  expect(requests).toEqual([]);
});

test('with no answer, it gives up without trying each file', async () => {
  const { problems } = await find(Array.from({ length: 100 }, (_, n) => at('/dead', `f${n}`)));
  expect(problems.size).toBe(100);
  expect(requests.length).toBeLessThanOrEqual(8);
});
