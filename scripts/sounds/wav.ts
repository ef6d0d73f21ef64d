import { WaveFile } from 'wavefile';

/** Mono 16-bit PCM, which iOS and Android both accept as a notification sound. */
export function toWav(samples: Float32Array, sampleRate: number, storedRate?: number): Uint8Array {
  const wav = new WaveFile();
  const pcm = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 32767);
  wav.fromScratch(1, sampleRate, '16', pcm);
  if (storedRate) wav.toSampleRate(storedRate);
  return wav.toBuffer();
}
