import type { ReactElement, ReactNode } from 'react';
import { useDirection } from '../../contexts/language';
import type { Translation } from '../../services/core/quran/quranOutline';
import { LANGUAGES, usesArabicScript } from '../../services/i18n/languages';
import { Text } from '../plain/Text';
import { typeScale } from '../theme';
import type { ColorName } from '../theme';
import { textSide } from '../theme/direction';
import { MANUAL_TEXT_SCALE } from '../theme/textScale';
import { ArabicText } from './ArabicText';

const LINE = 1.5;
/** Arabic letters are smaller than Latin ones of the same size. */
const ARABIC_SCALE = 1.15;

type Props = {
  language: Translation;
  size?: number;
  color?: ColorName;
  testID?: string;
  children: ReactNode;
};

/** Runs in its own language's direction, whatever the interface's. */
export function TranslationText(props: Props): ReactElement {
  const { language, size = typeScale.body.size, testID = 'translation', ...text } = props;
  const { direction } = LANGUAGES[language];
  const side = textSide(direction, useDirection());
  if (usesArabicScript(language))
    return <ArabicText lang={language} size={size * ARABIC_SCALE} testID={testID} {...text} />;

  const fontSize = size * Math.min(MANUAL_TEXT_SCALE, typeScale.body.maxScale);
  return (
    <Text
      style={{
        fontSize,
        lineHeight: Math.round(fontSize * LINE),
        writingDirection: direction,
        textAlign: side,
      }}
      verbatim
      testID={testID}
      lang={language}
      {...text}
    />
  );
}
