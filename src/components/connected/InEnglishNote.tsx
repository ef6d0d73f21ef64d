import type { ReactElement } from 'react';
import { useLanguage } from '../../contexts/language';
import { Note } from '../plain/Section';

/** Says that English stands in, if the page's text is in `language` and its reader's is another. */
export function InEnglishNote({ language }: { language: string }): ReactElement | null {
  const { code, strings } = useLanguage();
  if (language === code || strings.scriptureIn === 'ar') return null;
  return <Note testID="in-english">{strings.shownInEnglish}</Note>;
}
