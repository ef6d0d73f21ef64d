import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { ArabicText } from '../../components/connected/ArabicText';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Sheet } from '../../components/plain/Sheet';
import { StepperRow } from '../../components/plain/StepperRow';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useChooseManner, useManner } from '../../contexts/prints';
import { useRecord } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { FACE_OF_PRINT } from '../../services/library/fontFiles';
import { loadBasmala } from '../../services/library/quran/script';
import { setFields } from '../../services/storage/record';
import { MAX_TEXT_SIZE, USUAL_TEXT_SIZE, reader } from '../../services/storage/records/reader';
import { MannerChoices } from './MannerChoices';
import { sizesAt } from './textSizes';
import { TranslationChoices } from './TranslationChoices';

type Props = { outline: PrintedOutline; onClose: () => void };

export function DisplaySheet({ outline: { print, prints }, onClose }: Props): ReactElement {
  const t = useStrings();
  const { textSize, transliteration } = useRecord(reader);
  const sample = useLoaded(useCallback(() => loadBasmala(print), [print])).value;
  const view = useManner('view');
  const choose = useChooseManner();
  return (
    <Sheet title={t.quran.display} onClose={onClose}>
      <MannerChoices manner={{ view, print }} hasPrints={prints !== undefined} onChoose={choose} />
      <Card>
        <ArabicText
          face={FACE_OF_PRINT[print]}
          size={sizesAt(textSize).arabic}
          centered
          testID="sample"
        >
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
      {view === 'pages' && prints && textSize > USUAL_TEXT_SIZE && (
        <Text variant="caption" color="muted" testID="page-flows">
          {t.mushaf.flows}
        </Text>
      )}
      <TranslationChoices />
      <Button label={t.done} onPress={onClose} testID="sheet-done" />
    </Sheet>
  );
}
