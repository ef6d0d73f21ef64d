import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { setFields } from '../../services/storage/record';
import { DEFAULT_RECITATION_URL, reader } from '../../services/storage/records/reader';
import { ServiceAddress } from './ServiceAddress';

export function RecitationService(): ReactElement {
  const t = useStrings();
  return (
    <ServiceAddress
      title={t.recitation.title}
      label={t.recitation.url}
      hint={t.recitation.urlHint}
      address={useField(reader, 'recitationUrl')}
      usual={DEFAULT_RECITATION_URL}
      onSave={(recitationUrl) => setFields(reader, { recitationUrl })}
      testID="recitation-url"
    />
  );
}
