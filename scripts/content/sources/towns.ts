import type { Source } from '../source';

export const towns: Source = { build: () => [] };
