import type { ReactElement } from 'react';
import { useArabicAlone } from '../../contexts/language';
import type { Translation } from '../../services/core/quran/quranOutline';
import type { ColorName } from '../theme';
import { TranslationText } from './TranslationText';

type Props = {
  language?: Translation;
  size?: number;
  color?: ColorName;
  testID?: string;
  children: string;
};

/** The translation or the transliteration of a hadith or a dua. In Arabic it is left out. */
export function Meaning(props: Props): ReactElement | null {
  const { language = 'en', testID = 'meaning', ...text } = props;
  if (useArabicAlone()) return null;
  return <TranslationText language={language} testID={testID} {...text} />;
}
