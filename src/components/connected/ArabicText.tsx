import { Children, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { useDirection } from '../../contexts/language';
import { asDrawn } from '../../services/core/quran/asDrawn';
import { PRINTS } from '../../services/core/quran/prints';
import type { LanguageCode } from '../../services/i18n/languages';
import { FACE_OF_PRINT, FONTS } from '../../services/library/fontFiles';
import type { Face } from '../../services/library/fontFiles';
import { fontStates, loadFont } from '../../services/library/fonts';
import { useColors } from '../theme';
import type { ColorName } from '../theme';
import { textSide } from '../theme/direction';
import { MANUAL_TEXT_SCALE } from '../theme/textScale';

const MAX_SCALE = 1.5;

type Props = {
  /** `quran` or `indopak` for the Quran's own text, and `naskh` for all else. */
  face?: Face;
  size?: number;
  color?: ColorName;
  centered?: boolean;
  lang?: LanguageCode;
  /** Follows the text on its line, and is no part of it. */
  mark?: string;
  /** `arabic`, unless this is not an item's own text. */
  testID?: string;
  children: ReactNode;
};

function drawnIn(face: Face, children: ReactNode): ReactNode {
  const print = PRINTS.find((each) => FACE_OF_PRINT[each] === face);
  if (!print) return children;
  return Children.map(children, (child) =>
    typeof child === 'string' ? asDrawn(print, child) : child,
  );
}

/** Right to left in any interface language. It loads its font, and shows once that is there. */
export function ArabicText(props: Props): ReactElement {
  const { face = 'naskh', size = 24, color = 'text', lang = 'ar', testID = 'arabic' } = props;
  const colors = useColors();
  const side = textSide('rtl', useDirection());
  const font = useStore(fontStates, (states) => states[face]);
  useEffect(() => void loadFont(face), [face]);

  const { line, above, below } = FONTS[face].ems;
  const fontSize = size * Math.min(MANUAL_TEXT_SCALE, MAX_SCALE);
  const style: TextStyle = {
    fontFamily: font === 'ready' ? FONTS[face].family : undefined,
    opacity: font === undefined ? 0 : 1,
    color: colors[color],
    fontSize,
    lineHeight: Math.ceil(fontSize * line),
    paddingTop: Math.ceil(fontSize * above),
    paddingBottom: Math.ceil(fontSize * below),
    paddingHorizontal: Math.ceil(fontSize / 8),
    writingDirection: 'rtl',
    textAlign: props.centered ? 'center' : side,
  };
  const text = { style, lang, accessibilityLanguage: lang, maxFontSizeMultiplier: MAX_SCALE };

  const children = drawnIn(face, props.children);

  if (props.mark === undefined) {
    return (
      <Text {...text} testID={testID}>
        {children}
      </Text>
    );
  }
  return (
    <Text {...text}>
      <Text testID={testID}>{children}</Text>
      <Text aria-hidden style={{ color: colors.accent }}>
        {drawnIn(face, `\u00a0${props.mark}`)}
      </Text>
    </Text>
  );
}
