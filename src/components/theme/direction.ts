import type { ViewProps, ViewStyle } from 'react-native';
import type { Direction } from '../../services/i18n/languages';

/** React Native reads "left" as the start. */
export const TEXT_START = 'left';
export const TEXT_END = 'right';

/** Lays a view and all within it out from one side. It needs no restart, as `forceRTL` would. */
export function laidOut(direction: Direction, style?: ViewStyle): ViewProps {
  return { style: [style, { direction }] };
}
