import type { Output } from '../source';
import type { Downloaded } from './cuts';
import { duaFiles } from './duas';
import { hadithFiles } from './hadith';
import { HADITH_FILE, readHadith } from './hadithRecords';
import { presetFile } from './presets';

export function textFiles(downloaded: Downloaded): Output[] {
  const pack = downloaded.get(HADITH_FILE);
  const hadith = pack ? readHadith(pack) : [];
  return [...hadithFiles(hadith), ...duaFiles(downloaded, hadith), presetFile(downloaded, hadith)];
}
