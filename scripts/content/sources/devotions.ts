import type { Source } from '../source';

export const devotions: Source = { build: () => [] };
