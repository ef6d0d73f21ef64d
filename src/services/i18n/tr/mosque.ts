import type { mosque as english } from '../en/mosque';

export const mosque: typeof english = {};
