import { readFileSync } from 'node:fs';
import type { Plugin } from 'vite';
import { createMp3Encoder } from 'wasm-media-encoders';
import wavefile from 'wavefile';

async function toMp3(bytes: Uint8Array): Promise<Uint8Array> {
  const wav = new wavefile.WaveFile(bytes);
  wav.toBitDepth('32f');
  const { sampleRate } = wav.fmt as { sampleRate: number };
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate, channels: 1, bitrate: 64 });
  // The encoder writes over what it last returned.
  const frames = encoder.encode([Float32Array.from(wav.getSamples())]).slice();
  return Buffer.concat([frames, encoder.finalize()]);
}

/** The clip is a WAV for the phones' notifications. A browser would fetch five times the bytes. */
export const shortAzanAsMp3: Plugin = {
  name: 'short-azan-as-mp3',
  apply: 'build',
  enforce: 'pre',
  load: {
    filter: { id: /azan_short\.wav$/ },
    async handler(id) {
      const source = await toMp3(readFileSync(id));
      const file = this.emitFile({ type: 'asset', name: 'azan_short.mp3', source });
      return `export default import.meta.ROLLUP_FILE_URL_${file};`;
    },
  },
};
