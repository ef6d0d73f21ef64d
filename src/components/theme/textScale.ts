import { useWindowDimensions } from 'react-native';

/** The phone enlarges text by itself. */
export const MANUAL_TEXT_SCALE: number = 1;

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
