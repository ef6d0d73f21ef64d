import type { ReactElement } from 'react';
import { useArabicAlone, useStrings } from '../../contexts/language';
import type { TranslatedDua } from '../../services/library/duas/duas';
import { Text } from '../plain/Text';
import { typeScale } from '../theme';
import { ArabicText } from './ArabicText';
import { InEnglishNote } from './InEnglishNote';
import { Meaning } from './Meaning';

type Props = { dua: TranslatedDua; size?: number };

/** The words that are said, without their meaning. */
export function DuaWords({ dua, size }: Props): ReactElement {
  return (
    <>
      <ArabicText face={dua.ayat ? 'quran' : 'naskh'} size={size}>
        {dua.arabic}
      </ArabicText>
      {dua.transliteration && (
        <Meaning language={dua.language} color="accent" testID="transliteration">
          {dua.transliteration}
        </Meaning>
      )}
    </>
  );
}

export function DuaText({ dua, size }: Props): ReactElement {
  const t = useStrings();
  const isArabic = useArabicAlone();
  return (
    <>
      <DuaWords dua={dua} size={size} />
      <Meaning language={dua.language}>{dua.meaning}</Meaning>
      {dua.footnotes && (
        <Meaning
          language={dua.language}
          size={typeScale.caption.size}
          color="muted"
          testID="footnotes"
        >
          {dua.footnotes}
        </Meaning>
      )}
      {dua.isModelWritten && !isArabic && (
        <Text variant="caption" color="muted" testID="model-written">
          {t.duaSources.modelWritten}
        </Text>
      )}
      <InEnglishNote language={dua.language} />
    </>
  );
}
