// The round, the presets, the user's own adhkar and the duas, in the one form that is counted.
import { requireContent } from '../../content/loadContent';
import { PRESETS, PRESET_TARGETS, ROUND } from '../../core/devotions/tasbeehPresets';
import type { Preset } from '../../core/devotions/tasbeehPresets';
import type { Strings } from '../../i18n/catalogue';
import type { OwnDhikr } from '../../storage/records/tasbeeh';
import { loadDuaBook } from '../duas/duas';
import type { Dua } from '../duas/files';
import { PRESET_ARABIC } from './files';

export type Step = {
  name: string;
  target: number;
  arabic?: string;
  isQuran?: boolean;
  transliteration?: string;
  meaning?: string;
};
export type Counter = { id: string; name: string; steps: [Step, ...Step[]] };

export type TasbeehTexts = { arabic: Partial<Record<Preset, string>>; duas: Dua[] };

export async function openTasbeeh(): Promise<TasbeehTexts> {
  const [arabic, { duas }] = await Promise.all([requireContent(PRESET_ARABIC), loadDuaBook()]);
  return { arabic, duas };
}

const single = (id: string, step: Step): Counter => ({ id, name: step.name, steps: [step] });

export function presetCounters(t: Strings, { arabic }: TasbeehTexts): [Counter, ...Counter[]] {
  const stepOf = (preset: Preset): Step => ({
    ...t.tasbeeh.presets[preset],
    target: PRESET_TARGETS[preset],
    arabic: arabic[preset],
  });
  const [first, ...later] = ROUND.steps;
  return [
    { id: ROUND.id, name: t.tasbeeh.round, steps: [stepOf(first), ...later.map(stepOf)] },
    ...PRESETS.map((preset) => single(preset, stepOf(preset))),
  ];
}

export function ownCounter({ id, name, arabic, target }: OwnDhikr): Counter {
  return single(id, { name, target, arabic: arabic || undefined });
}

function duaCounter(t: Strings, dua: Dua): Counter {
  const { id, title, repeat = 1, arabic, ayat, transliteration } = dua;
  const isQuran = ayat !== undefined;
  return single(id, { name: t.duaTitles[title], target: repeat, arabic, isQuran, transliteration });
}

/** The round stands in for one that no longer exists. */
export function counterOf(t: Strings, texts: TasbeehTexts, own: OwnDhikr[], id: string): Counter {
  const isIt = (item: { id: string }): boolean => item.id === id;
  const [dhikr, dua] = [own.find(isIt), texts.duas.find(isIt)];
  if (dhikr) return ownCounter(dhikr);
  if (dua) return duaCounter(t, dua);
  const presets = presetCounters(t, texts);
  return presets.find(isIt) ?? presets[0];
}
