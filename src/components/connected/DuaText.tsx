import type { ReactElement } from 'react';
import type { Dua } from '../../services/library/duas/files';
import { ArabicText } from './ArabicText';
import { Meaning } from './Meaning';

export function DuaText({ dua, size }: { dua: Dua; size?: number }): ReactElement {
  return (
    <>
      <ArabicText face={dua.ayat ? 'quran' : 'naskh'} size={size}>
        {dua.arabic}
      </ArabicText>
      <Meaning color="accent" testID="transliteration">
        {dua.transliteration}
      </Meaning>
      <Meaning>{dua.english}</Meaning>
    </>
  );
}
