import { toWav } from './wav';

const SAMPLE_RATE = 22050;
const ATTACK_SECONDS = 0.005;
/** Multiples of the pitch, and their share of the sound. */
const PARTIALS = [
  [1, 0.7],
  [2, 0.2],
  [3, 0.1],
] as const;

type Note = { start: number; length: number; hertz: number; gain: number };

function render(notes: Note[], seconds: number, peak: number): Uint8Array {
  const samples = new Float32Array(seconds * SAMPLE_RATE);
  for (const { start, length, hertz, gain } of notes) {
    const first = Math.round(start * SAMPLE_RATE);
    for (let index = 0; index < length * SAMPLE_RATE; index++) {
      const time = index / SAMPLE_RATE;
      const envelope = Math.min(1, time / ATTACK_SECONDS) * (1 - time / length) ** 2;
      let wave = 0;
      for (const [multiple, share] of PARTIALS)
        wave += share * Math.sin(2 * Math.PI * hertz * multiple * time);
      samples[first + index] = (samples[first + index] ?? 0) + gain * envelope * wave;
    }
  }
  const loudest = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return toWav(
    samples.map((sample) => (sample / loudest) * peak),
    SAMPLE_RATE,
  );
}

export function chime(): Uint8Array {
  const notes = [659, 831, 988].map((hertz, index) => ({
    start: index * 0.45,
    length: 2,
    hertz,
    gain: 1,
  }));
  return render(notes, 3, 0.8);
}

/** Bursts that grow louder, for nearly all the 30 seconds that iOS allows, as it cannot loop. */
export function sehriTone(): Uint8Array {
  const notes = Array.from({ length: 20 }).flatMap((_, burst) =>
    [880, 1109, 1319, 1760].map((hertz, index) => ({
      start: burst * 1.4 + index * 0.2,
      length: 0.5,
      hertz,
      gain: Math.min(1, 0.4 + burst * 0.15),
    })),
  );
  return render(notes, 28, 0.97);
}

/** An iPhone vibrates only for a notice that has a sound. */
export function silence(): Uint8Array {
  return toWav(new Float32Array(SAMPLE_RATE), SAMPLE_RATE);
}
