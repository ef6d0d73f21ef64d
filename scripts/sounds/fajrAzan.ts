// The recording is MPEG-1 Layer III at 48 kbit/s and 32 kHz, so every frame has the same size.
const FRAME = { bytes: 216, seconds: 1152 / 32_000 };

/** The azan has ended by then, and a passage follows that the recording cuts off. */
const END_SECONDS = 231;

/** Cut between frames, with no new encoding. The first frame goes too: it gives the old length. */
export function fajrAzan(mp3: Uint8Array): Uint8Array {
  const frames = Math.round(END_SECONDS / FRAME.seconds);
  return mp3.subarray(FRAME.bytes, (1 + frames) * FRAME.bytes);
}
