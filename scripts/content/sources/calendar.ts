import type { Source } from '../source';

export const calendar: Source = { build: () => [] };
