import type { Preset } from '../../../src/services/core/devotions/tasbeehPresets';
import { PRESET_ARABIC } from '../../../src/services/library/tasbeeh/files';
import { json } from '../source';
import type { Output } from '../source';
import { cutWords, duaEntry } from './cuts';
import type { Downloaded } from './cuts';
import type { Entry } from './duaPlan';
import type { HadithRecord } from './hadithRecords';

export function presetFile(downloaded: Downloaded, hadith: HadithRecord[]): Output {
  const entry = (...at: Entry): string | undefined => duaEntry(downloaded, at)?.arabic;
  const arabic: Record<Preset, string | undefined> = {
    tasbih: entry('dhikr-after-salah', 4),
    tahmid: entry('dhikr-after-salah', 5),
    takbir: entry('dhikr-after-salah', 6),
    istighfar: entry('dhikr-after-salah', 0),
    tahlil: cutWords(entry('dhikr-after-salah', 7), [0, 3]),
    glory: entry('morning-dhikr', 17),
    hawqala: cutWords(entry('daily-dua', 14), [5, 10]),
    salawat: cutWords(hadith.find(({ id }) => id === 5377)?.ar.text, [38, 44]),
  };
  return json(PRESET_ARABIC, arabic);
}
