import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { themedStyles, typeScale } from '../theme';
import type { ColorName, TypeVariant } from '../theme';
import { MANUAL_TEXT_SCALE } from '../theme/textScale';

function mapValues<K extends string, V>(
  source: Record<K, V>,
  toStyle: (value: V) => TextStyle,
): Record<K, TextStyle> {
  const entries = Object.entries<V>(source).map(([key, value]) => [key, toStyle(value)]);
  return Object.fromEntries(entries) as Record<K, TextStyle>;
}

export const textStyles = StyleSheet.create(
  mapValues(typeScale, ({ size, line, weight, maxScale }) => {
    const scale = Math.min(MANUAL_TEXT_SCALE, maxScale);
    return {
      fontSize: size * scale,
      lineHeight: line * scale,
      fontWeight: weight,
      fontVariant: ['tabular-nums'],
      // React Native reads "left" as the start. Without it an Arabic name jumps to the far side.
      textAlign: 'left',
    };
  }),
);

const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

type Props = TextProps & { variant?: TypeVariant; color?: ColorName; centered?: boolean };

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      style={[textStyles[variant], inks[color], centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
