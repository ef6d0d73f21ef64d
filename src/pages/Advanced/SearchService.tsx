import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { setFields } from '../../services/storage/record';
import { DEFAULT_SEARCH_URL, settings } from '../../services/storage/records/settings';
import { ServiceAddress } from './ServiceAddress';

export function SearchService(): ReactElement {
  const t = useStrings();
  return (
    <ServiceAddress
      title={t.settings.search}
      label={t.settings.searchUrl}
      hint={t.settings.searchUrlHint}
      address={useSetting('searchUrl')}
      usual={DEFAULT_SEARCH_URL}
      onSave={(searchUrl) => setFields(settings, { searchUrl })}
      testID="search-url"
    />
  );
}
