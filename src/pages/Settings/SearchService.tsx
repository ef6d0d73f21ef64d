import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { SavedField } from '../../components/plain/SavedField';
import { Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { tidySearchUrl } from '../../services/settings';
import { setFields } from '../../services/storage/record';
import {
  DEFAULT_SEARCH_URL,
  serviceUrlSchema,
  settings,
} from '../../services/storage/records/settings';

export function SearchService(): ReactElement {
  const t = useStrings();
  const address = useSetting('searchUrl');
  const save = (searchUrl: string): void => setFields(settings, { searchUrl });
  return (
    <Section title={t.settings.search}>
      <Card padded>
        <SavedField
          label={t.settings.searchUrl}
          hint={t.settings.searchUrlHint}
          saved={address}
          schema={serviceUrlSchema}
          tidy={tidySearchUrl}
          onSave={save}
          keyboardType="url"
          autoCapitalize="none"
          testID="search-url"
        />
        {address !== DEFAULT_SEARCH_URL && (
          <Button
            kind="secondary"
            label={t.settings.searchUrlReset}
            onPress={() => save(DEFAULT_SEARCH_URL)}
            testID="search-url-reset"
          />
        )}
      </Card>
    </Section>
  );
}
