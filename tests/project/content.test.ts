import { execFile, execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { WaveFile } from 'wavefile';
import { filesOf } from '../../scripts/content/modules';
import { asset, json, text } from '../../scripts/content/source';
import { assetFile, jsonFile, textFile } from '../../src/services/content/files';
import { serve } from '../support/loopback';

const RAW = 'android/app/src/main/res/raw';

let folder, server, requests;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'content-'));
  requests = 0;
  server = await serve((_request, response) => {
    requests++;
    response.writeHead(404).end();
  });
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

/** Runs in an empty folder, with every address on loopback. */
function runTypeScript(...args) {
  const env = {
    ...process.env,
    AZAN_FOLDER: folder,
    CONTENT_FOLDER: folder,
    AZAN_URL: `${server.url}/azan`,
    CONTENT_URL: server.url,
  };
  return new Promise((done) => {
    execFile(
      process.execPath,
      [require.resolve('tsx/cli'), ...args],
      { cwd: folder, env },
      (error, stdout, stderr) => done({ failed: Boolean(error), stdout, stderr }),
    );
  });
}
const runStep = (...flags) => runTypeScript(resolve('scripts/content/index.ts'), ...flags);

test('without downloads the step says what is absent, repeats no work, and stops a release', async () => {
  const first = await runStep('--offline');
  expect(first.failed).toBe(false);
  expect(first.stderr).toContain('the chime plays in their place');
  expect(requests).toBe(0);
  expect(readdirSync(join(folder, RAW))).toEqual(['chime.wav', 'sehri.wav']);
  expect(readFileSync(join(folder, 'sounds/index.js'), 'utf8')).not.toContain('azan');

  const written = statSync(join(folder, RAW, 'sehri.wav')).mtimeMs;
  expect((await runStep('--offline')).stdout).toBe('');
  expect(statSync(join(folder, RAW, 'sehri.wav')).mtimeMs).toBe(written);

  rmSync(join(folder, RAW, 'chime.wav'));
  expect((await runStep('--offline')).stdout).toBe('sounds: writing\n');
  expect(existsSync(join(folder, RAW, 'chime.wav'))).toBe(true);

  const release = await runStep('--release');
  expect(release.failed).toBe(true);
  expect(release.stderr).toMatch(
    /release build needs the azan recording[^]*HTTP 404[^]*AZAN_FOLDER/,
  );
});

test('with the recording, every sound is written, and those for iOS are PCM under 30 s', async () => {
  // A stand-in recording: 30 s of silent MPEG-1 Layer III frames at 128 kbit/s and 44.1 kHz.
  const script = `
    const { sounds } = require(${JSON.stringify(resolve('scripts/content/sources/sounds.ts'))});
    const { writeFiles } = require(${JSON.stringify(resolve('scripts/content/stamp.ts'))});
    const frame = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00]), Buffer.alloc(413)]);
    sounds
      .build(new Map([
        ['aaqib-azeez.mp3', Buffer.concat(Array(1150).fill(frame))],
        ['fajr-malmo.mp3', Buffer.alloc(1464264)],
      ]))
      .then((outputs) => writeFiles(new Map(outputs.map(({ name, data }) => [name, data]))));`;
  expect(await runTypeScript('--eval', script)).toMatchObject({ failed: false });
  expect(readdirSync(join(folder, RAW))).toEqual([
    'azan_fajr.mp3',
    'azan_full.mp3',
    'azan_short.wav',
    'chime.wav',
    'sehri.wav',
  ]);

  // Xcode adds the WAV files, so only the recording is left for Metro.
  const forIos = readFileSync(join(folder, 'sounds/index.ios.js'), 'utf8');
  expect(forIos.match(/from '\..*'/g)).toEqual(["from './azan_full.mp3'"]);

  const describeWav = (name) => {
    const { fmt, data } = new WaveFile(readFileSync(join(folder, 'sounds', name)));
    return {
      format: `${fmt.audioFormat}/${fmt.bitsPerSample}`,
      seconds: data.chunkSize / fmt.byteRate,
    };
  };
  expect(['azan_short.wav', 'chime.wav', 'sehri.wav', 'silence.wav'].map(describeWav)).toEqual(
    [27.4, 3, 28, 1].map((seconds) => ({ format: '1/16', seconds })),
  );
});

const FAJR = '../shared/content/fajr-malmo.mp3';
(existsSync(FAJR) ? test : test.skip)(
  'the Fajr azan plays for 231 s, and ends in a pause (needs its recording)',
  async () => {
    const script = `
      const { fajrAzan } = require(${JSON.stringify(resolve('scripts/sounds/fajrAzan.ts'))});
      const { MPEGDecoder } = require(${JSON.stringify(resolve('node_modules/mpg123-decoder/index.js'))});
      const decoder = new MPEGDecoder();
      decoder.ready.then(() => {
        const mp3 = fajrAzan(require('node:fs').readFileSync(${JSON.stringify(resolve(FAJR))}));
        const { channelData: [samples], sampleRate, errors } = decoder.decode(mp3);
        const power = (part) => part.reduce((sum, sample) => sum + sample ** 2, 0) / part.length;
        const lastDecibels = 10 * Math.log10(power(samples.slice(-sampleRate / 4)) / power(samples));
        console.log(JSON.stringify({ seconds: samples.length / sampleRate, lastDecibels, errors }));
      });`;
    const { seconds, lastDecibels, errors } = JSON.parse(
      (await runTypeScript('--eval', script)).stdout,
    );
    expect([Math.round(seconds), errors]).toEqual([231, []]);
    expect(lastDecibels).toBeLessThan(-20);
  },
);

test.each([
  ['mostly ASCII', { note: `${'a'.repeat(40)} “é” \\ \u2028 😀` }],
  ['Arabic', ['مَرْحَبًا', '"\n']],
])('JSON that is %s reads back unchanged', (_kind, value) => {
  const file = jsonFile('made/up');
  expect(file.read(json(file, value).data)).toEqual(value);
});

test('a file with a name that the app could not load is refused', () => {
  const named = (name) => text(textFile(name), '');
  expect(() => filesOf('made', [named('other/up')])).toThrow(/must start with "made\/"/);
  expect(() => filesOf('made', [named('made/../up')])).toThrow(/must start with/);
  expect(() => filesOf('made', [named('made/up'), named('made/up')])).toThrow(/twice/);
});

test('git ignores everything that is written', () => {
  const outputs = [text(textFile('made/up'), ''), asset(assetFile('made/a.mp3'), Buffer.alloc(1))];
  const paths = [
    ...filesOf('made', outputs).keys(),
    'content/.downloads/0',
    'sounds/azan_full.mp3',
    `${RAW}/azan_full.mp3`,
  ];
  const ignored = execFileSync('git', ['check-ignore', ...paths], { encoding: 'utf8' });
  expect(ignored.trim().split('\n')).toEqual(paths);
});
