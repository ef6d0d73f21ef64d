export const PRESET_TARGETS = {
  tasbih: 33,
  tahmid: 33,
  takbir: 34,
  istighfar: 100,
  tahlil: 100,
  glory: 100,
  hawqala: 100,
  salawat: 100,
} as const;

export type Preset = keyof typeof PRESET_TARGETS;
export const PRESETS = Object.keys(PRESET_TARGETS) as Preset[];

/** The hundred that is said after each prayer, as Muslim narrates it (HadeethEnc no. 6259). */
export const ROUND = { id: 'round', steps: ['tasbih', 'tahmid', 'takbir'] } as const;
