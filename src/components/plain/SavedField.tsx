import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import type { Schema, ValidationError } from 'yup';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'value'> & {
  saved: string;
  schema: Schema<string>;
  tidy: (typed: string) => string;
  onSave: (value: string) => void;
};

function problemWith(value: string, schema: Schema<string>): string | undefined {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}

/** Saves itself when the user leaves it or its page, so nothing valid that was typed is lost. */
export function SavedField({ saved, schema, tidy, onSave, ...field }: Props): ReactElement {
  const [draft, setDraft] = useState<string>();
  const error = draft === undefined ? undefined : problemWith(tidy(draft), schema);

  const save = (): void => {
    if (draft === undefined || error !== undefined) return;
    onSave(tidy(draft));
    setDraft(undefined);
  };
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <TextField
      value={draft ?? saved}
      error={error}
      onChangeText={setDraft}
      onBlur={save}
      returnKeyType="done"
      {...field}
    />
  );
}
