import type { ReactElement } from 'react';
import { ArabicText } from '../../components/connected/ArabicText';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Sheet } from '../../components/plain/Sheet';
import { StepperRow } from '../../components/plain/StepperRow';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { FIRST_AYAH } from '../../services/library/quran/position';
import { loadAyah } from '../../services/library/quran/text';
import { setFields } from '../../services/storage/record';
import { MAX_TEXT_SIZE, reader } from '../../services/storage/records/reader';
import { sizesAt } from './textSizes';
import { TranslationChoices } from './TranslationChoices';

const loadSample = (): Promise<string> => loadAyah('arabic', FIRST_AYAH);

export function DisplaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings();
  const { textSize, transliteration } = useRecord(reader);
  const sample = useLoaded(loadSample).value;
  return (
    <Sheet title={t.quran.display} onClose={onClose}>
      <Card>
        <ArabicText face="quran" size={sizesAt(textSize).arabic} centered testID="sample">
          {sample}
        </ArabicText>
        <StepperRow
          label={t.quran.textSize}
          lessLabel={t.quran.smaller}
          moreLabel={t.quran.larger}
          value={textSize}
          min={1}
          max={MAX_TEXT_SIZE}
          onChange={(size) => setFields(reader, { textSize: size })}
          testID="text-size"
        />
        <SwitchRow
          title={t.quran.transliteration}
          value={transliteration}
          onChange={(isOn) => setFields(reader, { transliteration: isOn })}
          testID="transliteration-switch"
        />
      </Card>
      <TranslationChoices />
      <Button label={t.done} onPress={onClose} testID="sheet-done" />
    </Sheet>
  );
}
