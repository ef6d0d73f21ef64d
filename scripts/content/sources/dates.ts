import type { Source } from '../source';

export const dates: Source = { build: () => [] };
