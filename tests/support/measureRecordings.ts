// A script, since Jest cannot load the decoder. It prints each recording beside its original.
import { MPEGDecoder } from 'mpg123-decoder';
import { RECORDINGS } from '../../scripts/content/devotions/downloads';
import { recordingFile } from '../../src/services/library/names/files';
import { original, shipped } from './devotionSources';

const dot = (one, other) => one.reduce((sum, sample, at) => sum + sample * other[at], 0);

/** The level of the loudest 0.4 seconds, the window of EBU R 128's momentary loudness. */
function decibels(samples) {
  const [window, hop] = [17_640, 4410];
  const powers = Array.from({ length: samples.length / hop }, (_, step) => {
    const part = samples.subarray(step * hop, step * hop + window);
    return dot(part, part) / window;
  });
  return 10 * Math.log10(Math.max(...powers));
}

async function main() {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const samplesOf = async (mp3) => (await decoder.reset(), decoder.decode(mp3).channelData[0]);
  const results = [];
  for (const [index, { file }] of RECORDINGS.entries()) {
    const before = await samplesOf(original(file));
    const after = await samplesOf(shipped(recordingFile(index + 1)));
    results.push({
      likeness: dot(before, after) / Math.sqrt(dot(before, before) * dot(after, after)),
      peak: after.reduce((top, sample) => Math.max(top, Math.abs(sample)), 0),
      before: decibels(before),
      after: decibels(after),
    });
  }
  console.log(JSON.stringify(results));
}

void main();
