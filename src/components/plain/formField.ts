import type { FormikProps } from 'formik';
import type { TextFieldProps } from './TextField';

/** Ties a `TextField` to a form's value. Its error waits until the form has been submitted. */
export function formField<Values extends Record<string, string>>(
  form: Pick<FormikProps<Values>, 'values' | 'errors' | 'submitCount' | 'setFieldValue'>,
  name: keyof Values & string,
): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'> {
  return {
    value: form.values[name],
    error: form.submitCount > 0 ? form.errors[name]?.toString() : undefined,
    onChangeText: (text) => void form.setFieldValue(name, text),
  };
}
