import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { isolate } from '../../services/i18n/format';
import { reader } from '../../services/storage/records/reader';
import { Button } from '../plain/Button';
import { Sheet } from '../plain/Sheet';
import { Text } from '../plain/Text';

type Props = { isDownload?: boolean; onAnswer: (agrees: boolean) => void };

export function ConsentSheet({ isDownload, onAnswer }: Props): ReactElement {
  const t = useStrings();
  const [, , host = ''] = useField(reader, 'recitationUrl').split('/');
  const { consentTitle, consent } = isDownload ? t.downloads : t.recitation;
  const action = isDownload ? t.downloads.download : t.recitation.listen;
  return (
    <Sheet title={consentTitle} onClose={() => onAnswer(false)}>
      <Text testID="stream-notice">{consent(isolate(host))}</Text>
      <Button label={action} onPress={() => onAnswer(true)} testID="confirm" />
      <Button kind="plain" label={t.cancel} onPress={() => onAnswer(false)} testID="cancel" />
    </Sheet>
  );
}
