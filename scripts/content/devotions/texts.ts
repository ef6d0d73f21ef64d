import type { Output } from '../source';
import type { Downloaded } from './cuts';
import { duaFiles } from './duas';
import { hadithFiles } from './hadith';
import { readHadith } from './hadithRecords';
import { presetFile } from './presets';

export function textFiles(downloaded: Downloaded): Output[] {
  const hadith = readHadith(downloaded);
  return [...hadithFiles(hadith), ...duaFiles(downloaded, hadith), presetFile(downloaded, hadith)];
}
