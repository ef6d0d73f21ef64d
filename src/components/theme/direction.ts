import { Platform } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import type { Direction } from '../../services/i18n/languages';

const isBrowser = Platform.OS === 'web';

// A phone reads "left" as the start, and React Native's types lack what a browser calls it.
export const TEXT_START = (isBrowser ? 'start' : 'left') as 'left';
export const TEXT_END = (isBrowser ? 'end' : 'right') as 'right';

/** Lays a view and all within it out from one side. It needs no restart, as `forceRTL` would. */
export function laidOut(direction: Direction, style?: ViewStyle): ViewProps {
  return isBrowser ? ({ style, dir: direction } as ViewProps) : { style: [style, { direction }] };
}

/** Aligns a text to its own start, whichever way the interface runs. */
export function textSide(text: Direction, layout: Direction): 'left' | 'right' {
  if (isBrowser) return text === 'rtl' ? 'right' : 'left';
  return text === layout ? TEXT_START : TEXT_END;
}
