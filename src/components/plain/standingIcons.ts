import type { Standing } from '../../services/core/fasts/owedFasts';
import type { IconName } from './Icon';

/** A shape for each way that a day can stand, so that none rests on colour. */
export const STANDING_ICONS: Record<Standing, IconName> = {
  kept: 'checkmark-sharp',
  missed: 'close-sharp',
  planned: 'ellipse-outline',
  off: 'remove-sharp',
};
