import type { ViewProps, ViewStyle } from 'react-native';
import type { Direction } from '../../services/i18n/languages';

// React Native's types lack what a browser calls these.
export const TEXT_START = 'start' as 'left';
export const TEXT_END = 'end' as 'right';

export function laidOut(direction: Direction, style?: ViewStyle): ViewProps {
  return { style, dir: direction } as ViewProps;
}
