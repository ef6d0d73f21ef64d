const FRAME = 192;

/** Silence, in 24 ms frames of MPEG-1 Layer III at 64 kbit/s and 48 kHz. */
export function madeUpMp3(frames = 12) {
  const bytes = Buffer.alloc(frames * FRAME);
  for (let at = 0; at < bytes.length; at += FRAME) bytes.set([0xff, 0xfb, 0x54, 0xc0], at);
  return bytes;
}

/** Lengths differ, so that a file kept under another ayah's name shows. */
export const recordingOf = (id) => madeUpMp3(12 + (id % 7));
export const idIn = (address) => Number(/(\d+)(-\d+)?\.mp3$/.exec(address)[1]);

const PAGE = Buffer.from(`<!doctype html><title>Sign in</title>${'<p>Welcome</p>'.repeat(300)}`);

/**
 * What a recitation service sends, for each way of answering: a status, or one of the names below.
 * `length` is what it declares, and `after` what then becomes of the connection.
 */
export function replyFor(answer, whole) {
  const half = whole.subarray(0, (whole.length >> 1) + 7);
  const replies = {
    200: { body: whole, length: whole.length },
    stalls: { body: half, length: whole.length, after: 'hangs' },
    cut: { body: half, length: whole.length, after: 'breaks' },
    'cut unseen': { body: half },
    'cut at source': { body: half, length: half.length },
    page: { body: PAGE, length: PAGE.length },
  };
  return { status: 200, ...(replies[answer] ?? { status: answer, body: PAGE }) };
}

/** Fails each of the first requests for some ayat, in every way that there is. */
export function unreliable(firstId) {
  const faults = ['never', 'stalls', 'cut', 'cut unseen', 'cut at source', 'page', 503, 'reset'];
  const waiting = new Map(faults.map((fault, index) => [firstId + 9 * index, fault]));
  const answer = (id) => {
    const fault = waiting.get(id) ?? 200;
    waiting.delete(id);
    return fault;
  };
  return Object.assign(answer, { waiting });
}
