// The round, the presets, the user's own adhkar and the duas, in the one form that is counted.
import { requireContent } from '../../content/loadContent';
import { PRESETS, PRESET_TARGETS, ROUND } from '../../core/devotions/tasbeehPresets';
import type { Preset } from '../../core/devotions/tasbeehPresets';
import type { Strings } from '../../i18n/catalogue';
import type { OwnDhikr } from '../../storage/records/tasbeeh';
import { loadDuaBook } from '../duas/duas';
import type { TranslatedDua } from '../duas/duas';
import type { DuaBook } from '../duas/files';
import { PRESET_ARABIC } from './files';

export type Step = {
  name: string;
  target: number;
  arabic?: string;
  meaning?: string;
  dua?: TranslatedDua;
};
export type Counter = { id: string; name: string; steps: [Step, ...Step[]] };

export type TasbeehTexts = DuaBook<TranslatedDua> & { arabic: Partial<Record<Preset, string>> };

export async function openTasbeeh(locale: string): Promise<TasbeehTexts> {
  const [arabic, book] = await Promise.all([requireContent(PRESET_ARABIC), loadDuaBook(locale)]);
  return { ...book, arabic };
}

const single = (id: string, step: Step): Counter => ({ id, name: step.name, steps: [step] });

export function presetStep(t: Strings, { arabic }: TasbeehTexts, preset: Preset): Step {
  return { ...t.tasbeeh.presets[preset], target: PRESET_TARGETS[preset], arabic: arabic[preset] };
}

export function presetCounters(t: Strings, texts: TasbeehTexts): [Counter, ...Counter[]] {
  const stepOf = (preset: Preset): Step => presetStep(t, texts, preset);
  const [first, ...later] = ROUND.steps;
  return [
    { id: ROUND.id, name: t.tasbeeh.round, steps: [stepOf(first), ...later.map(stepOf)] },
    ...PRESETS.map((preset) => single(preset, stepOf(preset))),
  ];
}

export function ownCounter({ id, name, arabic, target }: OwnDhikr): Counter {
  return single(id, { name, target, arabic: arabic || undefined });
}

export function duaStep(t: Strings, dua: TranslatedDua): Step {
  return { name: t.duaTitles[dua.title], target: dua.repeat ?? 1, arabic: dua.arabic, dua };
}

/** The round stands in for one that no longer exists. */
export function counterOf(t: Strings, texts: TasbeehTexts, own: OwnDhikr[], id: string): Counter {
  const isIt = (item: { id: string }): boolean => item.id === id;
  const [dhikr, dua] = [own.find(isIt), texts.duas.find(isIt)];
  if (dhikr) return ownCounter(dhikr);
  if (dua) return single(id, duaStep(t, dua));
  const presets = presetCounters(t, texts);
  return presets.find(isIt) ?? presets[0];
}
