// Writes the git-ignored sound files for Android, iOS and the browser.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { RECORDING_FILE, RECORDING_SHA256, RECORDING_URL, findRecording } from './recording';
import { FULL_AZAN, writeSounds } from './writeSounds';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { release: { type: 'boolean' }, offline: { type: 'boolean' } },
  });
  const { AZAN_FOLDER = '../shared/audio', AZAN_URL = RECORDING_URL } = process.env;

  const found = await findRecording({
    files: [join(AZAN_FOLDER, RECORDING_FILE), join('sounds', FULL_AZAN)],
    url: values.offline ? undefined : AZAN_URL,
    sha256: RECORDING_SHA256,
  });
  if ('mp3' in found) return writeSounds('.', found.mp3);

  const outcome = values.release
    ? 'A release build needs the azan recording, and it was not found.'
    : 'The azan recording was not found, so the chime plays in its place.';
  const advice = `Save ${RECORDING_URL} as ${RECORDING_FILE}, and name its folder in AZAN_FOLDER.`;
  console.error([outcome, ...found.problems.map((problem) => `  ${problem}`), advice].join('\n'));
  if (values.release) process.exitCode = 1;
  else await writeSounds('.', undefined);
}

void main();
