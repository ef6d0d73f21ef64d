import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../../components/plain/Button';
import { Card } from '../../../components/plain/Card';
import { Sheet } from '../../../components/plain/Sheet';
import { Unloaded } from '../../../components/plain/Unloaded';
import { useStrings } from '../../../contexts/language';
import { useSurahLoader, useTranslation } from '../../../contexts/quran';
import { useField, useSetting } from '../../../contexts/records';
import { useLoaded } from '../../../contexts/useLoaded';
import type { PrintedOutline } from '../../../services/core/quran/prints';
import type { AyahRef } from '../../../services/core/quran/quranOutline';
import { translationFor } from '../../../services/library/quran/editions';
import { ayahName } from '../../../services/library/quran/surahName';
import { reader } from '../../../services/storage/records/reader';
import { AyahRow } from '../AyahRow';

type Props = {
  outline: PrintedOutline;
  at: AyahRef;
  onListen: (ref: AyahRef) => void;
  onClose: () => void;
};

/** A held ayah, as the ayah view shows it. */
export function AyahSheet({ outline, at, onListen, onClose }: Props): ReactElement {
  const t = useStrings();
  const chosen = useTranslation();
  const locale = useSetting('locale');
  const [isAsked, setIsAsked] = useState(false);
  const textSize = useField(reader, 'textSize');
  const asked = isAsked ? translationFor(locale) : undefined;
  const text = useLoaded(useSurahLoader(outline.print, at.surah, asked));
  return (
    <Sheet title={ayahName(outline, at)} onClose={onClose}>
      {text.value ? (
        <Card>
          <AyahRow
            outline={outline}
            at={at}
            text={text.value}
            textSize={textSize}
            isRecited={false}
            isAlone
            onListen={onListen}
          />
        </Card>
      ) : (
        <Unloaded loaded={text} />
      )}
      {(asked ?? chosen) === 'off' && (
        <Button
          kind="secondary"
          label={t.quran.translation}
          onPress={() => setIsAsked(true)}
          testID="show-translation"
        />
      )}
      <Button label={t.done} onPress={onClose} testID="sheet-done" />
    </Sheet>
  );
}
