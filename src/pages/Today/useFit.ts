import { useWindowDimensions } from 'react-native';
import { useLargeText } from '../../components/theme';
import { useLanguage } from '../../contexts/language';
import { usePhoneZone } from '../../contexts/timeFormat';
import { clocksDiffer } from '../../services/core/basics/zones';
import { hasImsak } from '../../services/core/times/dayTimes';
import { LANGUAGES } from '../../services/i18n/languages';
import type { Moment } from './moment';

/** Below this height, the full card and anything more would leave no room for the prayer times. */
const SHORT_SCREEN = 760;

export type Fit = {
  isShort: boolean;
  /** The cards shrink. */
  isTight: boolean;
  /** How many lines can stand between the large card and the prayer times. */
  linesAbove: number;
  /** The occasion leaves the large card, and follows the prayer times. */
  isOccasionBelow: boolean;
};

/** What gives way, so that a short screen holds all six prayer times. */
export function useFit(moment: Moment, hasQuestion: boolean): Fit {
  const { almanac, now, card, occasion, near, listed } = moment;
  const hasTallLines = LANGUAGES[useLanguage().code].lineScale !== undefined;
  const isSpecialFast = card.fast !== undefined && occasion !== undefined;
  const hasCongregations = listed.congregations.length > 0;
  const extras = [
    hasTallLines,
    clocksDiffer(almanac.site.timezone, usePhoneZone(), now),
    hasQuestion,
    card.kind === 'iftar',
    isSpecialFast,
    near,
    hasImsak(listed.times),
    hasCongregations,
  ];
  // Large text cannot fit the prayer times on a screen, so there nothing gives way to them.
  const isLarge = useLargeText();
  const isShort = useWindowDimensions().height < SHORT_SCREEN && !isLarge;
  // A coming fast keeps its alarm beside it.
  const room = near?.kind === 'planned' ? 2 : 1;
  return {
    isShort,
    isTight: isShort && extras.some(Boolean),
    linesAbove: isShort ? room : Infinity,
    isOccasionBelow: isShort && hasTallLines && isSpecialFast && hasCongregations,
  };
}
