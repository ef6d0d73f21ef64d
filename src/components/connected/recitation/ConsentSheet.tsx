import type { ReactElement } from 'react';
import { Button } from '../../plain/Button';
import { Sheet } from '../../plain/Sheet';
import { Text } from '../../plain/Text';
import { useStrings } from '../../../contexts/language';
import { useField } from '../../../contexts/records';
import { reader } from '../../../services/storage/records/reader';

export function ConsentSheet({ onAnswer }: { onAnswer: (agrees: boolean) => void }): ReactElement {
  const t = useStrings();
  const [, , host = ''] = useField(reader, 'recitationUrl').split('/');
  return (
    <Sheet title={t.recitation.consentTitle} onClose={() => onAnswer(false)}>
      <Text testID="stream-notice">{t.recitation.consent(host)}</Text>
      <Button label={t.recitation.listen} onPress={() => onAnswer(true)} testID="confirm" />
      <Button kind="plain" label={t.cancel} onPress={() => onAnswer(false)} testID="cancel" />
    </Sheet>
  );
}
