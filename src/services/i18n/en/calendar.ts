import { events } from './events';

export const calendar = { ...events };
