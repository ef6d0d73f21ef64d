import { useFormik } from 'formik';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { formField } from '../../components/plain/formField';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { MAX_TARGET, parseTarget } from '../../services/core/devotions/tasbeeh';
import { dhikrNameSchema, upTo } from '../../services/forms/nameRules';
import { strings } from '../../services/i18n/language';
import type { DhikrFields } from '../../services/library/tasbeeh/ownDhikrs';
import { MAX_ARABIC_LENGTH } from '../../services/storage/records/tasbeeh';
import type { OwnDhikr } from '../../services/storage/records/tasbeeh';

type Values = Record<keyof DhikrFields, string>;

const MAX_TARGET_LENGTH = 20;

const schema = object({
  name: dhikrNameSchema.trim(),
  arabic: upTo(MAX_ARABIC_LENGTH).trim(),
  target: string().test(
    'target',
    () => strings().tasbeeh.targetInvalid(MAX_TARGET),
    (text = '') => parseTarget(text) !== undefined,
  ),
});

type Props = {
  dhikr?: OwnDhikr;
  /** Returns whether it was saved. */
  onSubmit: (fields: DhikrFields) => boolean;
};

export function DhikrForm({ dhikr, onSubmit }: Props): ReactElement {
  const t = useStrings();
  const { name = '', arabic = '', target = 33 } = dhikr ?? {};
  const isSaved = useRef(false);
  const form = useFormik<Values>({
    initialValues: { name, arabic, target: `${target}` },
    validationSchema: schema,
    onSubmit: async (values, { setStatus }) => {
      const typed = parseTarget(values.target);
      // The page stays in view as it closes, and a second Enter must not add a second dhikr.
      if (typed === undefined || isSaved.current) return;
      const words = { name: values.name.trim(), arabic: values.arabic.trim() };
      isSaved.current = onSubmit({ ...words, target: typed });
      setStatus(isSaved.current);
    },
  });

  const submit = (): void => void form.submitForm();
  const field = (key: keyof Values) => ({ ...formField(form, key), testID: `dhikr-${key}-field` });

  return (
    <Card padded>
      <TextField label={t.tasbeeh.name} onSubmitEditing={submit} {...field('name')} />
      <TextField label={t.tasbeeh.arabic} multiline takesArabic {...field('arabic')} />
      <TextField
        label={t.tasbeeh.target}
        hint={t.tasbeeh.targetHint(MAX_TARGET)}
        inputMode="numeric"
        maxLength={MAX_TARGET_LENGTH}
        selectTextOnFocus
        onSubmitEditing={submit}
        {...field('target')}
      />
      <Button label={t.save} onPress={submit} testID="dhikr-save" />
      <LeaveGuard
        isDirty={form.dirty}
        isSaved={form.status === true}
        returnsTo={dhikr ? undefined : 'Tasbeeh'}
      />
    </Card>
  );
}
