import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { SavedField } from '../../components/plain/SavedField';
import { Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { upTo } from '../../services/forms/nameRules';
import { tidyServiceUrl } from '../../services/forms/serviceUrl';
import { strings } from '../../services/i18n/language';
import { MAX_URL_LENGTH, SERVICE_URL } from '../../services/storage/records/settings';

const schema = upTo(MAX_URL_LENGTH)
  .required(() => strings().urlInvalid)
  .matches(SERVICE_URL, () => strings().urlInvalid);

type Props = {
  title: string;
  label: string;
  hint: string;
  address: string;
  usual: string;
  onSave: (address: string) => void;
  /** The button adds `-reset` to it. */
  testID: string;
};

/** The address of an outside service, with a way back to the usual one. */
export function ServiceAddress({ title, address, usual, ...field }: Props): ReactElement {
  const t = useStrings();
  return (
    <Section title={title}>
      <Card padded>
        <SavedField
          waitsForDone
          saved={address}
          schema={schema}
          tidy={tidyServiceUrl}
          keyboardType="url"
          autoCapitalize="none"
          {...field}
        />
        {address !== usual && (
          <Button
            kind="secondary"
            label={t.settings.searchUrlReset}
            onPress={() => field.onSave(usual)}
            testID={`${field.testID}-reset`}
          />
        )}
      </Card>
    </Section>
  );
}
