import { coverLastTap } from '../contexts/lastTap';

export const SCREEN_LISTENERS = { focus: coverLastTap };
