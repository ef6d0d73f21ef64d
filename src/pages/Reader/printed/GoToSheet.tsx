import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '../../../components/plain/Button';
import { formField } from '../../../components/plain/formField';
import { Sheet } from '../../../components/plain/Sheet';
import { TextField } from '../../../components/plain/TextField';
import { useStrings } from '../../../contexts/language';
import type { Parts } from '../../../services/core/quran/quranOutline';
import { MAX_PAGE_TEXT, pageSchema, typedPage } from '../../../services/forms/pageNumber';

type FormProps = { outline: Parts; onGo: (page: number) => void };

function PageForm({ outline, onGo }: FormProps): ReactElement {
  const t = useStrings();
  const form = useFormik({
    initialValues: { page: '' },
    validationSchema: pageSchema(outline),
    onSubmit: ({ page }) => onGo(typedPage(page)),
  });
  const submit = (): void => void form.submitForm();
  return (
    <>
      <TextField
        autoFocus
        label={t.mushaf.pageNumber(outline.pageStarts.length)}
        {...formField(form, 'page')}
        onSubmitEditing={submit}
        inputMode="numeric"
        maxLength={MAX_PAGE_TEXT}
        testID="page-number"
      />
      <Button label={t.mushaf.go} onPress={submit} testID="confirm" />
    </>
  );
}

export function GoToSheet({ onClose, ...form }: FormProps & { onClose: () => void }): ReactElement {
  const t = useStrings();
  return (
    <Sheet title={t.mushaf.goTo} onClose={onClose}>
      <PageForm {...form} />
      <Button kind="plain" label={t.cancel} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
