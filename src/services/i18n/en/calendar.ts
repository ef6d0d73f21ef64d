import { events } from './events';
import { qibla } from './qibla';

export const calendar = { ...events, ...qibla };
