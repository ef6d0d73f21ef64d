import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SavedField } from '../../components/SavedField';
import { Section } from '../../components/Section';
import { useSetting } from '../../contexts/records';
import { t } from '../../services/i18n/en';
import { tidySearchUrl } from '../../services/settings';
import { updateRecord } from '../../services/storage/records';
import { DEFAULT_SEARCH_URL, searchUrlSchema } from '../../services/storage/schemas';

export function SearchService(): ReactElement {
  const address = useSetting('searchUrl');
  const save = (searchUrl: string): void => updateRecord('settings', { searchUrl });
  return (
    <Section title={t.settings.search}>
      <Card padded>
        <SavedField
          label={t.settings.searchUrl}
          hint={t.settings.searchUrlHint}
          saved={address}
          schema={searchUrlSchema}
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
