import type { Instant } from '../../services/core/basics/calendarDay';
import type { Occasion } from '../../services/core/fasts/season';
import type { PlaceAlmanac } from '../../services/times/almanac';

export type LargeCardProps = {
  almanac: PlaceAlmanac;
  now: Instant;
  occasion: Occasion | undefined;
  /** The card shrinks, so that a short screen still holds the prayer times. */
  isTight: boolean;
};
