import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { useLanguage } from '../../contexts/language';
import { withDigits } from '../../services/i18n/digits';
import { LANGUAGES } from '../../services/i18n/languages';
import type { LanguageCode } from '../../services/i18n/languages';
import { themedStyles, typeScale } from '../theme';
import type { ColorName, TypeVariant } from '../theme';
import { TEXT_START } from '../theme/direction';
import { MANUAL_TEXT_SCALE } from '../theme/textScale';

function mapValues<K extends string, V>(
  source: Record<K, V>,
  toStyle: (value: V) => TextStyle,
): Record<K, TextStyle> {
  const entries = Object.entries<V>(source).map(([key, value]) => [key, toStyle(value)]);
  return Object.fromEntries(entries) as Record<K, TextStyle>;
}

const typeByLineScale = new Map<number, Record<TypeVariant, TextStyle>>();

function typeStyles(code: LanguageCode): Record<TypeVariant, TextStyle> {
  const { lineScale = 1 } = LANGUAGES[code];
  const styles =
    typeByLineScale.get(lineScale) ??
    StyleSheet.create(
      mapValues(typeScale, ({ size, line, weight, maxScale }) => {
        const scale = Math.min(MANUAL_TEXT_SCALE, maxScale);
        return {
          fontSize: size * scale,
          lineHeight: Math.round(line * scale * lineScale),
          fontWeight: weight,
          fontVariant: ['tabular-nums'],
          // Without it a name in the other direction jumps to the far side.
          textAlign: TEXT_START,
        };
      }),
    );
  typeByLineScale.set(lineScale, styles);
  return styles;
}

export function useTypeStyle(variant: TypeVariant): TextStyle {
  return typeStyles(useLanguage().code)[variant];
}

function inDigits(children: ReactNode, digits: string): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string' || typeof child === 'number'
      ? withDigits(String(child), digits)
      : child,
  );
}

const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

type Props = TextProps & {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
  /** Keeps its digits as they are, as scripture must. */
  verbatim?: boolean;
  /** For text that is not in the interface's language, so that it is spoken in its own and keeps its digits. */
  lang?: string;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  verbatim,
  style,
  children,
  ...props
}: Props): ReactElement {
  const inks = useInks();
  const { code, digits } = useLanguage();
  const type = typeStyles(code)[variant];
  return (
    <NativeText
      accessibilityLanguage={props.lang}
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      style={[type, inks[color], centered && styles.centered, style]}
      {...props}
    >
      {digits && !verbatim && (props.lang ?? code) === code ? inDigits(children, digits) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
