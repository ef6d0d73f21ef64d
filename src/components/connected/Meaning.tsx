import type { ReactElement } from 'react';
import { useArabicAlone } from '../../contexts/language';
import type { ColorName } from '../theme';
import { TranslationText } from './TranslationText';

type Props = { size?: number; color?: ColorName; testID?: string; children: string };

/** The English or the transliteration of a hadith or a dua. In Arabic it is left out. */
export function Meaning({ testID = 'meaning', ...text }: Props): ReactElement | null {
  if (useArabicAlone()) return null;
  return <TranslationText language="en" testID={testID} {...text} />;
}
