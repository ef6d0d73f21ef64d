// Changes an MP3's volume without encoding it again, through each granule's global gain.
// The layout is that of ISO/IEC 11172-3 for stereo Layer III, which all the recordings are.

/** One step of the global gain. */
export const STEP_DB = 20 * Math.log10(2 ** 0.25);

const KILOBITS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const SAMPLE_RATES = [44100, 48000, 32000];
/** The sync word, MPEG-1, Layer III, and no checksum. */
const FRAME_START = 0xfffb;
const MONO = 3;
/** In bits from a frame's start: four granules follow the header and 20 bits that they share. */
const GAINS = [0, 1, 2, 3].map((granule) => 32 + 20 + granule * 59 + 21);

function firstFrame(mp3: Buffer): number {
  if (mp3.toString('latin1', 0, 3) !== 'ID3') return 0;
  return 10 + mp3.subarray(6, 10).reduce((size, sevenBits) => (size << 7) | sevenBits, 0);
}

function frameLength(mp3: Buffer, at: number): number {
  const rates = mp3.readUInt8(at + 2);
  const [kilobits, sampleRate] = [KILOBITS[rates >> 4], SAMPLE_RATES[(rates >> 2) & 3]];
  const isStereo = mp3.readUInt8(at + 3) >> 6 !== MONO;
  if (mp3.readUInt16BE(at) !== FRAME_START || !isStereo || !kilobits || !sampleRate)
    throw new Error(`No stereo MPEG-1 Layer III frame starts at byte ${at}.`);
  return Math.floor((144_000 * kilobits) / sampleRate) + ((rates >> 1) & 1);
}

export function withGain(original: Buffer, steps: number): Buffer {
  const mp3 = Buffer.from(original);
  for (let at = firstFrame(mp3); at < mp3.length; at += frameLength(mp3, at)) {
    for (const bit of GAINS) {
      const [byte, shift] = [at + (bit >> 3), 8 - (bit & 7)];
      const pair = mp3.readUInt16BE(byte);
      const gain = (pair >> shift) & 0xff;
      // The frame that holds the encoder's notes is known by its zeros.
      if (gain === 0) continue;
      const changed = Math.max(0, Math.min(0xff, gain + steps));
      mp3.writeUInt16BE((pair & ~(0xff << shift)) | (changed << shift), byte);
    }
  }
  return mp3;
}
