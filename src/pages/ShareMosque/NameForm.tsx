import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { formField } from '../../components/plain/formField';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { oneLine } from '../../services/core/basics/plainText';
import { tableNameSchema } from '../../services/forms/nameRules';
import { nameMosque } from '../../services/mosque/saveCongregations';
import type { Place } from '../../services/storage/records/places';

const schema = object({ name: tableNameSchema.transform(oneLine) });

/** A mosque with no table has no name until it is shared. */
export function NameForm({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const form = useFormik({
    initialValues: { name: '' },
    validationSchema: schema,
    onSubmit: ({ name }) => nameMosque(place, oneLine(name)),
  });
  return (
    <Screen title={t.mosqueLink.share} body="form">
      <TextField label={t.mosque.name} {...formField(form, 'name')} testID="mosque-name" />
      <Button label={t.next} onPress={() => void form.submitForm()} testID="save-mosque-name" />
      <LeaveGuard isDirty={form.dirty} isSaved={false} />
    </Screen>
  );
}
