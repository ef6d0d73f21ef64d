// Tells a whole MP3 from a cut one or a web page, by walking its frames (ISO 11172-3 and 13818-3).

const KILOBITS = {
  mpeg1: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  later: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
const HERTZ = [44100, 48000, 32000];
/** What the sample rate is divided by, for each value of the version's bits. */
const DIVISORS = [4, 0, 2, 1];
const HEADER = 4;
const ID3V1 = 128;
/** By chance, other data can look like a frame or two. */
const MIN_FRAMES = 8;

function says(bytes: Uint8Array, at: number, word: string): boolean {
  return [...word].every((letter, index) => bytes[at + index] === letter.charCodeAt(0));
}

function numberAt(bytes: Uint8Array, at: number, base: number): number {
  return bytes.subarray(at, at + 4).reduce((sum, byte) => sum * base + byte, 0);
}

/** Zero where no Layer III frame begins. */
function frameLength(bytes: Uint8Array, at: number): number {
  const [kind, rates] = [bytes[at + 1] ?? 0, bytes[at + 2] ?? 0];
  if (bytes[at] !== 0xff || (kind & 0xe6) !== 0xe2) return 0;
  const divisor = DIVISORS[(kind >> 3) & 3];
  const kilobits = (divisor === 1 ? KILOBITS.mpeg1 : KILOBITS.later)[rates >> 4];
  const hertz = HERTZ[(rates >> 2) & 3];
  if (!divisor || !kilobits || !hertz) return 0;
  const padding = (rates >> 1) & 1;
  return Math.floor(((divisor === 1 ? 144 : 72) * kilobits * 1000 * divisor) / hertz) + padding;
}

/** Most encoders count the frames in the first one, after its side information. */
function promisedFrames(bytes: Uint8Array, first: number): number {
  const tag = [13, 21, 36]
    .map((offset) => first + offset)
    .find((at) => says(bytes, at, 'Xing') || says(bytes, at, 'Info'));
  return tag !== undefined && numberAt(bytes, tag + 4, 256) & 1 ? numberAt(bytes, tag + 8, 256) : 0;
}

export function isWholeMp3(bytes: Uint8Array): boolean {
  const start = says(bytes, 0, 'ID3') ? 10 + numberAt(bytes, 6, 128) : 0;
  let [first, frames, framed, end] = [-1, 0, 0, start];
  for (let at = start; at < bytes.length;) {
    const length = frameLength(bytes, at);
    // After padding or a tag, a header counts only if another follows it.
    if (length === 0 || (at !== end && frameLength(bytes, at + length) === 0)) {
      at++;
      continue;
    }
    if (first < 0) first = at;
    [frames, framed] = [frames + 1, framed + length];
    end = at += length;
  }
  if (frames < MIN_FRAMES || framed < (bytes.length - start) / 2) return false;
  // A closing tag shows that the end arrived, however the sound before it was trimmed.
  if (says(bytes, bytes.length - ID3V1, 'TAG')) return true;
  const left = bytes.length - end;
  const isCutInHeader = left > 0 && left < HEADER && bytes[end] === 0xff;
  return left >= 0 && !isCutInHeader && frames >= promisedFrames(bytes, first);
}
