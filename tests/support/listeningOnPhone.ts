import { idIn, recordingOf, replyFor } from './madeUpMp3';
import { newPhone } from './phone';
import { quranUser } from './quranRecords';
import { storedText } from './storedRecords';

export const ADDRESS = 'https://recitations.test/audio';
const LATENCY = 100;

/** The service as a phone's `fetch` shows it: no time limit, and a short body with no error. */
function serviceOn(phone) {
  const service = { requests: [], answer: 200, open: 0, mostOpen: 0 };
  globalThis.fetch = async (url, { method = 'GET', signal }) => {
    const { generation } = phone.life;
    const failure = new TypeError('fetch failed');
    const never = new Promise((_resolve, reject) => {
      const abort = () => generation === phone.life.generation && reject(failure);
      if (signal.aborted) abort();
      signal.addEventListener('abort', abort);
    });
    never.catch(() => {});
    const id = idIn(url);
    const isChosen = typeof service.answer === 'function';
    if (service.answer === 'offline') throw failure;
    if (method === 'HEAD') return { status: isChosen ? 200 : service.answer };

    service.requests.push(id);
    const answer = isChosen ? service.answer(id) : service.answer;
    service.mostOpen = Math.max(service.mostOpen, ++service.open);
    await new Promise((resolve) => setTimeout(resolve, LATENCY));
    service.open--;
    if (answer === 'never' || signal.aborted) return never;
    if (answer === 'reset') throw failure;

    const { status, body, length, after } = replyFor(answer, recordingOf(id));
    const chunks = [body.subarray(0, 500), body.subarray(500)];
    const read = async () => {
      if (chunks.length > 0) return { done: false, value: chunks.shift() };
      if (after === 'breaks' && phone.isAndroid) throw failure;
      return after === 'hangs' ? never : { done: true };
    };
    const headers = { get: () => length?.toString() ?? null };
    return { status, headers, body: { getReader: () => ({ read }) } };
  };
  return service;
}

/** A phone with the reader open, whose user has agreed to the service. */
export async function listener({ reader, records = {}, ...user }, options) {
  const stored = quranUser({
    ...user,
    reader: { recitationUrl: ADDRESS, agreedUrl: ADDRESS, ...reader },
  });
  for (const [key, data] of Object.entries(records)) stored[key] = storedText(data);
  const phone = newPhone({ stored, ...options });
  phone.service = serviceOn(phone);
  await phone.open();
  await phone.tap('tab-library', 'continue-reading');
  return phone;
}

/** Lets the system do something to the sound, and the app hear of it. */
export async function happen(phone, event) {
  await phone.testing.act(async () => void event(phone.audio));
  await phone.wait(0);
}

const player = ({ open }) => open.at(-1);
export const sound = (phone) => happen(phone, (audio) => player(audio).sound());
export const fail = (phone) => happen(phone, (audio) => player(audio).fail());

/** Plays recordings through until the app stops asking, and returns their ayat's ids. */
export async function hear(phone, limit) {
  const before = phone.audio.heard.length;
  for (let count = 0; count < limit && player(phone.audio)?.isPlaying; count++) {
    if (phone.service.answer === 'offline' && player(phone.audio).source.startsWith('http')) {
      await fail(phone);
      continue;
    }
    await sound(phone);
    await happen(phone, (audio) => player(audio).finish());
  }
  return phone.audio.heard.slice(before).map(idIn);
}

/** The ids of the stored recordings. Each must be whole, and its own ayah's. */
export function storedIds(phone) {
  const stored = Object.entries(phone.files).filter(([uri]) => uri.includes('/recitations/'));
  const wrong = stored.filter(([uri, bytes]) => !recordingOf(idIn(uri)).equals(bytes));
  expect(wrong.map(([uri]) => uri)).toEqual([]);
  return stored.map(([uri]) => idIn(uri)).sort((a, b) => a - b);
}

/** An ayah goes on sounding, and the app's timers running, over the last minute before `instant`. */
export async function playUntil(phone, instant) {
  await phone.runUntil(instant - 65_000);
  while (Date.now() < instant) {
    await happen(phone, (audio) => player(audio)?.report());
    await phone.wait(5000);
    await phone.runUntil(Date.now());
  }
}
