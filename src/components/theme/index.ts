import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { IsDarkContext } from '../../contexts/theme';
import { darkColors, lightColors } from './colors';
import type { Colors } from './colors';
import { useTextScale } from './textScale';

export type { ColorName } from './colors';
export * from './tokens';

export function useColors(): Colors {
  return useContext(IsDarkContext) ? darkColors : lightColors;
}

/** Makes a hook that returns the styles for the current theme, each built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors) as T;
  };
}

/** Whether rows of columns should be stacked instead. */
export function useLargeText(): boolean {
  return useTextScale() > 1.25;
}
