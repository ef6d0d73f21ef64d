import type { ReactElement } from 'react';
import { Choices } from '../../components/plain/Choices';
import { useStrings } from '../../contexts/language';
import { useTranslation } from '../../contexts/quran';
import { useTranslationChoice } from '../../contexts/useTranslationChoice';
import { setFields } from '../../services/storage/record';
import { TRANSLATION_CHOICES, reader } from '../../services/storage/records/reader';

export function TranslationChoices(): ReactElement {
  const t = useStrings();
  const { choose, noteOn } = useTranslationChoice(
    'translation',
    (code: (typeof TRANSLATION_CHOICES)[number]) => code,
    (translation) => setFields(reader, { translation }),
  );
  return (
    <Choices
      title={t.quran.translation}
      name="translation"
      options={TRANSLATION_CHOICES}
      describe={(code) => {
        if (code === 'off') return { title: t.quran.noTranslation };
        const { title, detail } = t.quran.translations[code];
        return { title, detail: noteOn(code) ?? detail };
      }}
      value={useTranslation()}
      onChange={choose}
    />
  );
}
