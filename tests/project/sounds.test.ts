import { execFile, execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { WaveFile } from 'wavefile';
import { findRecording } from '../../scripts/sounds/recording';
import { serve } from '../support/loopback';

const RAW = 'android/app/src/main/res/raw';

// A stand-in recording: 30 s of silent MPEG-1 Layer III frames at 128 kbit/s and 44.1 kHz.
const MP3 = Buffer.concat(
  Array(1150).fill(Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00]), Buffer.alloc(413)])),
);
const sha256 = createHash('sha256').update(MP3).digest('hex');

let folder, server, userAgent;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'sounds-'));
  server = await serve((request, response) => {
    userAgent = request.headers['user-agent'];
    if (request.url === '/redirect') response.writeHead(302, { Location: '/azan' }).end();
    else if (request.url === '/azan') response.end(MP3);
    else if (request.url === '/huge') response.end(Buffer.alloc(5e6));
    else response.writeHead(404).end();
  });
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

function runTypeScript(args) {
  const env = { ...process.env, AZAN_FOLDER: folder, AZAN_URL: `${server.url}/azan` };
  return new Promise((done) => {
    execFile(
      process.execPath,
      [require.resolve('tsx/cli'), ...args],
      { cwd: folder, env },
      (error, _stdout, stderr) => done({ failed: Boolean(error), stderr }),
    );
  });
}

function describeWav(name) {
  const { fmt, data } = new WaveFile(readFileSync(join(folder, 'sounds', name)));
  return {
    format: `${fmt.audioFormat}/${fmt.bitsPerSample}`,
    seconds: data.chunkSize / fmt.byteRate,
  };
}

test('the recording comes from the folder when it is there', async () => {
  writeFileSync(join(folder, 'a.mp3'), MP3);
  const { mp3 } = await findRecording({
    files: [join(folder, 'a.mp3')],
    url: `${server.url}/missing`,
    sha256,
  });
  expect(mp3.equals(MP3)).toBe(true);
});

test('otherwise it is downloaded, through a redirect, by a client that names itself', async () => {
  const { mp3 } = await findRecording({
    files: [join(folder, 'a.mp3')],
    url: `${server.url}/redirect`,
    sha256,
  });
  expect(mp3.equals(MP3)).toBe(true);
  expect(userAgent).toMatch(/^RamadanPrayerTime/);
});

test.each([
  ['/missing', /HTTP 404/],
  ['/huge', /larger than/],
  ['/azan', /SHA-256/],
])('a bad download from %s is refused', async (path, problem) => {
  expect(await findRecording({ files: [], url: server.url + path, sha256: 'other' })).toEqual({
    problems: [expect.stringMatching(problem)],
  });
});

test('with the recording, every sound is written, and those for iOS are PCM under 30 s', async () => {
  writeFileSync(join(folder, 'a.mp3'), MP3);
  const script = `require(${JSON.stringify(resolve('scripts/sounds/writeSounds.ts'))}).writeSounds('.', require('fs').readFileSync('a.mp3'))`;
  expect(await runTypeScript(['--eval', script])).toMatchObject({ failed: false });
  expect(readdirSync(join(folder, RAW))).toEqual([
    'azan_full.mp3',
    'azan_short.wav',
    'chime.wav',
    'sehri.wav',
  ]);
  expect(['azan_short.wav', 'chime.wav', 'sehri.wav'].map(describeWav)).toEqual(
    [27.4, 3, 28].map((seconds) => ({ format: '1/16', seconds })),
  );
});

test('without it, a development build gets the tones and a line that says so', async () => {
  const { failed, stderr } = await runTypeScript([resolve('scripts/sounds/index.ts')]);
  expect([failed, stderr]).toEqual([
    false,
    expect.stringContaining('the chime plays in its place'),
  ]);
  expect(readdirSync(join(folder, RAW))).toEqual(['chime.wav', 'sehri.wav']);
  expect(readFileSync(join(folder, 'sounds/index.js'), 'utf8')).not.toContain('azan');
});

test('without it, a release build stops and says what to do', async () => {
  const { failed, stderr } = await runTypeScript([resolve('scripts/sounds/index.ts'), '--release']);
  expect([failed, stderr]).toEqual([
    true,
    expect.stringMatching(/release build needs the azan recording[^]*AZAN_FOLDER/),
  ]);
});

test('git ignores every sound that is written', () => {
  const paths = ['sounds/azan_full.mp3', 'sounds/azan_short.wav', `${RAW}/azan_full.mp3`];
  expect(
    execFileSync('git', ['check-ignore', ...paths], { encoding: 'utf8' })
      .trim()
      .split('\n'),
  ).toEqual(paths);
});
