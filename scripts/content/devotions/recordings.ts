import { MPEGDecoder } from 'mpg123-decoder';
import { recordingFile } from '../../../src/services/library/names/files';
import { asset } from '../source';
import type { Output } from '../source';
import type { Downloaded } from './cuts';
import { RECORDINGS } from './downloads';
import { STEP_DB, withGain } from './mp3Gain';

/** In decibels below full scale. */
const VOICE_LEVEL = -20;
const PEAK_LIMIT = -0.5;

const BLOCK_SECONDS = 0.1;
/** A block with less than this share of the loudest one's power is a pause. */
const PAUSE = 0.01;

const mean = (values: ArrayLike<number>): number =>
  Array.from(values).reduce((sum, value) => sum + value, 0) / values.length;

function stepsToLevel(channels: Float32Array[], sampleRate: number): number {
  const size = Math.round(BLOCK_SECONDS * sampleRate);
  const powers = channels.flatMap((samples) =>
    Array.from({ length: Math.floor(samples.length / size) }, (_, block) =>
      mean(samples.subarray(block * size, (block + 1) * size).map((sample) => sample ** 2)),
    ),
  );
  const floor = Math.max(...powers) * PAUSE;
  const voice = 10 * Math.log10(mean(powers.filter((power) => power > floor)));
  const peaks = channels.map((all) => all.reduce((top, one) => Math.max(top, Math.abs(one)), 0));
  const peak = 20 * Math.log10(Math.max(...peaks));
  return Math.min(
    Math.round((VOICE_LEVEL - voice) / STEP_DB),
    Math.floor((PEAK_LIMIT - peak) / STEP_DB),
  );
}

/** Each name's recording, with the voice at one level and no peak clipped. */
export async function recordingFiles(downloaded: Downloaded): Promise<Output[]> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const outputs: Output[] = [];
  for (const [index, { file }] of RECORDINGS.entries()) {
    const mp3 = downloaded.get(file);
    if (!mp3) continue;
    const { channelData, sampleRate } = decoder.decode(mp3);
    const levelled = withGain(mp3, stepsToLevel(channelData, sampleRate));
    outputs.push(asset(recordingFile(index + 1), levelled));
    await decoder.reset();
  }
  decoder.free();
  return outputs;
}
