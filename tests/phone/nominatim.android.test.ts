// With real timers and real HTTP, against the stand-in on loopback.
import { startNominatim } from '../support/nominatimStandIn';
import { newPhone } from '../support/phone';
import { storedRecords } from '../support/storedRecords';

const realFetch = globalThis.fetch;
let standIn, service;

beforeEach(async () => {
  standIn = await startNominatim();
  newPhone({ stored: storedRecords({ settings: { searchUrl: standIn.url } }) }).startProcess();
  jest.useRealTimers();
  globalThis.fetch = realFetch;
  await require('../../src/services/startup/openStorage').openStorage();
  service = require('../../src/services/places/search');
});
afterEach(() => standIn.close());

const search = (text, { signal } = new AbortController()) => service.searchPlaces(text, signal);

test('requests name the app, keep a second apart, and are not repeated or sent once given up', async () => {
  const givenUp = new AbortController();
  const searches = [
    search('Lahore'),
    search('Lah', givenUp),
    search('A&limit=50#'),
    search('  lahore '),
  ];
  givenUp.abort();
  const [first, , , repeat] = await Promise.all(searches);

  expect(first.places[0]).toMatchObject({
    name: 'Lahore, Punjab, Pakistan',
    lat: 31.5656822,
    lon: 74.3141829,
  });
  expect(repeat).toEqual(first);
  const [one, two, ...others] = standIn.requests;
  expect([two.query, others]).toEqual([
    { q: 'A&limit=50#', limit: '5', format: 'jsonv2', 'accept-language': 'en' },
    [],
  ]);
  expect(two.at - one.at).toBeGreaterThan(500);
  expect(one.headers['user-agent']).toMatch(/^RamadanPrayerTime\/\d/);
});

test('a reverse lookup sends two decimals and asks for the town', async () => {
  expect(await service.lookUpName({ lat: 31.565712, lon: 74.314234 })).toBe(
    'Lahore, Punjab, Pakistan',
  );
  expect(standIn.requests[0].query).toMatchObject({ lat: '31.57', lon: '74.31', zoom: '10' });
});

test('a reverse lookup at sea has no name', async () => {
  expect(await service.lookUpName({ lat: 0, lon: -30 })).toBeUndefined();
});

const MEGABYTE = `["${'x'.repeat(1e6)}"]`;

test.each([
  ['HTTP 429', (response) => response.writeHead(429).end('<html>'), 'unavailable'],
  ['HTTP 403', (response) => response.writeHead(403).end('<html>'), 'unavailable'],
  ['a dropped connection', (response) => response.destroy(), 'offline'],
  ['HTML', (response) => response.end('<html>Sign in to the Wi-Fi</html>'), 'badAnswer'],
  ['an error object', (response) => response.end('{"error":{"code":400}}'), 'badAnswer'],
  ['a huge body', (response) => response.end(MEGABYTE), 'badAnswer'],
  [
    'a huge body of unstated length',
    (response) => response.write(MEGABYTE, () => response.end()),
    'badAnswer',
  ],
  [
    'places without coordinates',
    (response) => response.end('[null,{"lat":"","lon":null,"display_name":"X"}]'),
    'badAnswer',
  ],
  ['no places', (response) => response.end('[]'), 'noMatch'],
])('%s is reported', async (_case, answer, problem) => {
  standIn.answer = answer;
  expect(await search('Lahore')).toEqual({ problem });
});

test.each([
  [' ', 'empty'],
  ['x'.repeat(201), 'tooLong'],
])('a query that cannot work is refused without a request', async (text, problem) => {
  expect([await search(text), standIn.requests]).toEqual([{ problem }, []]);
});

test('an answer that is not sound is not remembered', async () => {
  standIn.answer = (response) => response.end('{"message":"maintenance"}');
  expect(await search('Lahore')).toEqual({ problem: 'badAnswer' });
  standIn.answer = undefined;
  expect((await search('Lahore')).places).toHaveLength(2);
});

test('an answer with no end is refused at the limit', async () => {
  standIn.answer = (response) => response.write(' '.repeat(300_000));
  expect(await search('Lahore')).toEqual({ problem: 'badAnswer' });
});

test.each([
  [['Lahore\n1. Fake\u202e row, Punjab, Pakistan'], ['Lahore 1. Fake row, Punjab, Pakistan']],
  [
    ['10, Downing Street, Westminster, London, England, SW1A 2AA, United Kingdom'],
    ['10 Downing Street, England, United Kingdom'],
  ],
  [
    ['Newport, Isle of Wight, England, United Kingdom', 'Newport, Essex, England, United Kingdom'],
    ['Newport, Isle of Wight, England, United Kingdom', 'Newport, Essex, England, United Kingdom'],
  ],
])('%j are named %j', async (addresses, names) => {
  const body = addresses.map((address) => ({ lat: '1', lon: '2', display_name: address }));
  standIn.answer = (response) => response.end(JSON.stringify(body));
  expect((await search('x')).places.map(({ name }) => name)).toEqual(names);
});
