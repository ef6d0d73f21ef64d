import { MPEGDecoder } from 'mpg123-decoder';
import { toWav } from './wav';

/** It ends in a natural pause, under iOS's limit of 30 seconds. */
const CLIP_SECONDS = { from: 0.4, to: 27.8 };
const FADE_SECONDS = 0.05;
/** Enough for a voice, at half the size. */
const VOICE_RATE = 22_050;

export async function shortClip(mp3: Uint8Array): Promise<Uint8Array> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(mp3);
  decoder.free();

  const first = Math.round(CLIP_SECONDS.from * sampleRate);
  const length = Math.round(CLIP_SECONDS.to * sampleRate) - first;
  const mono = Float32Array.from({ length }, (_, index) => {
    const sum = channelData.reduce((total, channel) => total + (channel[first + index] ?? 0), 0);
    const fade = Math.min(1, Math.min(index, length - index) / (FADE_SECONDS * sampleRate));
    return (sum / channelData.length) * fade;
  });
  return toWav(mono, sampleRate, VOICE_RATE);
}
